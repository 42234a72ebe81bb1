import { MAX_PHOTO_BYTES } from '@domain/match/team';
import { clearAllData, deleteMatch, pickTeamPhoto } from '@state/records/recordsThunks';

import { createSampleSetup, MatchPlayer, SAMPLE_START_MS } from '../../dev/matchPlayer';
import { storeSampleMatches } from '../../dev/sampleMatches';
import { createPhotoBase64 } from '../support/testServices';
import {
  failWrites,
  listStoredFiles,
  openStorageOnDisk,
  playRecord,
  readUserData,
  startAppOnDisk,
  startPopulatedApp,
} from './storageScenario';

function addMatchInMode(storage, mode, matchId) {
  storage.matches.addMatch(new MatchPlayer({ ...createSampleSetup('football'), mode }, matchId));
}

describe('photos', () => {
  it('are deleted with their match, as are its events', async () => {
    const running = await startPopulatedApp();
    const { app, entries, finishedMatch } = running;
    app.dispatch(deleteMatch(finishedMatch.id));
    await running.advance(0);
    expect(listStoredFiles(running)).toEqual([`/documents/photos/${app.match.away.photoUri}`]);
    expect([...entries].join()).not.toContain(finishedMatch.id);
  });

  it('are kept while another match uses them', async () => {
    const running = await startPopulatedApp();
    running.app.startMatch('football', { home: running.finishedMatch.home });
    running.app.dispatch(deleteMatch(running.finishedMatch.id));
    await running.advance(0);
    expect(listStoredFiles(running)).toHaveLength(2);
  });

  it('are deleted at the next start if they were picked but never used', async () => {
    const running = await startAppOnDisk();
    await running.app.storage.photos.importPhoto(createPhotoBase64());
    expect(listStoredFiles(await startAppOnDisk(running))).toEqual([]);
  });

  async function pickPhotoThenCleanUp() {
    const running = await startAppOnDisk();
    running.app.services.photoPicker.pickPhoto = async () => ({
      status: 'picked',
      base64: createPhotoBase64(),
    });
    await running.app.dispatch(pickTeamPhoto('library'));
    await running.storage.photos.runPendingCleanup();
    return running;
  }

  it('survive a cleanup while the form that picked them is open', async () => {
    expect(listStoredFiles(await pickPhotoThenCleanUp())).toHaveLength(1);
  });

  it('are deleted when that form closes without saving', async () => {
    const running = await pickPhotoThenCleanUp();
    await running.storage.photos.releaseDraftPhotos();
    expect(listStoredFiles(running)).toEqual([]);
  });

  it.each([
    ['tooLarge', { status: 'picked', base64: createPhotoBase64(MAX_PHOTO_BYTES + 1) }],
    ['unsupported', { status: 'picked', base64: btoa('\0\0\0\x18ftypheic') }],
    ['denied', { status: 'denied' }],
    ['cancelled', { status: 'cancelled' }],
  ])('store nothing if the result is %s', async (expectedStatus, pickResult) => {
    const running = await startAppOnDisk();
    running.app.services.photoPicker.pickPhoto = async () => pickResult;
    expect(await running.app.dispatch(pickTeamPhoto('library'))).toEqual({
      status: expectedStatus,
    });
    expect(listStoredFiles(running)).toEqual([]);
  });

  it('report a failure if the file cannot be written', async () => {
    const { app, fileStore } = await startAppOnDisk();
    app.services.photoPicker.pickPhoto = async () => ({
      status: 'picked',
      base64: createPhotoBase64(),
    });
    failWrites(fileStore);
    expect(await app.dispatch(pickTeamPhoto('camera'))).toEqual({ status: 'failed' });
  });
});

