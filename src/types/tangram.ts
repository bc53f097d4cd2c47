import * as v from 'valibot';
import {PIECE_COUNT} from '../config/limits';
import {KeySchema} from './fields';

export const PIECE_KINDS = [
  'bigTri',
  'medTri',
  'smallTri',
  'square',
  'parallelogram',
] as const;
export const PieceKindSchema = v.picklist(PIECE_KINDS);
export type PieceKind = v.InferOutput<typeof PieceKindSchema>;

const CoordinateSchema = v.pipe(v.number(), v.finite());

/** The base shape, mirrored if `flipped`, turned clockwise, then moved. */
export const PlacementSchema = v.object({
  piece: PieceKindSchema,
  x: CoordinateSchema,
  y: CoordinateSchema,
  rotation: v.pipe(v.number(), v.integer(), v.multipleOf(45)),
  flipped: v.boolean(),
});
export type Placement = v.InferOutput<typeof PlacementSchema>;

export const ArrangementSchema = v.pipe(
  v.array(PlacementSchema),
  v.length(PIECE_COUNT),
);

export const TangramSchema = v.object({
  id: KeySchema,
  name: v.string(),
  category: v.string(),
  targets: ArrangementSchema,
});
export type Tangram = v.InferOutput<typeof TangramSchema>;

/** An earned piece that has not snapped: in the tray or loose on the board. */
export const HeldPieceSchema = v.object({
  id: KeySchema,
  piece: PieceKindSchema,
});
export type HeldPiece = v.InferOutput<typeof HeldPieceSchema>;
