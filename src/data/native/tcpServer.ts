import TcpSockets from 'react-native-tcp-socket';

import { logError } from '@data/logError';
import { systemTime } from '@data/time/systemTime';
import type { ServerListener, Sockets, TcpServer } from '@domain/ports/sockets';

import { logger } from './logger';
import { wrapSocket } from './tcpConnection';

/**
 * Accepts IPv6 too: iOS opens one socket for each family, and Android binds a dual-stack socket to
 * in6addr_any. iOS would reject `::` as an unknown interface.
 */
const WILDCARD_ADDRESS = '0.0.0.0';
const PORT_RELEASE_DELAY_MS = 200;

function openServer(port: number, listener: ServerListener): Promise<TcpServer> {
  return new Promise((resolve, reject) => {
    // On Android, a second close() terminates the app.
    let state: 'starting' | 'listening' | 'closed' = 'starting';

    const server = TcpSockets.createServer({ noDelay: true }, socket => {
      if (state === 'closed') {
        socket.destroy();
      } else {
        listener.onSocket(wrapSocket(socket));
      }
    });

    function closeServer(): void {
      if (state === 'listening') {
        state = 'closed';
        server.close();
      }
    }

    // The library closes the server before it emits `error`.
    server.on('error', error => {
      const previousState = state;
      state = 'closed';
      if (previousState === 'starting') {
        reject(error);
      } else if (previousState === 'listening') {
        listener.onError(error);
      }
    });

    server.listen({ port, host: WILDCARD_ADDRESS }, () => {
      state = 'listening';
      resolve({ port: server.address()?.port ?? port, close: closeServer });
    });
  });
}

/** Retries once: Android runs close and listen in parallel, so a closed port may still be bound. */
export const startTcpServer: Sockets['listen'] = async (port, listener) => {
  try {
    return await openServer(port, listener);
  } catch (error) {
    logError(logger, 'openServer', error);
    await new Promise<void>(resolve => systemTime.startTimer(resolve, PORT_RELEASE_DELAY_MS));
    return openServer(port, listener);
  }
};
