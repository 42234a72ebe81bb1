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

/**
 * Returns the match as of the last change to what `listInputs` reads from it. The caller can then
 * format it while rendering, because a selector runs on every store action.
 */
export function useBoardMatch(listInputs: (match: Match) => unknown[]): Match {
  return useBoardSelector(
    match => match,
    (first, second) => first === second || shallowEqual(listInputs(first), listInputs(second)),
  );
}
