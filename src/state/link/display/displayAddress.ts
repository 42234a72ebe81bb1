import { formatAddress } from '@domain/link/address';
import type { RootState } from '@state/rootReducer';

import { selectDiscoveredDisplays, selectIpAddress } from '../network/networkSlice';
import { selectDisplay } from './displaySlice';

/** Returns the address to type on a controller, or null while it is unknown. */
export function selectDisplayAddress(state: RootState): string | null {
  const { displayId, port } = selectDisplay(state);
  const ownAdvertisement = selectDiscoveredDisplays(state).find(({ id }) => id === displayId);
  const host = selectIpAddress(state) ?? ownAdvertisement?.addresses[0]?.host;
  return host === undefined || port === null ? null : formatAddress({ host, port });
}
