import { formatAddress, isReachableIpv4 } from '@domain/link/address';
import type { DiscoveredDisplay } from '@domain/ports/linkTransport';
import type { RootState } from '@state/rootReducer';

import { selectLinkName } from '../deviceName';
import { selectDiscoveredDisplays, selectIpAddress } from '../network/networkSlice';
import { selectDisplay } from './displaySlice';

/** The display's own entry in the list that controllers see. Others' records can bear its id. */
function selectOwnListing(state: RootState): DiscoveredDisplay | undefined {
  const { displayId, port } = selectDisplay(state);
  const ipAddress = selectIpAddress(state);
  const listings = selectDiscoveredDisplays(state).filter(
    ({ id, addresses }) => id === displayId && addresses[0]?.port === port,
  );
  return (
    listings.find(({ addresses }) => addresses.some(({ host }) => host === ipAddress)) ??
    listings[0]
  );
}

/** The name under which controllers list this display, such as "iPad (2)". */
export function selectListedName(state: RootState): string {
  return selectOwnListing(state)?.name ?? selectLinkName(state);
}

/** Returns the address to type on a controller, or null while none is known. */
export function selectDisplayAddress(state: RootState): string | null {
  const { port } = selectDisplay(state);
  const advertisedHosts = selectOwnListing(state)?.addresses.map(({ host }) => host);
  const host = selectIpAddress(state) ?? advertisedHosts?.find(isReachableIpv4);
  return host === undefined || port === null ? null : formatAddress({ host, port });
}
