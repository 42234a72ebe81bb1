import { fork, select, type SagaGenerator } from 'typed-redux-saga';

import { listSignals, type Signal } from '@domain/match/signals';
import { signalTimeUpIfRecent } from '@state/app/feedbackSagas';
import type { AppContext } from '@state/context';
import { waitUntil, watchSelector } from '@state/effects';
import type { RootState } from '@state/rootReducer';

import { selectDisplayClockOffsetMs, selectDisplayMatch } from './displayBoardSlice';
import { selectIsControllerAsleep } from './displaySlice';

export function* watchSignals(context: AppContext): SagaGenerator<void> {
  yield* fork(() => watchSignal(context, 'timeUp'));
  yield* fork(() => watchSignal(context, 'countdownEnd'));
}

/**
 * In the controller's time, which identifies a signal however the offset changes. A controller
 * that is awake may have paused its timer unheard, so then only its confirmation counts.
 */
function selectDueAt(state: RootState, kind: Signal['kind']): number | null {
  const match = selectDisplayMatch(state);
  const signal = match && listSignals(match).findLast(candidate => candidate.kind === kind);
  return signal && (signal.isConfirmed || selectIsControllerAsleep(state)) ? signal.dueAt : null;
}

/** Gives each signal once, whether the display or the controller notices it first. */
function* watchSignal(context: AppContext, kind: Signal['kind']): SagaGenerator<void> {
  let signalledDueAt: number | null = null;
  yield* watchSelector(
    state => {
      const dueAt = selectDueAt(state, kind);
      return dueAt === null ? null : dueAt + selectDisplayClockOffsetMs(state);
    },
    function* (localDueAt) {
      yield* waitUntil(context, localDueAt);
      const dueAt = yield* select(selectDueAt, kind);
      if (dueAt !== signalledDueAt) {
        signalledDueAt = dueAt;
        yield* signalTimeUpIfRecent(context, localDueAt);
      }
    },
  );
}
