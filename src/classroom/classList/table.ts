import Papa from 'papaparse';
import {cleanName} from '../../utils/names';

/**
 * In order of trust: a comma may sit inside one cell, as in "Lee, Sam". Papa's
 * own guess needs rows of equal length, which a pasted list seldom has.
 */
const DELIMITERS = ['\t', ';', '|', ','];

/** Columns lined up with spaces, as text copied from a PDF has them. */
const GUTTER = / {3,}/g;

function separates(text: string, delimiter: string): boolean {
  return text
    .split('\n')
    .some(line => line.split(delimiter).filter(cell => cell.trim()).length > 1);
}

/** Pasted text as rows of cells, without the empty rows. */
export function rowsIn(pasted: string): string[][] {
  const lines = pasted
    .replace(/\r\n?|[\v\f\u0085\u2028\u2029]/g, '\n')
    .replace(/^\uFEFF?"?sep=.+\n/i, '')
    .replace(/[，、،]/g, ',')
    // A comma inside a remark separates nothing.
    .replace(/\([^()\n\t]*\)/g, remark => remark.replace(/[,;]/g, ''));
  const found = DELIMITERS.find(each => separates(lines, each));
  const text = found ? lines : lines.replace(/^ +/gm, '').replace(GUTTER, '\t');
  const parse = (input: string) =>
    Papa.parse<string[]>(input, {delimiter: found ?? '\t', newline: '\n'});
  const quoted = parse(text);
  // One stray quotation mark would swallow every name after it.
  const {data} =
    quoted.errors.length > 0 ? parse(text.replace(/"/g, '')) : quoted;
  return data.map(row => row.map(cleanName)).filter(row => row.some(Boolean));
}

/** A row as the preview quotes it. */
export function lineOf(row: readonly string[]): string {
  return row.filter(Boolean).join(', ');
}

export function widthOf(row: readonly string[]): number {
  return row.filter(Boolean).length;
}
