import { buffers, channel } from 'redux-saga';
import { cancel, put, select, takeEvery, takeLeading, type SagaGenerator } from 'typed-redux-saga';

import { getStateEffect, listPhotoHashes, provesPossession } from '@domain/link/displayBoard';
import {
  controllerMessageSchema,
  type ControllerMessage,
  type Part,
  type StateMessage,
} from '@domain/link/syncMessages';
import { matchUpdateSchema } from '@domain/match/record';
import { decodeUtf8 } from '@domain/text/bytes';
import { wallClockJumped } from '@state/app/appActions';

import type { ControllerPeer } from './controllerPeer';
import {
  clockOffsetChanged,
  selectDisplayBoard,
  selectDisplayMatch,
  selectMissingPhotoHashes,
  selectReplicaHead,
} from './displayBoardSlice';
import { receivePhotoPart } from './displayPhotos';
import { sendOffer, sendRecord } from './handover';
import { archiveCopy, extendReplica, replaceCopy, saveBoard } from './replica';

type ClosingMessage = Extract<ControllerMessage, { type: 'bye' | 'sleep' }>;

/** Returns the message that ended the connection, or null on a close or an invalid message. */
export function* receiveMessages(
  peer: ControllerPeer,
  firstMessage: ControllerMessage,
): SagaGenerator<ClosingMessage | null> {
  // A record can wait long for its approval, and pings must be answered meanwhile.
  const recordRequests = channel<ControllerMessage>(buffers.none());
  const tasks = [
    yield* takeLeading(recordRequests, () => sendRecord(peer)),
    yield* takeEvery(wallClockJumped, action => peer.recordClockJump(action.payload.deltaMs)),
  ];
  let message: ControllerMessage | null = firstMessage;
  while (message && message.type !== 'bye' && message.type !== 'sleep') {
    if ('now' in message) {
      peer.sampleClock(message);
    }
    switch (message.type) {
      case 'state':
        yield* receiveState(peer, message);
        yield* sendAck(peer);
        break;
      case 'replica':
        yield* receiveReplicaPart(peer, message);
        yield* sendAck(peer);
        break;
      case 'photo':
        yield* receivePhotoPart(peer.context, peer.photoAssembler, message);
        yield* sendAck(peer);
        break;
      case 'ping':
        yield* answerPing(peer);
        break;
      case 'offerRequest':
        yield* sendOffer(peer);
        break;
      case 'recordRequest':
        yield* put(recordRequests, message);
        break;
    }
    message = yield* peer.link.receive(controllerMessageSchema);
  }
  yield* cancel(tasks);
  return message;
}

function* answerPing(peer: ControllerPeer): SagaGenerator<void> {
  // Until then, the board's clock may be in another controller's time.
  if (peer.holdsBoard) {
    yield* put(clockOffsetChanged(peer.clockOffsetMs));
  }
  peer.link.send({ type: 'pong' });
}

function* receiveState(peer: ControllerPeer, state: StateMessage): SagaGenerator<void> {
  const { context } = peer;
  const shownBoard = yield* select(selectDisplayBoard);
  peer.holdsBoard ??= provesPossession(shownBoard, state);
  const effect = getStateEffect(shownBoard, state, peer.holdsBoard);
  if (effect === 'ignore') {
    return;
  }
  peer.holdsBoard = true;
  const board = {
    match: state.match,
    logHead: state.log ?? null,
    clockOffsetMs: peer.clockOffsetMs,
    changedAt: state.now,
  };
  if (effect === 'update') {
    const changedAt = state.rev === shownBoard.match?.rev ? shownBoard.changedAt : state.now;
    yield* saveBoard(context, { ...shownBoard, ...board, changedAt });
    return;
  }
  if (effect === 'archive') {
    yield* archiveCopy(context);
  }
  yield* replaceCopy(context, { ...board, needsApproval: false });
}

/** Throws, which ends the connection, unless the update continues the replica of the shown match. */
function* receiveReplicaPart(peer: ControllerPeer, part: Part): SagaGenerator<void> {
  const payload = peer.replicaAssembler.addPart(part);
  if (payload === 'invalid' || !peer.holdsBoard) {
    throw new Error(`Unexpected replica part: index=${part.index} holdsBoard=${peer.holdsBoard}`);
  }
  if (payload === 'incomplete') {
    return;
  }
  const update = matchUpdateSchema.parse(JSON.parse(decodeUtf8(payload)));
  const { match, eventCount } = update.snapshot;
  const board = yield* select(selectDisplayBoard);
  const firstIndex = eventCount - update.events.length;
  const { eventCount: expectedIndex } = yield* select(selectReplicaHead);
  if (
    match.id !== board.match?.id ||
    match.rev > board.match.rev ||
    ![0, expectedIndex].includes(firstIndex)
  ) {
    throw new Error(`Unexpected replica: id=${match.id} rev=${match.rev} firstIndex=${firstIndex}`);
  }
  yield* extendReplica(peer.context, update);
  // A controller that has the log and can name the photos has nothing left to learn from the record.
  const namedHashes = listPhotoHashes(match);
  if (
    board.needsApproval &&
    listPhotoHashes(board.match).every(hash => namedHashes.includes(hash))
  ) {
    yield* saveBoard(peer.context, { ...board, needsApproval: false });
  }
}

function* sendAck({ link, version, photoAssembler }: ControllerPeer): SagaGenerator<void> {
  const match = yield* select(selectDisplayMatch);
  const missingHashes = yield* select(selectMissingPhotoHashes);
  const needsPhotos = missingHashes.length > 0;
  link.send({
    type: 'ack',
    matchId: match?.id ?? null,
    rev: match?.rev ?? 0,
    need: needsPhotos ? missingHashes : undefined,
    progress: needsPhotos && version > 1 ? photoAssembler.getProgress() : undefined,
  });
}
