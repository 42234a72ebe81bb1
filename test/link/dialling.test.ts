import { DEFAULT_PORT } from '@domain/link/protocol';
import { selectIsControllerPaired } from '@state/link/controller/controllerSlice';
import { newCodeRequested } from '@state/link/display/displaySlice';

import { BOTH_CONNECTED, createPairedDevices } from '../support/simulation';
import { captureTraffic } from '../support/trafficCapture';

const MINUTE_MS = 60_000;

async function createOutage() {
  const devices = await createPairedDevices();
  const { controller, display, advance } = devices;
  display.host.isOnline = false;
  await advance(4000);

  async function listDialGaps(durationMs) {
    controller.host.connectTimes.splice(0);
    await advance(durationMs);
    const times = controller.host.connectTimes;
    return times.slice(1).map((timeMs, index) => timeMs - times[index]);
  }

  /** Tells whether the controller dials or scans in the next 10 s. */
  async function isSearching() {
    await listDialGaps(10_000);
    return controller.host.connectTimes.length > 0 || controller.services.discovery.browseCount > 0;
  }

  return { ...devices, listDialGaps, isSearching };
}

describe('after a short round trip', () => {
  it('dials start 250 ms apart, one at a time', async () => {
    const { network, listDialGaps } = await createOutage();
    expect(new Set(await listDialGaps(10_000))).toEqual(new Set([250]));
    expect(network.overlappingConnectCount).toBe(0);
  });

  it('dials that are refused at once keep the same pace', async () => {
    const { display, listDialGaps } = await createOutage();
    display.stop();
    display.host.isOnline = true;
    await listDialGaps(1000);
    expect(new Set(await listDialGaps(5000))).toEqual(new Set([250]));
  });

  it('a lost link is dialled every 2 s, with a 5 s dial now and then', async () => {
    const { advance, listDialGaps } = await createOutage();
    await advance(30_000);
    expect(new Set(await listDialGaps(MINUTE_MS))).toEqual(new Set([2000, 5000]));
  });
});

describe('a paired controller searches for its display', () => {
  it.each(['Controller', 'PairedSetup'])('for as long as %s is open', async screen => {
    const { controller, advance, isSearching } = await createOutage();
    controller.openScreen(screen);
    await advance(10 * MINUTE_MS);
    expect(await isSearching()).toBe(true);
  });

  it('for 30 s after launch', async () => {
    const { controller, advance, isSearching } = await createOutage();
    controller.openScreen(null);
    await controller.restartAfter(1000);
    expect(await isSearching()).toBe(true);
    await advance(20_001);
    expect(await isSearching()).toBe(false);
  });

  it('for 5 minutes after a finish that the display has not acknowledged', async () => {
    const { controller, advance, isSearching } = await createOutage();
    controller.applyAction({ type: 'endMatch' });
    controller.openScreen(null);
    await advance(4 * MINUTE_MS);
    expect(await isSearching()).toBe(true);
    await advance(MINUTE_MS);
    expect(await isSearching()).toBe(false);
  });

  it('not on Home once the display has everything', async () => {
    const { controller, isSearching } = await createOutage();
    controller.openScreen(null);
    expect(await isSearching()).toBe(false);
  });

  it('never during a Single device match, even at launch', async () => {
    const { controller, isSearching } = await createOutage();
    controller.startMatch('football', { mode: 'single' });
    controller.openScreen('Board');
    await controller.restartAfter(3000);
    expect(await isSearching()).toBe(false);
  });

  it('never while it pairs anew', async () => {
    const { controller, isSearching } = await createOutage();
    controller.openScreen('PairedSetup');
    controller.openScreen('Pair');
    await isSearching();
    expect(controller.host.connectTimes).toEqual([]);
  });
});

it('a link that dropped while nothing needed it is Reconnecting, not Lost, when it is next needed', async () => {
  const { controller, display, advance } = await createPairedDevices();
  controller.openScreen(null);
  display.host.isOnline = false;
  await advance(MINUTE_MS);
  controller.openScreen('Controller');
  expect(controller.controllerLink.status).toBe('reconnecting');
});

it('a right code for a new display pairs while a long dial to the old one is pending', async () => {
  const { simulation, network, controller, advance } = await createOutage();
  const newDisplay = await simulation.addDisplay('Court 2');
  await advance(14_000);
  network.latencyMs = 400;
  controller.requestPairing(newDisplay.address);
  await advance(10_000);
  expect(controller.state.controller.attempt).toEqual({ status: 'paired' });
});

it('Match Setup learns of a new code, so that Start leads to Pair', async () => {
  const { controller, display, advance } = await createOutage();
  controller.openScreen(null);
  await advance(MINUTE_MS);
  display.dispatch(newCodeRequested());
  display.host.isOnline = true;
  controller.openScreen('PairedSetup');
  await advance(100);
  expect(selectIsControllerPaired(controller.state)).toBe(false);
});

it('resuming sends no device name in plain', async () => {
  const { network, controller, advance, getStatuses } = await createPairedDevices();
  const writes = captureTraffic(network);
  await controller.restartAfter(100);
  await advance(100);
  expect(getStatuses()).toEqual(BOTH_CONNECTED);
  expect(writes.map(({ payload }) => String(payload)).join()).not.toMatch(
    /Referee phone|Gym tablet/,
  );
});

it("the link heals when the display's id is damaged", async () => {
  const { controller, display, advance, getStatuses } = await createPairedDevices();
  await display.restartAfter(0, () => display.services.deviceOnlyStore.set('display/id', '{'));
  await advance(1000);
  expect(getStatuses()).toEqual(BOTH_CONNECTED);
  expect(controller.controllerLink.pairing.displayId).toBe(display.state.display.displayId);
});

it('a moved display is found among other records that carry its id', async () => {
  const { network, display, advance, getStatuses } = await createPairedDevices();
  const txt = { v: '1', vmax: '2', id: display.state.display.displayId };
  const addForgedRecords = () =>
    Array.from({ length: 5 }, () =>
      network.registry.addService(
        { name: 'Forged', port: DEFAULT_PORT, txt },
        network.allocateAddress(),
      ),
    );
  addForgedRecords();
  await display.restartAfter(0, () => (display.host.address = network.allocateAddress()));
  await advance(0);
  addForgedRecords();
  await advance(10_000);
  expect(getStatuses()).toEqual(BOTH_CONNECTED);
});
