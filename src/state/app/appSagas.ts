import { call, fork, put, select, take, takeEvery, type SagaGenerator } from 'typed-redux-saga';

import type { LifecycleState } from '@domain/ports/device';

import type { AppContext } from '../context';
import { waitFor, watchSelector, watchSubscription } from '../effects';
import { selectUnfinishedMatch } from '../scoring/scoringSlice';
import { selectSettings } from '../settings/settingsSlice';
import { appActivated, wallClockJumped } from './appActions';
import { roleChanged, selectLiveScreen } from './appSlice';

const WALL_CLOCK_CHECK_INTERVAL_MS = 1000;

export function* runAppSagas(context: AppContext): SagaGenerator<void> {
  yield* call(restoreRole, context);
  yield* takeEvery(roleChanged, action => context.storage.role.write(action.payload));
  yield* fork(watchLifecycle, context);
  yield* fork(watchWallClock, context);
  yield* watchSelector(
    state => (selectSettings(state).keepAwake && selectLiveScreen(state) !== null) || null,
    () => keepScreenAwake(context),
  );
}

function* restoreRole({ storage }: AppContext): SagaGenerator<void> {
  const role = storage.role.read();
  const match = yield* select(selectUnfinishedMatch);
  if (role === 'display' || match !== null) {
    yield* put(roleChanged(role));
  }
}

function* watchLifecycle(context: AppContext): SagaGenerator<void> {
  let wasInBackground = false;
  yield* watchSubscription<LifecycleState>(
    listener => context.services.lifecycle.subscribe(listener),
    function* (lifecycleState) {
      if (lifecycleState === 'background') {
        wasInBackground = true;
        context.clock.setForeground(false);
      } else if (lifecycleState === 'active') {
        if (wasInBackground) {
          context.clock.setForeground(true);
        }
        yield* put(appActivated({ wasInBackground }));
        wasInBackground = false;
      }
    },
  );
}

function* watchWallClock(context: AppContext): SagaGenerator<void> {
  while (true) {
    yield* waitFor(context, WALL_CLOCK_CHECK_INTERVAL_MS);
    const deltaMs = context.clock.acceptJump();
    if (deltaMs !== 0) {
      yield* put(wallClockJumped({ deltaMs }));
    }
  }
}

function* keepScreenAwake({ services }: AppContext): SagaGenerator<void> {
  try {
    // Android drops the flag when it recreates the activity.
    while (true) {
      services.keepAwake.setEnabled(true);
      yield* take(appActivated);
    }
  } finally {
    services.keepAwake.setEnabled(false);
  }
}
