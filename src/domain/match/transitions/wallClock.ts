import type { Match, MatchMode } from '../match';
import type { MatchUpdate } from '../snapshot';
import { patchMatch, patchSnapshot } from './transition';

const TIMESTAMP_FIELDS = ['clockStartedAt', 'timeUpAt', 'countdownEndedAt'] as const;

function shiftFields<Fields extends Partial<Match>>(fields: Fields, deltaMs: number): Fields {
  const shifted: Partial<Match> = {};
  for (const name of TIMESTAMP_FIELDS) {
    const timeMs = fields[name];
    if (typeof timeMs === 'number') {
      shifted[name] = timeMs + deltaMs;
    }
  }
  if (fields.countdown) {
    shifted.countdown = { ...fields.countdown, startedAt: fields.countdown.startedAt + deltaMs };
  }
  return { ...fields, ...shifted };
}

/** Moves every timestamp that is compared with the current time by `deltaMs`. */
function shiftTimestamps(update: MatchUpdate, deltaMs: number): MatchUpdate {
  const { match, undoSteps } = update.snapshot;
  return patchSnapshot(update, {
    match: shiftFields(match, deltaMs),
    undoSteps: undoSteps.map(step => ({
      ...step,
      at: step.at + deltaMs,
      matchPatch: shiftFields(step.matchPatch, deltaMs),
      clock: step.clock && { ...step.clock, before: shiftFields(step.clock.before, deltaMs) },
    })),
  });
}

/** Shifts the timestamps, and keeps later events in the time base of the earlier ones. */
function changeTimeBase(update: MatchUpdate, deltaMs: number): MatchUpdate {
  const logTimeOffsetMs = update.snapshot.logTimeOffsetMs + deltaMs;
  return patchSnapshot(shiftTimestamps(update, deltaMs), { logTimeOffsetMs });
}

/** The log follows this device's new time, unless it is kept in another device's. */
export function shiftWallClock(update: MatchUpdate, deltaMs: number): MatchUpdate {
  return update.snapshot.logTimeOffsetMs === 0
    ? shiftTimestamps(update, deltaMs)
    : changeTimeBase(update, deltaMs);
}

export function takeOver(update: MatchUpdate, deltaMs: number, mode: MatchMode): MatchUpdate {
  return patchMatch(changeTimeBase(update, deltaMs), { mode });
}
