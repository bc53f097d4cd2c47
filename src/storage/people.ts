import type {Files} from '../services/files';
import {stickerFolder} from '../types/sticker';
import {noteChange} from './changes';
import type {Database} from './database';
import {readDerived} from './derived';
import type {EntryOf} from './entries';
import {enrol, readRoster} from './roster';
import {playerPrefix, ROWS} from './rows';
import {without, withStoredProfile, withTeam} from './state';
import type {Transaction} from './transaction';

/** The record with the score that the player's games add up to now. */
export async function scored(
  tx: Transaction,
  entry: EntryOf<'profile'>,
): Promise<EntryOf<'profile'>> {
  const {totals} = await readDerived(tx, ROWS.card(entry.value.id));
  return {...entry, value: {...entry.value, totalScore: totals.score}};
}

export async function putProfile(
  tx: Transaction,
  entry: EntryOf<'profile'>,
): Promise<void> {
  await enrol(tx, entry.value.id);
  const {deleted} = await readRoster(tx);
  tx.put(ROWS.profile(entry.value.id), await scored(tx, entry));
  tx.show(withStoredProfile(entry.value, deleted));
}

export async function putTeam(
  tx: Transaction,
  entry: EntryOf<'team'>,
): Promise<void> {
  const {id} = entry.value;
  const roster = await readRoster(tx);
  if (!roster.teams.includes(id)) {
    tx.put(ROWS.roster, {...roster, teams: [...roster.teams, id]});
  }
  tx.put(ROWS.team(id), entry);
  tx.show(withTeam(entry.value));
}

/** The deletion takes effect here. `eraseDeleted` then removes the remains. */
export async function putTombstone(
  tx: Transaction,
  entry: EntryOf<'tombstone'>,
): Promise<void> {
  const {id} = entry.value;
  const {players, teams, deleted, erasing} = await readRoster(tx);
  tx.put(ROWS.tombstone(id), entry);
  if (!deleted.includes(id)) {
    tx.put(ROWS.roster, {
      players: players.filter(each => each !== id),
      teams: teams.filter(each => each !== id),
      deleted: [...deleted, id],
      erasing: players.includes(id) ? [...erasing, id] : erasing,
    });
  }
  if (teams.includes(id)) {
    tx.put(ROWS.team(id), undefined);
  }
  if (players.includes(id)) {
    await noteChange(tx, 'urgent');
  }
  tx.show(without(id));
}

/** Safe to cut off: the roster names a player until nothing of them is left. */
export async function eraseDeleted(db: Database, files: Files): Promise<void> {
  const {erasing} = await db.read(readRoster);
  if (erasing.length === 0) {
    return;
  }
  await db.saved();
  const prefixes = erasing.map(playerPrefix);
  const keys = await db.disk.keys();
  // Rows that were set aside hold the prefix further in.
  await db.disk.erase(
    keys.filter(key => prefixes.some(prefix => key.includes(prefix))),
  );
  for (const id of erasing) {
    await files.remove(stickerFolder(id));
  }
  await db.turn(async tx => {
    const roster = await readRoster(tx);
    tx.put(ROWS.roster, {
      ...roster,
      erasing: roster.erasing.filter(id => !erasing.includes(id)),
    });
  });
}
