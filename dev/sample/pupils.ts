import {v4} from 'uuid';
import {randomAvatar} from '../../src/config/avatars';
import {TEAM_COLORS} from '../../src/config/teams';
import {GRADE_PRESETS, type Grade} from '../../src/questions';
import {
  HELP_LEVELS,
  SCENE_IDS,
  type Profile,
  type Team,
} from '../../src/types/profile';
import {wholeBetween, type Random} from '../../src/utils/random';

const NAMES = `Sam Maya Leo Zoë Amir Priya Noah Inès Kofi Hana Mateo Ruby Jonas
  Aisha Finn Mei Oscar Lucía Ravi Nora Theo Amara Emil Yuki Diego Freya Idris
  Chloé Milo Tilly`.split(/\s+/);

const GRADE_CYCLE: Grade[] = [3, 1, 4, 2, 3, 5, 3, 2];

export function seededId(random: Random): string {
  return v4({
    random: new Uint8Array(16).map(() => wholeBetween(0, 255, random)),
  });
}

export function sampleTeams(updatedAt: string, random: Random): Team[] {
  const {red, blue, green} = TEAM_COLORS;
  return Object.entries({Foxes: red, Whales: blue, Frogs: green}).map(
    ([name, color]) => ({id: seededId(random), name, color, updatedAt}),
  );
}

export function samplePupil(
  index: number,
  createdAt: string,
  random: Random,
): Profile {
  const round = Math.floor(index / NAMES.length);
  const grade = GRADE_CYCLE[index % GRADE_CYCLE.length];
  return {
    id: seededId(random),
    name: NAMES[index % NAMES.length] + (round > 0 ? ` ${round + 1}` : ''),
    avatar: randomAvatar(random),
    ...GRADE_PRESETS[grade],
    mcOnly: grade === 1,
    help: HELP_LEVELS[Math.floor(grade / 2)],
    readAloud: false,
    ...(index % 2 === 0 && {dailyGoal: 20}),
    scene: SCENE_IDS[index % SCENE_IDS.length],
    createdAt,
    updatedAt: createdAt,
  };
}
