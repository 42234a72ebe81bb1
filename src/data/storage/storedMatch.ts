import type { z } from 'zod';

import { createSnapshot } from '@domain/match/createSnapshot';
import { listEffectiveEntries } from '@domain/match/entries';
import type { ScoreEvent } from '@domain/match/event';
import type { Match } from '@domain/match/match';
import type { PartialRecord } from '@domain/match/record';
import { recoverMatch } from '@domain/match/recovery';
import { deriveRallyWinners } from '@domain/match/serve';
import { matchSnapshotSchema, type MatchSnapshot, type MatchUpdate } from '@domain/match/snapshot';

import { decodeEvent, encodeEvent } from './eventEncoding';
import type { MatchKeys } from './keys';
import type { RecordStore } from './recordStore';
import {
  extractIntactFields,
  parseIntactMatch,
  parseSnapshotFields,
  type StoredFields,
} from './snapshotFields';
import { readWithFallback } from './storeGuard';
import { UndoSlots } from './undoSlots';

const FIELD_SCHEMAS = matchSnapshotSchema.shape;

export interface StoredSnapshot {
  snapshot: MatchSnapshot;
  /** A damaged part was replaced or left out. */
  isDamaged: boolean;
}

export type StoredCopy = StoredSnapshot & PartialRecord;

function listUndoReferences(fields: StoredFields): unknown[] {
  return Array.isArray(fields.undoSteps) ? fields.undoSteps : [];
}

/** The records of one match: its snapshot, undo steps and events. */
export class StoredMatch {
  private readonly undoSlots: UndoSlots;
  /** While the store holds this snapshot, `undoSlots` knows its slots without reading them. */
  private writtenText: string | null = null;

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

  /** Reads no undo step. Null if the match is missing, or damaged beyond recovery. */
  readMatch(): Match | null {
    const { fields } = this.readFields();
    return this.parseMatch(fields) ?? this.recoverDamagedMatch();
  }

  /** Null if the match is missing, or damaged beyond recovery. */
  readSnapshot(): StoredSnapshot | null {
    const { fields, isMalformed } = this.readFields();
    const intactMatch = this.parseMatch(fields);
    const match = intactMatch ?? this.recoverDamagedMatch();
    if (!match) {
      return null;
    }
    const undoReferences = listUndoReferences(fields);
    const undoSteps = this.undoSlots.readSteps(undoReferences);
    const validSnapshot = matchSnapshotSchema.safeParse({ ...fields, match, undoSteps }).data;
    const hasAllSteps =
      Array.isArray(fields.undoSteps) && undoSteps.length === undoReferences.length;
    const isDamaged = isMalformed || !intactMatch || !validSnapshot || !hasAllSteps;
    this.reportDamageIf(isDamaged);
    const snapshot = isDamaged
      ? this.completeSnapshot(match, { ...fields, undoSteps })
      : validSnapshot;
    return { snapshot, isDamaged };
  }

  /** Returns the events from `firstIndex` on, with null for each that is missing or damaged. */
  readEvents({ match, eventCount }: MatchSnapshot, firstIndex: number = 0): (ScoreEvent | null)[] {
    return this.readEventRange(match.id, firstIndex, eventCount);
  }

  readCopy(): StoredCopy | null {
    const stored = this.readSnapshot();
    if (!stored) {
      return null;
    }
    const events = this.readEvents(stored.snapshot);
    return { ...stored, events, isDamaged: stored.isDamaged || events.includes(null) };
  }

  /** For an unreadable snapshot: rebuilds the copy from its log and another copy's setup. */
  recoverCopy({ id, rules, home, away, mode, createdAt, rev }: Match): StoredCopy | null {
    if (!this.records.store.hasKey(this.keys.snapshot)) {
      return null;
    }
    const { fields } = this.readFields();
    const events = this.readStoredLog(id);
    const match = recoverMatch(id, { match: { mode, createdAt, rev }, rules, home, away }, events);
    return match && { snapshot: this.completeSnapshot(match, fields), events, isDamaged: true };
  }

