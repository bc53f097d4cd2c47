import {
  NAME_WORDS,
  OTHER_CELLS,
  PARTICLES,
  plainWords,
  ALSO_SURNAMES,
  PUPIL_WORDS,
  TITLE_STARTS,
  TITLE_WORDS,
} from './vocabulary';

export interface ListedName {
  firstName: string;
  /** Only for telling namesakes apart in the preview. It is never stored. */
  surname: string;
  /** The name as it was pasted. */
  source: string;
}

/** "María del Carmen García de la Cruz" has seven. More is a sentence. */
const MOST_WORDS = 7;

/** Room for a name, an address and a remark. */
const LONGEST_CELL = 500;

const DATE = /^(\d\d?\.? )?\p{L}+\.?( \d\d?,?)? 20\d\d$/u;

const INITIAL = /^[\p{Lu}\p{Ll}]\.?$/u;

export function isInitial(word: string): boolean {
  return INITIAL.test(word);
}

function isCapitals(word: string): boolean {
  return /\p{Lu}.*\p{Lu}/u.test(word) && !/\p{Ll}/u.test(word);
}

/** Such as "AJ" and "T.J.", which are first names though written in capitals. */
function isLetterName(word: string): boolean {
  return /^(\p{Lu}J|[^AEIOUY]{2}|(\p{Lu}\.)+\p{Lu}\.?)$/u.test(
    word.normalize('NFD'),
  );
}

export function isAboutClass(text: string): boolean {
  const words = plainWords(text);
  return (
    TITLE_STARTS.has(words[0]) ||
    words.some(word => TITLE_WORDS.has(word)) ||
    NAME_WORDS.has(words[0]) ||
    (PUPIL_WORDS.has(words[0]) && !ALSO_SURNAMES.has(words[0])) ||
    /\b(students|pupils|\d+ Schüler|CP|C[EM][12])\b/.test(text)
  );
}

/** The name's side of "Table 1: Sam" and of "Sam: 12". A bare "Dolphins:" has none. */
function withoutLabel(text: string): string {
  const [before, after] = text.split(':');
  if (after === undefined) {
    return text;
  }
  const isLabel =
    isAboutClass(before) ||
    !/\p{L}/u.test(before) ||
    !after.trim() ||
    (/^ ?\p{Lu}\p{L}/u.test(after) && !OTHER_CELLS.has(plainWords(after)[0]));
  return isLabel ? after : before;
}

/** Without remarks in brackets or after a dash, an address, or a closing "Grade 3". */
function withoutNotes(cell: string): string {
  const text = cell
    .replace(/^[a-z][.)] /, '')
    .replace(/\([^()]*\)|\[[^[\]]*\]|<[^<>]*>/g, ' ')
    .split(' ')
    .filter(word => word && !/@|:\/\//.test(word))
    .join(' ');
  return withoutLabel(text)
    .replace(/(\p{L}\.?) [-–—] .*/u, '$1')
    .replace(/^(\S+ \S.*)( \S+ \d\S?)$/, (whole, name, ending) =>
      isAboutClass(ending) ? name : whole,
    );
}

export function isTitle(cell: string): boolean {
  return isAboutClass(withoutNotes(cell));
}

/** The name in a cell, without numbering or notes. Empty if it holds none. */
export function nameIn(cell: string): string {
  if (cell.length > LONGEST_CELL) {
    return '';
  }
  const words = withoutNotes(cell)
    .replace(/^[^\p{L}\d]*((no|nr|n[°º])\.? ?)?\d+[^\p{L}\d]+/iu, '')
    .split(' ')
    .filter(word => !/\d/.test(word))
    .flatMap(word => /\p{L}(.*[\p{L}\p{M}])?\.?,?/u.exec(word)?.[0] ?? []);
  const name = words.join(' ').replace(/,$/, '');
  const plain = plainWords(name).join(' ');
  const isName =
    words.length <= MOST_WORDS &&
    !name.split(/[ ,]+/).filter(Boolean).every(isInitial) &&
    !OTHER_CELLS.has(plain) &&
    plain !== 'n a' &&
    !DATE.test(cell) &&
    !isTitle(cell);
  return isName ? name : '';
}

/** "SAM" and "sam" become "Sam". "McKenzie" and "AJ" stay as they are. */
function inUsualCase(word: string): string {
  const lower = word.toLowerCase();
  return word === lower || (isCapitals(word) && !isLetterName(word))
    ? lower.replace(/(^.['’]|^|-)\p{Ll}/gu, start => start.toUpperCase())
    : word;
}

/** From a cell that is known to hold a first name, which may be two words. */
export function fromParts(
  given: string,
  surname: string,
  source: string,
): ListedName {
  const words = given.split(' ');
  const firstName = words
    .filter(word => !isInitial(word))
    .map(word => (isLetterName(word) ? word : word.replace(/[.,]+$/, '')))
    .map((word, place) =>
      place > 0 &&
      PARTICLES.has(word.toLowerCase()) &&
      !/^\p{Lu}\p{Ll}/u.test(word)
        ? word.toLowerCase()
        : inUsualCase(word),
    )
    .join(' ');
  return {
    firstName,
    surname: surname || (words.filter(isInitial).at(-1) ?? ''),
    source,
  };
}

/** From a whole name, in which so many surnames are said to come first. */
export function fromWholeName(name: string, leadingSurnames = 0): ListedName {
  const [beforeComma, afterComma] = name.split(',').map(nameIn).filter(Boolean);
  if (afterComma) {
    return fromParts(afterComma, beforeComma, name);
  }
  const words = (beforeComma ?? name).split(' ');
  const full = words.filter(word => !isInitial(word));
  // French lists mark the surname with capitals: "DUPONT Marie".
  const unmarked = full.filter(word => !isCapitals(word) || isLetterName(word));
  const counted = full.filter(word => !PARTICLES.has(word.toLowerCase()));
  const isMarked = unmarked.length < full.length && /\p{Ll}/u.test(name);
  const given = isMarked
    ? unmarked.find(word => counted.includes(word))
    : leadingSurnames > 0
      ? (counted[leadingSurnames] ?? counted.at(-1))
      : undefined;
  const place = words.indexOf(given ?? full[0]);
  return fromParts(
    words[place],
    words.filter((_, at) => at !== place).join(' '),
    name,
  );
}
