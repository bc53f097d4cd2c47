export interface Address {
  /** IPv4, in dotted form. */
  host: string;
  port: number;
}

/** One end of a byte stream. Both calls do nothing once it has closed. */
export interface Socket {
  write(bytes: Uint8Array): void;
  /** With `lastBytes`, sends all that was written first. No event follows. */
  close(lastBytes?: Uint8Array): void;
}

export interface SocketEvents {
  /** In order, but cut into chunks anywhere. */
  data(bytes: Uint8Array): void;
  /** Once, when the other end closes, fails or cannot be reached. */
  closed(): void;
}

/** Takes a new socket and says who hears from it. */
export type Attach = (socket: Socket) => SocketEvents;

export interface Listener {
  port: number;
  /** Stops accepting. Open sockets stay open. */
  close(): void;
}

export interface Transport {
  /** On that address alone, so never on mobile data. Rejects if it is taken. */
  listen(address: Address, attach: Attach): Promise<Listener>;
  /** Calls `attach` at once. Early writes wait for the connection. */
  connect(address: Address, attach: Attach): void;
}

export interface Announcement {
  name: string;
  port: number;
  txt: Record<string, string>;
}

/** `announce` and `browse` return the function that stops them. */
export interface Discovery {
  /** Asks for local network access if need be. False only when it is refused. */
  isAllowed(): Promise<boolean>;
  announce(announcement: Announcement): () => void;
  browse(listener: (found: Announcement[]) => void): () => void;
}

export interface Wifi {
  /** Reports the Wi-Fi or Ethernet address, or null: soon, and as it changes. */
  watch(listener: (address: string | null) => void): () => void;
}

export interface NetworkServices {
  transport: Transport;
  discovery: Discovery;
  wifi: Wifi;
}
