import * as v from 'valibot';
import {MOST_ACTIVITY_QUESTIONS} from '../config/classroom';
import {CountSchema, IdSchema, KeySchema, StampSchema} from './fields';
import {RangeBoundSchema, SkillSchema} from './profile';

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

export const KeptActivitySchema = v.pipe(
  v.object({...activityFields, addedAt: StampSchema}),
  v.check(kept => v.is(ActivitySchema, kept)),
);
export type KeptActivity = v.InferOutput<typeof KeptActivitySchema>;

const ProgressSchema = v.pipe(v.number(), v.minValue(0), v.maxValue(1));

/** One pupil's go at one activity, over however many games it takes. */
export const AttemptSchema = v.pipe(
  v.object({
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
  }),
  // One from a backup must be one that a pupil can finish.
  v.check(attempt => v.is(ActivitySchema, attempt)),
  v.check(
    ({answered, correct, progress, questionCount}) =>
      correct <= answered && progress === answered / questionCount,
  ),
);
export type Attempt = v.InferOutput<typeof AttemptSchema>;

export interface AttemptKey {
  activityId: string;
  profileId: string;
}

export const ReportSchema = v.object({
  activityId: KeySchema,
  profileId: IdSchema,
  progress: ProgressSchema,
  score: v.optional(CountSchema),
});
export type Report = v.InferOutput<typeof ReportSchema>;
