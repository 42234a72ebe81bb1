import { put, take, type SagaGenerator } from 'typed-redux-saga';

import { PartAssembler } from '@data/link/parts';
import type { CopySummary } from '@domain/link/handshakeMessages';
import { MAX_RECORD_BYTES, MAX_REV, MAX_REV_LEAD } from '@domain/link/protocol';
import { applyRecordAction } from '@domain/link/recordActions';
import { recordTransferSchema } from '@domain/link/syncMessages';
import type { MatchRecord } from '@domain/match/record';
import { decodeBase64, decodeUtf8 } from '@domain/text/bytes';

import { comparisonAdvanced } from './comparisonSlice';
import type { DisplayPeer } from './displayPeer';

export interface FetchedRecord {
  /** Its timers are in this device's time. */
  record: MatchRecord;
  photos: Uint8Array[];
}

/** Throws, which ends the connection, unless the display sends a valid record of that match. */
export function* fetchRecord(
  peer: DisplayPeer,
  { matchId, needsApproval }: CopySummary,
): SagaGenerator<FetchedRecord> {
  const { storage, clock } = peer.context;
  peer.send({ type: 'recordRequest', ...peer.takeTimeFields() });
  if (needsApproval) {
    yield* put(comparisonAdvanced({ status: 'awaitingApproval' }));
  }
  const bytes = yield* receiveRecordBytes(peer, needsApproval);
  const { record, photos, clockOffsetMs } = recordTransferSchema.parse(
    JSON.parse(decodeUtf8(bytes)),
  );

  const { id, rev } = record.snapshot.match;
  const storedRev = storage.matches.loadSnapshot(matchId)?.match.rev;
  // A `rev` near the limit would leave the match no room to go on.
  const maxRev = storedRev === undefined ? MAX_REV / 2 : storedRev + MAX_REV_LEAD;
  if (id !== matchId || rev > maxRev) {
    throw new Error(
      `Unexpected record: id=${id} expectedId=${matchId} rev=${rev} maxRev=${maxRev}`,
    );
  }
  return {
    record: applyRecordAction(
      record,
      { type: 'takeOver', deltaMs: clockOffsetMs, mode: 'paired' },
      clock.getNowMs(),
    ),
    photos: photos.map(decodeBase64),
  };
}

function* receiveRecordBytes(peer: DisplayPeer, isUserWaiting: boolean): SagaGenerator<Uint8Array> {
  const assembler = new PartAssembler(MAX_RECORD_BYTES);
  while (true) {
    const reply = yield* take(peer.replies);
    const payload = reply.type === 'record' ? assembler.addPart(reply) : 'invalid';
    if (payload === 'invalid') {
      throw new Error(`Invalid reply to recordRequest: type=${reply.type}`);
    }
    if (payload !== 'incomplete') {
      return payload;
    }
    if (isUserWaiting && assembler.partCount === 1) {
      yield* put(comparisonAdvanced({ status: 'receiving' }));
    }
  }
}
