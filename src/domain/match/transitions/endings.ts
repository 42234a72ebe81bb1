import { RESET_CLOCK, stopClock } from '../clock';
import { areFoulsResetAtStartOf } from '../fouls';
import { countGamesWon, getGamesToWin } from '../games';
import { getScores } from '../match';
import { getMatchLeader } from '../outcome';
import { getPeriodEnding } from '../periods';
import type { MatchSnapshot, MatchUpdate } from '../snapshot';
import { getLeader } from '../team';
import { appendEvent, patchMatch, patchSnapshot } from './transition';

/** Scoring is ignored for this long after a game ends, so a double tap cannot affect the next. */
export const GAME_END_LOCKOUT_MS = 400;

export function hasGameJustEnded({ gameEndedAt }: MatchSnapshot, nowMs: number): boolean {
  return gameEndedAt !== null && Math.abs(nowMs - gameEndedAt) < GAME_END_LOCKOUT_MS;
}

export function endMatch(update: MatchUpdate, nowMs: number): MatchUpdate {
  const { match } = update.snapshot;
  const winner = getMatchLeader(match);
  const next = patchMatch(update, {
    ...stopClock(match, nowMs),
    state: 'finished',
    winner: winner ?? 'draw',
    finishedAt: new Date(nowMs).toISOString(),
  });
  return appendEvent(next, { type: 'end', team: winner }, nowMs);
}

/** Gives the open game to its leader, or to nobody when level. */
export function endGame(update: MatchUpdate, nowMs: number): MatchUpdate {
  const { match } = update.snapshot;
  const scores = getScores(match);
  const winner = getLeader(scores);
  let next = appendEvent(update, { type: 'period', team: winner, delta: winner ? 1 : 0 }, nowMs);
  next = patchMatch(next, { games: [...match.games, scores] });
  next = patchSnapshot(next, { gameEndedAt: nowMs, rallyWinners: '' });

  const gamesWon = countGamesWon(next.snapshot.match);
  const hasMajority = Math.max(gamesWon.home, gamesWon.away) >= getGamesToWin(match.rules);
  if (hasMajority || match.period >= match.rules.periods) {
    return endMatch(next, nowMs);
  }
  return startNextPeriod(patchMatch(next, { homeScore: 0, awayScore: 0 }));
}

/** Never ends a timed match: that takes an explicit `endMatch`. */
export function endPeriod(update: MatchUpdate, nowMs: number): MatchUpdate | null {
  switch (getPeriodEnding(update.snapshot.match)) {
    case 'endGame':
      return hasGameJustEnded(update.snapshot, nowMs) ? null : endGame(update, nowMs);
    case 'nextPeriod':
    case 'overtimeOrDraw':
      return startNextPeriod(appendEvent(update, { type: 'period' }, nowMs));
    case 'endMatch':
      return null;
  }
}

function startNextPeriod(update: MatchUpdate): MatchUpdate {
  const { rules, period } = update.snapshot.match;
  const next = patchMatch(update, { ...RESET_CLOCK, period: period + 1 });
  return areFoulsResetAtStartOf(rules, period + 1)
    ? patchMatch(next, { homeFouls: 0, awayFouls: 0 })
    : next;
}
