import { createMMKV } from 'react-native-mmkv';

import type { KeyValueStore } from '@domain/ports/keyValueStore';
import type { Services } from '@domain/ports/services';

import { fileSystem } from './fileSystem';

/** Names the file on disk. Changing it orphans all stored data. */
const STORE_ID = 'scorelark';

export function createKeyValueStores(): Pick<Services, 'keyValueStore' | 'deviceOnlyStore'> {
  return {
    keyValueStore: createKeyValueStore(),
    deviceOnlyStore: createKeyValueStore('scorelark-device'),
  };
}

export function createKeyValueStore(id: string = STORE_ID): KeyValueStore {
  // The default strategy discards the whole store after a checksum error.
  const store = createMMKV({ id, recoveryStrategy: 'recover-on-error' });
  // MMKV has no backup option, but createDirectory also excludes an existing directory.
  fileSystem
    .createDirectory(`${fileSystem.documentsDirectory}/mmkv`)
    .catch(error => console.warn('Failed to exclude the MMKV directory from backup', error));
  return Object.assign(store, { compact: () => store.trim() });
}
