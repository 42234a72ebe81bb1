import { getElapsedMs } from '../clock';
import { createEventId, type EventFields, type ScoreEvent } from '../event';
import type { Match } from '../match';
import type { MatchSnapshot, MatchUpdate } from '../snapshot';

// A transition takes an update and returns it extended, or null if the action is ignored.

export function patchSnapshot(update: MatchUpdate, fields: Partial<MatchSnapshot>): MatchUpdate {
  return { snapshot: { ...update.snapshot, ...fields }, events: update.events };
}

export function patchMatch(update: MatchUpdate, fields: Partial<Match>): MatchUpdate {
  return patchSnapshot(update, { match: { ...update.snapshot.match, ...fields } });
}

/** Converts this device's time to that of the device on which the log began. */
export function formatLogTime(snapshot: MatchSnapshot, timeMs: number): string {
  return new Date(Math.round(timeMs - snapshot.logTimeOffsetMs)).toISOString();
}

/** Appends an event that records the match's current period, clock and score. */
export function appendEvent(update: MatchUpdate, fields: EventFields, atMs: number): MatchUpdate {
  const { match, eventCount } = update.snapshot;
  const event: ScoreEvent = {
    id: createEventId(match.id, eventCount),
    matchId: match.id,
    team: null,
    delta: 0,
    period: match.period,
    clockMs: getElapsedMs(match, atMs),
    at: formatLogTime(update.snapshot, atMs),
    homeScore: match.homeScore,
    awayScore: match.awayScore,
    ...fields,
  };
  return {
    snapshot: { ...update.snapshot, eventCount: eventCount + 1 },
    events: [...update.events, event],
  };
}
