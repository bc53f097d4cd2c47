import {foldGame, foldLog} from '../progress';
import type {Files} from '../services/files';
import type {QuestionLog} from '../types/question';
import {distinct, grouped} from './batches';
import {noteChange, queueForSync} from './changes';
import {putSummary, readDerived, readSummary} from './derived';
import {
  identityOf,
  ofKind,
  outranks,
  ownerOf,
  versionOf,
  type Entry,
} from './entries';
import {putGame, putLogs, readLogs} from './history';
import {putProfile, putTeam, putTombstone} from './people';
import {enrol, readRoster} from './roster';
import {ROWS, type Row} from './rows';
import {putSticker} from './stickers';
import type {Transaction} from './transaction';

/** The row that holds a record or, for a log, the game that it travels with. */
export function rowOf(entry: Entry): Row<Entry> {
  const owner = ownerOf(entry);
  switch (entry.kind) {
    case 'game':
      return ROWS.game(owner, entry.value.game.id);
    case 'log':
      return ROWS.game(owner, entry.value.gameId);
    case 'sticker':
      return ROWS.sticker(owner, entry.value.tangramId);
    default:
      return ROWS[entry.kind](owner);
  }
}

function beats(entry: Entry, other: Entry | undefined): boolean {
  return !other || outranks(versionOf(entry), versionOf(other));
}

/** A log never changes, so it is news only if its game lacks it. */
async function isNews(tx: Transaction, entry: Entry): Promise<boolean> {
  if (entry.kind !== 'log') {
    return beats(entry, await tx.get(rowOf(entry)));
  }
  const {id, profileId, gameId} = entry.value;
  return !(await readLogs(tx, profileId, gameId)).some(log => log.id === id);
}

/** Those of the entries that win over what is stored. It changes no record. */
export async function newsAmong(
  tx: Transaction,
  entries: readonly Entry[],
): Promise<Entry[]> {
  const deleted = new Set([
    ...(await readRoster(tx)).deleted,
    ...ofKind('tombstone', entries).map(ownerOf),
  ]);
  const latest = new Map<string, Entry>();
  for (const entry of entries) {
    const identity = identityOf(entry);
    const isBuried = entry.kind !== 'tombstone' && deleted.has(ownerOf(entry));
    if (!isBuried && beats(entry, latest.get(identity))) {
      latest.set(identity, entry);
    }
  }
  const candidates = [...latest.values()];
  await tx.load([
    ...candidates.map(rowOf),
    ...ofKind('log', candidates).map(({value}) =>
      ROWS.logs(value.profileId, value.gameId, 0),
    ),
  ]);
  const news: Entry[] = [];
  for (const entry of candidates) {
    if (await isNews(tx, entry)) {
      news.push(entry);
    }
  }
  return news;
}

function inOrderAsked(logs: QuestionLog[]): QuestionLog[] {
  return [...logs].sort((one, other) =>
    one.at + one.id < other.at + other.id ? -1 : 1,
  );
}

/** Totals are right at once. The rest can only be folded in order of time. */
async function mergeHistory(
  tx: Transaction,
  id: string,
  entries: Entry[],
): Promise<void> {
  let summary = await readSummary(tx, id);
  const {badges} = summary.learning;
  const card = {late: 0, ...(await readDerived(tx, ROWS.card(id)))};
  const logs = inOrderAsked(ofKind('log', entries).map(({value}) => value));
  for (const log of logs) {
    if (card.late || log.at < (card.lastAnswerAt ?? '')) {
      card.late++;
    } else {
      summary = foldLog(summary, log);
      card.lastAnswerAt = log.at;
    }
  }
  const logsByGame = grouped(logs, log => log.gameId);
  for (const entry of ofKind('game', entries)) {
    const previous = await putGame(tx, entry);
    const {gameId, correct, wrong} = entry.value.participant;
    summary = foldGame(summary, entry.value, previous);
    // Its other logs came earlier or are gone, and only a rebuild finds out.
    if (!previous && (logsByGame.get(gameId)?.length ?? 0) < correct + wrong) {
      card.late++;
    }
  }
  for (const [gameId, added] of logsByGame) {
    const known = await readLogs(tx, id, gameId);
    await putLogs(tx, id, gameId, inOrderAsked([...known, ...added]));
  }
  if (card.late) {
    // A badge stays with the game that earned it, so the rebuild awards them.
    summary = {...summary, learning: {...summary.learning, badges}};
  }
  putSummary(tx, id, summary, card);
}

async function putSingle(
  tx: Transaction,
  files: Files,
  entry: Entry,
): Promise<void> {
  switch (entry.kind) {
    case 'tombstone':
      return putTombstone(tx, entry);
    case 'team':
      return putTeam(tx, entry);
    case 'profile':
      return putProfile(tx, entry);
    case 'sticker':
      await enrol(tx, entry.value.profileId);
      return putSticker(tx, files, entry);
  }
}

/** The one way in for records from the cloud, a backup or the snapshot. */
export async function merge(
  tx: Transaction,
  files: Files,
  entries: readonly Entry[],
): Promise<Entry[]> {
  const news = await newsAmong(tx, entries);
  const isHistory = ({kind}: Entry) => kind === 'game' || kind === 'log';
  for (const entry of news.filter(each => !isHistory(each))) {
    await putSingle(tx, files, entry);
  }
  for (const [id, own] of grouped(news.filter(isHistory), ownerOf)) {
    await enrol(tx, id);
    await mergeHistory(tx, id, own);
  }
  if (news.length > 0) {
    await noteChange(tx, 'stale');
  }
  return news;
}

/** For records that the cloud store may not have. */
export async function mergeAndQueue(
  tx: Transaction,
  files: Files,
  entries: readonly Entry[],
): Promise<void> {
  const news = await merge(tx, files, entries);
  for (const key of distinct(news.map(entry => rowOf(entry).key))) {
    await queueForSync(tx, key);
  }
}
