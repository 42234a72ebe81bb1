import type { KeyValueStore } from '@domain/ports/keyValueStore';

import type { QueuedWrite, WriteQueue } from './writeQueue';

interface PendingWrite {
  /** Undefined for a removal. */
  value: string | undefined;
  perform: QueuedWrite;
}

/**
 * Writes to a key-value store through a queue, and serves reads from the queued writes, so that
 * the app continues on a full disk. Writes never throw; reads do if the store's do.
 */
export class BufferedStore {
  /** Each key's queued writes, oldest first. */
  private readonly pendingWrites = new Map<string, PendingWrite[]>();

  constructor(
    private readonly store: KeyValueStore,
    private readonly queue: WriteQueue,
  ) {}

  get isFailing(): boolean {
    return this.queue.isFailing;
  }

  getString(key: string): string | undefined {
    const lastWrite = this.pendingWrites.get(key)?.at(-1);
    return lastWrite ? lastWrite.value : this.store.getString(key);
  }

  hasKey(key: string): boolean {
    return this.getString(key) !== undefined;
  }

  /** Includes keys whose removal is still queued. */
  listKeys(...prefixes: string[]): string[] {
    const keys = [...this.store.getAllKeys(), ...this.pendingWrites.keys()];
    return [...new Set(keys.filter(key => prefixes.some(prefix => key.startsWith(prefix))))];
  }

  /** Returns every value that `key` could have after a kill: the stored one and the queued ones. */
  listPossibleValues(key: string): string[] {
    const queuedValues = this.pendingWrites.get(key)?.map(write => write.value) ?? [];
    return [this.store.getString(key), ...queuedValues].filter(value => value !== undefined);
  }

  /** Applies after all earlier writes of the queue. An undefined `value` removes the key. */
  write(key: string, value: string | undefined): void {
    const writes = this.pendingWrites.get(key) ?? [];
    const perform = (): void => {
      if (value === undefined) {
        this.store.remove(key);
      } else {
        this.store.set(key, value);
      }
      writes.shift();
      if (writes.length === 0) {
        this.pendingWrites.delete(key);
      }
    };
    writes.push({ value, perform });
    this.pendingWrites.set(key, writes);
    this.queue.enqueue(perform);
  }

  /** Removes `keys` in order. Skips the queue, because that may free the space that it needs. */
  removeImmediately(keys: string[]): void {
    for (const [index, key] of keys.entries()) {
      try {
        this.store.remove(key);
        this.cancelWrites(key);
      } catch {
        // The queue retries the removal, and logs and reports its failure.
        keys.slice(index).forEach(remainingKey => this.write(remainingKey, undefined));
        return;
      }
    }
  }

  /** Throws on failure, and then changes nothing. */
  clearAll(): void {
    this.store.clearAll();
    [...this.pendingWrites.keys()].forEach(key => this.cancelWrites(key));
  }

  /** Throws on failure. */
  compact(): void {
    this.store.compact();
  }

  private cancelWrites(key: string): void {
    this.pendingWrites.get(key)?.forEach(write => this.queue.cancel(write.perform));
    this.pendingWrites.delete(key);
  }
}
