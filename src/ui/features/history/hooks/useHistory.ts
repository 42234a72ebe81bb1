import { useCallback } from 'react';

import type { MatchIndexEntry } from '@data/storage/matchIndex';
import type { SportKey } from '@domain/match/rules';
import { useMatchQuery } from '@ui/shared/hooks/store';

interface History {
  /** Rows load their own match, so only the visible ones are read. */
  entries: MatchIndexEntry[];
  hasAnyMatch: boolean;
  hasFinishedEntry: boolean;
}

export function useHistory(sport: SportKey | null): History {
  return useMatchQuery(
    useCallback(
      matches => {
        const entries = matches.listEntries(sport);
        return {
          entries,
          hasAnyMatch: matches.loadRecentMatches(1).length > 0,
          hasFinishedEntry: entries.some(
            ({ id }) => matches.loadSession(id)?.match.state === 'finished',
          ),
        };
      },
      [sport],
    ),
  );
}
