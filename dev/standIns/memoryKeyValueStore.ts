import type { KeyValueStore } from '@domain/ports/keyValueStore';

export function createMemoryKeyValueStore(entries: Map<string, string> = new Map()): KeyValueStore {
  return {
    getString: key => entries.get(key),
    set: (key, value) => entries.set(key, value),
    remove: key => entries.delete(key),
    getAllKeys: () => [...entries.keys()],
    clearAll: () => entries.clear(),
    compact() {},
  };
}
