import { call, fork, put, select, takeEvery, type SagaGenerator } from 'typed-redux-saga';

import { generateRandomHex } from '@data/randomHex';
import { shiftOffsetSamples } from '@domain/link/clockOffset';
import { EMPTY_BOARD, getHornDueAt } from '@domain/link/displayBoard';
import { rebaseLock, UNLOCKED } from '@domain/link/lock';
import { generatePasscode } from '@domain/link/passcode';
import { ID_BYTES } from '@domain/link/protocol';
import { wallClockJumped } from '@state/app/appActions';
import { selectRole } from '@state/app/appSlice';
import { signalTimeUpIfRecent } from '@state/app/feedbackSagas';
import type { AppContext } from '@state/context';
import { waitUntil, watchSelector } from '@state/effects';
import type { RootState } from '@state/rootReducer';

import { watchReconnectTimeout } from '../reconnectTimeout';
import { createDisplayRuntime, type DisplayRuntime } from './displayRuntime';
import { runServer } from './displayServer';
import {
  boardReceived,
  displayClosed,
  displayLinkEventOccurred,
  displayOpened,
  displayUnpairRequested,
  lockChanged,
  passcodeIssued,
  selectDisplay,
  selectDisplayStatus,
} from './displaySlice';

export function* runDisplaySagas(context: AppContext): SagaGenerator<void> {
  yield* watchSelector(
    state => selectRole(state) === 'display',
    isOpen => (isOpen ? runDisplay(context) : put(displayClosed())),
  );
}

function* runDisplay(context: AppContext): SagaGenerator<void> {
  const runtime = createDisplayRuntime();
  yield* call(restoreDisplay, context);
  yield* takeEvery(lockChanged, action => context.storage.displayLock.write(action.payload));
  yield* takeEvery(displayUnpairRequested, () => unpairController(context, runtime));
  yield* takeEvery(wallClockJumped, action =>
    compensateClockJump(context, runtime, action.payload.deltaMs),
  );
  yield* fork(watchReconnectTimeout, context, selectDisplayStatus, displayLinkEventOccurred);
  yield* fork(watchHorn, context);
  yield* fork(runServer, context, runtime);
}

function* restoreDisplay({ storage, services, clock }: AppContext): SagaGenerator<void> {
  const displayId = storage.displayId.read() ?? generateRandomHex(services.crypto, ID_BYTES);
  storage.displayId.write(displayId);
  const pairing = storage.displayPairing.read();
  const nowMs = clock.getNowMs();
  yield* put(
    displayOpened({
      displayId,
      pairing,
      lock: rebaseLock(storage.displayLock.read() ?? UNLOCKED, nowMs, nowMs),
      board: storage.displayBoard.read() ?? EMPTY_BOARD,
    }),
  );
  yield* put(
    pairing
      ? displayLinkEventOccurred('pairingRestored')
      : passcodeIssued(generatePasscode(services.crypto)),
  );
}

function* unpairController(context: AppContext, runtime: DisplayRuntime): SagaGenerator<void> {
  const link = runtime.activeLink;
  runtime.activeLink = null;
  link?.send({ type: 'bye' });
  link?.close();
  context.storage.displayPairing.write(null);
  context.storage.displayBoard.write(null);
  yield* put(passcodeIssued(generatePasscode(context.services.crypto)));
}

function* compensateClockJump(
  { clock, storage }: AppContext,
  runtime: DisplayRuntime,
  deltaMs: number,
): SagaGenerator<void> {
  const display = yield* select(selectDisplay);
  const board = { ...display.board, clockOffsetMs: display.board.clockOffsetMs + deltaMs };
  const nowMs = clock.getNowMs();
  runtime.offsetSamples = shiftOffsetSamples(runtime.offsetSamples, deltaMs);
  storage.displayBoard.write(board);
  yield* put(boardReceived(board));
  yield* put(lockChanged(rebaseLock(display.lock, nowMs - deltaMs, nowMs)));
}

/** In the controller's time, which identifies a time-up however the offset changes. */
function selectHornDueAt(state: RootState): number | null {
  const { board, status } = selectDisplay(state);
  return board.match && getHornDueAt(board.match, status === 'connected');
}

function selectLocalHornDueAt(state: RootState): number | null {
  const dueAt = selectHornDueAt(state);
  return dueAt === null ? null : dueAt + selectDisplay(state).board.clockOffsetMs;
}

/** Signals each time-up once, whether the display or the controller notices it first. */
function* watchHorn(context: AppContext): SagaGenerator<void> {
  let signalledDueAt: number | null = null;
  yield* watchSelector(selectLocalHornDueAt, function* (localDueAt) {
    yield* waitUntil(context, localDueAt);
    const dueAt = yield* select(selectHornDueAt);
    if (dueAt !== signalledDueAt) {
      signalledDueAt = dueAt;
      yield* signalTimeUpIfRecent(context, localDueAt);
    }
  });
}
