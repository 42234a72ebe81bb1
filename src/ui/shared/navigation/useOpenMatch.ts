import { useCallback } from 'react';

import type { Match } from '@domain/match/match';
import { selectIsControllerPaired } from '@state/link/controller/controllerSlice';
import { matchResumeRequested } from '@state/scoring/scoringSlice';

import { useAppDispatch, useAppSelector } from '../hooks/store';
import { resetStack, useAppNavigation } from './routes';

export function getScoringScreen(match: Match, isPaired: boolean): 'Board' | 'Controller' {
  return isPaired || match.mode === 'paired' ? 'Controller' : 'Board';
}

/** Returns a function that resumes an unfinished match, or opens a finished one's summary. */
export function useOpenMatch(): (match: Match) => void {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const isPaired = useAppSelector(selectIsControllerPaired);
  return useCallback(
    match => {
      if (match.state === 'finished') {
        navigation.navigate('Summary', { matchId: match.id });
      } else {
        dispatch(matchResumeRequested({ matchId: match.id }));
        resetStack(navigation, getScoringScreen(match, isPaired));
      }
    },
    [navigation, dispatch, isPaired],
  );
}
