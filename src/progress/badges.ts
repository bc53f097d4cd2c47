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

/** The unearned badge that is nearest its target. */
export function nextBadge(
  standings: readonly BadgeStanding[],
): BadgeStanding | undefined {
  const share = ({count, badge}: BadgeStanding) => count / badge.target;
  return standings
    .filter(({earned}) => !earned)
    .sort((one, other) => share(other) - share(one))[0];
}

/** Newest first. The stored badges keep the order in which they were earned. */
export function latestBadges({badges}: Learning, limit: number): Badge[] {
  return Object.keys(badges)
    .reverse()
    .flatMap(id => BADGES.filter(badge => badge.id === id))
    .slice(0, limit);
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
  // Each measure is taken once: a restore comes here for every answer.
  const counts: Partial<Record<BadgeMeasure, number>> = {};
  const reached = BADGES.filter(
    ({id, measure, target}) =>
      !(id in learning.badges) &&
      (counts[measure] ??= MEASURES[measure](summary)) >= target,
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
