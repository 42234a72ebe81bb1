import { stringify } from 'safe-stable-stringify';

import { getElapsedMs, getPeriodLengthMs, hasClock, RESET_CLOCK, setElapsedMs } from '../clock';
import type { ScoreEvent } from '../event';
import type { Match } from '../match';
import { getRulesRefusal, replaceRules } from '../ruleEdits';
import type { Rules } from '../rules';
import { hasServe } from '../serve';
import type { MatchUpdate } from '../snapshot';
import { rebuildRallyWinners } from './corrections';
import { appendEvent, patchMatch } from './transition';

/** The time elapsed in the period is kept, so a count-down's reading moves with its length. */
export function editRules(
  update: MatchUpdate,
  log: ScoreEvent[],
  rules: Rules,
  nowMs: number,
): MatchUpdate | null {
  const { match } = update.snapshot;
  let edited = replaceRules(match, rules);
  const isUnchanged = stringify(edited.rules) === stringify(replaceRules(match, match.rules).rules);
  if (isUnchanged || getRulesRefusal(match, rules, nowMs) !== null) {
    return null;
  }
  const { period } = match;
  if (!hasClock(rules)) {
    edited = { ...edited, ...RESET_CLOCK };
  } else if (getPeriodLengthMs(edited.rules, period) !== getPeriodLengthMs(match.rules, period)) {
    edited = setElapsedMs(edited, getElapsedMs(match, nowMs), nowMs);
    edited = correctPreviousPeriodLength(edited, log);
  }
  const next = appendEvent(patchMatch(update, edited), { type: 'rules' }, nowMs);
  return hasServe(rules) === hasServe(match.rules) ? next : rebuildRallyWinners(next, log);
}

/** A first half that was ended at 26:10 was one of 25 minutes, so the second reads from 25:00. */
function correctPreviousPeriodLength(match: Match, log: ScoreEvent[]): Match {
  const { rules } = match;
  const previousPeriod = match.period - 1;
  const endEvent = log.findLast(
    ({ type, period }) => type === 'period' && period === previousPeriod,
  );
  const shorterRules = { ...rules, playedPeriodSeconds: rules.playedPeriodSeconds.slice(0, -1) };
  const wasPlayedToNewLength =
    rules.clockDirection === 'up' &&
    endEvent !== undefined &&
    endEvent.clockMs >= getPeriodLengthMs(shorterRules, previousPeriod) &&
    endEvent.clockMs < getPeriodLengthMs(rules, previousPeriod);
  return wasPlayedToNewLength ? { ...match, rules: shorterRules } : match;
}
