import { createPairedDevices, createUnpairedDevices } from '../support/simulation';

const HOUR_MS = 3_600_000;
const TOLERANCE_MS = 50;

async function startCountDown(readingMs) {
  const devices = await createPairedDevices();
  devices.controller.applyAction({ type: 'setClock', readingMs });
  devices.controller.applyAction({ type: 'startClock' });
  return devices;
}

it.each([90_000, -HOUR_MS])('agree when the wall clocks differ by %d ms', async skewMs => {
  const { simulation, controller, display, advance } = await createUnpairedDevices();
  await display.restartAfter(0, () => display.shiftWallClock(skewMs));
  await advance(0);
  await simulation.enterPasscode(controller, display);
  controller.applyAction({ type: 'startClock' });
  await advance(10_000);
  expect(Math.abs(display.readClockMs() - 590_000)).toBeLessThan(TOLERANCE_MS);
});

describe.each(['controller', 'display'])('when the time on the %s is changed', role => {
  it.each([-HOUR_MS, HOUR_MS, -1500])('by %d ms, neither match clock jumps', async deltaMs => {
    const devices = await startCountDown(300_000);
    await devices.advance(100);
    devices[role].shiftWallClock(deltaMs);
    for (let elapsedMs = 100; elapsedMs < 2500; elapsedMs++) {
      for (const device of [devices.controller, devices.display]) {
        expect(Math.abs(device.readClockMs() - (300_000 - elapsedMs))).toBeLessThan(TOLERANCE_MS);
      }
      await devices.advance(1);
    }
  });
});

it('ignore a burst of delayed messages', async () => {
  const { controller, display, network, advance } = await startCountDown(300_000);
  network.latencyMs = 700;
  await advance(5000);
  expect(Math.abs(display.readClockMs() - controller.readClockMs())).toBeLessThan(TOLERANCE_MS);
});

it('keep running on an unlinked display', async () => {
  const { controller, display, advance } = await startCountDown(300_000);
  await advance(100);
  display.host.isOnline = false;
  await advance(60_000);
  expect(Math.abs(display.readClockMs() - controller.readClockMs())).toBeLessThan(TOLERANCE_MS);
});

describe('the horn', () => {
  it('sounds once on each side at 0', async () => {
    const { controller, display, advance } = await startCountDown(2000);
    await advance(1999);
    expect([controller.hornCount, display.hornCount]).toEqual([0, 0]);
    await advance(20_000);
    expect([controller.hornCount, display.hornCount]).toEqual([1, 1]);
  });

  it('stays silent after a pause at 0.2 s over 500 ms of lag', async () => {
    const { controller, display, network, advance } = await startCountDown(2000);
    network.latencyMs = 500;
    await advance(1800);
    controller.applyAction({ type: 'pauseClock' });
    await advance(10_000);
    expect(display.hornCount).toBe(0);
    expect(display.readClockMs()).toBe(200);
  });

  it('sounds on an unlinked display, and not again when the link returns', async () => {
    const { display, advance } = await startCountDown(10_000);
    await advance(100);
    display.host.isOnline = false;
    await advance(10_000);
    expect(display.hornCount).toBe(1);
    display.host.isOnline = true;
    await advance(5000);
    expect(display.shownMatch.timeUpAt).not.toBeNull();
    expect(display.hornCount).toBe(1);
  });
});
