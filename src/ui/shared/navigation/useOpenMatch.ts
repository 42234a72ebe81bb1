import { useCallback } from 'react';

import type { Match, MatchMode } from '@domain/match/match';
import { matchResumeRequested } from '@state/scoring/scoringSlice';

import { useAppDispatch } from '../hooks/store';
import { resetStack, useAppNavigation } from './routes';

export function getScoringScreen(mode: MatchMode): 'Board' | 'Controller' {
  return mode === 'paired' ? 'Controller' : 'Board';
}

/** Returns a function that resumes an unfinished match, or opens a finished one's summary. */
export function useOpenMatch(): (match: Match) => void {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  return useCallback(
    match => {
      if (match.state === 'finished') {
        navigation.navigate('Summary', { matchId: match.id });
      } else {
        dispatch(matchResumeRequested({ matchId: match.id }));
        resetStack(navigation, getScoringScreen(match.mode));
      }
    },
    [navigation, dispatch],
  );
}
