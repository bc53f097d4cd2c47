import {CLASS_LIST_LIMITS} from '../../config/classroom';
import {fromParts, fromWholeName, type ListedName} from './cells';
import {readerUnder} from './columns';
import {groupsIn, type Group} from './groups';
import {findHeader, headingIn, isHeaderRow, type Heading} from './header';
import {lineOf, rowsIn, widthOf} from './table';

/** Each name in a line is a child, or the line is one child with the first name at this place. */
export type Reading = 'each' | number;

export type ClassList =
  | {status: 'refused'; reason: 'tooLong' | 'tooMany' | 'noNames' | 'garbled'}
  /** A line such as `example` could be one child or several. */
  | {status: 'unclear'; example: string[]}
  | {
      status: 'read';
      names: ListedName[];
      /** Lines that gave no name, for the teacher to check. */
      skipped: string[];
      /** Set where the result depends on the reading given. */
      example?: string[];
    };

/** Surname, second surname, first name and middle name. More make a list. */
const MOST_NAME_PARTS = 4;

/** Fifty columns for each pupil. A larger table is refused unread. */
const MOST_CELLS = CLASS_LIST_LIMITS.pupils * 50;

/** What is left of an accent after a file was opened in the wrong encoding. */
const GARBLED = /\uFFFD|Ã[\u00A0-\u00BF]/;

function unclearGroup(groups: readonly Group[]): Group | undefined {
  const several = groups.filter(group => group.length > 1);
  const isPlainList =
    several.some(group => group.length > MOST_NAME_PARTS) ||
    (several.length === 1 && several[0].length > 2);
  return isPlainList ? undefined : several[0];
}

function namesInGroup(
  group: Group,
  reading: Reading,
  heading?: Heading,
): ListedName[] {
  if (reading === 'each' || group.length === 1) {
    return group.map(name =>
      heading?.holds === 'firstName' || heading?.holds === 'nickname'
        ? fromParts(name, '', name)
        : fromWholeName(name, heading?.leadingSurnames),
    );
  }
  const place = Math.min(reading, group.length - 1);
  return [fromParts(group[place], group[place === 0 ? 1 : 0], lineOf(group))];
}

/** The names in each row, and an example where they depend on the reading. */
function readRows(
  rows: string[][],
  header: readonly string[],
  reading: Reading,
): {names: ListedName[][]; example?: Group} {
  const readRow = widthOf(header) > 1 && readerUnder(header);
  if (readRow) {
    return {names: rows.map(readRow)};
  }
  const headings = header.map(headingIn);
  const groups = groupsIn(
    rows.map(row =>
      row.filter((_, column) => headings[column]?.holds !== 'surname'),
    ),
  );
  const heading = headings.find(Boolean);
  // "Apellidos y nombre" says how to read "García López, Sam".
  const headed =
    heading?.leadingSurnames === undefined
      ? undefined
      : Math.min(1, heading.leadingSurnames);
  const example =
    headed === undefined ? unclearGroup(groups.flat()) : undefined;
  const settled = headed ?? (example ? reading : 'each');
  const names = groups.map(row =>
    row.flatMap(group => namesInGroup(group, settled, heading)),
  );
  return {names, example};
}

/** Finds the pupils' first names in whatever a teacher has pasted. */
export function readClassList(pasted: string, reading?: Reading): ClassList {
  if (pasted.length > CLASS_LIST_LIMITS.characters) {
    return {status: 'refused', reason: 'tooLong'};
  }
  if (GARBLED.test(pasted)) {
    return {status: 'refused', reason: 'garbled'};
  }
  const rows = rowsIn(pasted);
  if (rows.some(row => row.length * rows.length > MOST_CELLS)) {
    return {status: 'refused', reason: 'tooMany'};
  }
  const header = findHeader(rows) ?? [];
  const start = Math.max(0, rows.indexOf(header));
  const body = rows.slice(start).filter(row => !isHeaderRow(row, header));
  const {names: byRow, example} = readRows(body, header, reading ?? 'each');
  if (example && reading === undefined) {
    return {status: 'unclear', example};
  }
  const names = byRow.flat();
  if (names.length === 0 || names.length > CLASS_LIST_LIMITS.pupils) {
    return {
      status: 'refused',
      reason: names.length > 0 ? 'tooMany' : 'noNames',
    };
  }
  const skipped = [
    ...rows.slice(0, start),
    ...body.filter((_, at) => byRow[at].length === 0),
  ]
    .map(lineOf)
    .filter(line => /\p{L}/u.test(line));
  return {status: 'read', names, skipped, example};
}
