import {
  canStartClock,
  convertReadingToElapsed,
  getElapsedMs,
  getTimeUpDueAt,
  hasClock,
  RESET_CLOCK,
  setElapsedMs,
  stopClock,
} from '../clock';
import type { EventOfType } from '../event';
import type { Match } from '../match';
import type { MatchUpdate } from '../snapshot';
import { appendEvent, patchMatch } from './transition';

function recordClockChange(
  update: MatchUpdate,
  clockAction: EventOfType<'clock'>['clockAction'],
  fields: Partial<Match>,
  atMs: number,
): MatchUpdate {
  return appendEvent(patchMatch(update, fields), { type: 'clock', clockAction }, atMs);
}

export function startClock(update: MatchUpdate, nowMs: number): MatchUpdate | null {
  const fields = { clockRunning: true, clockStartedAt: nowMs, countdown: null, dueBreak: null };
  return canStartClock(update.snapshot.match)
    ? recordClockChange(update, 'start', fields, nowMs)
    : null;
}

export function pauseClock(update: MatchUpdate, nowMs: number): MatchUpdate | null {
  const { match } = update.snapshot;
  return match.clockRunning
    ? recordClockChange(update, 'pause', stopClock(match, nowMs), nowMs)
    : null;
}

export function resetClock(update: MatchUpdate, nowMs: number): MatchUpdate | null {
  const { clockRunning, clockMs } = update.snapshot.match;
  return clockRunning || clockMs > 0
    ? recordClockChange(update, 'reset', RESET_CLOCK, nowMs)
    : null;
}

export function setClock(
  update: MatchUpdate,
  readingMs: number,
  nowMs: number,
): MatchUpdate | null {
  const { match } = update.snapshot;
  const elapsedMs = convertReadingToElapsed(match.rules, match.period, readingMs);
  const nextMatch = setElapsedMs(match, elapsedMs, nowMs);
  return hasClock(match.rules) && nextMatch.clockMs !== getElapsedMs(match, nowMs)
    ? recordClockChange(update, 'set', nextMatch, nowMs)
    : null;
}

/** Records time-up at the moment that it was due, which may be long before `nowMs`. */
export function recordTimeUp(update: MatchUpdate, nowMs: number): MatchUpdate | null {
  const { match } = update.snapshot;
  const dueAt = getTimeUpDueAt(match);
  if (dueAt === null || nowMs < dueAt) {
    return null;
  }
  const nextMatch = match.rules.clockDirection === 'down' ? stopClock(match, dueAt) : match;
  return recordClockChange(update, 'timeUp', { ...nextMatch, timeUpAt: dueAt }, dueAt);
}
