import type {ReactElement} from 'react';
import {Path} from 'react-native-svg';
import {COLORS} from '../../config/tokens';
import {dotPath} from './drawing';
import {emWidth} from './mathStyle';
import {Numeral} from './Numeral';

interface DotsProps {
  centres: readonly {x: number; y: number}[];
  /** The distance from one dot to the next. */
  cell: number;
  /** What each is worth. More than 1 is written on it, where it fits. */
  unit: number;
}

const SMALLEST_FONT = 8;

export function Dots({centres, cell, unit}: DotsProps): ReactElement {
  const radius = cell * (unit > 1 ? 0.46 : 0.39);
  const size = Math.min(radius * 1.3, (radius * 1.75) / emWidth(`${unit}`));
  return (
    <>
      <Path
        d={centres.map(({x, y}) => dotPath(x, y, radius)).join('')}
        fill={COLORS.violet}
      />
      {unit > 1 &&
        size >= SMALLEST_FONT &&
        centres.map((centre, index) => (
          <Numeral key={index} {...centre} size={size} color={COLORS.white}>
            {unit}
          </Numeral>
        ))}
    </>
  );
}
