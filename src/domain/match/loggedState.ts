import { listEffectiveEntries, listEffectiveEvents, sumAmounts } from './entries';
import type { ScoreEvent } from './event';
import { getFoulCountStart } from './fouls';
import { hasGames } from './games';
import type { Match } from './match';
import type { Rules } from './rules';
import type { Side, SideCounts } from './team';

// Derives parts of a match from its log alone. `events` must have no gap.

/** Returns the period, and the time elapsed in it, after the last event. */
export function getLoggedTime(events: ScoreEvent[]): Pick<Match, 'period' | 'clockMs'> {
  // A correction carries the time of the entry that it corrects.
  const event = events.findLast(({ type }) => type !== 'correction');
  return event?.type === 'period'
    ? { period: event.period + 1, clockMs: 0 }
    : { period: event?.period ?? 1, clockMs: event?.clockMs ?? 0 };
}

export function getLoggedScores(rules: Rules, events: ScoreEvent[]): SideCounts {
  const event = events.at(-1);
  return event === undefined || (event.type === 'period' && hasGames(rules))
    ? { home: 0, away: 0 }
    : { home: event.homeScore, away: event.awayScore };
}

/** Returns null if a handover lost events, which may have ended or reopened a game. */
export function getLoggedGames(rules: Rules, events: ScoreEvent[]): SideCounts[] | null {
  if (!hasGames(rules)) {
    return [];
  }
  if (events.some(({ type }) => type === 'boardCorrection')) {
    return null;
  }
  return listEffectiveEvents(events)
    .filter(({ type }) => type === 'period')
    .map(event => ({ home: event.homeScore, away: event.awayScore }));
}

export function getLoggedPenalties(events: ScoreEvent[]): SideCounts | null {
  const event = listEffectiveEvents(events).findLast(
    ({ type }) => type === 'shootOut' || type === 'penalty',
  );
  if (event === undefined) {
    return null;
  }
  return event.type === 'penalty' ? event.penalties : { home: 0, away: 0 };
}

/** Counts the fouls that the board shows for `side` in `period`. */
export function countLoggedFouls(
  { rules, period }: Pick<Match, 'rules' | 'period'>,
  events: ScoreEvent[],
  side: Side,
): number {
  const firstPeriod = getFoulCountStart(rules, period);
  const fouls = listEffectiveEntries(rules, events)
    .filter(entry => entry.type === 'foul' && entry.side === side)
    .filter(entry => entry.period >= firstPeriod && entry.period <= period);
  return sumAmounts(fouls);
}

/** Returns null unless the last event finished the match. */
export function getLoggedResult(
  events: ScoreEvent[],
): Pick<Match, 'state' | 'winner' | 'ending' | 'finishedAt'> | null {
  const event = events.at(-1);
  if (event?.type !== 'end') {
    return null;
  }
  const winner = event.ending === 'abandoned' ? null : (event.team ?? 'draw');
  return { state: 'finished', winner, ending: event.ending ?? null, finishedAt: event.at };
}
