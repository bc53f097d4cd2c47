import type {TFunction} from 'i18next';
import {NAME_MAX_LENGTH} from '../../config/limits';
import {nameFault} from '../../utils/names';

/** What is wrong with a typed name, if anything. */
export function nameMessage(t: TFunction, typed: string): string | undefined {
  const fault = nameFault(typed);
  return fault && t(`common.name.${fault}`, {max: NAME_MAX_LENGTH});
}
