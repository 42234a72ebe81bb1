import type { z } from 'zod';

import { parseJson } from '@domain/text/json';

import type { BufferedStore } from './bufferedStore';
import { QUARANTINE_KEY_PREFIX } from './keys';

export interface StoredRecord<Value> {
  read(): Value | null;
  /** Null removes the record. */
  write(value: Value | null): void;
}

/** Validated JSON records. A record that fails validation is quarantined and reads as missing. */
export class RecordStore {
  constructor(
    readonly store: BufferedStore,
    private readonly onCorruption: () => void,
  ) {}

  read<Value>(key: string, schema: z.ZodType<Value>): Value | null {
    const text = this.store.getString(key);
    if (text === undefined) {
      return null;
    }
    const value = parseJson(text, schema);
    if (value === null) {
      this.quarantineRecord(key, text);
    }
    return value;
  }

  write(key: string, value: unknown): void {
    this.store.write(key, JSON.stringify(value));
  }

  remove(key: string): void {
    this.store.removeImmediately(key);
  }

  openRecord<Value>(key: string, schema: z.ZodType<Value>): StoredRecord<Value> {
    return {
      read: () => this.read(key, schema),
      write: value => (value === null ? this.remove(key) : this.write(key, value)),
    };
  }

  private quarantineRecord(key: string, text: string): void {
    let copyNumber = 1;
    while (this.store.getString(`${QUARANTINE_KEY_PREFIX}${key}/${copyNumber}`) !== undefined) {
      copyNumber += 1;
    }
    this.store.write(`${QUARANTINE_KEY_PREFIX}${key}/${copyNumber}`, text);
    this.onCorruption();
    // Queued behind the copy, so the original survives if the copy cannot be written.
    this.store.write(key, undefined);
  }
}
