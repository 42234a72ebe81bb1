import { buffers, eventChannel } from 'redux-saga';
import { call, fork, put, select, take, type SagaGenerator } from 'typed-redux-saga';

import { REDIAL_INTERVAL_MS } from '@domain/link/protocol';
import type { AppContext } from '@state/context';
import { waitFor, watchSelector } from '@state/effects';

import { Connection } from '../connection';
import { selectLinkName } from '../deviceName';
import { selectNetworkGeneration } from '../network/networkSlice';
import type { DisplayRuntime } from './displayRuntime';
import { portChanged, selectDisplay } from './displaySlice';
import { serveConnection } from './serveConnection';

/** Listens, advertises and serves every incoming connection until cancelled. */
export function* runServer(context: AppContext, runtime: DisplayRuntime): SagaGenerator<void> {
  // Each Connection is created in the status callback, so it cannot miss its first frame.
  const connections = eventChannel<Connection>(
    emit =>
      context.transport.onStatus(
        status => status.type === 'accepted' && emit(new Connection(context, status.connectionId)),
      ),
    buffers.expanding(),
  );
  try {
    yield* fork(() => watchSelector(selectNetworkGeneration, () => keepListening(context)));
    while (true) {
      yield* fork(serveConnection, context, runtime, yield* take(connections));
    }
  } finally {
    connections.close();
  }
}

function* keepListening(context: AppContext): SagaGenerator<void> {
  while (true) {
    yield* call(listenUntilFailure, context);
    yield* put(portChanged(null));
    yield* waitFor(context, REDIAL_INTERVAL_MS);
  }
}

function* listenUntilFailure({ transport }: AppContext): SagaGenerator<void> {
  const name = yield* select(selectLinkName);
  const { displayId } = yield* select(selectDisplay);
  const failures = eventChannel<true>(
    emit => transport.onStatus(status => status.type === 'listenerFailed' && emit(true)),
    buffers.sliding(1),
  );
  try {
    const port = yield* call(() => transport.listen(name, displayId).catch(() => null));
    if (port !== null) {
      yield* put(portChanged(port));
      yield* take(failures);
    }
  } finally {
    failures.close();
    transport.stopListening();
  }
}
