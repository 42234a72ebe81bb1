import type { z } from 'zod';

import { parseJson } from '@domain/text/json';

import type { BufferedStore } from './bufferedStore';

export interface StoredRecord<Value> {
  /** Null if the record is missing or damaged. Throws StoreReadError if the store fails. */
  read(): Value | null;
  /** Null removes the record. */
  write(value: Value | null): void;
}

/** Validated JSON records. A damaged record reads as missing, and stays in place. */
export class RecordStore {
  /** The keys in which reads have found damage since the app started. */
  readonly damagedKeys = new Set<string>();

  constructor(
    readonly store: BufferedStore,
    private readonly onDamage: () => void,
  ) {}

  read<Value>(key: string, schema: z.ZodType<Value>): Value | null {
    const text = this.store.getString(key);
    if (text === undefined) {
      return null;
    }
    const value = parseJson(text, schema);
    if (value === null) {
      this.reportDamage(key);
    }
    return value;
  }

  write(key: string, value: unknown): void {
    this.store.write(key, JSON.stringify(value));
  }

  remove(key: string): void {
    this.store.write(key, undefined);
  }

  openRecord<Value>(key: string, schema: z.ZodType<Value>): StoredRecord<Value> {
    return {
      read: () => this.read(key, schema),
      write: value => (value === null ? this.remove(key) : this.write(key, value)),
    };
  }

  reportDamage(key: string): void {
    if (!this.damagedKeys.has(key)) {
      this.damagedKeys.add(key);
      this.onDamage();
    }
  }

  /** Throws on failure, and then changes nothing. */
  clearAll(): void {
    this.store.clearAll();
    this.damagedKeys.clear();
  }
}

export interface RecordStores {
  /** Part of the phone's backup. */
  main: RecordStore;
  deviceOnly: RecordStore;
}
