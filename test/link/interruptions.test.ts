import { copyChosen, offerAnswered } from '@state/link/controller/comparisonSlice';
import { handoverApproved } from '@state/link/display/displayBoardSlice';
import {
  displayLeaveRequested,
  localScoringRequested,
  newCodeRequested,
} from '@state/link/display/displaySlice';

import {
  addPointsToBoth,
  createCheckpoint,
  getScore,
  handOverToSparePhone,
  listStoredScores,
  loadRecord,
  pairSparePhone,
  scoreOnDisplay,
} from '../support/handover';
import { createPairedDevices } from '../support/simulation';
import { createPhotoBase64 } from '../support/testServices';

async function playToTenAll() {
  const devices = await createPairedDevices();
  await devices.controller.setTeamPhoto('home', createPhotoBase64());
  addPointsToBoth(devices.controller, 10);
  await devices.advance(500);
  return devices;
}

async function sleepAndWake({ advance }, device) {
  device.enterBackground();
  await advance(10_000);
  device.enterForeground();
  await advance(1000);
}

async function disconnectAndReconnect({ advance }, device) {
  device.host.isOnline = false;
  await advance(10_000);
  device.host.isOnline = true;
  await advance(3000);
}

describe.each([
  ['sleeps', sleepAndWake],
  ['loses the network', disconnectAndReconnect],
])('a spare phone on Pair that %s', (_name, interruptLink) => {
  it('gets the offer again', async () => {
    const devices = await playToTenAll();
    const spare = await pairSparePhone(devices);
    await interruptLink(devices, spare);
    expect(spare.comparison.status).toBe('offered');
  });

  it('is not asked again once it has accepted', async () => {
    const devices = await playToTenAll();
    const spare = await pairSparePhone(devices);
    spare.dispatch(offerAnswered({ isAccepted: true }));
    await interruptLink(devices, spare);
    expect(spare.comparison.status).toBe('awaitingApproval');
  });

  it('still receives nothing without the tap on the display', async () => {
    const devices = await playToTenAll();
    const spare = await pairSparePhone(devices);
    spare.dispatch(offerAnswered({ isAccepted: true }));
    await devices.advance(100);
    await interruptLink(devices, spare);
    expect(listStoredScores(spare)).toEqual([]);
  });

  it('continues the match after an interrupted transfer, even with a newer one of its own', async () => {
    const devices = await playToTenAll();
    const spare = devices.simulation.addDevice('Spare phone');
    spare.startMatch('football', { mode: 'single' });
    spare.addPoints('home');
    await pairSparePhone(devices, spare);
    spare.dispatch(offerAnswered({ isAccepted: true }));
    await devices.advance(100);
    devices.display.dispatch(handoverApproved());
    await interruptLink(devices, spare);
    expect(spare.comparison).toEqual({ status: 'settled', outcome: 'continued' });
    expect(getScore(spare.match)).toEqual([10, 10]);
  });
});

it('a spare phone that restarts during the offer does not show its own finished match', async () => {
  const devices = await playToTenAll();
  const spare = devices.simulation.addDevice('Spare phone');
  spare.startMatch('football');
  spare.applyAction({ type: 'endMatch' });
  await pairSparePhone(devices, spare);
  await spare.restartAfter(1000);
  await devices.advance(1000);
  expect(getScore(devices.display.shownMatch)).toEqual([10, 10]);
});

it('a spare phone that restarts during the transfer continues the match, not its own finished one', async () => {
  const devices = await playToTenAll();
  const spare = devices.simulation.addDevice('Spare phone');
  spare.startMatch('football');
  spare.applyAction({ type: 'endMatch' });
  await pairSparePhone(devices, spare);
  spare.dispatch(offerAnswered({ isAccepted: true }));
  await devices.advance(100);
  devices.display.dispatch(handoverApproved());
  await spare.restartAfter(1000);
  await devices.advance(1000);
  expect([spare.match, devices.display.shownMatch].map(getScore)).toEqual([
    [10, 10],
    [10, 10],
  ]);
});

