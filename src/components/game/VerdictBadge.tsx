import Check from 'lucide-react-native/icons/check';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import {memo, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import {POINTS_PER_ANSWER, POINTS_PER_CORRECT} from '../../config/scoring';
import {COLORS, RADIUS, SPACE} from '../../config/tokens';
import type {Verdict} from '../../hooks/useQuestionTurn';
import {Words} from '../common/Words';

interface VerdictBadgeProps {
  kind: Verdict;
  verdict: SharedValue<Verdict | null>;
}

const FACES: Record<Verdict, ReactElement> = {
  right: (
    <>
      <Check size={20} color={COLORS.white} strokeWidth={4} />
      <Words variant="heading" color={COLORS.white} allowFontScaling={false}>
        +{POINTS_PER_CORRECT + POINTS_PER_ANSWER}
      </Words>
    </>
  ),
  miss: <Lightbulb size={23} color={COLORS.ink} strokeWidth={2.5} />,
};

/** A mark on the card's corner. It is drawn ahead, so showing it takes no render. */
export const VerdictBadge = memo(function Badge({
  kind,
  verdict,
}: VerdictBadgeProps): ReactElement {
  const showing = useAnimatedStyle(() => ({
    opacity: verdict.value === kind ? 1 : 0,
  }));
  return (
    <Animated.View
      aria-hidden
      testID="verdict"
      style={[styles.badge, styles[kind], showing]}>
      {FACES[kind]}
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    right: -2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingVertical: 2,
    paddingHorizontal: SPACE.sm,
    borderWidth: 2,
    borderColor: COLORS.white,
    borderRadius: RADIUS.pill,
    transform: [{rotate: '6deg'}],
    pointerEvents: 'none',
  },
  // Mostly off the card, so that neither hides a digit of a long sentence.
  right: {top: -18, backgroundColor: COLORS.leaf},
  miss: {bottom: -20, backgroundColor: COLORS.sun},
});
