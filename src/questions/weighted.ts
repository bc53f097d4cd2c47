import type {Random} from '../utils/random';

/** One of `items`, each as likely as its odds, which must be above 0. */
export function oneByOdds<T>(
  items: readonly T[],
  oddsOf: (item: T) => number,
  random: Random,
): T {
  const odds = items.map(oddsOf);
  let ticket = random() * odds.reduce((sum, each) => sum + each, 0);
  let index = 0;
  while (index < items.length - 1 && ticket >= odds[index]) {
    ticket -= odds[index++];
  }
  return items[index];
}
