import { clearAllData, deleteMatch } from '@state/records/recordsThunks';

import {
  dumpDisk,
  failReads,
  failWrites,
  fillDisk,
  listStoredFiles,
  loadRecords,
  openStorageOnDisk,
  playRecord,
  readUserData,
  startAppOnDisk,
  startPopulatedApp,
} from './storageScenario';

describe('data from a newer format', () => {
  async function startOnNewerFormat() {
    const original = await startPopulatedApp();
    original.entries.set('format', '3');
    return { ...(await startAppOnDisk(original)), original };
  }

  it('is untouched, while scoring still works', async () => {
    const running = await startOnNewerFormat();
    const { app, advance, original } = running;
    app.startMatch();
    app.addPoints('home', 2);
    app.openScreen('Display');
    await advance(10_000);
    expect(app.match.homeScore).toBe(2);
    expect(app.state.records.storageStatus.saveProblem).toBe('newerFormat');
    expect(dumpDisk(running)).toEqual(dumpDisk(original));
  });

  it('is removed by Clear all data', async () => {
    const { app, advance, entries } = await startOnNewerFormat();
    app.dispatch(clearAllData());
    await advance(0);
    expect([entries.get('format'), app.state.records.storageStatus.saveProblem]).toEqual([
      '2',
      null,
    ]);
  });
});

describe('while writes fail', () => {
  it('scoring continues and the problem is reported', async () => {
    const { app, advance, keyValueStore } = await startPopulatedApp();
    failWrites(keyValueStore);
    app.addPoints('home', 3);
    await advance(0);
    expect([app.match.homeScore, app.state.records.storageStatus.saveProblem]).toEqual([
      3,
      'writeFailed',
    ]);
  });

  it('saving catches up by itself, across matches', async () => {
    const running = await startPopulatedApp();
    const { app, advance } = running;
    const failingWrite = failWrites(running.keyValueStore);
    app.addPoints('home', 3);
    app.startMatch('volleyball');
    app.addPoints('away');
    await advance(10_000);
    const { snapshots, events } = readUserData(running);
    failingWrite.mockRestore();
    await advance(2001);
    expect(app.state.records.storageStatus.saveProblem).toBeNull();
    expect(readUserData(await startAppOnDisk(running))).toMatchObject({ snapshots, events });
  });

  it('deleting a match still frees its space', async () => {
    const { app, entries, keyValueStore, finishedMatch } = await startPopulatedApp();
    failWrites(keyValueStore);
    app.dispatch(deleteMatch(finishedMatch.id));
    expect([...entries.keys()].filter(key => key.includes(finishedMatch.id))).toEqual([]);
  });
});

describe('on a disk so full that removals fail', () => {
  it('Clear all data deletes the photos', async () => {
    const running = await startPopulatedApp();
    fillDisk(running);
    running.app.dispatch(clearAllData());
    await running.advance(0);
    expect(listStoredFiles(running)).toEqual([]);
  });

  async function deleteOnFullDisk() {
    const running = await startPopulatedApp();
    const dataBefore = readUserData(running);
    const freeDisk = fillDisk(running);
    running.app.dispatch(deleteMatch(running.finishedMatch.id));
    await running.advance(0);
    return { ...running, dataBefore, freeDisk };
  }

  it('a deletion is reported as not saved', async () => {
    const { app } = await deleteOnFullDisk();
    expect(app.state.records.storageStatus.saveProblem).toBe('writeFailed');
  });

  it('a match whose deletion was not saved is whole after a kill, with its photo', async () => {
    const running = await deleteOnFullDisk();
    expect(readUserData(await startAppOnDisk(running))).toEqual(running.dataBefore);
  });

  it('a deletion completes, with its photo, once there is space', async () => {
    const running = await deleteOnFullDisk();
    const { id, home } = running.finishedMatch;
    running.freeDisk();
    await running.advance(2001);
    expect([...running.entries, ...running.files].join()).not.toMatch(
      new RegExp(`${id}|${home.photoUri}`),
    );
  });
});

it('keeps the photos if the store reads as empty and refuses writes', async () => {
  const { files } = await startPopulatedApp();
  const running = openStorageOnDisk({ files }, fillDisk);
  await running.storage.photos.runPendingCleanup();
  expect(listStoredFiles(running)).toHaveLength(2);
});

describe('while reads throw', () => {
  async function restartWithFailingReads() {
    const running = await startPopulatedApp();
    const diskBefore = dumpDisk(running);
    const dataBefore = readUserData(running);
    const restoreReads = failReads(running);
    running.app.restart();
    await running.advance(10_000);
    return { ...running, diskBefore, dataBefore, restoreReads };
  }

  it('the app starts and reports the failure, not damage', async () => {
    const { app } = await restartWithFailingReads();
    expect(app.state.records.storageStatus).toEqual({
      saveProblem: 'readFailed',
      hasUnseenCorruption: false,
    });
  });

  it('nothing is overwritten or deleted', async () => {
    const running = await restartWithFailingReads();
    expect(dumpDisk(running)).toEqual(running.diskBefore);
  });

  it("a screen's query sees no matches", async () => {
    const { app } = await restartWithFailingReads();
    expect(app.storage.queryMatches(matches => matches.loadRecentMatches(4))).toEqual([]);
  });

  it('everything returns once reads succeed', async () => {
    const running = await restartWithFailingReads();
    running.restoreReads();
    await running.advance(60_000);
    expect(readUserData(running)).toEqual(running.dataBefore);
  });

  it('a match that was scored meanwhile is saved beside the others', async () => {
    const running = await restartWithFailingReads();
    running.app.startMatch('volleyball');
    running.app.addPoints('home');
    running.restoreReads();
    await running.advance(60_000);
    expect(readUserData(await startAppOnDisk(running)).snapshots).toEqual([
      running.app.state.scoring.snapshot,
      ...running.dataBefore.snapshots,
    ]);
  });

  it('an open store still saves an update with its undo steps', () => {
    const running = openStorageOnDisk();
    running.storage.matches.addMatch(playRecord('H'));
    failReads(running);
    running.storage.matches.saveUpdate(playRecord('HA'));
    expect(loadRecords(openStorageOnDisk(running).storage)).toEqual([playRecord('HA')]);
  });
});
