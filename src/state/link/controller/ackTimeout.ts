import { cancel, fork, put, take, type SagaGenerator } from 'typed-redux-saga';

import type { Match } from '@domain/match/match';
import type { AppContext } from '@state/context';
import { waitFor, watchSelector } from '@state/effects';
import { selectActiveMatch } from '@state/scoring/scoringSlice';

import { ackOverdueChanged, stateAcknowledged } from './controllerSlice';

/** Longer than a healthy round trip, so that the indicator does not flicker on every point. */
const ACK_TIMEOUT_MS = 300;

/** Tracks whether the display has been behind the controller's latest `rev` for too long. */
export function* watchAckTimeout(context: AppContext): SagaGenerator<void> {
  const { time } = context.services;
  let overdueAt: number | null = null;
  yield* watchSelector(selectActiveMatch, function* (match) {
    // A new change does not extend the deadline of an earlier one that is still unacknowledged.
    overdueAt ??= time.getMonotonicTimeMs() + ACK_TIMEOUT_MS;
    const timeout = yield* fork(reportOverdueAfter, context, overdueAt - time.getMonotonicTimeMs());
    yield* waitForAck(match);
    yield* cancel(timeout);
    overdueAt = null;
    yield* put(ackOverdueChanged(false));
  });
}

function* reportOverdueAfter(context: AppContext, delayMs: number): SagaGenerator<void> {
  yield* waitFor(context, Math.max(0, delayMs));
  yield* put(ackOverdueChanged(true));
}

function* waitForAck({ id, rev }: Match): SagaGenerator<void> {
  let ack;
  do {
    ack = (yield* take(stateAcknowledged)).payload;
  } while (ack.matchId !== id || ack.rev !== rev);
}
