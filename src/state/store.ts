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
import type { AppContext } from './context';
import { linkReducer, runLinkSagas } from './link';
import { recordsReducer, runRecordsSagas } from './records';
import { runScoringSagas } from './scoring/scoringSagas';
import { scoringReducer } from './scoring/scoringSlice';
import { runSettingsSagas, settingsReducer } from './settings';

const rootReducer = combineReducers({
  app: appReducer,
  settings: settingsReducer,
  records: recordsReducer,
  scoring: scoringReducer,
  link: linkReducer,
});

// Each saga restores its slice synchronously, and may read the slices restored before it.
const ROOT_SAGAS = [runSettingsSagas, runRecordsSagas, runScoringSagas, runLinkSagas, runAppSagas];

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
  const tasks = ROOT_SAGAS.map(saga => sagaMiddleware.run(saga, context));
  return { ...store, stop: () => tasks.forEach(task => task.cancel()) };
}
