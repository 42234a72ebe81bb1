import { buffers, eventChannel } from 'redux-saga';
import { call, cancel, fork, put, race, select, take, type SagaGenerator } from 'typed-redux-saga';

import { REDIAL_INTERVAL_MS } from '@domain/link/protocol';
import type { DiscoveredDisplay } from '@domain/ports/linkTransport';
import type { NetworkState } from '@domain/ports/network';
import { appActivated } from '@state/app/appActions';
import { selectLiveScreen } from '@state/app/appSlice';
import type { AppContext } from '@state/context';
import { waitFor, watchSelector, watchSubscription } from '@state/effects';
import type { RootState } from '@state/rootReducer';

import { selectShouldDial } from '../controller/dialDemand';
import { selectPasscode } from '../display/displaySlice';
import {
  accessChecked,
  connectivityReported,
  displaysDiscovered,
  selectIpAddress,
  selectNetworkGeneration,
} from './networkSlice';

/** Android before version 14 refreshes a service's address only when a scan restarts. */
const RESCAN_INTERVAL_MS = 10_000;

export function* watchConnectivity({ services }: AppContext): SagaGenerator<void> {
  yield* watchSubscription<NetworkState>(
    listener => services.network.subscribe(listener),
    connectivity => put(connectivityReported(connectivity)),
  );
}

export function* watchNetworkAccess(context: AppContext): SagaGenerator<void> {
  yield* watchSelector(
    state => isPairingScreenOpen(state) || null,
    () => checkAccessOnActivation(context),
  );
}

export function* watchDiscovery(context: AppContext): SagaGenerator<void> {
  yield* watchSelector(selectScanKey, () => scanForDisplays(context));
}

function isPairingScreenOpen(state: RootState): boolean {
  const screen = selectLiveScreen(state);
  return screen === 'Pair' || screen === 'Display';
}

/** Null while no scan is needed. Any other change of the key restarts the scan. */
function selectScanKey(state: RootState): number | null {
  const screen = selectLiveScreen(state);
  // Only its own advertisement tells a display its listed name and, on its own hotspot, its address.
  const needsOwnListing =
    screen === 'Display' && (selectPasscode(state) !== null || selectIpAddress(state) === null);
  const isScanNeeded = screen === 'Pair' || needsOwnListing || selectShouldDial(state);
  return isScanNeeded ? selectNetworkGeneration(state) : null;
}

/** Checks again on each activation: the user may have answered the prompt or changed the setting. */
function* checkAccessOnActivation(context: AppContext): SagaGenerator<void> {
  while (true) {
    const check = yield* fork(checkAccess, context);
    yield* take(appActivated);
    yield* cancel(check);
  }
}

function* checkAccess({ services }: AppContext): SagaGenerator<void> {
  const access = yield* call(() => services.discovery.checkAccess());
  yield* put(accessChecked({ isDenied: access === 'denied' }));
}

function* scanForDisplays(context: AppContext): SagaGenerator<void> {
  yield* put(displaysDiscovered([]));
  while (true) {
    yield* race([call(scanUntilError, context), call(waitUntilRescanIsDue, context)]);
  }
}

/** A restarted scan refills the list entry by entry, so none is restarted while Pair shows it. */
function* waitUntilRescanIsDue(context: AppContext): SagaGenerator<void> {
  do {
    yield* waitFor(context, RESCAN_INTERVAL_MS);
  } while (yield* select(isPairingScreenOpen));
}

function* scanUntilError(context: AppContext): SagaGenerator<void> {
  const results = eventChannel<DiscoveredDisplay[] | 'denied' | 'failed'>(
    emit => context.transport.discover({ onDisplays: emit, onError: emit }),
    buffers.expanding(),
  );
  try {
    let result = yield* take(results);
    while (Array.isArray(result)) {
      yield* put(displaysDiscovered(result));
      result = yield* take(results);
    }
    if (result === 'denied') {
      yield* put(accessChecked({ isDenied: true }));
    }
  } finally {
    results.close();
  }
  yield* waitFor(context, REDIAL_INTERVAL_MS);
}
