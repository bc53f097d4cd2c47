import {refitted} from '../game';
import {foldGame, foldLog, type ProgressSummary} from '../progress';
import type {Files} from '../services/files';
import type {GameRecord} from '../types/game';
import type {QuestionLog} from '../types/question';
import type {Sticker} from '../types/sticker';
import {noteChange, queueForSync} from './changes';
import {putSummary, readDerived, readSummary} from './derived';
import {stampAbove, type Entry} from './entries';
import {putGame, putLogs, readLogs} from './history';
import {mergeAndQueue, rowOf} from './merge';
import {isPlayer} from './roster';
import {ROWS} from './rows';
import {
  together,
  withSticker,
  withSummary,
  withUnfinished,
  type OpenPlayer,
  type Patch,
} from './state';
import {readStickers} from './stickers';
import type {Transaction} from './transaction';

/** One step of a game, stored whole or not at all. */
export interface GameStep {
  record: GameRecord;
  log?: QuestionLog;
  sticker?: Sticker;
}

/** Who changes a record on this device, and when. */
export interface Author {
  deviceId: string;
  now: number;
}

export async function stamped<E extends Entry>(
  tx: Transaction,
  entry: E,
  now: number,
): Promise<E> {
  const seen = (await tx.get(rowOf(entry)))?.value.updatedAt;
  return {...entry, value: {...entry.value, updatedAt: stampAbove(seen, now)}};
}

/** Its points stay, and it is listed among the past games. */
export function abandoned(record: GameRecord, at: string): GameRecord {
  const game = {...record.game, state: 'abandoned', endedAt: at} as const;
  return {...record, game, updatedAt: at};
}

/** The latest game in progress. */
function unfinishedAfter(
  current: GameRecord | undefined,
  saved: GameRecord,
): GameRecord | undefined {
  if (saved.game.state !== 'playing') {
    return current?.game.id === saved.game.id ? undefined : current;
  }
  return saved;
}

function summaryAfter(
  summary: ProgressSummary,
  {record, log}: GameStep,
  previous: GameRecord | undefined,
): ProgressSummary {
  return foldGame(log ? foldLog(summary, log) : summary, record, previous);
}

async function readIfUnfinished(
  tx: Transaction,
  id: string,
  gameId: string | undefined,
): Promise<GameRecord | undefined> {
  const entry = gameId && (await tx.get(ROWS.game(id, gameId)));
  return entry && entry.value.game.state === 'playing'
    ? entry.value
    : undefined;
}

/** As it will be resumed, which is how it is offered. */
async function readWaitingGame(
  tx: Transaction,
  id: string,
  gameId: string | undefined,
): Promise<GameRecord | undefined> {
  const record = await readIfUnfinished(tx, id, gameId);
  return record && refitted(record);
}

export async function readWaitingSolo(
  tx: Transaction,
  id: string,
): Promise<GameRecord | undefined> {
  const {soloId} = await readDerived(tx, ROWS.card(id));
  return readWaitingGame(tx, id, soloId);
}

export async function loadPlayer(tx: Transaction, id: string): Promise<void> {
  if (await isPlayer(tx, id)) {
    await tx.load([ROWS.card(id), ROWS.learning(id), ROWS.contents(id)]);
    const {unfinishedId} = await readDerived(tx, ROWS.card(id));
    const player: OpenPlayer = {
      summary: await readSummary(tx, id),
      stickers: await readStickers(tx, id),
      unfinished: await readWaitingGame(tx, id, unfinishedId),
    };
    tx.show(({players}) => ({players: {[id]: player, ...players}}));
    tx.show(withUnfinished(id, player.unfinished));
  }
}

/** What `putStep` will show, for the moment before it has had its turn. */
export function withStep(step: GameStep, lastSaved?: GameRecord): Patch {
  const {record, sticker} = step;
  const id = record.participant.profileId;
  return state => {
    const player = state.players[id];
    if (!player) {
      return {};
    }
    const previous = [lastSaved, player.unfinished].find(
      each => each?.game.id === record.game.id,
    );
    return together(
      withSummary(id, summaryAfter(player.summary, step, previous)),
      withUnfinished(id, unfinishedAfter(player.unfinished, record)),
      ...(sticker ? [withSticker(sticker)] : []),
    )(state);
  };
}

/** The solo puzzle that waited beneath a shared game, if this game takes its place. */
async function displacedBy(
  tx: Transaction,
  {game, participant: {profileId}}: GameRecord,
): Promise<GameRecord | undefined> {
  const {soloId} = await readDerived(tx, ROWS.card(profileId));
  return game.mode === 'solo' && game.state === 'playing' && game.id !== soloId
    ? readIfUnfinished(tx, profileId, soloId)
    : undefined;
}

export async function putStep(
  tx: Transaction,
  files: Files,
  step: GameStep,
  author: Author,
): Promise<void> {
  const {deviceId, now} = author;
  const id = step.record.participant.profileId;
  const gameId = step.record.game.id;
  await tx.load([
    ROWS.card(id),
    ROWS.learning(id),
    ROWS.outbox,
    ROWS.snapshot,
    ROWS.game(id, gameId),
    ROWS.logs(id, gameId, 0),
  ]);
  const displaced = await displacedBy(tx, step.record);
  if (displaced) {
    const record = abandoned(displaced, step.record.updatedAt);
    await putStep(tx, files, {record}, author);
  }
  const summary = await readSummary(tx, id);
  const card = await readDerived(tx, ROWS.card(id));
  const entry = await stamped(
    tx,
    {kind: 'game', deviceId, value: step.record},
    now,
  );
  const known = await readLogs(tx, id, gameId);
  const log = known.some(each => each.id === step.log?.id)
    ? undefined
    : step.log;

  const previous = await putGame(tx, entry);
  if (log) {
    await putLogs(tx, id, gameId, [...known, log]);
  }
  const {mode, state} = step.record.game;
  const soloId = mode === 'solo' && state === 'playing' ? gameId : card.soloId;
  const unfinished =
    unfinishedAfter(
      await readIfUnfinished(tx, id, card.unfinishedId),
      entry.value,
    ) ?? (await readWaitingGame(tx, id, soloId));
  const isLatest = log && log.at > (card.lastAnswerAt ?? '');
  putSummary(
    tx,
    id,
    summaryAfter(summary, {record: entry.value, log}, previous),
    {
      ...card,
      unfinishedId: unfinished?.game.id,
      soloId,
      lastAnswerAt: isLatest ? log.at : card.lastAnswerAt,
    },
  );
  tx.show(withUnfinished(id, unfinished));
  await queueForSync(tx, [rowOf(entry).key]);
  await noteChange(tx, 'stale');
  if (step.sticker) {
    await mergeAndQueue(tx, files, [
      await stamped(tx, {kind: 'sticker', deviceId, value: step.sticker}, now),
    ]);
  }
}
