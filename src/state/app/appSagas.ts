import { put, select, take, takeEvery, type SagaGenerator } from 'typed-redux-saga';

import { logError } from '@data/logError';
import type { LifecycleState } from '@domain/ports/device';

import type { AppContext } from '../context';
import { waitFor, watchSelector, watchSubscription } from '../effects';
import { selectUnfinishedMatch } from '../scoring/scoringSlice';
import { selectSettings } from '../settings/settingsSlice';
import { appActivated, appEnteredBackground, wallClockJumped } from './appActions';
import { roleChanged, selectIsInBackground, selectLiveScreen, type LiveScreen } from './appSlice';

const WALL_CLOCK_CHECK_INTERVAL_MS = 1000;
const AWAKE_SCREENS: (LiveScreen | null)[] = ['Board', 'Controller', 'Display', 'Pair'];

/** Restores the role, unless it was to score a match that has finished. */
export function* restoreRole({ storage, services }: AppContext): SagaGenerator<void> {
  try {
    const role = storage.role.read();
    if (role === 'display' || (yield* select(selectUnfinishedMatch)) !== null) {
      yield* put(roleChanged(role));
    }
  } catch (error) {
    // Not retried: Home is open by then, and the role is the user's to choose.
    logError(services.logger, 'restoreRole', error);
  }
}

export function* persistRole({ storage }: AppContext): SagaGenerator<void> {
  yield* takeEvery(roleChanged, action => storage.role.write(action.payload));
}

export function* watchLifecycle({ services, clock }: AppContext): SagaGenerator<void> {
  yield* watchSubscription<LifecycleState>(
    listener => services.lifecycle.subscribe(listener),
    function* (lifecycleState) {
      const wasInBackground = yield* select(selectIsInBackground);
      if (lifecycleState === 'background') {
        clock.setForeground(false);
        yield* put(appEnteredBackground());
      } else if (lifecycleState === 'active') {
        if (wasInBackground) {
          clock.setForeground(true);
        }
        yield* put(appActivated({ wasInBackground }));
      }
    },
  );
}

export function* watchWallClock(context: AppContext): SagaGenerator<void> {
  while (true) {
    yield* waitFor(context, WALL_CLOCK_CHECK_INTERVAL_MS);
    const deltaMs = context.clock.acceptJump();
    if (deltaMs !== 0) {
      yield* put(wallClockJumped({ deltaMs }));
    }
  }
}

export function* watchKeepAwake(context: AppContext): SagaGenerator<void> {
  yield* watchSelector(
    state =>
      (selectSettings(state).keepAwake && AWAKE_SCREENS.includes(selectLiveScreen(state))) || null,
    () => keepScreenAwake(context),
  );
}

function* keepScreenAwake(context: AppContext): SagaGenerator<void> {
  try {
    // Android drops the flag when it recreates the activity.
    while (true) {
      context.services.keepAwake.setEnabled(true);
      yield* take(appActivated);
    }
  } finally {
    releaseKeepAwake(context);
  }
}

/** redux-saga cannot supervise an exception that a task throws while it is being cancelled. */
function releaseKeepAwake({ services }: AppContext): void {
  try {
    services.keepAwake.setEnabled(false);
  } catch (error) {
    logError(services.logger, 'releaseKeepAwake', error);
  }
}
