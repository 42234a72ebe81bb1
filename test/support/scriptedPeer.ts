import { deriveSocketKeys, startPasscodeExchange } from '@data/link/handshakeCrypto';
import { createClientConnection, createServerConnection } from '@data/link/websocket/connection';
import { generateRandomHex } from '@data/randomHex';
import { encodeHex } from '@domain/text/bytes';

import { testCrypto } from './testServices';

const ROUND_TRIP_MS = 20;
const KEY_EXCHANGE_MS = 420;

/** A WebSocket peer on the virtual network that sends exactly what a test tells it to. */
export class ScriptedPeer {
  received = [];
  isClosed = false;

  constructor(simulation, socket, createConnection, onMessage = () => {}) {
    this.simulation = simulation;
    this.socket = socket;
    this.webSocket = createConnection({ socket, crypto: testCrypto, maxMessageBytes: 2 ** 20 });
    this.webSocket.start({
      onOpen: () => {},
      onMessage: message => {
        this.received.push(message);
        onMessage(message, this);
      },
      onClose: () => (this.isClosed = true),
    });
  }

  get lastPlainMessage() {
    return JSON.parse(this.received.findLast(message => typeof message === 'string'));
  }

  async sendFrame(frame, waitMs = ROUND_TRIP_MS) {
    this.webSocket.send(frame);
    await this.simulation.advance(waitMs);
  }

  sealMessage(message) {
    return this.keys.channel.sealText(JSON.stringify(message));
  }

  sendMessage(message) {
    return this.sendFrame(this.sealMessage(message));
  }

  /** Removes the sealed frames received so far, and returns their messages. */
  openMessages() {
    const frames = this.received.splice(0).filter(frame => typeof frame !== 'string');
    return frames.map(frame => JSON.parse(this.keys.channel.openFrame(frame)));
  }

  /** Sends `hello` for a passcode, and derives keys if the display answers with `nonce`. */
  async sendHello(passcode, version = 1) {
    const nonce = generateRandomHex(testCrypto, 16);
    const exchange = startPasscodeExchange(testCrypto, 'controller', passcode, nonce);
    const helloText = createHelloText({ v: version, nonce, share: exchange.share });
    await this.sendFrame(helloText, KEY_EXCHANGE_MS);
    const reply = this.lastPlainMessage;
    if (reply.type === 'nonce') {
      const transcript = { helloText, nonceText: this.received[0], displayNonce: reply.nonce };
      this.keys = deriveSocketKeys(
        testCrypto,
        'controller',
        exchange.deriveCredentials(reply.share),
        transcript,
      );
    }
  }

  sendAuth(hash = encodeHex(this.keys.authHash)) {
    return this.sendMessage({ type: 'auth', hash });
  }
}

export function createHelloText(fields) {
  return JSON.stringify({
    type: 'hello',
    v: 1,
    name: 'Other phone',
    nonce: '00'.repeat(16),
    ...fields,
  });
}

export async function connectRawSocket(simulation, address, host = simulation.network.addHost()) {
  const [socket] = await Promise.all([
    host.connect(address, 2000),
    simulation.advance(ROUND_TRIP_MS / 2),
  ]);
  return socket;
}

export async function connectScriptedClient(simulation, address, host = undefined) {
  const socket = await connectRawSocket(simulation, address, host);
  const client = new ScriptedPeer(simulation, socket, options =>
    createClientConnection(options, address),
  );
  await simulation.advance(ROUND_TRIP_MS / 2);
  return client;
}

export async function startScriptedServer(
  simulation,
  onMessage,
  host = simulation.network.addHost(),
  port = 0,
) {
  const peers = [];
  const server = await host.listen(port, {
    onSocket: socket =>
      peers.push(new ScriptedPeer(simulation, socket, createServerConnection, onMessage)),
  });
  return { peers, address: { host: host.address, port: server.port }, close: server.close };
}
