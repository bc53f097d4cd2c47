import {act, render} from '@testing-library/react-native';
import {Dimensions, View} from 'react-native';
import {App} from '../../App';
import {FakeClassroom} from '../../dev/classroom/fakeClassroom';
import {filesOver} from '../../dev/device/files';
import {writeSample} from '../../dev/sample';
import {MemoryStore} from '../../dev/storage/memoryStore';
import {openInMemory} from '../../dev/storage/openInMemory';
import {codeBridge} from '../../src/classroom/codeBridge';
import {starterProfile} from '../../src/config/profiles';
import {idOf} from '../game/table';
import {memoryLan, ROOM} from '../network/lan';
import {layOut} from './layOut';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

const PHONE = {width: 390, height: 844};
export const TABLET = {width: 1024, height: 768};

/** React renders only as `act` ends, so its effects start their timers first. */
export async function wait(ms = 200) {
  for (const step of [0, ms]) {
    await act(() => jest.advanceTimersByTimeAsync(step));
  }
  await layOut();
}

/** The whole app on Jest's fake timers. `prepare` gets the store before launch. */
export async function launch({
  size = PHONE,
  sample,
  names = [],
  prepare,
  addDevice = memoryLan(),
}) {
  Dimensions.set({window: {...size, scale: 2, fontScale: 1}});
  const storage = new MemoryStore();
  if (sample) {
    await writeSample(storage, sample);
  }
  const store = await openInMemory({storage});
  store.saveProfiles(
    names.map(name => starterProfile(idOf(name), name, Math.random)),
  );
  await prepare?.(store);
  await store.saved();
  store.close();

  const services = {
    storage,
    files: filesOver(new MemoryStore()),
    classroom: codeBridge(new FakeClassroom(() => 'working')),
    transport: addDevice(),
    wifi: {watch: listener => listener(ROOM.host)},
    discovery: {
      isAllowed: async () => true,
      announce: () => jest.fn(),
      browse: () => jest.fn(),
    },
    links: {initial: async () => null, subscribe: jest.fn()},
    speech: {hasOfflineVoice: async () => false},
    sharing: {share: jest.fn()},
    capture: async () => btoa('a picture'),
    Gradient: View,
    playSound: jest.fn(),
    vibrate: jest.fn(),
    keepAwake: jest.fn(),
    languages: () => ['en-US'],
  };
  render(<App services={services} />);
  await wait();
  return {
    services,
    addDevice,
    async openLink(url) {
      const [hear] = services.links.subscribe.mock.lastCall;
      act(() => hear(url));
      await wait();
    },
  };
}
