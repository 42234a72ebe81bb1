import { getElapsedMs, getMaxElapsedMs, setElapsedMs, stopClock } from '../clock';
import type { Match } from '../match';
import type { MatchSnapshot, MatchUpdate, UndoStep } from '../snapshot';
import { appendEvent, patchSnapshot } from './transition';

const MAX_UNDO_STEPS = 20;

/** Within this time, undo restores the clock as if the action had not happened. */
const CLOCK_UNDO_WINDOW_MS = 5000;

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
  const { homeScore, awayScore, homeFouls, awayFouls, period } = previous.match;
  const { clockMs, clockRunning, clockStartedAt, timeUpAt } = previous.match;
  const { match } = update.snapshot;
  const hasClockChanged = clockMs !== match.clockMs || clockStartedAt !== match.clockStartedAt;
  const step: UndoStep = {
    action,
    team: update.events[0]?.team ?? null,
    delta: update.events[0]?.delta ?? 0,
    at: nowMs,
    eventIds: update.events.map(event => event.id),
    counters: { homeScore, awayScore, homeFouls, awayFouls, period },
    rallyWinners: previous.rallyWinners,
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

export function undoLastStep(update: MatchUpdate, nowMs: number): MatchUpdate | null {
  const undoSteps = listUndoableSteps(update.snapshot, nowMs);
  const step = undoSteps.pop();
  if (!step) {
    return null;
  }
  const { match } = update.snapshot;
  const reopenedMatch: Match = {
    ...match,
    ...step.counters,
    games: match.games.slice(0, step.counters.period - 1),
    state: 'live',
    winner: null,
    finishedAt: null,
  };
  const next = patchSnapshot(update, {
    match: restoreClock(reopenedMatch, step, getElapsedMs(match, nowMs), nowMs),
    undoSteps,
    rallyWinners: step.rallyWinners,
    gameEndedAt: null,
  });
  return appendEvent(next, { type: 'undo', team: step.team, undoneEventIds: step.eventIds }, nowMs);
}

function restoreClock(match: Match, step: UndoStep, elapsedMs: number, nowMs: number): Match {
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
