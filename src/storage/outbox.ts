import {ROWS_PER_TURN} from '../config/storage';
import {distinct, present} from './batches';
import {readOutbox} from './changes';
import {readDerived, readMonth} from './derived';
import {ofKind, ownerOf, type Entry} from './entries';
import {gameIdOf} from './gameIndex';
import {readLogs, rowsOfGame} from './history';
import {scored} from './people';
import {isPlayer, readRoster} from './roster';
import {partsOf, playerPrefix, ROWS, type Row} from './rows';
import type {Transaction} from './transaction';

async function isOfDeletedPlayer(tx: Transaction, key: string) {
  const {id} = partsOf(key);
  return key.startsWith(playerPrefix(id)) && !(await isPlayer(tx, id));
}

/** People first, then games from the oldest, which other devices fold fastest. */
async function rowsListedBy(
  tx: Transaction,
  key: string,
): Promise<Row<unknown>[]> {
  const {kind, id, name} = partsOf(key);
  switch (kind) {
    case 'roster': {
      const {deleted, teams, players} = await readRoster(tx);
      return [
        ...deleted.map(ROWS.tombstone),
        ...teams.map(ROWS.team),
        ...players.map(ROWS.profile),
        ...players.map(ROWS.contents),
      ];
    }
    case 'contents': {
      const {months, stickers} = await readDerived(tx, ROWS.contents(id));
      return [
        ROWS.profile(id),
        ...stickers.map(tangramId => ROWS.sticker(id, tangramId)),
        ...months.map(month => ROWS.month(id, month)).reverse(),
      ];
    }
    case 'month':
      return (await readMonth(tx, id, name))
        .map(line => ROWS.game(id, gameIdOf(line)))
        .reverse();
    default:
      return [];
  }
}

function recordRowAt(key: string): Row<Entry> | undefined {
  const {kind, id, name} = partsOf(key);
  switch (kind) {
    case 'deleted':
      return ROWS.tombstone(id);
    case 'team':
    case 'profile':
    case 'game':
    case 'sticker':
      return ROWS[kind](id, name);
  }
}

/**
 * Names the people that "everything" stands for now, so that those whom a
 * first pull brings are not pushed straight back.
 */
export async function spellOutOutbox(tx: Transaction): Promise<void> {
  const {key} = ROWS.roster;
  const outbox = await readOutbox(tx);
  if (outbox.waiting.includes(key)) {
    const waiting = (await rowsListedBy(tx, key)).map(row => row.key);
    tx.put(ROWS.outbox, {...outbox, waiting});
  }
}

/** A game follows its logs, so it arrives whole wherever a pull is cut. */
async function recordsToPush(
  tx: Transaction,
  stored: Entry[],
): Promise<Entry[]> {
  await tx.load(
    ofKind('game', stored).flatMap(entry =>
      rowsOfGame(ownerOf(entry), entry.value.game.id),
    ),
  );
  const entries: Entry[] = [];
  for (const entry of stored) {
    if (entry.kind === 'game') {
      const {profileId, gameId, deviceId} = entry.value.participant;
      for (const value of await readLogs(tx, profileId, gameId)) {
        entries.push({kind: 'log', deviceId, value});
      }
    }
    entries.push(entry.kind === 'profile' ? await scored(tx, entry) : entry);
  }
  return entries;
}

/**
 * The next records to push, or undefined when none are owed. They stay in the
 * outbox until `confirmSent`, and a row that changes meanwhile joins it again.
 */
export async function takeFromOutbox(
  tx: Transaction,
): Promise<Entry[] | undefined> {
  const outbox = await readOutbox(tx);
  const waiting = distinct([...outbox.sending, ...outbox.waiting]);
  if (waiting.length === 0) {
    return undefined;
  }
  const sending: string[] = [];
  while (waiting.length > 0 && sending.length < ROWS_PER_TURN) {
    const [key] = waiting.splice(0, 1);
    if (await isOfDeletedPlayer(tx, key)) {
      continue;
    }
    if (recordRowAt(key)) {
      sending.push(key);
    } else {
      waiting.unshift(...(await rowsListedBy(tx, key)).map(row => row.key));
    }
  }
  tx.put(ROWS.outbox, {waiting, sending});

  const stored = await tx.getAll(present(sending.map(recordRowAt)));
  return recordsToPush(tx, present(stored));
}

export async function confirmSent(tx: Transaction): Promise<void> {
  tx.put(ROWS.outbox, {...(await readOutbox(tx)), sending: []});
}
