import { buffers, channel, type Channel } from 'redux-saga';
import {
  call,
  fork,
  put,
  race,
  select,
  take,
  takeEvery,
  type SagaGenerator,
} from 'typed-redux-saga';

import { splitPhoto } from '@data/link/photoParts';
import {
  displayMessageSchema,
  type AckMessage,
  type ControllerTime,
  type PhotoMessage,
  type StateMessage,
} from '@domain/link/messages';
import { PING_INTERVAL_MS } from '@domain/link/protocol';
import { listPhotoUris } from '@domain/match/match';
import { getPhotoHash } from '@domain/match/team';
import { appActivated, wallClockJumped } from '@state/app/appActions';
import type { AppContext } from '@state/context';
import { waitFor, waitForChange } from '@state/effects';
import { matchActionRequested, selectLinkedMatch } from '@state/scoring/scoringSlice';

import type { SealedConnection } from '../connection';
import { stateAcknowledged } from './controllerSlice';

interface SyncSession {
  context: AppContext;
  link: SealedConnection;
  /** The display answers each `state` and `photo` with one `ack`, in order. */
  sentCount: number;
  ackCount: number;
  neededHashes: string[];
  ackSignals: Channel<true>;
  unreportedJumpMs: number;
}

/** Keeps the display up to date over one connection. Returns why that ended. */
export function* syncDisplay(
  context: AppContext,
  link: SealedConnection,
): SagaGenerator<'bye' | 'disconnected'> {
  const session: SyncSession = {
    context,
    link,
    sentCount: 0,
    ackCount: 0,
    neededHashes: [],
    ackSignals: channel(buffers.sliding(1)),
    unreportedJumpMs: 0,
  };
  const { hasReceivedBye } = yield* race({
    sending: call(sendUpdates, session),
    hasReceivedBye: call(receiveReplies, session),
    // A socket can die in the background without an event, and a new one is quicker than a timeout.
    activation: call(waitForReturnFromBackground),
  });
  return hasReceivedBye ? 'bye' : 'disconnected';
}

function* waitForReturnFromBackground(): SagaGenerator<void> {
  let activation;
  do {
    activation = yield* take(appActivated);
  } while (!activation.payload.wasInBackground);
}

function* sendUpdates(session: SyncSession): SagaGenerator<void> {
  yield* takeEvery(wallClockJumped, action => {
    session.unreportedJumpMs += action.payload.deltaMs;
  });
  yield* fork(sendStates, session);
  yield* fork(sendPings, session);
  yield* fork(sendPhotos, session);
}

function takeTimeFields(session: SyncSession): ControllerTime {
  const jumpMs = session.unreportedJumpMs || undefined;
  session.unreportedJumpMs = 0;
  return { now: session.context.clock.getNowMs(), jumpMs };
}

/** Returns the number of the `ack` that will answer `message`. */
function sendCounted(session: SyncSession, message: StateMessage | PhotoMessage): number {
  session.link.send(message);
  session.sentCount += 1;
  return session.sentCount;
}

function* sendStates(session: SyncSession): SagaGenerator<void> {
  while (true) {
    const match = yield* select(selectLinkedMatch);
    sendCounted(session, {
      type: 'state',
      match,
      rev: match?.rev ?? 0,
      ...takeTimeFields(session),
    });
    yield* waitForChange(selectLinkedMatch, match);
  }
}

function* sendPings(session: SyncSession): SagaGenerator<void> {
  while (true) {
    yield* waitFor(session.context, PING_INTERVAL_MS);
    session.link.send({ type: 'ping', ...takeTimeFields(session) });
  }
}

function* sendPhotos(session: SyncSession): SagaGenerator<void> {
  // A photo that is still needed after one attempt is missing or corrupt, so it is not repeated.
  let attemptedHashes: string[] = [];
  while (true) {
    attemptedHashes = attemptedHashes.filter(hash => session.neededHashes.includes(hash));
    const nextHash = session.neededHashes.find(hash => !attemptedHashes.includes(hash));
    if (nextHash === undefined) {
      yield* take(session.ackSignals);
    } else {
      attemptedHashes.push(nextHash);
      yield* sendPhoto(session, nextHash);
    }
  }
}

/** Waits for each part's `ack`, so that a point never queues behind more than one part. */
function* sendPhoto(session: SyncSession, hash: string): SagaGenerator<void> {
  const match = yield* select(selectLinkedMatch);
  const photoUri = match && listPhotoUris(match).find(uri => getPhotoHash(uri) === hash);
  const { photos } = session.context.storage;
  const bytes = photoUri ? yield* call(() => photos.readPhoto(photoUri)) : null;
  for (const part of bytes ? splitPhoto(hash, bytes) : []) {
    const ackNumber = sendCounted(session, part);
    while (session.ackCount < ackNumber) {
      yield* take(session.ackSignals);
    }
  }
}

/** Returns true on `bye`, and false on a close, a timeout or an invalid message. */
function* receiveReplies(session: SyncSession): SagaGenerator<boolean> {
  let message = yield* session.link.receive(displayMessageSchema);
  while (message && message.type !== 'bye') {
    if (message.type === 'ack') {
      yield* receiveAck(session, message);
    }
    message = yield* session.link.receive(displayMessageSchema);
  }
  return message !== null;
}

function* receiveAck(session: SyncSession, ack: AckMessage): SagaGenerator<void> {
  const { matchId, rev, need = [] } = ack;
  session.ackCount += 1;
  session.neededHashes = need;
  session.ackSignals.put(true);
  yield* put(stateAcknowledged(ack));

  // After a failed save and a restart, the display can hold a higher `rev` than the controller.
  const match = yield* select(selectLinkedMatch);
  if (match?.id === matchId && rev > match.rev) {
    yield* put(matchActionRequested({ type: 'raiseRev', aboveRev: rev }));
  }
}
