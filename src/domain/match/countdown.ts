import { getConventions } from './conventions';
import { getLeadingScore, isInPlay, type Countdown, type CountdownKind, type Match } from './match';
import type { Rules } from './rules';
import type { Side } from './team';
import { SPORT_TEMPLATES } from './templates';
import { getTimerElapsedMs } from './timer';

export function hasCountdown(rules: Rules, kind: CountdownKind): boolean {
  return kind in getConventions(rules).countdownSeconds;
}

export function hasTimeouts(rules: Rules): boolean {
  return hasCountdown(rules, 'timeout');
}

/** A match of the sport's full length keeps its breaks: a 15:00 half-time in 4 × 10:00. */
function getMaxBreakSeconds({ key, periods, periodSeconds }: Rules): number {
  if (periodSeconds === null) {
    return Infinity;
  }
  const template = SPORT_TEMPLATES[key];
  const isFullLength =
    periods >= template.periods && periodSeconds >= (template.periodSeconds ?? Infinity);
  return isFullLength ? Infinity : periodSeconds;
}

/** Returns 0 if the sport has no countdown of this kind. */
export function getCountdownLengthMs(match: Match, kind: CountdownKind): number {
  const sportSeconds = getConventions(match.rules).countdownSeconds[kind] ?? 0;
  const isBreak = kind !== 'timeout' && kind !== 'warmUp';
  const seconds = isBreak ? Math.min(sportSeconds, getMaxBreakSeconds(match.rules)) : sportSeconds;
  return match.countdownLengthsMs[kind] ?? seconds * 1000;
}

export function getCountdownRemainingMs(countdown: Countdown, nowMs: number): number {
  return Math.max(0, countdown.lengthMs - getTimerElapsedMs(countdown, nowMs));
}

/** False during that side's own time-out, so that a second tap does not count another. */
export function canStartTimeout(match: Match, side: Side): boolean {
  return isInPlay(match) && hasTimeouts(match.rules) && match.countdown?.side !== side;
}

export function canStartWarmUp(match: Match): boolean {
  const hasStarted =
    match.period > 1 || getLeadingScore(match) > 0 || match.clockRunning || match.clockMs > 0;
  return isInPlay(match) && !hasStarted && match.countdown === null;
}

export function areTimeoutsResetAtStartOf(rules: Rules, period: number): boolean {
  const { timeoutScope } = getConventions(rules);
  const startsHalf = period === Math.ceil(rules.periods / 2) + 1 || period > rules.periods;
  return timeoutScope === 'period' || (timeoutScope === 'half' && startsHalf);
}
