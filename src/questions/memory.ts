import * as v from 'valibot';
import {
  RESTING_QUESTIONS,
  RIGHT_ANSWERS_TO_MEND,
  SHAKY_FACT_LIMIT,
} from '../config/questions';
import {CountSchema} from '../types/fields';
import {type QuestionLog, QuestionLogSchema} from '../types/question';
import {bareFact, sameFact} from './facts';
import {marked, MarksSchema, NO_MARKS} from './marks';
import {type Pace, paceOf} from './pace';

const FactSchema = v.pick(QuestionLogSchema, ['skill', 'operandA', 'operandB']);

const ShakyFactSchema = v.object({
  ...FactSchema.entries,
  /** 0 for a fact that was only slow. */
  misses: CountSchema,
  /** Right answers since the last miss. */
  streak: CountSchema,
  /** The memory's `asked` just after this fact's last answer, and last miss. */
  seen: CountSchema,
  missed: CountSchema,
});
export type ShakyFact = v.InferOutput<typeof ShakyFactSchema>;

export const QuestionMemorySchema = v.object({
  /** Answers so far. It is the memory's clock. */
  asked: CountSchema,
  /** The last answer's game, and `asked` just before that game. */
  gameId: v.optional(v.string()),
  gameStart: CountSchema,
  /** Missed facts that have since become known. */
  mended: CountSchema,
  /** Newest first, as is `shaky`. */
  recent: v.array(FactSchema),
  shaky: v.array(ShakyFactSchema),
  marks: v.object({
    add: MarksSchema,
    sub: MarksSchema,
    mul: MarksSchema,
    div: MarksSchema,
  }),
});
export type QuestionMemory = v.InferOutput<typeof QuestionMemorySchema>;

export const emptyMemory: QuestionMemory = {
  asked: 0,
  gameStart: 0,
  mended: 0,
  recent: [],
  shaky: [],
  marks: {add: NO_MARKS, sub: NO_MARKS, mul: NO_MARKS, div: NO_MARKS},
};

/** The fact's entry after this answer, or nothing if it is not shaky. */
function reviewed(
  before: ShakyFact | undefined,
  log: QuestionLog,
  pace: Pace,
  {asked, gameStart}: Pick<QuestionMemory, 'asked' | 'gameStart'>,
): ShakyFact | undefined {
  const {misses = 0, streak = 0, missed = 0} = before ?? {};
  if (!log.correct) {
    return {
      ...bareFact(log),
      misses: misses + 1,
      streak: 0,
      seen: asked,
      missed: asked,
    };
  }
  const practised = streak + 1 >= RIGHT_ANSWERS_TO_MEND;
  const settled =
    misses > 0
      ? practised && missed <= gameStart
      : practised || pace !== 'slow';
  return settled
    ? undefined
    : {
        ...bareFact(before ?? log),
        misses,
        streak: streak + 1,
        seen: asked,
        missed,
      };
}

/**
 * Over the limit, the stalest slow fact goes, or else the stalest miss, so
 * facts left from an earlier level cannot crowd out today's.
 */
function bounded(shaky: ShakyFact[]): ShakyFact[] {
  if (shaky.length <= SHAKY_FACT_LIMIT) {
    return shaky;
  }
  const leaving =
    shaky.filter(({misses}) => misses === 0).pop() ?? shaky[shaky.length - 1];
  return shaky.filter(fact => fact !== leaving);
}

export function remember(
  memory: QuestionMemory,
  log: QuestionLog,
): QuestionMemory {
  const asked = memory.asked + 1;
  const gameStart =
    log.gameId === memory.gameId ? memory.gameStart : memory.asked;
  const pace = paceOf(log);
  const before = memory.shaky.find(fact => sameFact(fact, log));
  const after = reviewed(before, log, pace, {asked, gameStart});
  const others = memory.shaky.filter(fact => fact !== before);
  return {
    asked,
    gameId: log.gameId,
    gameStart,
    mended: memory.mended + (before?.misses && !after ? 1 : 0),
    recent: [bareFact(log), ...memory.recent].slice(0, RESTING_QUESTIONS),
    shaky: after ? bounded([after, ...others]) : others,
    marks: {
      ...memory.marks,
      [log.skill]: marked(
        memory.marks[log.skill],
        log,
        log.correct,
        pace === 'quick',
      ),
    },
  };
}
