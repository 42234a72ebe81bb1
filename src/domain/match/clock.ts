import { MAX_CLOCK_MS, type Match } from './match';
import type { IntegerRange, Rules } from './rules';
import type { ClockSnapshot } from './snapshot';

export const RESET_CLOCK: ClockSnapshot = {
  clockMs: 0,
  clockRunning: false,
  clockStartedAt: null,
  timeUpAt: null,
};

export function hasClock(rules: Rules): boolean {
  return rules.periodSeconds !== null;
}

/** Returns 0 if the rules have no clock. Overtime is never longer than a regular period. */
function getPeriodLengthMs(rules: Rules, period: number): number {
  const regularSeconds = rules.periodSeconds ?? 0;
  const overtimeSeconds = Math.min(regularSeconds, rules.overtimeSeconds ?? regularSeconds);
  return (period > rules.periods ? overtimeSeconds : regularSeconds) * 1000;
}

function getEarlierPeriodsMs(rules: Rules, period: number): number {
  let totalMs = 0;
  for (let earlierPeriod = 1; earlierPeriod < period; earlierPeriod++) {
    totalMs += getPeriodLengthMs(rules, earlierPeriod);
  }
  return totalMs;
}

export function getMaxElapsedMs({ rules, period }: Match): number {
  return rules.clockDirection === 'down' ? getPeriodLengthMs(rules, period) : MAX_CLOCK_MS;
}

export function getElapsedMs(match: Match, nowMs: number): number {
  const runningMs = match.clockStartedAt === null ? 0 : Math.max(0, nowMs - match.clockStartedAt);
  return Math.min(match.clockMs + runningMs, getMaxElapsedMs(match));
}

/** Converts the time elapsed in `period` to the time that the board shows. */
export function convertElapsedToReading(rules: Rules, period: number, elapsedMs: number): number {
  return rules.clockDirection === 'down'
    ? getPeriodLengthMs(rules, period) - elapsedMs
    : getEarlierPeriodsMs(rules, period) + elapsedMs;
}

export function convertReadingToElapsed(rules: Rules, period: number, readingMs: number): number {
  return rules.clockDirection === 'down'
    ? getPeriodLengthMs(rules, period) - readingMs
    : readingMs - getEarlierPeriodsMs(rules, period);
}

export function getReadingMs(match: Match, nowMs: number): number {
  return convertElapsedToReading(match.rules, match.period, getElapsedMs(match, nowMs));
}

/** Returns the readings that the clock can be set to in the current period. */
export function getReadingRangeMs(match: Match): IntegerRange {
  const startMs = convertElapsedToReading(match.rules, match.period, 0);
  const endMs = convertElapsedToReading(match.rules, match.period, getMaxElapsedMs(match));
  return { min: Math.min(startMs, endMs), max: Math.max(startMs, endMs) };
}

/** Returns when the running clock reaches the period's length, or null if it will not. */
export function getTimeUpDueAt(match: Match): number | null {
  if (match.clockStartedAt === null || match.timeUpAt !== null) {
    return null;
  }
  const remainingMs = getPeriodLengthMs(match.rules, match.period) - match.clockMs;
  const isInAddedTime = match.rules.clockDirection === 'up' && remainingMs <= 0;
  return isInAddedTime ? null : match.clockStartedAt + remainingMs;
}

export function canStartClock(match: Match): boolean {
  return hasClock(match.rules) && !match.clockRunning && match.clockMs < getMaxElapsedMs(match);
}

/** Returns what pressing the clock does, or null if it can be neither started nor paused. */
export function getClockToggle(match: Match): 'start' | 'pause' | null {
  if (match.clockRunning) {
    return 'pause';
  }
  return canStartClock(match) ? 'start' : null;
}

export function stopClock(match: Match, nowMs: number): Match {
  return {
    ...match,
    clockMs: getElapsedMs(match, nowMs),
    clockRunning: false,
    clockStartedAt: null,
  };
}

/** Moves the clock to `elapsedMs`, clamped to the period, without starting or stopping it. */
export function setElapsedMs(match: Match, elapsedMs: number, nowMs: number): Match {
  const clockMs = Math.max(0, Math.min(elapsedMs, getMaxElapsedMs(match)));
  const hasTimeLeft = clockMs < getPeriodLengthMs(match.rules, match.period);
  return {
    ...match,
    clockMs,
    clockStartedAt: match.clockRunning ? nowMs : null,
    timeUpAt: hasTimeLeft ? null : match.timeUpAt,
  };
}
