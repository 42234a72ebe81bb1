import { put, select, type SagaGenerator } from 'typed-redux-saga';

import { extendLogHead, type LogHead } from '@domain/link/logHead';
import { MAX_REV_LEAD } from '@domain/link/protocol';
import type { AckMessage } from '@domain/link/syncMessages';
import type { MatchSnapshot } from '@domain/match/snapshot';
import { waitForChange } from '@state/effects';
import type { RootState } from '@state/rootReducer';
import {
  matchActionRequested,
  selectLinkedMatch,
  selectSnapshot,
} from '@state/scoring/scoringSlice';

import { createDisplayCopy } from './displayCopy';
import type { DisplayPeer } from './displayPeer';

export function selectLinkedSnapshot(state: RootState): MatchSnapshot | null {
  return selectLinkedMatch(state) && selectSnapshot(state);
}

/** Sends the board at once and on every change. Only the first `state` needs the proof. */
export function* sendStates(peer: DisplayPeer): SagaGenerator<void> {
  let proof = peer.copy?.relation === 'prefix' ? peer.copy.logHead.hash : undefined;
  while (true) {
    const snapshot = yield* select(selectLinkedSnapshot);
    sendState(peer, snapshot, proof);
    proof = undefined;
    yield* waitForChange(selectLinkedSnapshot, snapshot);
  }
}

function sendState(
  peer: DisplayPeer,
  snapshot: MatchSnapshot | null,
  proof: string | undefined,
): void {
  const match = snapshot?.match ?? null;
  const continuesCopy = peer.copy?.relation === 'prefix' && peer.copy.matchId === match?.id;
  const release = continuesCopy ? undefined : getReleasedMatchId(peer);
  if (!continuesCopy) {
    peer.copy = match && createDisplayCopy(match.id, 'prefix');
  }
  const log = snapshot ? advanceLogHead(peer, snapshot) : undefined;
  peer.send({
    type: 'state',
    match,
    rev: match?.rev ?? 0,
    log,
    proof,
    release,
    ...peer.takeTimeFields(),
  });
}

/** Hashes only the events since the previous `state`. Returns undefined if one of them is lost. */
function advanceLogHead(
  { context, copy }: DisplayPeer,
  snapshot: MatchSnapshot,
): LogHead | undefined {
  if (!copy) {
    return undefined;
  }
  const newEvents = context.storage.matches.loadIntactEvents(snapshot, copy.logHead.eventCount);
  copy.logHead = extendLogHead(context.services.crypto, copy.logHead, newEvents);
  return copy.logHead.eventCount === snapshot.eventCount ? copy.logHead : undefined;
}

/** Names the display's match if it may delete it: what this device keeps of it is safely stored. */
export function getReleasedMatchId({ context, copy }: DisplayPeer): string | undefined {
  if (!copy || copy.relation === 'foreign' || context.storage.getStatus().saveProblem !== null) {
    return undefined;
  }
  return context.storage.matches.inspectMatch(copy.matchId)?.isDamaged ? undefined : copy.matchId;
}

/** A display ignores a lower `rev`, which a later copy can have after a failed save. */
export function* raiseRevAboveAck({ matchId, rev }: AckMessage): SagaGenerator<void> {
  const match = yield* select(selectLinkedMatch);
  if (match?.id === matchId && rev > match.rev && rev <= match.rev + MAX_REV_LEAD) {
    yield* put(matchActionRequested({ type: 'raiseRev', aboveRev: rev }));
  }
}
