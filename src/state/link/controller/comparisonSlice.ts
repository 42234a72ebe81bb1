import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Match } from '@domain/match/match';
import { liveScreenChanged } from '@state/app/appSlice';

import { controllerLinkEventOccurred } from './controllerSlice';

/** Why Pair is open without a match of its own. Until it closes, no `state` is sent. */
export type PairIntent = 'startMatch' | 'continueMatch';

/** `continued` follows an accepted offer. `restored` means that the display's copy was later. */
export type ComparisonOutcome = 'unchanged' | 'declined' | 'continued' | 'restored';

/** How far a connection has come in comparing this device's matches with the display's copy. */
export type Comparison =
  | { status: 'pending' }
  | { status: 'offered'; match: Match; clockOffsetMs: number; changedAt: number | null }
  | { status: 'awaitingApproval' }
  | { status: 'receiving' }
  | { status: 'diverged'; ownMatch: Match; displayMatch: Match }
  | { status: 'settled'; outcome: ComparisonOutcome };

export interface ComparisonState {
  pairIntent: PairIntent | null;
  progress: Comparison;
  /** The match of an accepted offer. It outlives a connection, so that the user is asked once. */
  acceptedMatchId: string | null;
  /** The match was just restored from the display, and the user is being told. */
  isRestoreRecent: boolean;
}

const initialState: ComparisonState = {
  pairIntent: null,
  progress: { status: 'pending' },
  acceptedMatchId: null,
  isRestoreRecent: false,
};

export const copyChosen = createAction<'own' | 'display'>('comparison/copyChosen');

const comparisonSlice = createSlice({
  name: 'comparison',
  initialState,
  reducers: {
    pairIntentChanged(state, action: PayloadAction<PairIntent | null>) {
      state.pairIntent = action.payload;
    },
    comparisonAdvanced(state, { payload }: PayloadAction<Comparison>) {
      state.progress = payload;
      state.isRestoreRecent = payload.status === 'settled' && payload.outcome === 'restored';
      if (payload.status === 'settled') {
        state.acceptedMatchId = null;
      }
    },
    offerAnswered(state, { payload }: PayloadAction<{ isAccepted: boolean }>) {
      if (payload.isAccepted && state.progress.status === 'offered') {
        state.acceptedMatchId = state.progress.match.id;
      }
    },
    restoreNoticeExpired(state) {
      state.isRestoreRecent = false;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(controllerLinkEventOccurred, (state, { payload }) => {
        if (['disconnected', 'byeReceived', 'unpaired'].includes(payload.type)) {
          state.progress = initialState.progress;
          state.isRestoreRecent = false;
        }
        if (payload.type === 'unpaired') {
          state.acceptedMatchId = null;
        }
      })
      .addCase(liveScreenChanged, state => {
        state.acceptedMatchId = null;
      }),
  selectors: {
    selectPairIntent: state => state.pairIntent,
    selectIsRestoreRecent: state => state.isRestoreRecent,
    selectComparison: state => state.progress,
    selectAcceptedMatchId: state => state.acceptedMatchId,
  },
});

export const comparisonReducer = comparisonSlice.reducer;
export const { pairIntentChanged, comparisonAdvanced, offerAnswered, restoreNoticeExpired } =
  comparisonSlice.actions;
export const { selectPairIntent, selectIsRestoreRecent, selectComparison, selectAcceptedMatchId } =
  comparisonSlice.selectors;
