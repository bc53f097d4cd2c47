export {
  DEFAULT_LEVEL,
  type Grade,
  GRADE_PRESETS,
  GRADES,
} from '../config/presets';
export {type RangeAdvice, rangeAdvice} from './advice';
export {usesTables} from './band';
export {
  bareFact,
  blankValue,
  factKey,
  factOf,
  resultOf,
  sameFact,
} from './facts';
export {activitySettings, gradeOf, padDigits, widenedForTables} from './levels';
export {MASTERIES, type Mastery} from './marks';
export {countMastered, masteryOf, missedFacts} from './mastery';
export {
  emptyMemory,
  type QuestionMemory,
  QuestionMemorySchema,
  remember,
} from './memory';
export {nextQuestion, type QuestionSettings} from './nextQuestion';
export {paceOf} from './pace';
