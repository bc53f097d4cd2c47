import * as v from 'valibot';
import {MOST_ACTIVITY_QUESTIONS} from '../config/classroom';
import {deviceRow, type DeviceRow} from '../storage';
import {CountSchema, IdSchema, KeySchema, StampSchema} from '../types/fields';
import {RangeBoundSchema, SkillSchema} from '../types/profile';

const activityFields = {
  id: KeySchema,
  skill: SkillSchema,
  questionCount: v.pipe(
    CountSchema,
    v.minValue(1),
    v.maxValue(MOST_ACTIVITY_QUESTIONS),
  ),
  rangeMin: RangeBoundSchema,
  rangeMax: RangeBoundSchema,
};

export const ActivitySchema = v.pipe(
  v.object(activityFields),
  v.check(({rangeMin, rangeMax}) => rangeMin < rangeMax),
);

const KeptActivitySchema = v.object({...activityFields, addedAt: StampSchema});
export type KeptActivity = v.InferOutput<typeof KeptActivitySchema>;

/** Every activity made or opened on this device, newest first. */
export const ACTIVITIES_ROW = deviceRow(
  'activities',
  v.array(KeptActivitySchema),
);

const ProgressSchema = v.pipe(v.number(), v.minValue(0), v.maxValue(1));

/** One pupil's go at one activity, over however many games it takes. */
const AttemptSchema = v.object({
  ...activityFields,
  answered: CountSchema,
  correct: CountSchema,
  progress: ProgressSchema,
  score: CountSchema,
  /** Set once the bridge has taken the score. */
  scoreReported: v.optional(CountSchema),
  /** The game of the last answer, until its puzzle has been scored. */
  gameId: v.optional(IdSchema),
  updatedAt: StampSchema,
});
export type Attempt = v.InferOutput<typeof AttemptSchema>;

export interface AttemptKey {
  activityId: string;
  profileId: string;
}

export function attemptRow({
  activityId,
  profileId,
}: AttemptKey): DeviceRow<Attempt> {
  return deviceRow(`attempt/${activityId}`, AttemptSchema, profileId);
}

const ReportSchema = v.object({
  activityId: KeySchema,
  profileId: IdSchema,
  progress: ProgressSchema,
  score: v.optional(CountSchema),
});
export type Report = v.InferOutput<typeof ReportSchema>;

/** What the bridge has yet to take: the latest report of each attempt. */
export const REPORTS_ROW = deviceRow('reports', v.array(ReportSchema));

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
