import { getElapsedMs, getPeriodLengthMs, hasClock } from './clock';
import { areGamesComplete, getGameWinner, hasGames } from './games';
import { getScores, MAX_SCORE, type Match } from './match';
import type { Rules } from './rules';

export type RulesRefusal = 'changesFinishedPeriods' | 'endsMatch' | 'endsGame' | 'endsPeriod';

/** Returns `match` under `editedRules`. Its sport and its finished periods' lengths are kept. */
export function replaceRules(match: Match, editedRules: Rules): Match {
  const { rules, period, playOnTarget } = match;
  const playedPeriodSeconds = Array.from(
    { length: hasClock(rules) ? period - 1 : 0 },
    (_, index) => getPeriodLengthMs(rules, index + 1) / 1000,
  );
  const nextRules = { ...editedRules, key: rules.key, playedPeriodSeconds };
  // With another length, the time-up that led to playing on no longer stands.
  const keepsLength = getPeriodLengthMs(nextRules, period) === getPeriodLengthMs(rules, period);
  return {
    ...match,
    rules: nextRules,
    playOnTarget:
      playOnTarget !== null && hasGames(editedRules) && keepsLength
        ? Math.min(playOnTarget - rules.playOnPoints + editedRules.playOnPoints, MAX_SCORE)
        : null,
  };
}

/** Returns why `editedRules` cannot replace the match's rules now, or null if they can. */
export function getRulesRefusal(
  match: Match,
  editedRules: Rules,
  nowMs: number,
): RulesRefusal | null {
  const edited = replaceRules(match, editedRules);
  if (changesFinishedPeriods(match, editedRules)) {
    return 'changesFinishedPeriods';
  }
  if (removesCurrentPeriod(match, edited)) {
    return 'endsMatch';
  }
  if (getGameWinner(edited, getScores(match)) !== null) {
    return 'endsGame';
  }
  return exhaustsClock(match, edited, nowMs) ? 'endsPeriod' : null;
}

/** True if finished periods would become games or timed or regular periods, or cease to be. */
function changesFinishedPeriods({ rules, period }: Match, editedRules: Rules): boolean {
  const changesKind =
    hasGames(rules) !== hasGames(editedRules) || hasClock(rules) !== hasClock(editedRules);
  const renumbersOvertime = period > rules.periods && editedRules.periods !== rules.periods;
  return (period > 1 && changesKind) || renumbersOvertime;
}

function removesCurrentPeriod({ rules, period }: Match, edited: Match): boolean {
  if (hasGames(edited.rules)) {
    return areGamesComplete(edited);
  }
  return period > rules.periods
    ? edited.rules.overtimeSeconds === null
    : period > edited.rules.periods;
}

function exhaustsClock(match: Match, { rules, period }: Match, nowMs: number): boolean {
  const lengthMs = getPeriodLengthMs(rules, period);
  const changesClock =
    lengthMs !== getPeriodLengthMs(match.rules, period) ||
    rules.clockDirection !== match.rules.clockDirection;
  return hasClock(rules) && changesClock && getElapsedMs(match, nowMs) >= lengthMs;
}
