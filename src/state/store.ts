import {
  combineReducers,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import createSagaMiddleware from 'redux-saga';

import { runAppSagas } from './app/appSagas';
import { appReducer } from './app/appSlice';
import { runFeedbackSagas } from './app/feedbackSagas';
import type { AppContext } from './context';
import { runControllerSagas } from './link/controller/controllerSagas';
import { controllerReducer } from './link/controller/controllerSlice';
import { runDisplaySagas } from './link/display/displaySagas';
import { displayReducer } from './link/display/displaySlice';
import { runNetworkSagas } from './link/network/networkSagas';
import { networkReducer } from './link/network/networkSlice';
import { runRecordsSagas } from './records/recordsSagas';
import { recordsReducer } from './records/recordsSlice';
import { runScoringSagas } from './scoring/scoringSagas';
import { scoringReducer } from './scoring/scoringSlice';
import { runSettingsSagas } from './settings/settingsSagas';
import { settingsReducer } from './settings/settingsSlice';

const rootReducer = combineReducers({
  app: appReducer,
  settings: settingsReducer,
  records: recordsReducer,
  scoring: scoringReducer,
  network: networkReducer,
  controller: controllerReducer,
  display: displayReducer,
});

// Each saga restores its slice synchronously, and may read the slices restored before it.
const ROOT_SAGAS = [
  runSettingsSagas,
  runFeedbackSagas,
  runScoringSagas,
  runAppSagas,
  runNetworkSagas,
  runControllerSagas,
  runDisplaySagas,
  runRecordsSagas,
];

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, AppContext, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, AppContext, UnknownAction>;

export interface AppStore extends Store<RootState> {
  dispatch: AppDispatch;
  /** Cancels every saga, which releases its timers, listeners and sockets. */
  stop(): void;
}

export function createAppStore(context: AppContext): AppStore {
  const sagaMiddleware = createSagaMiddleware();
  const store = configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        // Both checks walk the whole state on every action, which delays taps in debug builds.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(sagaMiddleware),
    devTools: false,
  });
  sagaMiddleware.setContext({ getState: store.getState });
  const tasks = ROOT_SAGAS.map(saga => sagaMiddleware.run(saga, context));
  return { ...store, stop: () => tasks.forEach(task => task.cancel()) };
}
