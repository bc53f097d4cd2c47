import type {PieceKind} from '../types/tangram';

/** Every scene is deep and dark: white text on the scene, ink on paper. */
export const COLORS = {
  white: '#FFFFFF',
  /** Second-rank text on a scene or on glass. */
  mist: '#F1EEFF',
  ink: '#241B4D',
  /** Second-rank text on paper. */
  inkSoft: '#5A5283',
  paper: '#FFF9EE',
  paperShade: '#F1E7D4',
  paperEdge: '#D5C5A5',
  glass: 'rgba(26, 17, 72, 0.9)',
  glassEdge: 'rgba(255, 255, 255, 0.2)',
  night: '#140E38',
  /** The launch screen's colour. */
  dusk: '#2B1B72',
  scrim: 'rgba(10, 6, 32, 0.72)',
  sun: '#FFC83D',
  mint: '#5FE0A8',
  sky: '#6CCBFF',
  coral: '#FF9482',
  lilac: '#C6A8FF',
  /** The deep tones are for text and marks on paper. */
  violet: '#5B34C9',
  leaf: '#0F7048',
  ocean: '#0B62AD',
  berry: '#BA2548',
  amber: '#94500A',
} as const;

export const PIECE_COLORS: Record<PieceKind, string> = {
  bigTri: '#FF6B57',
  medTri: '#38B6FF',
  smallTri: '#A879FF',
  square: '#FFC83D',
  parallelogram: '#35D399',
};

export const SPACE = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32} as const;

export const RADIUS = {sm: 10, md: 16, lg: 24, pill: 999} as const;

/** The least width and height of anything that can be touched. */
export const TOUCH_SIZE = 48;

/** Each is both the file's name (Android) and its PostScript name (iOS). */
export const FONTS = {
  regular: 'Fredoka-Medium',
  bold: 'Fredoka-SemiBold',
} as const;

export const TYPE = {
  hero: {fontFamily: FONTS.bold, fontSize: 36},
  title: {fontFamily: FONTS.bold, fontSize: 24},
  heading: {fontFamily: FONTS.bold, fontSize: 19},
  strong: {fontFamily: FONTS.bold, fontSize: 16},
  body: {fontFamily: FONTS.regular, fontSize: 16},
  caption: {fontFamily: FONTS.regular, fontSize: 14},
} as const;

/** Past this, the game no longer fits a small phone without scrolling. */
export const MAX_TEXT_SCALE = 1.3;
