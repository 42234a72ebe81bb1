import { createHash } from 'node:crypto';

import { deriveSocketKeys, startPasscodeExchange } from '@data/link/handshakeCrypto';

import {
  connectRawSocket,
  connectScriptedClient,
  createHelloText,
  startScriptedServer,
} from '../support/scriptedPeer';
import { BOTH_CONNECTED, createPairedDevices, createUnpairedDevices } from '../support/simulation';
import { PASSCODE, testCrypto, WRONG_PASSCODE } from '../support/testServices';
import { captureTraffic } from '../support/trafficCapture';

const ZERO_MASK = [0, 0, 0, 0];

/** The board is the controller's, on the connection that pairing opened. */
async function expectLinkUndisturbed({ controller, display, advance, getStatuses }) {
  controller.addPoints('away');
  await advance(10);
  expect(display.shownMatch).toEqual(controller.match);
  expect(getStatuses()).toEqual(BOTH_CONNECTED);
  expect(controller.host.connectTimes).toHaveLength(1);
}

describe('a paired display closes the socket of a peer that sends', () => {
  const createState = ({ match }) =>
    JSON.stringify({ type: 'state', match: { ...match, homeScore: 99, rev: 99 }, rev: 99, now: 0 });
  const createResumeHello = ({ state }) =>
    createHelloText({ sessionId: state.controller.link.pairing.sessionId });

  it.each([
    ['state before hello', controller => [createState(controller)]],
    ['state before auth', controller => [createResumeHello(controller), createState(controller)]],
    [
      'the right session id with a wrong key',
      controller => [createResumeHello(controller), new Uint8Array(100)],
    ],
    ['bye', () => ['{"type":"bye"}']],
    ['authFail', () => ['{"type":"authFail","reason":"unknown"}']],
    ['invalid JSON', () => ['{"type":']],
    ['an empty message', () => ['']],
    [
      'a message over 1 KB',
      () => [createHelloText({ sessionId: '00'.repeat(16), padding: 'x'.repeat(1024) })],
    ],
  ])('%s', async (_name, createFrames) => {
    const devices = await createPairedDevices();
    const client = await connectScriptedClient(devices.simulation, devices.display.address);
    for (const frame of createFrames(devices.controller)) {
      await client.sendFrame(frame);
    }
    expect(client.isClosed).toBe(true);
    await expectLinkUndisturbed(devices);
  });

  it.each([
    ['a frame that declares 4 GB', [0x82, 0xff, 0, 0, 0, 1, 0, 0, 0, 0, ...ZERO_MASK]],
    [
      'nine pings',
      Array(9)
        .fill([0x89, 0x80, ...ZERO_MASK])
        .flat(),
    ],
    [
      'nine empty fragments',
      [
        0x01,
        0x80,
        ...ZERO_MASK,
        ...Array(8)
          .fill([0x00, 0x80, ...ZERO_MASK])
          .flat(),
      ],
    ],
    ['invalid UTF-8', [0x81, 0x82, ...ZERO_MASK, 0xc3, 0x28]],
  ])('%s', async (_name, bytes) => {
    const devices = await createPairedDevices();
    const client = await connectScriptedClient(devices.simulation, devices.display.address);
    client.socket.write(Uint8Array.from(bytes));
    await devices.advance(20);
    expect(client.isClosed).toBe(true);
    await expectLinkUndisturbed(devices);
  });

  it('one byte a second, after 15 s', async () => {
    const devices = await createPairedDevices();
    const socket = await connectRawSocket(devices.simulation, devices.display.address);
    const socketCounts = [];
    for (const byte of Buffer.from('GET / HTTP/1.1\r')) {
      socket.write(Uint8Array.of(byte));
      await devices.advance(1000);
      socketCounts.push(devices.display.host.openSockets.size);
    }
    expect(socketCounts).toEqual([...Array(14).fill(2), 1]);
    await expectLinkUndisturbed(devices);
  });
});

