import {FORMAT_VERSION} from '../config/storage';
import type {Files} from '../services/files';
import type {StorageServices} from '../services/storage';
import {newId} from '../utils/ids';
import {AppStore} from './appStore';
import {present} from './batches';
import {Database} from './database';
import {readDerived} from './derived';
import {ReadFailure} from './disk';
import {EMPTY_ROSTER, readRoster} from './roster';
import {ROWS} from './rows';
import {withStoredProfile, withTeam, withTotals} from './state';
import type {Transaction} from './transaction';
import {Upkeep} from './upkeep';

export type StoreServices = StorageServices & {files: Files};

export type OpenResult =
  | {status: 'ready'; store: AppStore}
  /** The device's storage did not answer. Opening again may work. */
  | {status: 'unreadable'}
  /** A later version of the app wrote it, and it has been left untouched. */
  | {status: 'newerFormat'};

class NewerFormat extends Error {}

async function loadDevice(tx: Transaction): Promise<void> {
  const {format, device, roster, preferences, setAside} = ROWS;
  await tx.load([format, device, roster, preferences, setAside]);
  const version = await tx.get(format);
  if (version && version > FORMAT_VERSION) {
    throw new NewerFormat();
  }
  const knownId = await tx.get(device);
  const deviceId = knownId ?? newId();
  if (!version || !knownId) {
    tx.put(format, FORMAT_VERSION);
    tx.put(device, deviceId);
  }
  // On a first start a missing roster is no damage, so no keys need listing.
  if (!version && !knownId && !tx.foundDamage() && !(await tx.get(roster))) {
    tx.put(roster, EMPTY_ROSTER);
  }
  const chosen = await tx.get(preferences);
  const trouble = {failing: false, setAside: (await tx.get(setAside)) ?? 0};
  tx.show(state => ({
    deviceId,
    preferences: {...state.preferences, ...chosen},
    trouble,
  }));
}

async function loadPeople(tx: Transaction): Promise<void> {
  const {players, teams, deleted} = await readRoster(tx);
  const teamRows = teams.map(ROWS.team);
  await tx.load([
    ...teamRows,
    ...players.flatMap(id => [ROWS.profile(id), ROWS.card(id)]),
  ]);
  for (const {value} of present(await tx.getAll(teamRows))) {
    tx.show(withTeam(value));
  }
  const hasUnfinished: Record<string, boolean> = {};
  for (const id of players) {
    const profile = await tx.get(ROWS.profile(id));
    const {totals, unfinishedId} = await readDerived(tx, ROWS.card(id));
    hasUnfinished[id] = unfinishedId !== undefined;
    tx.show(withTotals(id, totals));
    if (profile) {
      tx.show(withStoredProfile(profile.value, deleted));
    }
  }
  tx.show(() => ({hasUnfinished}));
}

/** Two reads, whatever the length of the players' histories. */
export async function openStore(
  {storage, cloud, files}: StoreServices,
  now: () => number = Date.now,
): Promise<OpenResult> {
  const db = new Database(storage);
  try {
    await db.turn(async tx => {
      await loadDevice(tx);
      await loadPeople(tx);
    });
  } catch (error) {
    if (error instanceof NewerFormat) {
      return {status: 'newerFormat'};
    }
    if (error instanceof ReadFailure) {
      return {status: 'unreadable'};
    }
    throw error;
  }
  const upkeep = new Upkeep(db, files, now, cloud);
  const store = new AppStore(db, files, now, upkeep);
  await upkeep.start();
  void store.backups.discardDraft();
  return {status: 'ready', store};
}
