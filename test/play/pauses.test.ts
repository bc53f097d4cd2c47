import fc from 'fast-check';
import {POINTS_PER_ANSWER, POINTS_PER_CORRECT} from '../../src/config/scoring';
import {hasteAfter, pauseAfter} from '../../src/questions/pauses';
import {seededRandom} from '../../src/utils/random';
import {createStopwatch} from '../../src/utils/stopwatch';

function pausesFor(answers) {
  let haste = 0;
  return answers.map(answer => {
    haste = hasteAfter(haste, answer);
    return pauseAfter(answer.correct, haste);
  });
}

function pointsPerMinute(accuracy, ms) {
  const random = seededRandom(1);
  const answers = Array.from({length: 5000}, () => ({
    correct: random() < accuracy,
    ms,
  }));
  const right = answers.filter(({correct}) => correct).length;
  const time = pausesFor(answers).reduce((sum, pause) => sum + pause + ms, 0);
  return (
    (60_000 *
      (right * POINTS_PER_CORRECT + answers.length * POINTS_PER_ANSWER)) /
    time
  );
}

const hastyMiss = {correct: false, ms: 300};
const honestMiss = {correct: false, ms: 5000};

test('a child who tries sees each right fact for three seconds', () => {
  expect(pausesFor(Array(5).fill(honestMiss))).toEqual(Array(5).fill(3000));
});

test('repeated rapid misses wait longer, until the child takes time again', () => {
  expect(pausesFor([...Array(5).fill(hastyMiss), honestMiss])).toEqual([
    3000, 5000, 7000, 9000, 9000, 3000,
  ]);
});

test('a quick child with an odd slip is never slowed down', () => {
  const quick = {correct: true, ms: 900};
  expect(
    Math.max(...pausesFor([hastyMiss, quick, hastyMiss, quick, hastyMiss])),
  ).toBe(3000);
});

test('mashing pays less than thinking for ten seconds and missing one in four', () => {
  expect(pointsPerMinute(0.25, 200)).toBeLessThan(
    pointsPerMinute(0.75, 10_000),
  );
});

test('a stopwatch counts exactly the time for which it ran', () => {
  fc.assert(
    fc.property(fc.array(fc.tuple(fc.boolean(), fc.nat(100_000))), spells => {
      let now = 0;
      const clock = createStopwatch(() => now);
      for (const [running, ms] of spells) {
        clock.run(running);
        now += ms;
      }
      expect(clock.read()).toBe(
        spells.reduce((sum, [running, ms]) => sum + (running ? ms : 0), 0),
      );
      clock.reset();
      expect(clock.read()).toBe(0);
    }),
  );
});

test('a device clock that is set back gives no negative time', () => {
  let now = 5000;
  const clock = createStopwatch(() => now);
  clock.run(true);
  now = 1000;
  expect(clock.read()).toBe(0);
});
