import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {RADIUS, SPACE} from '../../config/tokens';
import {useFormats} from '../../hooks/useFormats';
import type {SkillAccuracy} from '../../progress';
import {SKILL_COLORS, SkillSign} from '../common/SkillSign';
import {Words} from '../common/Words';
import {BARS_HEIGHT, GameBars} from './GameBars';

interface SkillChartProps extends SkillAccuracy {
  /** Undefined until it has been measured. */
  width?: number;
}

export function SkillChart({
  skill,
  total,
  games,
  width,
}: SkillChartProps): ReactElement {
  const {t} = useTranslation();
  const percent = useFormats().percent.format(total.correct / total.answered);
  const name = t(`common.skills.${skill}`);
  const byGame = games.map(game =>
    game
      ? t('progress.outOf', {done: game.correct, total: game.answered})
      : t('progress.chart.notAsked'),
  );
  return (
    <View
      accessible
      role="img"
      aria-label={t('progress.chart.skill', {
        skill: name,
        ...total,
        percent,
        games: byGame.join(', '),
      })}>
      <View style={styles.heading}>
        <View style={[styles.sign, {backgroundColor: SKILL_COLORS[skill]}]}>
          <SkillSign skill={skill} size={22} />
        </View>
        <View style={styles.name}>
          <Words variant="strong">{name}</Words>
          <Words variant="caption" soft>
            {t('progress.right', total)}
          </Words>
        </View>
        <Words variant="title">{percent}</Words>
      </View>
      <View style={styles.bars}>
        {width !== undefined && (
          <GameBars games={games} color={SKILL_COLORS[skill]} width={width} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {flexDirection: 'row', alignItems: 'center', gap: SPACE.sm},
  sign: {
    width: 34,
    height: 34,
    borderRadius: RADIUS.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
  name: {flex: 1},
  bars: {height: BARS_HEIGHT, marginTop: SPACE.xs},
});
