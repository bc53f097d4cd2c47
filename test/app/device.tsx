import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {ScreenStackItem} from 'react-native-screens';
import {App} from '../../App';
import {FakeClassroom} from '../../dev/classroom/fakeClassroom';
import {filesOver} from '../../dev/device/files';
import {MemoryStore} from '../../dev/storage/memoryStore';
import {openInMemory} from '../../dev/storage/openInMemory';
import {starterProfile} from '../../src/config/profiles';
import {DIALOG_GAP_MS} from '../../src/config/touch';
import {idOf} from '../game/table';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

const nothing = () => {};

/** Jest lays nothing out, so every view that asks is given one size. */
function layOut() {
  const layout = {x: 0, y: 0, width: 744, height: 490};
  screen.UNSAFE_root.findAll(
    ({type, props}) => type === 'View' && props.onLayout,
  ).forEach(({props}) =>
    props.onLayout({nativeEvent: {layout}, persist: nothing}),
  );
}

export async function wait(ms = DIALOG_GAP_MS) {
  await act(() => jest.advanceTimersByTimeAsync(ms));
  await act(async () => layOut());
  await act(() => jest.advanceTimersByTimeAsync(0));
}

const PRESSABLE = /button|radio/;

export const button = name => screen.queryByRole(PRESSABLE, {name});

/** Fingers that lift together are all heard before the next render. */
export async function tapTogether(...names) {
  const buttons = names.map(name => screen.getByRole(PRESSABLE, {name}));
  act(() => buttons.forEach(each => fireEvent(each, 'accessibilityAction')));
  await wait();
}

export async function tap(...names) {
  for (const name of names) {
    await tapTogether(name);
  }
}

export const stackDepth = () =>
  screen.UNSAFE_getAllByType(ScreenStackItem).length;

/** The whole app on Jest's fake timers. `prepare` gets the store before launch. */
export async function launch(names, {prepare = nothing, transport} = {}) {
  const storage = new MemoryStore();
  const store = await openInMemory({storage});
  store.saveProfiles(
    names.map(name => starterProfile(idOf(name), name, Math.random)),
  );
  await prepare(store);
  await store.saved();
  store.close();

  let hearLink;
  const services = {
    storage,
    transport,
    files: filesOver(new MemoryStore()),
    classroom: new FakeClassroom(() => 'working'),
    sharing: {share: jest.fn()},
    speech: {hasOfflineVoice: async () => false, stop: nothing},
    discovery: {isAllowed: async () => true, browse: () => nothing},
    wifi: {watch: listener => listener('192.168.0.2')},
    links: {
      initial: async () => null,
      subscribe(listener) {
        hearLink = listener;
      },
    },
    Gradient: () => null,
    playSound: nothing,
    vibrate: nothing,
    keepAwake: nothing,
    languages: () => ['en'],
  };
  render(<App services={services} />);
  await wait();
  return {
    services,
    async openLink(url) {
      act(() => hearLink(url));
      await wait();
    },
  };
}
