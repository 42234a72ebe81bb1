import { matchResumeRequested } from '@state/scoring/scoringSlice';

import { addPointsToBoth, loadRecord } from '../support/handover';
import { BOTH_CONNECTED, createPairedDevices, createUnpairedDevices } from '../support/simulation';
import { createPhotoBase64 } from '../support/testServices';
import { captureTraffic } from '../support/trafficCapture';

const countShownPhotos = display => Object.keys(display.state.displayBoard.photos).length;

describe.each([1300, 2000])('with a round trip of %d ms', roundTripMs => {
  it('a passcode pairs', async () => {
    const { network, controller, display, advance, getStatuses } = await createUnpairedDevices();
    network.latencyMs = roundTripMs / 2;
    controller.requestPairing(display.address);
    await advance(5 * roundTripMs);
    expect(getStatuses()).toEqual(BOTH_CONNECTED);
  });

  it.each([
    ['before', 10_000],
    ['during', 0],
  ])('that began %s an outage, the link returns and holds', async (_name, slowMs) => {
    const { network, controller, display, advance, getStatuses } = await createPairedDevices();
    network.latencyMs = roundTripMs / 2;
    await advance(slowMs);
    display.host.isOnline = false;
    await advance(5000);
    display.host.isOnline = true;
    await advance(25_000);
    const dialCount = controller.host.connectTimes.length;
    await advance(60_000);
    expect(getStatuses()).toEqual(BOTH_CONNECTED);
    expect(controller.host.connectTimes).toHaveLength(dialCount);
  });
});

describe('at 7 KB/s with two 40 KB photos', () => {
  async function startTransfer() {
    const devices = await createPairedDevices();
    addPointsToBoth(devices.controller, 15);
    await devices.advance(500);
    devices.network.bytesPerSecond = 7000;
    await devices.controller.setTeamPhoto('home', createPhotoBase64(40_000));
    await devices.controller.setTeamPhoto('away', createPhotoBase64(40_000));
    await devices.advance(500);
    return devices;
  }

  it('each point arrives within 1 s', async () => {
    const { controller, display, advance } = await startTransfer();
    for (let pointCount = 0; pointCount < 30; pointCount++) {
      controller.addPoints('home');
      await advance(999);
      expect(display.shownMatch.homeScore).toBe(controller.match.homeScore);
      await advance(pointCount * 37);
    }
  });

  it('the photos and the replica arrive on the first connection', async () => {
    const { controller, display, advance } = await startTransfer();
    await advance(25_000);
    expect([countShownPhotos(display), controller.host.connectTimes.length]).toEqual([2, 1]);
    expect(display.storage.replica.load()).toEqual(loadRecord(controller));
  });

  it('a transfer resumes where it stopped', async () => {
    const { network, controller, display, advance } = await startTransfer();
    await advance(7000);
    expect(countShownPhotos(display)).toBe(0);
    await controller.restartAfter(1000);
    const writes = captureTraffic(network);
    while (countShownPhotos(display) === 0 && writes.length < 200) {
      await advance(100);
    }
    // The whole photo is 53 KB in base64.
    expect(writes.reduce((sum, { bytes }) => sum + bytes.length, 0)).toBeLessThan(40_000);
  });

  it('the photos arrive after a switch to another match and back', async () => {
    const { controller, display, advance } = await startTransfer();
    const matchId = controller.match.id;
    await advance(3000);
    controller.startMatch('football');
    await advance(1000);
    controller.dispatch(matchResumeRequested({ matchId }));
    await advance(30_000);
    expect(countShownPhotos(display)).toBe(2);
  });
});
