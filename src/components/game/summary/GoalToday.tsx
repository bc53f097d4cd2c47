import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SPACE} from '../../../config/tokens';
import {useDailyGoal} from '../../../hooks/useDailyGoal';
import {Words} from '../../common/Words';
import {GoalRing} from '../../progress/GoalRing';

interface GoalTodayProps {
  profileId: string;
}

export function GoalToday({profileId}: GoalTodayProps): ReactElement | null {
  const {t} = useTranslation();
  const today = useDailyGoal(profileId);
  if (!today) {
    return null;
  }
  const left = today.goal - today.answered;
  return (
    <View style={styles.row}>
      <GoalRing {...today} size={48} />
      <View style={styles.words}>
        <Words variant="strong">{t('progress.goal.title')}</Words>
        <Words variant="caption" soft>
          {left > 0
            ? t('progress.goal.left', {count: left})
            : t('progress.goal.met', {count: today.answered})}
        </Words>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACE.md},
  words: {flex: 1},
});
