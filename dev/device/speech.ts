import type {Speech} from '../../src/services/device';

/** Browsers list their voices late, and never say so when there are none. */
const VOICE_LIST_WAIT_MS = 1000;

function localVoice(language: string): SpeechSynthesisVoice | undefined {
  const wanted = new Intl.Locale(language).language;
  return speechSynthesis
    .getVoices()
    .find(voice => voice.localService && voice.lang.startsWith(wanted));
}

export const browserSpeech: Speech = {
  async hasOfflineVoice(language) {
    if (speechSynthesis.getVoices().length === 0) {
      await new Promise(listed => {
        speechSynthesis.addEventListener('voiceschanged', listed, {once: true});
        setTimeout(listed, VOICE_LIST_WAIT_MS);
      });
    }
    return localVoice(language) !== undefined;
  },
  speak(text, language) {
    speechSynthesis.cancel();
    const voice = localVoice(language);
    if (voice) {
      const utterance = new SpeechSynthesisUtterance(text);
      utterance.voice = voice;
      speechSynthesis.speak(utterance);
    }
  },
  stop: () => speechSynthesis.cancel(),
};
