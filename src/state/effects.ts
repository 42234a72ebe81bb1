import { buffers, eventChannel, type EventChannel } from 'redux-saga';
import { call, take, type SagaGenerator } from 'typed-redux-saga';

import type { Unsubscribe } from '@domain/ports/subscription';
import type { TimeSource } from '@domain/ports/time';

/** Like redux-saga's `delay`, but on the injected time source. */
export function* waitFor(time: TimeSource, delayMs: number): SagaGenerator<void> {
  const timer = eventChannel<true>(emit => time.startTimer(() => emit(true), delayMs));
  try {
    yield* take(timer);
  } finally {
    timer.close();
  }
}

/** Runs `handleValue` for each value from `subscribe`, in order, until cancelled. */
export function* watchSubscription<Value extends {}>(
  subscribe: (listener: (value: Value) => void) => Unsubscribe,
  handleValue: (value: Value) => SagaGenerator<void>,
): SagaGenerator<void> {
  const channel: EventChannel<Value> = eventChannel(subscribe, buffers.expanding());
  try {
    while (true) {
      const value = yield* take(channel);
      yield* call(() => handleValue(value));
    }
  } finally {
    channel.close();
  }
}
