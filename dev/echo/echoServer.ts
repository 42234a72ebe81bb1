import nodeCrypto from 'node:crypto';

import { createCryptoProvider } from '@data/crypto/cryptoProvider';
import { createServerConnection } from '@data/link/websocket/connection';
import type { TcpServer } from '@domain/ports/sockets';

import { createNodeSockets } from '../node/nodeSockets';

// The Autobahn suite's largest message is 16 MiB.
const MAX_MESSAGE_BYTES = 32 * 1024 * 1024;

/** Serves a WebSocket echo on loopback. `port` 0 selects a free port. */
export function startEchoServer(
  port: number,
  maxMessageBytes: number = MAX_MESSAGE_BYTES,
): Promise<TcpServer> {
  const crypto = createCryptoProvider(nodeCrypto);
  return createNodeSockets().listen(port, {
    onSocket(socket) {
      const connection = createServerConnection({ socket, crypto, maxMessageBytes });
      connection.start({
        onOpen: () => {},
        onMessage: message => connection.send(message),
        onClose: () => {},
      });
    },
    onError(error) {
      throw error;
    },
  });
}
