import type {GameRecord} from '../types/game';
import type {QuestionLog} from '../types/question';
import {withBadges} from './badges';
import {type DayHistory, dayOf, withDay} from './days';
import {foldHistory} from './fold';
import {
  emptyLearning,
  emptyTotals,
  type Learning,
  type ProgressSummary,
  type Tally,
} from './summary';
import {NO_ANSWERS, sumTallies, withAnswer} from './tally';

function talliesByDay(
  records: readonly GameRecord[],
  logs: readonly QuestionLog[],
): Map<number, Tally> {
  const days = new Map<number, Tally>();
  for (const log of logs) {
    const day = dayOf(log.at);
    days.set(day, withAnswer(days.get(day), log.correct));
  }
  // A game whose logs are gone still shows that its day was practised.
  const logged = new Set(logs.map(log => log.gameId));
  for (const {
    game,
    participant: {correct, wrong},
  } of records) {
    if (!logged.has(game.id) && correct + wrong > 0) {
      const day = dayOf(game.startedAt);
      days.set(
        day,
        sumTallies([
          days.get(day) ?? NO_ANSWERS,
          {answered: correct + wrong, correct},
        ]),
      );
    }
  }
  return days;
}

function mergedDays(kept: DayHistory, found: Map<number, Tally>): DayHistory {
  const days = new Map(found);
  for (const {day, ...tally} of kept.recentDays) {
    if (tally.answered > (days.get(day)?.answered ?? 0)) {
      days.set(day, tally);
    }
  }
  const {recentDays, daysPractised} = [...days]
    .sort(([one], [other]) => one - other)
    .reduce((history, [day, tally]) => withDay(history, {day, ...tally}), kept);
  return {recentDays, daysPractised: Math.max(daysPractised, days.size)};
}

/**
 * One profile's summary from its games and logs, given in any order. Pass what
 * was stored as `kept`: its badges, days and figures outlive their records.
 */
export function rebuildSummary(
  records: readonly GameRecord[],
  logs: readonly QuestionLog[],
  kept: Learning = emptyLearning,
): ProgressSummary {
  const {badges, solvedFigures, bestRun} = kept;
  const {totals, learning} = foldHistory(
    {
      totals: emptyTotals,
      learning: {...emptyLearning, badges, solvedFigures, bestRun},
    },
    records.map(record => ({record})),
    logs,
  );
  const rebuilt = {
    totals,
    learning: {...learning, ...mergedDays(kept, talliesByDay(records, logs))},
  };
  const lastGameId = learning.memory.gameId ?? records[0]?.game.id;
  return lastGameId ? withBadges(rebuilt, lastGameId) : rebuilt;
}
