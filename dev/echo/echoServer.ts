import nodeCrypto from 'node:crypto';

import { createCryptoProvider } from '@data/crypto/cryptoProvider';
import { createServerConnection, type WebSocketConnection } from '@data/link/websocket/connection';
import type { TcpServer } from '@domain/ports/sockets';

import { createNodeSockets } from '../node/nodeSockets';

// The Autobahn suite's largest message is 16 MiB.
const MAX_MESSAGE_BYTES = 32 * 1024 * 1024;

export function startEcho(connection: WebSocketConnection): void {
  connection.start({
    onOpen: () => {},
    onMessage: message => connection.send(message),
    onClose: () => {},
  });
}

/** Serves a WebSocket echo on loopback. `port` 0 selects a free port. */
export function startEchoServer(port: number): Promise<TcpServer> {
  const crypto = createCryptoProvider(nodeCrypto);
  return createNodeSockets().listen(port, {
    onSocket: socket =>
      startEcho(createServerConnection({ socket, crypto, maxMessageBytes: MAX_MESSAGE_BYTES })),
    onError(error) {
      throw error;
    },
  });
}
