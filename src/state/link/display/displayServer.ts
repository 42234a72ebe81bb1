import { buffers, eventChannel } from 'redux-saga';
import { call, fork, put, race, select, take, type SagaGenerator } from 'typed-redux-saga';

import { PhotoAssembler } from '@data/link/photoAssembler';
import { appActivated } from '@state/app/appActions';
import type { AppContext } from '@state/context';
import { waitForChange, watchSelector } from '@state/effects';
import type { RootState } from '@state/rootReducer';
import { superviseTask } from '@state/supervisor';

import { Connection } from '../connection';
import { selectLinkName } from '../deviceName';
import { selectNetworkGeneration } from '../network/networkSlice';
import { portChanged, selectDisplay, selectDisplayPairing } from './displaySlice';
import { KeyExchangeLimiter } from './keyExchangeLimiter';
import { serveConnection } from './serveConnection';

/** Listens, advertises and serves every incoming connection until cancelled. */
export function* runServer(context: AppContext): SagaGenerator<void> {
  const { time, crypto } = context.services;
  const resources = {
    limiter: new KeyExchangeLimiter(time),
    photoAssembler: new PhotoAssembler(crypto),
  };
  // Each Connection is created in the status callback, so it cannot miss its first frame.
  const connections = eventChannel<Connection>(
    emit =>
      context.transport.onStatus(
        status => status.type === 'accepted' && emit(new Connection(context, status.connectionId)),
      ),
    buffers.expanding(),
  );
  try {
    yield* fork(() =>
      watchSelector(selectNetworkGeneration, () =>
        superviseTask(context, 'runListener', runListener),
      ),
    );
    while (true) {
      const connection = yield* take(connections);
      // A socket can die during sleep without an event, and its clock samples go stale.
      yield* fork(() =>
        race([call(serveConnection, context, resources, connection), call(waitForWakeUp)]),
      );
    }
  } finally {
    connections.close();
  }
}

function* waitForWakeUp(): SagaGenerator<void> {
  let activation;
  do {
    activation = yield* take(appActivated);
  } while (!activation.payload.wasInBackground);
}

function* runListener(context: AppContext): SagaGenerator<void> {
  const { transport } = context;
  const failures = eventChannel<Error>(
    emit => transport.onStatus(status => status.type === 'listenerFailed' && emit(status.error)),
    buffers.sliding(1),
  );
  try {
    const port = yield* call(() => transport.listen());
    yield* put(portChanged(port));
    yield* fork(advertiseDisplay, context, port);
    throw yield* take(failures);
  } finally {
    failures.close();
    transport.stopListening();
    yield* put(portChanged(null));
  }
}

function selectIsInUse(state: RootState): boolean {
  return selectDisplayPairing(state) !== null;
}

function* advertiseDisplay({ transport }: AppContext, port: number): SagaGenerator<void> {
  const { displayId: id } = yield* select(selectDisplay);
  const name = yield* select(selectLinkName);
  while (true) {
    const isInUse = yield* select(selectIsInUse);
    const stopAdvertising = transport.advertise({ id, name, isInUse }, port);
    try {
      yield* waitForChange(selectIsInUse, isInUse);
    } finally {
      stopAdvertising();
    }
  }
}
