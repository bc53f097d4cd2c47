import {FORMAT_VERSION} from '../config/storage';
import type {Files} from '../services/files';
import type {StorageServices} from '../services/storage';
import {newId} from '../utils/ids';
import {AppStore} from './appStore';
import {present} from './batches';
import {Database} from './database';
import {readDerived} from './derived';
import {ReadFailure} from './disk';
import {eraseDeleted} from './people';
import {EMPTY_ROSTER, readRoster} from './roster';
import {ROWS} from './rows';
import {outsideTeams, withProfile, withTeam, withTotals} from './state';
import type {Transaction} from './transaction';

export type StoreServices = StorageServices & {files: Files};

export type OpenResult =
  | {status: 'ready'; store: AppStore}
  /** The device's storage did not answer. Opening again may work. */
  | {status: 'unreadable'}
  /** A later version of the app wrote it, and it has been left untouched. */
  | {status: 'newerFormat'};

class NewerFormat extends Error {}

async function loadDevice(tx: Transaction): Promise<void> {
  const {format, device, roster, preferences, setAside, outbox, snapshot} =
    ROWS;
  await tx.load([
    format,
    device,
    roster,
    preferences,
    setAside,
    outbox,
    snapshot,
  ]);
  const version = await tx.get(format);
  if (version && version > FORMAT_VERSION) {
    throw new NewerFormat();
  }
  let deviceId = await tx.get(device);
  if (
    !version &&
    !deviceId &&
    tx.texts().size === 0 &&
    !(await tx.get(roster))
  ) {
    tx.put(roster, EMPTY_ROSTER);
    tx.put(snapshot, {state: 'importing', writtenAt: 0, bytes: 0});
  }
  if (!version || !deviceId) {
    deviceId ??= newId();
    tx.put(format, FORMAT_VERSION);
    tx.put(device, deviceId);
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
      tx.show(withProfile(outsideTeams(deleted, profile.value)));
    }
  }
  tx.show(() => ({hasUnfinished}));
}

/** Two reads, whatever the length of the players' histories. */
export async function openStore(
  {storage, files}: StoreServices,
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
  const erase = () => eraseDeleted(db, files).catch(() => {});
  db.onRecordsChanged(erase);
  void erase();
  return {status: 'ready', store: new AppStore(db, files, now)};
}
