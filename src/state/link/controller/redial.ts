import { call, put, race, select, type SagaGenerator } from 'typed-redux-saga';

import { formatAddress } from '@domain/link/address';
import type { ControllerPairing } from '@domain/link/pairing';
import { REDIAL_INTERVAL_MS } from '@domain/link/protocol';
import type { SocketAddress } from '@domain/ports/sockets';
import type { AppContext } from '@state/context';
import { waitFor, waitForChange } from '@state/effects';
import type { RootState } from '@state/rootReducer';

import { selectDiscoveredDisplays, selectNetworkGeneration } from '../network/networkSlice';
import { resumeRefused, selectController } from './controllerSlice';
import { dialDisplay, type AuthenticatedDisplay } from './dialDisplay';

/** Dials at once and then every 2 s, start to start, until the pairing has been resumed. */
export function* redialUntilResumed(
  context: AppContext,
  pairing: ControllerPairing,
): SagaGenerator<AuthenticatedDisplay> {
  const { time } = context.services;
  while (true) {
    const nextRoundAt = time.getMonotonicTimeMs() + REDIAL_INTERVAL_MS;
    const reachabilityKey = yield* select(selectReachabilityKey, pairing);
    const display = yield* dialKnownAddresses(context, pairing);
    if (display) {
      return display;
    }
    yield* race([
      call(waitFor, context, Math.max(0, nextRoundAt - time.getMonotonicTimeMs())),
      call(() => waitForChange(state => selectReachabilityKey(state, pairing), reachabilityKey)),
    ]);
  }
}

function selectCandidateAddresses(state: RootState, pairing: ControllerPairing): SocketAddress[] {
  const display = selectDiscoveredDisplays(state).find(({ id }) => id === pairing.displayId);
  const { typedAddress } = selectController(state);
  return [typedAddress, ...(display?.addresses ?? [])].filter(address => address !== null);
}

/** Changes when the app or the network returns, or when the display reappears or moves. */
function selectReachabilityKey(state: RootState, pairing: ControllerPairing): string {
  const addresses = selectCandidateAddresses(state, pairing).map(formatAddress);
  return [selectNetworkGeneration(state), ...addresses].join(' ');
}

function* dialKnownAddresses(
  context: AppContext,
  pairing: ControllerPairing,
): SagaGenerator<AuthenticatedDisplay | null> {
  const otherAddresses = (yield* select(selectCandidateAddresses, pairing)).filter(
    address => formatAddress(address) !== formatAddress(pairing.lastAddress),
  );
  for (const address of [pairing.lastAddress, ...otherAddresses]) {
    const result = yield* dialDisplay(context, address, pairing);
    if (result.outcome === 'authenticated') {
      return result;
    }
    if (result.outcome === 'refused' && result.refusal.reason === 'version') {
      yield* put(resumeRefused('version'));
    } else if (result.outcome === 'refused' && result.displayId === pairing.displayId) {
      yield* put(resumeRefused('unknown'));
    }
  }
  return null;
}
