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
export interface Move {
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

/** The latest game in progress, except that a group game keeps a solo one. */
function unfinishedAfter(
  current: GameRecord | undefined,
  saved: GameRecord,
): GameRecord | undefined {
  if (saved.game.state !== 'playing') {
    return current?.game.id === saved.game.id ? undefined : current;
  }
  return current?.game.mode === 'solo' && saved.game.mode !== 'solo'
    ? current
    : saved;
}

function summaryAfter(
  summary: ProgressSummary,
  {record, log}: Move,
  previous: GameRecord | undefined,
): ProgressSummary {
  return foldGame(log ? foldLog(summary, log) : summary, record, previous);
}

async function readUnfinished(
  tx: Transaction,
  id: string,
): Promise<GameRecord | undefined> {
  const {unfinishedId} = await readDerived(tx, ROWS.card(id));
  const entry = unfinishedId && (await tx.get(ROWS.game(id, unfinishedId)));
  return entry && entry.value.game.state === 'playing'
    ? entry.value
    : undefined;
}

export async function loadPlayer(tx: Transaction, id: string): Promise<void> {
  if (await isPlayer(tx, id)) {
    await tx.load([ROWS.card(id), ROWS.learning(id), ROWS.contents(id)]);
    const player: OpenPlayer = {
      summary: await readSummary(tx, id),
      stickers: await readStickers(tx, id),
      unfinished: await readUnfinished(tx, id),
    };
    tx.show(({players}) => ({players: {[id]: player, ...players}}));
  }
}

/** What `putMove` will show, for the moment before it has had its turn. */
export function withMove(move: Move, lastSaved?: GameRecord): Patch {
  const {record, sticker} = move;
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
      withSummary(id, summaryAfter(player.summary, move, previous)),
      withUnfinished(id, unfinishedAfter(player.unfinished, record)),
      ...(sticker ? [withSticker(sticker)] : []),
    )(state);
  };
}

export async function putMove(
  tx: Transaction,
  files: Files,
  move: Move,
  {deviceId, now}: Author,
): Promise<void> {
  const id = move.record.participant.profileId;
  const gameId = move.record.game.id;
  await tx.load([ROWS.game(id, gameId), ROWS.logs(id, gameId, 0)]);
  const summary = await readSummary(tx, id);
  const card = await readDerived(tx, ROWS.card(id));
  const entry = await stamped(
    tx,
    {kind: 'game', deviceId, value: move.record},
    now,
  );
  const unfinished = unfinishedAfter(await readUnfinished(tx, id), entry.value);
  const known = await readLogs(tx, id, gameId);
  const log = known.some(each => each.id === move.log?.id)
    ? undefined
    : move.log;

  const previous = await putGame(tx, entry);
  if (log) {
    await putLogs(tx, id, gameId, [...known, log]);
  }
  const isLatest = log && log.at > (card.lastAnswerAt ?? '');
  putSummary(
    tx,
    id,
    summaryAfter(summary, {record: entry.value, log}, previous),
    {
      ...card,
      unfinishedId: unfinished?.game.id,
      lastAnswerAt: isLatest ? log.at : card.lastAnswerAt,
    },
  );
  tx.show(withUnfinished(id, unfinished));
  await queueForSync(tx, rowOf(entry).key);
  await noteChange(tx, 'stale');
  if (move.sticker) {
    await mergeAndQueue(tx, files, [
      await stamped(tx, {kind: 'sticker', deviceId, value: move.sticker}, now),
    ]);
  }
}
