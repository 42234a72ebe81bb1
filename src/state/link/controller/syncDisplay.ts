import { call, fork, put, race, takeEvery, type SagaGenerator } from 'typed-redux-saga';

import type { CopySummary } from '@domain/link/handshakeMessages';
import { PING_INTERVAL_MS } from '@domain/link/protocol';
import { displayMessageSchema } from '@domain/link/syncMessages';
import { wallClockJumped } from '@state/app/appActions';
import { selectIsInBackground } from '@state/app/appSlice';
import type { AppContext } from '@state/context';
import { waitFor, waitForState } from '@state/effects';

import type { SealedConnection } from '../connection';
import { compareCopies } from './compareCopies';
import { comparisonAdvanced, restoreNoticeExpired, selectPairIntent } from './comparisonSlice';
import {
  controllerLinkEventOccurred,
  selectControllerStatus,
  stateAcknowledged,
} from './controllerSlice';
import type { AuthenticatedDisplay } from './dialDisplay';
import { DisplayPeer } from './displayPeer';
import { sendReplica } from './sendReplica';
import { getReleasedMatchId, raiseRevAboveAck, sendStates } from './sendStates';

const RESTORE_NOTICE_MS = 15_000;

/** Keeps the display up to date over one connection, until that ends. */
export function* syncDisplay(
  context: AppContext,
  { link, pairing, copySummary, roundTripMs }: AuthenticatedDisplay,
): SagaGenerator<void> {
  const peer = new DisplayPeer(context, link, roundTripMs);
  try {
    yield* put(controllerLinkEventOccurred({ type: 'authenticated', pairing }));
    // Unpairing comes first, so that Clear all data sends no `state` before its `bye`.
    const { isUnpaired, isSleeping, hasReceivedBye } = yield* race({
      isUnpaired: call(() => waitForState(state => selectControllerStatus(state) !== 'connected')),
      isSleeping: call(waitForState, selectIsInBackground),
      hasReceivedBye: call(receiveMessages, peer, link),
      sending: call(sendMessages, peer, copySummary),
    });
    if (isUnpaired) {
      peer.send({ type: 'bye', release: getReleasedMatchId(peer) });
    } else if (isSleeping) {
      peer.send({ type: 'sleep' });
    } else if (hasReceivedBye) {
      yield* put(controllerLinkEventOccurred({ type: 'byeReceived' }));
    }
  } finally {
    link.close();
    yield* put(
      controllerLinkEventOccurred({ type: 'disconnected', roundTripMs: peer.roundTripMs }),
    );
  }
}

function* sendMessages(peer: DisplayPeer, copySummary: CopySummary | null): SagaGenerator<void> {
  yield* takeEvery(wallClockJumped, action => peer.recordClockJump(action.payload.deltaMs));
  yield* fork(sendMatch, peer, copySummary);
  // The first ping confirms a new pairing if the match is held back.
  while (true) {
    peer.sendPing();
    yield* waitFor(peer.context, PING_INTERVAL_MS);
  }
}

function* sendMatch(peer: DisplayPeer, copySummary: CopySummary | null): SagaGenerator<void> {
  const { copy, outcome } = yield* compareCopies(peer, copySummary);
  peer.copy = copy;
  yield* put(comparisonAdvanced({ status: 'settled', outcome }));
  yield* waitForState(state => selectPairIntent(state) === null);
  yield* fork(sendStates, peer);
  yield* fork(sendReplica, peer);
  if (outcome === 'restored') {
    yield* waitFor(peer.context, RESTORE_NOTICE_MS);
    yield* put(restoreNoticeExpired());
  }
}

/** Returns true on `bye`, and false on a close, a timeout or an invalid message. */
function* receiveMessages(peer: DisplayPeer, link: SealedConnection): SagaGenerator<boolean> {
  let message = yield* link.receive(displayMessageSchema);
  while (message && message.type !== 'bye') {
    if (message.type === 'ack') {
      peer.recordAck(message);
      yield* raiseRevAboveAck(message);
      yield* put(stateAcknowledged(message));
    } else if (message.type === 'pong') {
      peer.recordPong();
    } else {
      yield* put(peer.replies, message);
    }
    message = yield* link.receive(displayMessageSchema);
  }
  return message !== null;
}
