import type {CSSAnimationKeyframes} from 'react-native-reanimated';
import type {CategoryId} from '../../config/catalogue';

/** [x, y, degrees, width scale, height scale] */
type Stance = [number, number, number?, number?, number?];

const AT_REST: Stance = [0, 0];

/** Evenly spaced keyframes through the stances. */
export function through(...stances: Stance[]): CSSAnimationKeyframes {
  return Object.fromEntries(
    stances.map(
      (
        [translateX, translateY, degrees = 0, scaleX = 1, scaleY = scaleX],
        step,
      ) => [
        `${Math.round((100 * step) / (stances.length - 1))}%`,
        {
          transform: [
            {translateX},
            {translateY},
            {rotate: `${degrees}deg`},
            {scaleX},
            {scaleY},
          ],
        },
      ],
    ),
  );
}

function move(...stances: Stance[]): CSSAnimationKeyframes {
  return through(AT_REST, ...stances, AT_REST);
}

const CROUCH: Stance = [0, 10, 0, 1.08, 0.9];
const HOP = move(CROUCH, [-16, -44, -7], CROUCH, [16, -44, 7], CROUCH);
const DANCE = move([-20, -10, -10], [0, 6], [20, -10, 10], [0, 6], [0, -30]);
const STRETCH = move(CROUCH, [0, -14, 0, 0.94, 1.12], [0, 0, -4], [0, 0, 4]);

/** How a solved figure comes alive. */
export const MOVES: Record<CategoryId, CSSAnimationKeyframes> = {
  animals: HOP,
  birds: move(
    [-24, -20, -9],
    [-6, -48, 0, 1, 0.88],
    [26, -34, 9],
    [10, -16, 0, 1, 0.9],
  ),
  sea: move([-36, -14, -9], [-10, 16, 7], [36, -14, -7], [10, 12, 7]),
  people: DANCE,
  vehicles: move(
    [-44, 0, -4],
    [-48, 0, 0, 0.92, 1.04],
    [48, -10, -3, 1.08, 0.96],
    [40, 0, 4],
  ),
  buildings: STRETCH,
  nature: move([-10, 0, -9], [10, -4, 9, 1.06], [-6, -6, -5, 1.1]),
  things: HOP,
  letters: DANCE,
  shapes: through(
    AT_REST,
    [0, 0, -25, 0.85],
    [0, -20, 200, 0.8],
    [0, 0, 360, 1.08],
    [0, 0, 360],
  ),
};
