import { put, take, takeEvery, type SagaGenerator } from 'typed-redux-saga';

import { createDefaultSettings } from '@domain/settings/settings';

import { allDataCleared } from '../app/appActions';
import type { AppContext } from '../context';
import { settingsChanged, settingsLoaded } from './settingsSlice';

export function* runSettingsSagas({ storage, services }: AppContext): SagaGenerator<void> {
  yield* takeEvery(settingsChanged, action => storage.settings.saveSettings(action.payload));
  const defaults = createDefaultSettings(services.system.getDefaultDeviceName());
  while (true) {
    yield* put(settingsLoaded(storage.settings.loadSettings(defaults)));
    yield* take(allDataCleared);
  }
}
