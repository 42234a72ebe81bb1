import { channel } from 'redux-saga';
import { put, select, take, takeEvery, type SagaGenerator } from 'typed-redux-saga';

import type { Match } from '@domain/match/match';
import type { AppContext } from '@state/context';
import { waitForChange } from '@state/effects';
import { selectLinkedMatch } from '@state/scoring/scoringSlice';

import { ackOverdueChanged, stateAcknowledged } from './controllerSlice';

/** Longer than a healthy round trip, so that the indicator does not flicker on every point. */
const ACK_TIMEOUT_MS = 300;

/** Tracks whether the display has been behind the controller's latest `rev` for too long. */
export function* watchAckTimeout({ services }: AppContext): SagaGenerator<void> {
  const timeouts = channel<true>();
  yield* takeEvery(timeouts, () => put(ackOverdueChanged(true)));
  while (true) {
    const cancelTimeout = services.time.startTimer(() => timeouts.put(true), ACK_TIMEOUT_MS);
    let acknowledgedMatch: Match | null;
    try {
      acknowledgedMatch = yield* waitForLatestAck();
    } finally {
      cancelTimeout();
    }
    yield* put(ackOverdueChanged(false));
    yield* waitForChange(selectLinkedMatch, acknowledgedMatch);
  }
}

function* waitForLatestAck(): SagaGenerator<Match | null> {
  while (true) {
    const { matchId, rev } = (yield* take(stateAcknowledged)).payload;
    const match = yield* select(selectLinkedMatch);
    if (match === null || (match.id === matchId && match.rev === rev)) {
      return match;
    }
  }
}
