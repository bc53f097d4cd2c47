import {useTranslation} from 'react-i18next';

/** A stamp as a date and time in the app's language. */
export function useMomentText(): (stamp: string) => string {
  const {language} = useTranslation().i18n;
  return stamp =>
    new Date(stamp).toLocaleString(language, {
      year: 'numeric',
      month: 'short',
      day: 'numeric',
      hour: 'numeric',
      minute: '2-digit',
    });
}
