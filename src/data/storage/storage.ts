import { z } from 'zod';

import { roleSchema, type Role } from '@domain/app/role';
import { displayBoardSchema, type DisplayBoard } from '@domain/link/displayBoard';
import { displayIdSchema } from '@domain/link/handshakeMessages';
import { pairingLockSchema, type PairingLock } from '@domain/link/lock';
import {
  controllerPairingSchema,
  pairingSchema,
  type ControllerPairing,
  type Pairing,
} from '@domain/link/pairing';
import { matchIdSchema } from '@domain/match/match';
import type { MatchRecord } from '@domain/match/record';
import { rulesSchema, type Rules, type SportKey } from '@domain/match/rules';
import type { KeyValueStore } from '@domain/ports/keyValueStore';
import type { Services } from '@domain/ports/services';
import type { Unsubscribe } from '@domain/ports/subscription';

import { DEVICE_ONLY_KEYS, getLastRulesKey, MAIN_KEYS } from './keys';
import { MatchRepository, type DivergencePolicy, type ImportResult } from './matchRepository';
import { PhotoRepository } from './photoRepository';
import type { StoredRecord } from './recordStore';
import { ReplicaRepository } from './replicaRepository';
import { SettingsRepository } from './settingsRepository';
import { readWithFallback } from './storeGuard';
import { Stores, type StorageStatus } from './stores';

const MAX_DELETED_MATCH_IDS = 50;

type StorageServices = Pick<
  Services,
  'keyValueStore' | 'deviceOnlyStore' | 'files' | 'crypto' | 'logger'
>;

/** Writes never throw. Reads throw StoreReadError while a store cannot be read. */
export interface AppStorage {
  matches: MatchRepository;
  replica: ReplicaRepository;
  photos: PhotoRepository;
  settings: SettingsRepository;
  /** The rules under which each sport was last started. */
  lastRules: { read(sport: SportKey): Rules | null; write(rules: Rules): void };
  activeMatchId: StoredRecord<string>;
  role: StoredRecord<Role>;
  controllerPairing: StoredRecord<ControllerPairing>;
  /** Matches that the user deleted since the display was last told. */
  deletedMatchIds: StoredRecord<string[]>;
  displayId: StoredRecord<string>;
  displayPairing: StoredRecord<Pairing>;
  displayLock: StoredRecord<PairingLock>;
  displayBoard: StoredRecord<DisplayBoard>;
  /** `matches.importRecord` with the record's photos. Saving the match is its last step. */
  importRecord(
    record: MatchRecord,
    photos: Uint8Array[],
    onDivergence: DivergencePolicy,
  ): Promise<ImportResult>;
  /** Also lists a paired match in `deletedMatchIds`, and starts a photo cleanup. */
  deleteMatch(matchId: string): void;
  /** For rendering, which must not throw: while reads fail, `query` sees no matches. */
  queryMatches<Result>(query: (matches: MatchRepository) => Result): Result;
  getStatus(): StorageStatus;
  onStatusChange(listener: () => void): Unsubscribe;
  acknowledgeCorruption(): void;
  retryFailedOperations(): void;
  /** Does the pending work whose time grows with the number of matches. Throws if it fails. */
  runMaintenance(): void;
  /** Throws, and keeps every match, if a store cannot be cleared. */
  clearAll(): void;
}

const EMPTY_STORE: KeyValueStore = {
  getString: () => undefined,
  getAllKeys: () => [],
  set() {},
  remove() {},
  clearAll() {},
  compact() {},
};

export function openStorage(services: StorageServices): AppStorage {
  const stores = new Stores(services);
  const { main, deviceOnly } = stores;
  const matches = new MatchRepository(main);
  const photos = new PhotoRepository(stores, services);
  const deletedMatchIds = deviceOnly.openRecord(
    DEVICE_ONLY_KEYS.deletedMatchIds,
    z.array(matchIdSchema),
  );

  function deleteMatch(matchId: string): void {
    if (matches.loadMatch(matchId)?.mode === 'paired') {
      const matchIds = [...(deletedMatchIds.read() ?? []), matchId];
      deletedMatchIds.write(matchIds.slice(-MAX_DELETED_MATCH_IDS));
    }
    photos.requestCleanup();
    matches.deleteMatch(matchId);
    photos.runPendingCleanup();
  }

  function runPendingTask(markerKey: string, runTask: () => void): void {
    if (main.store.hasKey(markerKey)) {
      runTask();
      main.remove(markerKey);
    }
  }

  function createEmptyRepository(): MatchRepository {
    return openStorage({ ...services, keyValueStore: EMPTY_STORE, deviceOnlyStore: EMPTY_STORE })
      .matches;
  }

  stores.open();
  readWithFallback(
    () => matches.completePendingDeletion(),
    () => undefined,
  );

  return {
    matches,
    replica: new ReplicaRepository(deviceOnly, () => photos.requestCleanup()),
    photos,
    settings: new SettingsRepository(main),
    lastRules: {
      read: sport =>
        readWithFallback(
          () => main.read(getLastRulesKey(sport), rulesSchema),
          () => null,
        ),
      write: rules => main.write(getLastRulesKey(rules.key), rules),
    },
    activeMatchId: main.openRecord(MAIN_KEYS.activeMatchId, matchIdSchema),
    role: main.openRecord(MAIN_KEYS.role, roleSchema),
    controllerPairing: deviceOnly.openRecord(
      DEVICE_ONLY_KEYS.controllerPairing,
      controllerPairingSchema,
    ),
    deletedMatchIds,
    displayId: deviceOnly.openRecord(DEVICE_ONLY_KEYS.displayId, displayIdSchema),
    displayPairing: deviceOnly.openRecord(DEVICE_ONLY_KEYS.displayPairing, pairingSchema),
    displayLock: deviceOnly.openRecord(DEVICE_ONLY_KEYS.displayLock, pairingLockSchema),
    displayBoard: deviceOnly.openRecord(DEVICE_ONLY_KEYS.displayBoard, displayBoardSchema),
    async importRecord(record, photoContents, onDivergence) {
      if (onDivergence === 'reject' && matches.hasDivergedFrom(record)) {
        return 'diverged';
      }
      return photos.importMatchPhotos(record.snapshot.match, photoContents, () =>
        matches.importRecord(record, onDivergence),
      );
    },
    deleteMatch,
    queryMatches: query =>
      readWithFallback(
        () => query(matches),
        () => query(createEmptyRepository()),
      ),
    getStatus: () => stores.getStatus(),
    onStatusChange: stores.statusChanges.subscribe,
    acknowledgeCorruption: () => stores.dismissDamage(),
    retryFailedOperations() {
      stores.retry();
      if (stores.getStatus().saveProblem === null) {
        photos.runPendingCleanup();
      }
    },
    runMaintenance() {
      // Until the queued writes are on disk, the main store may still hold a pair key.
      if (stores.getStatus().saveProblem === null) {
        matches.completePendingDeletion();
        runPendingTask(MAIN_KEYS.pendingIndexRepair, () => matches.index.repair());
        runPendingTask(MAIN_KEYS.pendingCompaction, () => main.store.compact());
      }
    },
    clearAll() {
      stores.clearAll();
      matches.index.invalidate();
    },
  };
}
