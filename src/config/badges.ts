/** What a badge counts. None of them compares one child with another. */
export type BadgeMeasure =
  | 'figures'
  | 'correct'
  | 'days'
  | 'run'
  | 'known'
  | 'fast'
  | 'mended'
  | 'together';

/**
 * Paced for a twelve-week term of two games a school day: a few come in the
 * first week, the last near its end. The ids are stored, so they never change.
 */
export const BADGES = [
  {id: 'figures1', measure: 'figures', target: 1},
  {id: 'figures5', measure: 'figures', target: 5},
  {id: 'figures20', measure: 'figures', target: 20},
  {id: 'figures50', measure: 'figures', target: 50},
  {id: 'figures100', measure: 'figures', target: 100},
  {id: 'correct25', measure: 'correct', target: 25},
  {id: 'correct100', measure: 'correct', target: 100},
  {id: 'correct300', measure: 'correct', target: 300},
  {id: 'correct750', measure: 'correct', target: 750},
  {id: 'days3', measure: 'days', target: 3},
  {id: 'days15', measure: 'days', target: 15},
  {id: 'days40', measure: 'days', target: 40},
  {id: 'run10', measure: 'run', target: 10},
  {id: 'run30', measure: 'run', target: 30},
  {id: 'known15', measure: 'known', target: 15},
  {id: 'known60', measure: 'known', target: 60},
  {id: 'fast25', measure: 'fast', target: 25},
  {id: 'mended3', measure: 'mended', target: 3},
  {id: 'mended30', measure: 'mended', target: 30},
  {id: 'together3', measure: 'together', target: 3},
] as const satisfies readonly {
  id: string;
  measure: BadgeMeasure;
  target: number;
}[];

export type Badge = (typeof BADGES)[number];
