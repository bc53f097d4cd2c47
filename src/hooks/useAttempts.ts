import {useCallback} from 'react';
import {readAttempts} from '../classroom/attempts';
import type {Attempt} from '../classroom/rows';
import {useHistoryVersion} from './useHistoryVersion';
import {useStoreRead, type Loaded} from './useStoreRead';

/** This device's attempts at an activity, by profile id. */
export function useAttempts(activityId: string): Loaded<Map<string, Attempt>> {
  return useStoreRead(
    useCallback(store => readAttempts(store, activityId), [activityId]),
    useHistoryVersion(),
  );
}
