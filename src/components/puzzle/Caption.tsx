import {useEffect, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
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
      // Not `withDelay`, which works in every frame of its wait.
      const timer = setTimeout(() => {
        opacity.value = withTiming(0);
      }, CAPTION_MS);
      return () => clearTimeout(timer);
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
