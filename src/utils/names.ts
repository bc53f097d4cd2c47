import {countGraphemes} from 'unicode-segmenter/grapheme';
import * as v from 'valibot';
import {NAME_MAX_LENGTH} from '../config/limits';
import {NameSchema} from '../types/fields';

// Pasted text brings these along. Joiners stay: emoji and Persian need them.
const INVISIBLE =
  /[\p{Cc}\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060-\u2069]/gu;

const VISIBLE = /[\p{L}\p{N}\p{S}\p{P}]/u;

export function cleanName(typed: string): string {
  return typed
    .replace(/\s/g, ' ')
    .replace(INVISIBLE, '')
    .replace(/ +/g, ' ')
    .trim()
    .normalize('NFC');
}

export type NameFault = 'empty' | 'tooLong';

/** Counts characters as a reader does: an emoji or an accented letter is one. */
export function nameFault(typed: string): NameFault | undefined {
  const name = cleanName(typed);
  if (!VISIBLE.test(name)) {
    return 'empty';
  }
  return v.is(NameSchema, name) && countGraphemes(name) <= NAME_MAX_LENGTH
    ? undefined
    : 'tooLong';
}
