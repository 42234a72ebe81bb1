import { CONTROLLER_PART_BYTES } from '@domain/link/protocol';
import { MAX_PHOTO_BYTES } from '@domain/match/team';
import { deleteMatch } from '@state/records/recordsThunks';

import { HeadlessApp } from '../support/headlessApp';
import { createInMemoryTransports } from '../support/inMemoryTransport';
import { createPairedDevices } from '../support/simulation';
import { createPhotoBase64, createTestServices } from '../support/testServices';
import { captureTraffic } from '../support/trafficCapture';

describe('matches', () => {
  it('shows a new match at rev 1 after one at rev 80', async () => {
    const { controller, display, advance } = await createPairedDevices();
    while (controller.match.rev < 80) {
      controller.addPoints('home');
    }
    await advance(100);
    expect(display.shownMatch.rev).toBe(80);
    controller.startMatch('volleyball');
    await advance(100);
    expect(display.shownMatch).toMatchObject({ sport: 'volleyball', rev: 1 });
  });

  it('plays eight matches on one connection', async () => {
    const { controller, display, advance } = await createPairedDevices();
    for (let matchCount = 0; matchCount < 8; matchCount++) {
      controller.startMatch('football');
      controller.addPoints('away');
      controller.applyAction({ type: 'endMatch' });
      await advance(5000);
      expect(display.shownMatch).toEqual(controller.match);
    }
    expect(controller.host.connectTimes).toHaveLength(1);
  });

  it('waits for the next match once the controller deletes its own', async () => {
    const { controller, display, advance } = await createPairedDevices();
    controller.dispatch(deleteMatch(controller.match.id));
    await advance(100);
    expect([display.displayLink.status, display.shownMatch]).toEqual(['connected', null]);
  });

  it('keeps a single-device match off the display', async () => {
    const { controller, display, advance } = await createPairedDevices();
    controller.startMatch('football', { mode: 'single' });
    await advance(100);
    expect(display.shownMatch).toBeNull();
  });

  it('saves a point before sending it', async () => {
    const { controller, network } = await createPairedDevices();
    const savedScores = [];
    network.traffic.subscribe(() =>
      savedScores.push(
        controller.storage.matches.loadSnapshot(controller.match.id).match.homeScore,
      ),
    );
    controller.addPoints('home', 2);
    expect(savedScores).toEqual([2]);
  });

  it('works over any LinkTransport', async () => {
    const [display, controller] = createInMemoryTransports().map(
      transport => new HeadlessApp(createTestServices(), { transport }),
    );
    display.openScreen('Display');
    controller.startMatch();
    controller.addPoints('home', 3);
    controller.openScreen('Pair');
    await controller.waitUntil(state => state.network.displays.length > 0);
    controller.requestPairing(controller.state.network.displays[0].addresses[0]);
    await display.waitUntil(state => state.displayBoard.board.match);
    expect(display.shownMatch.homeScore).toBe(3);
    controller.stop();
    display.stop();
  });
});

describe('photos', () => {
  const listShownPhotos = display => Object.values(display.state.displayBoard.photos);
  const countPhotoParts = writes => writes.filter(({ bytes }) => bytes.length > 2800).length;

  it('reach the display intact', async () => {
    const { controller, display, advance } = await createPairedDevices();
    const photos = [createPhotoBase64(MAX_PHOTO_BYTES), createPhotoBase64(100)];
    await controller.setTeamPhoto('home', photos[0]);
    await controller.setTeamPhoto('away', photos[1]);
    await advance(3000);
    expect(listShownPhotos(display)).toEqual(
      photos.map(base64 => `data:image/jpeg;base64,${base64}`),
    );
  });

  it('are sent once, whatever points and reconnects follow', async () => {
    const { controller, network, advance } = await createPairedDevices();
    const writes = captureTraffic(network);
    await controller.setTeamPhoto('home', createPhotoBase64(3 * CONTROLLER_PART_BYTES));
    controller.addPoints('home');
    await advance(1000);
    await controller.restartAfter(1000);
    await advance(1000);
    expect(countPhotoParts(writes)).toBe(3);
  });

  it('arrive after a reconnect that interrupted them', async () => {
    const { controller, display, advance } = await createPairedDevices();
    await controller.setTeamPhoto('home', createPhotoBase64(500_000));
    await advance(40);
    await controller.restartAfter(1000);
    expect(listShownPhotos(display)).toHaveLength(0);
    await advance(2000);
    expect(listShownPhotos(display)).toHaveLength(1);
  });

  it('have one part in flight at a time, even while points are acknowledged', async () => {
    const { controller, display, network, advance } = await createPairedDevices();
    network.latencyMs = 100;
    const writes = captureTraffic(network);
    await controller.setTeamPhoto('home', createPhotoBase64(MAX_PHOTO_BYTES));
    for (let pointCount = 0; pointCount < 10; pointCount++) {
      controller.addPoints('home');
      await advance(100);
    }
    // One second is five round trips.
    expect(countPhotoParts(writes)).toBeGreaterThan(0);
    expect(countPhotoParts(writes)).toBeLessThanOrEqual(5);
    expect(display.shownMatch.homeScore).toBe(10);
  });

  it('are not sent if they do not match their hash', async () => {
    const { controller, display, network, advance } = await createPairedDevices();
    const writes = captureTraffic(network);
    const photoUri = await controller.setTeamPhoto('home', createPhotoBase64());
    await controller.services.files.writeFile(
      `/documents/photos/${photoUri}`,
      createPhotoBase64(CONTROLLER_PART_BYTES),
      'base64',
    );
    await advance(5000);
    expect(listShownPhotos(display)).toEqual([]);
    expect(countPhotoParts(writes)).toBe(0);
  });

  it('are skipped if their file is missing', async () => {
    const { controller, display, advance } = await createPairedDevices();
    const photoUri = await controller.setTeamPhoto('home', createPhotoBase64());
    await controller.services.files.remove(`/documents/photos/${photoUri}`);
    await controller.setTeamPhoto('away', createPhotoBase64());
    await advance(1000);
    expect(listShownPhotos(display)).toHaveLength(1);
  });

  it('leave the display with their match', async () => {
    const { controller, display, advance } = await createPairedDevices();
    await controller.setTeamPhoto('home', createPhotoBase64());
    await advance(1000);
    controller.startMatch();
    await advance(100);
    expect(listShownPhotos(display)).toEqual([]);
  });
});
