/** The time model of both the match clock and the countdown. It needs no write while it runs. */
export interface Timer {
  /** Time elapsed before `startedAt`. */
  accumulatedMs?: number;
  /** Epoch milliseconds on the scoring device, or null while stopped. */
  startedAt: number | null;
  lengthMs: number;
}

export function getTimerElapsedMs({ accumulatedMs = 0, startedAt }: Timer, nowMs: number): number {
  return accumulatedMs + (startedAt === null ? 0 : Math.max(0, nowMs - startedAt));
}

/** Returns when the timer reaches its length, or null while it is stopped. */
export function getTimerDueAt({ accumulatedMs = 0, startedAt, lengthMs }: Timer): number | null {
  return startedAt === null ? null : startedAt + lengthMs - accumulatedMs;
}
