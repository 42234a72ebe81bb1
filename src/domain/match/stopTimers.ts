import { getLoggedTime } from './loggedState';
import type { PartialRecord } from './record';

/**
 * Ends the countdown, and stops a running clock at the last event. It logs nothing and does not
 * depend on the current time, so that importing a copy twice gives the same result.
 */
export function stopTimers({ snapshot, events }: PartialRecord): PartialRecord {
  const match = { ...snapshot.match, countdown: null };
  if (match.clockRunning) {
    match.clockMs = getLoggedTime(events.filter(event => event !== null)).clockMs;
    match.clockRunning = false;
    match.clockStartedAt = null;
    match.state = 'paused';
  }
  return { snapshot: { ...snapshot, match }, events };
}
