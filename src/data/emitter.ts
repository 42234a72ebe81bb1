import type { Unsubscribe } from '@domain/ports/subscription';

export interface Emitter<Args extends unknown[]> {
  subscribe(listener: (...args: Args) => void): Unsubscribe;
  emit(...args: Args): void;
}

export function createEmitter<Args extends unknown[]>(): Emitter<Args> {
  const listeners = new Set<(...args: Args) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit: (...args) => [...listeners].forEach(listener => listener(...args)),
  };
}