it('a restore loses no point if the link drops while its photo is being written', async () => {
  const devices = await playToTenAll();
  const { controller, display, advance } = devices;
  const rollBack = createCheckpoint(controller);
  addPointsToBoth(controller, 10);
  await advance(500);
  await controller.restartAfter(100, rollBack);
  await advance(0);
  const { files, time } = controller.services;
  jest
    .spyOn(files, 'exists')
    .mockReturnValueOnce(new Promise(resolve => time.startTimer(() => resolve(true), 5000)));
  await advance(500);
  display.host.isOnline = false;
  await advance(5000);
  display.host.isOnline = true;
  await advance(3000);
  expect([controller.match, display.shownMatch].map(getScore)).toEqual([
    [20, 20],
    [20, 20],
  ]);
});

it('a choice of the own copy holds on a full disk and a slow link', async () => {
  const { controller, display, network, advance } = await playToTenAll();
  const rollBack = createCheckpoint(controller);
  addPointsToBoth(controller, 10);
  await advance(500);
  await controller.restartAfter(100, rollBack);
  jest.spyOn(controller.services.keyValueStore, 'set').mockImplementation(() => {
    throw new Error('ENOSPC');
  });
  controller.addPoints('away', 3);
  network.latencyMs = 100;
  await advance(3000);
  controller.dispatch(copyChosen('own'));
  await advance(3000);
  expect([getScore(display.shownMatch), listStoredScores(display)]).toEqual([[10, 13], [[20, 20]]]);
});

describe('a controller that paired again after New code', () => {
  async function pairAgain() {
    const devices = await playToTenAll();
    devices.display.dispatch(newCodeRequested());
    await devices.simulation.enterPasscode(devices.controller, devices.display);
    return devices;
  }

  it('is not offered its own match after starting the next during an outage', async () => {
    const { controller, display, advance } = await pairAgain();
    await display.restartAfter(100, () => controller.startMatch('football'));
    await advance(1000);
    expect(display.shownMatch.sport).toBe('football');
  });

  it('is restored without a tap on the display', async () => {
    const { controller, advance } = await pairAgain();
    const rollBack = createCheckpoint(controller);
    controller.addPoints('home');
    await advance(500);
    await controller.restartAfter(100, rollBack);
    await advance(500);
    expect(getScore(controller.match)).toEqual([11, 10]);
  });
});

describe('a display that left in mid-match', () => {
  it.each([
    ['Leave', displayLeaveRequested],
    ['Score on this device', localScoringRequested],
  ])('by %s can continue the match from another display', async (_name, createAction) => {
    const devices = await playToTenAll();
    const { simulation, controller, display: formerDisplay, advance } = devices;
    controller.applyAction({ type: 'startClock' });
    await advance(500);
    formerDisplay.dispatch(createAction());
    formerDisplay.openScreen(null);
    const display = await simulation.addDisplay('Late tablet');
    await simulation.enterPasscode(controller, display);
    controller.powerOff();
    (await handOverToSparePhone({ ...devices, display }, formerDisplay)).addPoints('home');
    await advance(100);
    expect(display.shownMatch).toMatchObject({ homeScore: 11, clockRunning: true });
  });

  it('has the match once in its History after showing it again', async () => {
    const { simulation, controller, display, advance } = await playToTenAll();
    controller.applyAction({ type: 'startClock' });
    await advance(500);
    display.dispatch(displayLeaveRequested());
    await simulation.enterPasscode(controller, display);
    controller.addPoints('home');
    await advance(500);
    display.dispatch(displayLeaveRequested());
    expect(listStoredScores(display)).toEqual([[11, 10]]);
  });
});

it('Score on this device keeps one whole copy after a kill at any of its writes', async () => {
  for (let allowedCount = 0, wasCutShort = true; wasCutShort; allowedCount++) {
    const devices = await createPairedDevices();
    const { controller, display, advance } = devices;
    addPointsToBoth(controller, 1);
    await advance(500);
    controller.powerOff();
    let writeCount = 0;
    const { keyValueStore, deviceOnlyStore } = display.services;
    const spies = [keyValueStore, deviceOnlyStore].flatMap(store =>
      ['set', 'remove'].map(methodName => {
        const write = store[methodName];
        return jest
          .spyOn(store, methodName)
          .mockImplementation((...args) => writeCount++ < allowedCount && write(...args));
      }),
    );
    scoreOnDisplay(devices);
    wasCutShort = writeCount > allowedCount;
    await display.restartAfter(0, () => spies.forEach(spy => spy.mockRestore()));
    scoreOnDisplay(devices);
    expect([allowedCount, listStoredScores(display)]).toEqual([allowedCount, [[1, 1]]]);
    expect(loadRecord(display).events).toEqual(loadRecord(controller).events);
  }
});
