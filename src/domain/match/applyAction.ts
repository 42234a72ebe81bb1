import type { MatchAction } from './action';
import { getReadingMs } from './clock';
import { createTeam } from './createSnapshot';
import type { ScoreEvent } from './event';
import type { Match } from './match';
import { chooseServer, deriveServer, hasServe, listValidServeChoices } from './serve';
import type { MatchSnapshot, MatchUpdate } from './snapshot';
import {
  pauseClock,
  recordTimeUp,
  resetClock,
  setClock,
  startClock,
} from './transitions/clockControl';
import { correctEntry } from './transitions/corrections';
import { editRules } from './transitions/editRules';
import { declareEnding, endMatch, endPeriod, playOn, startPenalties } from './transitions/endings';
import { addFoul, addPoints } from './transitions/points';
import { reopenMatch } from './transitions/reopen';
import {
  adjustCountdown,
  endCountdown,
  recordCountdownEnd,
  startBreak,
  startTimeout,
  startWarmUp,
  swapSides,
} from './transitions/stoppages';
import { patchMatch, patchSnapshot } from './transitions/transition';
import { pushUndoStep, undoLastStep } from './transitions/undo';
import { shiftWallClock, takeOver } from './transitions/wallClock';
import { undoActionSchema } from './undoStep';

const ACTIONS_AFTER_FINISH: MatchAction['type'][] = [
  'undo',
  'reopen',
  'swapSides',
  'editTeams',
  'showOnDisplay',
  'takeOver',
  'shiftWallClock',
  'raiseRev',
];

/**
 * The single entry point of the rules. Returns null if the action is ignored.
 * `loadEvents` returns the match's log. Only `correctEntry`, `editRules` and `reopen` call it.
 */
export function applyMatchAction(
  snapshot: MatchSnapshot,
  action: MatchAction,
  nowMs: number,
  loadEvents: () => ScoreEvent[] = () => [],
): MatchUpdate | null {
  if (snapshot.match.state === 'finished' && !ACTIONS_AFTER_FINISH.includes(action.type)) {
    return null;
  }
  // Undoing a -1 or a finish brings rallies back, and with them any choice made after them.
  const keepsServeChoices = action.type === 'undo' || snapshot.match.state === 'finished';
  const previous = keepsServeChoices
    ? snapshot
    : { ...snapshot, serveChoices: listValidServeChoices(snapshot) };
  let update = runTransition({ snapshot: previous, events: [] }, action, nowMs, loadEvents);
  if (!update) {
    return null;
  }
  const undoAction = undoActionSchema.options.find(type => type === action.type);
  if (undoAction && update.events.length > 0) {
    update = pushUndoStep(previous, update, undoAction, nowMs);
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
  loadEvents: () => ScoreEvent[],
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
      return recordTimeUp(update, nowMs) ?? recordCountdownEnd(update, nowMs);
    case 'shiftWallClock':
      return shiftWallClock(update, action.deltaMs);
    case 'endPeriod':
      return endPeriod(update, nowMs);
    case 'endMatch':
      return endMatch(update, nowMs);
    case 'playOn':
      return playOn(update, nowMs);
    case 'startPenalties':
      return startPenalties(update, nowMs);
    case 'forfeitMatch':
      return declareEnding(update, action.ending, action.winner, nowMs);
    case 'abandonMatch':
      return declareEnding(update, 'abandoned', null, nowMs);
    case 'startTimeout':
      return startTimeout(update, action.side, nowMs);
    case 'startBreak':
      return startBreak(update, nowMs);
    case 'startWarmUp':
      return startWarmUp(update, nowMs);
    case 'adjustCountdown':
      return adjustCountdown(update, action.direction, nowMs);
    case 'endCountdown':
      return endCountdown(update);
    case 'undo':
      return undoLastStep(update, nowMs);
    case 'reopen':
      return reopenMatch(update, loadEvents(), nowMs);
    case 'correctEntry':
      return correctEntry(update, loadEvents(), action, nowMs);
    case 'editRules':
      return editRules(update, loadEvents(), action.rules, nowMs);
    case 'swapSides':
      return swapSides(update);
    case 'setServer':
      return hasServe(match.rules)
        ? patchSnapshot(update, { serveChoices: chooseServer(snapshot, action.side) })
        : null;
    case 'editTeams':
      return patchMatch(patchSnapshot(update, { isRematch: false }), {
        home: createTeam(match.id, 'home', action.home),
        away: createTeam(match.id, 'away', action.away),
      });
    case 'showOnDisplay':
      return match.mode === 'paired' ? null : patchMatch(update, { mode: 'paired' });
    case 'takeOver':
      return takeOver(update, action.deltaMs, action.mode);
    case 'suspend':
      return pauseClock(update, nowMs) ?? endCountdown(update) ?? update;
    case 'resume':
      return match.state === deriveState(match) ? null : update;
    case 'raiseRev':
      return action.aboveRev >= match.rev ? patchMatch(update, { rev: action.aboveRev }) : null;
  }
}
