import {CONNECT_TIMEOUT_MS} from '../config/network';
import type {Address, Attach, Transport} from '../services/network';

interface TcpSocket {
  on(event: 'data', listener: (chunk: Uint8Array | string) => void): unknown;
  on(event: 'end' | 'close' | 'error', listener: () => void): unknown;
  setNoDelay(noDelay: boolean): unknown;
  write(bytes: Uint8Array): unknown;
  end(bytes: Uint8Array): unknown;
  destroy(): unknown;
}

interface TcpServer {
  on(event: 'error', listener: (error: Error) => void): unknown;
  listen(address: Address, listening: () => void): unknown;
  address(): {port: number} | null;
  close(): unknown;
}

/** What react-native-tcp-socket and Node's `net` have in common. */
interface TcpLibrary {
  createServer(accept: (socket: TcpSocket) => void): TcpServer;
  createConnection(
    options: Address & {connectTimeout: number},
    connected: () => void,
  ): TcpSocket;
}

/**
 * Returns the function to call once the socket is connected. Android crashes
 * natively when a closed socket is used, so every use checks `phase` first.
 */
function adopt(socket: TcpSocket, attach: Attach): () => void {
  let phase: 'connecting' | 'open' | 'closed' = 'connecting';
  const early: Uint8Array[] = [];

  function close(lastBytes?: Uint8Array): void {
    if (phase === 'open' && lastBytes) {
      socket.end(lastBytes);
    } else if (phase !== 'closed') {
      socket.destroy();
    }
    phase = 'closed';
  }

  const events = attach({
    close,
    write(bytes) {
      if (phase === 'open') {
        socket.write(bytes);
      } else if (phase === 'connecting') {
        early.push(bytes);
      }
    },
  });

  socket.on('data', chunk => {
    if (phase !== 'closed') {
      // Text comes only after `setEncoding`, which garbles split characters.
      events.data(chunk as Uint8Array);
    }
  });
  for (const ending of ['end', 'close', 'error'] as const) {
    socket.on(ending, () => {
      if (phase !== 'closed') {
        close();
        events.closed();
      }
    });
  }

  return () => {
    if (phase === 'connecting') {
      phase = 'open';
      socket.setNoDelay(true);
      early.splice(0).forEach(bytes => socket.write(bytes));
    }
  };
}

export function tcpTransport(tcp: TcpLibrary): Transport {
  return {
    listen: (address, attach) =>
      new Promise((resolve, reject) => {
        const server = tcp.createServer(socket => adopt(socket, attach)());
        // A second close crashes Android, and the library closes on an error.
        let listening = false;
        server.on('error', error => {
          listening = false;
          reject(error);
        });
        server.listen(address, () => {
          listening = true;
          resolve({
            port: server.address()?.port ?? address.port,
            close() {
              if (listening) {
                listening = false;
                server.close();
              }
            },
          });
        });
      }),

    connect(address, attach) {
      const socket = tcp.createConnection(
        {...address, connectTimeout: CONNECT_TIMEOUT_MS},
        () => open(),
      );
      const open = adopt(socket, attach);
    },
  };
}
