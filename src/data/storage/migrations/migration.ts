import type { BufferedStore } from '../bufferedStore';

export interface Migration {
  /** The format that the stores have afterwards. */
  toFormat: number;
  /**
   * Must be idempotent: it runs again from the start if the app stops part-way. It spells out its
   * keys, because those in keys.ts change with later formats.
   */
  upgradeStores(mainStore: BufferedStore, deviceOnlyStore: BufferedStore): void;
}
