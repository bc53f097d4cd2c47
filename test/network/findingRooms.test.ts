import fc from 'fast-check';
import {BlockList} from 'node:net';
import {ROOM_PORTS} from '../../src/config/network';
import {fromRoomCode, toRoomCode} from '../../src/network/addresses';
import {openDoor} from '../../src/network/door';
import {roomsAmong, signFor, toAnnouncement} from '../../src/network/rooms';
import {toShortCode} from '../../src/utils/shortCode';
import {memoryLan, ROOM} from './lan';

const [port] = ROOM_PORTS;

describe('a room code', () => {
  test.each([
    '192.168.0.0',
    '192.168.1.23',
    '192.168.255.255',
    '172.16.0.0',
    '172.20.10.2',
    '172.31.255.255',
    '10.0.0.0',
    '10.255.255.255',
    '100.64.0.0',
    '100.127.255.255',
  ])('leads back to %s in eight symbols or fewer', host => {
    for (const address of ROOM_PORTS.map(each => ({host, port: each}))) {
      const code = toRoomCode(address).replace('-', '');
      expect(code.length).toBeLessThanOrEqual(8);
      expect(fromRoomCode(` ${code.toLowerCase()} `)).toEqual(address);
    }
  });

  test('does not exist for an address outside the local blocks', () => {
    expect(toRoomCode({host: '203.0.113.5', port})).toBeUndefined();
  });

  test('never leads outside them', () => {
    const local = new BlockList();
    local.addSubnet('192.168.0.0', 16);
    local.addSubnet('172.16.0.0', 12);
    local.addSubnet('10.0.0.0', 8);
    local.addSubnet('100.64.0.0', 10);
    fc.assert(
      fc.property(fc.oneof(fc.nat(100_000_000), fc.maxSafeNat()), value => {
        const address = fromRoomCode(toShortCode(value, 'room'));
        return !address || local.check(address.host);
      }),
      {seed: 1, numRuns: 2000},
    );
  });
});

test('five hosts in a classroom get five pictures and five numbers', () => {
  const signs = [101, 102, 103, 104, 105].map(last =>
    signFor(`10.4.7.${last}`),
  );
  expect(new Set(signs.map(({figure}) => figure)).size).toBe(5);
  expect(new Set(signs.map(({number}) => number)).size).toBe(5);
});

test('Join lists each nearby room once, and no announcement that is amiss', () => {
  const [near, campus] = ['10.0.0.9', '198.51.100.7'].map(host => ({
    host,
    port,
  }));
  const found = [
    ...[campus, near, near, {host: '203.0.113.5', port}].map(toAnnouncement),
    {name: 'other port', port: 80, txt: {host: '10.0.0.1'}},
    {name: 'named host', port, txt: {host: 'example.com'}},
    {name: 'no host', port, txt: {}},
  ];
  expect(roomsAmong(found, '198.51.100.20')).toEqual([near, campus]);
});

test('a host takes a free port, and after the background reopens that one', async () => {
  jest.useFakeTimers();
  const transport = memoryLan()();
  const withdraw = jest.fn();
  const discovery = {announce: jest.fn(() => withdraw)};
  const onResult = jest.fn();
  const options = {host: ROOM.host, attach: jest.fn(), onResult};
  const second = {...ROOM, port: ROOM_PORTS[1]};
  await transport.listen(ROOM, jest.fn());

  const shut = openDoor({transport, discovery}, options);
  await jest.advanceTimersByTimeAsync(0);
  shut();
  expect(withdraw).toHaveBeenCalledTimes(1);

  const stillClosing = await transport.listen(second, jest.fn());
  openDoor({transport, discovery}, {...options, port: second.port});
  await jest.advanceTimersByTimeAsync(0);
  stillClosing.close();
  await jest.advanceTimersByTimeAsync(1000);
  expect(onResult.mock.calls).toEqual([[second], [], [second]]);
  expect(discovery.announce.mock.calls).toEqual(
    Array(2).fill([toAnnouncement(second)]),
  );
});
