import type { TimeSource } from '@domain/ports/time';

/** A smaller difference between the two system clocks is drift, not a change of time. */
const JUMP_THRESHOLD_MS = 250;

/**
 * Wall-clock time that hides a change of the device's time until `acceptJump` is called,
 * so that no reader sees the new time before stored timestamps have been shifted to match.
 */
export interface SteadyClock {
  getNowMs(): number;
  /** Adopts the device's time. Returns the size of the jump in milliseconds, or 0. */
  acceptJump(): number;
  /** The monotonic clock stops during sleep, so in the background a forward jump is elapsed time. */
  setForeground(isForeground: boolean): void;
}

export function createSteadyClock(time: TimeSource): SteadyClock {
  const measureOffsetMs = (): number => time.getWallTimeMs() - time.getMonotonicTimeMs();
  let acceptedOffsetMs = measureOffsetMs();
  let isInForeground = true;

  function measureJumpMs(): number {
    const jumpMs = Math.round(measureOffsetMs() - acceptedOffsetMs);
    const maybeSleep = !isInForeground && jumpMs > 0;
    return maybeSleep || Math.abs(jumpMs) < JUMP_THRESHOLD_MS ? 0 : jumpMs;
  }

  return {
    getNowMs: () => time.getWallTimeMs() - measureJumpMs(),
    acceptJump() {
      const jumpMs = measureJumpMs();
      acceptedOffsetMs = measureOffsetMs();
      return jumpMs;
    },
    setForeground(isForeground) {
      // Accepts any sleep, and leaves a real jump pending.
      acceptedOffsetMs = measureOffsetMs() - measureJumpMs();
      isInForeground = isForeground;
    },
  };
}
