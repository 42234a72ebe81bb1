import { SAMPLE_START_MS } from '../../dev/matchPlayer';
import { createSeededRandom } from '../../dev/seededRandom';
import { listKillOutcomes, openStorageOnDisk, playRecord, startAppOnDisk } from './storageScenario';

/** Adds a match whose id is `offsetMs`, and which starts that long after SAMPLE_START_MS. */
function addMatchAt(storage, offsetMs) {
  storage.matches.addMatch(playRecord('', String(offsetMs), SAMPLE_START_MS + offsetMs));
}

function listOffsets(storage) {
  return storage.matches.listEntries(null).map(entry => Number(entry.id));
}

function createRange(length) {
  return Array.from({ length }, (_, index) => index);
}

function openWithOffsets(offsets) {
  const running = openStorageOnDisk();
  offsets.forEach(offsetMs => addMatchAt(running.storage, offsetMs));
  return running;
}

it("lists matches by date after the phone's date is set back", async () => {
  const { app, advance } = await startAppOnDisk();
  app.startMatch('football');
  app.shiftWallClock(-3 * 86_400_000);
  await advance(2000);
  app.startMatch('volleyball');
  expect(app.storage.matches.listEntries(null).map(entry => entry.sport)).toEqual([
    'football',
    'volleyball',
  ]);
});

it('lists matches that were added in any order by date, across pages', () => {
  const randomInt = createSeededRandom(1);
  const offsets = [...new Set(createRange(350).map(index => 100 * index + randomInt(20_000)))];
  expect(listOffsets(openWithOffsets(offsets).storage)).toEqual(
    offsets.toSorted((left, right) => right - left),
  );
});

it('keeps the order if a page in the middle is empty', () => {
  const { storage } = openWithOffsets(createRange(201));
  createRange(100).forEach(index => storage.matches.deleteMatch(String(100 + index)));
  addMatchAt(storage, 300);
  addMatchAt(storage, 150);
  expect(listOffsets(storage).slice(0, 4)).toEqual([300, 200, 150, 99]);
});

it('keeps its pages small behind a match that is dated in the future', () => {
  const { entries } = openWithOffsets([1e9, ...createRange(250)]);
  const pageLengths = createRange(3).map(
    page => JSON.parse(entries.get(`index/page/${page}`)).length,
  );
  expect(pageLengths).toEqual([100, 100, 51]);
});

it('lists each match once after a kill at any write of a page split', () => {
  const offsets = createRange(101).reverse();
  const earlierOffsets = offsets.filter(offsetMs => offsetMs !== 50);
  const outcomes = listKillOutcomes(openWithOffsets(earlierOffsets), storage =>
    addMatchAt(storage, 50),
  );
  outcomes.forEach(({ storage }) =>
    expect([earlierOffsets, offsets]).toContainEqual(listOffsets(storage)),
  );
});

describe.each([
  ['a page is missing', entries => entries.delete('index/page/0')],
  ['a page is corrupt', entries => entries.set('index/page/1', '[')],
  [
    'an id has a bad byte',
    entries => entries.set('index/page/1', entries.get('index/page/1').replace('"101"', '"1x1"')),
  ],
  ['the last page number is too low', entries => entries.set('index/lastPage', '0')],
])('if %s', (_description, damageEntries) => {
  function openDamagedIndex() {
    const disk = openWithOffsets(createRange(102));
    return openStorageOnDisk(disk, ({ entries }) => damageEntries(entries));
  }

  it('lists every match', () => {
    expect(listOffsets(openDamagedIndex().storage)).toEqual(createRange(102).reverse());
  });

  it('stores a whole index with the next match', () => {
    const { storage, entries } = openDamagedIndex();
    listOffsets(storage);
    addMatchAt(storage, 102);
    expect(entries).toEqual(openWithOffsets(createRange(103)).entries);
  });

  it('stops listing a deleted match', () => {
    const { storage } = openDamagedIndex();
    listOffsets(storage);
    storage.matches.deleteMatch('101');
    expect(listOffsets(storage)).toEqual(createRange(101).reverse());
  });
});
