import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {writtenStep} from '../../i18n/mathWords';
import type {FactCell} from '../../progress';
import {MASTERIES, resultOf} from '../../questions';
import {Numeral} from '../teaching/Numeral';
import type {GridMetrics} from './gridMetrics';
import {MASTERY_LOOKS} from './masteryLooks';

interface FactGridRowProps {
  cells: readonly FactCell[];
  metrics: GridMetrics;
}

export function FactGridRow({
  cells,
  metrics: {width, side, middleOf, fontSizeOf},
}: FactGridRowProps): ReactElement {
  const {t} = useTranslation();
  const {skill, operandB} = cells[0].fact;
  const placed = cells.map((cell, column) => ({
    ...cell,
    x: middleOf(column + 1),
  }));
  const groups = MASTERIES.map(mastery => ({
    mastery,
    members: placed.filter(cell => cell.mastery === mastery),
  })).filter(({members}) => members.length > 0);
  const sentences = groups.map(({mastery, members}) =>
    t('progress.grid.group', {
      mastery: t(`progress.grid.mastery.${mastery}`),
      facts: members.map(({fact}) => writtenStep(t, fact)).join(', '),
    }),
  );
  const middle = side / 2;
  return (
    <View
      accessible
      role="img"
      aria-label={[
        t(`progress.grid.row.${skill}`, {number: operandB}),
        ...sentences,
      ].join(' ')}>
      <Svg width={width} height={side} strokeLinejoin="round">
        <Numeral x={middleOf(0)} y={middle} size={fontSizeOf(operandB)}>
          {operandB}
        </Numeral>
        {groups.map(({mastery, members}) => {
          const {shape, fill, stroke} = MASTERY_LOOKS[mastery];
          return (
            <Path
              key={mastery}
              d={members.map(({x}) => shape(x, middle, middle - 1)).join('')}
              fill={fill}
              stroke={stroke}
            />
          );
        })}
        {placed.map(({fact, mastery, x}) => {
          const whole = Math.max(fact.operandA, resultOf(fact));
          return (
            <Numeral
              key={x}
              x={x}
              y={middle}
              size={fontSizeOf(whole)}
              color={MASTERY_LOOKS[mastery].ink}>
              {whole}
            </Numeral>
          );
        })}
      </Svg>
    </View>
  );
}
