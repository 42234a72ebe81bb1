import { setTimeout as sleep } from 'node:timers/promises';

import { BOTH_CONNECTED, createPairedDevices, Simulation } from '../support/simulation';
import { createPhotoBase64, PASSCODE } from '../support/testServices';

/** The stand-ins' own controls, which the app never calls. */
const NON_PORT_METHODS = ['emit', 'constructor', 'sendSyn', 'setSuspended'];

function listPortMethods() {
  const device = new Simulation().addDevice();
  device.stop();
  return Object.entries(device.services).flatMap(([portName, port]) => {
    const prototype = Object.getPrototypeOf(port);
    const names = [
      ...Object.keys(port),
      ...(prototype === Object.prototype ? [] : Object.getOwnPropertyNames(prototype)),
    ];
    return names
      .filter(name => typeof port[name] === 'function' && !NON_PORT_METHODS.includes(name))
      .map(name => [portName, name]);
  });
}

/** Its errors hold secrets, as a native module's can. */
function breakMethod({ services, controllerLink, displayLink }, portName, methodName) {
  const { pairKey } = controllerLink.pairing ?? displayLink.pairing;
  return jest.spyOn(services[portName], methodName).mockImplementation(() => {
    throw new Error(`Falcons ${PASSCODE} ${pairKey}`);
  });
}

async function soundHorn({ controller, advance }) {
  controller.applyAction({ type: 'setClock', readingMs: 500 });
  controller.applyAction({ type: 'startClock' });
  await advance(1000);
}

describe.each(['controller', 'display'])('after a port on the %s has thrown', role => {
  it.each(listPortMethods())(
    'from %s.%s, the link, the horn and the photos work',
    async (portName, methodName) => {
      const devices = await createPairedDevices();
      const { controller, display, advance, getStatuses } = devices;
      const { pairKey } = display.displayLink.pairing;
      await controller.setTeamPhoto('home', createPhotoBase64());
      const brokenMethod = breakMethod(devices[role], portName, methodName);
      controller.addPoints('home', 2);
      await soundHorn(devices);
      devices[role].services.lifecycle.emit('background');
      devices[role].services.lifecycle.emit('active');
      await advance(5000);
      brokenMethod.mockRestore();
      // Without the time port's timers, a supervisor waits on real ones.
      await sleep(methodName === 'startTimer' ? 2100 : 0);
      await advance(8000);

      const hornCounts = [controller.hornCount, display.hornCount];
      controller.addPoints('away', 3);
      await soundHorn(devices);
      expect(getStatuses()).toEqual(BOTH_CONNECTED);
      expect(display.shownMatch).toEqual({ ...controller.match, awayScore: 3 });
      expect([controller.hornCount, display.hornCount]).toEqual(hornCounts.map(count => count + 1));
      expect(Object.keys(display.state.displayBoard.photos)).toHaveLength(1);
      const { logEntries } = devices[role].services.outputs;
      expect(logEntries.join()).not.toMatch(new RegExp(`Falcons|${PASSCODE}|${pairKey}`));
    },
  );
});

it.each([
  ['lifecycle', 'subscribe'],
  ['network', 'subscribe'],
  ['system', 'getDefaultDeviceName'],
  ['keyValueStore', 'getString'],
  ['deviceOnlyStore', 'getString'],
])('both ends recover from %s.%s throwing at launch', async (portName, methodName) => {
  const { controller, display, advance } = await createPairedDevices();
  controller.addPoints('home', 2);
  const brokenMethods = [controller, display].map(device =>
    breakMethod(device, portName, methodName),
  );
  await controller.restartAfter(100, () => display.restartAfter(100));
  await advance(1000);
  brokenMethods.forEach(method => method.mockRestore());
  await advance(3000);
  controller.openScreen('Controller');
  display.openScreen('Display');
  await advance(8000);
  controller.addPoints('home', 1);
  await advance(100);
  expect(display.shownMatch?.homeScore).toBe(3);
});

it('neither end says Connected while encrypt throws', async () => {
  const { controller, advance, getStatuses } = await createPairedDevices();
  breakMethod(controller, 'crypto', 'encrypt');
  controller.addPoints('home');
  await advance(5000);
  expect(getStatuses()).toEqual(['reconnecting', 'reconnecting']);
});

it('one exception from encrypt delays a point by less than a second', async () => {
  const { controller, display, advance } = await createPairedDevices();
  const brokenMethod = breakMethod(controller, 'crypto', 'encrypt');
  controller.addPoints('home');
  brokenMethod.mockRestore();
  await advance(999);
  expect(display.shownMatch.homeScore).toBe(1);
});

it('an exception while sending the part after an ack ends the connection, and it resumes', async () => {
  const { controller, display, advance } = await createPairedDevices();
  await controller.setTeamPhoto('home', createPhotoBase64(200_000));
  await advance(100);
  const brokenMethod = breakMethod(controller, 'crypto', 'encrypt');
  await advance(10);
  brokenMethod.mockRestore();
  await advance(2000);
  expect(Object.keys(display.state.displayBoard.photos)).toHaveLength(1);
});

it('a failed task is logged and restarted with backoff', async () => {
  const { controller, advance } = await createPairedDevices();
  const brokenMethod = breakMethod(controller, 'network', 'subscribe');
  await controller.restartAfter(0);
  await advance(100 + 200 + 400 + 800 + 1600 + 2000);
  expect(brokenMethod).toHaveBeenCalledTimes(7);
  expect(controller.services.outputs.logEntries[0]).toMatch(/^watchConnectivity failed: Error/);
});
