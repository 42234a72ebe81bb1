import { useCallback } from 'react';

import { getScoringRole } from '@domain/app/role';
import type { Match } from '@domain/match/match';
import { matchResumeRequested } from '@state/scoring/scoringSlice';

import { useAppDispatch } from '../hooks/store';
import { useAppNavigation } from './routes';
import { useEnterRole } from './useEnterRole';

/** Returns a function that resumes an unfinished match, or opens a finished one's summary. */
export function useOpenMatch(): (match: Match) => void {
  const navigation = useAppNavigation();
  const enterRole = useEnterRole();
  const dispatch = useAppDispatch();
  return useCallback(
    match => {
      if (match.state === 'finished') {
        navigation.navigate('Summary', { matchId: match.id });
      } else {
        dispatch(matchResumeRequested({ matchId: match.id }));
        enterRole(getScoringRole(match.mode));
      }
    },
    [navigation, dispatch, enterRole],
  );
}
