import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {DeviceServices} from '../../src/services/device';
import {CssGradient} from './CssGradient';
import {filesOver} from './files';
import {browserSharing} from './sharing';
import {playSound} from './sounds';
import {browserSpeech} from './speech';

const linkIn = (query: string) =>
  new URLSearchParams(query.slice(1)).get('link');

export function previewDevice(device: string): DeviceServices {
  const files = filesOver(createAsyncStorage(`piecewise-files-${device}`));
  return {
    files,
    sharing: browserSharing(files),
    speech: browserSpeech,
    // `?link=` launches the app; `#link=` reaches one that is already open.
    links: {
      initial: async () => linkIn(location.search),
      subscribe(listener) {
        const forward = () => {
          const link = linkIn(location.hash);
          if (link) {
            listener(link);
          }
        };
        window.addEventListener('hashchange', forward);
        return () => window.removeEventListener('hashchange', forward);
      },
    },
    Gradient: CssGradient,
    capture: ({svg}, pixels) =>
      new Promise(resolve =>
        svg.toDataURL(resolve, {width: pixels, height: pixels}),
      ),
    playSound,
    canVibrate: true,
    vibrate: () => {},
    keepAwake: () => {},
    languages: () => [...navigator.languages],
  };
}
