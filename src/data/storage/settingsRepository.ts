import type { z } from 'zod';

import { settingsSchema, type Settings } from '@domain/settings/settings';

import { getSettingKey } from './keys';
import type { RecordStore } from './recordStore';

/** Each setting is a record of its own, so a corrupt one falls back alone. */
export class SettingsRepository {
  constructor(private readonly records: RecordStore) {}

  loadSettings(defaults: Settings): Settings {
    const fieldSchemas: [string, z.ZodType][] = Object.entries(settingsSchema.shape);
    const storedFields = fieldSchemas
      .map(([name, schema]) => [name, this.records.read(getSettingKey(name), schema)])
      .filter(([, value]) => value !== null);
    return { ...defaults, ...Object.fromEntries(storedFields) };
  }

  saveSettings(changes: Partial<Settings>): void {
    for (const [name, value] of Object.entries(changes)) {
      this.records.write(getSettingKey(name), value);
    }
  }
}
