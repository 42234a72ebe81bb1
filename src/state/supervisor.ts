import { call, delay, type SagaGenerator } from 'typed-redux-saga';

import { logError } from '@data/logError';

import type { AppContext } from './context';
import { waitFor } from './effects';

const MIN_BACKOFF_MS = 100;
const MAX_BACKOFF_MS = 2000;

/** Runs `task`, and after an exception logs it and starts it again, with exponential backoff. */
export function* superviseTask(
  context: AppContext,
  taskName: string,
  task: (context: AppContext) => SagaGenerator<unknown>,
): SagaGenerator<void> {
  for (let backoffMs = MIN_BACKOFF_MS; ; backoffMs = Math.min(2 * backoffMs, MAX_BACKOFF_MS)) {
    try {
      yield* call(task, context);
      return;
    } catch (error) {
      logError(context.services.logger, taskName, error);
    }
    yield* waitBeforeRestart(context, backoffMs);
  }
}

function* waitBeforeRestart(context: AppContext, backoffMs: number): SagaGenerator<void> {
  try {
    yield* waitFor(context, backoffMs);
  } catch (error) {
    // The time source may be the very port that failed.
    logError(context.services.logger, 'waitBeforeRestart', error);
    yield* delay(backoffMs);
  }
}
