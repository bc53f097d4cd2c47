export {accuracyBySkill, type SkillAccuracy} from './accuracy';
export {
  badgesEarnedIn,
  type BadgeStanding,
  badgeStandings,
  latestBadges,
  nextBadge,
} from './badges';
export {
  answeredOn,
  calendarWeeks,
  dateOfDay,
  dayOf,
  mondayOf,
  practiceOn,
  practiceThisWeek,
} from './days';
export {
  type FactCell,
  factGrid,
  fullestGrid,
  GRID_NUMBERS,
  type MissedFact,
  mostMissedFacts,
} from './facts';
export {
  foldGame,
  foldHistory,
  foldLog,
  type GameChange,
  placeInHistory,
  wasPlayed,
} from './fold';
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
