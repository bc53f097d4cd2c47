import {useTranslation} from 'react-i18next';

function formatsFor(language: string) {
  const dates = (options: Intl.DateTimeFormatOptions) =>
    new Intl.DateTimeFormat(language, options);
  return {
    number: new Intl.NumberFormat(language),
    percent: new Intl.NumberFormat(language, {style: 'percent'}),
    weekday: dates({weekday: 'short'}),
    date: dates({month: 'short', day: 'numeric'}),
    longDate: dates({weekday: 'long', month: 'long', day: 'numeric'}),
    dateAndTime: dates({
      month: 'short',
      day: 'numeric',
      hour: 'numeric',
      minute: '2-digit',
    }),
  };
}

export type Formats = ReturnType<typeof formatsFor>;

/** Kept, because making a formatter costs far more than using one. */
const byLanguage: Record<string, Formats> = {};

/** Number and date formats in the app's language. */
export function useFormats(): Formats {
  const {language} = useTranslation().i18n;
  byLanguage[language] ??= formatsFor(language);
  return byLanguage[language];
}
