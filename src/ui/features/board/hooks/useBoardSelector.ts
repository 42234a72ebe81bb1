import { createContext, useContext } from 'react';
import { shallowEqual } from 'react-redux';

import type { Match } from '@domain/match/match';
import type { RootState } from '@state/rootReducer';
import { selectActiveMatch } from '@state/scoring/scoringSlice';
import { useAppSelector } from '@ui/shared/hooks/store';

export interface BoardSource {
  selectMatch(state: RootState): Match | null;
  /** Returns this device's wall clock minus that of the device that scores the match. */
  selectClockOffsetMs(state: RootState): number;
}

/** Defaults to the match that this device scores. A linked display provides its own source. */
export const BoardSourceContext = createContext<BoardSource>({
  selectMatch: selectActiveMatch,
  selectClockOffsetMs: () => 0,
});

/** Subscribes to part of the board's match. The caller renders again only if that part changes. */
export function useBoardSelector<Result>(
  select: (match: Match, clockOffsetMs: number) => Result,
  isEqual: (first: Result, second: Result) => boolean = shallowEqual,
): Result {
  const source = useContext(BoardSourceContext);
  return useAppSelector(state => {
    const match = source.selectMatch(state);
    if (match === null) {
      throw new Error('useBoardSelector requires an ancestor that unmounts it when match is null');
    }
    return select(match, source.selectClockOffsetMs(state));
  }, isEqual);
}
