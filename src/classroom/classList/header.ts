import {isAboutClass, nameIn} from './cells';
import {lineOf, widthOf} from './table';
import {
  ALSO_SURNAMES,
  FILLER_WORDS,
  FIRST_NAME_WORDS,
  NAME_WORDS,
  NICKNAME_WORDS,
  plainWords,
  PUPIL_WORDS,
  SURNAME_WORDS,
} from './vocabulary';

export interface Heading {
  /** `pupil` is a bare "Student", which may stand over numbers as well as names. */
  holds: 'nickname' | 'firstName' | 'surname' | 'name' | 'pupil';
  /** For a heading such as "Apellidos y nombre". */
  leadingSurnames?: number;
}

const HEADING_WORDS = [
  NICKNAME_WORDS,
  FIRST_NAME_WORDS,
  SURNAME_WORDS,
  NAME_WORDS,
  PUPIL_WORDS,
];

/** Every word must be known, so that "Parent first name" heads no pupils. */
export function headingIn(cell: string): Heading | undefined {
  const words = plainWords(cell).filter(word => !FILLER_WORDS.has(word));
  if (!words.every(word => HEADING_WORDS.some(known => known.has(word)))) {
    return undefined;
  }
  const [nickname, first, last, name, pupil] = HEADING_WORDS.map(known =>
    words.findIndex(word => known.has(word)),
  );
  // "Nom Prénom" and "Apellidos y nombre" name both parts; "First name" does not.
  const surnameAt = last < 0 && name < first ? name : last;
  const givenAt = first < 0 && words[name]?.startsWith('nombre') ? name : first;
  if (surnameAt >= 0 && givenAt >= 0) {
    const surnames = words[surnameAt] === 'apellidos' ? 2 : 1;
    return {holds: 'name', leadingSurnames: surnameAt < givenAt ? surnames : 0};
  }
  const kinds = [
    ['surname', last],
    ['nickname', nickname],
    ['firstName', first],
    ['name', name],
    ['pupil', pupil],
  ] as const;
  const holds = kinds.find(([, place]) => place >= 0)?.[0];
  // "28 pupils" is a count.
  return holds && !(holds === 'pupil' && /\d/.test(cell)) ? {holds} : undefined;
}

/** A list may have this many titles that look like names, such as "Maple Street". */
const MOST_PLAIN_TITLES = 3;

/** The widest header above the pupils, since a title such as "Pupils" may come first. */
export function findHeader(rows: readonly string[][]): string[] | undefined {
  let header: string[] | undefined;
  let namesAbove = 0;
  for (const row of rows) {
    const headings = row.filter(headingIn);
    const mayBeSurname = headings.every(cell =>
      ALSO_SURNAMES.has(plainWords(cell).join(' ')),
    );
    const isHighEnough = namesAbove <= (mayBeSurname ? 0 : MOST_PLAIN_TITLES);
    if (headings.length > (isHighEnough ? 0 : 1)) {
      header = header && widthOf(header) >= widthOf(row) ? header : row;
    } else if (!row.some(isAboutClass) && row.some(nameIn)) {
      namesAbove += 1;
    }
  }
  return header;
}

/** The header itself, its repeat on a new page, or a heading on a line of its own. */
export function isHeaderRow(
  row: readonly string[],
  header: readonly string[],
): boolean {
  return (
    lineOf(row) === lineOf(header) ||
    (widthOf(row) === 1 && row.some(headingIn))
  );
}
