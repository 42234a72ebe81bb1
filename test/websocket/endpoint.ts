import nodeCrypto from 'node:crypto';

import { createCryptoProvider } from '@data/crypto/cryptoProvider';
import {
  createClientConnection,
  createServerConnection,
  type WebSocketMessage,
} from '@data/link/websocket/connection';
import type { SocketListener } from '@domain/ports/sockets';
import { decodeBase64 } from '@domain/text/bytes';

import {
  buildFrame,
  buildRequest,
  buildResponse,
  type FrameSpec,
  SAMPLE_KEY,
  SAMPLE_MASKING_KEY,
  splitBytes,
} from './wireFormat';

export const ROLE_NAMES = ['server', 'client'] as const;
export type RoleName = (typeof ROLE_NAMES)[number];

/** Returns the RFC's sample keys, so that a client's output can be compared byte for byte. */
function generateSampleBytes(length: number) {
  return length === SAMPLE_MASKING_KEY.length ? SAMPLE_MASKING_KEY : decodeBase64(SAMPLE_KEY);
}

/** Creates a connection on a mock socket, without starting it. */
export function createEndpoint(
  roleName: RoleName,
  { maxMessageBytes = 2 ** 20, address = { host: '127.0.0.1', port: 9001 } } = {},
) {
  const isServer = roleName === 'server';
  const socket = {
    remoteHost: address.host,
    setListener: jest.fn<void, [SocketListener]>(),
    write: jest.fn<void, [Uint8Array]>(),
    end: jest.fn(),
    destroy: jest.fn(),
  };
  const crypto = {
    ...createCryptoProvider(nodeCrypto),
    generateRandomBytes: jest.fn(generateSampleBytes),
  };
  const listener = {
    onOpen: jest.fn(),
    onMessage: jest.fn<void, [WebSocketMessage]>(),
    onClose: jest.fn(),
  };
  const options = { socket, crypto, maxMessageBytes };
  const getSocketListener = () => socket.setListener.mock.lastCall![0];

  function receiveBytes(bytes: Uint8Array, chunkLength = Infinity) {
    splitBytes(bytes, chunkLength).forEach(chunk => getSocketListener().onData(chunk));
  }

  return {
    connection: isServer
      ? createServerConnection(options)
      : createClientConnection(options, address),
    socket,
    crypto,
    listener,
    receiveBytes,
    receiveFrames: (frames: FrameSpec[], chunkLength = Infinity) =>
      receiveBytes(Buffer.concat(frames.map(frame => buildFrame(frame, isServer))), chunkLength),
    receiveTcpClose: () => getSocketListener().onClose(),
    buildExpectedWrites: (frames: FrameSpec[]) => frames.map(frame => buildFrame(frame, !isServer)),
    getWrites: () => socket.write.mock.calls.map(([bytes]) => bytes),
    getMessages: () => listener.onMessage.mock.calls.map(([message]) => message),
  };
}

export type Endpoint = ReturnType<typeof createEndpoint>;

export function startEndpoint(...parameters: Parameters<typeof createEndpoint>) {
  const endpoint = createEndpoint(...parameters);
  endpoint.connection.start(endpoint.listener);
  return endpoint;
}

/** Completes the upgrade and clears its write from the mock. */
export function openEndpoint(...[roleName, options]: Parameters<typeof createEndpoint>) {
  const endpoint = startEndpoint(roleName, options);
  endpoint.receiveBytes(buildPeerHead(roleName));
  endpoint.socket.write.mockClear();
  return endpoint;
}

/** Builds the valid HTTP head that an endpoint in `roleName` receives. */
export function buildPeerHead(roleName: RoleName) {
  return roleName === 'server' ? buildRequest() : buildResponse();
}
