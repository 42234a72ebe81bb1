import { put, select, type SagaGenerator } from 'typed-redux-saga';

import { EMPTY_BOARD, type DisplayBoard } from '@domain/link/displayBoard';
import type { CopySummary } from '@domain/link/handshakeMessages';
import { createLogDigest, EMPTY_LOG_HEAD, extendLogHead } from '@domain/link/logHead';
import { applyRecordAction } from '@domain/link/recordActions';
import { reconcileWithBoard } from '@domain/match/reconcile';
import type { MatchRecord } from '@domain/match/record';
import { hasWholeLog, isUntouched, type MatchUpdate } from '@domain/match/snapshot';
import type { AppContext } from '@state/context';
import { matchReloadRequested, selectActiveMatch } from '@state/scoring/scoringSlice';

import {
  boardChanged,
  replicaChanged,
  selectDisplayBoard,
  selectReplicaHead,
} from './displayBoardSlice';

// The display's copy of a match is its board and, at most a moment behind that, its replica.

export function* saveBoard({ storage }: AppContext, board: DisplayBoard): SagaGenerator<void> {
  storage.displayBoard.write(board);
  yield* put(boardChanged(board));
}

/** `update` must start where the replica ends, or at the first event. */
export function* extendReplica(
  { storage, services }: AppContext,
  update: MatchUpdate,
): SagaGenerator<void> {
  const earlierHead = hasWholeLog(update) ? EMPTY_LOG_HEAD : yield* select(selectReplicaHead);
  const replicaHead = extendLogHead(services.crypto, earlierHead, update.events);
  storage.replica.save(update);
  yield* put(replicaChanged(replicaHead));
}

/** If the stored board is damaged, or its last write was lost, the replica takes its place. */
export function* restoreCopy(context: AppContext): SagaGenerator<void> {
  const { storage, services } = context;
  const storedBoard = storage.displayBoard.read();
  const replica = storage.replica.load();
  const match = replica?.snapshot.match;
  if (match && storedBoard?.match === null) {
    // Completes a deletion that a kill interrupted.
    yield* replaceCopy(context, storedBoard);
    return;
  }
  const board = storedBoard ?? { ...EMPTY_BOARD, needsApproval: replica !== null };
  const logHead = extendLogHead(services.crypto, EMPTY_LOG_HEAD, replica?.events ?? []);
  const isReplicaAhead = match && (match.id !== board.match?.id || match.rev > board.match.rev);
  yield* put(replicaChanged(logHead));
  yield* put(boardChanged(isReplicaAhead ? { ...board, match, logHead } : board));
}

export function* summarizeCopy({ services }: AppContext): SagaGenerator<CopySummary | null> {
  const { match, logHead, needsApproval } = yield* select(selectDisplayBoard);
  const replicaHead = yield* select(selectReplicaHead);
  return (
    match && {
      matchId: match.id,
      rev: match.rev,
      board: logHead && createLogDigest(services.crypto, logHead),
      replica: createLogDigest(services.crypto, replicaHead),
      needsApproval,
    }
  );
}

/** Returns the board's whole record. A correction that this takes is stored, so it is made once. */
export function* completeRecord(context: AppContext): SagaGenerator<MatchRecord | null> {
  const board = yield* select(selectDisplayBoard);
  const replica = context.storage.replica.load();
  if (!board.match || replica?.snapshot.match.rev === board.match.rev) {
    return replica;
  }
  const record = reconcileWithBoard(
    replica,
    board.match,
    board.changedAt ?? context.clock.getNowMs() - board.clockOffsetMs,
  );
  const logHead = extendLogHead(context.services.crypto, EMPTY_LOG_HEAD, record.events);
  context.storage.replica.save({ ...record, events: record.events.slice(replica?.events.length) });
  yield* put(replicaChanged(logHead));
  yield* saveBoard(context, { ...board, match: record.snapshot.match, logHead });
  return record;
}

/** Deletes the replica and its photos, and shows `nextBoard`. */
export function* replaceCopy(context: AppContext, nextBoard: DisplayBoard): SagaGenerator<void> {
  const { displayBoard, photos, replica } = context.storage;
  // This write commits the deletion, so a kill never leaves the old board without its replica.
  displayBoard.write(EMPTY_BOARD);
  replica.clear();
  yield* put(replicaChanged(EMPTY_LOG_HEAD));
  yield* saveBoard(context, nextBoard);
  photos.runPendingCleanup();
}

/** Returns the board's record as a Single device match in this device's time. */
function* takeOverRecord(context: AppContext): SagaGenerator<MatchRecord | null> {
  const record = yield* completeRecord(context);
  const { clockOffsetMs } = yield* select(selectDisplayBoard);
  return (
    record &&
    applyRecordAction(
      record,
      { type: 'takeOver', deltaMs: clockOffsetMs, mode: 'single' },
      context.clock.getNowMs(),
    )
  );
}

/**
 * Stops the timers of a record that was just taken over. The match may go on elsewhere, so this copy
 * must compare as earlier than the board: it gets no `pause` event, and the `rev` before the board's.
 */
function createArchivedRecord(record: MatchRecord, nowMs: number): MatchRecord {
  const { match } = applyRecordAction(record, { type: 'suspend' }, nowMs).snapshot;
  const boardRev = record.snapshot.match.rev - 1;
  const rev = Math.max(1, boardRev - 1);
  return { ...record, snapshot: { ...record.snapshot, match: { ...match, rev } } };
}

/** Stores the board's match in this device's History, with its clock stopped. */
export function* archiveCopy(context: AppContext): SagaGenerator<void> {
  const record = yield* takeOverRecord(context);
  if (!record || isUntouched(record.snapshot)) {
    return;
  }
  const matchId = record.snapshot.match.id;
  const archivedRecord = createArchivedRecord(record, context.clock.getNowMs());
  context.storage.matches.importRecord(archivedRecord, 'keepStored');
  if ((yield* select(selectActiveMatch))?.id === matchId) {
    yield* put(matchReloadRequested({ matchId }));
  }
}

/** Makes the board's match the one that this device scores. */
export function* activateCopy(context: AppContext): SagaGenerator<void> {
  const record = yield* takeOverRecord(context);
  if (record) {
    context.storage.matches.importRecord(record, 'keepImported');
    yield* put(matchReloadRequested({ matchId: record.snapshot.match.id }));
  }
}
