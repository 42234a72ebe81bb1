import { getReadingMs } from '@domain/match/clock';
import { formatReading, getNextTickDelayMs } from '@domain/match/clockText';
import type { Match } from '@domain/match/match';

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
