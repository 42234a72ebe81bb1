import type { UnknownAction } from '@reduxjs/toolkit';
import { fork, put, type SagaGenerator } from 'typed-redux-saga';

import { LOST_TIMEOUT_MS } from '@domain/link/protocol';

import type { AppContext } from '../context';
import { waitFor, watchSelector } from '../effects';
import type { RootState } from '../rootReducer';
import { controllerLinkEventOccurred, selectControllerStatus } from './controller/controllerSlice';
import { displayLinkEventOccurred, selectDisplayStatus } from './display/displaySlice';

/** Marks either end's link as lost when it has been reconnecting for too long. */
export function* watchReconnectTimeouts(context: AppContext): SagaGenerator<void> {
  const event = { type: 'reconnectTimedOut' } as const;
  yield* fork(watchStatus, context, selectControllerStatus, controllerLinkEventOccurred(event));
  yield* fork(watchStatus, context, selectDisplayStatus, displayLinkEventOccurred(event));
}

function* watchStatus(
  context: AppContext,
  selectStatus: (state: RootState) => string,
  timeoutAction: UnknownAction,
): SagaGenerator<void> {
  yield* watchSelector(
    state => selectStatus(state) === 'reconnecting' || null,
    function* () {
      yield* waitFor(context, LOST_TIMEOUT_MS);
      yield* put(timeoutAction);
    },
  );
}
