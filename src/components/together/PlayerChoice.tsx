import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {PLAYERS_PER_DEVICE} from '../../config/limits';
import {SPACE} from '../../config/tokens';
import {useProfilesByName} from '../../hooks/useProfilesByName';
import {useScreenSize} from '../../hooks/useScreenSize';
import {EmptyState} from '../common/EmptyState';
import {Notice} from '../common/Notice';
import {Pill} from '../common/Pill';
import type {Icon} from '../common/tones';
import {Words} from '../common/Words';
import {useScreens} from '../layout/navigation';
import {Page} from '../layout/Page';
import {ProfileGrid} from '../profile/ProfileGrid';

interface PlayerChoiceProps {
  /** How many it takes to play. */
  least: 1 | 2;
  action: {icon: Icon; label: string};
  onChosen(profileIds: string[]): void;
  otherAction?: ReactNode;
}

/** Who plays on this device. A third player is refused. */
export function PlayerChoice({
  least,
  action,
  onChosen,
  otherAction,
}: PlayerChoiceProps): ReactElement {
  const {t} = useTranslation();
  const screens = useScreens();
  const profiles = useProfilesByName();
  const {tablet} = useScreenSize();
  const [picked, setPicked] = useState<string[]>();
  const [refused, setRefused] = useState(false);
  const tooFew = profiles.length < least;
  // Where there is nobody else to pick, the choice is already made.
  const chosen =
    picked ?? (profiles.length <= least ? profiles.map(({id}) => id) : []);

  function toggle(id: string): void {
    const next = chosen.includes(id)
      ? chosen.filter(other => other !== id)
      : [...chosen, id];
    const fits = next.length <= PLAYERS_PER_DEVICE;
    setRefused(!fits);
    setPicked(fits ? next : chosen);
  }

  const newProfile = {
    icon: UserPlus,
    label: t('home.newProfile'),
    onPress: () => screens.navigate('ProfileEditor'),
  };
  const pairHint = tooFew
    ? 'together.players.needTwo'
    : 'together.players.pickTwo';

  return (
    <Page
      title={t('home.whoPlays')}
      footer={
        <>
          {refused && (
            <Notice
              kind="warning"
              icon={Users}
              message={t('together.players.tooMany')}
            />
          )}
          {tooFew ? (
            <Pill big tone="sun" {...newProfile} />
          ) : (
            <Pill
              big
              tone="sun"
              {...action}
              disabled={chosen.length < least}
              onPress={() => onChosen(chosen)}
            />
          )}
          {otherAction}
        </>
      }>
      {profiles.length === 0 ? (
        <EmptyState pose="greet" title={t('together.players.needOne')} />
      ) : (
        <View style={[styles.choice, tablet && styles.centred]}>
          <Words variant={tablet ? 'heading' : 'body'} soft centered>
            {t(least === 2 ? pairHint : 'together.players.pickHere')}
          </Words>
          <ProfileGrid
            profiles={profiles}
            chosenIds={chosen}
            onPress={({id}) => toggle(id)}
          />
          {!tooFew && <Pill {...newProfile} style={styles.newProfile} />}
        </View>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  choice: {gap: SPACE.lg},
  centred: {marginVertical: 'auto'},
  newProfile: {alignSelf: 'center'},
});
