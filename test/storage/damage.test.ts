import { deleteMatch } from '@state/records/recordsThunks';

import fixture from '../fixtures/format-1.json';
import {
  dumpDisk,
  listStoredFiles,
  loadFixtureDisk,
  loadRecords,
  openStorageOnDisk,
  playRecord,
  readUserData,
  startAppOnDisk,
  startPopulatedApp,
} from './storageScenario';

async function reopenWithValue(getKey, value) {
  const original = await startPopulatedApp();
  const expectedData = readUserData(original);
  const key = getKey(original.finishedMatch.id);
  original.entries.set(key, value);
  return { ...(await startAppOnDisk(original)), expectedData, key };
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

it('keeps the photo of a match that is unreadable', async () => {
  const running = await startPopulatedApp();
  const { app, entries, finishedMatch } = running;
  const key = `match/${finishedMatch.id}`;
  entries.set(key, entries.get(key).replaceAll('"', '#'));
  readUserData(running);
  app.dispatch(deleteMatch(app.match.id));
  await running.advance(0);
  expect(listStoredFiles(running)).toEqual([`/documents/photos/${finishedMatch.home.photoUri}`]);
});

it('does not report dismissed damage again after a restart', async () => {
  const { app } = await reopenWithValue(() => 'setting/keepAwake', '"maybe"');
  app.storage.acknowledgeCorruption();
  app.restart();
  expect(app.state.records.storageStatus.hasUnseenCorruption).toBe(false);
});

it('writes nothing while reading, whichever record is damaged or missing', async () => {
  const disk = await startPopulatedApp();
  for (const key of disk.entries.keys()) {
    for (const damageEntries of [
      entries => entries.set(key, '{'),
      entries => entries.delete(key),
    ]) {
      const running = openStorageOnDisk(disk);
      damageEntries(running.entries);
      const expectedDisk = dumpDisk(running);
      loadRecords(running.storage);
      running.storage.matches.loadRecentMatches(4);
      running.storage.settings.loadSettings({});
      running.storage.activeMatchId.read();
      running.storage.getStatus();
      expect(dumpDisk(running)).toEqual(expectedDisk);
    }
  }
});

describe('in a match of four rallies', () => {
  const record = playRecord('HAHA');

  function openDamagedMatch(damageEntries) {
    const { storage, entries } = openStorageOnDisk();
    storage.matches.addMatch(record);
    damageEntries(entries);
    return storage;
  }

  it('a damaged undo step costs only itself and the steps before it', () => {
    const { matches } = openDamagedMatch(entries => entries.set('undo/final/1', '{'));
    expect(matches.inspectMatch('final')).toEqual({
      snapshot: { ...record.snapshot, undoSteps: record.snapshot.undoSteps.slice(2) },
      intactEvents: record.events,
      isDamaged: true,
    });
  });

  it('a damaged event count is recounted', () => {
    const storage = openDamagedMatch(entries =>
      entries.set(
        'match/final',
        entries.get('match/final').replace('"eventCount":4', '"eventCount":#'),
      ),
    );
    expect(loadRecords(storage)).toEqual([record]);
  });

  it('a missing event is reported', () => {
    const storage = openDamagedMatch(entries => entries.delete('event/final/2'));
    loadRecords(storage);
    expect(storage.getStatus().hasUnseenCorruption).toBe(true);
  });

  it('the intact events end before a missing one', () => {
    const { matches } = openDamagedMatch(entries => entries.delete('event/final/2'));
    expect(matches.loadIntactEvents(record.snapshot, 1)).toEqual([record.events[1]]);
  });

  it('an undo step with a damaged field name is left out', () => {
    const { matches } = openDamagedMatch(entries =>
      entries.set('undo/final/3', entries.get('undo/final/3').replace('awayScore', 'awaySc#re')),
    );
    expect(matches.loadSnapshot('final').undoSteps).toEqual([]);
  });

  it('damaged rally winners are derived from the log', () => {
    const storage = openDamagedMatch(entries =>
      entries.set('match/final', entries.get('match/final').replace('HAHA', 'HA#A')),
    );
    expect(loadRecords(storage)).toEqual([record]);
  });

  it('a damaged id is taken from the key', () => {
    const { matches } = openDamagedMatch(entries =>
      entries.set('match/final', entries.get('match/final').replace('"final"', '"finax"')),
    );
    expect(matches.loadSnapshot('final')).toEqual(record.snapshot);
  });
});

it('recounts the events if a bad byte shortens their count', () => {
  const record = playRecord('HA'.repeat(6));
  const { storage, entries } = openStorageOnDisk();
  storage.matches.addMatch(record);
  entries.set('match/final', entries.get('match/final').replace('Count":12', 'Count":1,'));
  expect(loadRecords(storage)).toEqual([record]);
});

it('keeps a format-1 match, whichever byte of its undo steps is bad', () => {
  const { storage, entries } = openStorageOnDisk(loadFixtureDisk(fixture.controller));
  const matchId = storage.activeMatchId.read();
  const expectedSnapshot = {
    ...storage.matches.loadSnapshot(matchId),
    undoSteps: expect.any(Array),
  };
  const text = entries.get(`match/${matchId}`);
  for (
    let index = text.indexOf('"undoSteps"');
    index < text.lastIndexOf(',"rallyWinners"');
    index++
  ) {
    entries.set(`match/${matchId}`, `${text.slice(0, index)}#${text.slice(index + 1)}`);
    expect(storage.matches.loadSnapshot(matchId)).toEqual(expectedSnapshot);
  }
});
