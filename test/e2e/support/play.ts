import {expect, type Locator} from '@playwright/test';
import {findTangram} from '../../../src/config/catalogue';
import {PIECE_COUNT} from '../../../src/config/limits';
import type {Skill} from '../../../src/types/profile';
import {button, type Scope} from './device';
import {pickFigure} from './picker';
import {placeTrayPieces} from './puzzle';

/** A question as it stands on the screen, with its blank worked out. */
export interface SeenQuestion {
  text: string;
  skill: Skill;
  operandA: number;
  operandB: number;
  answer: number;
  /** What belongs in the blank. */
  blank: number;
  /** Empty when the pad is shown. */
  options: number[];
}

const SKILL_OF_SIGN: Record<string, Skill> = {
  '+': 'add',
  '−': 'sub',
  '×': 'mul',
  '·': 'mul',
  '÷': 'div',
  ':': 'div',
};
const SIGN = `([${Object.keys(SKILL_OF_SIGN).join('')}])`;

// The tests do their own arithmetic, so that they check the app's.
const APPLY: Record<Skill, (a: number, b: number) => number> = {
  add: (a, b) => a + b,
  sub: (a, b) => a - b,
  mul: (a, b) => a * b,
  div: (a, b) => a / b,
};
const UNDO: Record<Skill, Skill> = {
  add: 'sub',
  sub: 'add',
  mul: 'div',
  div: 'mul',
};

function workOut(text: string): Omit<SeenQuestion, 'options'> {
  const oneStep = text
    .replace(/\s/g, '')
    .replace(new RegExp(`\\((\\d+)${SIGN}(\\d+)\\)`), (_, a, sign, b) =>
      String(APPLY[SKILL_OF_SIGN[sign]](Number(a), Number(b))),
    );
  const [, first, sign, second, result] = new RegExp(
    `^(\\d+|\\?)${SIGN}(\\d+|\\?)=(\\d+|\\?)$`,
  ).exec(oneStep)!;
  const skill = SKILL_OF_SIGN[sign];
  let [operandA, operandB, answer] = [first, second, result].map(Number);
  let blank: number;
  if (result === '?') {
    blank = answer = APPLY[skill](operandA, operandB);
  } else if (first === '?') {
    blank = operandA = APPLY[UNDO[skill]](answer, operandB);
  } else if (skill === 'add' || skill === 'mul') {
    blank = operandB = APPLY[UNDO[skill]](answer, operandA);
  } else {
    blank = operandB = APPLY[skill](operandA, answer);
  }
  return {text, skill, operandA, operandB, answer, blank};
}

/** One player's panel: the scope for everything here when two share a screen. */
export function panelOf(scope: Scope, name: string): Locator {
  return scope.getByRole('group', {name: `${name}’s game`, exact: true});
}

/** The sentence, for as long as it waits for an answer. */
export function openQuestion(scope: Scope): Locator {
  return scope.getByTestId('question');
}

export function score(scope: Scope): Locator {
  return scope.getByTestId('score');
}

/** Works the toggle of a phone's half. Other panels show both views at once. */
async function showView(scope: Scope, name: RegExp): Promise<void> {
  await score(scope).waitFor();
  const hidden = scope.getByRole('tab', {name, selected: false});
  if ((await hidden.count()) > 0) {
    await scope.getByRole('tab', {name}).tap();
    await hidden.waitFor({state: 'detached'});
  }
}

export function showQuestion(scope: Scope): Promise<void> {
  return showView(scope, /^Question/);
}

export function showPuzzle(scope: Scope): Promise<void> {
  return showView(scope, /^Puzzle/);
}

/** Waits for the next question. */
export async function readQuestion(scope: Scope): Promise<SeenQuestion> {
  await showQuestion(scope);
  const text = (await openQuestion(scope).textContent())!;
  const options = await scope
    .getByTestId('options')
    .getByRole('button')
    .allTextContents();
  return {...workOut(text), options: options.map(Number)};
}

export function wrongValue({options, blank}: SeenQuestion): number {
  return (
    options.find(option => option !== blank) ?? (blank > 0 ? blank - 1 : 1)
  );
}

/** Does all but the last tap of an answer, and returns the key for that one. */
export async function prepareAnswer(
  scope: Scope,
  {options}: SeenQuestion,
  value: number,
): Promise<Locator> {
  if (options.length > 0) {
    return button(scope, String(value));
  }
  for (const digit of String(value)) {
    await button(scope, digit).tap();
  }
  return scope.getByTestId('pad').getByRole('button').last();
}

async function answerWith(
  scope: Scope,
  valueFor: (question: SeenQuestion) => number,
): Promise<SeenQuestion> {
  const question = await readQuestion(scope);
  const before = (await score(scope).textContent())!;
  await (await prepareAnswer(scope, question, valueFor(question))).tap();
  // Not a wait for the new score: the last answer of an activity may end the game.
  await expect(
    score(scope).filter({hasText: new RegExp(`^${before}$`)}),
  ).toHaveCount(0);
  return question;
}

export function answerRightly(scope: Scope): Promise<SeenQuestion> {
  return answerWith(scope, ({blank}) => blank);
}

export function answerWrongly(scope: Scope): Promise<SeenQuestion> {
  return answerWith(scope, wrongValue);
}

export async function earnPieces(
  scope: Scope,
  count = PIECE_COUNT,
): Promise<SeenQuestion[]> {
  const asked = [];
  while (asked.length < count) {
    asked.push(await answerRightly(scope));
  }
  return asked;
}

/** From the picker to the first question. `figure` is a tangram's id. */
export async function startFigure(scope: Scope, figure = 'cat'): Promise<void> {
  await pickFigure(scope, findTangram(figure)!);
  await openQuestion(scope).first().waitFor();
}

/** From Home to the first question. Name the player if the device has several. */
export async function startSolo(
  scope: Scope,
  {player, figure}: {player?: string; figure?: string} = {},
): Promise<void> {
  await button(scope, 'Play solo').tap();
  if (player) {
    await button(scope, 'Play solo').waitFor({state: 'hidden'});
    await button(scope, new RegExp(`^${player}`)).tap();
  }
  await startFigure(scope, figure);
}

/** Earns the pieces that are still missing and places every one. */
export async function solvePuzzle(
  scope: Scope,
  missing = PIECE_COUNT,
): Promise<SeenQuestion[]> {
  const asked = await earnPieces(scope, missing);
  await showPuzzle(scope);
  await placeTrayPieces(scope);
  return asked;
}

/** A whole solo game from its first question to its summary, with misses first. */
export async function playToSummary(
  scope: Scope,
  misses = 0,
): Promise<{right: SeenQuestion[]; wrong: SeenQuestion[]}> {
  const wrong = [];
  while (wrong.length < misses) {
    wrong.push(await answerWrongly(scope));
  }
  const right = await solvePuzzle(scope);
  await button(scope, 'Next puzzle').waitFor();
  return {right, wrong};
}

/** A player's card on the summary. */
export function resultOf(scope: Scope, name: string): Locator {
  return scope.getByRole('group', {name: `${name}’s result`, exact: true});
}
