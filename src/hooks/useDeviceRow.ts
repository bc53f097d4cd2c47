import {useCallback, useMemo} from 'react';
import type {DeviceRow} from '../storage';
import {useStored} from './useAppStore';
import {useStoreRead, type Loaded} from './useStoreRead';

/** Live. The value is undefined where the row has never been written. */
export function useDeviceRow<T>({
  key,
  schema,
  profileId,
}: DeviceRow<T>): Loaded<T | undefined> {
  const reading = useStoreRead(
    useCallback(
      store => store.readRow({key, schema, profileId}),
      [key, schema, profileId],
    ),
  );
  const shown = useStored(state => state.deviceRows[key]);
  return useMemo(
    () =>
      shown || reading.status === 'ready'
        ? {status: 'ready', value: shown?.value as T | undefined}
        : reading,
    [shown, reading],
  );
}
