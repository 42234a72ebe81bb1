import { useCallback } from 'react';

import { buildMatchReport, type MatchReport } from '@domain/match/report';
import { useMatchQuery } from '@ui/shared/hooks/store';

export function useMatchReport(matchId: string): MatchReport | null {
  return useMatchQuery(
    useCallback(
      matches => {
        const snapshot = matches.loadSnapshot(matchId);
        return (
          snapshot &&
          buildMatchReport(snapshot.match, matches.loadEvents(snapshot), snapshot.eventCount)
        );
      },
      [matchId],
    ),
  );
}
