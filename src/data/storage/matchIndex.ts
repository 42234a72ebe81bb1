import { z } from 'zod';

import type { Match } from '@domain/match/match';
import { sportKeySchema, type SportKey } from '@domain/match/rules';

import { getIndexPageKey, MAIN_KEYS, MATCH_KEY_PREFIX } from './keys';
import type { RecordStore } from './recordStore';
import { readWithFallback } from './storeGuard';

const PAGE_SIZE = 100;
const MAX_PAGE_NUMBER = 100_000;

// Pages are read whole, so the exact formats of these fields are left to the match record's schema.
const entrySchema = z.object({
  id: z.string(),
  sport: sportKeySchema,
  createdAt: z.string().refine(text => !Number.isNaN(Date.parse(text))),
});
const pageSchema = z.array(entrySchema);
const pageNumberSchema = z.number().int().min(0).max(MAX_PAGE_NUMBER);

/** The fields of a match that never change, so that scoring never rewrites the index. */
export type MatchIndexEntry = z.infer<typeof entrySchema>;

/** Oldest first. Entries of the same time keep their order. */
function sortEntries(entries: MatchIndexEntry[]): MatchIndexEntry[] {
  return entries
    .map((entry, position) => ({ entry, position, timeMs: Date.parse(entry.createdAt) }))
    .sort((left, right) => left.timeMs - right.timeMs || left.position - right.position)
    .map(({ entry }) => entry);
}

/**
 * Lists matches by `createdAt`, in pages. While it is damaged or incomplete, reads use a scan of
 * the matches, and the next change stores that scan.
 */
export class MatchIndex {
  private scannedEntries: MatchIndexEntry[] | null = null;

  constructor(
    private readonly records: RecordStore,
    private readonly loadMatch: (matchId: string) => Match | null,
  ) {}

  /**
   * Returns up to `maxCount` entries of `sport`, or of any if it is null, that satisfy `predicate`.
   * The newest comes first, and reading stops at the last.
   */
  listNewest(
    sport: SportKey | null,
    maxCount: number,
    predicate: (entry: MatchIndexEntry) => boolean,
  ): MatchIndexEntry[] {
    const entries: MatchIndexEntry[] = [];
    for (const entry of this.iterateNewest(sport)) {
      if (entry === null) {
        this.scannedEntries = this.scanEntries([]);
        return this.listNewest(sport, maxCount, predicate);
      }
      if (entries.length === maxCount) {
        break;
      }
      if (predicate(entry)) {
        entries.push(entry);
      }
    }
    return entries;
  }

  /** Never throws. */
  add(match: Match): void {
    const entry = entrySchema.parse(match);
    readWithFallback(
      () => {
        if (this.scannedEntries || !this.insertEntry(entry)) {
          this.writePages(0, this.scanEntries([entry]));
        }
      },
      () => this.invalidate(),
    );
  }

  remove(matchId: string): void {
    if (this.scannedEntries) {
      this.writePages(0, this.scannedEntries);
    }
    for (let pageNumber = this.readLastPageNumber() ?? -1; pageNumber >= 0; pageNumber--) {
      const page = this.readPage(pageNumber);
      if (page?.some(entry => entry.id === matchId)) {
        const remainingEntries = page.filter(entry => entry.id !== matchId);
        this.records.write(getIndexPageKey(pageNumber), remainingEntries);
        return;
      }
    }
  }

  /** Rewrites the index if it is damaged, out of order, or lacks a stored match. */
  repair(): void {
    const listedEntries = this.listNewest(null, Infinity, () => true).reverse();
    const entries = this.scanEntries(listedEntries);
    if (this.scannedEntries || entries.some((entry, index) => entry !== listedEntries[index])) {
      this.writePages(0, entries);
    }
  }

  /** Makes the next read scan the matches. */
  invalidate(): void {
    this.scannedEntries = null;
    this.records.remove(MAIN_KEYS.lastIndexPage);
  }

