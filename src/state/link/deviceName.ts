import { createSelector } from '@reduxjs/toolkit';

import { MAX_DEVICE_NAME_BYTES } from '@domain/link/protocol';
import { truncateName } from '@domain/text/names';

import { selectSettings } from '../settings/settingsSlice';
import type { RootState } from '../rootReducer';

/** The device name as other devices see it. */
export const selectLinkName = createSelector(
  (state: RootState) => selectSettings(state).deviceName,
  deviceName => truncateName(deviceName, MAX_DEVICE_NAME_BYTES),
);
