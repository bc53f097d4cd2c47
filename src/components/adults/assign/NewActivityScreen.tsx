import Ticket from 'lucide-react-native/icons/ticket';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {keepActivity} from '../../../classroom/activities';
import {
  codedActivity,
  QUESTION_COUNTS,
  type ActivityPlan,
} from '../../../classroom/activityCode';
import {ACTIVITIES_ROW} from '../../../classroom/rows';
import {STARTER_ACTIVITY} from '../../../config/classroom';
import {useAppStore} from '../../../hooks/useAppStore';
import {useDeviceRow} from '../../../hooks/useDeviceRow';
import {activitySettings} from '../../../questions';
import {isLegalLevel, SKILLS} from '../../../types/profile';
import {Card} from '../../common/Card';
import {Chip} from '../../common/Chip';
import {ChipGroup} from '../../common/ChipGroup';
import {FaultsContext, useFaultFinder} from '../../common/faults';
import {Pill} from '../../common/Pill';
import {Columns} from '../../layout/Columns';
import {useScreens} from '../../layout/navigation';
import {Page} from '../../layout/Page';
import {LevelPreview} from '../../profile/LevelPreview';
import {RangeFields} from '../../profile/RangeFields';
import {SkillChip} from '../../profile/SkillChip';

export function NewActivityScreen(): ReactElement {
  const {t} = useTranslation();
  const screens = useScreens();
  const store = useAppStore();
  const kept = useDeviceRow(ACTIVITIES_ROW).value ?? [];
  const {faults, scrollRef, showFirstFault} = useFaultFinder();
  const [plan, setPlan] = useState<ActivityPlan>(STARTER_ACTIVITY);
  const change = (more: Partial<ActivityPlan>): void =>
    setPlan({...plan, ...more});
  const level = activitySettings(plan, {mcOnly: false});
  const isLegal = isLegalLevel(level);

  const makeCode = (): void => {
    // The second tap of a double tap comes after the screen has gone.
    if (screens.isFocused()) {
      const activity = codedActivity(
        plan,
        kept.map(({id}) => id),
        Math.random,
      );
      keepActivity(store, activity, Date.now());
      screens.replace('Whiteboard', {activity});
    }
  };

  const questions = (
    <Card paper>
      <ChipGroup label={t('adults.assign.skill')}>
        {SKILLS.map(skill => (
          <SkillChip
            key={skill}
            skill={skill}
            role="radio"
            chosen={skill === plan.skill}
            onPress={() => change({skill})}
          />
        ))}
      </ChipGroup>
      <ChipGroup
        label={t('adults.assign.count')}
        hint={t('adults.assign.countHint')}>
        {QUESTION_COUNTS.map(questionCount => (
          <Chip
            key={questionCount}
            label={String(questionCount)}
            chosen={questionCount === plan.questionCount}
            onPress={() => change({questionCount})}
            style={styles.count}
          />
        ))}
      </ChipGroup>
    </Card>
  );
  const numbers = (
    <Card paper>
      <RangeFields range={plan} onChange={change} />
      {isLegal && <LevelPreview level={level} onChange={change} />}
    </Card>
  );
  return (
    <Page
      title={t('adults.assign.new')}
      scrollRef={scrollRef}
      footer={
        <Pill
          big
          tone="sun"
          icon={Ticket}
          label={t('adults.assign.makeCode')}
          onPress={isLegal ? makeCode : showFirstFault}
        />
      }>
      <FaultsContext value={faults}>
        <Columns short first={questions} second={numbers} />
      </FaultsContext>
    </Page>
  );
}

const styles = StyleSheet.create({
  count: {flexBasis: '16%', flexGrow: 1, paddingHorizontal: 0},
});
