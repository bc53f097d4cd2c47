import type {HelpLevel, Skill} from '../../../src/types/profile';
import {button, choice, type Scope} from './device';

export interface ProfileChoices {
  grade?: number;
  skills?: Skill[];
  tables?: number[];
  difficulty?: number;
  range?: [number, number];
  mcOnly?: boolean;
  help?: HelpLevel;
  readAloud?: boolean;
  dailyGoal?: number;
  /** Made if the device has no team of that name. */
  team?: string;
}

const SKILL_NAMES: Record<Skill, string> = {
  add: 'Addition',
  sub: 'Subtraction',
  mul: 'Multiplication',
  div: 'Division',
};
const HELP_NAMES: Record<HelpLevel, string> = {
  turned: 'Lots',
  outlines: 'Some',
  silhouette: 'None',
};

export async function pickNumber(
  scope: Scope,
  field: 'Smallest number' | 'Largest number',
  value: number,
): Promise<void> {
  const digits = {
    hundreds: Math.floor(value / 100),
    tens: Math.floor(value / 10) % 10,
    ones: value % 10,
  };
  for (const [place, digit] of Object.entries(digits)) {
    await scope
      .getByRole('combobox', {name: `${field}, ${place}`})
      .selectOption(String(digit));
  }
}

/** Works the open Profile Editor, without saving. */
export async function chooseInEditor(
  scope: Scope,
  choices: ProfileChoices,
): Promise<void> {
  const {
    grade,
    skills,
    tables = [],
    difficulty,
    range,
    mcOnly,
    help,
    readAloud,
    dailyGoal,
    team,
  } = choices;
  if (grade) {
    await choice(scope, `Grade ${grade}`).tap();
  }
  for (const [skill, name] of skills ? Object.entries(SKILL_NAMES) : []) {
    if (
      (await choice(scope, name).isChecked()) !==
      skills?.includes(skill as Skill)
    ) {
      await choice(scope, name).tap();
    }
  }
  if (difficulty) {
    await scope
      .getByRole('combobox', {name: 'Difficulty'})
      .selectOption(String(difficulty));
  }
  if (range) {
    await pickNumber(scope, 'Smallest number', range[0]);
    await pickNumber(scope, 'Largest number', range[1]);
  }
  const taps = [
    ...tables.map(table => `${table} times table`),
    mcOnly && 'Multiple choice only',
    help && HELP_NAMES[help],
    readAloud && 'Read questions aloud',
    dailyGoal,
  ];
  for (const name of taps.filter(Boolean)) {
    await choice(scope, String(name)).tap();
  }
  if (team) {
    await button(scope, 'New team').waitFor();
  }
  if (team && (await choice(scope, team).count()) > 0) {
    await choice(scope, team).tap();
  } else if (team) {
    await button(scope, 'New team').tap();
    await scope.getByRole('textbox', {name: 'Team name'}).fill(team);
    await button(scope, 'Save team').tap();
  }
}

/** From Home, and back to Home. */
export async function createProfile(
  scope: Scope,
  name: string,
  choices: ProfileChoices = {},
): Promise<void> {
  await button(scope, 'New profile').tap();
  await scope.getByRole('textbox', {name: 'Name', exact: true}).fill(name);
  await chooseInEditor(scope, choices);
  await button(scope, 'Save').tap();
  await button(scope, 'Save').waitFor({state: 'hidden'});
}
