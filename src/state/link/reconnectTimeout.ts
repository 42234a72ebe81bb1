import type { UnknownAction } from '@reduxjs/toolkit';
import { put, type SagaGenerator } from 'typed-redux-saga';

import type { LinkEvent, LinkStatus } from '@domain/link/linkStatus';
import { LOST_TIMEOUT_MS } from '@domain/link/protocol';

import type { AppContext } from '../context';
import { waitFor, watchSelector } from '../effects';
import type { RootState } from '../rootReducer';

/** Marks the link as lost when it has been reconnecting for too long. */
export function* watchReconnectTimeout(
  context: AppContext,
  selectStatus: (state: RootState) => LinkStatus,
  createLinkEvent: (event: LinkEvent) => UnknownAction,
): SagaGenerator<void> {
  yield* watchSelector(
    state => selectStatus(state) === 'reconnecting' || null,
    function* () {
      yield* waitFor(context, LOST_TIMEOUT_MS);
      yield* put(createLinkEvent('reconnectTimedOut'));
    },
  );
}
