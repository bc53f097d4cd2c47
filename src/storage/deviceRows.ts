import * as v from 'valibot';
import {noteChange} from './changes';
import {isPlayer} from './roster';
import {playerPrefix, type Row} from './rows';
import type {Patch} from './state';
import type {Transaction} from './transaction';

/** Never synced. */
export interface DeviceRow<T> extends Row<T> {
  profileId?: string;
  /** Whether backup files and the snapshot carry it. */
  isBackedUp?: boolean;
}

/** Undefined is an absent row. It may be called more than once. */
export type RowUpdate<T> = (value: T | undefined) => T | undefined;

/** A change to a device row, which can be saved together with a game. */
export interface RowChange {
  expect: Patch;
  apply(tx: Transaction): Promise<void>;
}

/** Given a profile, the row is deleted with that profile. */
export function deviceRow<T>(
  name: string,
  schema: v.GenericSchema<unknown, T>,
  profileId?: string,
): DeviceRow<T> {
  const folder = profileId ? playerPrefix(profileId) : '';
  return {key: `${folder}local/${name}`, schema, profileId};
}

export function backedUp<T>(row: DeviceRow<T>): DeviceRow<T> {
  return {...row, isBackedUp: true};
}

function withDeviceRow(key: string, value: unknown): Patch {
  return ({deviceRows}) => ({deviceRows: {...deviceRows, [key]: {value}}});
}

async function isOrphan<T>(tx: Transaction, {profileId}: DeviceRow<T>) {
  return profileId !== undefined && !(await isPlayer(tx, profileId));
}

export async function readDeviceRow<T>(
  tx: Transaction,
  row: DeviceRow<T>,
): Promise<T | undefined> {
  const value = (await isOrphan(tx, row)) ? undefined : await tx.get(row);
  tx.show(state =>
    state.deviceRows[row.key] ? {} : withDeviceRow(row.key, value)(state),
  );
  return value;
}

/** Shows the value only where the row has been read, as a restore puts many. */
export async function putDeviceRow<T>(
  tx: Transaction,
  row: DeviceRow<T>,
  value: T | undefined,
): Promise<void> {
  tx.put(row, value);
  tx.show(state =>
    state.deviceRows[row.key] ? withDeviceRow(row.key, value)(state) : {},
  );
  if (row.isBackedUp) {
    await noteChange(tx, value === undefined ? 'urgent' : 'stale');
  }
}

export function rowChange<T>(
  row: DeviceRow<T>,
  update: RowUpdate<T>,
): RowChange {
  return {
    expect(state) {
      const shown = state.deviceRows[row.key];
      return shown
        ? withDeviceRow(row.key, update(shown.value as T | undefined))(state)
        : {};
    },
    async apply(tx) {
      if (!(await isOrphan(tx, row))) {
        const updated = update(await tx.get(row));
        const value =
          updated === undefined ? undefined : v.parse(row.schema, updated);
        await putDeviceRow(tx, row, value);
        tx.show(withDeviceRow(row.key, value));
      }
    },
  };
}
