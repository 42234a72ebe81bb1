import { buildMatchReport } from '@domain/match/report';
import { offerAnswered } from '@state/link/controller/comparisonSlice';
import { controllerLinkEventOccurred } from '@state/link/controller/controllerSlice';
import { handoverApproved } from '@state/link/display/displayBoardSlice';
import { newCodeRequested } from '@state/link/display/displaySlice';

import {
  addPointsToBoth,
  closePair,
  getScore,
  handOverToSparePhone,
  listStoredScores,
  loadRecord,
  pairSparePhone,
  scoreOnDisplay,
} from '../support/handover';
import { createPairedDevices } from '../support/simulation';
import { createPhotoBase64 } from '../support/testServices';

const HOUR_MS = 3_600_000;

/** 41–38 in the third quarter, with the clock running and a photo. */
async function playUntilBatteryDies() {
  const devices = await createPairedDevices();
  const { controller, advance } = devices;
  await controller.setTeamPhoto('home', createPhotoBase64());
  addPointsToBoth(controller, 20);
  controller.applyAction({ type: 'endPeriod' });
  addPointsToBoth(controller, 18);
  controller.applyAction({ type: 'endPeriod' });
  controller.applyAction({ type: 'startClock' });
  await advance(10_000);
  controller.addPoints('home', 3);
  await advance(1000);
  controller.powerOff();
  await advance(40_000);
  return devices;
}

const HANDOVERS = [
  [
    'to a spare phone',
    async (devices, skewMs = 0) => {
      const spare = devices.simulation.addDevice('Spare phone');
      await spare.restartAfter(0, () => spare.shiftWallClock(skewMs));
      return handOverToSparePhone(devices, spare);
    },
  ],
  [
    'to the display itself',
    async (devices, skewMs = 0) => {
      devices.display.shiftWallClock(skewMs);
      await devices.advance(1000);
      return scoreOnDisplay(devices);
    },
  ],
];

describe.each(HANDOVERS)('a handover %s', (_name, handOver) => {
  it('brings the whole log', async () => {
    const devices = await playUntilBatteryDies();
    expect(loadRecord(await handOver(devices)).events).toEqual(
      loadRecord(devices.controller).events,
    );
  });

  it('brings the undo steps', async () => {
    const scorer = await handOver(await playUntilBatteryDies());
    scorer.applyAction({ type: 'undo' });
    expect(getScore(scorer.match)).toEqual([38, 38]);
  });

  it('brings the photos', async () => {
    const devices = await playUntilBatteryDies();
    const scorer = await handOver(devices);
    await devices.advance(100);
    const { photoUri } = scorer.match.home;
    expect(await scorer.storage.photos.readPhoto(photoUri)).toHaveLength(2000);
  });

  it('brings the order of service', async () => {
    const devices = await createPairedDevices('tableTennis');
    devices.controller.applyAction({ type: 'setServer', side: 'away' });
    devices.controller.addPoints('home');
    await devices.advance(500);
    devices.controller.powerOff();
    const scorer = await handOver(devices);
    scorer.addPoints('home');
    expect(scorer.match.server).toBe('home');
  });

  it.each([HOUR_MS, -90_000])('keeps the clock right to 0.1 s with %d ms of skew', async skewMs => {
    const scorer = await handOver(await playUntilBatteryDies(), skewMs);
    expect(Math.abs(scorer.readClockMs() - 548_000)).toBeLessThan(100);
  });

  it('ends a time-out on time', async () => {
    const devices = await createPairedDevices();
    devices.controller.applyAction({ type: 'startTimeout', side: 'home' });
    await devices.advance(1000);
    devices.controller.powerOff();
    const scorer = await handOver(devices, HOUR_MS);
    await devices.advance(57_900);
    expect(scorer.hornCount).toBe(0);
    await devices.advance(200);
    expect(scorer.hornCount).toBe(1);
  });

  it('gives the report of the same match scored on one phone', async () => {
    const devices = await playUntilBatteryDies();
    const scorer = await handOver(devices, HOUR_MS);
    devices.controller.start();
    const [report, expectedReport] = [scorer, devices.controller].map(device => {
      device.addPoints('away', 2);
      device.applyAction({ type: 'endMatch' });
      const { snapshot, events } = loadRecord(device);
      const roundedEvents = events.map(event => ({
        ...event,
        at: Math.round(Date.parse(event.at) / 100),
        clockMs: Math.round(event.clockMs / 100),
      }));
      return {
        ...buildMatchReport(snapshot.match, roundedEvents),
        match: getScore(snapshot.match),
      };
    });
    expect(report).toEqual(expectedReport);
  });

  describe('from a board that is ahead of its replica', () => {
    async function dieRightAfterPoint() {
      const devices = await createPairedDevices();
      addPointsToBoth(devices.controller, 2);
      await devices.advance(500);
      devices.controller.addPoints('home', 3);
      await devices.advance(10);
      devices.controller.powerOff();
      return handOver(devices);
    }

    it('keeps the board, with one marked correction', async () => {
      const scorer = await dieRightAfterPoint();
      expect(getScore(scorer.match)).toEqual([5, 2]);
      expect(loadRecord(scorer).events.map(({ type }) => type)).toEqual([
        ...Array(4).fill('point'),
        'boardCorrection',
      ]);
    });

    it('drops the earlier undo steps', async () => {
      const scorer = await dieRightAfterPoint();
      scorer.applyAction({ type: 'undo' });
      expect(getScore(scorer.match)).toEqual([5, 2]);
    });
  });
});

