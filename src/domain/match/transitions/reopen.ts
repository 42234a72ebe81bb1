import type { ScoreEvent } from '../event';
import { getGameWinner } from '../games';
import { getScores } from '../match';
import type { MatchUpdate } from '../snapshot';
import { rebuildRallyWinners } from './corrections';
import { appendEvent, patchMatch } from './transition';
import { clearResult, undoLastStep } from './undo';

export function reopenMatch(
  update: MatchUpdate,
  log: ScoreEvent[],
  nowMs: number,
): MatchUpdate | null {
  const { match } = update.snapshot;
  if (match.state !== 'finished') {
    return null;
  }
  const next = undoLastStep(update, nowMs) ?? reopenFromLog(update, log, nowMs);
  return patchMatch(next, { clockMs: match.clockMs, clockRunning: false, clockStartedAt: null });
}

/** For a match whose undo steps were lost to damage or dropped at a handover. */
function reopenFromLog(update: MatchUpdate, log: ScoreEvent[], nowMs: number): MatchUpdate {
  const { match } = update.snapshot;
  const undoneEventIds = log
    .filter(({ type, period }) => type === 'end' || (type === 'period' && period === match.period))
    .map(event => event.id);
  const reopened = patchMatch(update, clearResult(match));
  const next = appendEvent(reopened, { type: 'undo', undoneEventIds }, nowMs);
  return rebuildRallyWinners(removeWinningPoints(next, nowMs), log);
}

/** Subtracts from the leader until the score no longer wins the open game. */
function removeWinningPoints(update: MatchUpdate, nowMs: number): MatchUpdate {
  const { match } = update.snapshot;
  const scores = getScores(match);
  const winner = getGameWinner(match, scores);
  if (winner === null) {
    return update;
  }
  scores[winner] -= 1;
  const next = patchMatch(update, { homeScore: scores.home, awayScore: scores.away });
  return removeWinningPoints(
    appendEvent(next, { type: 'point', team: winner, delta: -1 }, nowMs),
    nowMs,
  );
}
