import { createEmitter } from '@data/emitter';
import type { AppLifecycle, LifecycleState } from '@domain/ports/device';

interface SimulatedLifecycle extends AppLifecycle {
  emit(state: LifecycleState): void;
}

export function createSimulatedLifecycle(): SimulatedLifecycle {
  const changes = createEmitter<[LifecycleState]>();
  let currentState: LifecycleState = 'active';
  return {
    subscribe(listener) {
      const unsubscribe = changes.subscribe(listener);
      listener(currentState);
      return unsubscribe;
    },
    emit(state) {
      currentState = state;
      changes.emit(state);
    },
  };
}
