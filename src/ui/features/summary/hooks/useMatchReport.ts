import { useCallback } from 'react';

import { buildMatchReport, type MatchReport } from '@domain/match/report';
import { useMatchQuery } from '@ui/shared/hooks/store';

export interface LoadedReport extends MatchReport {
  /** The number of events that were corrupt and could not be loaded. */
  missingEventCount: number;
}

export function useMatchReport(matchId: string): LoadedReport | null {
  return useMatchQuery(
    useCallback(
      matches => {
        const snapshot = matches.loadSnapshot(matchId);
        if (!snapshot) {
          return null;
        }
        const events = matches.loadEvents(snapshot);
        return {
          ...buildMatchReport(snapshot.match, events),
          missingEventCount: snapshot.eventCount - events.length,
        };
      },
      [matchId],
    ),
  );
}
