import type { UnknownAction } from '@reduxjs/toolkit';
import { actionChannel, fork, put, select, take, type SagaGenerator } from 'typed-redux-saga';

import { logError } from '@data/logError';
import { generateRandomHex } from '@data/randomHex';
import type { MatchAction } from '@domain/match/action';
import { applyMatchAction } from '@domain/match/applyAction';
import { createSnapshot, type MatchSetup } from '@domain/match/createSnapshot';
import { getPendingSignalAt } from '@domain/match/signals';
import { isUntouched, type MatchSnapshot, type MatchUpdate } from '@domain/match/snapshot';
import { clampPointDelta } from '@domain/match/transitions/points';

import { matchDeleted, wallClockJumped } from '../app/appActions';
import { selectRole } from '../app/appSlice';
import { signalTimeUpIfRecent } from '../app/feedbackSagas';
import type { AppContext } from '../context';
import { waitUntil, watchSelector } from '../effects';
import { superviseTask } from '../supervisor';
import {
  matchActionRequested,
  matchReloadRequested,
  matchReopenRequested,
  matchResumeRequested,
  matchStartRequested,
  matchUpdated,
  pointRejected,
  selectActiveMatch,
  selectSnapshot,
  storedMatchChanged,
  teamsEditRequested,
  type ScoringState,
} from './scoringSlice';

const MATCH_ID_BYTES = 8;

export function* runScoringSagas(context: AppContext): SagaGenerator<void> {
  // One queue, so that every request sees the result of the one before it.
  const requests = yield* actionChannel<UnknownAction>([
    matchActionRequested.type,
    matchStartRequested.type,
    matchResumeRequested.type,
    matchReopenRequested.type,
    matchReloadRequested.type,
    teamsEditRequested.type,
    wallClockJumped.type,
  ]);
  // No exception may end this saga: requests would be lost until it was started again.
  yield* fork(superviseTask, context, 'restoreActiveMatch', restoreActiveMatch);
  yield* fork(superviseTask, context, 'watchSignals', watchSignals);
  while (true) {
    const request = yield* take(requests);
    try {
      yield* handleRequest(context, request);
    } catch (error) {
      logError(context.services.logger, request.type, error);
    }
  }
}

function* handleRequest(context: AppContext, request: UnknownAction): SagaGenerator<void> {
  if (matchActionRequested.match(request)) {
    yield* applyRequestedAction(context, request.payload);
  } else if (matchStartRequested.match(request)) {
    yield* startMatch(context, request.payload);
  } else if (matchResumeRequested.match(request)) {
    yield* openMatch(context, request.payload.matchId, { type: 'resume' });
  } else if (matchReopenRequested.match(request)) {
    yield* openMatch(context, request.payload.matchId, { type: 'reopen' });
  } else if (matchReloadRequested.match(request)) {
    yield* reloadMatch(context, request.payload.matchId);
  } else if (teamsEditRequested.match(request)) {
    const { matchId, home, away } = request.payload;
    yield* applyToMatch(context, matchId, { type: 'editTeams', home, away });
  } else if (wallClockJumped.match(request)) {
    yield* commitAction(context, { type: 'shiftWallClock', deltaMs: request.payload.deltaMs });
  }
}

function applyAndSave(
  { storage, clock }: AppContext,
  snapshot: MatchSnapshot,
  action: MatchAction,
): MatchUpdate | null {
  const update = applyMatchAction(snapshot, action, clock.getNowMs(), () =>
    storage.matches.loadEvents(snapshot),
  );
  if (update) {
    storage.matches.saveUpdate(update);
  }
  return update;
}

/** Applies the rules, saves the result, and only then lets it be sent and drawn. */
function* commitAction(
  context: AppContext,
  action: MatchAction,
): SagaGenerator<MatchUpdate | null> {
  const snapshot = yield* select(selectSnapshot);
  const update = snapshot && applyAndSave(context, snapshot, action);
  if (update) {
    yield* put(matchUpdated(update));
  }
  return update;
}

/** Applies `action` to any stored match, and leaves the active one active. */
function* applyToMatch(
  context: AppContext,
  matchId: string,
  action: MatchAction,
): SagaGenerator<void> {
  if ((yield* select(selectActiveMatch))?.id === matchId) {
    yield* commitAction(context, action);
    return;
  }
  const snapshot = context.storage.matches.loadSnapshot(matchId);
  if (snapshot && applyAndSave(context, snapshot, action)) {
    yield* put(storedMatchChanged({ matchId }));
  }
}

function selectPendingSignalAt(state: { scoring: ScoringState }): number | null {
  const match = selectActiveMatch(state);
  return match && getPendingSignalAt(match);
}

