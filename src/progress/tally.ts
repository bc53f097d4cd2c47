import type {Tally} from './summary';

export const NO_ANSWERS: Tally = {answered: 0, correct: 0};

export function sumTallies(tallies: readonly Tally[]): Tally {
  return tallies.reduce(
    (sum, {answered, correct}) => ({
      answered: sum.answered + answered,
      correct: sum.correct + correct,
    }),
    NO_ANSWERS,
  );
}

export function withAnswer(tally: Tally | undefined, right: boolean): Tally {
  const {answered, correct} = tally ?? NO_ANSWERS;
  return {answered: answered + 1, correct: correct + Number(right)};
}

/** From 0 to 1, or nothing before the first answer. */
export function accuracyOf({answered, correct}: Tally): number | undefined {
  return answered > 0 ? correct / answered : undefined;
}
