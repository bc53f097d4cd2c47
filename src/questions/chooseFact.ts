import {
  REVIEW_CHANCE,
  REVIEW_GAPS,
  STILL_WRONG_ODDS,
  TRIVIAL_SHARE,
} from '../config/questions';
import type {Fact} from '../types/question';
import {type Random, wholeBetween} from '../utils/random';
import type {Band} from './band';
import {bareFact, sameFact, turnedAround} from './facts';
import {markOf} from './marks';
import type {QuestionMemory, ShakyFact} from './memory';
import {factAt, factsWithin, type Pool, poolSize} from './pool';
import {oneByOdds} from './weighted';

/** Draws before appeal is ignored; even a band of fast facts needs about 5. */
const DRAWS = 24;

export function isResting(memory: QuestionMemory, fact: Fact): boolean {
  return memory.recent.some(recent => sameFact(recent, fact));
}

function isDue({asked}: QuestionMemory, {seen, streak}: ShakyFact): boolean {
  return asked - seen >= REVIEW_GAPS[Math.min(streak, REVIEW_GAPS.length - 1)];
}

function reviewChance({misses, streak}: ShakyFact): number {
  if (misses === 0) {
    return REVIEW_CHANCE.slow;
  }
  return misses === 1 && streak === 0
    ? REVIEW_CHANCE.firstMiss
    : REVIEW_CHANCE.missed;
}

function factToReview(
  pool: Pool,
  memory: QuestionMemory,
  random: Random,
): Fact | undefined {
  const due = factsWithin(
    pool,
    memory.shaky.filter(fact => isDue(memory, fact)),
  );
  const chance = Math.max(0, ...due.map(reviewChance));
  if (random() >= chance) {
    return undefined;
  }
  const pressing = due.filter(fact => reviewChance(fact) === chance);
  return bareFact(
    oneByOdds(
      pressing,
      ({streak}) => (streak === 0 ? STILL_WRONG_ODDS : 1),
      random,
    ),
  );
}

/** Favours facts that are new or not yet fluent. */
function drawFact(
  pool: Pool,
  memory: QuestionMemory,
  random: Random,
): Fact | undefined {
  const size = poolSize(pool);
  for (let draw = 0; draw < DRAWS; draw++) {
    const fact = factAt(pool, wholeBetween(0, size - 1, random));
    if (
      !isResting(memory, fact) &&
      random() < markOf(memory.marks[fact.skill], fact).appeal
    ) {
      // A times table's row has the table second; it is asked both ways.
      return random() < 0.5 ? fact : turnedAround(fact);
    }
  }
  return undefined;
}

/** For a band so small that all of it is resting: any fact but the last. */
function anyOtherFact(
  pool: Pool,
  memory: QuestionMemory,
  random: Random,
): Fact {
  const size = poolSize(pool);
  const start = wholeBetween(0, size - 1, random);
  // A pool holds a fact twice at most, once each way round.
  const run = Array.from({length: 2 * memory.recent.length + 1}, (_, step) =>
    factAt(pool, (start + step) % size),
  );
  return (
    run.find(fact => !isResting(memory, fact)) ??
    run.filter(fact => !sameFact(fact, memory.recent[0]))[0]
  );
}

function trivialFact(
  {main, trivial}: Band,
  memory: QuestionMemory,
  random: Random,
): Fact | undefined {
  // Reviews pass through this gate too, so no run of misses can lift the cap.
  const ticket = random();
  if (ticket >= TRIVIAL_SHARE) {
    return undefined;
  }
  const naturalShare = poolSize(trivial) / (poolSize(trivial) + poolSize(main));
  return (
    factToReview(trivial, memory, random) ??
    (ticket < naturalShare ? drawFact(trivial, memory, random) : undefined)
  );
}

export function chooseFact(
  band: Band,
  memory: QuestionMemory,
  random: Random,
): Fact {
  return (
    trivialFact(band, memory, random) ??
    factToReview(band.main, memory, random) ??
    drawFact(band.main, memory, random) ??
    anyOtherFact(band.main, memory, random)
  );
}
