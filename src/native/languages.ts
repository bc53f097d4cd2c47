import {getLocales} from 'react-native-localize';

export function languages(): string[] {
  return getLocales().map(locale => locale.languageTag);
}
