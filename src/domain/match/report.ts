import type { ScoreEvent } from './event';
import { hasGames } from './games';
import type { Match } from './match';
import { formatScore, listGameScores } from './outcome';
import type { SideCounts } from './team';

export interface TimelineEntry {
  event: ScoreEvent;
  isUndone: boolean;
}

export interface PeriodTotals {
  period: number;
  scores: SideCounts;
  fouls: SideCounts;
}

export interface LeadSample {
  period: number;
  /** Home's score minus Away's. */
  lead: number;
}

/** What Match Summary and the exports show. Totals and samples exclude undone events. */
export interface MatchReport {
  match: Match;
  timeline: TimelineEntry[];
  periods: PeriodTotals[];
  /** One sample for each change of score. */
  leadSamples: LeadSample[];
  /** The number of events that were missing or corrupt in storage. */
  missingEventCount: number;
}

export function buildMatchReport(
  match: Match,
  events: ScoreEvent[],
  expectedEventCount: number = events.length,
): MatchReport {
  const undoneIds = new Set(
    events.flatMap(event => (event.type === 'undo' ? event.undoneEventIds : [])),
  );
  const validEvents = events.filter(event => !undoneIds.has(event.id));
  const points = validEvents.filter(event => event.type === 'point');
  const fouls = validEvents.filter(event => event.type === 'foul');

  const periodScores = hasGames(match.rules)
    ? listGameScores(match)
    : countByPeriod(points, match.period);
  const periodFouls = countByPeriod(fouls, match.period);
  const periods = periodFouls.map((counts, index) => ({
    period: index + 1,
    scores: periodScores[index] ?? { home: 0, away: 0 },
    fouls: counts,
  }));

  return {
    match,
    timeline: events.map(event => ({ event, isUndone: undoneIds.has(event.id) })),
    // A game that opened automatically and was never played is not part of the record.
    periods: periods.filter(
      (totals, index) =>
        index === 0 || index < periodScores.length || totals.fouls.home + totals.fouls.away > 0,
    ),
    leadSamples: points.map(event => ({
      period: event.period,
      lead: event.homeScore - event.awayScore,
    })),
    missingEventCount: expectedEventCount - events.length,
  };
}

function isRoutine(event: ScoreEvent): boolean {
  return event.type === 'clock' && (event.clockAction === 'start' || event.clockAction === 'pause');
}

/** Omits the clock's starts and stops, and any undo of them, which would swamp the rest. */
export function listNotableEntries({ timeline }: MatchReport): TimelineEntry[] {
  const routineIds = new Set(timeline.flatMap(({ event }) => (isRoutine(event) ? event.id : [])));
  return timeline.filter(({ event }) => {
    const eventIds = event.type === 'undo' ? event.undoneEventIds : [event.id];
    return eventIds.some(id => !routineIds.has(id));
  });
}

/** Returns the score after a point that still counts, and null for any other entry. */
export function formatRunningScore({ event, isUndone }: TimelineEntry): string | null {
  return event.type === 'point' && !isUndone
    ? formatScore({ home: event.homeScore, away: event.awayScore })
    : null;
}

export function sumPeriods(periods: PeriodTotals[], field: 'scores' | 'fouls'): SideCounts {
  return {
    home: periods.reduce((sum, totals) => sum + totals[field].home, 0),
    away: periods.reduce((sum, totals) => sum + totals[field].away, 0),
  };
}

/** A -1 in a period where the team has nothing yet corrects the latest period where it has. */
function countByPeriod(events: ScoreEvent[], periodCount: number): SideCounts[] {
  const totals = Array.from({ length: periodCount }, () => ({ home: 0, away: 0 }));
  for (const { team, delta, period } of events) {
    if (team === null) {
      continue;
    }
    const counts = totals.findLast(
      (candidate, index) => index < period && candidate[team] + delta >= 0,
    );
    if (counts) {
      counts[team] += delta;
    }
  }
  return totals;
}
