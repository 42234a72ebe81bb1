import type { KeyValueStore } from '@domain/ports/keyValueStore';

/**
 * Writes through to a key-value store and never throws. After a failed write it queues later
 * writes in order and serves reads from the queue, so the app continues until `flush` succeeds.
 */
export class BufferedStore {
  /** In write order. An undefined value is a removal. */
  private readonly pendingWrites = new Map<string, string | undefined>();
  private hasFailed = false;

  constructor(
    private readonly store: KeyValueStore,
    private readonly onFailingChange: () => void,
  ) {}

  get isFailing(): boolean {
    return this.hasFailed;
  }

  getString(key: string): string | undefined {
    return this.pendingWrites.has(key) ? this.pendingWrites.get(key) : this.store.getString(key);
  }

  listKeys(prefix: string): string[] {
    const keys = [...this.store.getAllKeys(), ...this.pendingWrites.keys()];
    const matchingKeys = new Set(keys.filter(key => key.startsWith(prefix)));
    return [...matchingKeys].filter(
      key => !this.pendingWrites.has(key) || this.pendingWrites.get(key) !== undefined,
    );
  }

  /** Applies after all earlier writes. An undefined `value` removes the key. */
  write(key: string, value: string | undefined): void {
    this.pendingWrites.delete(key);
    this.pendingWrites.set(key, value);
    this.flush();
  }

  /** Skips the queue, because a removal may free the space that queued writes need. */
  removeImmediately(key: string): void {
    try {
      this.store.remove(key);
      this.pendingWrites.delete(key);
    } catch {
      this.write(key, undefined);
    }
  }

  flush(): void {
    try {
      for (const [key, value] of this.pendingWrites) {
        if (value === undefined) {
          this.store.remove(key);
        } else {
          this.store.set(key, value);
        }
        this.pendingWrites.delete(key);
      }
    } catch {
      // The write stays queued, and `isFailing` reports it.
    }
    const hasFailed = this.pendingWrites.size > 0;
    if (hasFailed !== this.hasFailed) {
      this.hasFailed = hasFailed;
      this.onFailingChange();
    }
  }

  /** Unlike the other methods, throws on failure, and then changes nothing. */
  clearAll(): void {
    this.store.clearAll();
    this.pendingWrites.clear();
  }
}
