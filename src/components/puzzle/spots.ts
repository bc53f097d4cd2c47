import {TOUCH_SIZE} from '../../config/tokens';
import {
  boundsOf,
  cornersOf,
  PIECE_SET,
  type Bounds,
  type Point,
} from '../../tangram/pieces';
import {
  encloses,
  isWithin,
  middleOf,
  squareAround,
} from '../../tangram/polygon';
import {centredOn} from '../../tangram/poses';
import {isHeld, placementOf, type Tile} from '../../tangram/tiles';
import type {PieceKind} from '../../types/tangram';
import {toScreen, type PuzzleLayout} from './layout';

/** Where a tile's centroid rests, and its size against the board's pieces. */
export interface Spot extends Point {
  scale: number;
}

export interface TouchTarget {
  id: string;
  /** Absent in the tray, where the whole cell is the target. */
  shape?: Point[];
  area: Bounds;
}

/** A square's side as a share of a tray cell. Small pieces shrink less, to stay legible. */
const TRAY_UNITS: Record<PieceKind, number> = {
  bigTri: 0.33,
  medTri: 0.4,
  smallTri: 0.45,
  square: 0.52,
  parallelogram: 0.41,
};

export function spotOf({pose, centre, cell}: Tile, layout: PuzzleLayout): Spot {
  if (centre) {
    return {...toScreen(layout, centre), scale: 1};
  }
  const well = layout.cells[cell];
  const unit = well.width * TRAY_UNITS[pose.piece];
  const offCentre = middleOf(boundsOf([centredOn(pose, {x: 0, y: 0})]));
  return {
    x: middleOf(well).x - offCentre.x * unit,
    y: middleOf(well).y - offCentre.y * unit,
    scale: unit / layout.unit,
  };
}

/** The square around a tile that can be touched, however small the piece is. */
export function touchAreaOf(tile: Tile, layout: PuzzleLayout): Bounds {
  return tile.centre
    ? squareAround(toScreen(layout, tile.centre), TOUCH_SIZE)
    : layout.cells[tile.cell];
}

/** Smaller pieces lie on top, so that no loose piece can be buried. */
export function layerOf(tile: Tile): number {
  return tile.status === 'placed' ? 0 : 1 + PIECE_SET.indexOf(tile.pose.piece);
}

/** Topmost first. */
export function touchTargetsOf(
  tiles: readonly Tile[],
  layout: PuzzleLayout,
): TouchTarget[] {
  return tiles
    .filter(isHeld)
    .reverse()
    .sort((a, b) => layerOf(b) - layerOf(a))
    .map(tile => {
      const placement = placementOf(tile);
      return {
        id: tile.id,
        shape:
          placement &&
          cornersOf(placement).map(corner => toScreen(layout, corner)),
        area: touchAreaOf(tile, layout),
      };
    });
}

/** The piece under a finger, or failing that, one whose touch area is. */
export function tileIdAt(
  targets: readonly TouchTarget[],
  point: Point,
): string | undefined {
  'worklet';
  const target =
    targets.find(({shape}) => shape && encloses(shape, point)) ??
    targets.find(({area}) => isWithin(area, point));
  return target?.id;
}
