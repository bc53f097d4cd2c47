import UserPlus from 'lucide-react-native/icons/user-plus';
import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {GRADE_PRESETS, GRADES, type Grade} from '../../../config/presets';
import {starterProfile} from '../../../config/profiles';
import {useAdultLock} from '../../../hooks/useAdultGate';
import {useAppStore} from '../../../hooks/useAppStore';
import {useClassList} from '../../../hooks/useClassList';
import {newId} from '../../../utils/ids';
import {Card} from '../../common/Card';
import {Chip} from '../../common/Chip';
import {ChipGroup} from '../../common/ChipGroup';
import {FaultsContext, useFaultFinder} from '../../common/faults';
import {Pill} from '../../common/Pill';
import {Columns, useTwoColumns} from '../../layout/Columns';
import {useScreens} from '../../layout/navigation';
import {Page} from '../../layout/Page';
import {UnsavedGuard} from '../../layout/UnsavedGuard';
import {PasteCard} from './PasteCard';
import {PreviewCard} from './PreviewCard';

export function ClassListScreen(): ReactElement {
  const {t} = useTranslation();
  const screens = useScreens();
  const store = useAppStore();
  const {faults, scrollRef, showFirstFault} = useFaultFinder();
  const beside = useTwoColumns({short: true});
  const locked = useAdultLock();
  const draft = useClassList();
  const [grade, setGrade] = useState<Grade>();
  const [refused, setRefused] = useState(false);
  const [added, setAdded] = useState(0);
  const pupils = draft.newcomers.filter(({included}) => included);
  const hasList = pupils.length > 0 || draft.list.status === 'unclear';

  // After the render that lifts the unsaved guard.
  useEffect(() => {
    if (added > 0) {
      screens.popTo('Adults', {added});
    }
  }, [added, screens]);

  const add = (): void => {
    if (!grade || pupils.some(({faulty}) => faulty)) {
      setRefused(true);
      showFirstFault();
    } else if (draft.close()) {
      store.saveProfiles(
        pupils.map(({name}) => ({
          ...starterProfile(newId(), name, Math.random),
          ...GRADE_PRESETS[grade],
        })),
      );
      setAdded(pupils.length);
    }
  };

  const level = pupils.length > 0 && (
    <Card paper>
      <ChipGroup
        label={t('adults.list.level')}
        hint={t(`adults.list.grades.${grade ?? 'none'}`)}
        error={refused && !grade ? t('adults.list.noLevel') : undefined}>
        {GRADES.map(each => (
          <Chip
            key={each}
            label={t(`profile.level.grades.${each}`)}
            chosen={each === grade}
            onPress={() => setGrade(each)}
            style={styles.grade}
          />
        ))}
      </ChipGroup>
    </Card>
  );
  return (
    <Page
      title={t('adults.tools.list')}
      scrollRef={scrollRef}
      footer={
        pupils.length > 0 && (
          <Pill
            big
            tone="sun"
            icon={UserPlus}
            label={t('adults.list.add', {count: pupils.length})}
            onPress={add}
          />
        )
      }>
      <FaultsContext value={faults}>
        <Columns
          short
          first={
            <>
              <PasteCard draft={draft} tall={beside} />
              {beside && level}
            </>
          }
          second={
            <>
              <PreviewCard draft={draft} />
              {!beside && level}
            </>
          }
        />
      </FaultsContext>
      {/* A hidden screen cannot ask, and must not bar the way Home. */}
      <UnsavedGuard unsaved={hasList && added === 0 && !locked} />
    </Page>
  );
}

const styles = StyleSheet.create({
  grade: {flexBasis: '28%', flexGrow: 1, paddingHorizontal: 0},
});
