import { createMMKV, deleteMMKV, existsMMKV, type MMKV } from 'react-native-mmkv';

import type { KeyValueStore } from '@domain/ports/keyValueStore';
import type { Services } from '@domain/ports/services';

import { logError } from '../logError';
import { fileSystem, setBackupExclusion } from './fileSystem';
import { logger } from './logger';

// An id names a file. Changing one orphans its data, and Android's backup rules name the main one.
const MAIN_ID = 'scorelark-main';
const DEVICE_ONLY_ID = 'scorelark-device';
/** Format 1's only store. Its file holds pair keys, so it must never be backed up. */
const LEGACY_ID = 'scorelark';

/** MMKV's default directory, which holds the main and legacy files. */
const MAIN_DIRECTORY = `${fileSystem.documentsDirectory}/mmkv`;
const DEVICE_ONLY_DIRECTORY = `${fileSystem.documentsDirectory}/deviceOnly`;

const INCOMPLETE_COPY_KEY = 'mmkv/incompleteCopy';
const PADDING_KEY = 'mmkv/padding';
const MAX_PAGE_BYTES = 16 * 1024;

export function createKeyValueStores(): Pick<Services, 'keyValueStore' | 'deviceOnlyStore'> {
  const deviceOnlyMmkv = openMmkv(DEVICE_ONLY_ID, DEVICE_ONLY_DIRECTORY);
  updateBackupExclusion(DEVICE_ONLY_DIRECTORY, true);
  return { keyValueStore: createMainStore(), deviceOnlyStore: wrapMmkv(() => deviceOnlyMmkv) };
}

/**
 * Uses the legacy file until the first `compact`, which copies its live values to the main file.
 * MMKV's `trim` would not do: it leaves removed values in the file, behind the live ones.
 */
function createMainStore(): KeyValueStore {
  const mainMmkv = openMmkv(MAIN_ID);
  let legacyMmkv = openLegacyMmkv(mainMmkv);

  function retireLegacyMmkv(mmkv: MMKV): void {
    legacyMmkv = null;
    // The next start deletes it. Deleting it now would free an instance that listeners still use.
    if (eraseMmkv(mmkv)) {
      updateBackupExclusion(MAIN_DIRECTORY, false);
    }
  }

  if (!legacyMmkv) {
    // Format 1 excluded the directory, and iOS keeps that flag across updates.
    updateBackupExclusion(MAIN_DIRECTORY, false);
  }

  return {
    ...wrapMmkv(() => legacyMmkv ?? mainMmkv),
    clearAll() {
      eraseMmkv(mainMmkv);
      if (legacyMmkv) {
        retireLegacyMmkv(legacyMmkv);
      }
    },
    compact() {
      if (legacyMmkv) {
        copyValues(legacyMmkv, mainMmkv);
        retireLegacyMmkv(legacyMmkv);
      }
      mainMmkv.trim();
    },
  };
}

function wrapMmkv(getMmkv: () => MMKV): KeyValueStore {
  return {
    getString: key => getMmkv().getString(key),
    set: (key, value) => getMmkv().set(key, value),
    remove(key) {
      // MMKV returns false both for a missing key and for a removal that it could not append.
      if (!getMmkv().remove(key) && getMmkv().contains(key)) {
        throw new Error(`MMKV remove failed: key=${key}`);
      }
    },
    getAllKeys: () => getMmkv().getAllKeys(),
    clearAll: () => eraseMmkv(getMmkv()),
    compact: () => getMmkv().trim(),
  };
}

function openMmkv(id: string, path?: string): MMKV {
  // The default strategy discards the whole store after a checksum error.
  return createMMKV({ id, path, recoveryStrategy: 'recover-on-error' });
}

/** Returns null if no legacy file holds data, after deleting or erasing one that is left over. */
function openLegacyMmkv(mainMmkv: MMKV): MMKV | null {
  if (!existsMMKV(LEGACY_ID)) {
    return null;
  }
  if (mainMmkv.length > 0 && !mainMmkv.contains(INCOMPLETE_COPY_KEY)) {
    deleteMMKV(LEGACY_ID);
    return null;
  }
  const mmkv = openMmkv(LEGACY_ID);
  const isEmpty = mmkv.length === 0 || mmkv.contains(PADDING_KEY);
  // A file that MMKV cannot open reads as empty too, but erasing it fails.
  return isEmpty && eraseMmkv(mmkv) ? null : mmkv;
}

/** Removing INCOMPLETE_COPY_KEY commits the copy. Throws, and empties `destination`, on failure. */
function copyValues(source: MMKV, destination: MMKV): void {
  try {
    destination.clearAll();
    destination.set(INCOMPLETE_COPY_KEY, 'true');
    // Its result counts failed writes too.
    destination.importAllFrom(source);
    const isComplete = destination.length === source.length + 1;
    if (!isComplete || !destination.remove(INCOMPLETE_COPY_KEY)) {
      throw new Error(`MMKV copy failed: ${destination.length - 1} of ${source.length} keys`);
    }
  } catch (error) {
    destination.clearAll();
    throw error;
  }
}

/**
 * Empties `mmkv`, and overwrites the one page that its `clearAll` leaves in the file. Returns
 * false if that page could not be overwritten.
 */
function eraseMmkv(mmkv: MMKV): boolean {
  mmkv.clearAll();
  try {
    mmkv.set(PADDING_KEY, ' '.repeat(MAX_PAGE_BYTES));
    mmkv.clearAll();
    return true;
  } catch (error) {
    logError(logger, 'eraseMmkv', error);
    return false;
  }
}

function updateBackupExclusion(directory: string, isExcluded: boolean): void {
  setBackupExclusion(directory, isExcluded).catch(error =>
    logError(logger, 'setBackupExclusion', error),
  );
}
