import { put, select, type SagaGenerator } from 'typed-redux-saga';

import { generatePasscode } from '@domain/link/passcode';
import type { AppContext } from '@state/context';

import { selectDisplayBoard } from './displayBoardSlice';
import { displayLinkEventOccurred } from './displaySlice';
import { saveBoard } from './replica';

/** Forgets the controller, if there is one, and issues a passcode. The board stays up. */
export function* endPairing(context: AppContext): SagaGenerator<void> {
  const board = yield* select(selectDisplayBoard);
  yield* saveBoard(context, { ...board, needsApproval: board.match !== null });
  context.storage.displayPairing.write(null);
  yield* put(
    displayLinkEventOccurred({
      type: 'passcodeIssued',
      passcode: generatePasscode(context.services.crypto),
    }),
  );
}
