import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { createDefaultSettings, type Settings } from '@domain/settings/settings';

const settingsSlice = createSlice({
  name: 'settings',
  initialState: createDefaultSettings('Scorelark'),
  reducers: {
    settingsLoaded: (_state, action: PayloadAction<Settings>) => action.payload,
    settingsChanged: (state, action: PayloadAction<Partial<Settings>>) => ({
      ...state,
      ...action.payload,
    }),
  },
  selectors: { selectSettings: state => state },
});

export const settingsReducer = settingsSlice.reducer;
export const { settingsLoaded, settingsChanged } = settingsSlice.actions;
export const { selectSettings } = settingsSlice.selectors;
