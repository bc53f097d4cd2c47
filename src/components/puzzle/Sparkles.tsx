import {useEffect, type ReactElement} from 'react';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, {Path} from 'react-native-svg';
import {SPARKLE_MS} from '../../config/puzzle';
import {COLORS} from '../../config/tokens';
import type {Bounds} from '../../tangram/pieces';
import {frameOf} from './layout';

function starRing(radius: number, size: number, firstAngle: number): string {
  return Array.from({length: 5}, (_, index) => {
    const angle = firstAngle + (index * 2 * Math.PI) / 5;
    const x = radius * Math.cos(angle);
    const y = radius * Math.sin(angle);
    const tips = [
      [x + size, y],
      [x, y + size],
      [x - size, y],
      [x, y - size],
    ];
    return `M${x} ${y - size}${tips.map(tip => `Q${x} ${y} ${tip.join(' ')}`).join('')}Z`;
  }).join('');
}

const LARGE_STARS = starRing(40, 9, -1.4);
const SMALL_STARS = starRing(31, 6, -0.8);

/** A ring of stars that bursts once, when a piece clicks into place. */
export function Sparkles({area}: {area: Bounds}): ReactElement {
  const burst = useSharedValue(0);
  useEffect(() => {
    burst.value = withTiming(1, {
      duration: SPARKLE_MS,
      easing: Easing.out(Easing.quad),
    });
  }, [burst]);
  const style = useAnimatedStyle(() => ({
    opacity: interpolate(burst.value, [0, 0.15, 0.75, 1], [0, 1, 1, 0]),
    transform: [
      {scale: 0.3 + 0.7 * burst.value},
      {rotate: `${25 * burst.value}deg`},
    ],
  }));
  return (
    <Animated.View style={[frameOf(area), style]}>
      <Svg width={area.width} height={area.height} viewBox="-50 -50 100 100">
        <Path d={LARGE_STARS} fill={COLORS.sun} />
        <Path d={SMALL_STARS} fill={COLORS.white} />
      </Svg>
    </Animated.View>
  );
}
