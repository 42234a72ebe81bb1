import { openStorage } from '@data/storage/storage';
import { settingsChanged } from '@state/settings/settingsSlice';

import { createSampleSetup, MatchPlayer, SAMPLE_START_MS } from '../../dev/matchPlayer';
import { createKeyValueFileSystem } from '../../dev/standIns/keyValueFileSystem';
import { createMemoryKeyValueStore } from '../../dev/standIns/memoryKeyValueStore';
import { Simulation } from '../support/simulation';
import { createPhotoBase64, createTestServices } from '../support/testServices';

/** Returns a copy of `disk`, which holds both stores' entries and the files, and services on it. */
function copyDisk(disk) {
  const entries = new Map(disk.entries);
  const deviceOnlyEntries = new Map(disk.deviceOnlyEntries);
  const files = new Map(disk.files);
  const keyValueStore = createMemoryKeyValueStore(entries);
  const deviceOnlyStore = createMemoryKeyValueStore(deviceOnlyEntries);
  const fileStore = createMemoryKeyValueStore(files);
  const services = {
    keyValueStore,
    deviceOnlyStore,
    files: createKeyValueFileSystem(fileStore, fileStore),
  };
  return { entries, deviceOnlyEntries, files, keyValueStore, deviceOnlyStore, fileStore, services };
}

/** Starts the app on a copy of `disk`. */
export async function startAppOnDisk(disk = {}, simulation = new Simulation()) {
  const copy = copyDisk(disk);
  const app = simulation.addDevice('Test phone', copy.services);
  await simulation.advance(0);
  return { ...copy, app, storage: app.storage, advance: simulation.advance };
}

/** Opens storage alone on a copy of `disk`. `prepareDisk` can make the copy fail from the start. */
export function openStorageOnDisk(disk = {}, prepareDisk = () => {}) {
  const copy = copyDisk(disk);
  prepareDisk(copy);
  return { ...copy, storage: openStorage(createTestServices(copy.services)) };
}

/** Converts one device of a fixture file to a disk. */
export function loadFixtureDisk(device) {
  return Object.fromEntries(
    Object.entries(device).map(([name, values]) => [name, Object.entries(values)]),
  );
}

export function dumpDisk({ entries, deviceOnlyEntries, files }) {
  return {
    entries: Object.fromEntries(entries),
    deviceOnlyEntries: Object.fromEntries(deviceOnlyEntries),
    files: Object.fromEntries(files),
  };
}

/** Returns the record of a badminton match in which `winners` won the rallies. */
export function playRecord(winners, matchId = 'final', startMs = SAMPLE_START_MS) {
  const player = new MatchPlayer(createSampleSetup('badminton'), matchId, startMs);
  player.playRallies(winners);
  return { snapshot: player.snapshot, events: player.events };
}

/** Returns History's records, newest first. */
export function loadRecords({ matches }) {
  const snapshots = matches.listEntries(null).flatMap(({ id }) => matches.loadSnapshot(id) ?? []);
  return snapshots.map(snapshot => ({ snapshot, events: matches.loadEvents(snapshot) }));
}

/** A finished match and a live one, each with a photo of its own, and one changed setting. */
export async function startPopulatedApp() {
  const running = await startAppOnDisk();
  const { app } = running;
  app.dispatch(settingsChanged({ deviceName: 'Gym tablet', keepAwake: false }));
  app.startMatch('football');
  await app.setTeamPhoto('home', createPhotoBase64(50));
  app.addPoints('home');
  app.applyAction({ type: 'endMatch' });
  const finishedMatch = app.match;
  await running.advance(1000);
  app.startMatch('basketball');
  await app.setTeamPhoto('away', createPhotoBase64(50));
  app.addPoints('away', 2);
  await app.storage.photos.runPendingCleanup();
  return { ...running, finishedMatch };
}

export function listStoredFiles({ files }) {
  return [...files.keys()].filter(path => path.includes('.')).sort();
}

/** Returns everything that a user could find in the app, or that should have been deleted. */
export function readUserData({ app, entries, files }) {
  const records = loadRecords(app.storage);
  return {
    snapshots: records.map(record => record.snapshot),
    events: records.map(record => record.events),
    matchIdsWithEvents: new Set(
      [...entries.keys()].flatMap(key => /^(?:event|undo)\/(.+)\//.exec(key)?.[1] ?? []),
    ),
    settings: app.state.settings,
    files: listStoredFiles({ files }),
    status: app.storage.getStatus(),
  };
}

function throwNoSpace() {
  throw new Error('ENOSPC');
}

/** Makes `set` fail. Removals still succeed, as they do while MMKV's file has a few bytes left. */
export function failWrites(store) {
  return jest.spyOn(store, 'set').mockImplementation(throwNoSpace);
}

/** Makes every append to either store fail, and returns a function that frees the disk. */
export function fillDisk({ keyValueStore, deviceOnlyStore, fileStore }) {
  const spies = [
    ...[keyValueStore, deviceOnlyStore, fileStore].map(failWrites),
    ...[keyValueStore, deviceOnlyStore].map(store =>
      jest.spyOn(store, 'remove').mockImplementation(throwNoSpace),
    ),
  ];
  return () => spies.forEach(spy => spy.mockRestore());
}

/** Makes every read of either store throw, and returns a function that ends that. */
export function failReads({ keyValueStore, deviceOnlyStore }) {
  const spies = [keyValueStore, deviceOnlyStore].flatMap(store =>
    ['getString', 'getAllKeys'].map(name =>
      jest.spyOn(store, name).mockImplementation(() => {
        throw new Error('EIO');
      }),
    ),
  );
  return () => spies.forEach(spy => spy.mockRestore());
}

/** Makes write number `index` to the disk throw if `shouldFail(index)`. Returns a write counter. */
export function failWritesWhere({ keyValueStore, deviceOnlyStore, fileStore }, shouldFail) {
  const counter = { writeCount: 0 };
  for (const store of [keyValueStore, deviceOnlyStore, fileStore]) {
    for (const methodName of ['set', 'remove', 'clearAll']) {
      const write = store[methodName];
      store[methodName] = (...args) => {
        if (shouldFail(counter.writeCount++)) {
          throw new Error('EIO');
        }
        write(...args);
      };
    }
  }
  return counter;
}

/**
 * Runs `operation` on a full disk, then lets the queued writes through. Returns the storage as it
 * reopens after a kill before each of them, and after the last.
 */
export function listKillOutcomes(disk, operation) {
  let freeDisk;
  const running = openStorageOnDisk(disk, copy => (freeDisk = fillDisk(copy)));
  operation(running.storage);
  freeDisk();
  const outcomes = [];
  failWritesWhere(running, () => {
    outcomes.push(openStorageOnDisk(running));
    return false;
  });
  running.storage.retryFailedOperations();
  return [...outcomes, openStorageOnDisk(running)];
}
