import { call, select, type SagaGenerator } from 'typed-redux-saga';

import { createPart, splitIntoParts } from '@data/link/parts';
import { isIntactPhoto } from '@data/link/photoAssembler';
import { CONTROLLER_PART_BYTES, MAX_RECORD_BYTES } from '@domain/link/protocol';
import { listPhotoUris } from '@domain/match/match';
import { MAX_RECORD_EVENT_COUNT } from '@domain/match/record';
import type { MatchSnapshot } from '@domain/match/snapshot';
import { getPhotoHash } from '@domain/match/team';
import { encodeUtf8 } from '@domain/text/bytes';
import { waitFor } from '@state/effects';
import { selectLinkedMatch } from '@state/scoring/scoringSlice';

import type { DisplayPeer } from './displayPeer';
import { selectLinkedSnapshot } from './sendStates';

/** Lets both screens draw a point before its log takes their time. */
const LOG_DELAY_MS = 50;

/** The contents of the photos that the display needs, by `photoUri`. Null if a file is unusable. */
type PhotoCache = Map<string, Uint8Array | null>;

/** Sends what follows the board: the log, the undo steps and the photos. */
export function* sendReplica(peer: DisplayPeer): SagaGenerator<void> {
  const photoCache: PhotoCache = new Map();
  // The display may ignore the first `state` for its `rev`, and would then refuse the replica.
  yield* peer.waitForAck();
  while (true) {
    const isLogBehind = (yield* selectUnsentSnapshot(peer)) !== null;
    if (isLogBehind) {
      yield* waitFor(peer.context, LOG_DELAY_MS);
      yield* sendLogUpdate(peer);
      // A read can fail for a moment, so each change of the match tries again.
      photoCache.forEach((bytes, uri) => bytes === null && photoCache.delete(uri));
    }
    const photoUri = yield* selectNeededPhoto(peer, photoCache);
    if (photoUri !== null) {
      yield* sendPhotoPart(peer, photoUri, photoCache);
    } else if (!isLogBehind) {
      yield* peer.waitForAck();
    }
  }
}

/** A log with a gap, or one over the limit, cannot be replicated. The display then has the board. */
function* selectUnsentSnapshot({ copy }: DisplayPeer): SagaGenerator<MatchSnapshot | null> {
  const snapshot = yield* select(selectLinkedSnapshot);
  const isSendable =
    snapshot !== null &&
    copy?.logHead.eventCount === snapshot.eventCount &&
    snapshot.eventCount <= MAX_RECORD_EVENT_COUNT;
  return isSendable && copy.replicaRev !== snapshot.match.rev ? snapshot : null;
}

/** The display applies an update only once it has all of it, so its replica is always consistent. */
function* sendLogUpdate(peer: DisplayPeer): SagaGenerator<void> {
  const { context, copy } = peer;
  const snapshot = yield* selectUnsentSnapshot(peer);
  if (!snapshot || !copy) {
    return;
  }
  const events = context.storage.matches.loadIntactEvents(snapshot, copy.replicaEventCount);
  const bytes = encodeUtf8(JSON.stringify({ snapshot, events }));
  copy.replicaRev = snapshot.match.rev;
  if (
    copy.replicaEventCount + events.length < snapshot.eventCount ||
    bytes.length > MAX_RECORD_BYTES
  ) {
    return;
  }
  copy.replicaEventCount = snapshot.eventCount;
  for (const part of splitIntoParts(bytes, CONTROLLER_PART_BYTES)) {
    if (peer.copy !== copy) {
      return;
    }
    yield* peer.sendAndWaitForAck({ type: 'replica', ...part });
  }
}

function* selectNeededPhoto(
  { lastAck }: DisplayPeer,
  photoCache: PhotoCache,
): SagaGenerator<string | null> {
  const match = yield* select(selectLinkedMatch);
  const neededUris = (match ? listPhotoUris(match) : []).filter(uri =>
    lastAck?.need?.includes(getPhotoHash(uri)),
  );
  [...photoCache.keys()]
    .filter(uri => !neededUris.includes(uri))
    .forEach(uri => photoCache.delete(uri));
  return neededUris.find(uri => photoCache.get(uri) !== null) ?? null;
}

/** Each `ack` says where the display stands, so a transfer resumes wherever it stopped. */
function* sendPhotoPart(
  peer: DisplayPeer,
  photoUri: string,
  photoCache: PhotoCache,
): SagaGenerator<void> {
  const { storage, services } = peer.context;
  const hash = getPhotoHash(photoUri);
  if (!photoCache.has(photoUri)) {
    const content = yield* call(() => storage.photos.readPhoto(photoUri));
    photoCache.set(
      photoUri,
      content && isIntactPhoto(services.crypto, content, hash) ? content : null,
    );
  }
  const bytes = photoCache.get(photoUri);
  const progress = peer.lastAck?.progress;
  const index = progress?.hash === hash ? progress.nextIndex : 0;
  if (bytes) {
    yield* peer.sendAndWaitForAck({
      type: 'photo',
      hash,
      ...createPart(bytes, CONTROLLER_PART_BYTES, index),
    });
  }
}
