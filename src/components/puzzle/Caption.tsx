import {useEffect, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
  type DerivedValue,
} from 'react-native-reanimated';
import {CAPTION_MS} from '../../config/puzzle';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import type {Size} from '../../hooks/useMeasuredSize';
import type {Advice} from './advice';
import {Bubble} from './Bubble';

interface CaptionProps {
  advice?: Advice;
  /** The same words show again whenever this changes. */
  occasion: number;
  box: Size;
  carrying: DerivedValue<boolean>;
}

/** A line of help over the board. It soon fades, and makes way for a carried piece. */
export function Caption({
  advice,
  occasion,
  box,
  carrying,
}: CaptionProps): ReactElement {
  const text = advice?.text;
  useAnnouncement(text);
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.value = 1;
    if (text) {
      // Reduced motion would otherwise skip the wait, and with it the words.
      opacity.value = withDelay(CAPTION_MS, withTiming(0), ReduceMotion.Never);
    }
  }, [text, occasion, box, opacity]);
  const fade = useAnimatedStyle(() => ({
    opacity: carrying.value ? 0 : opacity.value,
  }));
  return (
    <Animated.View
      role="status"
      style={[StyleSheet.absoluteFill, styles.area, fade]}>
      {advice && <Bubble {...advice} box={box} />}
    </Animated.View>
  );
}

const styles = StyleSheet.create({area: {pointerEvents: 'none'}});
