import type {GameRecord} from '../types/game';

/** A game's line in its month's row. Lines sort by time. */
export function indexLineOf({game}: GameRecord): string {
  return `${game.startedAt}/${game.id}`;
}

export function monthOf(indexLine: string): string {
  return indexLine.slice(0, 'YYYY-MM'.length);
}

export function gameIdOf(indexLine: string): string {
  return indexLine.split('/')[1];
}

export function newestFirst(texts: Iterable<string>): string[] {
  return [...new Set(texts)].sort().reverse();
}
