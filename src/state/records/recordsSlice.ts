import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import type { StorageStatus } from '@data/storage/stores';

import { allDataCleared, matchDeleted } from '../app/appActions';
import { matchUpdated, storedMatchChanged } from '../scoring/scoringSlice';

export interface RecordsState {
  /** Rises whenever a stored match changes. Screens read matches from storage on demand. */
  version: number;
  storageStatus: StorageStatus;
}

const initialState: RecordsState = {
  version: 0,
  storageStatus: { saveProblem: null, hasUnseenCorruption: false },
};

const recordsSlice = createSlice({
  name: 'records',
  initialState,
  reducers: {
    storageStatusChanged(state, action: PayloadAction<StorageStatus>) {
      state.storageStatus = action.payload;
      state.version += 1;
    },
    /** Dispatch after `importRecord`, so that open lists read again. */
    recordImported(state) {
      state.version += 1;
    },
  },
  extraReducers: builder =>
    builder.addMatcher(
      isAnyOf(matchUpdated, storedMatchChanged, matchDeleted, allDataCleared),
      state => {
        state.version += 1;
      },
    ),
  selectors: {
    selectRecordsVersion: state => state.version,
    selectStorageStatus: state => state.storageStatus,
  },
});

export const recordsReducer = recordsSlice.reducer;
export const { storageStatusChanged, recordImported } = recordsSlice.actions;
export const { selectRecordsVersion, selectStorageStatus } = recordsSlice.selectors;
