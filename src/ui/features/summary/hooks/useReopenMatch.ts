import { getScoringRole } from '@domain/app/role';
import type { Match } from '@domain/match/match';
import { matchReopenRequested } from '@state/scoring/scoringSlice';
import { useAppDispatch } from '@ui/shared/hooks/store';
import { useEnterRole } from '@ui/shared/navigation/useEnterRole';

/** Returns a function that undoes the end of `match` and opens its scoring screen. */
export function useReopenMatch(match: Match): () => void {
  const dispatch = useAppDispatch();
  const enterRole = useEnterRole();
  return () => {
    dispatch(matchReopenRequested({ matchId: match.id }));
    enterRole(getScoringRole(match.mode));
  };
}
