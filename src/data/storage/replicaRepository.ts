import { findDivergenceIndex, type MatchRecord } from '@domain/match/record';
import { hasWholeLog, type MatchUpdate } from '@domain/match/snapshot';

import { REPLICA_KEYS } from './keys';
import type { RecordStore } from './recordStore';
import { StoredMatch } from './storedMatch';

/** The display's copy of the match on its board. */
export class ReplicaRepository {
  private readonly storedMatch: StoredMatch;

  constructor(
    records: RecordStore,
    private readonly requestPhotoCleanup: () => void,
  ) {
    this.storedMatch = new StoredMatch(records, REPLICA_KEYS);
  }

  /** Null if there is none, or if its match or one of its events is damaged. */
  load(): MatchRecord | null {
    const storedCopy = this.storedMatch.readCopy();
    const events = storedCopy?.events.filter(event => event !== null);
    return storedCopy && events?.length === storedCopy.snapshot.eventCount
      ? { snapshot: storedCopy.snapshot, events }
      : null;
  }

  /** Appends `update`. One that starts at index 0 replaces whatever is stored. */
  save(update: MatchUpdate): void {
    if (hasWholeLog(update) && this.hasOtherLog(update)) {
      this.clear();
    }
    this.storedMatch.writeUpdate(update);
  }

  /** The next photo cleanup deletes its photos. */
  clear(): void {
    this.requestPhotoCleanup();
    this.storedMatch.remove();
  }

  private hasOtherLog({ snapshot, events }: MatchRecord): boolean {
    const storedCopy = this.storedMatch.readCopy();
    return (
      storedCopy !== null &&
      (storedCopy.snapshot.match.id !== snapshot.match.id ||
        findDivergenceIndex(storedCopy.events, events) !== null)
    );
  }
}
