import { newCodeRequested } from '@state/link/display/displaySlice';

import { connectScriptedClient, createHelloText } from '../support/scriptedPeer';
import { BOTH_CONNECTED, createPairedDevices, createUnpairedDevices } from '../support/simulation';
import { PASSCODE, WRONG_PASSCODE } from '../support/testServices';

const HOUR_MS = 3_600_000;

async function createLockedDisplay() {
  const devices = await createUnpairedDevices();
  const { simulation, controller, display } = devices;
  const attempts = [];
  while (attempts.length < 5) {
    attempts.push(await simulation.enterPasscode(controller, display, WRONG_PASSCODE));
  }
  return {
    ...devices,
    attempts,
    enterRightPasscode: () => simulation.enterPasscode(controller, display),
  };
}

it('answers each of five wrong passcodes with the tries left', async () => {
  const { attempts } = await createLockedDisplay();
  expect(attempts).toMatchObject(
    [4, 3, 2, 1, 0].map(triesLeft => ({ refusal: { reason: 'wrong', triesLeft } })),
  );
});

it('gives both sides the same deadline, within the network delay', async () => {
  const { attempts, display, network } = await createLockedDisplay();
  expect(attempts[4].lockedUntil).toBe(display.state.display.lock.lockedUntil + network.latencyMs);
});

it('refuses the right passcode for 60 s', async () => {
  const { advance, enterRightPasscode } = await createLockedDisplay();
  await advance(59_000);
  expect((await enterRightPasscode()).refusal.reason).toBe('locked');
  await advance(500);
  expect(await enterRightPasscode()).toEqual({ status: 'paired' });
});

it('allows five more tries after the lock', async () => {
  const { simulation, controller, display, advance } = await createLockedDisplay();
  await advance(60_000);
  expect(
    (await simulation.enterPasscode(controller, display, WRONG_PASSCODE)).refusal.triesLeft,
  ).toBe(4);
});

it.each([
  ['a restart', display => display.restartAfter(1000)],
  ['New code', display => display.dispatch(newCodeRequested())],
  ['the time being set forward', display => display.shiftWallClock(HOUR_MS)],
  ['the time being set back', display => display.shiftWallClock(-HOUR_MS)],
  [
    'the time being set back during a restart',
    display => display.restartAfter(0, () => display.shiftWallClock(-HOUR_MS)),
  ],
])('lasts its 60 s across %s', async (_name, disturbDisplay) => {
  const { display, advance, enterRightPasscode } = await createLockedDisplay();
  await disturbDisplay(display);
  await advance(50_000);
  expect((await enterRightPasscode()).refusal.reason).toBe('locked');
  await advance(10_000);
  expect(await enterRightPasscode()).toEqual({ status: 'paired' });
});

it('counts guesses on parallel sockets together, and checks again at auth', async () => {
  const { simulation, display } = await createUnpairedDevices();
  const clients = [];
  for (const passcode of [...Array(6).fill(WRONG_PASSCODE), PASSCODE]) {
    clients.push(await connectScriptedClient(simulation, display.address));
    await clients.at(-1).sendHello(passcode);
  }
  for (const client of clients) {
    await client.sendAuth();
  }
  expect(clients.map(client => client.lastPlainMessage.reason)).toEqual([
    ...Array(5).fill('wrong'),
    'locked',
    'locked',
  ]);
});

it('counts an auth that opens but holds another hash as a wrong passcode', async () => {
  const { simulation, display } = await createUnpairedDevices();
  const client = await connectScriptedClient(simulation, display.address);
  await client.sendHello(PASSCODE);
  await client.sendAuth('00'.repeat(32));
  expect(client.lastPlainMessage).toEqual({ type: 'authFail', reason: 'wrong', triesLeft: 4 });
});

it('does not count a failed resume', async () => {
  const { simulation, display } = await createPairedDevices();
  const client = await connectScriptedClient(simulation, display.address);
  await client.sendFrame(createHelloText({ sessionId: display.displayLink.pairing.sessionId }));
  await client.sendFrame(new Uint8Array(64));
  expect(client.lastPlainMessage.reason).toBe('unknown');
  expect(display.state.display.lock.failedAttempts).toBe(0);
});

it('does not apply to a resume', async () => {
  const { display, advance, getStatuses } = await createPairedDevices();
  const lockedUntil = display.context.clock.getNowMs() + 60_000;
  await display.restartAfter(0, () =>
    display.storage.displayLock.write({ failedAttempts: 5, lockedUntil }),
  );
  await advance(2500);
  expect(getStatuses()).toEqual(BOTH_CONNECTED);
});
