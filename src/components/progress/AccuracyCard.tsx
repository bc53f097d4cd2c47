import ChartColumn from 'lucide-react-native/icons/chart-column';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SPACE} from '../../config/tokens';
import {useMeasuredSize} from '../../hooks/useMeasuredSize';
import {accuracyBySkill, type RecentGame} from '../../progress';
import {Card} from '../common/Card';
import {Words} from '../common/Words';
import {SkillChart} from './SkillChart';

interface AccuracyCardProps {
  games: readonly RecentGame[];
}

/** A small chart for each skill, so that none is told from another by colour. */
export function AccuracyCard({games}: AccuracyCardProps): ReactElement | null {
  const {t} = useTranslation();
  const [size, measure] = useMeasuredSize();
  if (games.length === 0) {
    return null;
  }
  return (
    <Card paper icon={ChartColumn} title={t('progress.chart.title')}>
      <Words variant="caption" soft>
        {t('progress.chart.span', {count: games.length})}
      </Words>
      <View onLayout={measure} style={styles.charts}>
        {accuracyBySkill(games).map(series => (
          <SkillChart key={series.skill} {...series} width={size?.width} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({charts: {gap: SPACE.lg}});
