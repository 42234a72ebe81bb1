import { z } from 'zod';

export const MAX_FAILED_ATTEMPTS = 5;
export const LOCK_DURATION_MS = 60_000;

export const pairingLockSchema = z.object({
  failedAttempts: z.number().int().min(0).max(MAX_FAILED_ATTEMPTS),
  lockedUntil: z.number().nullable(),
});

/** One counter of wrong passcodes for all of a display's sockets. */
export type PairingLock = z.infer<typeof pairingLockSchema>;

export const UNLOCKED: PairingLock = { failedAttempts: 0, lockedUntil: null };

export function getLockRemainingMs({ lockedUntil }: PairingLock, nowMs: number): number {
  return lockedUntil === null ? 0 : Math.max(0, Math.min(lockedUntil - nowMs, LOCK_DURATION_MS));
}

/** Call only while the lock is not in force. The count restarts after an expired lock. */
export function recordFailedAttempt(lock: PairingLock, nowMs: number): PairingLock {
  const failedAttempts = (lock.failedAttempts % MAX_FAILED_ATTEMPTS) + 1;
  const isLocked = failedAttempts === MAX_FAILED_ATTEMPTS;
  return { failedAttempts, lockedUntil: isLocked ? nowMs + LOCK_DURATION_MS : null };
}

/** Keeps the remaining time, at most one full lock, across a change of the wall clock. */
export function rebaseLock(lock: PairingLock, previousNowMs: number, nowMs: number): PairingLock {
  const remainingMs = getLockRemainingMs(lock, previousNowMs);
  return { ...lock, lockedUntil: remainingMs > 0 ? nowMs + remainingMs : null };
}
