import {SKILLS} from '../types/profile';
import type {Fact} from '../types/question';
import {sameFact} from './facts';
import {countMarks, markOf, type Mastery} from './marks';
import type {QuestionMemory, ShakyFact} from './memory';

/** Facts that were missed and are not known yet, the last asked first. */
export function missedFacts(memory: QuestionMemory): ShakyFact[] {
  return memory.shaky.filter(fact => fact.misses > 0);
}

export function masteryOf(memory: QuestionMemory, fact: Fact): Mastery {
  return memory.shaky.some(shaky => shaky.misses > 0 && sameFact(shaky, fact))
    ? 'learning'
    : markOf(memory.marks[fact.skill], fact).mastery;
}

/** How many different facts, of all skills, are at exactly this mastery. */
export function countMastered(
  memory: QuestionMemory,
  mastery: 'known' | 'fast',
): number {
  const stillMending = missedFacts(memory).filter(
    fact => markOf(memory.marks[fact.skill], fact).mastery === mastery,
  );
  return (
    SKILLS.reduce(
      (count, skill) => count + countMarks(memory.marks[skill], mastery),
      0,
    ) - stillMending.length
  );
}
