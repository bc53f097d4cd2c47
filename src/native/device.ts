import type {DeviceServices} from '../services/device';
import {capture} from './capture';
import {pickFile} from './documentPicker';
import {discardHandovers, phoneFiles} from './files';
import {phoneHaptics} from './haptics';
import {keepAwake} from './keepAwake';
import {languages} from './languages';
import {phoneLinks} from './links';
import {PhoneGradient} from './PhoneGradient';
import {message, share, shareText} from './share';
import {loadSounds} from './sound';
import {phoneSpeech} from './speech';

export function phoneDevice(): DeviceServices {
  // Should this fail, the next launch tries again.
  discardHandovers().catch(() => {});
  return {
    files: phoneFiles,
    sharing: {share, shareText, message, pickFile},
    speech: phoneSpeech(languages),
    links: phoneLinks,
    Gradient: PhoneGradient,
    capture,
    playSound: loadSounds(),
    ...phoneHaptics(),
    keepAwake,
    languages,
  };
}
