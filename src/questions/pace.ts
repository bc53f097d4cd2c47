import {
  KEY_PRESS_MS,
  LARGE_DIGIT_MS,
  QUICK_MS,
  SLOW_MS,
} from '../config/questions';
import type {QuestionLog} from '../types/question';
import {blankValue} from './facts';
import {isOnGrid} from './marks';

export type Pace = 'quick' | 'steady' | 'slow';

/** How fast an answer came, allowing for typing, large numbers and brackets. */
export function paceOf(log: QuestionLog): Pace {
  const keys = log.format === 'sentence' ? `${blankValue(log)}`.length : 0;
  const largeDigits = isOnGrid(log)
    ? 0
    : `${log.operandA}${log.operandB}`.length - 2;
  const steps = log.firstStep ? 2 : 1;
  const thinking =
    (log.ms - keys * KEY_PRESS_MS) / steps - largeDigits * LARGE_DIGIT_MS;
  if (thinking <= QUICK_MS) {
    return 'quick';
  }
  return thinking <= SLOW_MS ? 'steady' : 'slow';
}
