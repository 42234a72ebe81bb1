import type { MatchAction } from './action';
import { getReadingMs } from './clock';
import { createTeam } from './createSnapshot';
import type { Match } from './match';
import { chooseServer, deriveServer, hasServe, listValidServeChoices } from './serve';
import { undoActionSchema, type MatchSnapshot, type MatchUpdate } from './snapshot';
import {
  checkClock,
  pauseClock,
  resetClock,
  setClock,
  shiftWallClock,
  startClock,
} from './transitions/clockControl';
import { endMatch, endPeriod } from './transitions/endings';
import { addFoul, addPoints } from './transitions/points';
import { patchMatch, patchSnapshot } from './transitions/transition';
import { pushUndoStep, undoLastStep } from './transitions/undo';

const ACTIONS_AFTER_FINISH: MatchAction['type'][] = [
  'undo',
  'swapSides',
  'editTeams',
  'shiftWallClock',
  'raiseRev',
];

/** The single entry point of the rules. Returns null if the action is ignored. */
export function applyMatchAction(
  snapshot: MatchSnapshot,
  action: MatchAction,
  nowMs: number,
): MatchUpdate | null {
  if (snapshot.match.state === 'finished' && !ACTIONS_AFTER_FINISH.includes(action.type)) {
    return null;
  }
  // Undoing a -1 brings its rally back, and with it any choice made after that rally.
  const serveChoices =
    action.type === 'undo' ? snapshot.serveChoices : listValidServeChoices(snapshot);
  let update = runTransition(
    { snapshot: { ...snapshot, serveChoices }, events: [] },
    action,
    nowMs,
  );
  if (!update) {
    return null;
  }
  const undoAction = undoActionSchema.options.find(type => type === action.type);
  if (undoAction) {
    update = pushUndoStep(snapshot, update, undoAction, nowMs);
  }
  const { match } = update.snapshot;
  return patchMatch(update, {
    state: action.type === 'suspend' ? 'paused' : deriveState(match),
    server: deriveServer(update.snapshot),
    rev: match.rev + 1,
  });
}

function deriveState(match: Match): Match['state'] {
  if (match.state === 'finished') {
    return 'finished';
  }
  return !match.clockRunning && match.clockMs > 0 ? 'paused' : 'live';
}

function runTransition(
  update: MatchUpdate,
  action: MatchAction,
  nowMs: number,
): MatchUpdate | null {
  const { snapshot } = update;
  const { match } = snapshot;
  switch (action.type) {
    case 'point':
      return addPoints(update, action.side, action.delta, nowMs);
    case 'foul':
      return addFoul(update, action.side, action.delta, nowMs);
    case 'startClock':
      return startClock(update, nowMs);
    case 'pauseClock':
      return pauseClock(update, nowMs);
    case 'resetClock':
      return resetClock(update, nowMs);
    case 'setClock':
      return setClock(update, action.readingMs, nowMs);
    case 'nudgeClock':
      return setClock(update, getReadingMs(match, nowMs) + action.deltaMs, nowMs);
    case 'checkClock':
      return checkClock(update, nowMs);
    case 'shiftWallClock':
      return shiftWallClock(update, action.deltaMs);
    case 'endPeriod':
      return endPeriod(update, nowMs);
    case 'endMatch':
      return endMatch(update, nowMs);
    case 'undo':
      return undoLastStep(update, nowMs);
    case 'swapSides':
      return patchMatch(update, { sidesSwapped: !match.sidesSwapped });
    case 'setServer':
      return hasServe(match.rules)
        ? patchSnapshot(update, { serveChoices: chooseServer(snapshot, action.side) })
        : null;
    case 'editTeams':
      return patchMatch(update, {
        home: createTeam(match.id, 'home', action.home),
        away: createTeam(match.id, 'away', action.away),
      });
    case 'suspend':
      return pauseClock(update, nowMs) ?? update;
    case 'resume':
      return update;
    case 'raiseRev':
      return action.aboveRev >= match.rev ? patchMatch(update, { rev: action.aboveRev }) : null;
  }
}
