import type {ReactElement} from 'react';
import Svg, {Path, Rect} from 'react-native-svg';
import {COLORS} from '../../config/tokens';
import type {Size} from '../../hooks/useMeasuredSize';
import type {CountersPicture} from '../../questions/picture';
import {diamondPath, dotPath, repeatPath, tiling} from './drawing';
import {MATH_COLORS} from './mathStyle';

/** A frame of ten with its margin, in cells. */
const FRAME = {width: 5.4, height: 2.4};
const MARGIN = 0.2;
const LARGEST_CELL = 56;

/** Counters in frames of ten: added ones are diamonds, taken ones crossed. */
export function CounterFrames({
  skill,
  start,
  change,
  width,
  height,
}: CountersPicture & Size): ReactElement {
  const kept = skill === 'add' ? start : start - change;
  const frames = Math.max(1, Math.ceil((kept + change) / 10));
  const fit = tiling(frames, width / FRAME.width, height / FRAME.height);
  const cell = Math.min(fit.cell, LARGEST_CELL);
  const corner = (frame: number) => ({
    x: ((frame % fit.columns) * FRAME.width + MARGIN) * cell,
    y: (Math.floor(frame / fit.columns) * FRAME.height + MARGIN) * cell,
  });
  const counters = (
    from: number,
    count: number,
    shape: (x: number, y: number) => string,
  ) =>
    repeatPath(count, step => {
      const index = from + step;
      const {x, y} = corner(Math.floor(index / 10));
      return shape(
        x + ((index % 5) + 0.5) * cell,
        y + (index % 10 < 5 ? 0.5 : 1.5) * cell,
      );
    });
  const dot = (x: number, y: number) => dotPath(x, y, cell * 0.35);
  const arm = cell * 0.3;
  const cross = (x: number, y: number) =>
    `M${x - arm} ${y - arm}L${x + arm} ${y + arm}M${x + arm} ${y - arm}L${x - arm} ${y + arm}`;
  const rulings = repeatPath(frames, frame => {
    const {x, y} = corner(frame);
    return (
      `M${x} ${y + cell}h${5 * cell}` +
      repeatPath(4, line => `M${x + (line + 1) * cell} ${y}v${2 * cell}`)
    );
  });
  return (
    <Svg
      width={fit.columns * FRAME.width * cell}
      height={fit.rows * FRAME.height * cell}>
      {Array.from({length: frames}, (_, frame) => (
        <Rect
          key={frame}
          {...corner(frame)}
          width={5 * cell}
          height={2 * cell}
          rx={cell / 4}
          fill={COLORS.white}
          stroke={COLORS.inkSoft}
          strokeWidth={1.5}
        />
      ))}
      <Path d={rulings} stroke={COLORS.paperEdge} />
      <Path d={counters(0, kept, dot)} fill={MATH_COLORS.operandA} />
      {skill === 'add' ? (
        <Path
          d={counters(kept, change, (x, y) => diamondPath(x, y, cell * 0.38))}
          fill={COLORS.sun}
          stroke={MATH_COLORS.operandB}
          strokeWidth={cell / 12}
          strokeLinejoin="round"
        />
      ) : (
        <>
          <Path
            d={counters(kept, change, dot)}
            fill={MATH_COLORS.operandA}
            opacity={0.25}
          />
          <Path
            d={counters(kept, change, cross)}
            stroke={MATH_COLORS.operandB}
            strokeWidth={cell / 9}
            strokeLinecap="round"
          />
        </>
      )}
    </Svg>
  );
}
