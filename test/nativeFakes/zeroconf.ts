import { NativeModules, Platform } from 'react-native';

import type { Advertisement, DiscoveredService } from '@domain/ports/discovery';

import { ServiceRegistry } from '../../dev/server/serviceRegistry';
import { emitNativeEvent } from './reactNative';

// Follows RNZeroconf.m and the patched NsdServiceImpl.java.

const UNPUBLISH_DELAY_MS = 100;
const RESOLVE_TIMEOUT_MS = 5000;
/** A cache keeps a withdrawn record this long (RFC 6762), so a scan misses a quick republication. */
const GOODBYE_TTL_MS = 1000;

type Publication = Advertisement & { type: string; withdraw(): void };

function createState() {
  return {
    /** The services on the network, including this device's. */
    registry: new ServiceRegistry(),
    host: { address: '192.0.2.1', isOnline: true },
    /** Precede the real address in each resolved service. */
    extraAddresses: [] as string[],
    serviceTypesByScanId: new Map<string, string>(),
    unsubscribeByScanId: new Map<string, () => void>(),
    publicationsByName: new Map<string, Publication>(),
    publishDelayMs: 0,
    publishError: null as { message: string; domain: string; code: number } | null,
    resolveCount: 0,
  };
}

export const zeroconfState = createState();
export const checkLocalNetworkAccess = jest.fn();

export function resetZeroconfState() {
  Object.assign(zeroconfState, createState());
  checkLocalNetworkAccess.mockResolvedValue('granted');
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
  const { type, port, txt } = zeroconfState.publicationsByName.get(name)!;
  removePublication(name);
  addPublication(type, { name: newName, port, txt });
}

function listNetworkServices() {
  let currentServices: DiscoveredService[] = [];
  const unsubscribe = zeroconfState.registry.subscribe(services => (currentServices = services));
  unsubscribe();
  return currentServices;
}

function findNetworkService(name: string) {
  return listNetworkServices().find(service => service.name === name);
}

function addPublication(type: string, advertisement: Advertisement) {
  const withdraw = zeroconfState.registry.addService(advertisement, zeroconfState.host.address);
  const { name } = listNetworkServices().at(-1)!;
  zeroconfState.publicationsByName.set(name, { ...advertisement, type, withdraw });
  emitNativeEvent('RNZeroconfServiceRegistered', { name });
  return { name };
}

function removePublication(name: string) {
  zeroconfState.publicationsByName.get(name)?.withdraw();
  zeroconfState.publicationsByName.delete(name);
}

function serializeService({ hosts, ...advertisement }: DiscoveredService) {
  return { ...advertisement, addresses: [...zeroconfState.extraAddresses, ...hosts] };
}

function startScan(scanId: string, type: string, protocol: string) {
  const reportsChanges = Platform.OS !== 'android' || Platform.Version >= 34;
  const foundServicesByName = new Map<string, DiscoveredService>();

  function handleAnnouncement(service: DiscoveredService) {
    const previousService = foundServicesByName.get(service.name);
    foundServicesByName.set(service.name, service);
    if (!previousService) {
      emitNativeEvent('RNZeroconfFound', { name: service.name, scanId });
    }
    if (!previousService || (reportsChanges && service !== previousService)) {
      emitNativeEvent('RNZeroconfResolved', { ...serializeService(service), scanId });
    }
  }

  function expireService(name: string) {
    if (!findNetworkService(name) && foundServicesByName.delete(name)) {
      emitNativeEvent('RNZeroconfRemove', { name, scanId });
    }
  }

  stopScan(scanId);
  const unsubscribe = zeroconfState.registry.subscribe(services => {
    if (zeroconfState.host.isOnline) {
      foundServicesByName.forEach(({ name }) => setTimeout(expireService, GOODBYE_TTL_MS, name));
      services.forEach(handleAnnouncement);
    }
  });
  zeroconfState.serviceTypesByScanId.set(scanId, `_${type}._${protocol}`);
  zeroconfState.unsubscribeByScanId.set(scanId, unsubscribe);
}

function stopScan(scanId: string) {
  zeroconfState.unsubscribeByScanId.get(scanId)?.();
  zeroconfState.serviceTypesByScanId.delete(scanId);
}

function waitForDelay(delayMs: number) {
  return new Promise<void>(resolve => setTimeout(resolve, delayMs));
}

function createRejection(userInfo: { message: string; domain: string; code: string | number }) {
  return Object.assign(new Error(userInfo.message), { userInfo });
}

NativeModules.RNZeroconf = {
  checkLocalNetworkAccess,
  scan: startScan,
  stop: stopScan,
  async resolveService(name: string) {
    zeroconfState.resolveCount += 1;
    const service = zeroconfState.host.isOnline && findNetworkService(name);
    if (!service) {
      await waitForDelay(RESOLVE_TIMEOUT_MS);
      throw createRejection({ message: 'timed out', domain: 'RNZeroconf', code: 'TIMEOUT' });
    }
    return serializeService(service);
  },
  async registerService(
    type: string,
    protocol: string,
    _domain: string,
    name: string,
    port: number,
    txtPairs: [string, string][],
  ) {
    await waitForDelay(zeroconfState.publishDelayMs);
    if (zeroconfState.publishError) {
      emitNativeEvent('RNZeroconfError', { ...zeroconfState.publishError, serviceName: name });
      throw createRejection(zeroconfState.publishError);
    }
    return addPublication(`_${type}._${protocol}`, {
      name,
      port,
      txt: Object.fromEntries(txtPairs),
    });
  },
  async unregisterService(name: string) {
    if (!zeroconfState.publicationsByName.has(name)) {
      throw createRejection({
        message: 'not published',
        domain: 'RNZeroconf',
        code: 'NOT_PUBLISHED',
      });
    }
    await waitForDelay(UNPUBLISH_DELAY_MS);
    removePublication(name);
    return { name };
  },
};
