import { put, take, takeEvery, type SagaGenerator } from 'typed-redux-saga';

import { readWithFallback } from '@data/storage/storeGuard';
import { createDefaultSettings } from '@domain/settings/settings';

import { allDataCleared } from '../app/appActions';
import type { AppContext } from '../context';
import { storageStatusChanged } from '../records/recordsSlice';
import { settingsChanged, settingsLoaded } from './settingsSlice';

export function* runSettingsSagas({ storage, services }: AppContext): SagaGenerator<void> {
  yield* takeEvery(settingsChanged, action => storage.settings.saveSettings(action.payload));
  const defaults = createDefaultSettings(services.system.getDefaultDeviceName());
  while (true) {
    const settings = readWithFallback(
      () => storage.settings.loadSettings(defaults),
      () => null,
    );
    if (settings) {
      yield* put(settingsLoaded(settings));
      yield* take(allDataCleared);
    } else {
      yield* take(storageStatusChanged);
    }
  }
}
