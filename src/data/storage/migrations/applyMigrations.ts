import { MAIN_KEYS } from '../keys';
import type { RecordStores } from '../recordStore';
import { FORMAT_2_MIGRATION } from './format2';
import type { Migration } from './migration';

/** In ascending order. The last one's `toFormat` is FORMAT_VERSION. */
const MIGRATIONS: Migration[] = [FORMAT_2_MIGRATION];

/** Writing a migration's format commits it. */
export function applyMigrations({ main, deviceOnly }: RecordStores, storedFormat: number): void {
  for (const migration of MIGRATIONS.filter(({ toFormat }) => toFormat > storedFormat)) {
    migration.upgradeStores(main.store, deviceOnly.store);
    main.write(MAIN_KEYS.format, migration.toFormat);
  }
}
