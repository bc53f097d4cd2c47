import type {
  CSSAnimationKeyframes,
  CSSAnimationProperties,
} from 'react-native-reanimated';
import {useComfort} from './useComfort';

/** A style that goes to and fro, off the JavaScript thread. */
export function useSway(
  keyframes: CSSAnimationKeyframes,
  ms: number,
  {resting, times}: {resting?: boolean; times?: number} = {},
): CSSAnimationProperties | undefined {
  return useComfort().reducedMotion
    ? undefined
    : {
        animationName: keyframes,
        animationDuration: ms,
        animationDirection: 'alternate',
        animationIterationCount: times ? 2 * times : 'infinite',
        animationPlayState: resting ? 'paused' : 'running',
        animationTimingFunction: 'ease-in-out',
      };
}
