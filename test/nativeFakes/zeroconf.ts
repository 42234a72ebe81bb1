import { NativeModules } from 'react-native';

import { emitNativeEvent } from './reactNative';

const UNPUBLISH_DELAY_MS = 100;

function createState() {
  return {
    serviceTypesByScanId: new Map<string, string>(),
    publicationsByName: new Map<string, object>(),
    /** Names that other devices advertise. */
    remoteNames: [] as string[],
    publishDelayMs: 0,
    publishError: null as { message: string; domain: string; code: number } | null,
  };
}

export const zeroconfState = createState();

export function resetZeroconfState() {
  Object.assign(zeroconfState, createState());
}

export function getPublishedNames() {
  return [...zeroconfState.publicationsByName.keys()];
}

/** Emits the event once for each running scan. */
export function emitScanEvent(type: 'Found' | 'Resolved' | 'Remove' | 'Error', payload: object) {
  for (const scanId of zeroconfState.serviceTypesByScanId.keys()) {
    emitNativeEvent(`RNZeroconf${type}`, { ...payload, scanId });
  }
}

/** Simulates a name conflict that iOS detects after publishing has completed. */
export function renamePublication(name: string, newName: string) {
  addPublication(newName, zeroconfState.publicationsByName.get(name)!);
  zeroconfState.publicationsByName.delete(name);
}

function addPublication(name: string, publication: object) {
  zeroconfState.publicationsByName.set(name, publication);
  emitNativeEvent('RNZeroconfServiceRegistered', { name });
}

function waitForDelay(delayMs: number) {
  return new Promise<void>(resolve => setTimeout(resolve, delayMs));
}

export const checkLocalNetworkAccess = jest.fn();

NativeModules.RNZeroconf = {
  checkLocalNetworkAccess,
  scan(scanId: string, type: string, protocol: string) {
    zeroconfState.serviceTypesByScanId.set(scanId, `_${type}._${protocol}`);
  },
  stop(scanId: string) {
    zeroconfState.serviceTypesByScanId.delete(scanId);
  },
  async registerService(
    type: string,
    protocol: string,
    _domain: string,
    requestedName: string,
    port: number,
    txtPairs: [string, string][],
  ) {
    const isNameInUse = [...zeroconfState.remoteNames, ...getPublishedNames()].includes(
      requestedName,
    );
    const name = isNameInUse ? `${requestedName} (2)` : requestedName;
    await waitForDelay(zeroconfState.publishDelayMs);
    if (zeroconfState.publishError) {
      const userInfo = { ...zeroconfState.publishError, serviceName: name };
      emitNativeEvent('RNZeroconfError', userInfo);
      throw Object.assign(new Error(userInfo.message), { userInfo });
    }
    addPublication(name, {
      type: `_${type}._${protocol}`,
      port,
      txt: Object.fromEntries(txtPairs),
    });
    return { name };
  },
  async unregisterService(name: string) {
    if (!zeroconfState.publicationsByName.has(name)) {
      throw new Error(`Service ${name} is not published`);
    }
    await waitForDelay(UNPUBLISH_DELAY_MS);
    zeroconfState.publicationsByName.delete(name);
    return { name };
  },
};
