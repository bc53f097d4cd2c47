import * as v from 'valibot';
import type {Activity, ClassroomBridge} from '../services/classroom';
import type {AppStore} from '../storage';
import {ActivitySchema} from '../types/activity';
import {KeySchema} from '../types/fields';
import {ACTIVITIES_ROW, attemptRow} from './rows';

/** Lists it on this device, for the teacher and for the next pupil. */
export function keepActivity(
  store: AppStore,
  activity: Activity,
  now: number,
): void {
  store.updateRow(ACTIVITIES_ROW, (kept = []) =>
    kept.some(({id}) => id === activity.id)
      ? kept
      : [{...activity, addedAt: new Date(now).toISOString()}, ...kept],
  );
}

/**
 * One that this device has seen opens without the bridge. Undefined when there
 * is none to play; rejects when the bridge cannot say.
 */
export async function findActivity(
  store: AppStore,
  bridge: ClassroomBridge,
  typed: string,
  now: () => number,
): Promise<Activity | undefined> {
  const wanted = typed.trim();
  if (!v.is(KeySchema, wanted)) {
    return undefined;
  }
  const known = (await store.readRow(ACTIVITIES_ROW))?.find(
    ({id}) => id.toUpperCase() === wanted.toUpperCase(),
  );
  const found = v.safeParse(
    ActivitySchema,
    known ?? (await bridge.getActivity(wanted)),
  );
  if (!found.success) {
    return undefined;
  }
  keepActivity(store, found.output, now());
  return found.output;
}

/** Takes its results with it. Games stay, and queued reports are still sent. */
export function removeActivity(store: AppStore, activityId: string): void {
  for (const {id: profileId} of store.state.getState().profiles) {
    store.writeRow(attemptRow({activityId, profileId}), undefined);
  }
  store.updateRow(ACTIVITIES_ROW, kept =>
    kept?.filter(({id}) => id !== activityId),
  );
}
