import { DEFAULT_PORT } from '@domain/link/protocol';
import { addressTyped } from '@state/link/controller/controllerSlice';

import { BOTH_CONNECTED, createPairedDevices } from '../support/simulation';

describe('when traffic drops silently', () => {
  async function createOutage() {
    const devices = await createPairedDevices();
    devices.display.host.isOnline = false;
    return devices;
  }

  it('both sides are reconnecting within 4 s', async () => {
    const { advance, getStatuses } = await createOutage();
    await advance(4000);
    expect(getStatuses()).toEqual(['reconnecting', 'reconnecting']);
  });

  it('both sides are lost 30 s later, and the board stays', async () => {
    const { advance, getStatuses, display, controller } = await createOutage();
    await advance(32_000);
    expect(getStatuses()).toEqual(['reconnecting', 'reconnecting']);
    await advance(2000);
    expect(getStatuses()).toEqual(['lost', 'lost']);
    expect(display.shownMatch).toEqual(controller.match);
  });

  it('both sides reconnect after 5 minutes, with every point', async () => {
    const { advance, getStatuses, display, controller } = await createOutage();
    for (let minute = 0; minute < 5; minute++) {
      controller.addPoints('away', 2);
      await advance(60_000);
    }
    display.host.isOnline = true;
    await advance(1100);
    expect(getStatuses()).toEqual(BOTH_CONNECTED);
    expect(display.shownMatch.awayScore).toBe(10);
  });

  it('the controller shows a point as unacknowledged until the display has it', async () => {
    const { advance, controller, display } = await createOutage();
    controller.addPoints('home');
    await advance(400);
    expect(controller.state.controller.delivery).toBe('overdue');
    display.host.isOnline = true;
    await advance(1000);
    expect(controller.state.controller.delivery).toBe('onTime');
  });
});

describe('after a restart, no passcode is needed', () => {
  it('by a display on another address and port, in the third quarter', async () => {
    const { network, controller, display, advance } = await createPairedDevices();
    controller.applyAction({ type: 'endPeriod' });
    controller.applyAction({ type: 'endPeriod' });
    await display.restartAfter(5000, async () => {
      controller.addPoints('home', 2);
      display.host.address = network.allocateAddress();
      await display.host.listen(DEFAULT_PORT, { onSocket: socket => socket.destroy() });
    });
    await advance(4000);
    expect(display.shownMatch).toMatchObject({ period: 3, homeScore: 2 });
    expect(controller.storage.controllerPairing.read().lastAddress).toEqual(display.address);
  });

  it('by the controller', async () => {
    const { controller, display, advance } = await createPairedDevices();
    controller.addPoints('home', 3);
    await controller.restartAfter(5000);
    controller.addPoints('home', 1);
    await advance(100);
    expect(display.shownMatch.homeScore).toBe(4);
  });

  it('by either side when both restart', async () => {
    const { controller, display, advance, getStatuses } = await createPairedDevices();
    await controller.restartAfter(1000, () => display.restartAfter(1000));
    await advance(2100);
    expect(getStatuses()).toEqual(BOTH_CONNECTED);
  });

  it('and the display shows the saved board before the controller returns', async () => {
    const { controller, display, advance } = await createPairedDevices();
    controller.addPoints('away', 3);
    await advance(100);
    controller.stop();
    await display.restartAfter(1000);
    expect(display.shownMatch.awayScore).toBe(3);
  });
});

describe.each(['controller', 'display'])('when the %s returns from the background', role => {
  async function returnFromBackground(durationMs) {
    const devices = await createPairedDevices();
    devices[role].enterBackground();
    devices[role].services.outputs.isKeptAwake = false;
    await devices.advance(durationMs);
    devices[role].enterForeground();
    return devices;
  }

  it.each([500, 600_000])('the link works again after %d ms away', async durationMs => {
    const { controller, display, advance } = await returnFromBackground(durationMs);
    controller.addPoints('home');
    await advance(role === 'controller' || durationMs > 3000 ? 100 : 3000);
    expect(display.shownMatch.homeScore).toBe(1);
  });

  it('keep-awake is on', async () => {
    const devices = await returnFromBackground(60_000);
    expect(devices[role].services.outputs.isKeptAwake).toBe(true);
  });
});

it('listens again after the server fails', async () => {
  const { controller, display, advance, getStatuses } = await createPairedDevices();
  const server = display.host.servers.get(DEFAULT_PORT);
  display.host.servers.clear();
  server.onError(new Error('accept failed'));
  await controller.restartAfter(0);
  await advance(2500);
  expect(getStatuses()).toEqual(BOTH_CONNECTED);
});

it('keeps two courts apart, even when their displays share a name and swap addresses', async () => {
  const { simulation, controller, display, advance } = await createPairedDevices();
  const otherDisplay = await simulation.addDisplay('Gym tablet');
  const otherController = simulation.addController();
  await simulation.enterPasscode(otherController, otherDisplay);
  await display.restartAfter(0, () =>
    otherDisplay.restartAfter(100, () => {
      [display.host.address, otherDisplay.host.address] = [
        otherDisplay.host.address,
        display.host.address,
      ];
    }),
  );
  controller.addPoints('home', 2);
  otherController.addPoints('away', 3);
  await advance(6000);
  expect(display.shownMatch).toEqual(controller.match);
  expect(otherDisplay.shownMatch).toEqual(otherController.match);
});

it('does not offer Pair again when another display answers at the last address', async () => {
  const { simulation, controller, display, advance } = await createPairedDevices();
  const otherDisplay = await simulation.addDisplay();
  display.stop();
  [display.host.address, otherDisplay.host.address] = [
    otherDisplay.host.address,
    display.host.address,
  ];
  await advance(10_000);
  expect(controller.controllerLink.status).toBe('reconnecting');
});

it('resumes at a typed address when the display moves and multicast is blocked', async () => {
  const { network, controller, display, advance, getStatuses } = await createPairedDevices();
  network.blocksMulticast = true;
  await display.restartAfter(0, () => (display.host.address = network.allocateAddress()));
  await advance(40_000);
  controller.dispatch(addressTyped(display.address));
  await advance(4100);
  expect(getStatuses()).toEqual(BOTH_CONNECTED);
});
