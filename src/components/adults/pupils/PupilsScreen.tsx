import Calculator from 'lucide-react-native/icons/calculator';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Users from 'lucide-react-native/icons/users';
import {useEffect, useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type ScrollView} from 'react-native';
import {SPACE} from '../../../config/tokens';
import {useProfilesByName} from '../../../hooks/useProfilesByName';
import {toggled} from '../../../utils/toggled';
import {EmptyState} from '../../common/EmptyState';
import {Notice} from '../../common/Notice';
import {Pill} from '../../common/Pill';
import {useScreens, type ScreenProps} from '../../layout/navigation';
import {Page} from '../../layout/Page';
import {ProfileGrid} from '../../profile/ProfileGrid';
import {QuickPicks} from './QuickPicks';
import {usePupilTags} from './usePupilTags';

/** Chooses the pupils whose level or team is to change together. */
export function PupilsScreen({
  route: {params},
}: ScreenProps<'Pupils'>): ReactElement {
  const {t} = useTranslation();
  const screens = useScreens();
  const profiles = useProfilesByName();
  const tagsOf = usePupilTags();
  const scroller = useRef<ScrollView>(null);
  const [profileIds, setProfileIds] = useState<string[]>([]);
  const disabled = profileIds.length === 0;

  // One group is done, and the next is most likely other pupils.
  useEffect(() => {
    setProfileIds([]);
    scroller.current?.scrollTo({y: 0, animated: false});
  }, [params]);

  if (profiles.length === 0) {
    return (
      <Page title={t('adults.tools.pupils')}>
        <EmptyState
          title={t('adults.noPupils')}
          message={t('adults.pupils.none')}>
          <Pill
            big
            tone="sun"
            label={t('adults.tools.list')}
            onPress={() => screens.replace('ClassList')}
          />
        </EmptyState>
      </Page>
    );
  }
  return (
    <Page
      title={t('adults.tools.pupils')}
      scrollRef={scroller}
      footer={
        <View style={styles.actions}>
          <Pill
            tone="sun"
            icon={Calculator}
            label={t('adults.pupils.setLevel')}
            disabled={disabled}
            onPress={() => screens.navigate('GroupLevel', {profileIds})}
            style={styles.action}
          />
          <Pill
            tone="sky"
            icon={Users}
            label={t('adults.pupils.setTeam')}
            disabled={disabled}
            onPress={() => screens.navigate('GroupTeam', {profileIds})}
            style={styles.action}
          />
        </View>
      }>
      {params && (
        <Notice
          kind="good"
          icon={CircleCheck}
          message={t(`adults.pupils.${params.changed}Changed`, {
            count: params.count,
          })}
        />
      )}
      <QuickPicks
        profiles={profiles}
        chosenIds={profileIds}
        onChange={setProfileIds}
      />
      <ProfileGrid
        profiles={profiles}
        chosenIds={profileIds}
        tagsOf={tagsOf}
        onPress={({id}) => setProfileIds(ids => toggled(ids, id))}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  actions: {flexDirection: 'row', gap: SPACE.sm},
  action: {flex: 1},
});
