import { useCallback, useMemo, useState } from 'react';

import { isSameLocalDay } from '@data/export/localTime';
import type { MatchIndexEntry } from '@data/storage/matchIndex';
import type { SportKey } from '@domain/match/rules';
import { useMatchQuery } from '@ui/shared/hooks/store';

const INITIAL_ENTRY_COUNT = 50;

export interface HistoryDay {
  type: 'day';
  /** When the day's newest match started. */
  isoTime: string;
  matchIds: string[];
}

export type HistoryItem = HistoryDay | { type: 'match'; matchId: string };

interface History {
  /** The filter. Null shows every sport. */
  sport: SportKey | null;
  /** The newest items. Rows load their own match, so only the visible ones are read. */
  items: HistoryItem[];
  hasAnyMatch: boolean;
  hasFinishedMatch: boolean;
  setSport(sport: SportKey | null): void;
  loadOlderItems(): void;
}

function insertDayHeadings(entries: MatchIndexEntry[]): HistoryItem[] {
  const items: HistoryItem[] = [];
  let day: HistoryDay | null = null;
  for (const { id, createdAt } of entries) {
    if (day === null || !isSameLocalDay(day.isoTime, createdAt)) {
      day = { type: 'day', isoTime: createdAt, matchIds: [] };
      items.push(day);
    }
    day.matchIds.push(id);
    items.push({ type: 'match', matchId: id });
  }
  return items;
}

export function useHistory(): History {
  const [{ sport, maxCount }, setQuery] = useState({
    sport: null as SportKey | null,
    maxCount: INITIAL_ENTRY_COUNT,
  });
  const { entries, hasAnyMatch, hasFinishedMatch } = useMatchQuery(
    useCallback(
      matches => ({
        entries: matches.listEntries(sport, maxCount),
        hasAnyMatch: matches.loadRecentMatches(1).length > 0,
        hasFinishedMatch: matches.hasFinishedMatch(sport),
      }),
      [sport, maxCount],
    ),
  );
  return {
    sport,
    items: useMemo(() => insertDayHeadings(entries), [entries]),
    hasAnyMatch,
    hasFinishedMatch,
    setSport: nextSport => setQuery({ sport: nextSport, maxCount: INITIAL_ENTRY_COUNT }),
    loadOlderItems() {
      if (entries.length === maxCount) {
        setQuery({ sport, maxCount: 2 * maxCount });
      }
    },
  };
}
