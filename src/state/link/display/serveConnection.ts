import { put, select, type SagaGenerator } from 'typed-redux-saga';

import { PhotoAssembler } from '@data/link/photoParts';
import { addOffsetSample, estimateOffsetMs } from '@domain/link/clockOffset';
import { isOutdatedState } from '@domain/link/displayBoard';
import {
  controllerMessageSchema,
  type ControllerMessage,
  type ControllerTime,
  type PhotoMessage,
  type StateMessage,
} from '@domain/link/messages';
import type { AppContext } from '@state/context';

import type { Connection, SealedConnection } from '../connection';
import { acceptHandshake, findPairing, type AuthenticatedController } from './acceptHandshake';
import type { DisplayRuntime } from './displayRuntime';
import {
  boardReceived,
  clockOffsetChanged,
  controllerAuthenticated,
  displayLinkEventOccurred,
  displayUnpairRequested,
  photoReceived,
  selectDisplayMatch,
  selectMissingPhotoHashes,
} from './displaySlice';

interface DisplaySession {
  context: AppContext;
  runtime: DisplayRuntime;
  link: SealedConnection;
  photoAssembler: PhotoAssembler;
}

/** Serves one incoming connection from its `hello` to its close. */
export function* serveConnection(
  context: AppContext,
  runtime: DisplayRuntime,
  connection: Connection,
): SagaGenerator<void> {
  try {
    const result = yield* acceptHandshake(context, runtime, connection);
    if (result && 'reason' in result) {
      connection.sendPlain({ type: 'authFail', ...result });
    } else if (result) {
      connection.markAuthenticated();
      result.link.send({ type: 'authOk' });
      yield* serveController(context, runtime, result);
    }
  } finally {
    connection.close();
  }
}

function* serveController(
  context: AppContext,
  runtime: DisplayRuntime,
  { link, pairing }: AuthenticatedController,
): SagaGenerator<void> {
  // The first message proves that the controller has its key, and only then is the code spent.
  let message = yield* link.receive(controllerMessageSchema);
  if (!message || !(yield* findPairing(runtime, pairing.sessionId))) {
    return;
  }
  const replacedLink = runtime.activeLink;
  runtime.activeLink = link;
  runtime.offsetSamples = [];
  runtime.unconfirmed = null;
  replacedLink?.close();
  context.storage.displayPairing.write(pairing);
  yield* put(controllerAuthenticated(pairing));

  const photoAssembler = new PhotoAssembler(context.services.crypto);
  while (message) {
    yield* handleMessage({ context, runtime, link, photoAssembler }, message);
    message = yield* link.receive(controllerMessageSchema);
  }
  if (runtime.activeLink === link) {
    runtime.activeLink = null;
    yield* put(displayLinkEventOccurred('disconnected'));
  }
}

function* handleMessage(session: DisplaySession, message: ControllerMessage): SagaGenerator<void> {
  switch (message.type) {
    case 'state':
      yield* receiveState(session, message);
      yield* sendAck(session);
      break;
    case 'photo':
      yield* receivePhotoPart(session, message);
      yield* sendAck(session);
      break;
    case 'ping':
      yield* put(clockOffsetChanged(sampleClockOffset(session, message)));
      session.link.send({ type: 'pong' });
      break;
    case 'bye':
      yield* put(displayUnpairRequested());
      break;
  }
}

function sampleClockOffset({ context, runtime }: DisplaySession, time: ControllerTime): number {
  runtime.offsetSamples = addOffsetSample(runtime.offsetSamples, time, context.clock.getNowMs());
  return estimateOffsetMs(runtime.offsetSamples);
}

function* receiveState(session: DisplaySession, message: StateMessage): SagaGenerator<void> {
  const board = { match: message.match, clockOffsetMs: sampleClockOffset(session, message) };
  if (!isOutdatedState(message.match, yield* select(selectDisplayMatch))) {
    session.context.storage.displayBoard.write(board);
    yield* put(boardReceived(board));
  }
}

function* receivePhotoPart(session: DisplaySession, part: PhotoMessage): SagaGenerator<void> {
  const missingHashes = yield* select(selectMissingPhotoHashes);
  const dataUri = missingHashes.includes(part.hash) ? session.photoAssembler.addPart(part) : null;
  if (dataUri !== null) {
    yield* put(photoReceived({ hash: part.hash, dataUri }));
  }
}

function* sendAck({ link }: DisplaySession): SagaGenerator<void> {
  const match = yield* select(selectDisplayMatch);
  const missingHashes = yield* select(selectMissingPhotoHashes);
  link.send({
    type: 'ack',
    matchId: match?.id ?? null,
    rev: match?.rev ?? 0,
    need: missingHashes.length > 0 ? missingHashes : undefined,
  });
}
