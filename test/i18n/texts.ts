import {createTranslator} from '../../src/i18n';
import {LANGUAGES, type Language} from '../../src/types/preferences';

export const TRANSLATIONS = LANGUAGES.filter(language => language !== 'en');

export interface Text {
  /** As the code asks for it, with no plural suffix. */
  key: string;
  form?: string;
  words: string;
}

function flatten(node: string | object, path: string[]): Text[] {
  if (typeof node === 'string') {
    const [key, form] = path.join('.').split('_');
    return [{key, form, words: node}];
  }
  return Object.entries(node).flatMap(([name, child]) =>
    flatten(child, [...path, name]),
  );
}

/** What the app loads for a language. */
export function textsOf(language: Language): {
  texts: Text[];
  figures: Record<string, string>;
} {
  const {figures = {}, ...areas} = createTranslator(language).getResourceBundle(
    language,
    'translation',
  );
  return {texts: flatten(areas, []), figures};
}
