import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {cubicBezier} from 'react-native-reanimated';
import {useComfort} from '../../hooks/useComfort';
import {boundsOf, centroidOf, type Point} from '../../tangram/pieces';
import type {Placement} from '../../types/tangram';
import {nearestAngle, tileReach, viewAngleOf} from '../puzzle/tileShape';

const GLIDE = {
  transitionProperty: 'transform',
  transitionDuration: 520,
  transitionTimingFunction: cubicBezier(0.3, 1.3, 0.5, 1),
} as const;

/** Where a figure's origin lies, in points, and the length of its unit. */
export interface Footing extends Point {
  unit: number;
}

/** Centres a figure in a square whose side is `size` points and `span` units. */
export function footingOf(
  placements: readonly Placement[],
  size: number,
  span: number,
): Footing {
  const {x, y, width, height} = boundsOf(placements);
  const unit = size / span;
  return {
    unit,
    x: ((span - width) / 2 - x) * unit,
    y: ((span - height) / 2 - y) * unit,
  };
}

export function spanOf(placements: readonly Placement[]): number {
  const {width, height} = boundsOf(placements);
  return Math.max(width, height);
}

interface GlidingTileProps {
  placement: Placement;
  footing: Footing;
  children: ReactNode;
}

/** Holds a tile's drawing at its place in a figure, and glides when the place changes. */
export function GlidingTile({
  placement,
  footing,
  children,
}: GlidingTileProps): ReactElement {
  const {reducedMotion} = useComfort();
  const reach = tileReach(placement.piece, footing.unit);
  const {x, y} = centroidOf(placement);
  const transform = [
    {translateX: footing.x + x * footing.unit - reach},
    {translateY: footing.y + y * footing.unit - reach},
    {scaleX: placement.flipped ? -1 : 1},
    {rotate: `${nearestAngle(viewAngleOf(placement), 0)}deg`},
  ];
  return (
    <Animated.View
      style={[
        styles.tile,
        {width: 2 * reach, height: 2 * reach, transform},
        !reducedMotion && GLIDE,
      ]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  tile: {position: 'absolute', top: 0, left: 0},
});
