import {useMemo, type ReactElement} from 'react';
import {StyleSheet, type ViewProps} from 'react-native';
import {
  GestureDetector,
  PointerType,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {PRESS_SLOP, PRESS_SPRING, SLOW_PRESS_MS} from '../../config/touch';
import {TOUCH_SIZE} from '../../config/tokens';
import {useCues} from '../../hooks/useCues';
import {useSteadyCallback} from '../../hooks/useSteadyCallback';
import {activationProps} from './activation';

const {KEY} = PointerType;

export interface SpringyProps extends ViewProps {
  /** What a screen reader says. */
  label: string;
  onPress(): void;
  disabled?: boolean;
  /** Ignores touches, even one under way, but keeps its look and the focus. */
  untouchable?: boolean;
  /** For a press that makes a sound of its own. */
  silent?: boolean;
  /** Set inside a list that scrolls sideways. */
  sideways?: boolean;
}

/**
 * Everything that is pressed. It is built on a tap gesture because React
 * Native has one touch responder, which two children cannot share.
 */
export function Springy({
  label,
  onPress,
  disabled = false,
  untouchable = false,
  silent,
  sideways,
  role = 'button',
  style,
  ...rest
}: SpringyProps): ReactElement {
  const cues = useCues();
  const scale = useSharedValue(1);
  const press = useSteadyCallback(() => {
    if (disabled) {
      return;
    }
    onPress();
    if (!silent) {
      cues.sound('tap');
    }
  });
  const enabled = !disabled && !untouchable;
  const tap = useTapGesture(
    useMemo(
      () => ({
        enabled,
        maxDuration: SLOW_PRESS_MS,
        maxDistance: PRESS_SLOP,
        onBegin: () => {
          'worklet';
          scale.value = 0.94;
        },
        onActivate: ({pointerType}) => {
          'worklet';
          // The gesture hears keys too, but `activationProps` has answered those.
          if (pointerType !== KEY) {
            scheduleOnRN(press);
          }
        },
        onFinalize: ({canceled}) => {
          'worklet';
          // A touch that became a scroll pressed nothing, so nothing bounces.
          scale.value = canceled ? 1 : withSpring(1, PRESS_SPRING);
        },
      }),
      [enabled, press, scale],
    ),
  );
  // Even a transform that changes nothing adds to the work of every frame.
  const squash = useAnimatedStyle(() => ({
    transform: scale.value === 1 ? [] : [{scale: scale.value}],
  }));
  return (
    <GestureDetector
      gesture={tap}
      touchAction={sideways ? 'manipulation' : 'pan-y'}>
      <Animated.View
        {...activationProps(press)}
        role={role}
        aria-label={label}
        aria-disabled={disabled}
        {...rest}
        style={[styles.target, disabled && styles.disabled, style, squash]}
      />
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: {minWidth: TOUCH_SIZE, minHeight: TOUCH_SIZE, cursor: 'pointer'},
  disabled: {opacity: 0.6, cursor: 'auto'},
});
