import 'intl-pluralrules';
import {createInstance, type i18n, type ResourceLanguage} from 'i18next';
import {LANGUAGES, type Language, type Preferences} from '../types/preferences';
import {de} from './locales/de';
import {en} from './locales/en';
import {es} from './locales/es';
import {fr} from './locales/fr';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

const RESOURCES: Record<Language, ResourceLanguage> = {
  en: {translation: en},
  es: {translation: es},
  de: {translation: de},
  fr: {translation: fr},
};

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
    resources: RESOURCES,
    initAsync: false,
    // React never reads text as markup, so a name such as O'Neil stays as typed.
    interpolation: {escapeValue: false},
  });
  return translator;
}
