import * as v from 'valibot';
import {PIECE_COUNT, PLAYERS_PER_GAME} from '../config/limits';
import {CountSchema, IdSchema, KeySchema, NameSchema} from '../types/fields';
import {
  GameParticipantSchema,
  GameSchema,
  PieceTransferSchema,
} from '../types/game';
import {AvatarSchema, TeamSchema} from '../types/profile';
import {HeldPieceSchema, PlacementSchema} from '../types/tangram';

/** Who plays: all that a game, and so the network, knows of a profile. */
export const SeatSchema = v.object({
  profileId: IdSchema,
  deviceId: KeySchema,
  name: NameSchema,
  avatar: AvatarSchema,
  teamId: v.optional(IdSchema),
});
export type Seat = v.InferOutput<typeof SeatSchema>;

export const GameTeamSchema = v.omit(TeamSchema, ['updatedAt']);
export type GameTeam = v.InferOutput<typeof GameTeamSchema>;

const PlayerSchema = v.object({
  ...SeatSchema.entries,
  boardId: IdSchema,
  presence: v.picklist(['connected', 'disconnected', 'removed']),
  held: v.pipe(v.array(HeldPieceSchema), v.maxLength(PIECE_COUNT)),
  piecesEarned: CountSchema,
  /** By this player's own hand. A team's board may hold more. */
  piecesPlaced: GameParticipantSchema.entries.piecesPlaced,
  correct: CountSchema,
  wrong: CountSchema,
  answerMs: CountSchema,
});
export type Player = v.InferOutput<typeof PlayerSchema>;

const GameBoardSchema = v.object({
  /** Its owner: a team in co-op, otherwise a profile. */
  id: IdSchema,
  placed: v.pipe(v.array(PlacementSchema), v.maxLength(PIECE_COUNT)),
});
export type GameBoard = v.InferOutput<typeof GameBoardSchema>;

export const GameStateSchema = v.pipe(
  v.object({
    game: GameSchema,
    teams: v.pipe(v.array(GameTeamSchema), v.maxLength(PLAYERS_PER_GAME)),
    players: v.pipe(v.array(PlayerSchema), v.maxLength(PLAYERS_PER_GAME)),
    boards: v.array(GameBoardSchema),
    transfers: v.array(PieceTransferSchema),
    /** The last known figures of those a resumed game goes on without. */
    absent: v.array(GameParticipantSchema),
  }),
  v.check(
    ({players, boards, absent}) =>
      players.length + absent.length <= PLAYERS_PER_GAME &&
      players.every(({boardId}) => boards.some(({id}) => id === boardId)),
  ),
);
export type GameState = v.InferOutput<typeof GameStateSchema>;
