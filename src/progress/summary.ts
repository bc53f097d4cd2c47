import * as v from 'valibot';
import {emptyMemory, QuestionMemorySchema} from '../questions';
import {CountSchema, IdSchema, KeySchema, StampSchema} from '../types/fields';
import {SkillSchema} from '../types/profile';

/** A date on the device's calendar, as days since 1 January 1970. */
const DaySchema = v.pipe(v.number(), v.safeInteger());

const TallySchema = v.object({answered: CountSchema, correct: CountSchema});
export type Tally = v.InferOutput<typeof TallySchema>;

/** The few figures that Home reads for every profile at launch. */
export const TotalsSchema = v.object({
  score: CountSchema,
  ...TallySchema.entries,
  /** Games with an answer or a solved figure, and those that were solved. */
  games: CountSchema,
  solved: CountSchema,
  /** The day of the last answer, and how many answers it has had. */
  lastDay: v.optional(v.object({day: DaySchema, answered: CountSchema})),
});
export type Totals = v.InferOutput<typeof TotalsSchema>;

const PractisedDaySchema = v.object({day: DaySchema, ...TallySchema.entries});
export type PractisedDay = v.InferOutput<typeof PractisedDaySchema>;

const RecentGameSchema = v.object({
  gameId: IdSchema,
  /** Its first answer. */
  at: StampSchema,
  skills: v.record(SkillSchema, TallySchema),
  slow: CountSchema,
  /** An activity's questions say nothing about the player's own level. */
  assigned: v.optional(v.literal(true)),
});
export type RecentGame = v.InferOutput<typeof RecentGameSchema>;

/** The rest, read when a player is opened. Every list in it is bounded. */
export const LearningSchema = v.object({
  memory: QuestionMemorySchema,
  /** Oldest first, as is `recentDays`. */
  recentGames: v.array(RecentGameSchema),
  recentDays: v.array(PractisedDaySchema),
  daysPractised: CountSchema,
  /** Tangram ids, each once. */
  solvedFigures: v.array(KeySchema),
  gamesTogether: CountSchema,
  /** Right answers in a row: now, and at best. */
  run: CountSchema,
  bestRun: CountSchema,
  /** Badge id to the game that earned it. */
  badges: v.record(KeySchema, IdSchema),
});
export type Learning = v.InferOutput<typeof LearningSchema>;

export interface ProgressSummary {
  totals: Totals;
  learning: Learning;
}

export const emptyTotals: Totals = {
  score: 0,
  answered: 0,
  correct: 0,
  games: 0,
  solved: 0,
};

export const emptyLearning: Learning = {
  memory: emptyMemory,
  recentGames: [],
  recentDays: [],
  daysPractised: 0,
  solvedFigures: [],
  gamesTogether: 0,
  run: 0,
  bestRun: 0,
  badges: {},
};

export const emptySummary: ProgressSummary = {
  totals: emptyTotals,
  learning: emptyLearning,
};
