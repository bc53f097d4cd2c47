import {readFileSync} from 'node:fs';
import {perform, SAMPLE_RATE} from '../../scripts/sounds/marimba';
import {SCORE} from '../../scripts/sounds/score';
import {SOUND_NAMES} from '../../src/services/device';

function recorded(name: string): number[] {
  const data = readFileSync(`assets/sounds/${name}.wav`).subarray(44);
  return Array.from(
    {length: data.length / 2},
    (_, index) => data.readInt16LE(index * 2) / 0x7fff,
  );
}

const peak = (samples: number[]) =>
  samples.reduce((most, sample) => Math.max(most, Math.abs(sample)), 0);

/** Counts waves once the knock and the overtones have died away. */
function pitch(samples: number[]): number {
  const tail = samples.slice(0.1 * SAMPLE_RATE, 0.4 * SAMPLE_RATE);
  return (
    tail.filter((sample, at) => sample < 0 && tail[at + 1] >= 0).length / 0.3
  );
}

it.each(SOUND_NAMES)('%s is current, short, soft and free of clicks', name => {
  const samples = recorded(name);
  const scored = perform(SCORE[name]);
  expect(samples).toHaveLength(scored.length);
  expect(peak(samples.map((sample, at) => sample - scored[at]))).toBeLessThan(
    1e-4,
  );
  expect(samples.length / SAMPLE_RATE).toBeLessThan(2);
  expect(peak(samples)).toBeGreaterThan(0.05);
  expect(peak(samples)).toBeLessThan(0.7);
  expect(peak([samples[0], ...samples.slice(-10)])).toBeLessThan(1e-3);
});

it('climbs a major scale with the seven pieces', () => {
  const pitches = [1, 2, 3, 4, 5, 6, 7].map(n => pitch(recorded(`snap${n}`)));
  expect(
    pitches.map(hertz => Math.round(12 * Math.log2(hertz / pitches[0]))),
  ).toEqual([0, 2, 4, 5, 7, 9, 11]);
});

it('is quieter about a miss than about a right answer', () => {
  expect(peak(recorded('miss'))).toBeLessThan(peak(recorded('right')));
});
