import {DeviceEventEmitter, NativeModules} from 'react-native';

// The libraries' own JavaScript runs here. Only their native halves are fakes.
const fakes = (...names) =>
  Object.fromEntries(
    [...names, 'addListener', 'removeListeners'].map(name => [name, jest.fn()]),
  );
const sockets = fakes(
  'connect',
  'write',
  'end',
  'destroy',
  'setNoDelay',
  'listen',
  'close',
);
const zeroconf = fakes(
  'scan',
  'stop',
  'registerService',
  'unregisterService',
  'checkLocalNetworkAccess',
);
const netInfo = fakes('configure', 'getCurrentState');
Object.assign(NativeModules, {
  TcpSockets: sockets,
  RNZeroconf: zeroconf,
  RNCNetInfo: netInfo,
});
global.fetch = jest.fn(() => new Promise(() => {}));

const {transport, discovery, wifi} =
  require('../../src/native/network').phoneNetwork();

const ADDRESS = {host: '127.0.0.1', port: 27461};
const emit = (event, payload) => DeviceEventEmitter.emit(event, payload);
const settle = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

describe('sockets', () => {
  function dial() {
    const end = {data: jest.fn(), closed: jest.fn()};
    transport.connect(ADDRESS, socket => Object.assign(end, socket));
    const [[id]] = sockets.connect.mock.calls;
    return {end, id};
  }

  test.each(['end', 'close', 'error'])(
    'nothing is written after "%s"',
    event => {
      const {end, id} = dial();
      end.write(Buffer.from('early'));
      emit('connect', {id, connection: {}});
      emit(event, {id});
      end.write(Buffer.from('late'));
      end.close(Buffer.from('last'));
      expect(sockets.write.mock.calls.map(([, text]) => atob(text))).toEqual([
        'early',
      ]);
      expect(end.closed).toHaveBeenCalledTimes(1);
    },
  );

  test('a socket closed while it connects is not touched when it does', () => {
    const {end, id} = dial();
    end.write(Buffer.from('early'));
    end.close(Buffer.from('last'));
    emit('connect', {id, connection: {}});
    expect(sockets.setNoDelay).not.toHaveBeenCalled();
    expect(sockets.write).not.toHaveBeenCalled();
  });

  test('a server with a guest attached is closed once, also after an error', async () => {
    const opening = transport.listen(ADDRESS, () => ({data() {}, closed() {}}));
    const [[id]] = sockets.listen.mock.calls;
    emit('listening', {
      id,
      connection: {localAddress: ADDRESS.host, localPort: ADDRESS.port},
    });
    emit('connection', {id, info: {id: -1, connection: {}}});
    const listener = await opening;
    emit('error', {id});
    listener.close();
    listener.close();
    expect(sockets.close).toHaveBeenCalledTimes(1);
  });
});

describe('discovery', () => {
  test('a renamed room is withdrawn by its new name, before it is announced again', async () => {
    const order = [];
    zeroconf.registerService.mockImplementation(async () => {
      order.push('announce');
      return {name: 'fox-7 (2)'};
    });
    zeroconf.unregisterService.mockImplementation(async name =>
      order.push(name),
    );
    const room = {name: 'fox-7', port: ADDRESS.port, txt: {}};
    discovery.announce(room)();
    discovery.announce(room);
    await settle();
    expect(order).toEqual(['announce', 'fox-7 (2)', 'announce']);
  });

  test('a room is listed from when it resolves until it goes', () => {
    const listed = [];
    const stop = discovery.browse(found => listed.push(found.length));
    emit('RNZeroconfFound', {name: 'fox-7'});
    emit('RNZeroconfResolved', {name: 'fox-7', port: ADDRESS.port, txt: {}});
    emit('RNZeroconfRemove', {name: 'fox-7'});
    stop();
    expect(listed).toEqual([0, 0, 1, 0]);
    expect(zeroconf.scan.mock.calls[0].slice(1, 3)).toEqual([
      'piecewise',
      'tcp',
    ]);
    expect(zeroconf.stop).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['granted', true],
    ['unknown', true],
    ['denied', false],
  ])('access that is %s is allowed: %s', async (access, allowed) => {
    zeroconf.checkLocalNetworkAccess.mockResolvedValue(access);
    expect(await discovery.isAllowed()).toBe(allowed);
  });
});

test.each([
  ['Wi-Fi', 'wifi', {wifi: '10.0.0.2'}, '10.0.0.2'],
  ['Wi-Fi with no internet', 'cellular', {wifi: '10.0.0.2'}, '10.0.0.2'],
  ['Ethernet', 'ethernet', {wifi: '0.0.0.0', ethernet: '10.0.0.3'}, '10.0.0.3'],
  [
    'mobile data alone',
    'cellular',
    {wifi: '0.0.0.0', ethernet: '10.9.9.9'},
    null,
  ],
])(
  'the address on %s is read with no request to anyone',
  async (_, route, addresses, expected) => {
    const stateOf = (type = route) => ({
      type,
      isConnected: true,
      details: {ipAddress: addresses[type]},
    });
    netInfo.getCurrentState.mockImplementation(async type => stateOf(type));
    const listener = jest.fn();
    const stop = wifi.watch(listener);
    emit('netInfo.networkStatusDidChange', stateOf());
    await settle(120_000);
    stop();
    expect(listener).toHaveBeenLastCalledWith(expected);
    expect(fetch).not.toHaveBeenCalled();
  },
);
