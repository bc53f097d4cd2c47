import type {Level} from '../types/profile';

export const GRADES = [1, 2, 3, 4, 5, 6] as const;
export type Grade = (typeof GRADES)[number];

/** A preset leaves the multiple-choice lock as the adult set it. */
export type Preset = Required<Omit<Level, 'mcOnly'>>;

/** The Common Core fluency steps, as far as one range up to 1000 allows. */
export const GRADE_PRESETS: Record<Grade, Preset> = {
  // Sums within 20 and differences within 10.
  1: {
    skills: ['add', 'sub'],
    difficulty: 2,
    rangeMin: 0,
    rangeMax: 20,
    tables: [],
  },
  // Sums within 100.
  2: {
    skills: ['add', 'sub'],
    difficulty: 2,
    rangeMin: 0,
    rangeMax: 100,
    tables: [],
  },
  // Products and quotients within 100.
  3: {
    skills: ['mul', 'div'],
    difficulty: 4,
    rangeMin: 0,
    rangeMax: 120,
    tables: [2, 3, 4, 5, 6, 7, 8, 9, 10],
  },
  // Multi-digit sums and differences, with the tables kept up.
  4: {
    skills: ['add', 'sub', 'mul', 'div'],
    difficulty: 4,
    rangeMin: 0,
    rangeMax: 1000,
    tables: [2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12],
  },
  // Multi-digit products, and brackets.
  5: {
    skills: ['add', 'sub', 'mul', 'div'],
    difficulty: 5,
    rangeMin: 2,
    rangeMax: 200,
    tables: [],
  },
  // Multi-digit division.
  6: {
    skills: ['add', 'sub', 'mul', 'div'],
    difficulty: 5,
    rangeMin: 2,
    rangeMax: 1000,
    tables: [],
  },
};

/** Gentle enough that any child's first game ends with a sticker. */
export const DEFAULT_LEVEL: Level = {...GRADE_PRESETS[1], mcOnly: false};

/** The range tops that advice offers, since adults think in round numbers. */
export const ROUND_RANGE_TOPS = [10, 20, 30, 50, 100, 200, 500, 1000];
