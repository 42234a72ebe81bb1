import { cancel, fork, put, select, take, type SagaGenerator } from 'typed-redux-saga';

import type { AppContext } from '@state/context';
import { waitFor, watchSelector } from '@state/effects';
import { selectLinkedMatch } from '@state/scoring/scoringSlice';

import { deliveryChanged, stateAcknowledged } from './controllerSlice';

/** Longer than a healthy round trip, so that the indicator does not flicker on every point. */
const ACK_TIMEOUT_MS = 300;
const LAUNCH_DELIVERY_TIMEOUT_MS = 30_000;
const DELIVERY_TIMEOUT_MS = 5 * 60_000;

/** Tracks whether the display has the latest state, and for how long that is worth dialling. */
export function* watchDelivery(context: AppContext): SagaGenerator<void> {
  let isFirstState = true;
  yield* watchSelector(
    state => selectLinkedMatch(state) ?? 'noMatch',
    function* () {
      const timeoutMs = isFirstState ? LAUNCH_DELIVERY_TIMEOUT_MS : DELIVERY_TIMEOUT_MS;
      isFirstState = false;
      const delayReporter = yield* fork(reportDelay, context, timeoutMs);
      yield* waitForLatestAck();
      yield* cancel(delayReporter);
      yield* put(deliveryChanged('onTime'));
    },
  );
}

function* reportDelay(context: AppContext, timeoutMs: number): SagaGenerator<void> {
  yield* waitFor(context, ACK_TIMEOUT_MS);
  yield* put(deliveryChanged('overdue'));
  yield* waitFor(context, timeoutMs - ACK_TIMEOUT_MS);
  yield* put(deliveryChanged('timedOut'));
}

function* waitForLatestAck(): SagaGenerator<void> {
  const match = yield* select(selectLinkedMatch);
  let ack;
  do {
    ack = (yield* take(stateAcknowledged)).payload;
  } while (ack.matchId !== (match?.id ?? null) || ack.rev !== (match?.rev ?? 0));
}
