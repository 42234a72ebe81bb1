import type { Channel } from 'redux-saga';
import { put, type SagaGenerator } from 'typed-redux-saga';

import { LONG_DIAL_MS } from '@domain/link/dialTimeout';
import type { AppContext } from '@state/context';

import { attemptEnded, controllerLinkEventOccurred, type PairingRequest } from './controllerSlice';
import { dialDisplay, type AuthenticatedDisplay, type DialResult } from './dialDisplay';

/** Runs one attempt. It leaves an existing pairing in place unless it succeeds. */
export function* pairDisplay(
  context: AppContext,
  request: PairingRequest,
  displays: Channel<AuthenticatedDisplay>,
): SagaGenerator<void> {
  const result = yield* dialFirstReachable(context, request);
  if (result.outcome === 'authenticated') {
    yield* put(controllerLinkEventOccurred({ type: 'unpaired' }));
    yield* put(displays, result);
    yield* put(attemptEnded({ status: 'paired' }));
  } else if (result.outcome === 'refused') {
    const { refusal } = result;
    const lockedUntil = refusal.retryInMs ? context.clock.getNowMs() + refusal.retryInMs : null;
    yield* put(attemptEnded({ status: 'refused', refusal, lockedUntil }));
  } else {
    yield* put(attemptEnded({ status: 'notFound' }));
  }
}

/** Stops at the first address that answers, so a typed passcode is tried exactly once. */
function* dialFirstReachable(
  context: AppContext,
  { addresses, passcode }: PairingRequest,
): SagaGenerator<DialResult> {
  const timeoutMs = addresses.length > 1 ? LONG_DIAL_MS / 2 : LONG_DIAL_MS;
  for (const address of addresses) {
    const result = yield* dialDisplay(context, address, passcode, timeoutMs);
    if (result.outcome !== 'unreachable') {
      return result;
    }
  }
  return { outcome: 'unreachable' };
}
