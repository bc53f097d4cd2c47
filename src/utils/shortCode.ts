/**
 * No vowels, no digits that pass for vowels and no F, K, N or X, so a code
 * spells no word. No V, as two read as a W. Its size is prime, which the check
 * symbol relies on.
 */
const SYMBOLS = '256789CDHJLMPRTQW';
const BASE = SYMBOLS.length;

/** What a child may read off a whiteboard in place of a symbol. */
const LOOKALIKES: Record<string, string> = {
  Z: '2',
  S: '5',
  G: '6',
  B: '8',
  O: 'Q',
  0: 'Q',
};

/** Its first 16 powers all differ modulo 17: each place has its own weight. */
const WEIGHT = 3;

/** Enough symbols for any safe integer. */
const LONGEST = 14;

/** Folded into the check symbol, so one kind of code never passes as another. */
const PURPOSES = {room: 1, activity: 2};
export type CodePurpose = keyof typeof PURPOSES;

/** Shifts each place by its own amount, so zeros are not a run of one symbol. */
const shiftAt = (place: number): number => (place * 7 + 6) % BASE;

function symbolsFor(value: number, purpose: CodePurpose): string {
  const digits = [];
  // The length comes out even, so a dropped or doubled symbol always shows.
  for (let rest = value; rest > 0 || digits.length % 2 === 0;) {
    const digit = rest % BASE;
    digits.unshift(digit);
    rest = (rest - digit) / BASE;
  }
  const body = digits.map((digit, place) => (digit + shiftAt(place)) % BASE);
  const sum = body.reduce(
    (total, digit) => ((total + digit) * WEIGHT) % BASE,
    PURPOSES[purpose],
  );
  return [...body, (BASE - sum) % BASE].map(digit => SYMBOLS[digit]).join('');
}

/**
 * A code such as `CJ7-MW2` for a whole number from 0 up: 4 symbols below 17³,
 * 6 below 17⁵, 8 below 17⁷, and so on.
 */
export function toShortCode(value: number, purpose: CodePurpose): string {
  if (!Number.isSafeInteger(value) || value < 0) {
    throw new RangeError(`A short code cannot hold ${value}`);
  }
  const symbols = symbolsFor(value, purpose);
  const group = [4, 3, 5].find(size => symbols.length % size === 0) ?? 4;
  return symbols.replace(new RegExp(`.{${group}}(?!$)`, 'g'), '$&-');
}

/**
 * The number in a typed code, whatever its case, spaces and punctuation. Any
 * one wrong, missing or extra symbol, and any swap of two, gives `undefined`.
 */
export function fromShortCode(
  typed: string,
  purpose: CodePurpose,
): number | undefined {
  const bare = typed
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\s\p{P}\p{Cf}\u2212]/gu, '');
  if (bare.length > LONGEST) {
    return undefined;
  }
  const symbols = [...bare].map(symbol => LOOKALIKES[symbol] ?? symbol);
  const value = symbols
    .slice(0, -1)
    .reduce(
      (total, symbol, place) =>
        total * BASE +
        ((SYMBOLS.indexOf(symbol) + BASE - shiftAt(place)) % BASE),
      0,
    );
  const genuine =
    Number.isSafeInteger(value) &&
    symbolsFor(value, purpose) === symbols.join('');
  return genuine ? value : undefined;
}
