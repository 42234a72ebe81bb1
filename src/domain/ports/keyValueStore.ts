/** Synchronous storage. Each call is atomic, and throws if it fails; there are no transactions. */
export interface KeyValueStore {
  getString(key: string): string | undefined;
  set(key: string, value: string): void;
  /** Succeeds if `key` is missing. Like `set`, it can fail on a full disk. */
  remove(key: string): void;
  getAllKeys(): string[];
  /** Succeeds on a full disk. */
  clearAll(): void;
  /** Frees the space of removed and overwritten values. Its time grows with the store's size. */
  compact(): void;
}
