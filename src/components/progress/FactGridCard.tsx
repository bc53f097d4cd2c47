import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {SPACE} from '../../config/tokens';
import {useMeasuredSize} from '../../hooks/useMeasuredSize';
import {factGrid, fullestGrid, GRID_NUMBERS} from '../../progress';
import {MASTERIES, type QuestionMemory} from '../../questions';
import {type Skill, SKILLS} from '../../types/profile';
import {Card} from '../common/Card';
import {Chip} from '../common/Chip';
import {Words} from '../common/Words';
import {signStyle} from '../teaching/mathStyle';
import {Numeral} from '../teaching/Numeral';
import {FactGridRow} from './FactGridRow';
import {MASTERY_LOOKS} from './masteryLooks';

interface FactGridCardProps {
  memory: QuestionMemory;
  /** The player's own. The grid opens on one of them. */
  skills: readonly Skill[];
}

const COLUMNS = GRID_NUMBERS.length + 1;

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
  const [size, measure] = useMeasuredSize();
  // Whole, because a phone cuts an Svg's size down to whole points.
  const side = Math.floor((size?.width ?? 0) / COLUMNS);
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
            <Words
              variant="hero"
              allowFontScaling={false}
              style={signStyle(28)}>
              {t(`common.signs.${each}`)}
            </Words>
          </Chip>
        ))}
      </View>
      <View onLayout={measure} style={styles.grid}>
        {size && (
          <>
            <Svg aria-hidden width={side * COLUMNS} height={side}>
              {GRID_NUMBERS.map(number => (
                <Numeral
                  key={number}
                  x={(number + 0.5) * side}
                  y={side / 2}
                  size={side * 0.56}>
                  {number}
                </Numeral>
              ))}
            </Svg>
            {factGrid(memory, skill).map((cells, row) => (
              <FactGridRow key={row} cells={cells} side={side} />
            ))}
          </>
        )}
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
  grid: {width: '100%', aspectRatio: 1, alignItems: 'center'},
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: SPACE.xs,
  },
  key: {flexDirection: 'row', alignItems: 'center', gap: SPACE.xs},
});
