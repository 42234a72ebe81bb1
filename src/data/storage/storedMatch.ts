import { z } from 'zod';

import { createSnapshot } from '@domain/match/createSnapshot';
import type { ScoreEvent } from '@domain/match/event';
import type { Match } from '@domain/match/match';
import type { PartialRecord } from '@domain/match/record';
import { matchSnapshotSchema, type MatchSnapshot, type MatchUpdate } from '@domain/match/snapshot';
import { extractJsonField, parseJson } from '@domain/text/json';

import { decodeEvent, encodeEvent } from './eventEncoding';
import type { MatchKeys } from './keys';
import type { RecordStore } from './recordStore';
import { readWithFallback } from './storeGuard';
import { UndoSlots } from './undoSlots';

const FIELD_SCHEMAS = matchSnapshotSchema.shape;
const jsonObjectSchema = z.record(z.string(), z.unknown());

/** A stored snapshot's fields, before validation. */
type StoredFields = Record<string, unknown>;

export interface StoredSnapshot {
  snapshot: MatchSnapshot;
  /** A damaged part was replaced or left out. */
  isDamaged: boolean;
}

export type StoredCopy = StoredSnapshot & PartialRecord;

function extractFields(malformedText: string): StoredFields {
  const fieldNames = Object.keys(FIELD_SCHEMAS);
  return Object.fromEntries(fieldNames.map(name => [name, extractJsonField(malformedText, name)]));
}

function listUndoReferences(fields: StoredFields): unknown[] {
  return Array.isArray(fields.undoSteps) ? fields.undoSteps : [];
}

/** The records of one match: its snapshot, undo steps and events. */
export class StoredMatch {
  private readonly undoSlots: UndoSlots;

  constructor(
    private readonly records: RecordStore,
    private readonly keys: MatchKeys,
  ) {
    this.undoSlots = new UndoSlots(records.store, keys.undoPrefix);
  }

  /** Reads nothing, unless an earlier read found damage. */
  isKnownUnreadable(): boolean {
    return this.records.damagedKeys.has(this.keys.snapshot) && this.readMatch() === null;
  }

  /** Reads no undo step. Null if the match is missing or damaged. */
  readMatch(): Match | null {
    const match = FIELD_SCHEMAS.match.safeParse(this.readFields().fields.match).data;
    if (match && this.hasExpectedId(match)) {
      return match;
    }
    this.reportDamageIf(this.records.store.hasKey(this.keys.snapshot));
    return null;
  }

  /** Null if the snapshot is missing, or its `match` is damaged. */
  readSnapshot(): StoredSnapshot | null {
    const { fields, isMalformed } = this.readFields();
    const undoReferences = listUndoReferences(fields);
    const undoSteps = this.undoSlots.readSteps(undoReferences);
    const { data } = matchSnapshotSchema.safeParse({ ...fields, undoSteps });
    const validSnapshot = data && this.hasExpectedId(data.match) ? data : null;
    const snapshot = validSnapshot ?? this.replaceDamagedFields({ ...fields, undoSteps });
    if (!snapshot) {
      return null;
    }
    const hasAllSteps =
      Array.isArray(fields.undoSteps) && undoSteps.length === undoReferences.length;
    const isDamaged = isMalformed || !validSnapshot || !hasAllSteps;
    this.reportDamageIf(isDamaged);
    return { snapshot, isDamaged };
  }

  /** Returns the events from `firstIndex` on, with null for each that is missing or damaged. */
  readEvents({ match, eventCount }: MatchSnapshot, firstIndex: number = 0): (ScoreEvent | null)[] {
    const events: (ScoreEvent | null)[] = [];
    for (let index = firstIndex; index < eventCount; index++) {
      const text = this.records.store.getString(this.keys.eventPrefix + index);
      events.push(text === undefined ? null : decodeEvent(text, match.id, index));
    }
    this.reportDamageIf(events.includes(null));
    return events;
  }

  readCopy(): StoredCopy | null {
    const stored = this.readSnapshot();
    if (!stored) {
      return null;
    }
    const events = this.readEvents(stored.snapshot);
    return { ...stored, events, isDamaged: stored.isDamaged || events.includes(null) };
  }

  /** The committed length of the log. 0 if the snapshot is missing, or the count is damaged. */
  readEventCount(): number {
    return FIELD_SCHEMAS.eventCount.safeParse(this.readFields().fields.eventCount).data ?? 0;
  }

  /** Never throws. The snapshot comes last, and commits the events and steps that it refers to. */
  writeUpdate({ snapshot, events }: MatchUpdate | PartialRecord): void {
    this.writeEvents(events, snapshot.eventCount - events.length);
    const { undoSteps, ...otherFields } = snapshot;
    const undoReferences = readWithFallback<unknown[]>(
      () => this.undoSlots.writeSteps(undoSteps, listUndoReferences(this.readFields().fields)),
      () => undoSteps,
    );
    this.records.write(this.keys.snapshot, { undoSteps: undoReferences, ...otherFields });
  }

  /** Skips each null. */
  writeEvents(events: (ScoreEvent | null)[], firstIndex: number): void {
    for (const [offset, event] of events.entries()) {
      if (event) {
        this.records.store.write(this.keys.eventPrefix + (firstIndex + offset), encodeEvent(event));
      }
    }
  }

  remove(): void {
    this.listKeysToRemove(this.readEventCount()).forEach(key => this.records.remove(key));
  }

  /**
   * Lists the snapshot's key, then the others from the highest number down, so that a removal
   * that is interrupted leaves no gap.
   */
  listKeysToRemove(eventCount: number): string[] {
    return [
      this.keys.snapshot,
      ...this.listNumberedKeys(this.keys.undoPrefix, 0).reverse(),
      ...this.listNumberedKeys(this.keys.eventPrefix, eventCount).reverse(),
    ];
  }

  /** Continues past `minCount`, because an interrupted save leaves uncommitted keys. */
  private listNumberedKeys(prefix: string, minCount: number): string[] {
    const keys: string[] = [];
    while (keys.length < minCount || this.records.store.hasKey(prefix + keys.length)) {
      keys.push(prefix + keys.length);
    }
    return keys;
  }

  private readFields(): { fields: StoredFields; isMalformed: boolean } {
    const text = this.records.store.getString(this.keys.snapshot) ?? '{}';
    const fields = parseJson(text, jsonObjectSchema);
    return { fields: fields ?? extractFields(text), isMalformed: fields === null };
  }

  /** A damaged field gets the value that it has in a new match. Only `match` has no substitute. */
  private replaceDamagedFields(fields: StoredFields): MatchSnapshot | null {
    const match = this.readMatch();
    if (!match) {
      return null;
    }
    const fieldSchemas: [string, z.ZodType][] = Object.entries(FIELD_SCHEMAS);
    const validEntries = fieldSchemas.flatMap(([name, schema]) => {
      const result = schema.safeParse(fields[name]);
      return result.success ? [[name, result.data]] : [];
    });
    return {
      ...createSnapshot(match, match.id, Date.parse(match.createdAt)),
      eventCount: this.listNumberedKeys(this.keys.eventPrefix, 0).length,
      ...Object.fromEntries(validEntries),
    };
  }

  /** A match with a damaged id would be saved under other keys than its events. */
  private hasExpectedId(match: Match): boolean {
    return this.keys.matchId === null || this.keys.matchId === match.id;
  }

  private reportDamageIf(isDamaged: boolean): void {
    if (isDamaged) {
      this.records.reportDamage(this.keys.snapshot);
    }
  }
}
