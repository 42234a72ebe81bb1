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
  /** The monotonic clock stops during sleep, so jumps are only detectable in the foreground. */
  setForeground(isForeground: boolean): void;
}

export function createSteadyClock(time: TimeSource): SteadyClock {
  const measureOffsetMs = (): number => time.getWallTimeMs() - time.getMonotonicTimeMs();
  let acceptedOffsetMs: number | null = measureOffsetMs();

  function measureJumpMs(): number {
    const jumpMs = acceptedOffsetMs === null ? 0 : measureOffsetMs() - acceptedOffsetMs;
    return Math.abs(jumpMs) < JUMP_THRESHOLD_MS ? 0 : Math.round(jumpMs);
  }

  return {
    getNowMs: () => time.getWallTimeMs() - measureJumpMs(),
    acceptJump() {
      const jumpMs = measureJumpMs();
      if (acceptedOffsetMs !== null) {
        acceptedOffsetMs = measureOffsetMs();
      }
      return jumpMs;
    },
    setForeground(isForeground) {
      acceptedOffsetMs = isForeground ? measureOffsetMs() : null;
    },
  };
}
