import * as v from 'valibot';
import {PIECE_COUNT, PLAYERS_PER_GAME} from '../config/limits';
import {CountSchema, IdSchema, KeySchema, StampSchema} from './fields';
import {HeldPieceSchema, PieceKindSchema, PlacementSchema} from './tangram';

export const GameModeSchema = v.picklist([
  'solo',
  'splitScreen',
  'race',
  'teamCoop',
]);
export type GameMode = v.InferOutput<typeof GameModeSchema>;

export const GameSchema = v.object({
  id: IdSchema,
  mode: GameModeSchema,
  tangramId: KeySchema,
  hostDeviceId: v.optional(KeySchema),
  state: v.picklist(['lobby', 'playing', 'finished', 'abandoned']),
  startedAt: StampSchema,
  endedAt: v.optional(StampSchema),
  activityId: v.optional(KeySchema),
  /** The first to finish: a team in co-op, otherwise a profile. */
  winnerId: v.optional(IdSchema),
});
export type Game = v.InferOutput<typeof GameSchema>;

export const GameParticipantSchema = v.object({
  gameId: IdSchema,
  profileId: IdSchema,
  deviceId: KeySchema,
  teamId: v.optional(IdSchema),
  piecesEarned: CountSchema,
  piecesPlaced: v.pipe(CountSchema, v.maxValue(PIECE_COUNT)),
  correct: CountSchema,
  wrong: CountSchema,
  /** Thinking time over all answers. */
  answerMs: CountSchema,
  score: CountSchema,
  solved: v.boolean(),
});
export type GameParticipant = v.InferOutput<typeof GameParticipantSchema>;

export const PieceTransferSchema = v.object({
  gameId: IdSchema,
  fromProfileId: IdSchema,
  toProfileId: IdSchema,
  piece: PieceKindSchema,
  at: StampSchema,
});
export type PieceTransfer = v.InferOutput<typeof PieceTransferSchema>;

/** One player's side of one game: what is stored, synced and resumed. */
export const GameRecordSchema = v.object({
  game: GameSchema,
  participant: GameParticipantSchema,
  placed: v.pipe(v.array(PlacementSchema), v.maxLength(PIECE_COUNT)),
  held: v.pipe(v.array(HeldPieceSchema), v.maxLength(PIECE_COUNT)),
  /** Where held pieces lie on the board, by their id. */
  loose: v.optional(v.record(KeySchema, PlacementSchema)),
  transfers: v.array(PieceTransferSchema),
  /** Figures only, so a deleted child's name stays in nobody's history. */
  others: v.pipe(
    v.array(GameParticipantSchema),
    v.maxLength(PLAYERS_PER_GAME - 1),
  ),
  updatedAt: StampSchema,
});
export type GameRecord = v.InferOutput<typeof GameRecordSchema>;
