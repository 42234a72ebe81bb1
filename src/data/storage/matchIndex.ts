import { z } from 'zod';

import type { Match } from '@domain/match/match';
import { sportKeySchema } from '@domain/match/rules';

import { getIndexPageKey, STORAGE_KEYS } from './keys';
import type { RecordStore } from './recordStore';

const PAGE_SIZE = 100;
const MAX_PAGE_NUMBER = 100_000;

// Pages are read whole, so the formats of these fields are left to the match record's schema.
const entrySchema = z.object({ id: z.string(), sport: sportKeySchema, createdAt: z.string() });
const pageSchema = z.array(entrySchema);
const pageNumberSchema = z.number().int().min(0).max(MAX_PAGE_NUMBER);

/** The fields of a match that never change, so that scoring never rewrites the index. */
export type MatchIndexEntry = z.infer<typeof entrySchema>;

/** Lists matches in creation order, in pages. It is rebuilt from the matches if it is corrupt. */
export class MatchIndex {
  constructor(
    private readonly records: RecordStore,
    private readonly scanMatches: () => Match[],
  ) {}

  /** Returns up to `maxCount` entries that satisfy `predicate`, newest first, and reads no further. */
  listNewest(maxCount: number, predicate: (entry: MatchIndexEntry) => boolean): MatchIndexEntry[] {
    const entries: MatchIndexEntry[] = [];
    let pageNumber = this.getLastPageNumber();
    for (; pageNumber >= 0 && entries.length < maxCount; pageNumber--) {
      const page = this.readPage(pageNumber);
      if (!page) {
        this.rebuild();
        return this.listNewest(maxCount, predicate);
      }
      for (const entry of page.reverse()) {
        if (entries.length < maxCount && predicate(entry)) {
          entries.push(entry);
        }
      }
    }
    return entries;
  }

  add(match: Match): void {
    const pageNumber = this.getLastPageNumber();
    const page = this.readPage(pageNumber);
    const entry = entrySchema.parse(match);
    if (!page) {
      this.rebuild();
      this.add(match);
    } else if (page.length < PAGE_SIZE) {
      this.records.write(getIndexPageKey(pageNumber), [...page, entry]);
    } else {
      this.records.write(getIndexPageKey(pageNumber + 1), [entry]);
      this.records.write(STORAGE_KEYS.lastIndexPage, pageNumber + 1);
    }
  }

  remove(matchId: string): void {
    for (let pageNumber = this.getLastPageNumber(); pageNumber >= 0; pageNumber--) {
      const page = this.readPage(pageNumber);
      if (page?.some(entry => entry.id === matchId)) {
        const remainingEntries = page.filter(entry => entry.id !== matchId);
        this.records.write(getIndexPageKey(pageNumber), remainingEntries);
        return;
      }
    }
  }

  private readPage(pageNumber: number): MatchIndexEntry[] | null {
    return this.records.read(getIndexPageKey(pageNumber), pageSchema);
  }

  private getLastPageNumber(): number {
    return this.records.read(STORAGE_KEYS.lastIndexPage, pageNumberSchema) ?? this.rebuild();
  }

  /** Returns the last page number. That is written last, so an interrupted rebuild restarts. */
  private rebuild(): number {
    this.records.remove(STORAGE_KEYS.lastIndexPage);
    const entries = this.scanMatches()
      .map(match => entrySchema.parse(match))
      .sort((left, right) => Date.parse(left.createdAt) - Date.parse(right.createdAt));
    const lastPageNumber = Math.floor(entries.length / PAGE_SIZE);
    for (let pageNumber = 0; pageNumber <= lastPageNumber; pageNumber++) {
      const page = entries.slice(pageNumber * PAGE_SIZE, (pageNumber + 1) * PAGE_SIZE);
      this.records.write(getIndexPageKey(pageNumber), page);
    }
    this.records.write(STORAGE_KEYS.lastIndexPage, lastPageNumber);
    return lastPageNumber;
  }
}
