import * as v from 'valibot';
import {CountSchema, IdSchema, StampSchema} from './fields';
import {SkillSchema} from './profile';

const FactSchema = v.object({
  skill: SkillSchema,
  operandA: CountSchema,
  operandB: CountSchema,
});
export type Fact = v.InferOutput<typeof FactSchema>;

const AskedSchema = v.object({
  ...FactSchema.entries,
  /** The result of A op B, whichever number is hidden. */
  answer: CountSchema,
  format: v.picklist(['mc', 'sentence']),
  missing: v.picklist(['operandA', 'operandB', 'answer']),
  /** The bracketed step of a two-step sentence. It yields `operandA`. */
  firstStep: v.optional(FactSchema),
});

export type Question = v.InferOutput<typeof AskedSchema> & {options?: number[]};

export const QuestionLogSchema = v.object({
  id: IdSchema,
  gameId: IdSchema,
  profileId: IdSchema,
  ...AskedSchema.entries,
  given: v.optional(CountSchema),
  correct: v.boolean(),
  ms: CountSchema,
  at: StampSchema,
  updatedAt: StampSchema,
});
export type QuestionLog = v.InferOutput<typeof QuestionLogSchema>;
