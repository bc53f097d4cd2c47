import type {TFunction} from 'i18next';
import type {Attempt} from '../../classroom/rows';
import type {Activity} from '../../services/classroom';

/** Such as "10 questions, numbers 1 to 12". */
export function activityScope(t: TFunction, activity: Activity): string {
  const {questionCount: count, rangeMin: min, rangeMax: max} = activity;
  return t('adults.activity.scope', {count, min, max});
}

/** Such as "4 of 10". */
export function attemptProgress(
  t: TFunction,
  {answered, questionCount}: Attempt,
): string {
  return t('adults.activity.progress', {answered, total: questionCount});
}

export function attemptResult(
  t: TFunction,
  {correct, answered}: Attempt,
): string {
  return t('adults.activity.right', {count: correct, answered});
}
