import { clearAllData, deleteMatch } from '@state/records/recordsThunks';

import {
  failWrites,
  listStoredFiles,
  readUserData,
  startAppOnDisk,
  startPopulatedApp,
} from './storageScenario';

async function reopenWithValue(getKey, value) {
  const original = await startPopulatedApp();
  const expectedData = readUserData(original);
  const key = getKey(original.finishedMatch.id);
  original.entries.set(key, value);
  return { ...(await startAppOnDisk(original)), original, expectedData, key };
}

describe.each(['', '{"match":{"id":', 'null', '[]'])('a match stored as %j', text => {
  it('costs only itself', async () => {
    const reopened = await reopenWithValue(matchId => `match/${matchId}`, text);
    expect(readUserData(reopened).snapshots).toEqual(reopened.expectedData.snapshots.slice(0, 1));
  });

  it('stays in place', async () => {
    const reopened = await reopenWithValue(matchId => `match/${matchId}`, text);
    readUserData(reopened);
    expect(reopened.entries.get(reopened.key)).toBe(text);
  });
});

it('reports corruption, also after a restart, until the user dismisses it', async () => {
  const { app, advance } = await reopenWithValue(() => 'setting/keepAwake', '"maybe"');
  app.restart();
  expect(app.state.records.storageStatus.hasUnseenCorruption).toBe(true);
  app.storage.acknowledgeCorruption();
  await advance(0);
  expect(app.state.records.storageStatus.hasUnseenCorruption).toBe(false);
});

it('falls back for a corrupt setting alone', async () => {
  const { app } = await reopenWithValue(() => 'setting/keepAwake', '"maybe"');
  expect(app.state.settings).toMatchObject({ keepAwake: true, deviceName: 'Gym tablet' });
});

it('keeps a match and its other events if one event is corrupt', async () => {
  const reopened = await reopenWithValue(matchId => `event/${matchId}/0`, '{');
  const { snapshots, events } = readUserData(reopened);
  expect(snapshots).toEqual(reopened.expectedData.snapshots);
  expect(events[1]).toEqual(reopened.expectedData.events[1].slice(1));
});

it.each(['index/page/0', 'index/lastPage', 'format', 'app/activeMatchId'])(
  'loses no match if %s is corrupt',
  async key => {
    const reopened = await reopenWithValue(() => key, '\u0000garbage');
    expect(readUserData(reopened).snapshots).toEqual(reopened.expectedData.snapshots);
  },
);

it('keeps the photo of a match that was quarantined', async () => {
  const running = await startPopulatedApp();
  const { app, entries, finishedMatch } = running;
  const key = `match/${finishedMatch.id}`;
  entries.set(key, entries.get(key).slice(0, -1));
  readUserData(running);
  app.dispatch(deleteMatch(app.match.id));
  await running.advance(0);
  expect(listStoredFiles(running)).toEqual([`/documents/photos/${finishedMatch.home.photoUri}`]);
});

it('keeps a corrupt record in place while its copy cannot be written', async () => {
  const running = await startPopulatedApp();
  const key = `match/${running.finishedMatch.id}`;
  running.entries.set(key, '{');
  failWrites(running.keyValueStore);
  readUserData(running);
  expect(running.entries.get(key)).toBe('{');
});

describe('data from a newer format', () => {
  it('is untouched, while scoring still works', async () => {
    const { app, advance, entries, files, original } = await reopenWithValue(() => 'format', '3');
    app.startMatch();
    app.addPoints('home', 2);
    app.openScreen('Display');
    await advance(10_000);
    expect(app.match.homeScore).toBe(2);
    expect(app.state.records.storageStatus.saveProblem).toBe('newerFormat');
    expect([entries, files]).toEqual([original.entries, original.files]);
  });

  it('is removed by Clear all data', async () => {
    const { app, advance, entries } = await reopenWithValue(() => 'format', '3');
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
