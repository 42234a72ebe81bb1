import { z } from 'zod';

import type { KeyValueStore } from '@domain/ports/keyValueStore';
import type { Services } from '@domain/ports/services';

import { createEmitter } from '../emitter';
import { BufferedStore } from './bufferedStore';
import { FORMAT_VERSION, MAIN_KEYS } from './keys';
import { applyMigrations } from './migrations/applyMigrations';
import { RecordStore, type RecordStores, type StoredRecord } from './recordStore';
import { readWithFallback, StoreGuard } from './storeGuard';
import { WriteQueue } from './writeQueue';

export interface StorageStatus {
  saveProblem: 'readFailed' | 'writeFailed' | 'newerFormat' | null;
  /** A read found damage, and the user has not dismissed the notice for that record. */
  hasUnseenCorruption: boolean;
}

/** The two key-value stores, with one order of writes, one format and one status. */
export class Stores implements RecordStores {
  readonly main: RecordStore;
  readonly deviceOnly: RecordStore;
  readonly statusChanges = createEmitter<[]>();
  private readonly guard: StoreGuard;
  private readonly queue: WriteQueue;
  private readonly dismissedDamage: StoredRecord<string[]>;
  private wasEmptyAtStart = false;

  constructor(services: Pick<Services, 'keyValueStore' | 'deviceOnlyStore' | 'logger'>) {
    const { emit } = this.statusChanges;
    this.guard = new StoreGuard(services.logger, emit);
    this.queue = new WriteQueue(services.logger, emit);
    const createRecordStore = (store: KeyValueStore): RecordStore =>
      new RecordStore(new BufferedStore(this.guard.wrapStore(store), this.queue), emit);
    this.main = createRecordStore(services.keyValueStore);
    this.deviceOnly = createRecordStore(services.deviceOnlyStore);
    this.dismissedDamage = this.main.openRecord(MAIN_KEYS.dismissedDamage, z.array(z.string()));
  }

  /** True if a missing record is truly missing. A file that MMKV cannot open reads as empty. */
  get isReadable(): boolean {
    return this.guard.access === 'open' && !(this.wasEmptyAtStart && this.queue.isFailing);
  }

  /** Brings the stores to the current format. If a read fails, they stay closed until `retry`. */
  open(): void {
    this.guard.access = 'open';
    this.guard.access = readWithFallback(
      () => (this.upgradeFormat() ? 'open' : 'newerFormat'),
      () => 'closed',
    );
  }

  retry(): void {
    this.guard.retryFailedRead();
    if (this.guard.access === 'closed') {
      this.open();
      this.statusChanges.emit();
    }
    this.queue.flush();
  }

  getStatus(): StorageStatus {
    const hasUnseenCorruption = readWithFallback(
      () => this.listUnseenDamage().length > 0,
      () => false,
    );
    return { saveProblem: this.getSaveProblem(), hasUnseenCorruption };
  }

  dismissDamage(): void {
    this.dismissedDamage.write([
      ...(this.dismissedDamage.read() ?? []),
      ...this.listUnseenDamage(),
    ]);
    this.statusChanges.emit();
  }

  /** Throws if a store cannot be cleared. The main store goes last, so a failure keeps every match. */
  clearAll(): void {
    this.deviceOnly.clearAll();
    this.main.clearAll();
    this.open();
    this.wasEmptyAtStart = false;
    this.statusChanges.emit();
  }

  /** Returns false if a newer release wrote the stores. */
  private upgradeFormat(): boolean {
    if (!this.main.store.hasKey(MAIN_KEYS.format)) {
      this.wasEmptyAtStart = true;
      // An empty store may be one that was cleared just before the app stopped.
      this.main.write(MAIN_KEYS.pendingPhotoCleanup, true);
      this.main.write(MAIN_KEYS.format, FORMAT_VERSION);
    }
    // Migrations are idempotent, so a damaged number counts as the oldest format.
    const storedFormat = this.main.read(MAIN_KEYS.format, z.int().min(1)) ?? 1;
    applyMigrations(this, storedFormat);
    return storedFormat <= FORMAT_VERSION;
  }

  private getSaveProblem(): StorageStatus['saveProblem'] {
    if (this.guard.access === 'newerFormat') {
      return 'newerFormat';
    }
    if (this.guard.isReadFailing) {
      return 'readFailed';
    }
    return this.queue.isFailing ? 'writeFailed' : null;
  }

  private listUnseenDamage(): string[] {
    const dismissedKeys = new Set(this.dismissedDamage.read());
    const damagedKeys = [...this.main.damagedKeys, ...this.deviceOnly.damagedKeys];
    return damagedKeys.filter(key => !dismissedKeys.has(key));
  }
}
