import type {SoundName} from '../../src/services/device';
import type {Strike} from './marimba';

// All in C major, so two children's sounds never clash.
const [G3, E4, G4, C5, D5, E5, F5, G5, A5, B5, C6, E6, G6] = [
  -5, 4, 7, 12, 14, 16, 17, 19, 21, 23, 24, 28, 31,
];

function run(
  notes: number[],
  {at = 0, gap = 0, ring = 0.4, loudness = 0.3},
): Strike[] {
  return notes.map((note, index) => ({
    note,
    at: at + index * gap,
    ring,
    loudness,
  }));
}

/** A wooden knock under the note, like a piece being set down. */
const snap = (note: number): Strike[] => [
  ...run([G3], {ring: 0.06, loudness: 0.16}),
  ...run([note], {ring: 0.5, loudness: 0.38}),
];

export const SCORE: Record<SoundName, Strike[]> = {
  tap: run([G5], {ring: 0.07, loudness: 0.14}),
  turn: run([D5, G5], {gap: 0.035, ring: 0.07, loudness: 0.14}),
  right: run([G5, C6], {gap: 0.085}),
  // Low, quiet and rising, like "hmm?". A falling one would sound like "no".
  miss: run([E4, G4], {gap: 0.15, loudness: 0.2}),
  gift: run([E5, A5, G5, C6], {gap: 0.07, loudness: 0.25}),
  badge: run([G5, C6, E6, G6], {gap: 0.09, ring: 0.7, loudness: 0.22}),
  snap1: snap(C5),
  snap2: snap(D5),
  snap3: snap(E5),
  snap4: snap(F5),
  snap5: snap(G5),
  snap6: snap(A5),
  snap7: snap(B5),
  // The seventh piece leaves the scale one step short, and this completes it.
  solved: [
    ...run([C6, G5, E5, G5, C6], {at: 0.12, gap: 0.1, loudness: 0.27}),
    ...run([C5, G5, C6, E6], {at: 0.68, gap: 0.02, ring: 1, loudness: 0.18}),
  ],
};
