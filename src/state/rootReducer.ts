import { combineReducers } from '@reduxjs/toolkit';

import { appReducer } from './app/appSlice';
import { comparisonReducer } from './link/controller/comparisonSlice';
import { controllerReducer } from './link/controller/controllerSlice';
import { displayBoardReducer } from './link/display/displayBoardSlice';
import { displayReducer } from './link/display/displaySlice';
import { networkReducer } from './link/network/networkSlice';
import { recordsReducer } from './records/recordsSlice';
import { scoringReducer } from './scoring/scoringSlice';
import { settingsReducer } from './settings/settingsSlice';

export const rootReducer = combineReducers({
  app: appReducer,
  settings: settingsReducer,
  records: recordsReducer,
  scoring: scoringReducer,
  network: networkReducer,
  controller: controllerReducer,
  comparison: comparisonReducer,
  display: displayReducer,
  displayBoard: displayBoardReducer,
});

export type RootState = ReturnType<typeof rootReducer>;
