import { backupExclusions, documentsDirectory } from '../../../test/nativeFakes/fileManager';
import { createNativeMmkv } from '../../../test/nativeFakes/nitroModules';
import { createKeyValueStore } from './keyValueStore';

jest.mock('react-native-nitro-modules', () => require('../../../test/nativeFakes/nitroModules'));

// MMKV bypasses its native factory when it detects Jest.
jest.replaceProperty(process, 'env', { ...process.env, JEST_WORKER_ID: undefined });

it('opens the store with recovery enabled', () => {
  createKeyValueStore();
  expect(createNativeMmkv).toHaveBeenLastCalledWith({
    id: 'scorelark',
    recoveryStrategy: 'recover-on-error',
  });
});

it('excludes the MMKV directory from backup', () => {
  createKeyValueStore();
  expect([...backupExclusions]).toEqual([`${documentsDirectory}/mmkv`]);
});

it('reads a written value', () => {
  const store = createKeyValueStore();
  store.set('settings', '{}');
  expect(store.getString('settings')).toBe('{}');
});

it('throws when the native write fails', () => {
  expect(() => createKeyValueStore().set('', '{}')).toThrow('empty key');
});
