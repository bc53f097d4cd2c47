import {useEffect, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import {CAPTION_MS} from '../../config/puzzle';
import {COLORS, RADIUS, SPACE} from '../../config/tokens';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import type {Bounds, Point} from '../../tangram/pieces';
import {middleOf} from '../../tangram/polygon';
import {Words} from '../common/Words';
import {frameOf} from './layout';

interface CaptionProps {
  text?: string;
  /** The same words show again whenever this changes. */
  occasion: number;
  board: Bounds;
  /** What the words are about. They keep to the other end of the board. */
  subject?: Point;
}

const TALL_BOARD = 440;

/** A line of help on the board's edge, which fades so that it hides nothing for long. */
export function Caption({
  text,
  occasion,
  board,
  subject,
}: CaptionProps): ReactElement {
  useAnnouncement(text);
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.value = 1;
    if (text) {
      // Reduced motion would otherwise skip the wait, and with it the words.
      opacity.value = withDelay(CAPTION_MS, withTiming(0), ReduceMotion.Never);
    }
  }, [text, occasion, opacity]);
  const fade = useAnimatedStyle(() => ({opacity: opacity.value}));
  const low = subject !== undefined && subject.y < middleOf(board).y;
  return (
    <Animated.View
      role="status"
      style={[frameOf(board), styles.area, low && styles.low, fade]}>
      {text !== undefined && (
        <View style={styles.bubble}>
          <Words
            variant={board.height > TALL_BOARD ? 'heading' : 'caption'}
            color={COLORS.ink}
            centered>
            {text}
          </Words>
        </View>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  area: {alignItems: 'center', padding: SPACE.xs, pointerEvents: 'none'},
  low: {justifyContent: 'flex-end'},
  bubble: {
    paddingHorizontal: SPACE.md,
    paddingVertical: 3,
    borderRadius: RADIUS.md,
    borderWidth: 2,
    borderColor: COLORS.ink,
    backgroundColor: COLORS.white,
  },
});
