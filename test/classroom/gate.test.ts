import {MemoryStore} from '../../dev/storage/memoryStore';
import {openInMemory} from '../../dev/storage/openInMemory';
import {Gate, isLocked} from '../../src/classroom/gate';
import {PIN_ROW} from '../../src/classroom/rows';

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;

beforeEach(() => jest.useFakeTimers({now: new Date('2027-01-11T09:00:00Z')}));
afterEach(() => jest.clearAllTimers());

async function start(storage = new MemoryStore()) {
  const store = await openInMemory({storage});
  const gate = new Gate(store, () => Date.now());
  await gate.load();
  return {
    gate,
    store,
    storage,
    locked: () => isLocked(gate.state.getState(), Date.now()),
    async restart() {
      await store.saved();
      store.close();
      return start(storage);
    },
  };
}

async function lockedDevice() {
  const device = await start();
  device.gate.setPin('2468');
  return device.restart();
}

test('with no PIN, nothing is asked', async () => {
  const action = jest.fn();
  (await start()).gate.ask(action);
  expect(action).toHaveBeenCalledTimes(1);
});

test('an action waits for the right PIN, and runs once', async () => {
  const {gate} = await lockedDevice();
  const action = jest.fn();
  gate.ask(action);
  expect(gate.tryPin('2467')).toBe(false);
  expect(action).not.toHaveBeenCalled();
  expect(gate.tryPin('2468')).toBe(true);
  gate.tryPin('2468');
  expect(action).toHaveBeenCalledTimes(1);
});

test('the digits are not stored, and one PIN looks different on two devices', async () => {
  const [one, other] = [await lockedDevice(), await lockedDevice()].map(
    ({storage}) => JSON.parse(storage.rows.get(PIN_ROW.key)!),
  );
  expect(Object.keys(one)).toEqual(['salt', 'digest']);
  expect(Object.values(one)).not.toContain('2468');
  expect(one.digest).not.toBe(other.digest);
});

test('it stays open while an adult works, and locks after three idle minutes', async () => {
  const {gate, locked} = await lockedDevice();
  gate.tryPin('2468');
  jest.advanceTimersByTime(2 * MINUTE);
  gate.keepOpen();
  jest.advanceTimersByTime(2 * MINUTE);
  expect(locked()).toBe(false);
  jest.advanceTimersByTime(MINUTE);
  gate.keepOpen();
  expect(locked()).toBe(true);
});

test('a device that slept through its timer still asks', async () => {
  const {gate} = await lockedDevice();
  const action = jest.fn();
  gate.tryPin('2468');
  jest.setSystemTime(Date.now() + HOUR);
  gate.ask(action);
  expect(action).not.toHaveBeenCalled();
});

test('from the fifth wrong try each costs a longer wait, which a restart does not skip', async () => {
  let device = await lockedDevice();
  ['0000', '1111', '2222', '3333'].forEach(guess => device.gate.tryPin(guess));
  for (const seconds of [30, 60, 120, 240, 300, 300]) {
    device.gate.tryPin('1234');
    device = await device.restart();
    jest.setSystemTime(Date.now() + (seconds - 1) * 1000);
    expect(device.gate.tryPin('2468')).toBe(false);
    jest.setSystemTime(Date.now() + 1000);
  }
  expect(device.gate.tryPin('2468')).toBe(true);
});

test('a forgotten PIN is cleared after 24 hours and no sooner', async () => {
  const first = await lockedDevice();
  first.gate.startReset();
  jest.setSystemTime(Date.now() + 24 * HOUR - 1);
  const {gate, locked} = await first.restart();
  gate.startReset();
  expect(locked()).toBe(true);
  jest.setSystemTime(Date.now() + 1);
  expect(locked()).toBe(false);
});

test('the PIN cancels the wait', async () => {
  const device = await lockedDevice();
  device.gate.startReset();
  device.gate.tryPin('2468');
  jest.setSystemTime(Date.now() + 25 * HOUR);
  expect((await device.restart()).locked()).toBe(true);
});

test('a PIN that cannot be read keeps the gate locked until it can', async () => {
  const storage = new MemoryStore();
  const gate = new Gate(await openInMemory({storage}), () => Date.now());
  const action = jest.fn();
  storage.fails = call => call === 'getMany';
  gate.ask(action);
  await Promise.all([gate.load(), jest.advanceTimersByTimeAsync(MINUTE)]);
  expect(action).not.toHaveBeenCalled();
  storage.fails = () => false;
  await gate.load();
  expect(action).toHaveBeenCalledTimes(1);
});
