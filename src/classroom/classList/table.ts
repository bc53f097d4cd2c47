import Papa from 'papaparse';
import {cleanName} from '../../utils/names';

/**
 * In order of trust: a comma may sit inside one cell, as in "Lee, Sam". Papa's
 * own guess needs rows of equal length, which a pasted list seldom has.
 */
const DELIMITERS = ['\t', ';', '|', ','];

/** Columns lined up with spaces, as text copied from a PDF has them. */
const GUTTER = / {3,}/g;

/** The most trusted one that is in general use, and not just in somebody's remark. */
function delimiterOf(text: string): string | undefined {
  const lines = text.split('\n');
  const uses = DELIMITERS.map(
    delimiter =>
      lines.filter(
        line => line.split(delimiter).filter(cell => cell.trim()).length > 1,
      ).length,
  );
  return DELIMITERS.find((_, at) => uses[at] * 2 > Math.max(...uses));
}

/** A lone cell may hold a whole list. Beside others, its further lines are remarks. */
function withoutLineBreaks(row: string[]): string[][] {
  return row.length === 1
    ? row[0].split('\n').map(line => [line])
    : [row.map(cell => cell.trim().replace(/, ?\n/g, ', ').split('\n')[0])];
}

/** Pasted text as rows of cells, without the empty rows. */
export function rowsIn(pasted: string): string[][] {
  const lines = pasted
    .replace(/\r\n?|[\v\f\u0085\u2028\u2029]/g, '\n')
    .replace(/^\uFEFF?"?sep=.+\n/i, '')
    .replace(/^```.*/gm, '')
    .replace(/[，、،]/g, ',')
    // A comma inside a remark separates nothing.
    .replace(/\([^()\n\t]*\)/g, remark => remark.replace(/[,;]/g, ''));
  const found = delimiterOf(lines);
  const text = found ? lines : lines.replace(/^ +/gm, '').replace(GUTTER, '\t');
  const parse = (input: string) =>
    Papa.parse<string[]>(input, {delimiter: found ?? '\t', newline: '\n'});
  const quoted = parse(text);
  // One stray quotation mark would swallow every name after it.
  const {data} =
    quoted.errors.length > 0 ? parse(text.replace(/"/g, '')) : quoted;
  return data
    .flatMap(withoutLineBreaks)
    .map(row => row.map(cleanName))
    .filter(row => row.some(Boolean));
}

/** A row as the preview quotes it. */
export function lineOf(row: readonly string[]): string {
  return row.filter(Boolean).join(', ');
}

export function widthOf(row: readonly string[]): number {
  return row.filter(Boolean).length;
}