describe('a flood of connections', () => {
  it.each([
    { hostCount: 1, expectedSocketCount: 2 },
    { hostCount: 20, expectedSocketCount: 8 },
  ])(
    'from $hostCount hosts keeps $expectedSocketCount sockets',
    async ({ hostCount, expectedSocketCount }) => {
      const devices = await createPairedDevices();
      const hosts = Array.from({ length: hostCount }, () => devices.network.addHost());
      for (let index = 0; index < 100; index++) {
        await connectRawSocket(
          devices.simulation,
          devices.display.address,
          hosts[index % hostCount],
        );
      }
      expect(devices.display.host.openSockets.size).toBe(1 + expectedSocketCount);
      await expectLinkUndisturbed(devices);
    },
  );

  it.each([4, 20])(
    'of 50 idle sockets a second from each of %d hosts lets the controller resume',
    async hostCount => {
      const { network, controller, display, advance, getStatuses } = await createPairedDevices();
      const hosts = Array.from({ length: hostCount }, () => network.addHost());
      network.latencyMs = 50;
      await controller.restartAfter(100);
      for (let elapsedMs = 0; elapsedMs < 1000; elapsedMs += 20) {
        hosts.forEach(host => host.connect(display.address, 2000));
        await advance(20);
      }
      expect(getStatuses()).toEqual(BOTH_CONNECTED);
    },
  );

  async function sendHelloFlood({ simulation, network, display }) {
    const host = network.addHost();
    const { share } = startPasscodeExchange(
      testCrypto,
      'controller',
      WRONG_PASSCODE,
      '00'.repeat(16),
    );
    const clients = [];
    while (clients.length < 100) {
      clients.push(await connectScriptedClient(simulation, display.address, host));
      await clients.at(-1).sendFrame(createHelloText({ share }));
    }
    return clients;
  }

  it('gets at most one key exchange in 400 ms', async () => {
    const devices = await createUnpairedDevices();
    const clients = await sendHelloFlood(devices);
    const answeredCount = clients.filter(client => client.received.length > 0).length;
    expect(answeredCount).toBeLessThanOrEqual(Math.ceil(devices.simulation.time.nowMs / 400));
  });

  it('does not keep the controller from pairing', async () => {
    const devices = await createUnpairedDevices();
    devices.simulation.time.startTimer(
      () => devices.controller.requestPairing(devices.display.address),
      1000,
    );
    await sendHelloFlood(devices);
    expect(devices.getStatuses()).toEqual(BOTH_CONNECTED);
  });
});

describe('a replayed connection changes nothing', () => {
  it.each(['pairing', 'resume'])('if it was a %s', async handshakeKind => {
    const { simulation, network, controller, display, advance, getStatuses } =
      await createUnpairedDevices();
    const writes = captureTraffic(network);
    await simulation.enterPasscode(controller, display);
    if (handshakeKind === 'resume') {
      await controller.restartAfter(100, () => writes.splice(0));
      await advance(100);
    }
    const recordedWrites = writes.filter(({ socket }) => socket.host === controller.host);
    controller.startMatch('football');
    const socket = await connectRawSocket(simulation, display.address);
    recordedWrites.forEach(({ bytes }) => socket.write(bytes));
    await advance(100);
    expect(display.shownMatch).toEqual(controller.match);
    expect(getStatuses()).toEqual(BOTH_CONNECTED);
  });
});

describe('a frame injected into the paired connection never reaches the board', () => {
  it.each([
    ['replayed', bytes => bytes],
    ['altered', bytes => bytes.map((byte, index) => (index === 200 ? (byte + 1) % 256 : byte))],
  ])('if it is %s', async (_name, tamperWithFrame) => {
    const { network, controller, display, advance, getStatuses } = await createPairedDevices();
    const writes = captureTraffic(network);
    controller.addPoints('home');
    controller.startMatch('football');
    await advance(100);
    const shownSports = new Set();
    display.store.subscribe(() => shownSports.add(display.shownMatch.sport));
    writes[0].socket.write(tamperWithFrame(writes[0].bytes));
    await advance(500);
    expect([...shownSports]).toEqual(['football']);
    expect(getStatuses()).toEqual(BOTH_CONNECTED);
  });
});

