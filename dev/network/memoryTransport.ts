import type {Attach, SocketEvents, Transport} from '../../src/services/network';
import {newId} from '../../src/utils/ids';

type Payload =
  | {kind: 'open'; port: number}
  | {kind: 'data'; bytes: Uint8Array}
  | {kind: 'close'};

export type Packet = {from: string; to: string; stream: string} & Payload;

export interface MemoryTransport extends Transport {
  /** Takes a packet that some device handed to its `carry`. */
  receive(packet: Packet): void;
  /** Offline, open streams stall as TCP does, and new ones are not made. */
  setOnline(online: boolean): void;
}

/**
 * One device's sockets with no network under them: `host` is only a name.
 * `carry` must deliver packets later, and in order.
 */
export function memoryTransport(
  host: string,
  carry: (packet: Packet) => void,
): MemoryTransport {
  const listeners = new Map<number, Attach>();
  const streams = new Map<string, SocketEvents>();
  const stalled: (() => void)[] = [];
  let online = true;

  function pass(packet: Packet, onward: (packet: Packet) => void): void {
    if (online && stalled.length === 0) {
      onward(packet);
    } else if (online || packet.kind !== 'open') {
      stalled.push(() => onward(packet));
    }
  }

  function send(to: string, stream: string, payload: Payload): void {
    pass({from: host, to, stream, ...payload}, carry);
  }

  function openStream(peer: string, stream: string, attach: Attach): void {
    function write(bytes?: Uint8Array): void {
      if (bytes && streams.has(stream)) {
        send(peer, stream, {kind: 'data', bytes});
      }
    }
    function close(lastBytes?: Uint8Array): void {
      write(lastBytes);
      if (streams.delete(stream)) {
        send(peer, stream, {kind: 'close'});
      }
    }
    streams.set(stream, attach({write, close}));
  }

  function deliver(packet: Packet): void {
    const {from, stream} = packet;
    const events = streams.get(stream);
    const attach = packet.kind === 'open' && listeners.get(packet.port);
    if (attach) {
      openStream(from, stream, attach);
    } else if (packet.kind === 'close') {
      streams.delete(stream);
      events?.closed();
    } else if (packet.kind === 'data' && events) {
      events.data(packet.bytes);
    } else {
      send(from, stream, {kind: 'close'});
    }
  }

  return {
    async listen({port}, attach) {
      if (listeners.has(port)) {
        throw new Error(`Port ${port} is taken`);
      }
      listeners.set(port, attach);
      return {port, close: () => listeners.delete(port)};
    },
    connect({host: peer, port}, attach) {
      const stream = newId();
      openStream(peer, stream, attach);
      send(peer, stream, {kind: 'open', port});
    },
    receive(packet) {
      if (packet.to === host) {
        pass(packet, deliver);
      }
    },
    setOnline(next) {
      online = next;
      while (online && stalled.length > 0) {
        stalled.shift()?.();
      }
    },
  };
}
