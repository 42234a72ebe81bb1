import type { UnknownAction } from '@reduxjs/toolkit';
import { actionChannel, fork, put, select, take, type SagaGenerator } from 'typed-redux-saga';

import { generateRandomHex } from '@data/randomHex';
import type { MatchAction } from '@domain/match/action';
import { applyMatchAction } from '@domain/match/applyAction';
import { getTimeUpDueAt } from '@domain/match/clock';
import { createSnapshot, type MatchSetup } from '@domain/match/createSnapshot';
import type { MatchSnapshot, MatchUpdate } from '@domain/match/snapshot';
import { clampPointDelta } from '@domain/match/transitions/points';

import { wallClockJumped } from '../app/appActions';
import { selectRole } from '../app/appSlice';
import { signalTimeUpIfRecent } from '../app/feedbackSagas';
import type { AppContext } from '../context';
import { waitUntil, watchSelector } from '../effects';
import {
  matchActionRequested,
  matchResumeRequested,
  matchStartRequested,
  pointRejected,
  selectActiveMatch,
  selectSnapshot,
  matchUpdated,
} from './scoringSlice';

const MATCH_ID_BYTES = 8;

export function* runScoringSagas(context: AppContext): SagaGenerator<void> {
  // One queue, so that every request sees the result of the one before it.
  const requests = yield* actionChannel<UnknownAction>([
    matchActionRequested.type,
    matchStartRequested.type,
    matchResumeRequested.type,
    wallClockJumped.type,
  ]);
  yield* restoreActiveMatch(context);
  yield* restartFutureClock(context);
  yield* fork(watchTimeUp, context);

  while (true) {
    const request = yield* take(requests);
    if (matchActionRequested.match(request)) {
      yield* applyRequestedAction(context, request.payload);
    } else if (matchStartRequested.match(request)) {
      yield* startMatch(context, request.payload);
    } else if (matchResumeRequested.match(request)) {
      yield* resumeMatch(context, request.payload.matchId);
    } else if (wallClockJumped.match(request)) {
      yield* commitAction(context, { type: 'shiftWallClock', deltaMs: request.payload.deltaMs });
    }
  }
}

/** Applies the rules, saves the result, and only then lets it be sent and drawn. */
function* commitAction(
  context: AppContext,
  action: MatchAction,
): SagaGenerator<MatchUpdate | null> {
  const snapshot = yield* select(selectSnapshot);
  const update = snapshot && applyMatchAction(snapshot, action, context.clock.getNowMs());
  if (update) {
    context.storage.matches.saveUpdate(update);
    yield* put(matchUpdated(update));
  }
  return update;
}

function* recordTimeUpIfDue(context: AppContext): SagaGenerator<void> {
  const update = yield* commitAction(context, { type: 'checkClock' });
  const timeUpAt = update?.snapshot.match.timeUpAt ?? null;
  // A display shows another device's match, so its own must not sound the horn.
  if (timeUpAt !== null && (yield* select(selectRole)) !== 'display') {
    yield* signalTimeUpIfRecent(context, timeUpAt);
  }
}

function* applyRequestedAction(context: AppContext, action: MatchAction): SagaGenerator<void> {
  // A tap can arrive between time-up and the timer that reports it.
  yield* recordTimeUpIfDue(context);
  const match = yield* select(selectActiveMatch);
  if (match && action.type === 'point' && clampPointDelta(match, action.side, action.delta) === 0) {
    yield* put(pointRejected(action.side));
  } else {
    yield* commitAction(context, action);
  }
}

function* restoreActiveMatch({ storage }: AppContext): SagaGenerator<void> {
  const matchId = storage.activeMatchId.read();
  const snapshot = matchId === null ? null : storage.matches.loadSnapshot(matchId);
  if (snapshot) {
    yield* put(matchUpdated({ snapshot, events: [] }));
  } else if (matchId !== null) {
    storage.activeMatchId.write(null);
  }
}

/** If the time was set back while the app was closed, the clock would stand still that long. */
function* restartFutureClock(context: AppContext): SagaGenerator<void> {
  const nowMs = context.clock.getNowMs();
  const startedAt = (yield* select(selectActiveMatch))?.clockStartedAt ?? nowMs;
  if (startedAt > nowMs) {
    yield* commitAction(context, { type: 'shiftWallClock', deltaMs: nowMs - startedAt });
  }
}

function* startMatch(context: AppContext, setup: MatchSetup): SagaGenerator<void> {
  yield* commitAction(context, { type: 'suspend' });
  const matchId = generateRandomHex(context.services.crypto, MATCH_ID_BYTES);
  const snapshot = createSnapshot(setup, matchId, context.clock.getNowMs());
  context.storage.matches.addMatch({ snapshot, events: [] });
  yield* activateSnapshot(context, snapshot);
}

function* resumeMatch(context: AppContext, matchId: string): SagaGenerator<void> {
  const activeMatch = yield* select(selectActiveMatch);
  const snapshot =
    activeMatch?.id === matchId ? null : context.storage.matches.loadSnapshot(matchId);
  if (snapshot) {
    yield* commitAction(context, { type: 'suspend' });
    yield* activateSnapshot(context, snapshot);
    yield* commitAction(context, { type: 'resume' });
  }
}

function* activateSnapshot({ storage }: AppContext, snapshot: MatchSnapshot): SagaGenerator<void> {
  storage.activeMatchId.write(snapshot.match.id);
  yield* put(matchUpdated({ snapshot, events: [] }));
}

function* watchTimeUp(context: AppContext): SagaGenerator<void> {
  yield* watchSelector(
    state => {
      const match = selectActiveMatch(state);
      return match && getTimeUpDueAt(match);
    },
    function* (dueAt) {
      yield* waitUntil(context, dueAt);
      yield* put(matchActionRequested({ type: 'checkClock' }));
    },
  );
}
