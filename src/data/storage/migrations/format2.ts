import type { BufferedStore } from '../bufferedStore';
import type { Migration } from './migration';

const MOVED_KEYS = [
  'controller/pairing',
  'display/id',
  'display/pairing',
  'display/lock',
  'display/board',
];

const ROLES_BY_SCREEN: Record<string, string> = {
  '"Board"': '"singleDevice"',
  '"Controller"': '"controller"',
  '"Pair"': '"controller"',
  '"Display"': '"display"',
};

function replaceScreenWithRole(store: BufferedStore): void {
  const screen = store.getString('app/screen');
  if (screen !== undefined) {
    store.write('app/role', ROLES_BY_SCREEN[screen]);
    store.write('app/screen', undefined);
  }
}

/** Highest number first, so that an interrupted move leaves no gap. */
function listQuarantineKeys(store: BufferedStore, key: string): string[] {
  const keys: string[] = [];
  while (store.hasKey(`quarantine/${key}/${keys.length + 1}`)) {
    keys.unshift(`quarantine/${key}/${keys.length + 1}`);
  }
  return keys;
}

function moveRecord(key: string, source: BufferedStore, destination: BufferedStore): void {
  const text = source.getString(key);
  if (text !== undefined) {
    destination.write(key, text);
    source.write(key, undefined);
  }
}

/** Touches no match: each is upgraded when it is read. Work that grows with them is deferred. */
export const FORMAT_2_MIGRATION: Migration = {
  toFormat: 2,
  upgradeStores(mainStore, deviceOnlyStore) {
    replaceScreenWithRole(mainStore);
    const quarantineKeys = MOVED_KEYS.flatMap(key => listQuarantineKeys(mainStore, key));
    for (const key of [...MOVED_KEYS, ...quarantineKeys]) {
      moveRecord(key, mainStore, deviceOnlyStore);
    }
    mainStore.write('app/unseenCorruption', undefined);
    // The store's file still holds the pair keys' text.
    mainStore.write('pending/compaction', 'true');
    // Format 1 listed matches in the order of adding, and a full disk could leave one unlisted.
    mainStore.write('pending/indexRepair', 'true');
  },
};
