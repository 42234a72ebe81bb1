import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Role } from '@domain/app/role';

import { appActivated, appEnteredBackground, timeUpSignalled } from './appActions';

/** The screens that keep the device awake, or need the network. */
export type LiveScreen = 'Board' | 'Controller' | 'Display' | 'Pair' | 'PairedSetup';

export interface AppState {
  role: Role | null;
  /** Null on every other screen. */
  liveScreen: LiveScreen | null;
  isInBackground: boolean;
  /** The board flashes when this rises. */
  timeUpCount: number;
}

const initialState: AppState = {
  role: null,
  liveScreen: null,
  isInBackground: false,
  timeUpCount: 0,
};

const appSlice = createSlice({
  name: 'app',
  initialState,
  reducers: {
    roleChanged(state, action: PayloadAction<Role | null>) {
      state.role = action.payload;
    },
    liveScreenChanged(state, action: PayloadAction<LiveScreen | null>) {
      state.liveScreen = action.payload;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(appEnteredBackground, state => {
        state.isInBackground = true;
      })
      .addCase(appActivated, state => {
        state.isInBackground = false;
      })
      .addCase(timeUpSignalled, state => {
        state.timeUpCount += 1;
      }),
  selectors: {
    selectRole: state => state.role,
    selectLiveScreen: state => state.liveScreen,
    selectIsInBackground: state => state.isInBackground,
    selectTimeUpCount: state => state.timeUpCount,
  },
});

export const appReducer = appSlice.reducer;
export const { roleChanged, liveScreenChanged } = appSlice.actions;
export const { selectRole, selectLiveScreen, selectIsInBackground, selectTimeUpCount } =
  appSlice.selectors;
