import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {SPACE} from '../../config/tokens';
import {useMeasuredWidth} from '../../hooks/useMeasuredWidth';
import {factGrid, fullestGrid, GRID_NUMBERS} from '../../progress';
import {MASTERIES, type QuestionMemory} from '../../questions';
import {type Skill, SKILLS} from '../../types/profile';
import {Card} from '../common/Card';
import {Chip} from '../common/Chip';
import {SkillSign} from '../common/SkillSign';
import {Words} from '../common/Words';
import {Numeral} from '../teaching/Numeral';
import {FactGridRow} from './FactGridRow';
import {gridMetrics} from './gridMetrics';
import {MASTERY_LOOKS} from './masteryLooks';

interface FactGridCardProps {
  memory: QuestionMemory;
  /** The player's own. The grid opens on one of them. */
  skills: readonly Skill[];
}

function Legend(): ReactElement {
  const {t} = useTranslation();
  return (
    <View aria-hidden style={styles.legend}>
      {MASTERIES.map(mastery => {
        const {shape, fill, stroke} = MASTERY_LOOKS[mastery];
        return (
          <View key={mastery} style={styles.key}>
            <Svg width={16} height={16}>
              <Path d={shape(8, 8, 7.5)} fill={fill} stroke={stroke} />
            </Svg>
            <Words variant="caption">
              {t(`progress.grid.mastery.${mastery}`)}
            </Words>
          </View>
        );
      })}
    </View>
  );
}

export function FactGridCard({
  memory,
  skills,
}: FactGridCardProps): ReactElement {
  const {t} = useTranslation();
  const [skill, setSkill] = useState(() => fullestGrid(memory, skills));
  const [room, measure] = useMeasuredWidth();
  const metrics = gridMetrics(room);
  return (
    <Card paper icon={Grid3x3} title={t('progress.grid.title')}>
      <View
        role="radiogroup"
        aria-label={t('progress.grid.skill')}
        style={styles.skills}>
        {SKILLS.map(each => (
          <Chip
            key={each}
            label={t(`common.skills.${each}`)}
            chosen={each === skill}
            onPress={() => setSkill(each)}
            style={styles.skill}>
            <SkillSign skill={each} size={24} />
          </Chip>
        ))}
      </View>
      <View style={styles.bleed}>
        <View onLayout={measure} style={styles.grid}>
          {room > 0 && (
            <>
              <Svg aria-hidden width={metrics.width} height={metrics.side}>
                {GRID_NUMBERS.map(number => (
                  <Numeral
                    key={number}
                    x={metrics.middleOf(number)}
                    y={metrics.side / 2}
                    size={metrics.fontSizeOf(number)}>
                    {number}
                  </Numeral>
                ))}
              </Svg>
              {factGrid(memory, skill).map((cells, row) => (
                <FactGridRow key={row} cells={cells} metrics={metrics} />
              ))}
            </>
          )}
        </View>
      </View>
      <Legend />
      <Words variant="caption" soft>
        {t(`progress.grid.about.${skill}`)} {t('progress.grid.meaning')}
      </Words>
    </Card>
  );
}

const styles = StyleSheet.create({
  skills: {flexDirection: 'row', gap: SPACE.sm},
  skill: {flex: 1},
  // Into the card's padding, since every point goes to the size of the numbers.
  bleed: {marginLeft: -14, marginRight: -12},
  grid: {width: '100%', aspectRatio: 0.98, alignItems: 'center'},
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: SPACE.xs,
  },
  key: {flexDirection: 'row', alignItems: 'center', gap: SPACE.xs},
});
