import {memo, useEffect, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, {Path} from 'react-native-svg';
import {BURST_MS} from '../../config/timing';
import {PIECE_COLORS} from '../../config/tokens';
import {PIECE_KINDS} from '../../types/tangram';
import {piecesPath} from '../puzzle/paths';

interface BurstProps {
  /** It plays each time this turns true. */
  playing: boolean;
}

const SHARDS_PER_COLOR = 4;
const SHARD_COUNT = SHARDS_PER_COLOR * PIECE_KINDS.length;

/** Small triangles on two rings, one path for each colour. */
const SHARDS = PIECE_KINDS.map((kind, first) => ({
  color: PIECE_COLORS[kind],
  path: piecesPath(
    Array.from({length: SHARDS_PER_COLOR}, (_, lap) => {
      const index = first + lap * PIECE_KINDS.length;
      const angle = (2 * Math.PI * index) / SHARD_COUNT;
      const reach = index % 2 === 0 ? 1 : 0.8;
      return {
        piece: index % 3 === 0 ? 'medTri' : 'smallTri',
        x: 10 * reach * Math.cos(angle),
        y: 5 * reach * Math.sin(angle),
        rotation: index * 135,
        flipped: false,
      };
    }),
  ),
}));

const Shards = memo(function ShardArt(): ReactElement {
  return (
    <Svg width="100%" height="100%" viewBox="-11 -7 22 14">
      {SHARDS.map(({color, path}) => (
        <Path key={color} d={path} fill={color} />
      ))}
    </Svg>
  );
});

/** Confetti around its parent. It stays mounted, so playing it draws nothing new. */
export function Burst({playing}: BurstProps): ReactElement {
  const progress = useSharedValue(1);
  useEffect(() => {
    if (playing) {
      progress.value = 0;
      progress.value = withTiming(1, {
        duration: BURST_MS,
        easing: Easing.out(Easing.quad),
      });
    }
  }, [playing, progress]);
  const flight = useAnimatedStyle(() => ({
    opacity: interpolate(progress.value, [0, 0.85, 1], [1, 1, 0]),
    transform: [{scale: interpolate(progress.value, [0, 1], [0.6, 1.25])}],
  }));
  return (
    <Animated.View aria-hidden style={[styles.burst, flight]}>
      <Shards />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  burst: {
    position: 'absolute',
    top: -48,
    bottom: -48,
    // Fully grown, it is as wide as its parent.
    left: '10%',
    right: '10%',
    pointerEvents: 'none',
  },
});
