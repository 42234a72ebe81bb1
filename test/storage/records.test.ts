import { MAX_PHOTO_BYTES } from '@domain/match/team';
import { clearAllData, deleteMatch, pickTeamPhoto } from '@state/records/recordsThunks';

import { SAMPLE_START_MS } from '../../dev/matchPlayer';
import { storeSampleMatches } from '../../dev/sampleMatches';
import { createPhotoBase64 } from '../support/testServices';
import {
  failWrites,
  listStoredFiles,
  readUserData,
  startAppOnDisk,
  startPopulatedApp,
} from './storageScenario';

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
