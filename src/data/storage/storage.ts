import { z } from 'zod';

import { roleSchema, type Role } from '@domain/app/role';
import { displayBoardSchema, type DisplayBoard } from '@domain/link/displayBoard';
import { pairingLockSchema, type PairingLock } from '@domain/link/lock';
import { displayIdSchema } from '@domain/link/messages';
import {
  controllerPairingSchema,
  pairingSchema,
  type ControllerPairing,
  type Pairing,
} from '@domain/link/pairing';
import { matchIdSchema } from '@domain/match/match';
import type { Services } from '@domain/ports/services';
import type { Unsubscribe } from '@domain/ports/subscription';

import { createEmitter } from '../emitter';
import { BufferedStore } from './bufferedStore';
import { guardNewerFormat } from './formatGuard';
import { FORMAT_VERSION, STORAGE_KEYS } from './keys';
import { MatchRepository } from './matchRepository';
import { applyMigrations } from './migrations/applyMigrations';
import { PhotoRepository } from './photoRepository';
import { RecordStore, type StoredRecord } from './recordStore';
import { SettingsRepository } from './settingsRepository';

export interface StorageStatus {
  saveProblem: 'writeFailed' | 'newerFormat' | null;
  /** A record was quarantined, and the user has not yet dismissed the notice. */
  hasUnseenCorruption: boolean;
}

export interface AppStorage {
  matches: MatchRepository;
  photos: PhotoRepository;
  settings: SettingsRepository;
  activeMatchId: StoredRecord<string>;
  role: StoredRecord<Role>;
  controllerPairing: StoredRecord<ControllerPairing>;
  /** Matches that the user deleted since the display was last told. */
  deletedMatchIds: StoredRecord<string[]>;
  displayId: StoredRecord<string>;
  displayPairing: StoredRecord<Pairing>;
  displayLock: StoredRecord<PairingLock>;
  displayBoard: StoredRecord<DisplayBoard>;
  getStatus(): StorageStatus;
  onStatusChange(listener: () => void): Unsubscribe;
  acknowledgeCorruption(): void;
  retryFailedWrites(): void;
  /** Throws, and changes nothing, if the store cannot be cleared. */
  clearAll(): void;
}

export function openStorage(
  services: Pick<Services, 'keyValueStore' | 'files' | 'crypto'>,
): AppStorage {
  const statusChanges = createEmitter<[]>();
  const guardedStore = guardNewerFormat(services.keyValueStore);
  const store = new BufferedStore(guardedStore, statusChanges.emit);
  const records = new RecordStore(store, () => setUnseenCorruption(true));
  const format = records.openRecord(STORAGE_KEYS.format, z.int().min(1).max(FORMAT_VERSION));
  const unseenCorruption = records.openRecord(STORAGE_KEYS.unseenCorruption, z.literal(true));
  const matches = new MatchRepository(records);
  const photos = new PhotoRepository(records, services.files, services.crypto);

  function setUnseenCorruption(value: true | null): void {
    unseenCorruption.write(value);
    statusChanges.emit();
  }

  function initializeStore(): void {
    // An empty store may be one that was cleared just before the app stopped.
    photos.requestCleanup();
    format.write(FORMAT_VERSION);
  }

  function getSaveProblem(): StorageStatus['saveProblem'] {
    if (guardedStore.hasNewerFormat()) {
      return 'newerFormat';
    }
    return store.isFailing ? 'writeFailed' : null;
  }

  const storedFormat = format.read();
  if (storedFormat === null) {
    photos.requestCleanup();
  }
  applyMigrations(store, storedFormat ?? 1);
  matches.completePendingDeletion();

  return {
    matches,
    photos,
    settings: new SettingsRepository(records),
    activeMatchId: records.openRecord(STORAGE_KEYS.activeMatchId, matchIdSchema),
    role: records.openRecord(STORAGE_KEYS.role, roleSchema),
    controllerPairing: records.openRecord(STORAGE_KEYS.controllerPairing, controllerPairingSchema),
    deletedMatchIds: records.openRecord(STORAGE_KEYS.deletedMatchIds, z.array(matchIdSchema)),
    displayId: records.openRecord(STORAGE_KEYS.displayId, displayIdSchema),
    displayPairing: records.openRecord(STORAGE_KEYS.displayPairing, pairingSchema),
    displayLock: records.openRecord(STORAGE_KEYS.displayLock, pairingLockSchema),
    displayBoard: records.openRecord(STORAGE_KEYS.displayBoard, displayBoardSchema),
    getStatus: () => ({
      saveProblem: getSaveProblem(),
      hasUnseenCorruption: unseenCorruption.read() === true,
    }),
    onStatusChange: statusChanges.subscribe,
    acknowledgeCorruption: () => setUnseenCorruption(null),
    retryFailedWrites: () => store.flush(),
    clearAll() {
      store.clearAll();
      initializeStore();
      statusChanges.emit();
    },
  };
}
