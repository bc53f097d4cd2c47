import {TOP_DIFFICULTY, TOP_TABLE} from '../config/limits';
import {type Grade, GRADE_PRESETS, GRADES} from '../config/presets';
import type {Level, Skill} from '../types/profile';
import {bandOf, usesTables} from './band';
import {resultOf} from './facts';
import type {QuestionSettings} from './nextQuestion';
import {rowFact} from './pool';

/** The most digits that a blank can need at this level. */
export function padDigits(level: Level): number {
  let largest = 0;
  for (const skill of level.skills) {
    const {main, trivial} = bandOf(level, skill);
    for (const row of [...main, ...trivial]) {
      const fact = rowFact(row, row.to);
      largest = Math.max(largest, fact.operandA, fact.operandB, resultOf(fact));
    }
  }
  return `${largest}`.length;
}

/** The level with its range widened to hold all of each chosen table. */
export function widenedForTables<T extends Level>(level: T): T {
  if (!level.tables?.length || !level.skills.some(usesTables)) {
    return level;
  }
  const largest =
    TOP_TABLE * (level.skills.includes('div') ? Math.max(...level.tables) : 1);
  return {
    ...level,
    rangeMin: Math.min(level.rangeMin, 1),
    rangeMax: Math.max(level.rangeMax, largest),
  };
}

/** An activity asks over its whole range, and keeps only the player's lock. */
export function activitySettings(
  {
    skill,
    rangeMin,
    rangeMax,
  }: {skill: Skill; rangeMin: number; rangeMax: number},
  {mcOnly}: Pick<Level, 'mcOnly'>,
): QuestionSettings {
  return {
    skills: [skill],
    difficulty: TOP_DIFFICULTY,
    rangeMin,
    rangeMax,
    mcOnly,
    oneStepOnly: true,
  };
}

function sameMembers<T>(one: readonly T[], other: readonly T[]): boolean {
  return one.length === other.length && one.every(item => other.includes(item));
}

/** The grade whose preset this level is, if any. */
export function gradeOf(level: Level): Grade | undefined {
  return GRADES.find(grade => {
    const preset = GRADE_PRESETS[grade];
    return (
      preset.difficulty === level.difficulty &&
      preset.rangeMin === level.rangeMin &&
      preset.rangeMax === level.rangeMax &&
      sameMembers(preset.skills, level.skills) &&
      sameMembers(preset.tables, level.tables ?? [])
    );
  });
}
