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

  it('sounds on no guess during an outage, and once when time is really up', async () => {
    const { controller, display, advance } = await startCountDown(20_000);
    await advance(100);
    display.host.isOnline = false;
    await advance(5900);
    controller.applyAction({ type: 'pauseClock' });
    await advance(16_000);
    expect([display.readClockMs(), display.hornCount, display.state.app.timeUpCount]).toEqual([
      0, 0, 0,
    ]);
    display.host.isOnline = true;
    controller.applyAction({ type: 'startClock' });
    await advance(20_000);
    expect(display.hornCount).toBe(1);
  });
});

describe('while the controller sleeps', () => {
  async function sleepDuringCountDown(readingMs) {
    const devices = await startCountDown(readingMs);
    devices.controller.enterBackground();
    return devices;
  }

  it('the display knows it', async () => {
    const { display, advance } = await sleepDuringCountDown(60_000);
    await advance(40_000);
    expect(display.displayLink).toMatchObject({ status: 'lost', isControllerAsleep: true });
  });

  it('the display sounds the horn on time', async () => {
    const { display, advance } = await sleepDuringCountDown(60_000);
    await advance(59_990);
    expect(display.hornCount).toBe(0);
    await advance(20);
    expect(display.hornCount).toBe(1);
  });

  it('the display sounds no second horn when the controller wakes and confirms it', async () => {
    const { controller, display, advance } = await sleepDuringCountDown(60_000);
    await advance(61_000);
    controller.enterForeground();
    await advance(3000);
    expect(display.shownMatch.timeUpAt).not.toBeNull();
    expect(display.hornCount).toBe(1);
  });

  it('the display signals the end of a time-out once', async () => {
    const { controller, display, advance } = await createPairedDevices();
    controller.applyAction({ type: 'startTimeout', side: 'home' });
    controller.enterBackground();
    await advance(60_100);
    expect(display.hornCount).toBe(1);
    controller.enterForeground();
    await advance(3000);
    expect(display.hornCount).toBe(1);
  });

  it('the display signals the end of a second time-out too', async () => {
    const { controller, display, advance } = await createPairedDevices();
    controller.applyAction({ type: 'startTimeout', side: 'home' });
    await advance(70_000);
    controller.applyAction({ type: 'startTimeout', side: 'away' });
    controller.enterBackground();
    await advance(60_100);
    expect(display.hornCount).toBe(2);
  });

  it('the notice lapses on reconnection, so a later outage sounds no horn', async () => {
    const { controller, display, advance } = await sleepDuringCountDown(60_000);
    await advance(5000);
    controller.enterForeground();
    await advance(1000);
    display.host.isOnline = false;
    await advance(60_000);
    expect([display.displayLink.isControllerAsleep, display.hornCount]).toEqual([false, 0]);
  });

  it('a change of its time after it wakes does not count as more sleep', async () => {
    const { controller, advance } = await sleepDuringCountDown(60_000);
    controller.enterForeground();
    const readingMs = controller.readClockMs();
    controller.shiftWallClock(HOUR_MS);
    await advance(2000);
    expect(controller.readClockMs()).toBe(readingMs - 2000);
  });

  it('its match clock runs on, though its monotonic clock does not', async () => {
    const { controller, advance } = await sleepDuringCountDown(300_000);
    await advance(120_000);
    controller.enterForeground();
    await advance(2000);
    expect(controller.readClockMs()).toBe(178_000);
  });
});

describe('a display that wakes', () => {
  it('is not connected on a socket from before its sleep', async () => {
    const { display, advance } = await createPairedDevices();
    display.enterBackground();
    await advance(500);
    display.enterForeground();
    expect(display.displayLink.status).toBe('reconnecting');
  });

  it('has its clock right at once if its time moved and its socket survived', async () => {
    const { controller, display, advance } = await startCountDown(580_000);
    await advance(5000);
    display.services.lifecycle.emit('background');
    display.shiftWallClock(HOUR_MS);
    await advance(1000);
    display.services.lifecycle.emit('active');
    await advance(30);
    expect(Math.abs(display.readClockMs() - controller.readClockMs())).toBeLessThan(TOLERANCE_MS);
  });
});
