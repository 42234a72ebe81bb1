import type { RootState } from '@state/rootReducer';

import { selectControllerStatus } from '../controller/controllerSlice';
import { selectDisplay, selectDisplayStatus } from '../display/displaySlice';
import { selectDisplayAddress } from '../display/ownListing';
import { selectDiscoveredDisplays, selectIsWifiMissing } from './networkSlice';

/** A phone that hosts a hotspot reports no Wi-Fi, so an address or a peer overrules that report. */
export function selectHasNoNetwork(state: RootState): boolean {
  const hasPeer =
    selectControllerStatus(state) === 'connected' ||
    selectDisplayStatus(state) === 'connected' ||
    selectDiscoveredDisplays(state).some(({ id }) => id !== selectDisplay(state).displayId);
  return selectIsWifiMissing(state) && !hasPeer && selectDisplayAddress(state) === null;
}
