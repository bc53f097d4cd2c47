import * as v from 'valibot';
import {deviceRow} from '../storage';
import {CountSchema, IdSchema} from '../types/fields';

export {ACTIVITIES_ROW, attemptRow, REPORTS_ROW} from '../storage/activityRows';
export type {Attempt, AttemptKey, KeptActivity} from '../types/activity';

const StoredPinSchema = v.object({
  salt: IdSchema,
  digest: IdSchema,
  /** Wrong tries since the last right one, and the time of the latest. */
  wrong: v.optional(v.object({tries: CountSchema, at: v.number()})),
  /** When a PIN reported as forgotten stops counting. */
  lapsesAt: v.optional(v.number()),
});
export type StoredPin = v.InferOutput<typeof StoredPinSchema>;

export const PIN_ROW = deviceRow('pin', StoredPinSchema);
