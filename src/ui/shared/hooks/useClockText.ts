import { getReadingMs } from '@domain/match/clock';
import {
  formatCountdown,
  formatReading,
  getCountdownTickDelayMs,
  getNextTickDelayMs,
} from '@domain/match/clockText';
import { getCountdownRemainingMs } from '@domain/match/countdown';
import type { Countdown, Match } from '@domain/match/match';

import { useAppContext } from './store';
import { useRenderAfter } from './timing';

/**
 * Returns the match clock's text and renders the caller again exactly when it changes.
 * `clockOffsetMs` is this device's wall clock minus that of the device that scores the match.
 */
export function useClockText(match: Match, clockOffsetMs: number = 0): string {
  const { clock } = useAppContext();
  const direction = match.rules.clockDirection;
  const readingMs = getReadingMs(match, clock.getNowMs() - clockOffsetMs);
  const isTicking = match.clockRunning && (direction === 'up' || readingMs > 0);
  useRenderAfter(isTicking ? getNextTickDelayMs(readingMs, direction) : null);
  return formatReading(readingMs, direction);
}

/** Like `useClockText`, for a time-out or a break. A null `countdown` reads 0:00. */
export function useCountdownText(countdown: Countdown | null, clockOffsetMs: number = 0): string {
  const nowMs = useAppContext().clock.getNowMs() - clockOffsetMs;
  const remainingMs = countdown === null ? 0 : getCountdownRemainingMs(countdown, nowMs);
  useRenderAfter(remainingMs > 0 ? getCountdownTickDelayMs(remainingMs) : null);
  return formatCountdown(remainingMs);
}
