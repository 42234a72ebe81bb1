import { channel, type Channel } from 'redux-saga';
import { call, fork, put, select, take, type SagaGenerator } from 'typed-redux-saga';

import type { AppContext } from '@state/context';
import { waitForChange, watchSelector } from '@state/effects';

import {
  controllerLinkEventOccurred,
  selectControllerPairing,
  selectPendingRequest,
} from './controllerSlice';
import type { AuthenticatedDisplay } from './dialDisplay';
import { pairDisplay } from './pairDisplay';
import { watchRedial } from './redial';
import { syncDisplay } from './syncDisplay';

/** The link's state holds the pairing, and storage follows it. */
export function* persistControllerPairing({ storage }: AppContext): SagaGenerator<void> {
  const storedPairing = storage.controllerPairing.read();
  if (storedPairing) {
    yield* put(controllerLinkEventOccurred({ type: 'pairingRestored', pairing: storedPairing }));
  }
  while (true) {
    yield* waitForChange(selectControllerPairing, yield* select(selectControllerPairing));
    storage.controllerPairing.write(yield* select(selectControllerPairing));
  }
}

/** Serves one connection at a time, whether a passcode or a redial opened it. */
export function* runControllerLink(context: AppContext): SagaGenerator<void> {
  const displays: Channel<AuthenticatedDisplay> = channel();
  yield* fork(() =>
    watchSelector(selectPendingRequest, request => pairDisplay(context, request, displays)),
  );
  yield* fork(watchRedial, context, displays);
  while (true) {
    yield* call(syncDisplay, context, yield* take(displays));
  }
}
