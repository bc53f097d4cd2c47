import type {ReactElement} from 'react';
import Animated from 'react-native-reanimated';
import type {CategoryId} from '../../config/catalogue';
import {ALIVE_MS} from '../../config/rewards';
import {useSway} from '../../hooks/useSway';
import type {Placement, Tangram} from '../../types/tangram';
import {TileArt} from '../puzzle/TileArt';
import {footingOf, GlidingTile, spanOf} from '../scenery/GlidingTile';
import {MOVES, through} from './moves';
import {STICKER_MARGIN} from './StickerArt';

const WAG = through([0, 0, -9], [0, 0, 9]);
const ONCE = {
  animationDuration: ALIVE_MS,
  animationTimingFunction: 'ease-in-out',
} as const;

interface LivingFigureProps {
  tangram: Tangram;
  placed: readonly Placement[];
  size: number;
}

/** The figure moves as its kind would, and its small pieces wag like ears and tails. */
export function LivingFigure({
  tangram,
  placed,
  size,
}: LivingFigureProps): ReactElement {
  const footing = footingOf(placed, size, spanOf(placed) * STICKER_MARGIN);
  const wag = useSway(WAG, ALIVE_MS / 8);
  return (
    <Animated.View
      aria-hidden
      style={[
        ONCE,
        {
          width: size,
          height: size,
          animationName: MOVES[tangram.category as CategoryId],
        },
      ]}>
      {placed.map((placement, order) => (
        <GlidingTile key={order} placement={placement} footing={footing}>
          <Animated.View style={placement.piece !== 'bigTri' && wag}>
            <TileArt pose={placement} unit={footing.unit} />
          </Animated.View>
        </GlidingTile>
      ))}
    </Animated.View>
  );
}
