import {parseArgs} from 'node:util';
import {MAX_TEXT_SCALE} from '../../src/config/tokens';
import {LANGUAGES} from '../../src/types/preferences';
import {SIZES} from '../../test/e2e/support/device';
import {
  LONGEST_LANGUAGE,
  type Look,
  type SizeName,
} from '../../test/e2e/support/looks';
import {TOUR} from '../../test/e2e/support/tour';

const LEGS = Object.keys(TOUR);
const SIZE_NAMES = Object.keys(SIZES) as SizeName[];

export const USAGE = `Usage: npm run screens -- [leg]... [option]...

Legs: ${LEGS.join(', ')} (default: all)

  --size A,B       ${SIZE_NAMES.join(', ')} (default: all)
  --language A,B   ${LANGUAGES.join(', ')} (default: en and the longest, ${LONGEST_LANGUAGE})
  --large-text     text at ${MAX_TEXT_SCALE}×
  --notches        notches and system bars
  --keyboard       forms also with the room that a keyboard leaves
  --high-contrast
  --left-handed`;

export interface Options {
  legs: string[];
  looks: Look[];
  settings: string[];
}

function among<Name extends string>(
  known: readonly Name[],
  asked: readonly string[],
): Name[] {
  const unknown = asked.find(name => !known.includes(name as Name));
  if (unknown !== undefined) {
    throw new Error(`"${unknown}" is not one of ${known.join(', ')}.`);
  }
  return known.filter(name => asked.includes(name));
}

/** Throws, with the reason, on anything it does not know. */
export function readOptions(args: string[]): Options {
  const flag = {type: 'boolean'} as const;
  const {values, positionals} = parseArgs({
    args,
    allowPositionals: true,
    options: {
      size: {type: 'string', default: SIZE_NAMES.join()},
      language: {type: 'string', default: `en,${LONGEST_LANGUAGE}`},
      'large-text': flag,
      notches: flag,
      keyboard: flag,
      'high-contrast': flag,
      'left-handed': flag,
    },
  });
  const looks = among(SIZE_NAMES, values.size.split(',')).flatMap(size =>
    among(LANGUAGES, values.language.split(',')).map(language => ({
      size,
      language,
      textScale: values['large-text'] ? MAX_TEXT_SCALE : 1,
      notches: values.notches,
    })),
  );
  return {
    legs: positionals.length > 0 ? among(LEGS, positionals) : LEGS,
    looks: values.keyboard
      ? [...looks, ...looks.map(look => ({...look, keyboard: true}))]
      : looks,
    settings: [
      ...(values['high-contrast'] ? ['High contrast'] : []),
      ...(values['left-handed'] ? ['Left-handed'] : []),
    ],
  };
}
