import { settingsChanged } from '@state/settings/settingsSlice';

import { createKeyValueFileSystem } from '../../dev/standIns/keyValueFileSystem';
import { createMemoryKeyValueStore } from '../../dev/standIns/memoryKeyValueStore';
import { Simulation } from '../support/simulation';
import { createPhotoBase64 } from '../support/testServices';

/** Starts the app on a copy of `disk`, which holds the store's entries and the files. */
export async function startAppOnDisk(
  disk = { entries: [], files: [] },
  simulation = new Simulation(),
) {
  const entries = new Map(disk.entries);
  const files = new Map(disk.files);
  const fileStore = createMemoryKeyValueStore(files);
  const keyValueStore = createMemoryKeyValueStore(entries);
  const app = simulation.addDevice('Test phone', {
    keyValueStore,
    files: createKeyValueFileSystem(fileStore, fileStore),
  });
  await simulation.advance(0);
  return { app, advance: simulation.advance, entries, files, keyValueStore, fileStore };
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
  const { matches } = app.storage;
  const snapshots = matches.listEntries(null).flatMap(({ id }) => matches.loadSnapshot(id) ?? []);
  return {
    snapshots,
    events: snapshots.map(snapshot => matches.loadEvents(snapshot)),
    matchIdsWithEvents: new Set(
      [...entries.keys()].flatMap(key => /^event\/(.+)\//.exec(key)?.[1] ?? []),
    ),
    settings: app.state.settings,
    files: listStoredFiles({ files }),
    status: app.storage.getStatus(),
  };
}

export function failWrites(store) {
  return jest.spyOn(store, 'set').mockImplementation(() => {
    throw new Error('ENOSPC');
  });
}
