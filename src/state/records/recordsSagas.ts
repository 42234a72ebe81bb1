import { fork, put, take, type SagaGenerator } from 'typed-redux-saga';

import { deleteExportedFiles } from '@data/export/exportFiles';

import { allDataCleared } from '../app/appActions';
import type { AppContext } from '../context';
import { waitFor, watchSelector, watchSubscription } from '../effects';
import { selectStorageStatus, storageStatusChanged } from './recordsSlice';

const SAVE_RETRY_INTERVAL_MS = 2000;

export function* runRecordsSagas(context: AppContext): SagaGenerator<void> {
  yield* fork(watchStorageStatus, context);
  yield* fork(deleteUnusedFiles, context);
  yield* watchSelector(
    state => selectStorageStatus(state).saveProblem === 'writeFailed' || null,
    () => retryFailedWrites(context),
  );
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

function* retryFailedWrites(context: AppContext): SagaGenerator<void> {
  while (true) {
    yield* waitFor(context, SAVE_RETRY_INTERVAL_MS);
    context.storage.retryFailedWrites();
  }
}

/** Runs at start-up, which finishes an interrupted cleanup, and after all data is cleared. */
function* deleteUnusedFiles({ storage, services }: AppContext): SagaGenerator<void> {
  while (true) {
    storage.photos.runPendingCleanup();
    deleteExportedFiles(services.files);
    yield* take(allDataCleared);
  }
}