describe('an authenticated peer cannot show impossible values', () => {
  it.each([
    { homeScore: -1 },
    { awayScore: 1000 },
    { homeScore: 1.5 },
    { homeFouls: 100 },
    { period: 0 },
    { rev: 2 },
    { clockRunning: true },
    { clockRunning: true, clockStartedAt: 1e300 },
    { winner: 'home' },
    { home: { id: 'a', name: 'x'.repeat(25), side: 'home', photoUri: null, colour: '#000000' } },
    {
      home: {
        id: 'a',
        name: 'A',
        side: 'home',
        photoUri: 'http://127.0.0.1/a.jpg',
        colour: '#000000',
      },
    },
  ])('%j', async fields => {
    const { simulation, controller, display } = await createUnpairedDevices();
    const client = await connectScriptedClient(simulation, display.address);
    const sendState = match =>
      client.sendFrame(client.sealMessage({ type: 'state', match, rev: 1, now: 0 }));
    await client.sendHello(PASSCODE);
    await client.sendAuth();
    await sendState(controller.match);
    await sendState({ ...controller.match, ...fields });
    expect(client.isClosed).toBe(true);
    expect(display.shownMatch).toEqual(controller.match);
  });
});

it('a forged authFail does not cost the controller its pairing', async () => {
  const { simulation, display, advance, getStatuses } = await createPairedDevices();
  const { displayId, port } = display.state.display;
  const sendForgedRefusal = (_message, { webSocket }) => {
    webSocket.send(
      JSON.stringify({ type: 'nonce', id: displayId, name: 'Gym tablet', nonce: '00'.repeat(16) }),
    );
    webSocket.send('{"type":"authFail","reason":"unknown"}');
  };
  await display.restartAfter(0, async () => {
    const impostor = await startScriptedServer(simulation, sendForgedRefusal, display.host, port);
    await advance(10_000);
    expect(impostor.peers.length).toBeGreaterThan(1);
    impostor.close();
  });
  await advance(2000);
  expect(getStatuses()).toEqual(BOTH_CONNECTED);
});

describe('secrets', () => {
  function expectNoSecrets(payloads, displayNonce) {
    const capture = Buffer.concat(payloads.map(payload => Buffer.from(payload)));
    const hashes = [PASSCODE, PASSCODE + displayNonce].map(text =>
      createHash('sha256').update(text).digest(),
    );
    const encodedHashes = hashes.flatMap(hash => [
      hash,
      hash.toString('hex'),
      hash.toString('base64'),
    ]);
    expect(capture.includes('Referee phone')).toBe(true);
    expect(
      [PASSCODE, 'Falcons', 'Otters', ...encodedHashes].filter(secret => capture.includes(secret)),
    ).toEqual([]);
  }

  it('are absent from a capture of a pairing and a match', async () => {
    const { simulation, network, controller, display, advance } = await createUnpairedDevices();
    const writes = captureTraffic(network);
    await simulation.enterPasscode(controller, display);
    controller.addPoints('home', 3);
    controller.applyAction({ type: 'endMatch' });
    await advance(3000);
    const payloads = writes.map(({ payload }) => payload).filter(Boolean);
    expect(display.shownMatch.winner).toBe('home');
    expectNoSecrets(payloads, JSON.parse(payloads[1]).nonce);
  });

  it('are withheld from a look-alike display that guesses wrongly', async () => {
    const { simulation, controller, display, advance } = await createUnpairedDevices();
    const displayNonce = '00'.repeat(16);
    let keys;
    const impostor = await startScriptedServer(simulation, (helloText, { webSocket }) => {
      if (keys) {
        webSocket.send(keys.channel.sealText('{"type":"authOk"}'));
        return;
      }
      const hello = JSON.parse(helloText);
      const exchange = startPasscodeExchange(testCrypto, 'display', WRONG_PASSCODE, hello.nonce);
      const nonceText = JSON.stringify({
        type: 'nonce',
        id: display.state.display.displayId,
        name: 'Gym tablet',
        nonce: displayNonce,
        share: exchange.share,
      });
      keys = deriveSocketKeys(testCrypto, 'display', exchange.deriveCredentials(hello.share), {
        helloText,
        nonceText,
        displayNonce,
      });
      webSocket.send(nonceText);
    });
    controller.requestPairing(impostor.address);
    await advance(10_000);
    const { received } = impostor.peers[0];
    expect(received).toHaveLength(2);
    expect(keys.channel.openFrame(received[1])).toBeNull();
    expect(controller.controllerLink.status).toBe('unpaired');
    expectNoSecrets(received, displayNonce);
  });
});
