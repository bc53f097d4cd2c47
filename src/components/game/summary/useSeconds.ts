import {useTranslation} from 'react-i18next';

/** Milliseconds as "2.4 s", with the language's own decimal sign. */
export function useSeconds(): (ms: number) => string {
  const {t} = useTranslation();
  return ms => t('game.summary.seconds', {seconds: Math.round(ms / 100) / 10});
}
