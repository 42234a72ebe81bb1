import { fork, put, select, take, takeEvery, type SagaGenerator } from 'typed-redux-saga';

import type { AppContext } from '../context';
import { pointRejected, matchUpdated } from '../scoring/scoringSlice';
import { selectSettings } from '../settings/settingsSlice';
import { timeUpSignalled } from './appActions';

/** A later horn would interrupt whatever is happening by then, such as after a restart. */
const MAX_HORN_DELAY_MS = 5000;

export function* signalTimeUpIfRecent(context: AppContext, timeUpAt: number): SagaGenerator<void> {
  if (context.clock.getNowMs() - timeUpAt < MAX_HORN_DELAY_MS) {
    yield* put(timeUpSignalled());
  }
}

export function* runFeedbackSagas(context: AppContext): SagaGenerator<void> {
  const { sound, haptics } = context.services;

  yield* fork(playScoreFeedback, context);

  yield* takeEvery(pointRejected, function* () {
    const { feedback } = yield* select(selectSettings);
    if (feedback) {
      haptics.playPattern('rejected');
    }
  });

  yield* takeEvery(timeUpSignalled, () => {
    sound.playSound('horn');
    haptics.playPattern('timeUp');
  });
}

function* playScoreFeedback({ services }: AppContext): SagaGenerator<void> {
  while (true) {
    const { events } = (yield* take(matchUpdated)).payload;
    const pointEvent = events.find(event => event.type === 'point');
    if (pointEvent && (yield* select(selectSettings)).feedback) {
      // Deferred, so that the state reaches the socket before these native calls are queued.
      services.time.startTimer(() => {
        services.haptics.playPattern('score');
        if (pointEvent.delta > 0) {
          services.sound.playSound('score');
        }
      }, 0);
    }
  }
}
