import type {ReactElement} from 'react';
import Svg, {Path} from 'react-native-svg';
import {COLORS} from '../../config/tokens';
import {oval, pair} from '../profile/avatar/marks';
import {tileReach} from '../puzzle/tileShape';

const SHUT_EYES = {
  happy: 'M17 47q11-16 22 0M61 47q11-16 22 0',
  asleep: 'M17 41q11 12 22 0M61 41q11 12 22 0',
};

interface CatFaceProps {
  unit: number;
  mood: 'awake' | keyof typeof SHUT_EYES;
}

/** Drawn over the square piece, whose side is 100 here and whose middle is (50, 50). */
export function CatFace({unit, mood}: CatFaceProps): ReactElement {
  const reach = tileReach('square', unit);
  const half = (100 * reach) / unit;
  const line = {
    fill: 'none',
    stroke: COLORS.ink,
    strokeWidth: 5,
    strokeLinecap: 'round',
  } as const;
  return (
    <Svg
      width={2 * reach}
      height={2 * reach}
      viewBox={`${50 - half} ${50 - half} ${2 * half} ${2 * half}`}>
      <Path d={pair(14, 60, 9, 6)} fill={COLORS.coral} />
      {mood === 'awake' ? (
        <>
          <Path d={pair(28, 41, 9.5, 11.5)} fill={COLORS.ink} />
          <Path
            d={oval(31, 36.5, 3.6) + oval(75, 36.5, 3.6)}
            fill={COLORS.white}
          />
        </>
      ) : (
        <Path d={SHUT_EYES[mood]} {...line} />
      )}
      {mood === 'happy' && (
        <Path d="M40 70L50 64L60 70Q50 98 40 70Z" fill={COLORS.berry} />
      )}
      <Path d="M33 66q9 10 17-3q8 13 17 3" {...line} strokeWidth={4} />
      <Path d="M43 54H57L50 63Z" fill={COLORS.berry} />
    </Svg>
  );
}
