import { getGameWinner, hasGames } from '../games';
import { getFouls, getLeadingScore, getScores, MAX_FOULS, MAX_SCORE, type Match } from '../match';
import { getOffersAfterScore } from '../offers';
import { hasServe, recordRally } from '../serve';
import type { MatchUpdate } from '../snapshot';
import type { Side, SideCounts } from '../team';
import { endGame } from './endings';
import { appendEvent, patchMatch, patchSnapshot } from './transition';

/** Returns the part of `delta` that keeps the score, or the shoot-out's, within its range. */
export function clampPointDelta(match: Match, side: Side, delta: number): number {
  const score = (match.penalties ?? getScores(match))[side];
  return Math.max(0, Math.min(score + delta, MAX_SCORE)) - score;
}

export function addPoints(
  update: MatchUpdate,
  side: Side,
  requestedDelta: number,
  nowMs: number,
): MatchUpdate | null {
  const { match, rallyWinners } = update.snapshot;
  const delta = clampPointDelta(match, side, requestedDelta);
  if (delta !== 0 && match.penalties !== null) {
    return addPenalty(update, match.penalties, side, Math.sign(delta), nowMs);
  }
  const isAllowedStep = requestedDelta === -1 || match.rules.pointSteps.includes(requestedDelta);
  if (!isAllowedStep || delta === 0) {
    return null;
  }

  const scores = getScores(match);
  scores[side] += delta;
  let next = patchMatch(update, { homeScore: scores.home, awayScore: scores.away });
  if (hasServe(match.rules)) {
    next = patchSnapshot(next, { rallyWinners: recordRally(rallyWinners, side, delta) });
  }
  next = appendEvent(next, { type: 'point', team: side, delta }, nowMs);
  return applyScoreEffects(match, delta > 0 ? resumePlay(next) : next, nowMs);
}

function addPenalty(
  update: MatchUpdate,
  previousPenalties: SideCounts,
  side: Side,
  delta: number,
  nowMs: number,
): MatchUpdate {
  const penalties = { ...previousPenalties, [side]: previousPenalties[side] + delta };
  const next = patchMatch(update, { penalties });
  return appendEvent(next, { type: 'penalty', team: side, delta, penalties }, nowMs);
}

/** In a timed match a point may be entered late, so it leaves a time-out or a break running. */
function resumePlay(update: MatchUpdate): MatchUpdate {
  const { rules, countdown } = update.snapshot.match;
  return patchMatch(update, {
    countdown: hasGames(rules) || countdown?.kind === 'warmUp' ? null : countdown,
    dueBreak: null,
    isSwapDue: false,
  });
}

/** Ends the open game if its new score wins it, and otherwise updates the midpoint's offers. */
export function applyScoreEffects(
  previous: Match,
  update: MatchUpdate,
  nowMs: number,
): MatchUpdate {
  const { match } = update.snapshot;
  if (getGameWinner(match, getScores(match)) !== null) {
    return endGame(update, nowMs);
  }
  return hasGames(match.rules) && getLeadingScore(match) !== getLeadingScore(previous)
    ? patchMatch(update, getOffersAfterScore(previous, match))
    : update;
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
