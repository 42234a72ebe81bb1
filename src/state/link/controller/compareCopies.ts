import { put, select, take, type SagaGenerator } from 'typed-redux-saga';

import type { CopySummary } from '@domain/link/handshakeMessages';
import type { RootState } from '@state/rootReducer';
import {
  matchActionRequested,
  matchReloadRequested,
  selectLinkedMatch,
} from '@state/scoring/scoringSlice';

import {
  comparisonAdvanced,
  offerAnswered,
  selectAcceptedMatchId,
  selectPairIntent,
} from './comparisonSlice';
import { createDisplayCopy, findPrefixCopy, type DisplayCopy } from './displayCopy';
import type { DisplayPeer } from './displayPeer';
import { importDisplayCopy, isInProgress, type ComparisonResult } from './importDisplayCopy';
import { selectLinkedSnapshot } from './sendStates';

/** Settles how the display's copy relates to this device's, before any `state` is sent. */
export function* compareCopies(
  peer: DisplayPeer,
  summary: CopySummary | null,
): SagaGenerator<ComparisonResult> {
  if (!summary) {
    return { copy: null, outcome: 'unchanged' };
  }
  const answer = yield* offerMatch(peer, summary);
  if (answer === 'declined') {
    return { copy: findOwnCopy(peer, summary).copy, outcome: 'declined' };
  }

  const { copy, isRepairable } = findOwnCopy(peer, summary);
  const isWanted =
    answer === 'accepted' || (yield* select(selectLinkedMatch))?.id === summary.matchId;
  const isMissing = copy.relation === 'foreign' || (isWanted && copy.relation === 'discarded');
  // Someone is sent to the display for its approval only if the match cannot go on without it.
  const shouldImport = summary.needsApproval ? isMissing && isWanted : isMissing || isRepairable;
  const result: ComparisonResult = shouldImport
    ? yield* importDisplayCopy(peer, summary, copy)
    : { copy, outcome: 'unchanged' };
  if (answer === 'accepted') {
    yield* put(matchReloadRequested({ matchId: summary.matchId }));
    // This device's own copy may be a Single device match.
    yield* put(matchActionRequested({ type: 'showOnDisplay' }));
    return { ...result, outcome: 'continued' };
  }
  return result;
}

function findOwnCopy(
  { context }: DisplayPeer,
  summary: CopySummary,
): { copy: DisplayCopy; isRepairable: boolean } {
  const { storage, services } = context;
  const { matchId } = summary;
  const stored = storage.matches.inspectMatch(matchId);
  const prefixCopy =
    stored && findPrefixCopy(services.crypto, summary, stored.snapshot, stored.intactEvents);
  const isDeleted = stored === null && storage.deletedMatchIds.read()?.includes(matchId);
  return {
    copy: prefixCopy ?? createDisplayCopy(matchId, isDeleted ? 'discarded' : 'foreign'),
    isRepairable: stored?.isDamaged === true && summary.replica.digest === summary.board?.digest,
  };
}

/** A controller that is in the middle of its own match is not asked about another. */
function selectIsOfferWanted(state: RootState, { matchId, needsApproval }: CopySummary): boolean {
  const snapshot = selectLinkedSnapshot(state);
  const hasOwnMatch =
    snapshot !== null && (isInProgress(snapshot) || snapshot.match.id === matchId);
  return needsApproval && (selectPairIntent(state) !== null || !hasOwnMatch);
}

/** Returns null if no offer is made. A finished match is offered only after Continue a match. */
function* offerMatch(
  peer: DisplayPeer,
  summary: CopySummary,
): SagaGenerator<'accepted' | 'declined' | null> {
  if ((yield* select(selectAcceptedMatchId)) === summary.matchId) {
    return 'accepted';
  }
  if (!(yield* select(selectIsOfferWanted, summary))) {
    return null;
  }
  peer.send({ type: 'offerRequest', ...peer.takeTimeFields() });
  const reply = yield* take(peer.replies);
  if (reply.type !== 'offer') {
    throw new Error(`Unexpected reply to offerRequest: type=${reply.type}`);
  }
  const { match, clockOffsetMs, ageMs } = reply;
  if (match.state === 'finished' && (yield* select(selectPairIntent)) !== 'continueMatch') {
    return null;
  }
  const changedAt = ageMs === null ? null : peer.context.clock.getNowMs() - ageMs;
  yield* put(comparisonAdvanced({ status: 'offered', match, clockOffsetMs, changedAt }));
  return (yield* take(offerAnswered)).payload.isAccepted ? 'accepted' : 'declined';
}
