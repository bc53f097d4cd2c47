import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from './useServices';

/** Whether the device can speak the app's language offline, once that is known. */
export function useOfflineVoice(): boolean | undefined {
  const {speech} = useServices();
  const {language} = useTranslation().i18n;
  const [found, setFound] = useState<Record<string, boolean>>({});
  useEffect(() => {
    void speech
      .hasOfflineVoice(language)
      .then(has => setFound(known => ({...known, [language]: has})));
  }, [speech, language]);
  return found[language];
}
