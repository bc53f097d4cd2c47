import * as v from 'valibot';
import {
  AttemptSchema,
  KeptActivitySchema,
  ReportSchema,
  type Attempt,
  type AttemptKey,
  type Report,
} from '../types/activity';
import {
  backedUp,
  deviceRow,
  rowChange,
  type DeviceRow,
  type RowChange,
} from './deviceRows';

/** Every activity made, opened or restored on this device, newest first. */
export const ACTIVITIES_ROW = backedUp(
  deviceRow('activities', v.array(KeptActivitySchema)),
);

export function attemptRow({
  activityId,
  profileId,
}: AttemptKey): DeviceRow<Attempt> {
  return backedUp(deviceRow(`attempt/${activityId}`, AttemptSchema, profileId));
}

/** What the bridge has yet to take: the latest report of each attempt. */
export const REPORTS_ROW = deviceRow('reports', v.array(ReportSchema));

export function isSameAttempt(one: AttemptKey, other: AttemptKey): boolean {
  return (
    one.activityId === other.activityId && one.profileId === other.profileId
  );
}

/** It replaces the attempt's earlier report, so a long outage leaves a short queue. */
export function queueing(report: Report): RowChange {
  return rowChange(REPORTS_ROW, (queue = []) => [
    ...queue.filter(queued => !isSameAttempt(queued, report)),
    report,
  ]);
}
