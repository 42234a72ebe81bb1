import { buffers, eventChannel, type EventChannel } from 'redux-saga';
import { call, cancel, fork, getContext, select, take, type SagaGenerator } from 'typed-redux-saga';

import type { Unsubscribe } from '@domain/ports/subscription';

import type { AppContext } from './context';
import type { RootState } from './rootReducer';

/** Like redux-saga's `delay`, but on the injected time source. */
export function* waitFor(context: AppContext, delayMs: number): SagaGenerator<void> {
  const { time } = context.services;
  const timer = eventChannel<true>(emit => time.startTimer(() => emit(true), delayMs));
  try {
    yield* take(timer);
  } finally {
    timer.close();
  }
}

/** Waits until `context.clock` reads at least `timeMs`. */
export function* waitUntil(context: AppContext, timeMs: number): SagaGenerator<void> {
  // Timers can fire early, and they stop while the device sleeps, so the clock is read again.
  const maxDelayMs = 1000;
  while (context.clock.getNowMs() < timeMs) {
    yield* waitFor(context, Math.min(timeMs - context.clock.getNowMs(), maxDelayMs));
  }
}

/** Runs `handleValue` for each value from `subscribe`, in order, until cancelled. */
export function* watchSubscription<Value extends {}>(
  subscribe: (listener: (value: Value) => void) => Unsubscribe,
  handleValue: (value: Value) => SagaGenerator<unknown>,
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

/** Returns true, which marks the winner of a race, as soon as the state satisfies `predicate`. */
export function* waitForState(predicate: (state: RootState) => boolean): SagaGenerator<true> {
  const getState = yield* getContext<() => RootState>('getState');
  const isSatisfied = (): boolean => predicate(getState());
  // As a pattern, the check runs on every action without resuming this saga.
  if (!isSatisfied()) {
    yield* take(isSatisfied);
  }
  return true;
}

/** Returns as soon as the selected value differs from `previousValue`. */
export function* waitForChange<Value>(
  selector: (state: RootState) => Value,
  previousValue: Value,
): SagaGenerator<void> {
  yield* waitForState(state => selector(state) !== previousValue);
}

/** Runs `worker` with the selected value, restarts it when that changes, and stops it on null. */
export function* watchSelector<Value>(
  selector: (state: RootState) => Value | null,
  worker: (value: Value) => SagaGenerator<unknown>,
): SagaGenerator<void> {
  while (true) {
    const value = yield* select(selector);
    const task = value === null ? null : yield* fork(() => worker(value));
    yield* waitForChange(selector, value);
    if (task) {
      yield* cancel(task);
    }
  }
}
