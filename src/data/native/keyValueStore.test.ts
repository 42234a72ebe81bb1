import { backupExclusions, documentsDirectory } from '../../../test/nativeFakes/fileManager';
import { mmkvFactory, mmkvState } from '../../../test/nativeFakes/mmkv';
import { captureDeviceLog } from '../../../test/nativeFakes/reactNative';
import { createKeyValueStores } from './keyValueStore';

jest.mock('react-native-nitro-modules', () => require('../../../test/nativeFakes/nitroModules'));

const MAIN_DIRECTORY = `${documentsDirectory}/mmkv`;
const PAIR_KEY = 'e928d0130c970fc4';

// MMKV bypasses its native factory when it detects Jest.
beforeEach(() => {
  jest.replaceProperty(process, 'env', { ...process.env, JEST_WORKER_ID: undefined });
});

afterEach(() => jest.restoreAllMocks());

const openMainStore = () => createKeyValueStores().keyValueStore;
const getMainFile = () => mmkvState.files.get('scorelark-main')!;

/** Returns the content of every file that an iPhone would back up. */
function readBackup() {
  return [...mmkvState.files.values()]
    .filter(file => !backupExclusions.has(file.configuration.path ?? MAIN_DIRECTORY))
    .map(file => file.content)
    .join('');
}

it('opens both stores with recovery enabled', () => {
  createKeyValueStores();
  expect([...mmkvState.files.values()].map(file => file.configuration)).toMatchObject([
    { id: 'scorelark-device', recoveryStrategy: 'recover-on-error' },
    { id: 'scorelark-main', recoveryStrategy: 'recover-on-error' },
  ]);
});

it('reads a value after a restart', () => {
  openMainStore().set('match/a', 'Falcons');
  expect(openMainStore().getString('match/a')).toBe('Falcons');
});

it('includes the main store in the backup', () => {
  openMainStore().set('match/a', 'Falcons');
  expect(readBackup()).toContain('Falcons');
});

it('excludes the device-only store from the backup', () => {
  createKeyValueStores().deviceOnlyStore.set('display/pairing', PAIR_KEY);
  expect(readBackup()).not.toContain(PAIR_KEY);
});

it('shrinks the file when it is compacted after a removal', () => {
  const store = openMainStore();
  store.set('format', '2');
  store.set('match/a', 'x'.repeat(100_000));
  store.remove('match/a');
  store.compact();
  expect(getMainFile().content).toHaveLength(4096);
});

it('leaves no value in the file after clearAll', () => {
  const store = openMainStore();
  store.set('match/a', 'Falcons');
  store.clearAll();
  expect(getMainFile().content).not.toContain('Falcons');
});

describe('on a full disk', () => {
  function openFullStore() {
    const store = openMainStore();
    store.set('match/a', 'Falcons');
    mmkvState.isDiskFull = true;
    return store;
  }

  it('throws for a removal, which MMKV reports only by returning false', () => {
    expect(() => openFullStore().remove('match/a')).toThrow('MMKV remove failed: key=match/a');
  });

  it('removes a missing key without an error', () => {
    expect(() => openFullStore().remove('match/b')).not.toThrow();
  });

  it('clears the store', () => {
    captureDeviceLog();
    const store = openFullStore();
    store.clearAll();
    expect(store.getAllKeys()).toEqual([]);
  });
});

describe('after an update from format 1', () => {
  /** Returns the main store after the migration has removed the pairing from it. */
  function openUpdatedStore() {
    backupExclusions.add(MAIN_DIRECTORY);
    const legacyFile = mmkvFactory.createMMKV({ id: 'scorelark' });
    legacyFile.set('match/a', 'Falcons');
    legacyFile.set('match/b', 'Otters');
    legacyFile.set('controller/pairing', PAIR_KEY);
    const store = openMainStore();
    store.remove('controller/pairing');
    return store;
  }

  /** Lets `appendCount` appends to the main file succeed, then calls `fail` in place of each. */
  function failAppendsAfter(appendCount: number, fail: () => boolean) {
    const file = getMainFile();
    const appendEntry = file.appendEntry.bind(file);
    let remainingCount = appendCount;
    return jest
      .spyOn(file, 'appendEntry')
      .mockImplementation((key, value) =>
        remainingCount-- > 0 ? appendEntry(key, value) : fail(),
      );
  }

  it('reads the old file without copying it', () => {
    expect(openUpdatedStore().getString('match/a')).toBe('Falcons');
    expect(getMainFile()).toHaveLength(0);
  });

  it('backs up nothing before the first compaction', () => {
    openUpdatedStore();
    expect(readBackup()).toBe('');
  });

  it('clears the exclusion flag with the first compaction', () => {
    openUpdatedStore().compact();
    expect(readBackup()).toContain('Falcons');
  });

  it.each(['compact', 'clearAll'] as const)('has no old pair key in the backup after %s', name => {
    openUpdatedStore()[name]();
    expect(backupExclusions).not.toContain(MAIN_DIRECTORY);
    expect(readBackup()).not.toContain(PAIR_KEY);
  });

  it('keeps what is written after the first compaction', () => {
    const store = openUpdatedStore();
    store.compact();
    store.set('match/c', 'Rovers');
    expect(openMainStore().getAllKeys()).toEqual(['match/a', 'match/b', 'match/c']);
  });

  it('deletes the old file at the next start', () => {
    openUpdatedStore().compact();
    openMainStore();
    expect(mmkvState.files.has('scorelark')).toBe(false);
  });

  it('backs up again if the app stopped right after clearAll', () => {
    openUpdatedStore().clearAll();
    openMainStore().set('match/c', 'Rovers');
    expect(getMainFile().content).toContain('Rovers');
  });

  it.each([0, 1, 2, 3])('loses nothing if the disk is full after %i copied entries', count => {
    const store = openUpdatedStore();
    failAppendsAfter(count, () => false);
    expect(() => store.compact()).toThrow();
    expect(openMainStore().getAllKeys()).toEqual(['match/a', 'match/b']);
  });

  it.each([0, 1, 2, 3])('loses nothing if the app is killed after %i copied entries', count => {
    const store = openUpdatedStore();
    failAppendsAfter(count, () => {
      // A killed process runs no error handler.
      jest.spyOn(getMainFile(), 'clearAll').mockImplementationOnce(() => {});
      throw new Error('SIGKILL');
    });
    expect(() => store.compact()).toThrow('SIGKILL');
    expect(openMainStore().getAllKeys()).toEqual(['match/a', 'match/b']);
  });
});
