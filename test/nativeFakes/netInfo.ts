import { NativeModules, Platform } from 'react-native';

import { emitNativeEvent } from './reactNative';

let network: { defaultType: string; wifiAddress?: string } = { defaultType: 'none' };

function getNativeState(type = network.defaultType) {
  const isConnected = network.defaultType !== 'none';
  const missingAddress = Platform.OS === 'ios' ? '0.0.0.0' : undefined;
  return {
    type,
    isConnected,
    details: type === 'wifi' ? { ipAddress: network.wifiAddress ?? missingAddress } : {},
    ...(Platform.OS === 'android' && {
      isInternetReachable: isConnected && type === network.defaultType,
    }),
  };
}

/** As on a phone, only a change of the default network emits an event. */
export function setNetwork(nextNetwork: typeof network) {
  const hasDefaultChanged = nextNetwork.defaultType !== network.defaultType;
  network = nextNetwork;
  if (hasDefaultChanged) {
    emitNativeEvent('netInfo.networkStatusDidChange', getNativeState());
  }
}

NativeModules.RNCNetInfo = {
  addListener() {},
  removeListeners() {},
  configure() {},
  getCurrentState: async (requestedInterface?: string) => getNativeState(requestedInterface),
};
