import { isInPlay, MAX_CLOCK_MS, type Match } from './match';
import type { IntegerRange, Rules } from './rules';
import { getTimerDueAt, getTimerElapsedMs, type Timer } from './timer';
import type { ClockSnapshot } from './undoStep';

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
export function getPeriodLengthMs(rules: Rules, period: number): number {
  const regularSeconds = rules.periodSeconds ?? 0;
  const overtimeSeconds = Math.min(regularSeconds, rules.overtimeSeconds ?? regularSeconds);
  const playedSeconds = rules.playedPeriodSeconds[period - 1];
  return (playedSeconds ?? (period > rules.periods ? overtimeSeconds : regularSeconds)) * 1000;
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

function getClockTimer({ rules, period, clockMs, clockStartedAt }: Match): Timer {
  return {
    accumulatedMs: clockMs,
    startedAt: clockStartedAt,
    lengthMs: getPeriodLengthMs(rules, period),
  };
}

export function getElapsedMs(match: Match, nowMs: number): number {
  return Math.min(getTimerElapsedMs(getClockTimer(match), nowMs), getMaxElapsedMs(match));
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
  const isInAddedTime = match.rules.clockDirection === 'up' && isTimeUp(match);
  return match.timeUpAt !== null || isInAddedTime ? null : getTimerDueAt(getClockTimer(match));
}

/** True at 0 or in added time, whether the clock ran there or was set there. */
export function isTimeUp({ rules, period, clockMs, timeUpAt }: Match): boolean {
  return hasClock(rules) && (timeUpAt !== null || clockMs >= getPeriodLengthMs(rules, period));
}

export function canStartClock(match: Match): boolean {
  const hasTimeLeft = hasClock(match.rules) && match.clockMs < getMaxElapsedMs(match);
  return isInPlay(match) && hasTimeLeft && !match.clockRunning;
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