  /** Yields null for a missing or damaged record, and for an entry that names no stored match. */
  private *iterateNewest(sport: SportKey | null): Generator<MatchIndexEntry | null> {
    const isOfSport = (entry: MatchIndexEntry): boolean => sport === null || entry.sport === sport;
    if (this.scannedEntries) {
      yield* this.scannedEntries.filter(isOfSport).reverse();
      return;
    }
    const lastPageNumber = this.readLastPageNumber();
    for (let pageNumber = lastPageNumber ?? 0; pageNumber >= 0; pageNumber--) {
      const page = lastPageNumber === null ? null : this.readPage(pageNumber);
      if (!page) {
        yield null;
        return;
      }
      for (const entry of page.filter(isOfSport).reverse()) {
        yield this.records.store.hasKey(MATCH_KEY_PREFIX + entry.id) ? entry : null;
      }
    }
  }

  /** Returns false, and writes nothing, if a record of the index is missing or damaged. */
  private insertEntry(entry: MatchIndexEntry): boolean {
    const lastPageNumber = this.readLastPageNumber();
    if (lastPageNumber === null) {
      return false;
    }
    const pageNumber = this.findPageNumber(entry, lastPageNumber);
    const page = this.readPage(pageNumber);
    if (!page) {
      return false;
    }
    const entries = sortEntries([...page.filter(other => other.id !== entry.id), entry]);
    // An earlier page grows instead of splitting, which would renumber all later ones.
    if (pageNumber === lastPageNumber && entries.length > PAGE_SIZE) {
      this.writePages(pageNumber, entries);
    } else {
      this.records.write(getIndexPageKey(pageNumber), entries);
    }
    return true;
  }

  /** Returns the first page that has an entry newer than `entry`, or else the last page. */
  private findPageNumber(entry: MatchIndexEntry, lastPageNumber: number): number {
    let foundPageNumber = lastPageNumber;
    for (let pageNumber = lastPageNumber - 1; pageNumber >= 0; pageNumber--) {
      const newestEntry = this.readPage(pageNumber)?.at(-1);
      if (!newestEntry) {
        continue;
      }
      if (Date.parse(newestEntry.createdAt) <= Date.parse(entry.createdAt)) {
        break;
      }
      foundPageNumber = pageNumber;
    }
    return foundPageNumber;
  }

  /** Returns `knownEntries` and an entry for every other stored match, sorted. */
  private scanEntries(knownEntries: MatchIndexEntry[]): MatchIndexEntry[] {
    const knownIds = new Set(knownEntries.map(entry => entry.id));
    const otherEntries = this.records.store
      .listKeys(MATCH_KEY_PREFIX)
      .map(key => key.slice(MATCH_KEY_PREFIX.length))
      .filter(matchId => !knownIds.has(matchId))
      .flatMap(matchId => this.loadMatch(matchId) ?? [])
      .map(match => entrySchema.parse(match));
    return sortEntries([...otherEntries, ...knownEntries]);
  }

  /** Replaces the pages from `firstPageNumber` on. The index is invalid until the last write. */
  private writePages(firstPageNumber: number, entries: MatchIndexEntry[]): void {
    this.invalidate();
    const pageCount = Math.max(1, Math.ceil(entries.length / PAGE_SIZE));
    for (let offset = 0; offset < pageCount; offset++) {
      const page = entries.slice(offset * PAGE_SIZE, (offset + 1) * PAGE_SIZE);
      this.records.write(getIndexPageKey(firstPageNumber + offset), page);
    }
    this.records.remove(getIndexPageKey(firstPageNumber + pageCount));
    this.records.write(MAIN_KEYS.lastIndexPage, firstPageNumber + pageCount - 1);
  }

  private readPage(pageNumber: number): MatchIndexEntry[] | null {
    return this.records.read(getIndexPageKey(pageNumber), pageSchema);
  }

  /** Null if it is missing, damaged, or followed by another page. */
  private readLastPageNumber(): number | null {
    const pageNumber = this.records.read(MAIN_KEYS.lastIndexPage, pageNumberSchema);
    const isLast =
      pageNumber !== null && !this.records.store.hasKey(getIndexPageKey(pageNumber + 1));
    return isLast ? pageNumber : null;
  }
}
