import {TOP_TABLE} from '../config/limits';
import {
  bareFact,
  factKey,
  factOf,
  type Mastery,
  masteryOf,
  missedFacts,
  type QuestionMemory,
} from '../questions';
import type {Skill} from '../types/profile';
import type {Fact} from '../types/question';
import type {Learning} from './summary';

export interface FactCell {
  fact: Fact;
  mastery: Mastery;
}

export const GRID_NUMBERS = Array.from(
  {length: TOP_TABLE},
  (_, index) => index + 1,
);

/** A row for each number added, taken away, multiplied or divided by. */
export function factGrid(memory: QuestionMemory, skill: Skill): FactCell[][] {
  return GRID_NUMBERS.map(operandB =>
    GRID_NUMBERS.map(partner => {
      const fact = factOf(skill, partner, operandB);
      return {fact, mastery: masteryOf(memory, fact)};
    }),
  );
}

/** The skill with most to show: sums to 1000 leave their grid nearly bare. */
export function fullestGrid(
  memory: QuestionMemory,
  skills: readonly Skill[],
): Skill {
  const seen = skills.map(
    skill =>
      factGrid(memory, skill)
        .flat()
        .filter(({mastery}) => mastery !== 'unseen').length,
  );
  return skills[seen.indexOf(Math.max(...seen))];
}

export interface MissedFact {
  fact: Fact;
  misses: number;
  /** How many of the players have yet to learn it. */
  players: number;
}

/** What one player, or a class, has missed and not learnt since; worst first. */
export function mostMissedFacts(
  players: readonly Learning[],
  limit: number,
): MissedFact[] {
  const found = new Map<string, MissedFact>();
  for (const missed of players.flatMap(({memory}) => missedFacts(memory))) {
    const key = factKey(missed);
    const entry = found.get(key) ?? {
      fact: bareFact(missed),
      misses: 0,
      players: 0,
    };
    found.set(key, {
      fact: entry.fact,
      misses: entry.misses + missed.misses,
      players: entry.players + 1,
    });
  }
  return [...found.values()]
    .sort(
      (one, other) => other.misses - one.misses || other.players - one.players,
    )
    .slice(0, limit);
}
