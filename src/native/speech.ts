import Tts, {type Voice} from '@iternio/react-native-tts';
import type {Speech} from '../services/device';

const baseOf = (tag: string) => tag.split('-')[0];

async function offlineVoice(
  language: string,
  userTags: string[],
): Promise<Voice | undefined> {
  await Tts.getInitStatus();
  const speaksIt = (tag: string) => baseOf(tag) === baseOf(language);
  const accent = userTags.find(speaksIt) ?? language;
  // The system's choice comes first, as iOS also lists joke voices.
  const usual = await Tts.getDefaultVoiceIdentifier(accent).catch(() => null);
  // iOS sends neither flag: it lists only voices that are on the device.
  const offline = (await Tts.voices()).filter(
    voice =>
      speaksIt(voice.language) &&
      !voice.networkConnectionRequired &&
      !voice.notInstalled,
  );
  return (
    offline.find(voice => voice.id === usual) ??
    offline.find(voice => voice.language === accent) ??
    offline[0]
  );
}

export function phoneSpeech(userTags: () => string[]): Speech {
  // Finding a voice takes time, in which a newer request may overtake this one.
  let latest = 0;

  async function say(text: string, language: string, request: number) {
    const voice = await offlineVoice(language, userTags());
    if (voice && request === latest) {
      await Tts.setDefaultVoice(voice.id);
      if (request === latest) {
        await Tts.speak(text, {});
      }
    }
  }

  // An Android device with no speech engine rejects every call.
  const staySilent = () => undefined;

  function stop() {
    latest += 1;
    Tts.stop(false).catch(staySilent);
  }

  return {
    hasOfflineVoice: language =>
      offlineVoice(language, userTags()).catch(staySilent).then(Boolean),
    speak(text, language) {
      stop();
      say(text, language, latest).catch(staySilent);
    },
    stop,
  };
}
