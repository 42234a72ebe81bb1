import { isTimeUp } from './clock';
import { getConventions } from './conventions';
import { getCountdownLengthMs, hasCountdown } from './countdown';
import { getGameTarget, hasGames, isDecidingGame } from './games';
import { getLeadingScore, isInPlay, type BreakKind, type Match } from './match';
import { getPeriodEnding } from './periods';
import type { Rules } from './rules';
import { hasServe } from './serve';

/** Something that the user may want to do now. No offer blocks a point. */
export type Offer =
  | { kind: 'endGame' }
  | { kind: 'playOnOrDraw' }
  | { kind: 'break'; breakKind: BreakKind; lengthMs: number }
  | { kind: 'swapSides' }
  | { kind: 'chooseServer' };

type DueOffers = Pick<Match, 'dueBreak' | 'isSwapDue'>;

/** Returns what becomes due when `period` ends and another follows. */
export function getOffersAfterPeriod(rules: Rules, period: number): DueOffers {
  const isHalfTime = !hasGames(rules) && period === rules.periods / 2;
  const isMidOvertime =
    period > rules.periods && (period - rules.periods) % rules.overtimePeriods !== 0;
  return {
    dueBreak: isHalfTime && hasCountdown(rules, 'halfTime') ? 'halfTime' : 'break',
    isSwapDue: hasGames(rules) || isHalfTime || isMidOvertime,
  };
}

function hasReachedMidpoint(match: Match): boolean {
  const target = getGameTarget(match);
  const { roundMidpoint } = getConventions(match.rules);
  const midpoint = target !== null && roundMidpoint ? roundMidpoint(target / 2) : Infinity;
  return getLeadingScore(match) >= midpoint;
}

function hasMidpointSwap(match: Match): boolean {
  return match.rules.periods === 1 || isDecidingGame(match);
}

/** Returns what is due after the score changed: nothing, unless the leader reached the midpoint. */
export function getOffersAfterScore(previous: Match, match: Match): DueOffers {
  const isReached = !hasReachedMidpoint(previous) && hasReachedMidpoint(match);
  return {
    dueBreak: isReached && hasCountdown(match.rules, 'interval') ? 'interval' : null,
    isSwapDue: isReached && hasMidpointSwap(match),
  };
}

/** Returns what the end of the period will make due, if its time is up and another follows. */
function getOffersAtTimeUp(match: Match): DueOffers | null {
  return isTimeUp(match) && getPeriodEnding(match) === 'nextPeriod'
    ? getOffersAfterPeriod(match.rules, match.period)
    : null;
}

export function getBreakDueAtTimeUp(match: Match): BreakKind | null {
  return getOffersAtTimeUp(match)?.dueBreak ?? null;
}

/**
 * Identifies the change of ends that a swap now would count as: N for the one before period N,
 * and N + 0.5 for the one at its midpoint.
 */
export function getSwapStage(match: Match): number {
  if (getOffersAtTimeUp(match)?.isSwapDue) {
    return match.period + 1;
  }
  return hasMidpointSwap(match) && hasReachedMidpoint(match) ? match.period + 0.5 : match.period;
}

function isSwapOffered(match: Match): boolean {
  const isDueAtTimeUp = getOffersAtTimeUp(match)?.isSwapDue === true && !match.clockRunning;
  return (match.isSwapDue || isDueAtTimeUp) && match.swappedStage !== getSwapStage(match);
}

/** Lists the offers that are due, most urgent first. */
export function listOffers(match: Match): Offer[] {
  if (!isInPlay(match)) {
    return [];
  }
  const offers: Offer[] = [];
  if (hasGames(match.rules) && isTimeUp(match) && match.playOnTarget === null) {
    offers.push({ kind: getPeriodEnding(match) === 'playOnOrDraw' ? 'playOnOrDraw' : 'endGame' });
  }
  const breakKind = getBreakDueAtTimeUp(match) ?? match.dueBreak;
  if (breakKind !== null && match.countdown === null) {
    offers.push({ kind: 'break', breakKind, lengthMs: getCountdownLengthMs(match, breakKind) });
  }
  if (isSwapOffered(match)) {
    offers.push({ kind: 'swapSides' });
  }
  if (hasServe(match.rules) && match.server === null) {
    offers.push({ kind: 'chooseServer' });
  }
  return offers;
}
