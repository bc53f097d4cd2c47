import 'intl-pluralrules';
import {createInstance, type i18n} from 'i18next';
import {LANGUAGES, type Language, type Preferences} from '../types/preferences';
import {en} from './locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

export function chooseLanguage(
  preference: Preferences['language'],
  deviceTags: string[],
): Language {
  if (preference !== 'system') {
    return preference;
  }
  const spoken = deviceTags.flatMap(tag =>
    LANGUAGES.filter(language => language === tag.split('-')[0]),
  );
  return spoken[0] ?? 'en';
}

export function createTranslator(language: Language): i18n {
  const translator = createInstance();
  void translator.init({
    lng: language,
    fallbackLng: 'en',
    resources: {en: {translation: en}},
    initAsync: false,
    // React never reads text as markup, so a name such as O'Neil stays as typed.
    interpolation: {escapeValue: false},
  });
  return translator;
}
