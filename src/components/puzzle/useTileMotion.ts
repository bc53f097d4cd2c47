import {useEffect, useRef} from 'react';
import type {ViewStyle} from 'react-native';
import {
  Easing,
  useAnimatedReaction,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withRepeat,
  withSequence,
  withSpring,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import {scheduleOnUI} from 'react-native-worklets';
import {
  ARRIVAL_SPRING,
  DEPARTURE_MS,
  PICK_UP_MS,
  SETTLE_SPRING,
  WIGGLE_BEAT_MS,
} from '../../config/puzzle';
import {useSteadyCallback} from '../../hooks/useSteadyCallback';
import type {Point} from '../../tangram/pieces';
import {distanceBetween} from '../../tangram/poses';
import {isHeld, type Tile} from '../../tangram/tiles';
import {layerOf, type Spot} from './spots';
import {nearestAngle, viewAngleOf} from './tileShape';
import type {Grip} from './useTileTouches';

interface Course {
  rest: Spot;
  /** Where a new tile flies in from. One that was there at the start has none. */
  entry?: Spot;
  /** What the tile wiggles toward when it is put down. */
  lure?: Point;
  grip: SharedValue<Grip | null>;
}

type MovingStyle = ReturnType<typeof useAnimatedStyle<ViewStyle>>;

const CARRIED_LAYER = 20;
const WIGGLE_POINTS = 9;
const DEPARTURE_RISE = 90;

/** How high a tile floats: 0 when it lies flat, 1 when it is carried. */
const LOOSE_HEIGHT = 0.4;

/** Springs a tile to wherever it belongs, and has it follow the finger that carries it. */
export function useTileMotion(
  tile: Tile,
  {rest, entry, lure, grip}: Course,
): Record<'position' | 'stacking' | 'face' | 'shadow', MovingStyle> {
  const {id, pose, status, drops} = tile;
  const held = isHeld(tile);
  const heading = useRef(viewAngleOf(pose));
  const x = useSharedValue((entry ?? rest).x);
  const y = useSharedValue((entry ?? rest).y);
  const scale = useSharedValue((entry ?? rest).scale);
  const angle = useSharedValue(viewAngleOf(pose) - (entry && held ? 270 : 0));
  const mirror = useSharedValue(pose.flipped ? -1 : 1);
  const opacity = useSharedValue(entry ? 0 : 1);
  const height = useSharedValue(0);
  const carried = useSharedValue(false);
  // A passing offset: the way still to go to the finger, or a wiggle.
  const drift = useSharedValue<Point>({x: 0, y: 0});
  const drifted = useSharedValue(0);

  useAnimatedReaction(
    () => (held && grip.value?.id === id ? grip.value : null),
    hold => {
      if (hold && !carried.value) {
        const pickUp = {duration: PICK_UP_MS, easing: Easing.out(Easing.quad)};
        drift.value = {x: x.value - hold.x, y: y.value - hold.y};
        drifted.value = 1;
        drifted.value = withTiming(0, pickUp);
        scale.value = withTiming(1.04, pickUp);
        height.value = withTiming(1, pickUp);
      }
      if (hold) {
        x.value = hold.x;
        y.value = hold.y;
      }
      carried.value = hold !== null;
    },
  );

  const restHeight = held && tile.centre ? LOOSE_HEIGHT : 0;
  const spring = held && drops === 0 ? ARRIVAL_SPRING : SETTLE_SPRING;
  const {x: restX, y: restY, scale: restScale} = rest;
  useEffect(() => {
    scheduleOnUI(() => {
      'worklet';
      if (status === 'gone') {
        const away = {duration: DEPARTURE_MS, easing: Easing.in(Easing.quad)};
        y.value = withTiming(y.value - DEPARTURE_RISE, away);
        opacity.value = withTiming(0, away);
        return;
      }
      opacity.value = withTiming(1, {duration: PICK_UP_MS});
      if (grip.value?.id !== id) {
        x.value = withSpring(restX, spring);
        y.value = withSpring(restY, spring);
        // Overshooting a small scale would turn the tile inside out.
        scale.value = withSpring(restScale, {
          ...spring,
          overshootClamping: true,
        });
        height.value = withTiming(restHeight, {duration: PICK_UP_MS});
      }
    });
  }, [
    id,
    status,
    drops,
    restX,
    restY,
    restScale,
    restHeight,
    spring,
    grip,
    x,
    y,
    scale,
    opacity,
    height,
  ]);

  useEffect(() => {
    heading.current = nearestAngle(viewAngleOf(pose), heading.current);
    angle.value = withSpring(heading.current, SETTLE_SPRING);
    mirror.value = withTiming(pose.flipped ? -1 : 1);
  }, [pose, angle, mirror]);

  const wiggle = useSteadyCallback(() => {
    if (lure) {
      const share = WIGGLE_POINTS / distanceBetween(lure, rest);
      const beat = {duration: WIGGLE_BEAT_MS};
      drift.value = {
        x: (lure.x - rest.x) * share,
        y: (lure.y - rest.y) * share,
      };
      drifted.value = withRepeat(
        withSequence(withTiming(1, beat), withTiming(0, beat)),
        3,
      );
    }
  });
  useEffect(wiggle, [wiggle, drops]);

  const layer = layerOf(tile);
  const posed = useDerivedValue(() => [
    {scale: scale.value},
    {scaleX: mirror.value},
    {rotate: `${angle.value}deg`},
  ]);
  return {
    position: useAnimatedStyle<ViewStyle>(() => ({
      opacity: opacity.value,
      transform: [
        {translateX: x.value + drift.value.x * drifted.value},
        {translateY: y.value + drift.value.y * drifted.value},
      ],
    })),
    stacking: useAnimatedStyle<ViewStyle>(() => ({
      zIndex: carried.value ? CARRIED_LAYER : layer,
    })),
    face: useAnimatedStyle<ViewStyle>(() => ({transform: posed.value})),
    shadow: useAnimatedStyle<ViewStyle>(() => ({
      opacity: Math.min(0.3, height.value),
      transform: [
        {translateX: 4 * height.value},
        {translateY: 10 * height.value},
        ...posed.value,
      ],
    })),
  };
}
