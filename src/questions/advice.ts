import {ROUND_RANGE_TOPS} from '../config/presets';
import type {Level, Skill} from '../types/profile';
import {bandOf, usesTables} from './band';
import {widenedForTables} from './levels';

/** The first difficulty at which a single table has enough facts. */
const ONE_TABLE_DIFFICULTY = 3;

export interface RangeAdvice {
  /**
   * `tablesCut`: the range leaves out a chosen table, or its upper part.
   * `fewFacts`: `skill` has hardly anything worth asking.
   */
  problem: 'tablesCut' | 'fewFacts';
  skill: Skill;
  /** Differs in range, or in difficulty where no range would help. */
  better: Level;
}

function poorSkill(level: Level): Skill | undefined {
  return level.skills.find(skill => bandOf(level, skill).poor);
}

/** Nearby settings, the smallest change first. */
function roomierLevels(level: Level): Level[] {
  const rangeMin = Math.min(level.rangeMin, 1);
  const tops = [
    level.rangeMax,
    ...ROUND_RANGE_TOPS.filter(top => top > level.rangeMax),
  ];
  return [
    level.difficulty,
    Math.max(level.difficulty, ONE_TABLE_DIFFICULTY),
  ].flatMap(difficulty =>
    tops.map(rangeMax => ({...level, difficulty, rangeMin, rangeMax})),
  );
}

/** Why a legal level makes poor practice, and one that does not. */
export function rangeAdvice(level: Level): RangeAdvice | undefined {
  const widened = widenedForTables(level);
  const tableSkill = level.skills.find(usesTables);
  const cutsTables =
    widened.rangeMax > level.rangeMax ||
    level.tables?.some(table => table < level.rangeMin);
  const cutSkill = cutsTables ? tableSkill : undefined;
  const skill = cutSkill ?? poorSkill(level);
  if (!skill) {
    return undefined;
  }
  const better = roomierLevels(widened).find(each => !poorSkill(each));
  if (cutSkill) {
    return {problem: 'tablesCut', skill, better: better ?? widened};
  }
  // The table of 1 alone is all trivial at any setting, and was asked for.
  return better && {problem: 'fewFacts', skill, better};
}
