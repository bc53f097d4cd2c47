import {
  foldHistory,
  sumTallies,
  type GameChange,
  type Learning,
} from '../progress';
import type {Files} from '../services/files';
import type {GameRecord} from '../types/game';
import type {QuestionLog} from '../types/question';
import {grouped} from './batches';
import {noteChange, queueForSync} from './changes';
import {putSummary, readDerived, readSummary} from './derived';
import {
  identityOf,
  ofKind,
  outranks,
  ownerOf,
  versionOf,
  type Entry,
  type EntryOf,
} from './entries';
import {
  answersIn,
  isListed,
  putGame,
  putLogs,
  readLogs,
  rowsOfGame,
} from './history';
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

function logsByGame(entries: readonly Entry[]): EntryOf<'log'>[][] {
  const logs = ofKind('log', entries);
  return [...grouped(logs, ownerOf).values()].flatMap(own => [
    ...grouped(own, ({value}) => value.gameId).values(),
  ]);
}

/** One read, in place of one for each record. */
function loadRowsOf(tx: Transaction, entries: readonly Entry[]): Promise<void> {
  return tx.load([
    ...entries.filter(({kind}) => kind !== 'log').map(rowOf),
    ...logsByGame(entries).flatMap(([{value}]) =>
      rowsOfGame(value.profileId, value.gameId),
    ),
  ]);
}

/** A log never changes, so it is old news if its game has it. */
async function oldNewsAmong(
  tx: Transaction,
  entries: Entry[],
): Promise<Set<Entry>> {
  await loadRowsOf(tx, entries);
  const old = new Set<Entry>();
  for (const entry of entries) {
    if (entry.kind !== 'log' && !beats(entry, await tx.get(rowOf(entry)))) {
      old.add(entry);
    }
  }
  for (const logs of logsByGame(entries)) {
    const {profileId, gameId} = logs[0].value;
    const known = await readLogs(tx, profileId, gameId);
    const ids = new Set(known.map(({id}) => id));
    logs.filter(({value}) => ids.has(value.id)).forEach(log => old.add(log));
  }
  return old;
}

/** Those of the entries that win over what is stored. It changes no record. */
export async function newsAmong(
  tx: Transaction,
  entries: readonly Entry[],
): Promise<Entry[]> {
  const roster = await readRoster(tx);
  const deleted = new Set([
    ...roster.deleted,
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
  // Nothing is stored of an owner whom the roster does not list.
  const met = new Set([...roster.players, ...roster.teams, ...roster.deleted]);
  const old = await oldNewsAmong(
    tx,
    candidates.filter(entry => met.has(ownerOf(entry))),
  );
  return candidates.filter(entry => !old.has(entry));
}

function inOrderAsked(logs: QuestionLog[]): QuestionLog[] {
  return [...logs].sort((one, other) =>
    (one.at === other.at ? one.id < other.id : one.at < other.at) ? -1 : 1,
  );
}

/** Whether each answer of a game is in the summary, or among these logs. */
function hasEveryLog(
  record: GameRecord,
  {recentGames}: Learning,
  logs: QuestionLog[] = [],
): boolean {
  const recent = recentGames.find(({gameId}) => gameId === record.game.id);
  const {answered} = sumTallies(Object.values(recent?.skills ?? {}));
  return answered + logs.length >= answersIn(record);
}

/** Totals are right at once. The rest can only be folded in order of time. */
async function mergeHistory(
  tx: Transaction,
  id: string,
  entries: Entry[],
): Promise<void> {
  const before = await readSummary(tx, id);
  const card = await readDerived(tx, ROWS.card(id));
  const games: GameChange[] = [];
  let isRecounted = false;
  for (const entry of ofKind('game', entries)) {
    const wasListed = await isListed(tx, entry.value);
    const previous = await putGame(tx, entry);
    // Its row was set aside, but the totals may still hold it.
    isRecounted ||= wasListed && !previous;
    games.push({record: entry.value, previous});
  }
  const logs = inOrderAsked(ofKind('log', entries).map(({value}) => value));
  const addedTo = grouped(logs, log => log.gameId);
  for (const [gameId, added] of addedTo) {
    const known = await readLogs(tx, id, gameId);
    await putLogs(tx, id, gameId, inOrderAsked([...known, ...added]));
  }

  const {late = 0, lastAnswerAt} = card;
  const isInOrder = !late && logs.every(({at}) => at >= (lastAnswerAt ?? ''));
  const folded = isInOrder ? logs : [];
  // A game's other logs came long before or are gone. Only a rebuild finds out.
  const isWhole =
    isInOrder &&
    !isRecounted &&
    games.every(
      ({record, previous}) =>
        previous ||
        hasEveryLog(record, before.learning, addedTo.get(record.game.id)),
    );
  const {totals, learning} = foldHistory(before, games, folded);
  // A badge stays with the game that earned it, so the rebuild awards them.
  const {badges} = isWhole ? learning : before.learning;
  putSummary(
    tx,
    id,
    {totals, learning: {...learning, badges}},
    {
      ...card,
      late: isWhole ? 0 : late + entries.length,
      lastAnswerAt: folded.at(-1)?.at ?? lastAnswerAt,
    },
  );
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
  await loadRowsOf(tx, news);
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
  await queueForSync(
    tx,
    news.map(entry => rowOf(entry).key),
  );
}
