import { z } from 'zod';

import { scoreEventSchema, type ScoreEvent } from '@domain/match/event';
import { matchIdSchema, type Match } from '@domain/match/match';
import type { SportKey } from '@domain/match/rules';
import { matchSnapshotSchema, type MatchSnapshot, type MatchUpdate } from '@domain/match/snapshot';

import { getEventKey, getMatchKey, MATCH_KEY_PREFIX, STORAGE_KEYS } from './keys';
import { MatchIndex, type MatchIndexEntry } from './matchIndex';
import type { RecordStore } from './recordStore';

const deletionSchema = z.object({
  matchId: matchIdSchema,
  eventCount: matchSnapshotSchema.shape.eventCount,
});

function isOfSport(entry: MatchIndexEntry, sport: SportKey | null): boolean {
  return sport === null || entry.sport === sport;
}

/** Stores matches and their events. One write commits each operation; see docs/storage.md. */
export class MatchRepository {
  private readonly index: MatchIndex;

  constructor(private readonly records: RecordStore) {
    this.index = new MatchIndex(records, () => this.scanMatches());
  }

  /** The index entry comes first: an entry without a match is skipped, the reverse would be lost. */
  addMatch(update: MatchUpdate): void {
    this.index.add(update.snapshot.match);
    this.saveUpdate(update);
  }

  /** Writing the snapshot commits the events, because readers stop at its `eventCount`. */
  saveUpdate({ snapshot, events }: MatchUpdate): void {
    const matchId = snapshot.match.id;
    const firstIndex = snapshot.eventCount - events.length;
    events.forEach((event, offset) =>
      this.records.write(getEventKey(matchId, firstIndex + offset), event),
    );
    this.records.write(getMatchKey(matchId), snapshot);
  }

  /** Returns null, and drops the index entry, if the match is missing or corrupt. */
  loadSnapshot(matchId: string): MatchSnapshot | null {
    const snapshot = this.records.read(getMatchKey(matchId), matchSnapshotSchema);
    if (!snapshot) {
      this.index.remove(matchId);
    }
    return snapshot;
  }

  /** Omits corrupt events, so the result can be shorter than `snapshot.eventCount`. */
  loadEvents({ match, eventCount }: MatchSnapshot): ScoreEvent[] {
    return Array.from({ length: eventCount }, (_, index) =>
      this.records.read(getEventKey(match.id, index), scoreEventSchema),
    ).filter(event => event !== null);
  }

  /** Lists the matches of `sport`, or all if it is null, newest first. Reads no match record. */
  listEntries(sport: SportKey | null, maxCount: number = Infinity): MatchIndexEntry[] {
    return this.index.listNewest(maxCount, entry => isOfSport(entry, sport));
  }

  hasFinishedMatch(sport: SportKey | null): boolean {
    const isFinished = (entry: MatchIndexEntry): boolean =>
      isOfSport(entry, sport) && this.loadSnapshot(entry.id)?.match.state === 'finished';
    return this.index.listNewest(1, isFinished).length > 0;
  }

  loadMatches(entries: MatchIndexEntry[]): Match[] {
    return entries.flatMap(entry => this.loadSnapshot(entry.id)?.match ?? []);
  }

  loadRecentMatches(maxCount: number): Match[] {
    const entries = this.listEntries(null, maxCount);
    const matches = this.loadMatches(entries);
    // Loading drops the entries of corrupt matches, which makes room for older ones.
    return matches.length < entries.length ? this.loadRecentMatches(maxCount) : matches;
  }

  deleteMatch(matchId: string): void {
    const eventCount = this.loadSnapshot(matchId)?.eventCount ?? 0;
    this.records.write(STORAGE_KEYS.pendingDeletion, { matchId, eventCount });
    this.completePendingDeletion();
  }

  /** Idempotent. Runs at start-up too, in case the app stopped part-way. */
  completePendingDeletion(): void {
    const deletion = this.records.read(STORAGE_KEYS.pendingDeletion, deletionSchema);
    if (!deletion) {
      return;
    }
    const { matchId, eventCount } = deletion;
    this.records.remove(getMatchKey(matchId));
    // An interrupted save can leave uncommitted events after the last committed one.
    let storedCount = eventCount;
    while (this.records.store.getString(getEventKey(matchId, storedCount)) !== undefined) {
      storedCount += 1;
    }
    for (let index = storedCount - 1; index >= 0; index--) {
      this.records.remove(getEventKey(matchId, index));
    }
    this.index.remove(matchId);
    this.records.remove(STORAGE_KEYS.pendingDeletion);
  }

  private scanMatches(): Match[] {
    return this.records.store
      .listKeys(MATCH_KEY_PREFIX)
      .flatMap(key => this.records.read(key, matchSnapshotSchema)?.match ?? []);
  }
}
