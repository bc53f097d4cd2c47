import {
  HASTE_STEP_MS,
  HASTE_STEPS,
  HASTY_MS,
  MISS_PAUSE_MS,
  RIGHT_PAUSE_MS,
} from '../config/timing';
import type {QuestionLog} from '../types/question';

/**
 * The run of hasty misses after one more answer. Taking time ends the run. A
 * quick right answer may be luck, so it only shortens it.
 */
export function hasteAfter(
  haste: number,
  {correct, ms}: Pick<QuestionLog, 'correct' | 'ms'>,
): number {
  if (ms >= HASTY_MS) {
    return 0;
  }
  return correct
    ? Math.max(0, haste - 1)
    : Math.min(haste + 1, HASTE_STEPS + 1);
}

/** How long a result shows before the next question, in milliseconds. */
export function pauseAfter(correct: boolean, haste: number): number {
  return correct
    ? RIGHT_PAUSE_MS
    : MISS_PAUSE_MS + Math.max(0, haste - 1) * HASTE_STEP_MS;
}
