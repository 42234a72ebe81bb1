import type { KeyValueStore } from '@domain/ports/keyValueStore';

import { FORMAT_VERSION, STORAGE_KEYS } from './keys';

export interface GuardedStore extends KeyValueStore {
  hasNewerFormat(): boolean;
}

/** Makes a store that a newer release wrote read as empty and refuse writes, until it is cleared. */
export function guardNewerFormat(store: KeyValueStore): GuardedStore {
  const storedVersion = Number(store.getString(STORAGE_KEYS.format));
  let isNewer = storedVersion > FORMAT_VERSION;

  function getWritableStore(): KeyValueStore {
    if (isNewer) {
      throw new Error(`Write refused: stored format ${storedVersion} > ${FORMAT_VERSION}`);
    }
    return store;
  }

  return {
    hasNewerFormat: () => isNewer,
    getString: key => (isNewer ? undefined : store.getString(key)),
    getAllKeys: () => (isNewer ? [] : store.getAllKeys()),
    set: (key, value) => getWritableStore().set(key, value),
    remove: key => getWritableStore().remove(key),
    clearAll() {
      store.clearAll();
      isNewer = false;
    },
  };
}
