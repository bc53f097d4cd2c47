import {RETRY_MS, ROOM_PORTS} from '../config/network';
import type {
  Address,
  Attach,
  Listener,
  NetworkServices,
} from '../services/network';
import {Countdown} from './countdown';
import {toAnnouncement} from './rooms';

interface DoorOptions {
  host: string;
  /** The port of an earlier opening, which guests and the room code still use. */
  port?: number;
  attach: Attach;
  /** Gets the address, or nothing after each try that fails. */
  onResult(address?: Address): void;
}

/**
 * Listens and announces a room, trying until it can, and returns the function
 * that stops both. Guests who are already in keep their connections.
 */
export function openDoor(
  {transport, discovery}: Pick<NetworkServices, 'transport' | 'discovery'>,
  {host, port: formerPort, attach, onResult}: DoorOptions,
): () => void {
  let shut = false;
  let listener: Listener | undefined;
  let withdraw: (() => void) | undefined;
  const retry = new Countdown(RETRY_MS, open);

  async function open(): Promise<void> {
    for (const port of formerPort ? [formerPort] : ROOM_PORTS) {
      listener ??= await transport
        .listen({host, port}, attach)
        .catch(() => undefined);
    }
    if (shut) {
      listener?.close();
    } else if (listener) {
      const address = {host, port: listener.port};
      withdraw = discovery.announce(toAnnouncement(address));
      onResult(address);
    } else {
      retry.start();
      onResult();
    }
  }

  void open();
  return () => {
    shut = true;
    retry.stop();
    withdraw?.();
    listener?.close();
  };
}
