import { createCipheriv, createDecipheriv, createHash, hkdfSync, randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';

import { WebSocket } from 'ws';

import { startCpace } from '@data/link/cpace';
import { systemTime } from '@data/time/systemTime';

import { loadRecord, scoreOnDisplay } from '../support/handover';
import { HeadlessApp } from '../support/headlessApp';
import { createTestServices, PASSCODE } from '../support/testServices';

// Real loopback sockets and real time. The controller here follows version 1 of docs/link.md alone,
// apart from CPace, and sends that page's example. Never edit the fixture.

const EXAMPLE_STATE = JSON.parse(readFileSync('test/fixtures/protocol-1-state.json', 'utf8'));

const runningApps = [];
afterEach(() => runningApps.splice(0).forEach(app => app.stop()));

async function startDisplay(serviceOverrides = {}) {
  const display = new HeadlessApp(createTestServices(serviceOverrides));
  runningApps.push(display);
  display.openScreen('Display');
  await display.waitUntil(state => state.display.port);
  return { display, address: { host: '127.0.0.1', port: display.state.display.port } };
}

const computeSha256 = text => createHash('sha256').update(text).digest();
const createIv = counter => Buffer.from(counter.toString(16).padStart(24, '0'), 'hex');

async function authenticateController({ host, port }, pairing = null) {
  const webSocket = new WebSocket(`ws://${host}:${port}/`);
  await once(webSocket, 'open');

  async function exchangeFrame(frame) {
    webSocket.send(frame);
    return (await once(webSocket, 'message'))[0];
  }

  const nonce = randomBytes(16);
  const cpace = startCpace({
    role: 'initiator',
    password: Buffer.from(PASSCODE),
    channelId: Buffer.from('scorelark/1'),
    sid: nonce,
    initiatorData: Buffer.from('controller'),
    responderData: Buffer.from('display'),
    scalarBytes: randomBytes(32),
  });
  const credential = pairing
    ? { sessionId: pairing.sessionId }
    : { share: Buffer.from(cpace.share).toString('hex') };
  const helloText = JSON.stringify({
    type: 'hello',
    v: 1,
    name: 'Console',
    nonce: nonce.toString('hex'),
    ...credential,
  });
  const nonceText = String(await exchangeFrame(helloText));
  const reply = JSON.parse(nonceText);
  expect(reply.name).toBe('Test phone');

  const secret = pairing
    ? Buffer.from(pairing.pairKey, 'hex')
    : cpace.deriveSharedKey(Buffer.from(reply.share, 'hex'));
  const salt = Buffer.concat([helloText, nonceText].map(computeSha256));
  const deriveKey = (label, length = 32) =>
    Buffer.from(hkdfSync('sha256', secret, salt, `scorelark/1 ${label}`, length));
  let counter = 0;

  async function exchangeMessage(message) {
    const iv = createIv(counter++);
    const cipher = createCipheriv('aes-256-gcm', deriveKey('controller'), iv);
    const frame = await exchangeFrame(
      Buffer.concat([cipher.update(JSON.stringify(message)), cipher.final(), cipher.getAuthTag()]),
    );
    const decipher = createDecipheriv('aes-256-gcm', deriveKey('display'), iv).setAuthTag(
      frame.subarray(-16),
    );
    return JSON.parse(Buffer.concat([decipher.update(frame.subarray(0, -16)), decipher.final()]));
  }

  const hash = computeSha256((pairing?.pairKey ?? PASSCODE) + reply.nonce).toString('hex');
  expect(await exchangeMessage({ type: 'auth', hash })).toEqual({ type: 'authOk' });
  return {
    exchangeMessage,
    pairKey: deriveKey('pairKey').toString('hex'),
    sessionId: deriveKey('sessionId', 16).toString('hex'),
  };
}

it('shows the example from a controller of version 1', async () => {
  const { display, address } = await startDisplay();
  const { exchangeMessage } = await authenticateController(address);
  expect(await exchangeMessage(EXAMPLE_STATE)).toEqual({
    type: 'ack',
    matchId: EXAMPLE_STATE.match.id,
    rev: EXAMPLE_STATE.rev,
  });
  expect(display.shownMatch).toMatchObject(EXAMPLE_STATE.match);
});

it('ignores a lower rev, and acknowledges the one that it holds', async () => {
  const { display, address } = await startDisplay();
  const { exchangeMessage } = await authenticateController(address);
  await exchangeMessage(EXAMPLE_STATE);
  const ack = await exchangeMessage({
    ...EXAMPLE_STATE,
    rev: 1,
    match: { ...EXAMPLE_STATE.match, rev: 1, homeScore: 0 },
  });
  expect([ack.rev, display.shownMatch]).toMatchObject([EXAMPLE_STATE.rev, EXAMPLE_STATE.match]);
});

it('hands over the match of a version 1 controller from the board alone', async () => {
  const { display, address } = await startDisplay();
  const { exchangeMessage } = await authenticateController(address);
  await exchangeMessage(EXAMPLE_STATE);
  const { snapshot, events } = loadRecord(scoreOnDisplay({ display }));
  expect([snapshot.match.homeScore, events.map(({ type }) => type)]).toEqual([
    3,
    ['boardCorrection'],
  ]);
});

it('resumes with the documented keys', async () => {
  const { address } = await startDisplay();
  const pairing = await authenticateController(address);
  await pairing.exchangeMessage(EXAMPLE_STATE);
  const { exchangeMessage } = await authenticateController(address, pairing);
  expect(await exchangeMessage({ type: 'ping', now: Date.now() })).toEqual({ type: 'pong' });
});

it.each([90_000, -3_600_000])(
  'keeps the match clocks within 50 ms on loopback with %d ms of skew',
  async skewMs => {
    const { display, address } = await startDisplay({
      time: { ...systemTime, getWallTimeMs: () => Date.now() + skewMs },
    });
    const controller = new HeadlessApp(createTestServices());
    runningApps.push(controller);
    controller.startMatch();
    controller.applyAction({ type: 'startClock' });
    controller.requestPairing(address);
    // On a busy machine the first sample can be late, and a later ping corrects it.
    await display.waitUntil(
      () => display.shownMatch && Math.abs(display.readClockMs() - controller.readClockMs()) < 50,
    );
    expect(display.shownMatch.clockRunning).toBe(true);
  },
);
