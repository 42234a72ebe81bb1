import { controllerLinkEventOccurred } from '@state/link/controller/controllerSlice';
import { displayLeaveRequested, newCodeRequested } from '@state/link/display/displaySlice';
import { clearAllData, deleteMatch } from '@state/records/recordsThunks';

import {
  addPointsToBoth,
  getScore,
  listStoredRecords,
  listStoredScores,
  loadRecord,
} from '../support/handover';
import { createPairedDevices } from '../support/simulation';
import { createPhotoBase64 } from '../support/testServices';
import { captureTraffic } from '../support/trafficCapture';

async function playToTenAll() {
  const devices = await createPairedDevices();
  const photoUri = await devices.controller.setTeamPhoto('home', createPhotoBase64());
  addPointsToBoth(devices.controller, 10);
  await devices.advance(500);
  const hasStoredPhoto = async () =>
    (await devices.display.storage.photos.readPhoto(photoUri)) !== null;
  return { ...devices, hasStoredPhoto };
}

function failWrites({ services }) {
  jest.spyOn(services.keyValueStore, 'set').mockImplementation(() => {
    throw new Error('ENOSPC');
  });
}

it('equals the record on the controller within 100 ms of a point', async () => {
  const { controller, display, advance } = await playToTenAll();
  controller.addPoints('home', 3);
  await advance(100);
  expect(display.storage.replica.load()).toEqual(loadRecord(controller));
});

it('survives a restart of the display, with its photos', async () => {
  const { controller, display, advance } = await playToTenAll();
  controller.powerOff();
  await display.restartAfter(1000);
  await advance(0);
  expect(display.storage.replica.load()).toEqual(loadRecord(controller));
  expect(Object.keys(display.state.displayBoard.photos)).toHaveLength(1);
});

it('takes the place of a damaged board', async () => {
  const { controller, display } = await playToTenAll();
  controller.powerOff();
  await display.restartAfter(0, () => display.services.deviceOnlyStore.set('display/board', '{'));
  expect(getScore(display.shownMatch)).toEqual([10, 10]);
});

it('stays at an earlier moment of the match until a long catch-up is complete', async () => {
  const { controller, display, network, advance } = await playToTenAll();
  const earlierRecord = loadRecord(controller);
  network.latencyMs = 100;
  addPointsToBoth(controller, 200);
  await advance(2000);
  expect(getScore(display.shownMatch)).toEqual([210, 210]);
  expect(display.storage.replica.load()).toEqual(earlierRecord);
  await advance(20_000);
  expect(display.storage.replica.load()).toEqual(loadRecord(controller));
});

it('costs no more traffic for a point at event 1,000 than at event 40', async () => {
  const { controller, network, advance } = await playToTenAll();
  const writes = captureTraffic(network);
  async function measurePointAfter(pairCount) {
    addPointsToBoth(controller, pairCount);
    await advance(2000);
    writes.splice(0);
    controller.addPoints('home');
    await advance(1000);
    return writes.reduce((sum, { bytes }) => sum + bytes.length, 0);
  }
  const earlyByteCount = await measurePointAfter(10);
  expect(await measurePointAfter(480)).toBeLessThan(1.1 * earlyByteCount);
});

it('is not sent again after a reconnect', async () => {
  const { controller, network, advance } = await playToTenAll();
  addPointsToBoth(controller, 200);
  await advance(2000);
  const writes = captureTraffic(network);
  await controller.restartAfter(100);
  await advance(900);
  expect(writes.reduce((sum, { bytes }) => sum + bytes.length, 0)).toBeLessThan(12_000);
});

it.each([
  ['starts another match', ({ controller }) => controller.startMatch('football')],
  [
    'starts a Single device match',
    ({ controller }) => controller.startMatch('football', { mode: 'single' }),
  ],
  ['deletes the match', ({ controller }) => controller.dispatch(deleteMatch(controller.match.id))],
  [
    'unpairs',
    ({ controller }) => controller.dispatch(controllerLinkEventOccurred({ type: 'unpaired' })),
  ],
  ['clears its data', ({ controller }) => controller.dispatch(clearAllData())],
  [
    'starts another match during an outage',
    ({ controller, display }) => display.restartAfter(100, () => controller.startMatch('football')),
  ],
  [
    'deletes the match during an outage',
    ({ controller, display }) =>
      display.restartAfter(100, () => controller.dispatch(deleteMatch(controller.match.id))),
  ],
])('is deleted with its photos when the controller %s', async (_name, moveOn) => {
  const devices = await playToTenAll();
  const { display, advance, hasStoredPhoto } = devices;
  const matchId = devices.controller.match.id;
  await moveOn(devices);
  await advance(1000);
  expect(display.storage.replica.load()?.snapshot.match.id).not.toBe(matchId);
  expect([listStoredScores(display), await hasStoredPhoto()]).toEqual([[], false]);
});

it.each([
  [
    'the controller moves on while its writes fail',
    ({ controller }) => {
      failWrites(controller);
      controller.startMatch('football');
    },
  ],
  ['the user leaves the display', ({ display }) => display.dispatch(displayLeaveRequested())],
  [
    'another controller shows its own match',
    ({ simulation, display }) => {
      const otherController = simulation.addController();
      otherController.addPoints('home');
      display.dispatch(newCodeRequested());
      return simulation.enterPasscode(otherController, display);
    },
  ],
])('moves to History with its photos when %s', async (_name, displaceMatch) => {
  const devices = await playToTenAll();
  await displaceMatch(devices);
  await devices.advance(1000);
  expect([listStoredScores(devices.display), await devices.hasStoredPhoto()]).toEqual([
    [[10, 10]],
    true,
  ]);
});

it('has its clock stopped in History', async () => {
  const { controller, display, advance } = await playToTenAll();
  controller.applyAction({ type: 'startClock' });
  await advance(5000);
  display.dispatch(displayLeaveRequested());
  expect(listStoredRecords(display)[0].snapshot.match).toMatchObject({
    clockRunning: false,
    clockMs: expect.closeTo(5000, -2),
  });
});
