import { clearAllData, deleteMatch } from '@state/records/recordsThunks';

import { createPhotoBase64 } from '../support/testServices';
import { readUserData, startAppOnDisk, startPopulatedApp } from './storageScenario';

const OPERATIONS = {
  score: app => app.addPoints('home', 3),
  undo: app => app.applyAction({ type: 'undo' }),
  finish: app => app.applyAction({ type: 'endMatch' }),
  'delete a finished match': app =>
    app.dispatch(deleteMatch(app.storage.matches.listEntries('football')[0].id)),
  'delete the live match': app => app.dispatch(deleteMatch(app.match.id)),
  'replace a photo': async app => {
    await app.setTeamPhoto('away', NEW_PHOTO).catch(() => {});
    await app.storage.photos.runPendingCleanup();
  },
  'clear all': app => app.dispatch(clearAllData()),
};
const NEW_PHOTO = createPhotoBase64(50);

/** Runs `operation` on a copy of `disk`. Write number `index` throws if `shouldFail(index)`. */
async function runWithFailures(disk, operation, shouldFail) {
  const running = await startAppOnDisk(disk);
  let writeCount = 0;
  for (const store of [running.keyValueStore, running.fileStore]) {
    for (const methodName of ['set', 'remove', 'clearAll']) {
      const write = store[methodName];
      store[methodName] = (...args) => {
        if (shouldFail(writeCount++)) {
          throw new Error('EIO');
        }
        write(...args);
      };
    }
  }
  await operation(running.app);
  await running.advance(5000);
  return { writeCount, reopenedData: readUserData(await startAppOnDisk(running)) };
}

describe.each(Object.entries(OPERATIONS))('%s', (_name, operation) => {
  it.each([
    ['the app stops before any write', (index, failedIndex) => index >= failedIndex],
    ['any one write fails', (index, failedIndex) => index === failedIndex],
  ])('reopens as before or as after if %s', async (_mode, isFailing) => {
    const disk = await startPopulatedApp();
    const dataBefore = readUserData(disk);
    const { writeCount, reopenedData: dataAfter } = await runWithFailures(
      disk,
      operation,
      () => false,
    );
    expect(dataAfter).not.toEqual(dataBefore);

    for (let failedIndex = 0; failedIndex < writeCount; failedIndex++) {
      const { reopenedData } = await runWithFailures(disk, operation, index =>
        isFailing(index, failedIndex),
      );
      expect([dataBefore, dataAfter]).toContainEqual(reopenedData);
    }
  });
});

it('keeps every earlier match whole if the app stops while starting a new one', async () => {
  const disk = await startPopulatedApp();
  const startMatch = app => app.startMatch('volleyball');
  const { writeCount } = await runWithFailures(disk, startMatch, () => false);
  for (let failedIndex = 0; failedIndex < writeCount; failedIndex++) {
    const { reopenedData } = await runWithFailures(disk, startMatch, index => index >= failedIndex);
    expect(reopenedData.events).toEqual(expect.arrayContaining(readUserData(disk).events));
    expect(reopenedData.status.hasUnseenCorruption).toBe(false);
  }
});
