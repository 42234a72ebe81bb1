import { parseAddress } from '@domain/link/address';
import { DEFAULT_PORT } from '@domain/link/protocol';
import { controllerLinkEventOccurred } from '@state/link/controller/controllerSlice';
import { selectDisplayAddress } from '@state/link/display/ownListing';
import { newCodeRequested } from '@state/link/display/displaySlice';
import { clearAllData } from '@state/records/recordsThunks';
import { settingsChanged } from '@state/settings/settingsSlice';

import {
  connectScriptedClient,
  createHelloText,
  startScriptedServer,
} from '../support/scriptedPeer';
import {
  BOTH_CONNECTED,
  createPairedDevices,
  createUnpairedDevices,
  Simulation,
} from '../support/simulation';
import { PASSCODE, WRONG_PASSCODE } from '../support/testServices';

describe('with the right passcode', () => {
  it('sends the match', async () => {
    const { controller, display, getStatuses } = await createPairedDevices();
    expect(getStatuses()).toEqual(BOTH_CONNECTED);
    expect(display.shownMatch).toEqual(controller.match);
  });

  it('tells each side the name of the other', async () => {
    const { controller, display } = await createPairedDevices();
    expect(display.displayLink.pairing.peerName).toBe('Referee phone');
    expect(controller.controllerLink.pairing.peerName).toBe('Gym tablet');
  });

  it('stores the passcode on neither side', async () => {
    const { controller, display } = await createPairedDevices();
    const stores = [controller, display].flatMap(({ services }) => [
      services.keyValueStore,
      services.deviceOnlyStore,
    ]);
    for (const store of stores) {
      expect(store.getAllKeys().map(store.getString).join()).not.toContain(PASSCODE);
    }
  });

  it('pairs a device whose name is 24 long emoji', async () => {
    const { simulation, controller, display } = await createUnpairedDevices();
    controller.dispatch(settingsChanged({ deviceName: '👨‍👩‍👧‍👦'.repeat(24) }));
    await simulation.enterPasscode(controller, display);
    expect(display.displayLink.pairing.peerName).toBe('👨‍👩‍👧‍👦👨‍👩‍👧‍👦…');
  });

  it('pairs a device whose default name is longer than a typed one can be', async () => {
    const { simulation, controller } = await createUnpairedDevices();
    const display = await simulation.addDisplay('x'.repeat(40));
    expect(await simulation.enterPasscode(controller, display)).toEqual({ status: 'paired' });
  });

  it('shows Verifying between hello and auth', async () => {
    const { simulation, display } = await createUnpairedDevices();
    const client = await connectScriptedClient(simulation, display.address);
    await client.sendHello(PASSCODE);
    expect(display.displayLink.status).toBe('verifying');
  });

  it('spends the passcode at the first sealed message after authOk', async () => {
    const { simulation, display } = await createUnpairedDevices();
    const client = await connectScriptedClient(simulation, display.address);
    await client.sendHello(PASSCODE);
    await client.sendAuth();
    expect(display.passcode).toBe(PASSCODE);
    await client.sendFrame(client.sealMessage({ type: 'ping', now: 0 }));
    expect(display.passcode).toBeNull();
  });

  it('completes without a second passcode if the network fails right after authOk', async () => {
    const { controller, display, advance, getStatuses } = await createUnpairedDevices();
    controller
      .waitUntil(state => state.controller.link.pairing)
      .then(() => (display.host.isOnline = false));
    controller.requestPairing(display.address);
    await advance(20_000);
    expect(getStatuses()).toEqual(['reconnecting', 'waiting']);
    display.host.isOnline = true;
    await advance(2000);
    expect(getStatuses()).toEqual(BOTH_CONNECTED);
  });
});

describe('refusals', () => {
  it('never retries a wrong passcode by itself', async () => {
    const { simulation, controller, display, advance } = await createUnpairedDevices();
    await simulation.enterPasscode(controller, display, WRONG_PASSCODE);
    await advance(30_000);
    expect(controller.host.connectTimes).toHaveLength(1);
  });

  it('tells a second controller that the display is busy', async () => {
    const { simulation, display, getStatuses } = await createPairedDevices();
    const attempt = await simulation.enterPasscode(simulation.addController(), display, PASSCODE);
    expect(attempt.refusal.reason).toBe('busy');
    expect(getStatuses()).toEqual(BOTH_CONNECTED);
  });

  it('refuses another protocol version, whatever its other fields', async () => {
    const { simulation, display } = await createUnpairedDevices();
    const client = await connectScriptedClient(simulation, display.address);
    await client.sendFrame(createHelloText({ v: 3, nonce: [1, 2] }));
    expect(client.lastPlainMessage).toEqual({ type: 'authFail', reason: 'version' });
  });

  it('reports a display that refuses this version', async () => {
    const { simulation, controller } = await createUnpairedDevices();
    const newerDisplay = await startScriptedServer(simulation, (_hello, { webSocket }) =>
      webSocket.send('{"type":"authFail","reason":"version"}'),
    );
    expect(
      (await simulation.enterPasscode(controller, newerDisplay, PASSCODE)).refusal.reason,
    ).toBe('version');
  });

  it('refuses the previous passcode after New code', async () => {
    const { simulation, controller, display } = await createUnpairedDevices();
    display.dispatch(newCodeRequested());
    expect((await simulation.enterPasscode(controller, display, PASSCODE)).refusal.reason).toBe(
      'wrong',
    );
  });

  it('refuses a handshake that began before New code', async () => {
    const { simulation, display } = await createUnpairedDevices();
    const client = await connectScriptedClient(simulation, display.address);
    await client.sendHello(PASSCODE);
    display.dispatch(newCodeRequested());
    await client.sendAuth();
    expect(client.lastPlainMessage.reason).toBe('wrong');
  });

  it('does not pair a handshake that got authOk before New code', async () => {
    const { simulation, controller, display } = await createUnpairedDevices();
    const client = await connectScriptedClient(simulation, display.address);
    await client.sendHello(PASSCODE);
    await client.sendAuth();
    display.dispatch(newCodeRequested());
    await client.sendMessage({ type: 'state', match: controller.match, rev: 1, now: 0 });
    expect([
      display.displayLink.status,
      display.shownMatch,
      display.storage.displayPairing.read(),
    ]).toEqual(['waiting', null, null]);
  });

  it('disconnects a revoked controller that ignores bye', async () => {
    const { simulation, controller, display } = await createUnpairedDevices();
    const client = await connectScriptedClient(simulation, display.address);
    await client.sendHello(PASSCODE);
    await client.sendAuth();
    await client.sendMessage({ type: 'ping', now: 0 });
    display.dispatch(newCodeRequested());
    await client.sendMessage({ type: 'state', match: controller.match, rev: 1, now: 0 });
    expect([client.isClosed, display.shownMatch]).toEqual([true, null]);
  });

  it('reports a display that accepts but stays silent as not found after 5 s', async () => {
    const { network, controller, advance } = await createUnpairedDevices();
    const silentHost = network.addHost();
    const { port } = await silentHost.listen(0, { onSocket: () => {} });
    controller.requestPairing({ host: silentHost.address, port });
    await advance(4999 + 2 * network.latencyMs);
    expect(controller.state.controller.attempt.status).toBe('pending');
    await advance(1);
    expect(controller.state.controller.attempt.status).toBe('notFound');
  });
});

