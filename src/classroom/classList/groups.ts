import {isAboutClass, isTitle, nameIn} from './cells';
import {lineOf, widthOf} from './table';

/** Names that stand together, and so may be the parts of one child's name. */
export type Group = string[];

const NUMBERED = /^[#(]?\d+\b|^[-–•*·▪◦]/;
const NEXT_NUMBER = / \d+[.)] ?(?=\p{L})/u;
const AND = /(?:^| )(?:and|und|et|[&/]) /;

/** Fewer rows than this show no pattern. */
const PATTERN_ROWS = 3;

/** Titles above a list, between its parts, and totals below it. */
function titlesAmong(rows: readonly string[][]): string[][] {
  const worded = rows.filter(row =>
    isTitle(row.find(cell => /\p{L}/u.test(cell)) ?? ''),
  );
  // Such as "Teacher: Ann Okafor" and "Maple Street - Class 3B".
  const opening = rows.findIndex(
    row => widthOf(row) > 2 || !isAboutClass(lineOf(row).replace(/\(.*/, '')),
  );
  const isNumbered = (row: string[]) => NUMBERED.test(row.find(Boolean) ?? '');
  const isWide = (row: string[]) => widthOf(row) > 1;
  const aboveAll = (isListed: (row: string[]) => boolean): string[][] => {
    const start = rows.findIndex(isListed);
    const list = rows.slice(start).filter(row => !worded.includes(row));
    return list.length >= Math.max(PATTERN_ROWS, start + 1) &&
      list.every(isListed)
      ? rows.slice(0, start)
      : [];
  };
  return [
    // "Class 3B" at the start of most rows is a column, not a title.
    ...(worded.length * 2 <= rows.length ? worded : []),
    ...(opening * 2 <= rows.length ? rows.slice(0, Math.max(0, opening)) : []),
    ...aboveAll(isNumbered).filter(row => row[0] && !isWide(row)),
    ...aboveAll(isWide).filter(row => row.join('').includes(' ')),
  ];
}

/** Blanks the columns that repeat a few values, such as a team or a house. */
function withoutCategories(rows: readonly string[][]): string[][] {
  const width = Math.max(0, ...rows.map(row => row.length));
  const columns = Array.from({length: width}, (_, column) =>
    rows.map(row => row[column] && nameIn(row[column])).filter(Boolean),
  );
  const isCategory = columns.map(
    names => new Set(names).size * PATTERN_ROWS <= names.length,
  );
  const hasOthers = columns.some(
    (names, column) => names.length > 0 && !isCategory[column],
  );
  return rows.map(row =>
    row.filter((_, column) => !(hasOthers && isCategory[column])),
  );
}

function groupsInRow(row: readonly string[], isOnlyRow: boolean): Group[] {
  const cells = row
    // In a longer list, "y" is more likely to join two surnames.
    .map(cell => (isOnlyRow ? cell.replace(/ [ye] /, ' & ') : cell))
    .flatMap(cell => (isTitle(cell) ? [] : cell.split(NEXT_NUMBER)))
    .flatMap(cell => cell.split(AND))
    .map(cell =>
      cell
        .split(/[,;](?![^(]*\))/)
        .map(nameIn)
        .filter(Boolean),
    )
    .filter(names => names.length > 0);
  return cells.length === 0 || cells.some(names => names.length > 1)
    ? cells
    : [cells.flat()];
}

/** The groups in each row of a list that has no columns named. */
export function groupsIn(rows: readonly string[][]): Group[][] {
  const titles = new Set(titlesAmong(rows));
  const isOnlyRow = rows.length - titles.size === 1;
  return withoutCategories(rows.map(row => (titles.has(row) ? [] : row))).map(
    row => groupsInRow(row, isOnlyRow),
  );
}
