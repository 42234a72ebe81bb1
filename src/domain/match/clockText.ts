import { convertElapsedToReading } from './clock';
import type { ScoreEvent } from './event';
import type { ClockDirection, Rules } from './rules';

const SECOND_MS = 1000;
const TENTH_MS = 100;
const MINUTE_MS = 60 * SECOND_MS;

export function formatDuration(totalSeconds: number): string {
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}

/** Rounds a reading as the board does. A count-down rounds up, so it shows 0 only at 0. */
export function roundReadingMs(readingMs: number, direction: ClockDirection): number {
  if (direction === 'up') {
    return Math.floor(readingMs / SECOND_MS) * SECOND_MS;
  }
  const stepMs = getCountDownStepMs(readingMs);
  return Math.ceil(readingMs / stepMs) * stepMs;
}

function getCountDownStepMs(readingMs: number): number {
  return readingMs <= MINUTE_MS ? TENTH_MS : SECOND_MS;
}

export function formatReading(readingMs: number, direction: ClockDirection): string {
  const roundedMs = roundReadingMs(readingMs, direction);
  return direction === 'down' && roundedMs < MINUTE_MS
    ? (roundedMs / SECOND_MS).toFixed(1)
    : formatDuration(roundedMs / SECOND_MS);
}

/** Returns what the board's clock read at `event`. */
export function formatEventReading(rules: Rules, { period, clockMs }: ScoreEvent): string {
  return formatReading(convertElapsedToReading(rules, period, clockMs), rules.clockDirection);
}

/** Returns the time until a running clock's text changes. */
export function getNextTickDelayMs(readingMs: number, direction: ClockDirection): number {
  if (direction === 'up') {
    return SECOND_MS - (readingMs % SECOND_MS);
  }
  const stepMs = getCountDownStepMs(readingMs);
  return readingMs % stepMs || stepMs;
}

/** Rounds up to whole seconds, so it shows 0:00 only at 0. */
export function formatCountdown(remainingMs: number): string {
  return formatDuration(Math.ceil(remainingMs / SECOND_MS));
}

/** Returns the time until a countdown's text changes. */
export function getCountdownTickDelayMs(remainingMs: number): number {
  return remainingMs % SECOND_MS || SECOND_MS;
}
