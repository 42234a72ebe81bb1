import type { KeyValueStore } from '@domain/ports/keyValueStore';
import type { Logger } from '@domain/ports/logger';

import { logError } from '../logError';

/** The value is unknown, which is different from missing or damaged. */
export class StoreReadError extends Error {
  override name = 'StoreReadError';
}

/**
 * - `closed`: the format is unknown or not yet migrated. Reads and writes throw.
 * - `newerFormat`: a newer release wrote the data. It reads as empty, and writes throw.
 */
type StoreAccess = 'closed' | 'open' | 'newerFormat';

/** Controls access to the key-value stores, and tracks whether their reads fail. */
export class StoreGuard {
  access: StoreAccess = 'closed';
  private failedRead: (() => unknown) | null = null;

  constructor(
    private readonly logger: Logger,
    private readonly onFailingChange: () => void,
  ) {}

  get isReadFailing(): boolean {
    return this.access === 'closed' || this.failedRead !== null;
  }

  wrapStore(store: KeyValueStore): KeyValueStore {
    return {
      getString: key => this.runRead(() => store.getString(key)),
      getAllKeys: () => this.runRead(() => store.getAllKeys()) ?? [],
      set: (key, value) => this.runWrite(() => store.set(key, value)),
      remove: key => this.runWrite(() => store.remove(key)),
      compact: () => this.runWrite(() => store.compact()),
      clearAll: () => store.clearAll(),
    };
  }

  retryFailedRead(): void {
    if (!this.failedRead) {
      return;
    }
    try {
      this.failedRead();
    } catch {
      // The first failure was logged, and `isReadFailing` still reports it.
      return;
    }
    this.failedRead = null;
    this.onFailingChange();
  }

  private runRead<Value>(read: () => Value): Value | undefined {
    if (this.access === 'closed') {
      throw new StoreReadError('Read refused: access=closed');
    }
    try {
      return this.access === 'open' ? read() : undefined;
    } catch (error) {
      if (!this.failedRead) {
        logError(this.logger, 'readStore', error);
        this.failedRead = read;
        this.onFailingChange();
      }
      throw new StoreReadError('Read failed');
    }
  }

  private runWrite(write: () => void): void {
    if (this.access !== 'open') {
      throw new Error(`Write refused: access=${this.access}`);
    }
    write();
  }
}

/** Returns the result of `read`, or of `getFallback` if a store cannot be read. */
export function readWithFallback<Value>(read: () => Value, getFallback: () => Value): Value {
  try {
    return read();
  } catch (error) {
    if (error instanceof StoreReadError) {
      return getFallback();
    }
    throw error;
  }
}
