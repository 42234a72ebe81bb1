import { fork, put, take, type SagaGenerator } from 'typed-redux-saga';

import { deleteExportedFiles } from '@data/export/exportFiles';
import { logError } from '@data/logError';

import { allDataCleared } from '../app/appActions';
import { selectRole } from '../app/appSlice';
import type { AppContext } from '../context';
import { waitFor, watchSelector, watchSubscription } from '../effects';
import type { RootState } from '../rootReducer';
import { selectRecordsVersion, selectStorageStatus, storageStatusChanged } from './recordsSlice';

const RETRY_INTERVAL_MS = 2000;
/** Lets a screen finish drawing, and several deletions share one compaction. */
const MAINTENANCE_DELAY_MS = 3000;

export function* runRecordsSagas(context: AppContext): SagaGenerator<void> {
  yield* fork(watchStorageStatus, context);
  yield* fork(deleteUnusedFiles, context);
  yield* fork(() => watchSelector(selectIdleVersion, () => runMaintenance(context)));
  yield* watchSelector(selectIsRetryable, () => retryFailedOperations(context));
}

/** Null while a pause could delay a point. Otherwise it changes with every change of the records. */
function selectIdleVersion(state: RootState): number | null {
  return selectRole(state) === null ? selectRecordsVersion(state) : null;
}

function selectIsRetryable(state: RootState): true | null {
  const { saveProblem } = selectStorageStatus(state);
  return saveProblem === 'readFailed' || saveProblem === 'writeFailed' || null;
}

function* watchStorageStatus(context: AppContext): SagaGenerator<void> {
  const { storage } = context;
  yield* put(storageStatusChanged(storage.getStatus()));
  yield* watchSubscription<true>(
    listener => storage.onStatusChange(() => listener(true)),
    function* () {
      // A screen can find corruption while it renders, and React forbids a dispatch then.
      yield* waitFor(context, 0);
      yield* put(storageStatusChanged(storage.getStatus()));
    },
  );
}

function* retryFailedOperations(context: AppContext): SagaGenerator<void> {
  while (true) {
    yield* waitFor(context, RETRY_INTERVAL_MS);
    context.storage.retryFailedOperations();
  }
}

function* runMaintenance(context: AppContext): SagaGenerator<void> {
  yield* waitFor(context, MAINTENANCE_DELAY_MS);
  try {
    context.storage.runMaintenance();
  } catch (error) {
    // The work stays pending, so the next change or start tries again.
    logError(context.services.logger, 'runMaintenance', error);
  }
}

/** Runs at start-up, which finishes an interrupted cleanup, and after all data is cleared. */
function* deleteUnusedFiles({ storage, services }: AppContext): SagaGenerator<void> {
  while (true) {
    storage.photos.runPendingCleanup();
    deleteExportedFiles(services.files).catch(error =>
      logError(services.logger, 'deleteExportedFiles', error),
    );
    yield* take(allDataCleared);
  }
}
