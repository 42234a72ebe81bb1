import { put, select, takeEvery, type SagaGenerator } from 'typed-redux-saga';

import type { AppContext } from '../context';
import { waitFor } from '../effects';
import { pointRejected, sessionUpdated } from '../scoring/scoringSlice';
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

  yield* takeEvery(sessionUpdated, function* ({ payload: { events } }) {
    const { feedback } = yield* select(selectSettings);
    const pointEvent = events.find(event => event.type === 'point');
    if (feedback && pointEvent) {
      // Lets the state reach the socket before these native calls are queued.
      yield* waitFor(context, 0);
      haptics.playPattern('score');
      if (pointEvent.delta > 0) {
        sound.playSound('score');
      }
    }
  });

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
