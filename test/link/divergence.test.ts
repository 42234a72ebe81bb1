import { copyChosen } from '@state/link/controller/comparisonSlice';
import { handoverApproved } from '@state/link/display/displayBoardSlice';
import { newCodeRequested } from '@state/link/display/displaySlice';
import { deleteMatch } from '@state/records/recordsThunks';

import {
  addPointsToBoth,
  createCheckpoint,
  getScore,
  handOverToSparePhone,
  listStoredScores,
  loadRecord,
} from '../support/handover';
import { createPairedDevices } from '../support/simulation';

/** Plays to 20–20. `rollBack` returns the stopped controller's stores to 10–10. */
async function playToTwentyAll() {
  const devices = await createPairedDevices();
  addPointsToBoth(devices.controller, 10);
  const rollBack = createCheckpoint(devices.controller);
  addPointsToBoth(devices.controller, 10);
  await devices.advance(500);
  return { ...devices, rollBack };
}

describe('a controller with an earlier copy', () => {
  it('is restored from the display after failed writes and a kill', async () => {
    const { controller, display, advance } = await createPairedDevices();
    addPointsToBoth(controller, 10);
    const failingWrite = jest
      .spyOn(controller.services.keyValueStore, 'set')
      .mockImplementation(() => {
        throw new Error('ENOSPC');
      });
    addPointsToBoth(controller, 10);
    await advance(500);
    const { events } = loadRecord(controller);
    await controller.restartAfter(100, () => failingWrite.mockRestore());
    await advance(500);
    expect(loadRecord(controller).events).toEqual(events);
    expect(controller.comparison).toEqual({ status: 'settled', outcome: 'restored' });
    expect(display.shownMatch).toEqual(controller.match);
  });

  it('never shows it on the display', async () => {
    const { controller, display, advance, rollBack } = await playToTwentyAll();
    const shownScores = new Set();
    display.store.subscribe(() => shownScores.add(display.shownMatch.homeScore));
    await controller.restartAfter(100, rollBack);
    await advance(500);
    expect([...shownScores]).toEqual([20]);
  });

  it('takes the higher rev if the logs are equal', async () => {
    const { controller, advance } = await playToTwentyAll();
    const rollBack = createCheckpoint(controller);
    controller.applyAction({ type: 'swapSides' });
    await advance(500);
    await controller.restartAfter(100, rollBack);
    await advance(500);
    expect(controller.match.sidesSwapped).toBe(true);
  });

  it('gets back a match whose very start was never saved', async () => {
    const { controller, advance, rollBack } = await playToTwentyAll();
    controller.startMatch('football');
    controller.addPoints('away');
    await advance(500);
    await controller.restartAfter(100, rollBack);
    await advance(500);
    expect(controller.match).toMatchObject({ sport: 'football', awayScore: 1 });
  });

  it('that has moved on gets the later copy in History, with its clock stopped', async () => {
    const { controller, advance, rollBack } = await playToTwentyAll();
    const matchId = controller.match.id;
    controller.applyAction({ type: 'startClock' });
    await advance(500);
    await controller.restartAfter(100, rollBack);
    controller.startMatch('football');
    await advance(500);
    expect(loadRecord(controller, matchId).snapshot.match).toMatchObject({
      homeScore: 20,
      clockRunning: false,
    });
  });
});

describe('a controller with a later copy', () => {
  it('wins even with the lower rev', async () => {
    const { controller, display, advance } = await playToTwentyAll();
    const rollBack = createCheckpoint(controller);
    Array(4)
      .fill({ type: 'swapSides' })
      .forEach(action => controller.applyAction(action));
    await advance(500);
    await controller.restartAfter(100, rollBack);
    controller.addPoints('home');
    await advance(500);
    expect(display.storage.replica.load()).toEqual(loadRecord(controller));
    expect([getScore(display.shownMatch), listStoredScores(display)]).toEqual([[21, 20], []]);
  });

  it('goes on without a question or a second copy after pairing again', async () => {
    const { simulation, controller, display } = await playToTwentyAll();
    display.dispatch(newCodeRequested());
    controller.addPoints('home');
    await simulation.enterPasscode(controller, display);
    expect([getScore(display.shownMatch), listStoredScores(display)]).toEqual([[21, 20], []]);
  });
});

it.each([
  ['snapshot', matchId => `match/${matchId}`],
  ['event', matchId => `event/${matchId}/7`],
])('repairs a damaged %s from the display', async (_name, getKey) => {
  const { controller, advance } = await playToTwentyAll();
  const { snapshot, events } = loadRecord(controller);
  const key = getKey(snapshot.match.id);
  expect(controller.services.keyValueStore.getString(key)).toBeDefined();
  await controller.restartAfter(100, () => controller.services.keyValueStore.set(key, '{'));
  await advance(500);
  expect(loadRecord(controller)).toMatchObject({ events, snapshot: { undoSteps: { length: 20 } } });
});

describe.each([
  [
    'a rolled-back controller scores offline',
    async ({ controller, advance, rollBack }) => {
      await controller.restartAfter(100, rollBack);
      controller.addPoints('away', 3);
      await advance(500);
      return { own: [10, 13], display: [20, 20] };
    },
  ],
  [
    'the old controller scores offline and pairs again after a handover',
    async devices => {
      const { simulation, controller, display, advance } = devices;
      controller.powerOff();
      (await handOverToSparePhone(devices)).addPoints('home', 2);
      controller.powerOn();
      controller.addPoints('away', 3);
      await advance(500);
      display.dispatch(newCodeRequested());
      await simulation.enterPasscode(controller, display);
      display.dispatch(handoverApproved());
      await advance(500);
      return { own: [20, 23], display: [22, 20] };
    },
  ],
])('when %s', (_name, diverge) => {
  it('both scores are shown, and neither is overwritten', async () => {
    const devices = await playToTwentyAll();
    const { controller, display, advance } = devices;
    const scores = await diverge(devices);
    await advance(60_000);
    const { ownMatch, displayMatch } = controller.comparison;
    expect([ownMatch, displayMatch, controller.match, display.shownMatch].map(getScore)).toEqual([
      scores.own,
      scores.display,
      scores.own,
      scores.display,
    ]);
  });

  it("deleting the own copy instead of choosing leaves the display's", async () => {
    const devices = await playToTwentyAll();
    const { controller, advance } = devices;
    const scores = await diverge(devices);
    controller.dispatch(deleteMatch(controller.match.id));
    await advance(500);
    expect(listStoredScores(controller)).toEqual([scores.display]);
  });

  it.each(['own', 'display'])('choosing the %s copy keeps the other in History', async choice => {
    const devices = await playToTwentyAll();
    const { controller, display, advance } = devices;
    const scores = await diverge(devices);
    controller.dispatch(copyChosen(choice));
    await advance(500);
    expect(getScore(display.shownMatch)).toEqual(scores[choice]);
    expect(display.storage.replica.load()).toEqual(loadRecord(controller));
    expect(listStoredScores(controller)).toEqual([scores.own, scores.display].sort());
  });
});
