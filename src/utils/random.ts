/* eslint-disable no-bitwise */

/** Like `Math.random`: from 0 up to, but not including, 1. */
export type Random = () => number;

/** A Weyl sequence through an integer hash, so near seeds give unlike runs. */
export function seededRandom(seed: number): Random {
  let state = seed | 0;
  return () => {
    state = (state + 0x9e3779b9) | 0;
    let mixed = Math.imul(state ^ (state >>> 16), 0x21f0aaad);
    mixed = Math.imul(mixed ^ (mixed >>> 15), 0x735a2d97);
    return ((mixed ^ (mixed >>> 15)) >>> 0) / 2 ** 32;
  };
}

/** Both ends are included. */
export function wholeBetween(min: number, max: number, random: Random): number {
  return min + Math.floor(random() * (max - min + 1));
}

export function oneOf<T>(items: readonly T[], random: Random): T {
  return items[wholeBetween(0, items.length - 1, random)];
}

export function shuffled<T>(items: readonly T[], random: Random): T[] {
  const result = [...items];
  for (let last = result.length - 1; last > 0; last--) {
    const other = wholeBetween(0, last, random);
    [result[last], result[other]] = [result[other], result[last]];
  }
  return result;
}
