import { getGameWinner } from '../games';
import { getFouls, getScores, MAX_FOULS, MAX_SCORE, type Match } from '../match';
import { hasServe, recordRally } from '../serve';
import type { SessionUpdate } from '../session';
import type { Side } from '../team';
import { endGame, hasGameJustEnded } from './endings';
import { appendEvent, patchMatch, patchSession } from './transition';

/** Returns the part of `delta` that keeps the score within its range. */
export function clampPointDelta(match: Match, side: Side, delta: number): number {
  const score = getScores(match)[side];
  return Math.max(0, Math.min(score + delta, MAX_SCORE)) - score;
}

export function addPoints(
  update: SessionUpdate,
  side: Side,
  requestedDelta: number,
  nowMs: number,
): SessionUpdate | null {
  const { match, rallyWinners } = update.session;
  const isAllowedStep = requestedDelta === -1 || match.rules.pointSteps.includes(requestedDelta);
  const delta = clampPointDelta(match, side, requestedDelta);
  if (hasGameJustEnded(update.session, nowMs) || !isAllowedStep || delta === 0) {
    return null;
  }

  const scores = getScores(match);
  scores[side] += delta;
  let next = patchMatch(update, { homeScore: scores.home, awayScore: scores.away });
  if (hasServe(match.rules)) {
    next = patchSession(next, { rallyWinners: recordRally(rallyWinners, side, delta) });
  }
  next = appendEvent(next, { type: 'point', team: side, delta }, nowMs);
  return getGameWinner(match, scores) ? endGame(next, nowMs) : next;
}

export function addFoul(
  update: SessionUpdate,
  side: Side,
  delta: number,
  nowMs: number,
): SessionUpdate | null {
  const fouls = getFouls(update.session.match);
  fouls[side] += delta;
  if (fouls[side] < 0 || fouls[side] > MAX_FOULS) {
    return null;
  }
  const next = patchMatch(update, { homeFouls: fouls.home, awayFouls: fouls.away });
  return appendEvent(next, { type: 'foul', team: side, delta }, nowMs);
}
