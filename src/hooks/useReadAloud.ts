import {useCallback, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from './useServices';

/** Speaks each new text, and falls silent on leaving. The result says it again. */
export function useReadAloud(text: string | undefined): () => void {
  const {speech} = useServices();
  const {language} = useTranslation().i18n;
  const speak = useCallback(() => {
    if (text) {
      speech.speak(text, language);
    }
  }, [speech, text, language]);
  useEffect(speak, [speak]);
  useEffect(() => () => speech.stop(), [speech]);
  return speak;
}
