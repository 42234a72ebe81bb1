import type { Channel } from 'redux-saga';
import { call, put, race, select, type SagaGenerator } from 'typed-redux-saga';

import { formatAddress } from '@domain/link/address';
import { getDialTimeoutMs, LONG_DIAL_MS, SHORT_DIAL_MS } from '@domain/link/dialTimeout';
import type { ControllerPairing } from '@domain/link/pairing';
import { REDIAL_INTERVAL_MS } from '@domain/link/protocol';
import type { SocketAddress } from '@domain/ports/sockets';
import type { AppContext } from '@state/context';
import { waitFor, waitForChange, watchSelector } from '@state/effects';
import type { RootState } from '@state/rootReducer';

import { selectDiscoveredDisplays, selectNetworkGeneration } from '../network/networkSlice';
import {
  controllerLinkEventOccurred,
  selectControllerLink,
  selectControllerPairing,
  selectTypedAddress,
} from './controllerSlice';
import { selectShouldDial } from './dialDemand';
import { dialDisplay, type AuthenticatedDisplay } from './dialDisplay';

/** Resumes the pairing whenever the display is needed and not connected. */
export function* watchRedial(
  context: AppContext,
  displays: Channel<AuthenticatedDisplay>,
): SagaGenerator<void> {
  const { time } = context.services;
  let resumedAt = -Infinity;
  yield* watchSelector(
    state => (selectControllerLink(state).status === 'connected' ? null : selectShouldDial(state)),
    function* (shouldDial) {
      yield* put(controllerLinkEventOccurred({ type: shouldDial ? 'dialStarted' : 'dialStopped' }));
      const pairing = yield* select(selectControllerPairing);
      if (!shouldDial || !pairing) {
        return;
      }
      // Prevents a busy loop if a display accepts every connection and closes it at once.
      if (time.getMonotonicTimeMs() - resumedAt < SHORT_DIAL_MS) {
        yield* waitFor(context, SHORT_DIAL_MS);
      }
      const display = yield* redialUntilResumed(context, pairing);
      resumedAt = time.getMonotonicTimeMs();
      yield* put(displays, display);
    },
  );
}

function* redialUntilResumed(
  context: AppContext,
  pairing: ControllerPairing,
): SagaGenerator<AuthenticatedDisplay> {
  const { time } = context.services;
  let longDialAt = time.getMonotonicTimeMs();
  for (let roundIndex = 0; ; roundIndex++) {
    const startedAt = time.getMonotonicTimeMs();
    const timeoutMs = getDialTimeoutMs(yield* select(selectControllerLink), startedAt - longDialAt);
    longDialAt = timeoutMs === LONG_DIAL_MS ? startedAt : longDialAt;
    const reachabilityKey = yield* select(selectReachabilityKey, pairing);
    for (const address of yield* select(selectRoundAddresses, pairing, roundIndex)) {
      const display = yield* resumeAtAddress(context, pairing, address, timeoutMs);
      if (display) {
        return display;
      }
    }
    const nextRoundAt = startedAt + Math.min(timeoutMs, REDIAL_INTERVAL_MS);
    yield* race([
      call(waitFor, context, Math.max(0, nextRoundAt - time.getMonotonicTimeMs())),
      call(() => waitForChange(state => selectReachabilityKey(state, pairing), reachabilityKey)),
    ]);
  }
}

function selectAdvertisedAddresses(state: RootState, pairing: ControllerPairing): SocketAddress[] {
  return selectDiscoveredDisplays(state)
    .filter(({ id }) => id === pairing.displayId)
    .flatMap(({ addresses }) => addresses);
}

/** Advertised addresses can be forged, so they take turns and never crowd out the others. */
function selectRoundAddresses(
  state: RootState,
  pairing: ControllerPairing,
  roundIndex: number,
): SocketAddress[] {
  const newAddresses = selectAdvertisedAddresses(state, pairing).filter(
    address => formatAddress(address) !== formatAddress(pairing.lastAddress),
  );
  const advertisedAddress = newAddresses[roundIndex % newAddresses.length] ?? null;
  return [selectTypedAddress(state), pairing.lastAddress, advertisedAddress].filter(
    address => address !== null,
  );
}

/** Changes when the network returns, or when the display reappears or moves. */
function selectReachabilityKey(state: RootState, pairing: ControllerPairing): string {
  return JSON.stringify([
    selectNetworkGeneration(state),
    selectTypedAddress(state),
    selectAdvertisedAddresses(state, pairing),
  ]);
}

function* resumeAtAddress(
  context: AppContext,
  pairing: ControllerPairing,
  address: SocketAddress,
  timeoutMs: number,
): SagaGenerator<AuthenticatedDisplay | null> {
  const result = yield* dialDisplay(context, address, pairing, timeoutMs);
  if (result.outcome === 'refused') {
    const { refusal, displayId } = result;
    if (displayId === pairing.displayId || refusal.reason === 'version') {
      yield* put(controllerLinkEventOccurred({ type: 'resumeRefused', refusal }));
    }
  }
  return result.outcome === 'authenticated' ? result : null;
}
