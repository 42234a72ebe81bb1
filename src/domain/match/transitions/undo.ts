import {
  getElapsedMs,
  getMaxElapsedMs,
  hasClock,
  RESET_CLOCK,
  setElapsedMs,
  stopClock,
} from '../clock';
import { getCountdownRemainingMs } from '../countdown';
import { consistentMatchSchema, matchSchema, type Match } from '../match';
import { playStateSchema } from '../playState';
import type { MatchSnapshot, MatchUpdate } from '../snapshot';
import type { UndoStep } from '../undoStep';
import { appendEvent, patchSnapshot } from './transition';

const MAX_UNDO_STEPS = 20;

/** Within this time, undo restores the clock as if the action had not happened. */
const CLOCK_UNDO_WINDOW_MS = 5000;

const MATCH_FIELDS = matchSchema.keyof().options.filter(name => !(name in RESET_CLOCK));
const CLOCK_FIELDS = matchSchema.keyof().options.filter(name => name in RESET_CLOCK);
const STATE_FIELDS = playStateSchema.omit({ match: true }).keyof().options;

/** Returns the values in `previous` of those `fields` that differ in `next`. */
function createReversePatch<State>(
  previous: State,
  next: State,
  fields: (keyof State)[],
): Partial<State> {
  const patch: Partial<State> = {};
  for (const name of fields.filter(field => previous[field] !== next[field])) {
    patch[name] = previous[name];
  }
  return patch;
}

function isClockToggle(step: UndoStep): boolean {
  return step.action === 'startClock' || step.action === 'pauseClock';
}

function isWithinClockWindow(step: UndoStep, nowMs: number): boolean {
  return Math.abs(nowMs - step.at) < CLOCK_UNDO_WINDOW_MS;
}

/** Drops expired starts and pauses, so that undoing an older point costs no clock time. */
function listUndoableSteps(snapshot: MatchSnapshot, nowMs: number): UndoStep[] {
  return snapshot.undoSteps.filter(
    step => !isClockToggle(step) || isWithinClockWindow(step, nowMs),
  );
}

export function getNextUndoStep(snapshot: MatchSnapshot, nowMs: number): UndoStep | null {
  return listUndoableSteps(snapshot, nowMs).at(-1) ?? null;
}

/** Returns when `step` stops being undoable, or null if it never does. */
export function getUndoExpiry(step: UndoStep): number | null {
  return isClockToggle(step) ? step.at + CLOCK_UNDO_WINDOW_MS : null;
}

/** Records how to return from `update` to `previous`. */
export function pushUndoStep(
  previous: MatchSnapshot,
  update: MatchUpdate,
  action: UndoStep['action'],
  nowMs: number,
): MatchUpdate {
  const { clockMs, clockRunning, clockStartedAt, timeUpAt } = previous.match;
  const { match } = update.snapshot;
  // Other rules can give the same clock fields another meaning.
  const hasClockChanged =
    previous.match.rules !== match.rules ||
    CLOCK_FIELDS.some(name => previous.match[name] !== match[name]);
  const step: UndoStep = {
    action,
    team: update.events[0]?.team ?? null,
    delta: update.events[0]?.delta ?? 0,
    at: nowMs,
    eventIds: update.events.map(event => event.id),
    matchPatch: createReversePatch(previous.match, match, MATCH_FIELDS),
    statePatch: createReversePatch(previous, update.snapshot, STATE_FIELDS),
    clock: hasClockChanged
      ? {
          before: { clockMs, clockRunning, clockStartedAt, timeUpAt },
          elapsedAfterMs: getElapsedMs(match, nowMs),
        }
      : null,
  };

  // Starts and pauses expire, so they must not push a lasting step out of the history.
  const undoSteps = [...listUndoableSteps(previous, nowMs), step];
  while (undoSteps.filter(other => !isClockToggle(other)).length > MAX_UNDO_STEPS) {
    undoSteps.shift();
  }
  return patchSnapshot(update, { undoSteps });
}

/** Returns `match` unfinished, with its current period open. */
export function clearResult(match: Match): Match {
  const { games, period } = match;
  return {
    ...match,
    games: games.length < period ? games : games.slice(0, period - 1),
    state: 'live',
    winner: null,
    ending: null,
    finishedAt: null,
  };
}

export function undoLastStep(update: MatchUpdate, nowMs: number): MatchUpdate | null {
  const undoSteps = listUndoableSteps(update.snapshot, nowMs);
  const step = undoSteps.pop();
  if (!step) {
    return null;
  }
  const elapsedMs = getElapsedMs(update.snapshot.match, nowMs);
  // A step of format 1 patches neither the games nor the result.
  let match = clearResult({ ...update.snapshot.match, ...step.matchPatch });
  match = restoreClock(match, step, elapsedMs, nowMs);
  match = dropStaleCountdown(match, step, nowMs);
  // A damaged or received step can be valid alone and still contradict its match.
  if (!consistentMatchSchema.safeParse(match).success) {
    return null;
  }
  const next = patchSnapshot(update, { ...step.statePatch, match, undoSteps });
  return appendEvent(next, { type: 'undo', team: step.team, undoneEventIds: step.eventIds }, nowMs);
}

/** Drops a countdown that has run out, or a break that the undone step made due. */
function dropStaleCountdown(match: Match, { matchPatch }: UndoStep, nowMs: number): Match {
  if (match.countdown === null) {
    return match;
  }
  const isLaterBreak = match.countdown.kind !== 'timeout' && !matchPatch.countdown;
  const isNoLongerDue = isLaterBreak && ('period' in matchPatch || 'dueBreak' in matchPatch);
  const hasRunOut = getCountdownRemainingMs(match.countdown, nowMs) === 0;
  return isNoLongerDue || hasRunOut || match.clockRunning ? { ...match, countdown: null } : match;
}

function restoreClock(match: Match, step: UndoStep, elapsedMs: number, nowMs: number): Match {
  // Undoing an edit of the rules can remove the clock.
  if (!hasClock(match.rules)) {
    return { ...match, ...RESET_CLOCK };
  }
  if (step.clock === null) {
    return match;
  }
  const earlierMatch = { ...match, ...step.clock.before };
  if (isWithinClockWindow(step, nowMs)) {
    return earlierMatch;
  }
  // The clock may have been started or paused since, so only the time that it ran is added.
  const ranSinceStepMs = Math.max(0, elapsedMs - step.clock.elapsedAfterMs);
  const restoredMatch = setElapsedMs(
    { ...match, timeUpAt: earlierMatch.timeUpAt },
    getElapsedMs(earlierMatch, step.at) + ranSinceStepMs,
    nowMs,
  );
  const hasRunOut = restoredMatch.clockMs === getMaxElapsedMs(restoredMatch);
  return hasRunOut ? stopClock(restoredMatch, nowMs) : restoredMatch;
}
