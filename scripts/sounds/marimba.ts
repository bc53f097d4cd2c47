/** Enough for these soft tones, at half the size of CD audio. */
export const SAMPLE_RATE = 22_050;

export interface Strike {
  /** Semitones above middle C. */
  note: number;
  /** Seconds from the start of the sound. */
  at: number;
  /** Seconds until the bar is silent. */
  ring: number;
  /** From 0 to 1. */
  loudness: number;
}

/** A tuned bar's overtones lie near 4 and 10 times its pitch, and die sooner. */
const PARTIALS = [
  {ratio: 1, level: 1, damping: 5},
  {ratio: 3.98, level: 0.2, damping: 18},
  {ratio: 9.9, level: 0.04, damping: 45},
];

/** A yarn mallet: any faster and the start is heard as a click. */
const ATTACK_SECONDS = 0.004;

const MIDDLE_C_HZ = 261.63;

function sampleOf({note, at, ring, loudness}: Strike, time: number): number {
  const age = time - at;
  if (age < 0 || age >= ring) {
    return 0;
  }
  const pitch = MIDDLE_C_HZ * 2 ** (note / 12);
  const spent = age / ring;
  const envelope = Math.min(1, age / ATTACK_SECONDS) * (1 - spent ** 4);
  return PARTIALS.filter(({ratio}) => pitch * ratio < SAMPLE_RATE / 2).reduce(
    (sum, {ratio, level, damping}) =>
      sum +
      loudness *
        envelope *
        level *
        Math.exp(-damping * spent) *
        Math.sin(2 * Math.PI * pitch * ratio * age),
    0,
  );
}

export function perform(strikes: Strike[]): number[] {
  const seconds = Math.max(...strikes.map(({at, ring}) => at + ring));
  return Array.from({length: Math.ceil(seconds * SAMPLE_RATE)}, (_, index) =>
    strikes.reduce(
      (sum, strike) => sum + sampleOf(strike, index / SAMPLE_RATE),
      0,
    ),
  );
}
