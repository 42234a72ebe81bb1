import { getLockRemainingMs, MAX_FAILED_ATTEMPTS, type PairingLock } from './lock';
import type { Refusal } from './handshakeMessages';

/** Returns why a display takes no passcode now, or null. Resuming is not subject to this. */
export function getPairingRefusal(
  isPaired: boolean,
  lock: PairingLock,
  nowMs: number,
): Refusal | null {
  if (isPaired) {
    return { reason: 'busy' };
  }
  const retryInMs = getLockRemainingMs(lock, nowMs);
  return retryInMs > 0 ? { reason: 'locked', retryInMs } : null;
}

/** `lock` already includes the failed attempt. */
export function createWrongCodeRefusal(lock: PairingLock, nowMs: number): Refusal {
  return {
    reason: 'wrong',
    triesLeft: MAX_FAILED_ATTEMPTS - lock.failedAttempts,
    retryInMs: getLockRemainingMs(lock, nowMs) || undefined,
  };
}
