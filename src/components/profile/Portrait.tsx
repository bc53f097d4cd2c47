import {memo, type ReactElement} from 'react';
import Svg, {Path} from 'react-native-svg';
import type {Avatar} from '../../types/profile';
import {portraitMarks} from './avatar/portraitMarks';

interface PortraitProps {
  avatar: Avatar;
  size: number;
}

/** A child's avatar, in a circle. */
export const Portrait = memo(function PortraitArt({
  avatar,
  size,
}: PortraitProps): ReactElement {
  return (
    <Svg
      width={size}
      height={size}
      viewBox="0 0 100 100"
      strokeLinecap="round"
      strokeLinejoin="round"
      aria-hidden>
      {portraitMarks(avatar).map(
        ({d, fill = 'none', stroke, width = 2}, layer) => (
          <Path
            key={layer}
            d={d}
            fill={fill}
            stroke={stroke}
            strokeWidth={width}
          />
        ),
      )}
    </Svg>
  );
});
