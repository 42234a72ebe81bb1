import { fork, put, select, take, takeEvery, type SagaGenerator } from 'typed-redux-saga';

import { logError } from '@data/logError';
import type { HapticPattern, SoundName } from '@domain/ports/device';
import type { Services } from '@domain/ports/services';

import type { AppContext } from '../context';
import { pointRejected, matchUpdated } from '../scoring/scoringSlice';
import { selectSettings } from '../settings/settingsSlice';
import { superviseTask } from '../supervisor';
import { timeUpSignalled } from './appActions';

/** A later horn would interrupt whatever is happening by then, such as after a restart. */
const MAX_HORN_DELAY_MS = 5000;

/** Signals that the match clock or a countdown ran out at `dueAt`, in this device's time. */
export function* signalTimeUpIfRecent(context: AppContext, dueAt: number): SagaGenerator<void> {
  if (context.clock.getNowMs() - dueAt < MAX_HORN_DELAY_MS) {
    yield* put(timeUpSignalled());
  }
}

// Each output catches its own exception, so that a failure of one never silences the other.

function playSound({ sound, logger }: Services, name: SoundName): void {
  try {
    sound.playSound(name);
  } catch (error) {
    logError(logger, 'playSound', error);
  }
}

function playHaptics({ haptics, logger }: Services, pattern: HapticPattern): void {
  try {
    haptics.playPattern(pattern);
  } catch (error) {
    logError(logger, 'playHaptics', error);
  }
}

export function* runFeedbackSagas(context: AppContext): SagaGenerator<void> {
  const { services } = context;
  yield* fork(superviseTask, context, 'watchScoreFeedback', watchScoreFeedback);

  yield* takeEvery(pointRejected, function* () {
    const { feedback } = yield* select(selectSettings);
    if (feedback) {
      playHaptics(services, 'rejected');
    }
  });

  yield* takeEvery(timeUpSignalled, () => {
    playSound(services, 'horn');
    playHaptics(services, 'timeUp');
  });
}

function* watchScoreFeedback({ services }: AppContext): SagaGenerator<void> {
  while (true) {
    const { events } = (yield* take(matchUpdated)).payload;
    const scoreEvent = events.find(event => event.type === 'point' || event.type === 'penalty');
    if (scoreEvent && (yield* select(selectSettings)).feedback) {
      // Deferred, so that the state reaches the socket before these native calls are queued.
      services.time.startTimer(() => {
        playHaptics(services, 'score');
        if (scoreEvent.delta > 0) {
          playSound(services, 'score');
        }
      }, 0);
    }
  }
}
