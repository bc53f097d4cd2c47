import {fromParts, fromWholeName, nameIn, type ListedName} from './cells';
import {headingIn, type Heading} from './header';
import {lineOf} from './table';

/** How to read the rows under a header. Undefined if it points to no first names. */
export function readerUnder(
  header: readonly string[],
): ((row: readonly string[]) => ListedName[]) | undefined {
  const headings = header.map(headingIn);
  const columnsOf = (holds: Heading['holds']): number[] => {
    const first = headings.findIndex(heading => heading?.holds === holds);
    // A long class is often printed in two blocks, side by side.
    return header.flatMap((cell, column) =>
      cell === header[first] ? column : [],
    );
  };
  const nicknames = columnsOf('nickname');
  const firstNames = columnsOf('firstName');
  const names = columnsOf('name');
  const [given] = [firstNames, names, columnsOf('pupil'), nicknames].filter(
    columns => columns.length > 0,
  );
  if (!given) {
    return undefined;
  }
  // "Name" is the surname beside "Vorname", and the first name beside "Surname".
  const surnames = [
    ...columnsOf('surname'),
    ...(given === firstNames ? names : []),
  ];
  const isApart =
    given === firstNames || given === nicknames || surnames.length > 0;

  return row => {
    const cellAt = (column?: number) => nameIn(row[column ?? -1] ?? '');
    return given.flatMap((column, block) => {
      const name = cellAt(column);
      const surname = cellAt(surnames[block]);
      const nickname = cellAt(nicknames[block]);
      if (!name && !nickname) {
        return [];
      }
      // An unquoted "Lee, Sam" spills into the next cell.
      const spilt = row.length > header.length ? cellAt(column + 1) : '';
      const listed =
        isApart || !name
          ? fromParts(name, surname, `${name || nickname} ${surname}`.trim())
          : fromWholeName(
              lineOf([name, spilt]),
              headings[column]?.leadingSurnames,
            );
      return nickname
        ? fromParts(nickname, listed.surname, listed.source)
        : listed;
    });
  };
}
