import { matchRecordSchema } from '@domain/match/record';
import { decodeBase64, encodeHex } from '@domain/text/bytes';

import { SAMPLE_START_MS } from '../../dev/matchPlayer';
import { applyActions, startMatch } from '../support/matches';
import { createPhotoBase64, testCrypto } from '../support/testServices';
import {
  dumpDisk,
  failWrites,
  listKillOutcomes,
  listStoredFiles,
  loadRecords,
  openStorageOnDisk,
  playRecord,
} from './storageScenario';

function openWithRecords(...records) {
  const running = openStorageOnDisk();
  records.forEach(record => running.storage.matches.addMatch(record));
  return running;
}

function patchRecord({ snapshot, events }, matchFields) {
  return { snapshot: { ...snapshot, match: { ...snapshot.match, ...matchFields } }, events };
}

/** Returns the rally winners of each match in History, from its events. */
function listLogs(storage) {
  return loadRecords(storage)
    .map(({ events }) => events.map(event => event.team[0].toUpperCase()).join(''))
    .sort();
}

const STORED = playRecord('HHA');
const SWAPPED = patchRecord(STORED, { sidesSwapped: true, rev: STORED.snapshot.match.rev + 1 });

describe.each([
  ['an unknown match', [], STORED, 'added', STORED],
  ['an equal copy', [STORED], STORED, 'unchanged', STORED],
  ['a longer log', [STORED], playRecord('HHAAH'), 'replaced', playRecord('HHAAH')],
  [
    'a shorter log with a higher rev',
    [STORED],
    patchRecord(playRecord('HH'), { rev: 99 }),
    'unchanged',
    STORED,
  ],
  ['an equal log with a higher rev', [STORED], SWAPPED, 'replaced', SWAPPED],
  ['an equal log with a lower rev', [SWAPPED], STORED, 'unchanged', SWAPPED],
  ['a diverged log with the same rev', [STORED], playRecord('HHH'), 'diverged', STORED],
  ['a longer diverged log', [STORED], playRecord('HAAAA'), 'diverged', STORED],
])('importing %s', (_description, storedRecords, record, expectedResult, expectedRecord) => {
  it(`returns ${expectedResult} and leaves one copy`, () => {
    const running = openWithRecords(...storedRecords);
    expect(running.storage.matches.importRecord(record, 'reject')).toBe(expectedResult);
    expect(loadRecords(openStorageOnDisk(running).storage)).toEqual([expectedRecord]);
  });

  it('changes nothing the second time', () => {
    const running = openWithRecords(...storedRecords);
    running.storage.matches.importRecord(record, 'reject');
    const expectedDisk = dumpDisk(running);
    running.storage.matches.importRecord(record, 'reject');
    expect(dumpDisk(running)).toEqual(expectedDisk);
  });
});

it('lists an imported match by its own date', () => {
  const { storage } = openWithRecords(
    playRecord('H', 'older', SAMPLE_START_MS - 1),
    playRecord('H', 'newer', SAMPLE_START_MS + 1),
  );
  storage.matches.importRecord(STORED, 'reject');
  expect(storage.matches.listEntries(null).map(entry => entry.id)).toEqual([
    'newer',
    'final',
    'older',
  ]);
});

it('lists a match once if it is added twice', () => {
  expect(loadRecords(openWithRecords(STORED, STORED).storage)).toEqual([STORED]);
});

it('leaves the earlier or the later copy after a kill at any write', () => {
  const later = playRecord('HHAAH');
  const outcomes = listKillOutcomes(openWithRecords(STORED), ({ matches }) =>
    matches.importRecord(later, 'reject'),
  );
  outcomes.forEach(({ storage }) =>
    expect([[STORED], [later]]).toContainEqual(loadRecords(storage)),
  );
});

describe.each([
  ['keepStored', 'HHA'],
  ['keepImported', 'HA'],
])('a divergence under %s', (policy, keptWinners) => {
  function importDivergedRecord() {
    const running = openWithRecords(STORED);
    running.storage.matches.importRecord(playRecord('HA'), policy);
    return running;
  }

  it('leaves the id with the named copy', () => {
    expect(loadRecords(importDivergedRecord().storage)).toContainEqual(playRecord(keptWinners));
  });

  it('keeps both copies in History', () => {
    expect(listLogs(importDivergedRecord().storage)).toEqual(['HA', 'HHA']);
  });

  it('changes nothing the second time', () => {
    const running = importDivergedRecord();
    running.storage.matches.importRecord(playRecord('HA'), policy);
    expect(dumpDisk(running)).toEqual(dumpDisk(importDivergedRecord()));
  });

  describe('and a kill at any write', () => {
    const listOutcomes = () =>
      listKillOutcomes(openWithRecords(STORED), ({ matches }) =>
        matches.importRecord(playRecord('HA'), policy),
      );

    it('keeps the stored copy, and mixes no logs', () => {
      for (const { storage } of listOutcomes()) {
        expect(new Set(listLogs(storage).filter(log => log !== 'HA'))).toEqual(new Set(['HHA']));
      }
    });

    it('is completed by the next import', () => {
      for (const { storage } of listOutcomes()) {
        storage.matches.importRecord(playRecord('HA'), policy);
        expect(listLogs(storage)).toEqual(['HA', 'HHA']);
      }
    });
  });

  it('stores the other copy as a valid record', () => {
    const records = loadRecords(importDivergedRecord().storage);
    expect(records.map(record => matchRecordSchema.parse(record))).toEqual(records);
  });
});

