import {MAX_TEXT_SCALE} from '../../config/tokens';

/** Below this, a broken word is easier to read than a whole one. */
const LEAST_FONT_SIZE = 11;

/** Fredoka's letters by width, in ems. The rest are as wide as an "a". */
const LETTER_WIDTHS: [RegExp, number][] = [
  [/[ijlI.,!’]/, 0.3],
  [/[frst]/, 0.45],
  [/[mwMQ]/, 0.82],
  [/W/, 0.96],
  [/[A-ZÀ-Þ]/, 0.73],
];
const USUAL_WIDTH = 0.57;

function widthOf(word: string): number {
  return [...word]
    .map(letter => LETTER_WIDTHS.find(([kind]) => kind.test(letter))?.[1])
    .reduce<number>((sum, width = USUAL_WIDTH) => sum + width, 0);
}

/** The size, and the most that the system may scale it, at which no word breaks. */
export function fitWords(
  text: string,
  fontSize: number,
  room: number,
): {fontSize: number; mostScale: number} {
  const largest = room / Math.max(...text.split(/[ -]/).map(widthOf));
  return {
    fontSize: Math.max(LEAST_FONT_SIZE, Math.min(fontSize, largest)),
    mostScale: Math.max(1, Math.min(MAX_TEXT_SCALE, largest / fontSize)),
  };
}
