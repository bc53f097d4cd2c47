import {COLORS} from '../../config/tokens';
import type {Mastery} from '../../questions';
import {dotPath, squarePath} from '../teaching/drawing';

interface MasteryLook {
  shape(x: number, y: number, radius: number): string;
  fill: string;
  stroke: string;
  ink: string;
}

/** Bare, ringed, boxed and solid: each can be told without its colour. */
export const MASTERY_LOOKS: Record<Mastery, MasteryLook> = {
  unseen: {
    shape: squarePath,
    fill: COLORS.paperShade,
    stroke: COLORS.paperShade,
    ink: COLORS.inkSoft,
  },
  learning: {
    shape: dotPath,
    fill: COLORS.sun,
    stroke: COLORS.amber,
    ink: COLORS.ink,
  },
  known: {
    shape: squarePath,
    fill: COLORS.mint,
    stroke: COLORS.leaf,
    ink: COLORS.ink,
  },
  fast: {
    shape: squarePath,
    fill: COLORS.leaf,
    stroke: COLORS.leaf,
    ink: COLORS.white,
  },
};
