import { channel, type Channel, type Task } from 'redux-saga';
import {
  call,
  cancel,
  fork,
  put,
  race,
  take,
  takeLatest,
  type SagaGenerator,
} from 'typed-redux-saga';

import type { ControllerPairing } from '@domain/link/pairing';
import { AUTH_TIMEOUT_MS } from '@domain/link/protocol';
import { allDataCleared } from '@state/app/appActions';
import type { AppContext } from '@state/context';
import { waitFor } from '@state/effects';

import type { SealedConnection } from '../connection';
import { watchReconnectTimeout } from '../reconnectTimeout';
import { watchAckTimeout } from './ackTimeout';
import {
  controllerLinkEventOccurred,
  controllerUnpairRequested,
  displayAuthenticated,
  pairingEnded,
  pairingForgotten,
  pairingRequested,
  pairingRestored,
  selectControllerStatus,
  type PairingRequest,
} from './controllerSlice';
import { dialDisplay, type AuthenticatedDisplay, type DialResult } from './dialDisplay';
import { redialUntilResumed } from './redial';
import { syncDisplay } from './syncDisplay';

/** Prevents a busy loop if a display accepts every connection and closes it at once. */
const MIN_CONNECTION_INTERVAL_MS = 250;

interface ControllerRuntime {
  activeLink: SealedConnection | null;
}

/** Runs one `maintainLink` task for as long as there is a pairing. */
export function* runControllerSagas(context: AppContext): SagaGenerator<void> {
  const runtime: ControllerRuntime = { activeLink: null };
  const pairedDisplays = channel<AuthenticatedDisplay>();
  yield* takeLatest(pairingRequested, action =>
    pairDisplay(context, action.payload, pairedDisplays),
  );
  yield* fork(watchReconnectTimeout, context, selectControllerStatus, controllerLinkEventOccurred);
  yield* fork(watchAckTimeout, context);

  let linkTask: Task | null = null;
  const storedPairing = context.storage.controllerPairing.read();
  if (storedPairing) {
    yield* put(pairingRestored(storedPairing));
    linkTask = yield* fork(maintainLink, context, runtime, storedPairing, null);
  }

  while (true) {
    const { display } = yield* race({
      display: take(pairedDisplays),
      unpairRequest: take([controllerUnpairRequested, allDataCleared]),
    });
    runtime.activeLink?.send({ type: 'bye' });
    if (linkTask) {
      yield* cancel(linkTask);
    }
    if (display) {
      linkTask = yield* fork(maintainLink, context, runtime, display.pairing, display);
    } else {
      yield* forgetPairing(context, null);
    }
  }
}

function* forgetPairing({ storage }: AppContext, rejection: 'bye' | null): SagaGenerator<void> {
  storage.controllerPairing.write(null);
  yield* put(pairingForgotten(rejection));
}

function* maintainLink(
  context: AppContext,
  runtime: ControllerRuntime,
  pairing: ControllerPairing,
  connectedDisplay: AuthenticatedDisplay | null,
): SagaGenerator<void> {
  const { time } = context.services;
  let display = connectedDisplay ?? (yield* redialUntilResumed(context, pairing));
  while (true) {
    const earliestRedialAt = time.getMonotonicTimeMs() + MIN_CONNECTION_INTERVAL_MS;
    if ((yield* runConnection(context, runtime, display)) === 'bye') {
      yield* forgetPairing(context, 'bye');
      return;
    }
    yield* put(controllerLinkEventOccurred('disconnected'));
    yield* waitFor(context, Math.max(0, earliestRedialAt - time.getMonotonicTimeMs()));
    display = yield* redialUntilResumed(context, display.pairing);
  }
}

function* runConnection(
  context: AppContext,
  runtime: ControllerRuntime,
  { link, pairing }: AuthenticatedDisplay,
): SagaGenerator<'bye' | 'disconnected'> {
  try {
    runtime.activeLink = link;
    context.storage.controllerPairing.write(pairing);
    yield* put(displayAuthenticated(pairing));
    return yield* syncDisplay(context, link);
  } finally {
    runtime.activeLink = null;
    link.close();
  }
}

/** Leaves an existing pairing in place unless the new one succeeds. */
function* pairDisplay(
  context: AppContext,
  request: PairingRequest,
  pairedDisplays: Channel<AuthenticatedDisplay>,
): SagaGenerator<void> {
  const { result } = yield* race({
    result: call(dialFirstReachable, context, request),
    timeout: call(waitFor, context, AUTH_TIMEOUT_MS),
  });
  if (result?.outcome === 'authenticated') {
    pairedDisplays.put(result);
    yield* put(pairingEnded(null));
    return;
  }
  const refusal = result?.outcome === 'refused' ? result.refusal : null;
  yield* put(
    pairingEnded({
      targetKey: request.targetKey,
      reason: refusal?.reason ?? 'notFound',
      triesLeft: refusal?.triesLeft ?? null,
      lockedUntil: refusal?.retryInMs ? context.clock.getNowMs() + refusal.retryInMs : null,
    }),
  );
}

/** Stops at the first address that answers, so a typed passcode is tried exactly once. */
function* dialFirstReachable(
  context: AppContext,
  { addresses, passcode }: PairingRequest,
): SagaGenerator<DialResult> {
  for (const address of addresses) {
    const result = yield* dialDisplay(context, address, passcode);
    if (result.outcome !== 'unreachable') {
      return result;
    }
  }
  return { outcome: 'unreachable' };
}
