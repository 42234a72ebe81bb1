import type { KeyValueStore } from '@domain/ports/keyValueStore';

/** The keys of localStorage that start with `prefix`. Writes throw while `isFull` returns true. */
export function createLocalKeyValueStore(prefix: string, isFull: () => boolean): KeyValueStore {
  const getAllKeys = (): string[] =>
    Object.keys(localStorage)
      .filter(key => key.startsWith(prefix))
      .map(key => key.slice(prefix.length));
  const removeKey = (key: string): void => localStorage.removeItem(prefix + key);
  return {
    getString: key => localStorage.getItem(prefix + key) ?? undefined,
    set(key, value) {
      if (isFull()) {
        throw new Error(`Storage is full: key=${key}`);
      }
      localStorage.setItem(prefix + key, value);
    },
    remove: removeKey,
    getAllKeys,
    clearAll: () => getAllKeys().forEach(removeKey),
    compact() {},
  };
}
