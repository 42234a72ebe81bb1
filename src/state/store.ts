import {
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import createSagaMiddleware from 'redux-saga';

import {
  restoreRole,
  persistRole,
  watchKeepAwake,
  watchLifecycle,
  watchWallClock,
} from './app/appSagas';
import { runFeedbackSagas } from './app/feedbackSagas';
import type { AppContext } from './context';
import { persistControllerPairing, runControllerLink } from './link/controller/controllerSagas';
import { watchDelivery } from './link/controller/delivery';
import { runDisplaySagas } from './link/display/displaySagas';
import { watchConnectivity, watchDiscovery, watchNetworkAccess } from './link/network/networkSagas';
import { watchReconnectTimeouts } from './link/reconnectTimeout';
import { runRecordsSagas } from './records/recordsSagas';
import { rootReducer, type RootState } from './rootReducer';
import { runScoringSagas } from './scoring/scoringSagas';
import { runSettingsSagas } from './settings/settingsSagas';
import { superviseTask } from './supervisor';

// Each saga restores its slice synchronously, and may read the slices restored before it.
const ROOT_SAGAS = {
  runSettingsSagas,
  runFeedbackSagas,
  runScoringSagas,
  restoreRole,
  persistRole,
  watchLifecycle,
  watchWallClock,
  watchKeepAwake,
  watchConnectivity,
  watchNetworkAccess,
  watchDiscovery,
  persistControllerPairing,
  runControllerLink,
  watchDelivery,
  runDisplaySagas,
  watchReconnectTimeouts,
  runRecordsSagas,
};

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
        // Only debug builds run these checks, and their slowness there is no fault.
        immutableCheck: { warnAfter: Infinity },
        serializableCheck: { warnAfter: Infinity },
      }).concat(sagaMiddleware),
    devTools: false,
  });
  sagaMiddleware.setContext({ getState: store.getState });
  const tasks = Object.entries(ROOT_SAGAS).map(([name, saga]) =>
    sagaMiddleware.run(superviseTask, context, name, saga),
  );
  return { ...store, stop: () => tasks.forEach(task => task.cancel()) };
}
