import type {
  CSSAnimationKeyframes,
  CSSAnimationProperties,
} from 'react-native-reanimated';
import {useComfort} from './useComfort';

/** A style that goes to and fro for ever, off the JavaScript thread. */
export function useSway(
  keyframes: CSSAnimationKeyframes,
  ms: number,
  resting = false,
): CSSAnimationProperties | undefined {
  return useComfort().reducedMotion
    ? undefined
    : {
        animationName: keyframes,
        animationDuration: ms,
        animationDirection: 'alternate',
        animationIterationCount: 'infinite',
        animationPlayState: resting ? 'paused' : 'running',
        animationTimingFunction: 'ease-in-out',
      };
}
