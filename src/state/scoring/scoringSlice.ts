import { createAction, type UnknownAction } from '@reduxjs/toolkit';

import type { MatchAction } from '@domain/match/action';
import type { MatchSetup } from '@domain/match/createSnapshot';
import type { Match } from '@domain/match/match';
import type { MatchSnapshot, MatchUpdate } from '@domain/match/snapshot';
import type { Side } from '@domain/match/team';
import { allDataCleared, matchDeleted } from '@state/app/appActions';

export interface ScoringState {
  /** The match that this device is scoring, or scored last. */
  snapshot: MatchSnapshot | null;
  /** How often each side's score refused a change. The board shakes when a count rises. */
  rejectionCounts: Record<Side, number>;
}

const initialState: ScoringState = { snapshot: null, rejectionCounts: { home: 0, away: 0 } };

export const matchStartRequested = createAction<MatchSetup>('scoring/matchStartRequested');
export const matchResumeRequested = createAction<{ matchId: string }>(
  'scoring/matchResumeRequested',
);
export const matchActionRequested = createAction<MatchAction>('scoring/matchActionRequested');

/** The active snapshot changed or was replaced, and saving it has been attempted. */
export const matchUpdated = createAction<MatchUpdate>('scoring/matchUpdated');
export const pointRejected = createAction<Side>('scoring/pointRejected');

// Not a createSlice reducer: Immer would traverse and freeze the whole snapshot on every tap.
export function scoringReducer(state = initialState, action: UnknownAction): ScoringState {
  if (matchUpdated.match(action)) {
    return { ...state, snapshot: action.payload.snapshot };
  }
  if (pointRejected.match(action)) {
    const side = action.payload;
    const rejectionCounts = { ...state.rejectionCounts, [side]: state.rejectionCounts[side] + 1 };
    return { ...state, rejectionCounts };
  }
  const isActiveMatchDeleted =
    matchDeleted.match(action) && action.payload.matchId === state.snapshot?.match.id;
  return isActiveMatchDeleted || allDataCleared.match(action) ? initialState : state;
}

export function selectSnapshot(state: { scoring: ScoringState }): MatchSnapshot | null {
  return state.scoring.snapshot;
}

export function selectActiveMatch(state: { scoring: ScoringState }): Match | null {
  return state.scoring.snapshot?.match ?? null;
}

/** The match for a paired display. A single-device match stays on this device. */
export function selectLinkedMatch(state: { scoring: ScoringState }): Match | null {
  const match = selectActiveMatch(state);
  return match?.mode === 'paired' ? match : null;
}

export function selectUnfinishedMatch(state: { scoring: ScoringState }): Match | null {
  const match = selectActiveMatch(state);
  return match?.state === 'finished' ? null : match;
}

export function selectRejectionCounts(state: { scoring: ScoringState }): Record<Side, number> {
  return state.scoring.rejectionCounts;
}
