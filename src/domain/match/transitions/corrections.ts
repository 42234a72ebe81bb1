import { listCorrectableEntries, listEffectiveEntries, sumAmounts, type Entry } from '../entries';
import type { EventOfType, ScoreEvent } from '../event';
import { getFouls, getScores, MAX_FOULS, MAX_SCORE, type Match } from '../match';
import { deriveRallyWinners } from '../serve';
import type { MatchUpdate } from '../snapshot';
import { getOpponent, type SideCounts } from '../team';
import { applyScoreEffects } from './points';
import { appendEvent, patchMatch, patchSnapshot } from './transition';

type Correction = EventOfType<'correction'>['correction'];

/** `log` holds the events before those of `update`. */
export function rebuildRallyWinners(update: MatchUpdate, log: ScoreEvent[]): MatchUpdate {
  const { match } = update.snapshot;
  const entries = listEffectiveEntries(match.rules, [...log, ...update.events]);
  return patchSnapshot(update, { rallyWinners: deriveRallyWinners(match, entries) });
}

export function correctEntry(
  update: MatchUpdate,
  log: ScoreEvent[],
  { eventId, correction }: { eventId: string; correction: Correction },
  nowMs: number,
): MatchUpdate | null {
  const { snapshot } = update;
  const entry = listCorrectableEntries({ snapshot, events: log }).find(
    candidate => candidate.eventId === eventId,
  );
  const fields = entry && getCorrectedFields(snapshot.match, log, entry, correction);
  if (!fields) {
    return null;
  }
  const next = appendEvent(
    patchMatch(update, fields),
    {
      type: 'correction',
      correction,
      entryType: entry.type,
      correctedEventId: eventId,
      team: entry.side,
      delta: -entry.amount,
      period: entry.period,
      clockMs: entry.clockMs,
    },
    nowMs,
  );
  return applyScoreEffects(snapshot.match, rebuildRallyWinners(next, log), nowMs);
}

/** Returns null if a count would leave its range. */
function getCorrectedFields(
  match: Match,
  log: ScoreEvent[],
  entry: Entry,
  correction: Correction,
): Partial<Match> | null {
  if (entry.type === 'point') {
    const scores = correctCounts(getScores(match), entry, correction, MAX_SCORE);
    return scores && { homeScore: scores.home, awayScore: scores.away };
  }
  if (!isInFoulCount(match, log, entry)) {
    return {};
  }
  const fouls = correctCounts(getFouls(match), entry, correction, MAX_FOULS);
  return fouls && { homeFouls: fouls.home, awayFouls: fouls.away };
}

function correctCounts(
  counts: SideCounts,
  { side, amount }: Entry,
  correction: Correction,
  maxCount: number,
): SideCounts | null {
  const opponent = getOpponent(side);
  const corrected = { ...counts };
  corrected[side] -= amount;
  corrected[opponent] += correction === 'transfer' ? amount : 0;
  return corrected[side] >= 0 && corrected[opponent] <= maxCount ? corrected : null;
}

/** A count of N is that side's latest N fouls. Earlier ones precede a reset. */
function isInFoulCount(match: Match, log: ScoreEvent[], { eventId, side }: Entry): boolean {
  const fouls = listEffectiveEntries(match.rules, log).filter(
    entry => entry.type === 'foul' && entry.side === side,
  );
  const index = fouls.findIndex(entry => entry.eventId === eventId);
  return sumAmounts(fouls.slice(index)) <= getFouls(match)[side];
}
