import { shallowEqual } from 'react-redux';

import type { Match } from '@domain/match/match';
import type { MatchSnapshot } from '@domain/match/snapshot';
import type { RootState } from '@state/rootReducer';
import { selectSnapshot } from '@state/scoring/scoringSlice';
import { useAppSelector } from '@ui/shared/hooks/store';

/** For descendants of ScoringScope, which unmounts them when there is no active match. */
export function selectRequiredSnapshot(state: RootState): MatchSnapshot {
  const snapshot = selectSnapshot(state);
  if (snapshot === null) {
    throw new Error('Expected an active match, but state.scoring.snapshot is null');
  }
  return snapshot;
}

/** Subscribes to part of the active match. Results are compared shallowly. */
export function useMatchSelector<Value>(
  selectValue: (match: Match, snapshot: MatchSnapshot) => Value,
): Value {
  return useAppSelector(state => {
    const snapshot = selectRequiredSnapshot(state);
    return selectValue(snapshot.match, snapshot);
  }, shallowEqual);
}

/** Renders the caller on every action, so a part of the live screen uses `useMatchSelector`. */
export function useActiveMatch(): Match {
  return useMatchSelector(match => match);
}