  /** The committed length of the log. Recounted if damage may have shortened the number. */
  readEventCount(): number {
    const { fields, isMalformed } = this.readFields();
    const storedCount = FIELD_SCHEMAS.eventCount.safeParse(fields.eventCount).data;
    return storedCount === undefined || isMalformed
      ? this.listNumberedKeys(this.keys.eventPrefix, storedCount ?? 0).length
      : storedCount;
  }

  /** Never throws. The snapshot comes last, and commits the events and steps that it refers to. */
  writeUpdate({ snapshot, events }: MatchUpdate | PartialRecord): void {
    this.writeEvents(events, snapshot.eventCount - events.length);
    const { undoSteps, ...otherFields } = snapshot;
    const undoReferences = readWithFallback<unknown[]>(
      () => this.writeUndoSteps(undoSteps),
      () => undoSteps,
    );
    this.writtenText = JSON.stringify({ undoSteps: undoReferences, ...otherFields });
    this.records.store.write(this.keys.snapshot, this.writtenText);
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

  private writeUndoSteps(steps: MatchSnapshot['undoSteps']): number[] {
    const storedText = this.records.store.getString(this.keys.snapshot) ?? '{}';
    if (storedText !== this.writtenText) {
      this.undoSlots.loadCommittedSlots(listUndoReferences(parseSnapshotFields(storedText).fields));
    }
    return this.undoSlots.writeSteps(steps);
  }

  private readFields(): { fields: StoredFields; isMalformed: boolean } {
    return parseSnapshotFields(this.records.store.getString(this.keys.snapshot) ?? '{}');
  }

  private readEventRange(
    matchId: string,
    firstIndex: number,
    endIndex: number,
  ): (ScoreEvent | null)[] {
    const events: (ScoreEvent | null)[] = [];
    for (let index = firstIndex; index < endIndex; index++) {
      const text = this.records.store.getString(this.keys.eventPrefix + index);
      events.push(text === undefined ? null : decodeEvent(text, matchId, index));
    }
    this.reportDamageIf(events.includes(null));
    return events;
  }

  private readStoredLog(matchId: string): (ScoreEvent | null)[] {
    return this.readEventRange(matchId, 0, this.readEventCount());
  }

  /** A match with a damaged id would be saved under other keys than its events. */
  private parseMatch(fields: StoredFields): Match | null {
    const match = parseIntactMatch(fields.match);
    return this.keys.matchId === null || this.keys.matchId === match?.id ? match : null;
  }

  /** A replica, whose keys name no match, is not recovered: the board holds its match. */
  private recoverDamagedMatch(): Match | null {
    const { matchId } = this.keys;
    const text = this.records.store.getString(this.keys.snapshot);
    this.reportDamageIf(text !== undefined);
    if (text === undefined || matchId === null) {
      return null;
    }
    return recoverMatch(matchId, extractIntactFields(text, matchId), this.readStoredLog(matchId));
  }

  /** A damaged field comes from the log, or else gets the value that it has in a new match. */
  private completeSnapshot(match: Match, fields: StoredFields): MatchSnapshot {
    const fieldSchemas: [string, z.ZodType][] = Object.entries(FIELD_SCHEMAS);
    const validEntries = fieldSchemas.flatMap(([name, schema]) => {
      const result = schema.safeParse(fields[name]);
      return result.success ? [[name, result.data]] : [];
    });
    const events = this.readStoredLog(match.id);
    const intactEvents = events.filter(event => event !== null);
    return {
      ...createSnapshot(match, match.id, Date.parse(match.createdAt)),
      rallyWinners: deriveRallyWinners(match, listEffectiveEntries(match.rules, intactEvents)),
      ...Object.fromEntries(validEntries),
      match,
      eventCount: events.length,
    };
  }

  private reportDamageIf(isDamaged: boolean): void {
    if (isDamaged) {
      this.writtenText = null;
      this.records.reportDamage(this.keys.snapshot);
    }
  }
}
