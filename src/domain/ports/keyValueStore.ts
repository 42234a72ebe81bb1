/** Synchronous storage. Each call is atomic; there are no transactions. */
export interface KeyValueStore {
  getString(key: string): string | undefined;
  /** Throws when the write fails. */
  set(key: string, value: string): void;
  remove(key: string): void;
  getAllKeys(): string[];
  clearAll(): void;
}
