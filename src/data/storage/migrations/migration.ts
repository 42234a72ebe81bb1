import type { BufferedStore } from '../bufferedStore';

export interface Migration {
  /** The format that the store has afterwards. */
  toFormat: number;
  /** Must be idempotent: it runs again from the start if the app stops part-way. */
  upgradeStore(store: BufferedStore): void;
}
