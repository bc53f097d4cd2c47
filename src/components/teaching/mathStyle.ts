import type {TextStyle} from 'react-native';
import {COLORS, FONTS} from '../../config/tokens';

/** A number has one colour in the sentence and in the picture below it. */
export const MATH_COLORS = {
  operandA: COLORS.ocean,
  operandB: COLORS.amber,
  answer: COLORS.leaf,
} as const;

/** Fredoka SemiBold's advances, rounded up. Other digits and signs are less. */
const NARROW_EMS: Record<string, number> = {
  '1': 0.39,
  '(': 0.37,
  ')': 0.37,
  ' ': 0.25,
};
const WIDEST_EM = 0.58;

/** The width of written math at a font size of 1, known before it is drawn. */
export function emWidth(text: string): number {
  return [...text].reduce(
    (width, glyph) => width + (NARROW_EMS[glyph] ?? WIDEST_EM),
    0,
  );
}

/** Fredoka's signs are small and low, and at a glance its ÷ passes for +. */
export function signStyle(fontSize: number): TextStyle {
  return {
    fontFamily: FONTS.regular,
    fontSize,
    transform: [{translateY: -0.1 * fontSize}, {scale: 1.3}],
  };
}
