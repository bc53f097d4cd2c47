import type {ReactElement} from 'react';
import {Text} from 'react-native-svg';
import {COLORS, FONTS} from '../../config/tokens';

interface NumeralProps {
  x: number;
  y: number;
  size: number;
  color?: string;
  children: string | number;
}

/** Half the height of Fredoka's digits, in ems. */
const BASELINE_DROP = 0.35;

/** Math inside a drawing, centred on a point. */
export function Numeral({
  x,
  y,
  size,
  color = COLORS.ink,
  children,
}: NumeralProps): ReactElement {
  return (
    <Text
      x={x}
      y={y + size * BASELINE_DROP}
      fontSize={size}
      fontFamily={FONTS.bold}
      textAnchor="middle"
      fill={color}>
      {`${children}`}
    </Text>
  );
}