it('New code keeps the board up with its clock running, also across a restart', async () => {
  const { display } = await playUntilBatteryDies();
  display.dispatch(newCodeRequested());
  await display.restartAfter(9000);
  expect(getScore(display.shownMatch)).toEqual([41, 38]);
  expect(display.readClockMs()).toBeCloseTo(540_000, -2);
});

it('Score on this device ends the pairing', async () => {
  expect(scoreOnDisplay(await playUntilBatteryDies()).storage.displayPairing.read()).toBeNull();
});

describe('a spare phone', () => {
  it('sees the score, and no name of a photo', async () => {
    const spare = await pairSparePhone(await playUntilBatteryDies());
    expect(spare.comparison).toMatchObject({
      status: 'offered',
      match: { homeScore: 41, awayScore: 38, home: { photoUri: null } },
    });
  });

  it("does not move the board's clock with its own time", async () => {
    const devices = await playUntilBatteryDies();
    const spare = devices.simulation.addDevice();
    await spare.restartAfter(0, () => spare.shiftWallClock(HOUR_MS));
    await pairSparePhone(devices, spare);
    await devices.advance(8500);
    expect(devices.display.readClockMs()).toBeCloseTo(540_000, -2);
  });

  it('receives nothing until the tap on the display', async () => {
    const devices = await playUntilBatteryDies();
    const spare = await pairSparePhone(devices);
    spare.dispatch(offerAnswered({ isAccepted: true }));
    await devices.advance(60_000);
    expect([spare.comparison.status, listStoredScores(spare)]).toEqual(['awaitingApproval', []]);
  });

  it('completes a transfer that an outage interrupted, without another tap', async () => {
    const devices = await playUntilBatteryDies();
    const { display, advance } = devices;
    const spare = await pairSparePhone(devices);
    spare.dispatch(offerAnswered({ isAccepted: true }));
    await advance(100);
    display.dispatch(handoverApproved());
    spare.powerOff();
    await advance(5000);
    spare.powerOn();
    await advance(1000);
    expect(getScore(spare.match)).toEqual([41, 38]);
  });

  it('leaves the match on the display if it backs out', async () => {
    const devices = await playUntilBatteryDies();
    const spare = await pairSparePhone(devices);
    spare.dispatch(controllerLinkEventOccurred({ type: 'unpaired' }));
    await devices.advance(100);
    expect(devices.display.storage.replica.load()).toEqual(loadRecord(devices.controller));
  });

  it("sends the match to the display's History by starting a new one", async () => {
    const devices = await playUntilBatteryDies();
    const spare = await pairSparePhone(devices);
    spare.dispatch(offerAnswered({ isAccepted: false }));
    spare.startMatch('football');
    closePair(spare);
    await devices.advance(100);
    expect(devices.display.shownMatch.sport).toBe('football');
    expect(listStoredScores(devices.display)).toEqual([[41, 38]]);
  });

  it('gets the offer after Start too, and drops its untouched match', async () => {
    const { simulation, display, advance } = await playUntilBatteryDies();
    const spare = simulation.addController('football');
    display.dispatch(newCodeRequested());
    await simulation.enterPasscode(spare, display);
    spare.dispatch(offerAnswered({ isAccepted: true }));
    await advance(100);
    display.dispatch(handoverApproved());
    await advance(100);
    expect(listStoredScores(spare)).toEqual([[41, 38]]);
  });

  it('gets no offer of a finished match after Start', async () => {
    const { simulation, controller, display, advance } = await createPairedDevices();
    controller.applyAction({ type: 'endMatch' });
    await advance(100);
    display.dispatch(newCodeRequested());
    await simulation.enterPasscode(simulation.addController('football'), display);
    expect(display.shownMatch.sport).toBe('football');
  });

  it('is the only one to write the board when the old controller returns', async () => {
    const devices = await playUntilBatteryDies();
    const { controller, display, advance } = devices;
    const spare = await handOverToSparePhone(devices);
    controller.powerOn();
    addPointsToBoth(controller, 10);
    spare.addPoints('away', 2);
    await advance(5000);
    expect([controller.controllerLink.status, getScore(display.shownMatch)]).toEqual([
      'refused',
      [41, 40],
    ]);
  });
});
