import { FORMAT_VERSION } from '@data/storage/keys';

import fixture from '../fixtures/format-1.json';
import {
  dumpDisk,
  fillDisk,
  listKillOutcomes,
  loadFixtureDisk,
  loadRecords,
  openStorageOnDisk,
  startAppOnDisk,
} from './storageScenario';

const { pairKey } = JSON.parse(fixture.controller.entries['controller/pairing']);
const INDEX_ENTRIES = JSON.parse(fixture.controller.entries['index/page/0']);

function createFormat1Disk(role, extraEntries = {}) {
  return loadFixtureDisk({
    ...fixture[role],
    entries: { ...fixture[role].entries, ...extraEntries },
  });
}

function readAllRecords(storage) {
  const recordNames = [
    'role',
    'activeMatchId',
    'controllerPairing',
    'displayId',
    'displayPairing',
    'displayLock',
    'displayBoard',
  ];
  return {
    matches: loadRecords(storage),
    ...Object.fromEntries(recordNames.map(name => [name, storage[name].read()])),
  };
}

describe.each(['controller', 'display'])("the migration of a %s's format 1", role => {
  const pairingKey = `${role}/pairing`;
  const disk = createFormat1Disk(role, {
    [`quarantine/${pairingKey}/1`]: fixture[role].entries[pairingKey].slice(1),
    [`quarantine/${pairingKey}/2`]: fixture[role].entries[pairingKey].slice(2),
  });

  it('ends at the current format', () => {
    expect(openStorageOnDisk(disk).entries.get('format')).toBe(String(FORMAT_VERSION));
  });

  it('turns the screen into a role', () => {
    expect(openStorageOnDisk(disk).storage.role.read()).toBe(role);
  });

  it('moves the pairing to the device-only store', () => {
    expect(openStorageOnDisk(disk).deviceOnlyEntries.get(pairingKey)).toContain(pairKey);
  });

  it('leaves no pair key or display record in the main store, nor in its quarantine', () => {
    expect([...openStorageOnDisk(disk).entries].join()).not.toMatch(
      new RegExp(`${pairKey}|display/`),
    );
  });

  it('has the same result after a kill at any write', () => {
    const expectedDisk = dumpDisk(openStorageOnDisk(disk));
    const outcomes = listKillOutcomes(disk, () => {});
    expect(outcomes.length).toBeGreaterThan(8);
    expect(outcomes.map(dumpDisk)).toEqual(outcomes.map(() => expectedDisk));
  });

  it('opens everything on a full disk', () => {
    expect(readAllRecords(openStorageOnDisk(disk, fillDisk).storage)).toEqual(
      readAllRecords(openStorageOnDisk(disk).storage),
    );
  });
});

it('touches no match and lists no keys at the first start', () => {
  const spies = [];
  openStorageOnDisk(createFormat1Disk('controller'), ({ keyValueStore }) =>
    spies.push(...Object.keys(keyValueStore).map(name => jest.spyOn(keyValueStore, name))),
  );
  // The methods without a key are those whose time grows with the store.
  const keys = spies.flatMap(spy => spy.mock.calls.map(([key]) => key));
  expect(keys.filter(key => key === undefined || /^(match|event|index)\//.test(key))).toEqual([]);
});

describe('maintenance after the migration', () => {
  it('compacts the main store once', () => {
    const { storage, keyValueStore } = openStorageOnDisk(createFormat1Disk('controller'));
    const compact = jest.spyOn(keyValueStore, 'compact');
    storage.runMaintenance();
    storage.runMaintenance();
    expect(compact).toHaveBeenCalledTimes(1);
  });

  it("does not compact while the pairing's removal is queued", () => {
    const { storage, keyValueStore } = openStorageOnDisk(createFormat1Disk('controller'), fillDisk);
    const compact = jest.spyOn(keyValueStore, 'compact');
    storage.runMaintenance();
    expect(compact).not.toHaveBeenCalled();
  });

  it('does not run while a match is open', async () => {
    const { advance, keyValueStore } = await startAppOnDisk(createFormat1Disk('controller'));
    const compact = jest.spyOn(keyValueStore, 'compact');
    await advance(10_000);
    expect(compact).not.toHaveBeenCalled();
  });

  it.each([
    ['sorts an index that is out of order', INDEX_ENTRIES.toReversed()],
    ['lists a match that the index lacks', INDEX_ENTRIES.slice(1)],
  ])('%s', (_description, page) => {
    const { storage } = openStorageOnDisk(
      createFormat1Disk('controller', { 'index/page/0': JSON.stringify(page) }),
    );
    storage.runMaintenance();
    expect(storage.matches.listEntries(null)).toEqual(INDEX_ENTRIES.toReversed());
  });
});
