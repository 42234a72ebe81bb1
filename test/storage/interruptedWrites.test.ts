import { clearAllData, deleteMatch } from '@state/records/recordsThunks';

import { SAMPLE_START_MS } from '../../dev/matchPlayer';
import { createPhotoBase64 } from '../support/testServices';
import {
  failWritesWhere,
  listKillOutcomes,
  loadRecords,
  openStorageOnDisk,
  playRecord,
  readUserData,
  startAppOnDisk,
  startPopulatedApp,
} from './storageScenario';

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
  const counter = failWritesWhere(running, shouldFail);
  await operation(running.app);
  await running.advance(5000);
  return { ...counter, reopenedData: readUserData(await startAppOnDisk(running)) };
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

describe('after a full disk, a partial flush and a kill', () => {
  it('a match has exactly the events and undo steps of its stored score', () => {
    const winners = 'HAH'.repeat(8);
    const records = Array.from({ length: winners.length }, (_, count) =>
      playRecord(winners.slice(0, count)),
    );
    const outcomes = listKillOutcomes({}, ({ matches }) => {
      matches.addMatch(records[0]);
      records.forEach(({ snapshot, events }) =>
        matches.saveUpdate({ snapshot, events: events.slice(-1) }),
      );
    });

    const reopenedRecords = outcomes.flatMap(({ storage }) => loadRecords(storage));
    expect(reopenedRecords).toEqual(
      reopenedRecords.map(({ snapshot }) => records[snapshot.eventCount]),
    );
    expect(reopenedRecords.at(-1)).toEqual(records.at(-1));
  });

  it('History lists every stored match', () => {
    const matchIds = ['third', 'second', 'first'];
    const disk = openStorageOnDisk();
    disk.storage.matches.addMatch(playRecord('H', 'first'));
    const outcomes = listKillOutcomes(disk, ({ matches }) => {
      matches.addMatch(playRecord('H', 'second', SAMPLE_START_MS + 1));
      matches.addMatch(playRecord('H', 'third', SAMPLE_START_MS + 2));
    });

    for (const { storage, entries } of outcomes) {
      expect(storage.matches.listEntries(null).map(entry => entry.id)).toEqual(
        matchIds.filter(matchId => entries.has(`match/${matchId}`)),
      );
    }
  });
});