describe('deleting matches', () => {
  it('lists only a paired one for the display', () => {
    const { storage } = openStorageOnDisk();
    addMatchInMode(storage, 'paired', 'onDisplay');
    addMatchInMode(storage, 'single', 'onPhone');
    storage.deleteMatch('onDisplay');
    storage.deleteMatch('onPhone');
    expect(storage.deletedMatchIds.read()).toEqual(['onDisplay']);
  });

  it('lists the last 50', () => {
    const { storage } = openStorageOnDisk();
    const matchIds = Array.from({ length: 51 }, (_, index) => `match${index}`);
    for (const matchId of matchIds) {
      addMatchInMode(storage, 'paired', matchId);
      storage.deleteMatch(matchId);
    }
    expect(storage.deletedMatchIds.read()).toEqual(matchIds.slice(1));
  });

  it('compacts the store once for several', async () => {
    const { app, advance, keyValueStore, finishedMatch } = await startPopulatedApp();
    const compact = jest.spyOn(keyValueStore, 'compact');
    app.dispatch(deleteMatch(finishedMatch.id));
    await advance(1000);
    app.dispatch(deleteMatch(app.match.id));
    await advance(10_000);
    expect(compact).toHaveBeenCalledTimes(1);
  });
});

it("keeps each sport's last rules across a restart", () => {
  const running = openStorageOnDisk();
  const { rules } = createSampleSetup('badminton', { targetScore: 11 });
  running.storage.lastRules.write(rules);
  const { lastRules } = openStorageOnDisk(running).storage;
  expect([lastRules.read('badminton'), lastRules.read('football')]).toEqual([rules, null]);
});

it('Clear all data empties the device-only store', () => {
  const { storage, deviceOnlyEntries } = openStorageOnDisk();
  storage.replica.save(playRecord('H'));
  storage.clearAll();
  expect([...deviceOnlyEntries]).toEqual([]);
});

it('Clear all data leaves a fresh install', async () => {
  const running = await startPopulatedApp();
  await running.app.services.files.createDirectory('/cache/exports');
  await running.app.services.files.writeFile('/cache/exports/match.csv', 'a', 'utf8');
  running.app.dispatch(clearAllData());
  await running.advance(0);
  const freshInstall = await startAppOnDisk();
  expect(readUserData(running)).toEqual(readUserData(freshInstall));
  expect(running.entries).toEqual(freshInstall.entries);
  expect(running.app.match).toBeNull();
});

describe('with 250 stored matches', () => {
  let running;

  beforeAll(async () => {
    running = await startAppOnDisk();
    storeSampleMatches(running.app.storage.matches, 250, SAMPLE_START_MS);
    running.app.startMatch();
  });

  afterEach(() => jest.restoreAllMocks());

  function recordKeys(methodName) {
    const spy = jest.spyOn(running.keyValueStore, methodName);
    return () => spy.mock.calls.map(([key]) => key);
  }

  it('lists them newest first', () => {
    const times = running.app.storage.matches.listEntries(null).map(entry => entry.createdAt);
    expect(times).toHaveLength(251);
    expect(times).toEqual([...times].sort().reverse());
  });

  it('start-up reads one match and no event, and lists no keys', async () => {
    const [getReadKeys, getListings] = ['getString', 'getAllKeys'].map(recordKeys);
    await running.app.restartAfter(0);
    await running.advance(0);
    expect(getReadKeys().filter(key => /^(match|event|index)\//.test(key))).toEqual([
      `match/${running.app.match.id}`,
    ]);
    expect(getListings()).toEqual([]);
  });

  it('Home and History read no event', () => {
    const getReadKeys = recordKeys('getString');
    const { matches } = running.app.storage;
    matches.loadRecentMatches(4);
    matches.loadMatches(matches.listEntries(null));
    expect(getReadKeys().filter(key => key.startsWith('event/'))).toEqual([]);
  });

  it('a point touches only its own match', () => {
    const [getReadKeys, getWrittenKeys] = ['getString', 'set'].map(recordKeys);
    const { id } = running.app.match;
    running.app.addPoints('home');
    expect(getReadKeys()).toEqual([`match/${id}`]);
    expect(getWrittenKeys()).toEqual([`event/${id}/0`, `undo/${id}/0`, `match/${id}`]);
  });
});

it('saves a point without reading an undo step', async () => {
  const { app, keyValueStore } = await startPopulatedApp();
  app.addPoints('home');
  const getString = jest.spyOn(keyValueStore, 'getString');
  app.addPoints('home');
  expect(getString.mock.calls).toEqual([[`match/${app.match.id}`]]);
});
