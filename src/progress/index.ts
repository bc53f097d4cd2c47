export {badgesEarnedIn, type BadgeStanding, badgeStandings} from './badges';
export {
  answeredOn,
  dateOfDay,
  dayOf,
  mondayOf,
  practiceOn,
  practiceThisWeek,
} from './days';
export {
  type FactCell,
  factGrid,
  GRID_NUMBERS,
  type MissedFact,
  mostMissedFacts,
} from './facts';
export {foldGame, foldLog} from './fold';
export {rebuildSummary} from './rebuild';
export {
  emptyLearning,
  emptySummary,
  emptyTotals,
  type Learning,
  LearningSchema,
  type ProgressSummary,
  type RecentGame,
  type Tally,
  type Totals,
  TotalsSchema,
} from './summary';
export {accuracyOf, sumTallies} from './tally';
export {type LevelChange, type StepSuggestion, suggestStep} from './suggestion';
