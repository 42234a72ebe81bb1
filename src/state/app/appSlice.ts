import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { LiveScreen } from '@domain/app/screen';

import { timeUpSignalled } from './appActions';

export interface AppState {
  /** Null on every other screen. */
  liveScreen: LiveScreen | null;
  /** The board flashes when this rises. */
  timeUpCount: number;
}

const initialState: AppState = { liveScreen: null, timeUpCount: 0 };

const appSlice = createSlice({
  name: 'app',
  initialState,
  reducers: {
    liveScreenChanged(state, action: PayloadAction<LiveScreen | null>) {
      state.liveScreen = action.payload;
    },
  },
  extraReducers: builder =>
    builder.addCase(timeUpSignalled, state => {
      state.timeUpCount += 1;
    }),
  selectors: {
    selectLiveScreen: state => state.liveScreen,
    selectTimeUpCount: state => state.timeUpCount,
  },
});

export const appReducer = appSlice.reducer;
export const { liveScreenChanged } = appSlice.actions;
export const { selectLiveScreen, selectTimeUpCount } = appSlice.selectors;
