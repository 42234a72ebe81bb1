import { EMPTY_BOARD } from '@domain/link/displayBoard';

import { createPhotoBase64 } from '../support/testServices';
import {
  listKillOutcomes,
  listStoredFiles,
  loadRecords,
  openStorageOnDisk,
  playRecord,
} from './storageScenario';

function openWithReplica(record) {
  const running = openStorageOnDisk();
  running.storage.replica.save(record);
  return running;
}

function getLastUpdate({ snapshot, events }) {
  return { snapshot, events: events.slice(-1) };
}

it('loads the appended updates after a restart', () => {
  const running = openWithReplica(playRecord('HA'));
  running.storage.replica.save(getLastUpdate(playRecord('HAH')));
  expect(openStorageOnDisk(running).storage.replica.load()).toEqual(playRecord('HAH'));
});

it('stays out of the backed-up store', () => {
  expect([...openWithReplica(playRecord('HA')).entries].join()).not.toMatch(/Falcons|point/);
});

it('appends with as many store calls to a long log as to a short one', () => {
  const [shortLogCount, longLogCount] = [12, 28].map(pairCount => {
    const winners = 'HA'.repeat(pairCount);
    const { storage, deviceOnlyStore } = openWithReplica(playRecord(winners));
    const spies = Object.keys(deviceOnlyStore).map(name => jest.spyOn(deviceOnlyStore, name));
    storage.replica.save(getLastUpdate(playRecord(`${winners}H`)));
    return spies.flatMap(spy => spy.mock.calls).length;
  });
  expect(longLogCount).toBe(shortLogCount);
});

describe.each([
  ['another branch', playRecord('AA')],
  ['an earlier copy', playRecord('H')],
  ['another match', playRecord('HAHH', 'other')],
])('a whole record of %s', (_description, record) => {
  const listOutcomes = () =>
    listKillOutcomes(openWithReplica(playRecord('HAH')), ({ replica }) => replica.save(record));

  it('replaces the replica', () => {
    expect(listOutcomes().at(-1).storage.replica.load()).toEqual(record);
  });

  it('is never mixed with the old replica by a kill', () => {
    for (const { storage } of listOutcomes()) {
      expect([playRecord('HAH'), null, record]).toContainEqual(storage.replica.load());
    }
  });
});

it('loads as null if an event is missing', () => {
  const { storage, deviceOnlyEntries } = openWithReplica(playRecord('HAH'));
  deviceOnlyEntries.delete('replica/event/1');
  expect(storage.replica.load()).toBeNull();
});

it('leaves no record when it is cleared', () => {
  const { storage, deviceOnlyEntries } = openWithReplica(playRecord('HAH'));
  storage.replica.clear();
  expect([...deviceOnlyEntries]).toEqual([]);
});

it('is whole in one of the stores after a kill during its move to History', () => {
  const record = playRecord('HAH');
  const outcomes = listKillOutcomes(openWithReplica(record), ({ matches, replica }) => {
    matches.importRecord(replica.load(), 'keepStored');
    replica.clear();
  });
  for (const { storage } of outcomes) {
    expect([storage.replica.load(), ...loadRecords(storage)]).toContainEqual(record);
  }
});

describe('a photo', () => {
  async function openWithPhoto() {
    const running = openStorageOnDisk();
    const { photoUri } = await running.storage.photos.importPhoto(createPhotoBase64(50));
    const record = playRecord('H');
    record.snapshot.match.home.photoUri = photoUri;
    return { ...running, record };
  }

  it.each([
    ['the replica', (storage, record) => storage.replica.save(record)],
    [
      'the board',
      (storage, { snapshot }) =>
        storage.displayBoard.write({ ...EMPTY_BOARD, match: snapshot.match }),
    ],
  ])('is kept while %s names it', async (_description, saveRecord) => {
    const running = await openWithPhoto();
    saveRecord(running.storage, running.record);
    await running.storage.photos.runPendingCleanup();
    expect(listStoredFiles(running)).toHaveLength(1);
  });

  it('is deleted by the cleanup after the replica is cleared', async () => {
    const running = await openWithPhoto();
    const { replica, photos } = running.storage;
    replica.save(running.record);
    await photos.runPendingCleanup();
    replica.clear();
    await photos.runPendingCleanup();
    expect(listStoredFiles(running)).toEqual([]);
  });
});
