import type {ReactElement} from 'react';
import type {ViewProps} from 'react-native';
import Animated from 'react-native-reanimated';
import {PULSE_MS} from '../../config/puzzle';
import {useSway} from '../../hooks/useSway';

interface PulseProps extends ViewProps {
  active?: boolean;
}

/** Enough to catch the eye, and then it leaves the child to think. */
const BREATHS = 4;

const SWELL = {
  from: {transform: [{scale: 1}]},
  to: {transform: [{scale: 1.16}]},
};

/** Swells a few times to ask for a look. */
export function Pulse({
  active = true,
  style,
  ...rest
}: PulseProps): ReactElement {
  const swell = useSway(SWELL, PULSE_MS, {times: BREATHS});
  return <Animated.View {...rest} style={[style, active && swell]} />;
}
