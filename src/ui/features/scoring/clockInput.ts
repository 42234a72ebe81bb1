import { getReadingRangeMs } from '@domain/match/clock';
import type { Match } from '@domain/match/match';
import { parseDecimal, parseWholeNumber } from '@domain/text/numbers';

export interface ClockInput {
  minutes: string;
  seconds: string;
}

export type ClockInputError =
  | 'invalidMinutes'
  | 'invalidSeconds'
  | 'tooManySeconds'
  | 'outOfRange'
  | 'beforePeriod'
  | 'aboveMaximum';

/** Parses the Set clock fields. An empty field is 0, and 90 seconds alone is 1:30. */
export function parseClockInput(
  match: Match,
  input: ClockInput,
): { readingMs: number } | { error: ClockInputError } {
  const minutes = parseWholeNumber(input.minutes.trim() || '0');
  const seconds = parseDecimal(input.seconds.trim() || '0');
  if (minutes === null) {
    return { error: 'invalidMinutes' };
  }
  if (seconds === null) {
    return { error: 'invalidSeconds' };
  }
  if (minutes > 0 && seconds >= 60) {
    return { error: 'tooManySeconds' };
  }
  const readingMs = minutes * 60_000 + Math.round(seconds * 1000);
  const { min, max } = getReadingRangeMs(match);
  if (readingMs >= min && readingMs <= max) {
    return { readingMs };
  }
  if (match.rules.clockDirection === 'down') {
    return { error: 'outOfRange' };
  }
  // A count-up clock's maximum is a technical limit, which would mean nothing to the user.
  return { error: readingMs < min ? 'beforePeriod' : 'aboveMaximum' };
}
