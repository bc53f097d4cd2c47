import {TOP_DIFFICULTY} from '../config/limits';
import {ROUND_RANGE_TOPS} from '../config/presets';
import {
  ANSWERS_TO_JUDGE_LEVEL,
  STEP_DOWN_ACCURACY,
  STEP_UP_ACCURACY,
  STEP_UP_SLOW_SHARE,
} from '../config/progress';
import {rangeAdvice, usesTables} from '../questions';
import type {Level, Profile} from '../types/profile';
import type {Learning, RecentGame, Tally} from './summary';
import {sumTallies} from './tally';

type Direction = 'up' | 'down';

export type LevelChange = Pick<Level, 'difficulty'> | Pick<Level, 'rangeMax'>;

export interface StepSuggestion extends Tally {
  direction: Direction;
  change: LevelChange;
}

function gameTally({skills}: RecentGame): Tally {
  return sumTallies(Object.values(skills));
}

/** The fewest last games, played on the profile as it is, that are enough. */
function evidence(
  profile: Profile,
  {recentGames}: Learning,
): RecentGame[] | undefined {
  const games = recentGames.filter(
    ({at, assigned}) => !assigned && at >= profile.updatedAt,
  );
  return games
    .map((_, index) => games.slice(-index - 1))
    .find(
      last =>
        sumTallies(last.map(gameTally)).answered >= ANSWERS_TO_JUDGE_LEVEL,
    );
}

/** One step of difficulty or, at either end of it, the next round range. */
function stepFrom(level: Level, direction: Direction): LevelChange | undefined {
  const difficulty = level.difficulty + (direction === 'up' ? 1 : -1);
  if (difficulty >= 1 && difficulty <= TOP_DIFFICULTY) {
    return {difficulty};
  }
  const onlyTables = level.tables?.length && level.skills.every(usesTables);
  const rangeMax =
    direction === 'up'
      ? ROUND_RANGE_TOPS.find(top => top > level.rangeMax)
      : ROUND_RANGE_TOPS.filter(
          top => top > level.rangeMin && top < level.rangeMax,
        ).pop();
  return rangeMax && !onlyTables ? {rangeMax} : undefined;
}

/** A change for an adult to accept. Nothing applies it on its own. */
export function suggestStep(
  profile: Profile,
  learning: Learning,
): StepSuggestion | undefined {
  const games = evidence(profile, learning);
  if (!games) {
    return undefined;
  }
  const tally = sumTallies(games.map(gameTally));
  const accuracy = tally.correct / tally.answered;
  const slowShare =
    games.reduce((sum, {slow}) => sum + slow, 0) / tally.answered;
  const isEasy =
    accuracy >= STEP_UP_ACCURACY && slowShare <= STEP_UP_SLOW_SHARE;
  if (!isEasy && accuracy >= STEP_DOWN_ACCURACY) {
    return undefined;
  }
  const direction = isEasy ? 'up' : 'down';
  const change = stepFrom(profile, direction);
  const leavesTooLittle =
    direction === 'down' && rangeAdvice({...profile, ...change});
  return change && !leavesTooLittle ? {direction, change, ...tally} : undefined;
}
