import type { Unsubscribe } from './subscription';

export interface TimeSource {
  /** Wall-clock time in epoch milliseconds. Jumps when the device's time is changed. */
  getWallTimeMs(): number;
  /** Never jumps, but may stop while the device sleeps. */
  getMonotonicTimeMs(): number;
  /** Calls `callback` once after `delayMs`, unless the returned function is called first. */
  startTimer(callback: () => void, delayMs: number): Unsubscribe;
}
