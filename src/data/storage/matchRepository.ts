import { sha256 } from '@noble/hashes/sha2.js';
import { z } from 'zod';

import type { ScoreEvent } from '@domain/match/event';
import { matchIdSchema, type Match } from '@domain/match/match';
import {
  compareSnapshots,
  copyRecordWithId,
  findDivergenceIndex,
  serializeEvent,
  type MatchRecord,
  type PartialRecord,
} from '@domain/match/record';
import type { SportKey } from '@domain/match/rules';
import { matchSnapshotSchema, type MatchSnapshot, type MatchUpdate } from '@domain/match/snapshot';
import { stopTimers } from '@domain/match/stopTimers';
import { encodeHex, encodeUtf8 } from '@domain/text/bytes';

import { getMatchKeys, MAIN_KEYS } from './keys';
import { MatchIndex, type MatchIndexEntry } from './matchIndex';
import type { RecordStore } from './recordStore';
import { StoredMatch, type StoredCopy } from './storedMatch';
import { readWithFallback } from './storeGuard';

const COPY_ID_BYTES = 8;

const deletionSchema = z.object({
  matchId: matchIdSchema,
  eventCount: matchSnapshotSchema.shape.eventCount,
});

/** `reject` writes nothing. Otherwise the named copy keeps the id, and the other gets a new one. */
export type DivergencePolicy = 'reject' | 'keepStored' | 'keepImported';
/** `diverged` under every policy. `replaced` includes a repair. */
export type ImportResult = 'added' | 'replaced' | 'unchanged' | 'diverged';

export interface MatchInspection {
  snapshot: MatchSnapshot;
  /** The log up to its first missing or damaged event. */
  intactEvents: ScoreEvent[];
  isDamaged: boolean;
}

function takeUntilGap(events: (ScoreEvent | null)[]): ScoreEvent[] {
  const endIndex = events.includes(null) ? events.indexOf(null) : events.length;
  return events.slice(0, endIndex).filter(event => event !== null);
}

function isLogPrefix({ events }: PartialRecord, other: PartialRecord): boolean {
  return events.length <= other.events.length && findDivergenceIndex(events, other.events) === null;
}

/**
 * Returns the losing copy of a divergence as History keeps it. Its id is derived from the branch's
 * first event, so all copies of one branch get the same id.
 */
function createArchivedCopy(copy: PartialRecord, divergenceIndex: number): PartialRecord {
  const hash = sha256(encodeUtf8(serializeEvent(copy.events[divergenceIndex]!)));
  return copyRecordWithId(stopTimers(copy), encodeHex(hash.slice(0, COPY_ID_BYTES)));
}

/**
 * Stores matches. One write commits each operation; see docs/storage.md. Reads write nothing, and
 * throw StoreReadError if the store fails.
 */
export class MatchRepository {
  readonly index: MatchIndex;
  /** Reused, so that saving the next action need not read what the last one wrote. */
  private lastOpened: { matchId: string; storedMatch: StoredMatch } | null = null;

  constructor(private readonly records: RecordStore) {
    this.index = new MatchIndex(records, matchId => this.loadMatch(matchId));
  }

  /** The index entry comes first: an entry without a match is dropped, the reverse would be lost. */
  addMatch(copy: PartialRecord): void {
    const { match } = copy.snapshot;
    const storedMatch = this.openMatch(match.id);
    const isListed = readWithFallback(
      () => storedMatch.readMatch() !== null,
      () => false,
    );
    if (!isListed) {
      this.index.add(match);
    }
    storedMatch.writeUpdate(copy);
  }

  saveUpdate(update: MatchUpdate): void {
    this.openMatch(update.snapshot.match.id).writeUpdate(update);
  }

  /** Idempotent. Keeps the later of `record` and the stored copy, and repairs the stored one. */
  importRecord({ snapshot, events }: MatchRecord, onDivergence: DivergencePolicy): ImportResult {
    return this.importCopy({ snapshot, events }, onDivergence);
  }

  hasDivergedFrom({ snapshot, events }: MatchRecord): boolean {
    const storedCopy = this.openMatch(snapshot.match.id).readCopy();
    return findDivergenceIndex(storedCopy?.events ?? [], events) !== null;
  }

  /** Null if the match is missing or unreadable. Quicker than `loadSnapshot`. */
  loadMatch(matchId: string): Match | null {
    return this.openMatch(matchId).readMatch();
  }

  /** Null if the match is missing or unreadable. Leaves out damaged undo steps. */
  loadSnapshot(matchId: string): MatchSnapshot | null {
    return this.openMatch(matchId).readSnapshot()?.snapshot ?? null;
  }

  /** Omits missing and damaged events, so the result can be shorter than `snapshot.eventCount`. */
  loadEvents(snapshot: MatchSnapshot): ScoreEvent[] {
    const events = this.openMatch(snapshot.match.id).readEvents(snapshot);
    return events.filter(event => event !== null);
  }

  /** Returns the events from `firstIndex` up to the first missing or damaged one. */
  loadIntactEvents(snapshot: MatchSnapshot, firstIndex: number): ScoreEvent[] {
    return takeUntilGap(this.openMatch(snapshot.match.id).readEvents(snapshot, firstIndex));
  }

