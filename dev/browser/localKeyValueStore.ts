import type { KeyValueStore } from '@domain/ports/keyValueStore';

function assertFreeSpace(isFull: () => boolean, key: string): void {
  if (isFull()) {
    throw new Error(`ENOSPC: storage is full: key=${key}`);
  }
}

/** The keys of localStorage that start with `prefix`. `set` throws while `isFull` returns true. */
export function createLocalFileStore(prefix: string, isFull: () => boolean): KeyValueStore {
  const getAllKeys = (): string[] =>
    Object.keys(localStorage)
      .filter(key => key.startsWith(prefix))
      .map(key => key.slice(prefix.length));
  const removeKey = (key: string): void => localStorage.removeItem(prefix + key);
  return {
    getString: key => localStorage.getItem(prefix + key) ?? undefined,
    set(key, value) {
      assertFreeSpace(isFull, key);
      localStorage.setItem(prefix + key, value);
    },
    remove: removeKey,
    getAllKeys,
    clearAll: () => getAllKeys().forEach(removeKey),
    compact() {},
  };
}

/** Stands in for MMKV, which appends a removal, so that one fails on a full disk too. */
export function createLocalKeyValueStore(prefix: string, isFull: () => boolean): KeyValueStore {
  const store = createLocalFileStore(prefix, isFull);
  return {
    ...store,
    remove(key) {
      if (store.getString(key) !== undefined) {
        assertFreeSpace(isFull, key);
        store.remove(key);
      }
    },
  };
}
