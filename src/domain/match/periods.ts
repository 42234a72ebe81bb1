import { isTimeUp } from './clock';
import { hasGames } from './games';
import type { Match } from './match';
import { MAX_PERIOD, type Rules } from './rules';

/** What ending the current period leads to. */
export type PeriodEnding =
  'endGame' | 'playOnOrDraw' | 'nextPeriod' | 'overtimeOrDraw' | 'endMatch';

export function getPeriodEnding(match: Match): PeriodEnding {
  const { rules, period } = match;
  const isLevel = match.homeScore === match.awayScore;
  if (match.penalties !== null) {
    return 'endMatch';
  }
  if (hasGames(rules)) {
    return isLevel && isTimeUp(match) && match.playOnTarget === null ? 'playOnOrDraw' : 'endGame';
  }
  const overtimePeriodCount = period - rules.periods;
  if (overtimePeriodCount < 0 || overtimePeriodCount % rules.overtimePeriods !== 0) {
    return 'nextPeriod';
  }
  const isOvertimeAllowed =
    rules.overtimeSeconds !== null &&
    (overtimePeriodCount === 0 || rules.overtimeRepeats) &&
    period + rules.overtimePeriods <= MAX_PERIOD;
  return isOvertimeAllowed && isLevel ? 'overtimeOrDraw' : 'endMatch';
}

export interface PeriodName {
  kind: 'quarter' | 'half' | 'period' | 'overtime' | 'extraTime' | Rules['gameName'];
  /** Counts from 1 within its kind. */
  number: number;
}

export function getPeriodName(rules: Rules, period: number): PeriodName {
  if (hasGames(rules)) {
    return { kind: rules.gameName, number: period };
  }
  if (period > rules.periods) {
    const kind = rules.overtimeRepeats ? 'overtime' : 'extraTime';
    return { kind, number: period - rules.periods };
  }
  if (rules.periods === 4) {
    return { kind: 'quarter', number: period };
  }
  return { kind: rules.periods === 2 ? 'half' : 'period', number: period };
}
