import nodeCrypto from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { WebSocket, WebSocketServer } from 'ws';

import { createCryptoProvider } from '@data/crypto/cryptoProvider';
import {
  createClientConnection,
  createServerConnection,
  type WebSocketConnection,
} from '@data/link/websocket/connection';
import type { TcpSocket } from '@domain/ports/sockets';

import { startEcho } from '../../dev/echo/echoServer';
import { createNodeSockets, LOOPBACK_HOST } from '../../dev/node/nodeSockets';
import { BOUNDARY_LENGTHS, createPayload, splitBytes } from './wireFormat';

const MAX_MESSAGE_BYTES = 128 * 1024;
const CONNECT_TIMEOUT_MS = 10000;

/** Our echoing `connection` and the `ws` socket at its other end. */
interface ConnectedPair {
  connection: WebSocketConnection;
  peer: WebSocket;
}

function createOptions(socket: TcpSocket, chunkLength: number) {
  const chunkingSocket: TcpSocket = {
    ...socket,
    setListener: listener =>
      socket.setListener({
        ...listener,
        onData: bytes => splitBytes(bytes, chunkLength).forEach(chunk => listener.onData(chunk)),
      }),
  };
  const crypto = createCryptoProvider(nodeCrypto);
  return { socket: chunkingSocket, crypto, maxMessageBytes: MAX_MESSAGE_BYTES };
}

async function acceptWsClient(chunkLength: number): Promise<ConnectedPair> {
  let connection!: WebSocketConnection;
  const server = await createNodeSockets().listen(0, {
    onSocket(socket) {
      connection = createServerConnection(createOptions(socket, chunkLength));
      startEcho(connection);
    },
    onError(error) {
      throw error;
    },
  });
  const peer = new WebSocket(`ws://${LOOPBACK_HOST}:${server.port}`);
  await once(peer, 'open').finally(() => server.close());
  return { connection, peer };
}

async function connectToWsServer(chunkLength: number): Promise<ConnectedPair> {
  const server = new WebSocketServer({ host: LOOPBACK_HOST, port: 0 });
  await once(server, 'listening');
  const address = { host: LOOPBACK_HOST, port: (server.address() as AddressInfo).port };
  const socket = await createNodeSockets().connect(address, CONNECT_TIMEOUT_MS);
  const connection = createClientConnection(createOptions(socket, chunkLength), address);
  startEcho(connection);
  const [peer] = await once(server, 'connection').finally(() => server.close());
  return { connection, peer };
}

describe.each([
  ['our server with the ws client', acceptWsClient],
  ['our client with the ws server', connectToWsServer],
])('%s', (_name, connectPair) => {
  describe.each([Infinity, 7, 1])('reading chunks of at most %d bytes', chunkLength => {
    let connection: WebSocketConnection;
    let peer: WebSocket;

    beforeEach(async () => {
      ({ connection, peer } = await connectPair(chunkLength));
    });

    afterEach(() => {
      peer.terminate();
      connection.destroy();
    });

    async function receiveMessage() {
      const [data, isBinary] = await once(peer, 'message');
      return isBinary ? { hex: data.toString('hex') } : { text: data.toString('utf8') };
    }

    async function receiveCloseCode() {
      const [code] = await once(peer, 'close');
      return code;
    }

    test.each(BOUNDARY_LENGTHS)('echoes %d binary bytes', async length => {
      const payload = Buffer.from(createPayload(length));
      peer.send(payload);
      expect(await receiveMessage()).toEqual({ hex: payload.toString('hex') });
    });

    test('joins text fragments that split a code point', async () => {
      const bytes = Buffer.from('🏀 Århus');
      peer.send(bytes.subarray(0, 2), { binary: false, fin: false });
      peer.send(bytes.subarray(2), { binary: false, fin: true });
      expect(await receiveMessage()).toEqual({ text: '🏀 Århus' });
    });

    test('answers a ping between fragments', async () => {
      peer.send('sc', { fin: false });
      peer.ping('probe');
      const [pongPayload] = await once(peer, 'pong');
      peer.send('ore', { fin: true });

      expect(pongPayload.toString()).toBe('probe');
      expect(await receiveMessage()).toEqual({ text: 'score' });
    });

    test.each([1000, 1001, 1011, 4999])('echoes close code %d', async code => {
      peer.close(code, 'reason');
      expect(await receiveCloseCode()).toBe(code);
    });

    test('answers a close without a code', async () => {
      peer.close();
      expect(await receiveCloseCode()).toBe(1005);
    });

    test('sends the code of a local close', async () => {
      // The echo proves that our end is open.
      peer.send('score');
      await receiveMessage();

      connection.close(1008);

      expect(await receiveCloseCode()).toBe(1008);
    });

    test('closes with 1009 for an oversized message', async () => {
      connection.setMaxMessageBytes(4);
      peer.send('score');
      expect(await receiveCloseCode()).toBe(1009);
    });

    test('closes with 1007 for invalid text', async () => {
      peer.send(Buffer.of(0xff), { binary: false });
      expect(await receiveCloseCode()).toBe(1007);
    });
  });
});
