import Trash from 'lucide-react-native/icons/trash';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  GestureDetector,
  useLongPressGesture,
} from 'react-native-gesture-handler';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {COLORS, SPACE} from '../../config/tokens';
import {HOLD_TO_CONFIRM_MS, PRESS_SLOP} from '../../config/touch';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {activationProps} from './activation';
import {Words} from './Words';

interface HoldButtonProps {
  label: string;
  onConfirm(): void;
}

/** Deletes once it has been held until full. Keys and screen readers press twice. */
export function HoldButton({label, onConfirm}: HoldButtonProps): ReactElement {
  const {t} = useTranslation();
  const [armed, setArmed] = useState(false);
  const held = useSharedValue(0);
  const hold = useLongPressGesture({
    minDuration: HOLD_TO_CONFIRM_MS,
    maxDistance: PRESS_SLOP,
    onBegin: () => {
      'worklet';
      // The fill tells how long is left, so it moves under reduced motion too.
      held.value = withTiming(1, {
        duration: HOLD_TO_CONFIRM_MS,
        easing: Easing.linear,
        reduceMotion: ReduceMotion.Never,
      });
    },
    onActivate: () => {
      'worklet';
      scheduleOnRN(onConfirm);
    },
    onFinalize: () => {
      'worklet';
      held.value = withTiming(0);
    },
  });
  const fill = useAnimatedStyle(() => ({width: `${held.value * 100}%`}));
  const shown = armed ? t('common.pressAgain') : label;
  useAnnouncement(armed ? shown : undefined);
  return (
    <GestureDetector gesture={hold}>
      <View
        {...activationProps(armed ? onConfirm : () => setArmed(true))}
        role="button"
        aria-label={shown}
        onBlur={() => setArmed(false)}
        style={styles.button}>
        <Animated.View style={[styles.fill, fill]} />
        <View>
          <Trash size={20} color={COLORS.ink} strokeWidth={2.5} />
        </View>
        <Words
          variant="strong"
          color={COLORS.ink}
          centered
          style={styles.label}>
          {shown}
        </Words>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
    borderRadius: 28,
    borderWidth: 2,
    borderBottomWidth: 4,
    borderColor: COLORS.berry,
    backgroundColor: '#FFE6E1',
    overflow: 'hidden',
    cursor: 'pointer',
  },
  fill: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    backgroundColor: COLORS.coral,
  },
  label: {flexShrink: 1},
});
