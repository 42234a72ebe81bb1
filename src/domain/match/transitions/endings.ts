import { isTimeUp, RESET_CLOCK, stopClock } from '../clock';
import { areTimeoutsResetAtStartOf } from '../countdown';
import { createSnapshot } from '../createSnapshot';
import { areFoulsResetAtStartOf } from '../fouls';
import { areGamesComplete, hasGames } from '../games';
import { getScores, isInPlay, MAX_SCORE, type DeclaredEnding, type Match } from '../match';
import { getOffersAfterPeriod } from '../offers';
import { getMatchLeader } from '../outcome';
import { canEndMatch, canStartPenalties } from '../penalties';
import { getPeriodEnding } from '../periods';
import type { MatchUpdate } from '../snapshot';
import { getLeader, type Side } from '../team';
import { appendEvent, formatLogTime, patchMatch, patchSnapshot } from './transition';

function finishMatch(update: MatchUpdate, nowMs: number): MatchUpdate {
  return patchMatch(update, {
    ...stopClock(update.snapshot.match, nowMs),
    countdown: null,
    state: 'finished',
    finishedAt: formatLogTime(update.snapshot, nowMs),
  });
}

function finishOnScore(update: MatchUpdate, nowMs: number): MatchUpdate {
  const winner = getMatchLeader(update.snapshot.match);
  const next = patchMatch(finishMatch(update, nowMs), { winner: winner ?? 'draw' });
  return appendEvent(next, { type: 'end', team: winner }, nowMs);
}

export function declareEnding(
  update: MatchUpdate,
  ending: DeclaredEnding,
  winner: Side | null,
  nowMs: number,
): MatchUpdate {
  const next = patchMatch(finishMatch(update, nowMs), { winner, ending });
  return appendEvent(next, { type: 'end', team: winner, ending }, nowMs);
}

/** A last game whose time is up counts as played. Any other open game stays unfinished. */
export function endMatch(update: MatchUpdate, nowMs: number): MatchUpdate | null {
  const { match } = update.snapshot;
  const { rules, games } = match;
  if (!canEndMatch(match)) {
    return null;
  }
  const isLastGame =
    hasGames(rules) && areGamesComplete({ rules, games: [...games, getScores(match)] });
  return isInPlay(match) && isLastGame && isTimeUp(match)
    ? endGame(update, nowMs)
    : finishOnScore(update, nowMs);
}

/** Returns the result that End match would give. Its times are not meaningful. */
export function previewEndMatch(match: Match): Match {
  const snapshot = { ...createSnapshot(match, match.id, 0), match };
  return endMatch({ snapshot, events: [] }, 0)?.snapshot.match ?? match;
}

export function startPenalties(update: MatchUpdate, nowMs: number): MatchUpdate | null {
  const { match } = update.snapshot;
  if (!canStartPenalties(match)) {
    return null;
  }
  const fields = { ...stopClock(match, nowMs), countdown: null, penalties: { home: 0, away: 0 } };
  return appendEvent(patchMatch(update, fields), { type: 'shootOut' }, nowMs);
}

export function playOn(update: MatchUpdate, nowMs: number): MatchUpdate | null {
  const { match } = update.snapshot;
  if (getPeriodEnding(match) !== 'playOnOrDraw') {
    return null;
  }
  const playOnTarget = Math.min(match.homeScore + match.rules.playOnPoints, MAX_SCORE);
  return appendEvent(patchMatch(update, { playOnTarget }), { type: 'playOn' }, nowMs);
}

/** Gives the open game to its leader, or to nobody when level. */
export function endGame(update: MatchUpdate, nowMs: number): MatchUpdate {
  const { match } = update.snapshot;
  const scores = getScores(match);
  const winner = getLeader(scores);
  let next = appendEvent(update, { type: 'period', team: winner, delta: winner ? 1 : 0 }, nowMs);
  next = patchMatch(next, { games: [...match.games, scores] });
  next = patchSnapshot(next, { rallyWinners: '' });
  return areGamesComplete(next.snapshot.match)
    ? finishOnScore(next, nowMs)
    : startNextPeriod(patchMatch(next, { homeScore: 0, awayScore: 0, playOnTarget: null }));
}

/** Never ends a timed match: that takes an explicit `endMatch`. */
export function endPeriod(update: MatchUpdate, nowMs: number): MatchUpdate | null {
  switch (getPeriodEnding(update.snapshot.match)) {
    case 'endGame':
    case 'playOnOrDraw':
      return endGame(update, nowMs);
    case 'nextPeriod':
    case 'overtimeOrDraw':
      return startNextPeriod(appendEvent(update, { type: 'period' }, nowMs));
    case 'endMatch':
      return null;
  }
}

function startNextPeriod(update: MatchUpdate): MatchUpdate {
  const { rules, period: endedPeriod } = update.snapshot.match;
  const period = endedPeriod + 1;
  return patchMatch(update, {
    period,
    countdown: null,
    ...RESET_CLOCK,
    ...getOffersAfterPeriod(rules, endedPeriod),
    ...(areFoulsResetAtStartOf(rules, period) && { homeFouls: 0, awayFouls: 0 }),
    ...(areTimeoutsResetAtStartOf(rules, period) && { timeouts: { home: 0, away: 0 } }),
  });
}
