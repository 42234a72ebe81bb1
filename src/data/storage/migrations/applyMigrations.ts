import type { BufferedStore } from '../bufferedStore';
import { STORAGE_KEYS } from '../keys';
import { FORMAT_2_MIGRATION } from './format2';
import type { Migration } from './migration';

/** In ascending order. The last one's `toFormat` is FORMAT_VERSION. */
const MIGRATIONS: Migration[] = [FORMAT_2_MIGRATION];

/** Writing a migration's format commits it. */
export function applyMigrations(store: BufferedStore, storedFormat: number): void {
  for (const migration of MIGRATIONS.filter(({ toFormat }) => toFormat > storedFormat)) {
    migration.upgradeStore(store);
    store.write(STORAGE_KEYS.format, String(migration.toFormat));
  }
}
