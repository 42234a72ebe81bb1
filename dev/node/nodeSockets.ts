import net from 'node:net';

import type { Sockets, TcpSocket } from '@domain/ports/sockets';

export const LOOPBACK_HOST = '127.0.0.1';

function wrapSocket(socket: net.Socket): TcpSocket {
  let isClosedLocally = false;
  socket.setNoDelay(true);
  // Node follows every `error` with `close`, which is the only failure that the port reports.
  socket.on('error', () => {});
  return {
    remoteHost: socket.remoteAddress ?? '',
    setListener(listener) {
      const reportClose = (): void => (isClosedLocally ? undefined : listener.onClose());
      if (socket.closed) {
        reportClose();
        return;
      }
      socket.on('data', chunk => !isClosedLocally && listener.onData(new Uint8Array(chunk)));
      socket.on('close', reportClose);
    },
    write(bytes) {
      if (socket.writable) {
        socket.write(bytes);
      }
    },
    end() {
      isClosedLocally = true;
      socket.destroySoon();
    },
    destroy() {
      isClosedLocally = true;
      socket.destroy();
    },
  };
}

/** The Sockets port on Node's TCP stack. Servers listen on `listenHost` only. */
export function createNodeSockets(listenHost: string = LOOPBACK_HOST): Sockets {
  return {
    listen: (port, listener) =>
      new Promise((resolve, reject) => {
        const server = net.createServer(socket => listener.onSocket(wrapSocket(socket)));
        server.once('error', reject);
        server.listen(port, listenHost, () => {
          server.on('error', error => {
            server.close();
            listener.onError(error);
          });
          resolve({
            port: (server.address() as net.AddressInfo).port,
            close: () => server.close(),
          });
        });
      }),
    connect: (address, timeoutMs) =>
      new Promise((resolve, reject) => {
        const socket = net.connect({ ...address, timeout: timeoutMs });
        socket.once('error', reject);
        socket.once('timeout', () =>
          socket.destroy(new Error(`Connect timed out: timeoutMs=${timeoutMs}`)),
        );
        socket.once('connect', () => resolve(wrapSocket(socket.setTimeout(0))));
      }),
  };
}