  inspectMatch(matchId: string): MatchInspection | null {
    const storedCopy = this.openMatch(matchId).readCopy();
    if (!storedCopy) {
      return null;
    }
    const { snapshot, events, isDamaged } = storedCopy;
    return { snapshot, intactEvents: takeUntilGap(events), isDamaged };
  }

  /** Lists the matches of `sport`, or all if it is null, by date with the newest first. */
  listEntries(sport: SportKey | null, maxCount: number = Infinity): MatchIndexEntry[] {
    return this.index.listNewest(
      sport,
      maxCount,
      ({ id }) => !this.openMatch(id).isKnownUnreadable(),
    );
  }

  hasFinishedMatch(sport: SportKey | null): boolean {
    const isFinished = ({ id }: MatchIndexEntry): boolean =>
      this.loadMatch(id)?.state === 'finished';
    return this.index.listNewest(sport, 1, isFinished).length > 0;
  }

  loadMatches(entries: MatchIndexEntry[]): Match[] {
    return entries.flatMap(entry => this.loadMatch(entry.id) ?? []);
  }

  loadRecentMatches(maxCount: number): Match[] {
    const entries = this.listEntries(null, maxCount);
    const matches = this.loadMatches(entries);
    // A match that failed to load is no longer listed, which makes room for an older one.
    return matches.length < entries.length ? this.loadRecentMatches(maxCount) : matches;
  }

  deleteMatch(matchId: string): void {
    const eventCount = this.openMatch(matchId).readEventCount();
    this.records.write(MAIN_KEYS.pendingDeletion, { matchId, eventCount });
    this.completePendingDeletion();
  }

  /** Idempotent. Runs at start-up too, in case the app stopped part-way. */
  completePendingDeletion(): void {
    const deletion = this.records.read(MAIN_KEYS.pendingDeletion, deletionSchema);
    if (!deletion) {
      return;
    }
    const { matchId, eventCount } = deletion;
    this.records.store.removeImmediately(this.openMatch(matchId).listKeysToRemove(eventCount));
    this.index.remove(matchId);
    this.records.write(MAIN_KEYS.pendingCompaction, true);
    this.records.remove(MAIN_KEYS.pendingDeletion);
  }

  private importCopy(copy: PartialRecord, onDivergence: DivergencePolicy): ImportResult {
    const storedCopy = this.openMatch(copy.snapshot.match.id).readCopy();
    if (!storedCopy) {
      return this.importUnlistedCopy(copy, onDivergence);
    }
    const divergenceIndex = findDivergenceIndex(storedCopy.events, copy.events);
    if (divergenceIndex === null) {
      return this.mergeCopies(storedCopy, copy);
    }
    if (onDivergence === 'keepStored') {
      this.importCopy(createArchivedCopy(copy, divergenceIndex), 'keepStored');
    } else if (onDivergence === 'keepImported') {
      this.importCopy(createArchivedCopy(storedCopy, divergenceIndex), 'keepStored');
      this.overwriteMatch(copy);
    }
    return 'diverged';
  }

  /** For a match that is missing or unreadable. Its log may still hold events that `copy` lacks. */
  private importUnlistedCopy(copy: PartialRecord, onDivergence: DivergencePolicy): ImportResult {
    const { match } = copy.snapshot;
    const recoveredCopy = this.openMatch(match.id).recoverCopy(match);
    if (!recoveredCopy || isLogPrefix(recoveredCopy, copy)) {
      this.overwriteMatch(copy);
      return 'added';
    }
    this.index.remove(match.id);
    this.addMatch(recoveredCopy);
    return this.importCopy(copy, onDivergence) === 'diverged' ? 'diverged' : 'added';
  }

  /** For copies whose logs have not diverged. */
  private mergeCopies(storedCopy: StoredCopy, { snapshot, events }: PartialRecord): ImportResult {
    const storedMatch = this.openMatch(snapshot.match.id);
    const lackingEvents = events.map((event, index) => (storedCopy.events[index] ? null : event));
    storedMatch.writeEvents(lackingEvents, 0);
    const order = compareSnapshots(snapshot, storedCopy.snapshot);
    const replacesSnapshot = order > 0 || (order === 0 && storedCopy.isDamaged);
    if (replacesSnapshot) {
      const { sport, createdAt } = storedCopy.snapshot.match;
      if (sport !== snapshot.match.sport || createdAt !== snapshot.match.createdAt) {
        this.index.invalidate();
      }
      storedMatch.writeUpdate({ snapshot, events: [] });
    }
    return replacesSnapshot || lackingEvents.some(event => event !== null)
      ? 'replaced'
      : 'unchanged';
  }

  /** Removes the old snapshot first, so that it is never read with another log's events. */
  private overwriteMatch(copy: PartialRecord): void {
    const matchId = copy.snapshot.match.id;
    this.openMatch(matchId).remove();
    this.index.remove(matchId);
    this.addMatch(copy);
  }

  private openMatch(matchId: string): StoredMatch {
    if (this.lastOpened?.matchId !== matchId) {
      this.lastOpened = {
        matchId,
        storedMatch: new StoredMatch(this.records, getMatchKeys(matchId)),
      };
    }
    return this.lastOpened.storedMatch;
  }
}
