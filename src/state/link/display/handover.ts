import { call, put, select, take, type SagaGenerator } from 'typed-redux-saga';

import { splitIntoParts } from '@data/link/parts';
import { MAX_PART_BYTES } from '@domain/link/protocol';
import type { RecordTransfer } from '@domain/link/syncMessages';
import { encodeUtf8 } from '@domain/text/bytes';

import type { ControllerPeer } from './controllerPeer';
import {
  approvalRequestChanged,
  handoverApproved,
  selectDisplayBoard,
  selectDisplayPhotos,
} from './displayBoardSlice';
import { completeRecord, saveBoard } from './replica';

/** Sends what the whole hall can see. A photo's name would be a key to it, so those are left out. */
export function* sendOffer(peer: ControllerPeer): SagaGenerator<void> {
  const { match, changedAt, clockOffsetMs } = yield* select(selectDisplayBoard);
  if (match) {
    const boardNowMs = peer.context.clock.getNowMs() - clockOffsetMs;
    peer.link.send({
      type: 'offer',
      match: {
        ...match,
        home: { ...match.home, photoUri: null },
        away: { ...match.away, photoUri: null },
      },
      ageMs: changedAt === null ? null : Math.max(0, boardNowMs - changedAt),
      clockOffsetMs: clockOffsetMs - peer.clockOffsetMs,
    });
  }
}

/** Sends the whole record, after a tap on this device if it came through another pairing. */
export function* sendRecord(peer: ControllerPeer): SagaGenerator<void> {
  if ((yield* select(selectDisplayBoard)).needsApproval) {
    // With a bare `yield*`, the effect in its `finally` would turn a cancellation into an approval.
    yield* call(waitForApproval);
    yield* saveBoard(peer.context, {
      ...(yield* select(selectDisplayBoard)),
      needsApproval: false,
    });
  }
  const record = yield* completeRecord(peer.context);
  if (!record) {
    return;
  }
  const dataUris = Object.values(yield* select(selectDisplayPhotos));
  const transfer: RecordTransfer = {
    record,
    photos: dataUris.map(dataUri => dataUri.slice(dataUri.indexOf(',') + 1)),
    clockOffsetMs: (yield* select(selectDisplayBoard)).clockOffsetMs - peer.clockOffsetMs,
  };
  for (const part of splitIntoParts(encodeUtf8(JSON.stringify(transfer)), MAX_PART_BYTES)) {
    peer.link.send({ type: 'record', ...part });
  }
}

function* waitForApproval(): SagaGenerator<void> {
  try {
    yield* put(approvalRequestChanged(true));
    yield* take(handoverApproved);
  } finally {
    yield* put(approvalRequestChanged(false));
  }
}
