import { hasGames } from './games';
import { getFouls, type Match } from './match';
import type { Rules } from './rules';
import type { Side } from './team';

export function hasReachedFoulLimit(match: Match, side: Side): boolean {
  const { foulLimit } = match.rules;
  return foulLimit !== null && getFouls(match)[side] >= foulLimit;
}

/** Games to a target rarely have fouls, so their boards show none until there is one or a limit. */
export function areFoulsShown(match: Match): boolean {
  const { rules, homeFouls, awayFouls } = match;
  return !hasGames(rules) || rules.foulLimit !== null || homeFouls + awayFouls > 0;
}

export function areFoulsResetAtStartOf(rules: Rules, period: number): boolean {
  return (
    rules.foulReset === 'everyPeriod' ||
    (rules.foulReset === 'regulationPeriods' && period <= rules.periods)
  );
}

/** Returns the earliest period whose fouls still count in `period`. */
export function getFoulCountStart(rules: Rules, period: number): number {
  return period === 1 || areFoulsResetAtStartOf(rules, period)
    ? period
    : getFoulCountStart(rules, period - 1);
}
