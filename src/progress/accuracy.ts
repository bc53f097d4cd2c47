import {type Skill, SKILLS} from '../types/profile';
import type {RecentGame, Tally} from './summary';
import {NO_ANSWERS, sumTallies} from './tally';

export interface SkillAccuracy {
  skill: Skill;
  total: Tally;
  /** One for each game, with a gap where the skill was not asked. */
  games: (Tally | undefined)[];
}

/** For the skills that these games asked. */
export function accuracyBySkill(
  recent: readonly RecentGame[],
): SkillAccuracy[] {
  return SKILLS.map(skill => {
    const games = recent.map(({skills}) => skills[skill]);
    return {
      skill,
      games,
      total: sumTallies(games.map(game => game ?? NO_ANSWERS)),
    };
  }).filter(({total}) => total.answered > 0);
}
