import * as v from 'valibot';
import {PLAYERS_PER_GAME} from '../config/limits';
import {PROTOCOL_VERSION} from '../config/network';
import {
  EarnSchema,
  FinishSchema,
  GivePieceSchema,
  PlaceSchema,
} from '../game/actions';
import {GameStateSchema} from '../game/state';
import {CountSchema, IdSchema, KeySchema} from '../types/fields';
import {EntrantSchema, LobbySchema} from './lobby';

function message<const Type extends string, Fields extends v.ObjectEntries>(
  type: Type,
  fields: Fields,
) {
  return v.object({type: v.literal(type), ...fields});
}

/** A device numbers its moves from 1 in each game. */
const numbered = {gameId: IdSchema, seq: CountSchema};

const NumberedMoveSchema = v.variant('type', [
  v.object({...EarnSchema.entries, ...numbered}),
  v.object({...PlaceSchema.entries, ...numbered}),
  v.object({...GivePieceSchema.entries, ...numbered}),
  v.object({...FinishSchema.entries, ...numbered}),
]);
export type NumberedMove = v.InferOutput<typeof NumberedMoveSchema>;

const JoinSchema = message('join', {
  version: v.literal(PROTOCOL_VERSION),
  deviceId: KeySchema,
  profiles: v.pipe(
    v.array(EntrantSchema),
    v.minLength(1),
    v.maxLength(PLAYERS_PER_GAME),
  ),
});
export type Join = v.InferOutput<typeof JoinSchema>;

/** Whatever else another version's `join` holds, it gets a clear answer. */
const ForeignJoinSchema = v.pipe(
  message('join', {version: v.pipe(v.number(), v.notValue(PROTOCOL_VERSION))}),
  v.transform(() => ({type: 'foreignJoin' as const})),
);

export const GuestMessageSchema = v.union([
  v.variant('type', [
    message('heartbeat', {}),
    NumberedMoveSchema,
    JoinSchema,
    message('rejoin', {token: IdSchema, gameId: v.optional(IdSchema)}),
    message('leave', {}),
  ]),
  ForeignJoinSchema,
]);
export type GuestMessage = v.InferOutput<typeof GuestMessageSchema>;

const RefusalSchema = v.picklist([
  'version',
  'started',
  'duplicate',
  'removed',
  'closed',
]);
export type Refusal = v.InferOutput<typeof RefusalSchema>;

/** The whole game, and the number of the last move taken from this guest. */
const snapshot = {state: GameStateSchema, ack: CountSchema};

export const HostMessageSchema = v.variant('type', [
  message('heartbeat', {}),
  message('state', snapshot),
  message('progress', {profileId: IdSchema, placed: CountSchema, ...snapshot}),
  message('start', snapshot),
  message('end', snapshot),
  message('lobby', {lobby: LobbySchema}),
  message('joined', {token: IdSchema, lobby: LobbySchema}),
  message('full', {}),
  message('refused', {reason: RefusalSchema}),
]);
export type HostMessage = v.InferOutput<typeof HostMessageSchema>;
