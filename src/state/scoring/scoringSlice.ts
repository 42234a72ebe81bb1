import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { MatchAction } from '@domain/match/action';
import type { MatchSetup } from '@domain/match/createSnapshot';
import type { Match } from '@domain/match/match';
import type { MatchSnapshot, MatchUpdate } from '@domain/match/snapshot';
import type { Side, TeamProfile } from '@domain/match/team';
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
/** Makes a finished match the active one and undoes its finish. */
export const matchReopenRequested = createAction<{ matchId: string }>(
  'scoring/matchReopenRequested',
);
/** Makes the stored copy of a match the active one, as it is, even if that match is active. */
export const matchReloadRequested = createAction<{ matchId: string }>(
  'scoring/matchReloadRequested',
);
/** Edits any stored match without making it the active one. */
export const teamsEditRequested = createAction<{
  matchId: string;
  home: TeamProfile;
  away: TeamProfile;
}>('scoring/teamsEditRequested');

export function rematchRequested({
  rules,
  home,
  away,
  mode,
}: MatchSetup): PayloadAction<MatchSetup> {
  return matchStartRequested({ rules, home, away, mode, isRematch: true });
}

/** A match other than the active one was saved. */
export const storedMatchChanged = createAction<{ matchId: string }>('scoring/storedMatchChanged');

const scoringSlice = createSlice({
  name: 'scoring',
  initialState,
  reducers: {
    /** The active snapshot changed or was replaced, and saving it has been attempted. */
    matchUpdated(state, action: PayloadAction<MatchUpdate>) {
      state.snapshot = action.payload.snapshot;
    },
    pointRejected(state, action: PayloadAction<Side>) {
      state.rejectionCounts[action.payload] += 1;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(matchDeleted, (state, action) =>
        action.payload.matchId === state.snapshot?.match.id ? initialState : state,
      )
      .addCase(allDataCleared, () => initialState),
});

export const scoringReducer = scoringSlice.reducer;
export const { matchUpdated, pointRejected } = scoringSlice.actions;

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