function* recordSignalIfDue(context: AppContext): SagaGenerator<void> {
  const dueAt = yield* select(selectPendingSignalAt);
  if (dueAt === null || context.clock.getNowMs() < dueAt) {
    return;
  }
  yield* commitAction(context, { type: 'checkClock' });
  // A display shows another device's match, so its own must not sound the horn.
  if ((yield* select(selectRole)) !== 'display') {
    yield* signalTimeUpIfRecent(context, dueAt);
  }
}

function* watchSignals(context: AppContext): SagaGenerator<void> {
  yield* watchSelector(selectPendingSignalAt, function* (dueAt) {
    yield* waitUntil(context, dueAt);
    yield* put(matchActionRequested({ type: 'checkClock' }));
  });
}

function* applyRequestedAction(context: AppContext, action: MatchAction): SagaGenerator<void> {
  // A tap can arrive between time-up and the timer that reports it.
  yield* recordSignalIfDue(context);
  const match = yield* select(selectActiveMatch);
  if (match && action.type === 'point' && clampPointDelta(match, action.side, action.delta) === 0) {
    yield* put(pointRejected(action.side));
    return;
  }
  const update = yield* commitAction(context, action);
  if (update && action.type === 'editRules') {
    context.storage.lastRules.write(action.rules);
  }
}

function* restoreActiveMatch(context: AppContext): SagaGenerator<void> {
  const { storage } = context;
  const matchId = storage.activeMatchId.read();
  // If an earlier attempt failed, the user may have opened a match since.
  if (matchId === null || (yield* select(selectSnapshot)) !== null) {
    return;
  }
  const snapshot = storage.matches.loadSnapshot(matchId);
  if (snapshot) {
    yield* put(matchUpdated({ snapshot, events: [] }));
    yield* restartFutureTimer(context, snapshot);
  } else {
    storage.activeMatchId.write(null);
  }
}

/** If the time was set back while the app was closed, the timer would stand still that long. */
function* restartFutureTimer(context: AppContext, { match }: MatchSnapshot): SagaGenerator<void> {
  const nowMs = context.clock.getNowMs();
  const startedAt = match.clockStartedAt ?? match.countdown?.startedAt ?? nowMs;
  if (startedAt > nowMs) {
    yield* commitAction(context, { type: 'shiftWallClock', deltaMs: nowMs - startedAt });
  }
}

/** Nobody typed its setup, so dropping it loses nothing. */
function isUntouchedRematch(snapshot: MatchSnapshot): boolean {
  return snapshot.isRematch && isUntouched(snapshot);
}

function* startMatch(context: AppContext, setup: MatchSetup): SagaGenerator<void> {
  const matchId = generateRandomHex(context.services.crypto, MATCH_ID_BYTES);
  const snapshot = createSnapshot(setup, matchId, context.clock.getNowMs());
  context.storage.matches.addMatch({ snapshot, events: [] });
  context.storage.lastRules.write(snapshot.match.rules);
  yield* activateSnapshot(context, snapshot, isUntouchedRematch);
}

/** Makes a stored match the active one, unless it is already, and applies `action` to it. */
function* openMatch(
  context: AppContext,
  matchId: string,
  action: MatchAction,
): SagaGenerator<void> {
  if ((yield* select(selectActiveMatch))?.id !== matchId) {
    const snapshot = context.storage.matches.loadSnapshot(matchId);
    if (!snapshot) {
      return;
    }
    yield* activateSnapshot(context, snapshot, isUntouchedRematch);
  }
  yield* commitAction(context, action);
}

function* reloadMatch(context: AppContext, matchId: string): SagaGenerator<void> {
  const snapshot = context.storage.matches.loadSnapshot(matchId);
  if (snapshot) {
    yield* activateSnapshot(context, snapshot, isUntouched);
  }
}

/** Another match that was active is deleted if `isDisposable`, and otherwise suspended. */
function* activateSnapshot(
  context: AppContext,
  snapshot: MatchSnapshot,
  isDisposable: (displaced: MatchSnapshot) => boolean,
): SagaGenerator<void> {
  const { storage } = context;
  const active = yield* select(selectSnapshot);
  const displaced = active?.match.id === snapshot.match.id ? null : active;
  const disposedId = displaced && isDisposable(displaced) ? displaced.match.id : null;
  if (disposedId !== null) {
    storage.deleteMatch(disposedId);
  } else if (displaced) {
    yield* commitAction(context, { type: 'suspend' });
  }
  storage.activeMatchId.write(snapshot.match.id);
  yield* put(matchUpdated({ snapshot, events: [] }));
  // Announced last, so that no screen or display sees a state without a match.
  if (disposedId !== null) {
    yield* put(matchDeleted({ matchId: disposedId }));
  }
}
