import Check from 'lucide-react-native/icons/check';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {POINTS_PER_ANSWER, POINTS_PER_CORRECT} from '../../config/scoring';
import {COLORS, RADIUS, SPACE} from '../../config/tokens';
import {Words} from '../common/Words';

interface RightBadgeProps {
  shown: boolean;
}

const FACE = (
  <>
    <Check size={20} color={COLORS.white} strokeWidth={4} />
    <Words variant="heading" color={COLORS.white} allowFontScaling={false}>
      +{POINTS_PER_CORRECT + POINTS_PER_ANSWER}
    </Words>
  </>
);

/** A tick and the points, on the card's corner. It is drawn ahead, so it shows at once. */
export const RightBadge = memo(function Badge({
  shown,
}: RightBadgeProps): ReactElement {
  const {t} = useTranslation();
  return (
    <View
      role="img"
      aria-label={t('game.right')}
      aria-hidden={!shown}
      style={[styles.badge, !shown && styles.unseen]}>
      {FACE}
    </View>
  );
});

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -SPACE.lg,
    right: -2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingVertical: 2,
    paddingHorizontal: SPACE.sm,
    borderWidth: 2,
    borderColor: COLORS.white,
    borderRadius: RADIUS.pill,
    backgroundColor: COLORS.leaf,
    transform: [{rotate: '6deg'}],
    pointerEvents: 'none',
  },
  unseen: {opacity: 0},
});
