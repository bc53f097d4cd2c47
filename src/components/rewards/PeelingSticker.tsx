import {useMemo, type ReactElement} from 'react';
import Animated, {type CSSAnimationProperties} from 'react-native-reanimated';
import {PEEL_MS} from '../../config/rewards';
import {useComfort} from '../../hooks/useComfort';
import type {Placement} from '../../types/tangram';
import {through} from './moves';
import {StickerArt} from './StickerArt';

interface PeelingStickerProps {
  placed: readonly Placement[];
  size: number;
}

/** Lifts by one corner, springs free, and drops into the album just below. */
export function PeelingSticker({
  placed,
  size,
}: PeelingStickerProps): ReactElement {
  const {reducedMotion} = useComfort();
  const peel = useMemo<CSSAnimationProperties>(
    () => ({
      animationName: through(
        [0, 0],
        [-12, -8, -12, 0.78, 1.04],
        [0, -12, 6, 1.12],
        [0, -8, -4, 1.08],
        [0, -16, -4, 1.08],
        [0, size / 2 + 40, 14, 0.05],
      ),
      animationDuration: PEEL_MS,
      animationTimingFunction: 'ease-in-out',
      animationFillMode: 'forwards',
    }),
    [size],
  );
  return (
    <Animated.View style={!reducedMotion && peel}>
      <StickerArt placed={placed} size={size} />
    </Animated.View>
  );
}
