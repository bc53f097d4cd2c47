import {Platform} from 'react-native';
import Sound from 'react-native-sound';
import {SOUND_NAMES, type SoundName} from '../services/device';

/** Loads every sound at once, since one that is still loading stays silent. */
export function loadSounds(): (name: SoundName) => void {
  // On iOS, Ambient obeys the silent switch and leaves other audio playing. On
  // Android it would mean the notification volume, so the default stays.
  if (Platform.OS === 'ios') {
    Sound.setCategory('Ambient');
  }
  const sounds = new Map(
    SOUND_NAMES.map(name => [
      name,
      new Sound(`${name}.wav`, Sound.MAIN_BUNDLE),
    ]),
  );
  return name => {
    // Android ignores `play` while the sound is still ringing.
    sounds.get(name)?.stop().play();
  };
}
