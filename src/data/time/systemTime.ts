import type { TimeSource } from '@domain/ports/time';

// React Native provides `performance`, but its types omit it.
declare const performance: { now(): number };

/** The JavaScript runtime's clocks and timers. */
export const systemTime: TimeSource = {
  getWallTimeMs: () => Date.now(),
  getMonotonicTimeMs: () => performance.now(),
  startTimer(callback, delayMs) {
    const timerId = setTimeout(callback, delayMs);
    return () => clearTimeout(timerId);
  },
};
