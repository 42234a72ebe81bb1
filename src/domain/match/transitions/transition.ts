import { getElapsedMs } from '../clock';
import type { ScoreEvent } from '../event';
import type { Match } from '../match';
import type { MatchSession, SessionUpdate } from '../session';

// A transition takes an update and returns it extended, or null if the action is ignored.

type EventFields = Pick<ScoreEvent, 'type'> &
  Partial<Pick<ScoreEvent, 'team' | 'delta' | 'clockAction' | 'undoneEventIds'>>;

export function patchSession(update: SessionUpdate, fields: Partial<MatchSession>): SessionUpdate {
  return { session: { ...update.session, ...fields }, events: update.events };
}

export function patchMatch(update: SessionUpdate, fields: Partial<Match>): SessionUpdate {
  return patchSession(update, { match: { ...update.session.match, ...fields } });
}

/** Appends an event that records the match's current period, clock and score. */
export function appendEvent(
  update: SessionUpdate,
  fields: EventFields,
  atMs: number,
): SessionUpdate {
  const { match, eventCount } = update.session;
  const event: ScoreEvent = {
    id: `${match.id}-${eventCount}`,
    matchId: match.id,
    team: null,
    delta: 0,
    period: match.period,
    clockMs: getElapsedMs(match, atMs),
    at: new Date(atMs).toISOString(),
    homeScore: match.homeScore,
    awayScore: match.awayScore,
    ...fields,
  };
  return {
    session: { ...update.session, eventCount: eventCount + 1 },
    events: [...update.events, event],
  };
}
