import { getGameWinner } from '../games';
import { getFouls, getScores, MAX_FOULS, MAX_SCORE, type Match } from '../match';
import { hasServe, recordRally } from '../serve';
import type { MatchUpdate } from '../snapshot';
import type { Side } from '../team';
import { endGame, hasGameJustEnded } from './endings';
import { appendEvent, patchMatch, patchSnapshot } from './transition';

/** Returns the part of `delta` that keeps the score within its range. */
export function clampPointDelta(match: Match, side: Side, delta: number): number {
  const score = getScores(match)[side];
  return Math.max(0, Math.min(score + delta, MAX_SCORE)) - score;
}

export function addPoints(
  update: MatchUpdate,
  side: Side,
  requestedDelta: number,
  nowMs: number,
): MatchUpdate | null {
  const { match, rallyWinners } = update.snapshot;
  const isAllowedStep = requestedDelta === -1 || match.rules.pointSteps.includes(requestedDelta);
  const delta = clampPointDelta(match, side, requestedDelta);
  if (hasGameJustEnded(update.snapshot, nowMs) || !isAllowedStep || delta === 0) {
    return null;
  }

  const scores = getScores(match);
  scores[side] += delta;
  let next = patchMatch(update, { homeScore: scores.home, awayScore: scores.away });
  if (hasServe(match.rules)) {
    next = patchSnapshot(next, { rallyWinners: recordRally(rallyWinners, side, delta) });
  }
  next = appendEvent(next, { type: 'point', team: side, delta }, nowMs);
  return getGameWinner(match, scores) ? endGame(next, nowMs) : next;
}

export function addFoul(
  update: MatchUpdate,
  side: Side,
  delta: number,
  nowMs: number,
): MatchUpdate | null {
  const fouls = getFouls(update.snapshot.match);
  fouls[side] += delta;
  if (fouls[side] < 0 || fouls[side] > MAX_FOULS) {
    return null;
  }
  const next = patchMatch(update, { homeFouls: fouls.home, awayFouls: fouls.away });
  return appendEvent(next, { type: 'foul', team: side, delta }, nowMs);
}
