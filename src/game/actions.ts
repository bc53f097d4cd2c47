import * as v from 'valibot';
import {CountSchema, IdSchema, KeySchema} from '../types/fields';
import {
  ArrangementSchema,
  PieceKindSchema,
  PlacementSchema,
} from '../types/tangram';

/** One answer, right or wrong. */
export const EarnSchema = v.object({
  type: v.literal('earn'),
  profileId: IdSchema,
  correct: v.boolean(),
  ms: CountSchema,
  /** The piece a guest has already shown; awarded if it is still needed. */
  piece: v.optional(PieceKindSchema),
});
export type Earn = v.InferOutput<typeof EarnSchema>;

export const PlaceSchema = v.object({
  type: v.literal('place'),
  profileId: IdSchema,
  pieceId: KeySchema,
  placement: PlacementSchema,
});
export type Place = v.InferOutput<typeof PlaceSchema>;

export const GivePieceSchema = v.object({
  type: v.literal('givePiece'),
  from: IdSchema,
  to: IdSchema,
  piece: PieceKindSchema,
  pieceId: KeySchema,
});
export type GivePiece = v.InferOutput<typeof GivePieceSchema>;

/** A puzzle that a guest has seen solved stays solved, whatever it missed. */
export const FinishSchema = v.object({
  type: v.literal('finish'),
  profileId: IdSchema,
  placed: ArrangementSchema,
});
export type Finish = v.InferOutput<typeof FinishSchema>;

export interface End {
  type: 'end';
  /** Given up, rather than played to a result. */
  abandoned?: boolean;
}

/** What one player does. */
export type Move = Earn | Place | GivePiece | Finish;

/** What a screen may ask of a match. */
export type Intent = Earn | Place | GivePiece | End;

interface PresenceChange {
  type: 'connected' | 'disconnected' | 'remove';
  profileId: string;
}

export type GameAction = Move | PresenceChange | End;

/** The profile that an action is by, or about. */
export function subjectOf(action: Move | PresenceChange): string {
  return action.type === 'givePiece' ? action.from : action.profileId;
}
