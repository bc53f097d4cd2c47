import {memo, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Animated from 'react-native-reanimated';
import {ALIVE_MS} from '../../config/rewards';
import {PIECE_COLORS} from '../../config/tokens';
import {seededRandom} from '../../utils/random';
import {through} from './moves';

const FLECKS = 28;
const FLECK_COLORS = Object.values(PIECE_COLORS);

interface ConfettiProps {
  height: number;
}

/** Falls once through its parent. */
export const Confetti = memo(function Flecks({
  height,
}: ConfettiProps): ReactElement[] {
  const random = seededRandom(FLECKS);
  return Array.from({length: FLECKS}, (_, order) => (
    <Animated.View
      key={order}
      style={[
        styles.fleck,
        {
          left: `${(100 * order) / FLECKS}%`,
          height: 10 + 8 * random(),
          backgroundColor: FLECK_COLORS[order % FLECK_COLORS.length],
          animationName: through(
            [0, 0],
            [80 * random() - 40, height + 60, 900 * random() - 450],
          ),
          animationDuration: ALIVE_MS * (0.9 + 0.6 * random()),
          animationDelay: 900 * random(),
        },
      ]}
    />
  ));
});

const styles = StyleSheet.create({
  fleck: {position: 'absolute', top: -30, width: 11, borderRadius: 2},
});
