import {type Badge, type BadgeMeasure, BADGES} from '../config/badges';
import {countMastered} from '../questions';
import type {Learning, ProgressSummary} from './summary';

const MEASURES: Record<BadgeMeasure, (summary: ProgressSummary) => number> = {
  figures: ({learning}) => learning.solvedFigures.length,
  correct: ({totals}) => totals.correct,
  days: ({learning}) => learning.daysPractised,
  run: ({learning}) => learning.bestRun,
  known: ({learning: {memory}}) =>
    countMastered(memory, 'known') + countMastered(memory, 'fast'),
  fast: ({learning}) => countMastered(learning.memory, 'fast'),
  mended: ({learning}) => learning.memory.mended,
  together: ({learning}) => learning.gamesTogether,
};

export interface BadgeStanding {
  badge: Badge;
  earned: boolean;
  /** How far along, up to the badge's target. */
  count: number;
}

export function badgeStandings(summary: ProgressSummary): BadgeStanding[] {
  return BADGES.map(badge => {
    const earned = badge.id in summary.learning.badges;
    const count = earned
      ? badge.target
      : Math.min(badge.target, MEASURES[badge.measure](summary));
    return {badge, earned, count};
  });
}

export function badgesEarnedIn({badges}: Learning, gameId: string): Badge[] {
  return BADGES.filter(({id}) => badges[id] === gameId);
}

/** Credits `gameId` with every badge whose target has now been reached. */
export function withBadges(
  summary: ProgressSummary,
  gameId: string,
): ProgressSummary {
  const {totals, learning} = summary;
  const reached = BADGES.filter(
    ({id, measure, target}) =>
      !(id in learning.badges) && MEASURES[measure](summary) >= target,
  );
  if (reached.length === 0) {
    return summary;
  }
  const badges = {
    ...learning.badges,
    ...Object.fromEntries(reached.map(({id}) => [id, gameId])),
  };
  return {totals, learning: {...learning, badges}};
}
