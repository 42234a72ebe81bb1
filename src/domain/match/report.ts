import { collectUndoneIds, listEffectiveEntries, type Entry } from './entries';
import type { ScoreEvent } from './event';
import { hasGames } from './games';
import type { Match } from './match';
import { formatScore, getResultScore, hasResultScore, listGameScores } from './outcome';
import type { Rules } from './rules';
import type { SideCounts } from './team';

export interface TimelineEntry {
  event: ScoreEvent;
  isUndone: boolean;
  /** True if a correction removed it or gave it to the other team. */
  isCorrected: boolean;
  /** True from the start of a shoot-out, which has no period or clock of its own. */
  isInShootOut: boolean;
}

export interface PeriodTotals {
  period: number;
  scores: SideCounts;
  fouls: SideCounts;
}

interface LeadSample {
  period: number;
  /** Home's score minus Away's. */
  lead: number;
}

/** What Match Summary and the exports show. Only `timeline` holds what was later taken back. */
export interface MatchReport {
  match: Match;
  timeline: TimelineEntry[];
  points: Entry[];
  fouls: Entry[];
  /** Empty for a walkover. */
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
  const entries = listEffectiveEntries(match.rules, events);
  const points = entries.filter(entry => entry.type === 'point');
  const fouls = entries.filter(entry => entry.type === 'foul');
  return {
    match,
    timeline: buildTimeline(events),
    points,
    fouls,
    periods: hasResultScore(match) ? listPeriodTotals(match, points, fouls) : [],
    leadSamples: hasResultScore(match) ? listLeadSamples(match.rules, points) : [],
    missingEventCount: expectedEventCount - events.length,
  };
}

function buildTimeline(events: ScoreEvent[]): TimelineEntry[] {
  const undoneIds = collectUndoneIds(events);
  const correctedIds = new Set(
    events.flatMap(event =>
      event.type === 'correction' && !undoneIds.has(event.id) ? event.correctedEventId : [],
    ),
  );
  let shootOutId: string | null = null;
  return events.map(event => {
    if (event.type === 'shootOut') {
      shootOutId = event.id;
    } else if (event.type === 'undo' && event.undoneEventIds.some(id => id === shootOutId)) {
      shootOutId = null;
    }
    return {
      event,
      isUndone: undoneIds.has(event.id),
      isCorrected: correctedIds.has(event.id),
      isInShootOut: shootOutId !== null,
    };
  });
}

function countByPeriod(entries: Entry[], periodCount: number): SideCounts[] {
  const totals = Array.from({ length: periodCount }, () => ({ home: 0, away: 0 }));
  for (const { side, amount, period } of entries) {
    const counts = totals[period - 1];
    if (counts) {
      counts[side] += amount;
    }
  }
  return totals;
}

function listPeriodTotals(match: Match, points: Entry[], fouls: Entry[]): PeriodTotals[] {
  const periodScores = hasGames(match.rules)
    ? listGameScores(match)
    : countByPeriod(points, match.period);
  const periods = countByPeriod(fouls, match.period).map((counts, index) => ({
    period: index + 1,
    scores: periodScores[index] ?? { home: 0, away: 0 },
    fouls: counts,
  }));
  // A game that opened automatically and was never played is not part of the record.
  return periods.filter(
    (totals, index) =>
      index === 0 || index < periodScores.length || totals.fouls.home + totals.fouls.away > 0,
  );
}

function listLeadSamples(rules: Rules, points: Entry[]): LeadSample[] {
  let lead = 0;
  return points.flatMap(({ side, amount, period, eventId }, index) => {
    const startsGame = hasGames(rules) && period !== points[index - 1]?.period;
    lead = (startsGame ? 0 : lead) + (side === 'home' ? amount : -amount);
    // A handover's correction adds to both sides at once, so only its outcome is a lead.
    return points[index + 1]?.eventId === eventId ? [] : { period, lead };
  });
}

function isClockStartOrStop(event: ScoreEvent): boolean {
  return event.type === 'clock' && (event.clockAction === 'start' || event.clockAction === 'pause');
}

/** Omits the clock's starts and stops, and any undo of them, which would swamp the rest. */
export function listNotableEntries({ timeline }: MatchReport): TimelineEntry[] {
  const omittedIds = new Set(
    timeline.flatMap(({ event }) => (isClockStartOrStop(event) ? event.id : [])),
  );
  return timeline.filter(({ event }) => {
    const eventIds = event.type === 'undo' ? event.undoneEventIds : [event.id];
    return eventIds.some(id => !omittedIds.has(id));
  });
}

/** Returns why the entry no longer counts, if it does not. */
export function getCancellation(entry: TimelineEntry): 'undone' | 'corrected' | null {
  if (entry.isUndone) {
    return 'undone';
  }
  return entry.isCorrected ? 'corrected' : null;
}

/** Returns the board's score after an entry that changed it and still counts, else null. */
export function formatRunningScore(entry: TimelineEntry): string | null {
  const { event } = entry;
  const type = event.type === 'correction' ? event.entryType : event.type;
  return type === 'point' && getCancellation(entry) === null
    ? formatScore({ home: event.homeScore, away: event.awayScore })
    : null;
}

/** Returns what stands between the two teams: the result's score, or a dash for a walkover. */
export function formatResultScore(match: Match): string {
  return hasResultScore(match) ? formatScore(getResultScore(match)) : '–';
}

export function sumPeriods(periods: PeriodTotals[], field: 'scores' | 'fouls'): SideCounts {
  return {
    home: periods.reduce((sum, totals) => sum + totals[field].home, 0),
    away: periods.reduce((sum, totals) => sum + totals[field].away, 0),
  };
}
