import { call, put, race, select, type SagaGenerator } from 'typed-redux-saga';

import type { PhotoAssembler } from '@data/link/photoAssembler';
import { logError } from '@data/logError';
import { EMPTY_BOARD, isValidRelease } from '@domain/link/displayBoard';
import type { Pairing } from '@domain/link/pairing';
import { controllerMessageSchema } from '@domain/link/syncMessages';
import type { AppContext } from '@state/context';
import { waitForChange } from '@state/effects';

import type { Connection } from '../connection';
import { selectLinkName } from '../deviceName';
import { acceptHandshake } from './acceptHandshake';
import { ControllerPeer } from './controllerPeer';
import { selectDisplayBoard } from './displayBoardSlice';
import {
  displayLinkEventOccurred,
  selectActiveConnectionId,
  selectDisplayPairing,
} from './displaySlice';
import { endPairing } from './endPairing';
import type { KeyExchangeLimiter } from './keyExchangeLimiter';
import { receiveMessages } from './receiveMessages';
import { archiveCopy, replaceCopy, summarizeCopy } from './replica';

/** What a server's connections share. */
export interface SharedResources {
  limiter: KeyExchangeLimiter;
  photoAssembler: PhotoAssembler;
}

/** Serves one incoming connection from its `hello` to its close. An exception ends only that one. */
export function* serveConnection(
  context: AppContext,
  resources: SharedResources,
  connection: Connection,
): SagaGenerator<void> {
  try {
    const result = yield* acceptHandshake(context, resources.limiter, connection);
    if (result && 'reason' in result) {
      connection.sendPlain({ type: 'authFail', ...result });
    } else if (result) {
      connection.markAuthenticated();
      const peer = new ControllerPeer(
        context,
        result.link,
        result.version,
        resources.photoAssembler,
      );
      yield* sendAuthOk(peer);
      yield* serveController(peer, result.pairing, connection);
    }
  } catch (error) {
    logError(context.services.logger, 'serveConnection', error);
  } finally {
    connection.close();
    if ((yield* select(selectActiveConnectionId)) === connection.id) {
      yield* put(displayLinkEventOccurred({ type: 'disconnected' }));
    }
  }
}

function* sendAuthOk({ context, link, version }: ControllerPeer): SagaGenerator<void> {
  if (version === 1) {
    link.send({ type: 'authOk' });
    return;
  }
  // A late message on the controller's previous socket would outdate the summary.
  yield* put(displayLinkEventOccurred({ type: 'disconnected' }));
  link.send({
    type: 'authOk',
    name: yield* select(selectLinkName),
    copy: yield* summarizeCopy(context),
  });
}

function* serveController(
  peer: ControllerPeer,
  pairing: Pairing,
  { id: connectionId }: Connection,
): SagaGenerator<void> {
  // The first message proves that the controller has its key, and only then is the code spent.
  const firstMessage = yield* peer.link.receive(controllerMessageSchema);
  if (!firstMessage) {
    return;
  }
  yield* put(displayLinkEventOccurred({ type: 'authenticated', pairing, connectionId }));
  const { closingMessage } = yield* race({
    isInactive: call(() => waitForChange(selectActiveConnectionId, connectionId)),
    closingMessage: call(function* () {
      peer.context.storage.displayPairing.write(pairing);
      return yield* receiveMessages(peer, firstMessage);
    }),
  });
  if (closingMessage?.type === 'bye') {
    yield* receiveBye(peer, closingMessage.release);
  } else if (closingMessage?.type === 'sleep' && peer.holdsBoard) {
    yield* put(displayLinkEventOccurred({ type: 'controllerSlept' }));
  } else if ((yield* select(selectDisplayPairing))?.sessionId !== pairing.sessionId) {
    peer.link.send({ type: 'bye' });
  }
}

/** A controller takes its own match off the board, and leaves up one that it never took over. */
function* receiveBye(
  { context, holdsBoard }: ControllerPeer,
  release: string | undefined,
): SagaGenerator<void> {
  const board = yield* select(selectDisplayBoard);
  if (isValidRelease(board, release, holdsBoard === true)) {
    yield* replaceCopy(context, EMPTY_BOARD);
  } else if (holdsBoard) {
    yield* archiveCopy(context);
    yield* replaceCopy(context, EMPTY_BOARD);
  }
  yield* endPairing(context);
}
