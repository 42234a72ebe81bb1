import { fork, put, select, takeEvery, type SagaGenerator } from 'typed-redux-saga';

import { generateRandomHex } from '@data/randomHex';
import { EMPTY_BOARD } from '@domain/link/displayBoard';
import { rebaseLock, UNLOCKED } from '@domain/link/lock';
import { ID_BYTES } from '@domain/link/protocol';
import { wallClockJumped } from '@state/app/appActions';
import { selectRole } from '@state/app/appSlice';
import type { AppContext } from '@state/context';
import { watchSelector } from '@state/effects';
import { superviseTask } from '@state/supervisor';

import { boardClosed, selectDisplayBoard } from './displayBoardSlice';
import { loadStoredPhotos } from './displayPhotos';
import { runServer } from './displayServer';
import { watchSignals } from './displaySignals';
import {
  displayLeaveRequested,
  displayLinkEventOccurred,
  displayOpened,
  localScoringRequested,
  lockChanged,
  newCodeRequested,
  selectDisplay,
} from './displaySlice';
import { endPairing } from './endPairing';
import { activateCopy, archiveCopy, replaceCopy, restoreCopy, saveBoard } from './replica';

export function* runDisplaySagas(context: AppContext): SagaGenerator<void> {
  yield* watchSelector(
    state => selectRole(state) === 'display',
    isOpen => (isOpen ? runDisplay(context) : closeDisplay()),
  );
}

function* closeDisplay(): SagaGenerator<void> {
  yield* put(displayLinkEventOccurred({ type: 'closed' }));
  yield* put(boardClosed());
}

function* runDisplay(context: AppContext): SagaGenerator<void> {
  yield* restoreDisplay(context);
  yield* takeEvery(lockChanged, action => context.storage.displayLock.write(action.payload));
  yield* takeEvery(wallClockJumped, action => compensateClockJump(context, action.payload.deltaMs));
  yield* takeEvery(newCodeRequested, () => endPairing(context));
  yield* takeEvery(displayLeaveRequested, () => clearDisplay(context, archiveCopy));
  yield* takeEvery(localScoringRequested, () => clearDisplay(context, activateCopy));
  yield* fork(superviseTask, context, 'loadStoredPhotos', loadStoredPhotos);
  yield* fork(superviseTask, context, 'watchSignals', watchSignals);
  yield* fork(superviseTask, context, 'runServer', runServer);
}

function* restoreDisplay(context: AppContext): SagaGenerator<void> {
  const { storage, services, clock } = context;
  const displayId = storage.displayId.read() ?? generateRandomHex(services.crypto, ID_BYTES);
  storage.displayId.write(displayId);
  const nowMs = clock.getNowMs();
  yield* put(
    displayOpened({
      displayId,
      lock: rebaseLock(storage.displayLock.read() ?? UNLOCKED, nowMs, nowMs),
    }),
  );
  yield* restoreCopy(context);
  const pairing = storage.displayPairing.read();
  if (pairing) {
    yield* put(displayLinkEventOccurred({ type: 'pairingRestored', pairing }));
  } else {
    yield* endPairing(context);
  }
}

function* clearDisplay(
  context: AppContext,
  keepCopy: (context: AppContext) => SagaGenerator<void>,
): SagaGenerator<void> {
  yield* keepCopy(context);
  yield* replaceCopy(context, EMPTY_BOARD);
  yield* endPairing(context);
}

function* compensateClockJump(context: AppContext, deltaMs: number): SagaGenerator<void> {
  const board = yield* select(selectDisplayBoard);
  yield* saveBoard(context, { ...board, clockOffsetMs: board.clockOffsetMs + deltaMs });
  const { lock } = yield* select(selectDisplay);
  const nowMs = context.clock.getNowMs();
  yield* put(lockChanged(rebaseLock(lock, nowMs - deltaMs, nowMs)));
}
