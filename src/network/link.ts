import * as v from 'valibot';
import {
  HEARTBEAT_MS,
  MAX_FRAMES_PER_HEARTBEAT,
  STALLED_MS,
} from '../config/network';
import type {Socket, SocketEvents} from '../services/network';
import {Countdown} from './countdown';
import {frameReader, toFrame} from './frames';

interface LinkEvents<In> {
  message(message: In): void;
  /** The other end closed, stalled or broke the protocol. */
  broken(): void;
}

export interface Link<Out> extends SocketEvents {
  send(message: Out): void;
  /** Ends the link without a `broken` event. */
  close(lastWord?: Out): void;
  /** Ends the link as broken. */
  drop(): void;
}

/**
 * Checked messages over a socket, alike for host and guest. Garbage, an
 * oversized frame, a flood or silence ends this link and nothing else.
 */
export function openLink<In, Out>(
  socket: Socket,
  schema: v.GenericSchema<unknown, In>,
  events: LinkEvents<In>,
): Link<Out> {
  const read = frameReader();
  let open = true;
  let framesThisBeat = 0;

  const stall = new Countdown(STALLED_MS, drop);
  stall.start();
  const heartbeat = setInterval(() => {
    framesThisBeat = 0;
    socket.write(toFrame({type: 'heartbeat'}));
  }, HEARTBEAT_MS);

  function close(lastWord?: Out): void {
    open = false;
    stall.stop();
    clearInterval(heartbeat);
    socket.close(lastWord ? toFrame(lastWord) : undefined);
  }

  function drop(): void {
    if (open) {
      close();
      events.broken();
    }
  }

  function framesIn(bytes: Uint8Array): unknown[] {
    try {
      return read(bytes);
    } catch {
      drop();
      return [];
    }
  }

  function data(bytes: Uint8Array): void {
    for (const frame of framesIn(bytes)) {
      const parsed = v.safeParse(schema, frame, {abortEarly: true});
      framesThisBeat++;
      if (!parsed.success || framesThisBeat > MAX_FRAMES_PER_HEARTBEAT) {
        drop();
      } else {
        stall.restart();
        events.message(parsed.output);
      }
      if (!open) {
        return;
      }
    }
  }

  return {
    data,
    closed: drop,
    send: message => socket.write(toFrame(message)),
    close,
    drop,
  };
}
