import {useEffect, type ReactElement} from 'react';
import type {ViewProps} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import {PULSE_MS} from '../../config/puzzle';

interface PulseProps extends ViewProps {
  active?: boolean;
}

/** Enough to catch the eye, and then it leaves the child to think. */
const BREATHS = 4;

/** Swells a few times to ask for a look. */
export function Pulse({
  active = true,
  style,
  ...rest
}: PulseProps): ReactElement {
  const scale = useSharedValue(1);
  useEffect(() => {
    const half = {duration: PULSE_MS};
    scale.value = active
      ? withRepeat(
          withSequence(withTiming(1.16, half), withTiming(1, half)),
          BREATHS,
        )
      : 1;
  }, [active, scale]);
  const swell = useAnimatedStyle(() => ({transform: [{scale: scale.value}]}));
  return <Animated.View {...rest} style={[style, swell]} />;
}