it('keeps only the latest copy of a diverged branch', () => {
  const { storage } = openWithRecords(STORED);
  storage.matches.importRecord(playRecord('HA'), 'keepStored');
  storage.matches.importRecord(playRecord('HAAA'), 'keepStored');
  expect(listLogs(storage)).toEqual(['HAAA', 'HHA']);
});

describe.each(['keepStored', 'keepImported'])('the copy that loses under %s', policy => {
  function importBranches(...lastSteps) {
    const [stored, imported] = ['home', 'away'].map(side =>
      applyActions(
        startMatch('basketball'),
        'startClock',
        30_000,
        { type: 'point', side, delta: 2 },
        ...lastSteps,
      ),
    );
    const { storage } = openWithRecords(stored);
    storage.matches.importRecord(imported, policy);
    return storage.matches.loadRecentMatches(2).find(({ id }) => id !== stored.match.id);
  }

  it('has its clock stopped at its last event', () => {
    expect(importBranches()).toMatchObject({
      clockRunning: false,
      clockMs: 30_000,
      state: 'paused',
    });
  });

  it('has no countdown', () => {
    expect(importBranches({ type: 'startTimeout', side: 'home' }).countdown).toBeNull();
  });
});

describe('a stored copy with an unreadable snapshot', () => {
  function importOverUnreadable(winners, policy) {
    const running = openWithRecords(STORED);
    running.entries.set('match/final', '{');
    running.storage.matches.importRecord(playRecord(winners), policy);
    return openStorageOnDisk(running).storage;
  }

  it('keeps its later events and their score when a shorter copy is imported', () => {
    expect(loadRecords(importOverUnreadable('H', 'reject'))).toMatchObject([
      {
        events: STORED.events,
        snapshot: { match: { homeScore: 2, awayScore: 1 }, rallyWinners: 'HHA' },
      },
    ]);
  });

  it.each(['keepStored', 'keepImported'])('is kept beside a diverged copy under %s', policy => {
    expect(listLogs(importOverUnreadable('HAAA', policy))).toEqual(['HAAA', 'HHA']);
  });
});

describe('a damaged stored copy', () => {
  it.each([
    ['an unreadable snapshot', entries => entries.set('match/final', '{')],
    [
      'a truncated snapshot',
      entries => entries.set('match/final', entries.get('match/final').slice(0, -9)),
    ],
    ['a corrupt undo step', entries => entries.set('undo/final/1', '{')],
    ['a corrupt event', entries => entries.set('event/final/1', '[')],
    ['a missing event', entries => entries.delete('event/final/1')],
  ])('with %s is repaired by an equal copy', (_description, damageEntries) => {
    const running = openWithRecords(STORED);
    damageEntries(running.entries);
    running.storage.matches.importRecord(STORED, 'reject');
    const { storage } = openStorageOnDisk(running);
    expect(loadRecords(storage)).toEqual([STORED]);
    expect(storage.matches.inspectMatch('final').isDamaged).toBe(false);
  });

  it('that is longer keeps its later events, and gains the missing one', () => {
    const { storage, entries } = openWithRecords(STORED);
    entries.delete('event/final/0');
    expect(storage.matches.importRecord(playRecord('H'), 'reject')).toBe('replaced');
    expect(loadRecords(storage)).toEqual([STORED]);
  });

  it('that has diverged after the damage is not overwritten', () => {
    const { storage, entries } = openWithRecords(STORED);
    entries.delete('event/final/0');
    expect(storage.matches.importRecord(playRecord('HHHH'), 'reject')).toBe('diverged');
  });
});

describe("a record's photos", () => {
  const photo = decodeBase64(createPhotoBase64(50));
  const photoUri = `${encodeHex(testCrypto.computeHash('sha256', photo))}.jpg`;
  const record = patchRecord(STORED, { home: { ...STORED.snapshot.match.home, photoUri } });

  it('survive a cleanup that starts during the import', async () => {
    const { storage } = openStorageOnDisk();
    await Promise.all([
      storage.importRecord(record, [photo], 'reject'),
      storage.photos.runPendingCleanup(),
    ]);
    expect(await storage.photos.readPhoto(photoUri)).toEqual(photo);
  });

  it('are not stored if the record names another hash', async () => {
    const running = openStorageOnDisk();
    await running.storage.importRecord(record, [decodeBase64(createPhotoBase64(50))], 'reject');
    expect(listStoredFiles(running)).toEqual([]);
  });

  it('are not stored if the record is rejected', async () => {
    const running = openWithRecords(playRecord('A'));
    const expectedDisk = dumpDisk(running);
    await running.storage.importRecord(record, [photo], 'reject');
    expect(dumpDisk(running)).toEqual(expectedDisk);
  });

  it('are added to a stored copy that lacks them', async () => {
    const { storage } = openWithRecords(record);
    await storage.importRecord(record, [photo], 'reject');
    expect(await storage.photos.readPhoto(photoUri)).toEqual(photo);
  });

  it('do not stop the match if they cannot be written', async () => {
    const { storage, fileStore } = openStorageOnDisk();
    failWrites(fileStore);
    await storage.importRecord(record, [photo], 'reject');
    expect(loadRecords(storage)).toEqual([record]);
  });
});
