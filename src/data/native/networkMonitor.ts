import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import type { NetworkMonitor, NetworkState } from '@domain/ports/network';

import { isReachableAddress } from './reachableAddress';

/** NetInfo emits no event for a change during suspension or outside the default network. */
const REFRESH_INTERVAL_MS = 5000;

function getIpAddress({ details }: NetInfoState): string | null {
  const ipAddress = details && 'ipAddress' in details ? details.ipAddress : null;
  return typeof ipAddress === 'string' && isReachableAddress(ipAddress) ? ipAddress : null;
}

async function readNetworkState(defaultNetwork: NetInfoState): Promise<NetworkState> {
  if (defaultNetwork.type === 'wifi' || defaultNetwork.type === 'ethernet') {
    return { hasLocalNetwork: true, ipAddress: getIpAddress(defaultNetwork) };
  }
  // Wi-Fi is not the default network under a VPN, or when only cellular has internet access.
  const ipAddress = getIpAddress(await NetInfo.fetch('wifi'));
  return { hasLocalNetwork: ipAddress !== null, ipAddress };
}

export function createNetworkMonitor(): NetworkMonitor {
  // By default NetInfo polls a Google URL. The app must contact no server.
  NetInfo.configure({ reachabilityShouldRun: () => false, useNativeReachability: false });

  return {
    subscribe(listener) {
      let reportedState: NetworkState | null = null;
      let latestRead: Promise<NetworkState> | null = null;
      let isSubscribed = true;

      async function handleUpdate(defaultNetwork: NetInfoState): Promise<void> {
        const read = readNetworkState(defaultNetwork);
        latestRead = read;
        const state = await read;
        const hasChanged =
          state.hasLocalNetwork !== reportedState?.hasLocalNetwork ||
          state.ipAddress !== reportedState.ipAddress;
        if (isSubscribed && read === latestRead && hasChanged) {
          reportedState = state;
          listener(state);
        }
      }

      const removeListener = NetInfo.addEventListener(handleUpdate);
      const intervalId = setInterval(NetInfo.refresh, REFRESH_INTERVAL_MS);
      return () => {
        isSubscribed = false;
        removeListener();
        clearInterval(intervalId);
      };
    },
  };
}