describe('finding the display', () => {
  it.each(['192.0.2.1', `192.0.2.1:${DEFAULT_PORT}`, ' 192. 0.2 .1 ', '192,0,2,1'])(
    'pairs with the typed address "%s" when discovery finds nothing',
    async text => {
      const { network, controller, advance, getStatuses } = await createUnpairedDevices();
      network.blocksMulticast = true;
      controller.requestPairing(parseAddress(text));
      await advance(500);
      expect(getStatuses()).toEqual(BOTH_CONNECTED);
    },
  );

  it('takes another port if the default one is busy', async () => {
    const simulation = new Simulation();
    const display = simulation.addDevice();
    await display.host.listen(DEFAULT_PORT, {});
    display.openScreen('Display');
    await simulation.advance(0);
    expect(selectDisplayAddress(display.state)).toBe('192.0.2.1:50000');
  });

  it('lists two displays with one name under different ids', async () => {
    const { simulation, controller } = await createUnpairedDevices();
    await simulation.addDisplay('Gym tablet');
    controller.openScreen('Pair');
    expect(new Set(controller.state.network.displays.map(({ id }) => id)).size).toBe(2);
  });

  it('finds displays once a denied permission is granted', async () => {
    const { controller, advance } = await createUnpairedDevices();
    controller.services.discovery.isDenied = true;
    controller.openScreen('Pair');
    await advance(100);
    expect(controller.state.network).toMatchObject({ isAccessDenied: true, displays: [] });
    controller.services.discovery.isDenied = false;
    controller.services.lifecycle.emit('active');
    await advance(100);
    expect(controller.state.network).toMatchObject({
      isAccessDenied: false,
      displays: [{ name: 'Gym tablet' }],
    });
  });

  it('stops listening when the display screen closes', async () => {
    const { display, advance } = await createUnpairedDevices();
    display.openScreen(null);
    await advance(0);
    expect(display.host.servers.size).toBe(0);
  });
});

describe('leaving', () => {
  it.each([
    [
      'the controller unpairs',
      ({ controller }) => controller.dispatch(controllerLinkEventOccurred({ type: 'unpaired' })),
    ],
    ['the controller clears its data', ({ controller }) => controller.dispatch(clearAllData())],
    ['the display asks for a new code', ({ display }) => display.dispatch(newCodeRequested())],
  ])('both sides forget the pairing when %s', async (_name, leave) => {
    const devices = await createPairedDevices();
    const { controller, display, advance } = devices;
    leave(devices);
    await advance(100);
    expect(controller.controllerLink.pairing).toBeUndefined();
    expect(display.passcode).toMatch(/^\d{6}$/);
    expect(controller.storage.controllerPairing.read()).toBeNull();
    expect(display.storage.displayPairing.read()).toBeNull();
  });

  it('frees the first display when the controller pairs with a second', async () => {
    const { simulation, controller, display } = await createPairedDevices();
    const secondDisplay = await simulation.addDisplay('Court 2');
    await simulation.enterPasscode(controller, secondDisplay);
    expect(display.displayLink.status).toBe('waiting');
    expect(secondDisplay.shownMatch).toEqual(controller.match);
  });
});

describe('a display that got a new code during an outage', () => {
  async function createRefusedController() {
    const devices = await createPairedDevices();
    const { controller, display, advance } = devices;
    await controller.restartAfter(4000, () => display.dispatch(newCodeRequested()));
    await advance(3000);
    return devices;
  }

  it('leaves the controller its key, and offers Pair again', async () => {
    const { controller } = await createRefusedController();
    expect(controller.controllerLink).toMatchObject({
      status: 'refused',
      refusal: { reason: 'unknown' },
    });
    expect(controller.storage.controllerPairing.read()).not.toBeNull();
  });

  it('gets every point once paired again', async () => {
    const { simulation, controller, display } = await createRefusedController();
    controller.addPoints('home', 3);
    await simulation.enterPasscode(controller, display);
    expect(display.shownMatch.homeScore).toBe(3);
    expect(controller.controllerLink.status).toBe('connected');
  });
});
