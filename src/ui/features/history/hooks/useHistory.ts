import { useCallback, useState } from 'react';

import type { MatchIndexEntry } from '@data/storage/matchIndex';
import type { SportKey } from '@domain/match/rules';
import { useMatchQuery } from '@ui/shared/hooks/store';

const INITIAL_ENTRY_COUNT = 50;

interface History {
  /** The filter. Null shows every sport. */
  sport: SportKey | null;
  /** The newest entries. Rows load their own match, so only the visible ones are read. */
  entries: MatchIndexEntry[];
  hasAnyMatch: boolean;
  hasFinishedMatch: boolean;
  setSport(sport: SportKey | null): void;
  loadOlderEntries(): void;
}

export function useHistory(): History {
  const [{ sport, maxCount }, setQuery] = useState({
    sport: null as SportKey | null,
    maxCount: INITIAL_ENTRY_COUNT,
  });
  const result = useMatchQuery(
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
    ...result,
    sport,
    setSport: nextSport => setQuery({ sport: nextSport, maxCount: INITIAL_ENTRY_COUNT }),
    loadOlderEntries() {
      if (result.entries.length === maxCount) {
        setQuery({ sport, maxCount: 2 * maxCount });
      }
    },
  };
}
