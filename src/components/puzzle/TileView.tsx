import {memo, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {type SharedValue} from 'react-native-reanimated';
import type {Point} from '../../tangram/pieces';
import {middleOf, squareAround} from '../../tangram/polygon';
import {isHeld, type Tile} from '../../tangram/tiles';
import {frameOf, type PuzzleLayout} from './layout';
import {spotOf, type Spot} from './spots';
import {TileArt, TileShadow} from './TileArt';
import {tileReach} from './tileShape';
import {useTileMotion} from './useTileMotion';
import type {Grip} from './useTileTouches';

interface TileViewProps {
  tile: Tile;
  layout: PuzzleLayout;
  grip: SharedValue<Grip | null>;
  selected: boolean;
  /** Whether it flies in when it first appears. */
  arriving: boolean;
  lure?: Point;
}

/** An earned piece falls from the question above; a teammate's drops onto its slot. */
function entryOf(tile: Tile, rest: Spot, {board}: PuzzleLayout): Spot {
  return isHeld(tile)
    ? {x: middleOf(board).x, y: board.y, scale: rest.scale * 3}
    : {...rest, scale: 1.6};
}

export const TileView = memo(function MovingTile({
  tile,
  layout,
  grip,
  selected,
  arriving,
  lure,
}: TileViewProps): ReactElement {
  const {pose} = tile;
  const {unit} = layout;
  const rest = spotOf(tile, layout);
  const entry = arriving ? entryOf(tile, rest, layout) : undefined;
  const motion = useTileMotion(tile, {rest, entry, lure, grip});
  const frame = squareAround({x: 0, y: 0}, 2 * tileReach(pose.piece, unit));
  return (
    <Animated.View
      testID={`tile-${pose.piece}`}
      style={[frameOf(frame), motion.stacking, motion.position]}>
      <Animated.View style={[StyleSheet.absoluteFill, motion.shadow]}>
        <TileShadow piece={pose.piece} unit={unit} />
      </Animated.View>
      <Animated.View style={motion.face}>
        <TileArt
          pose={pose}
          unit={unit}
          ringed={selected && tile.centre !== undefined}
        />
      </Animated.View>
    </Animated.View>
  );
});
