import { Platform } from 'react-native';
import Zeroconf, { type Service } from 'react-native-zeroconf';
import { stringify } from 'safe-stable-stringify';

import {
  type BrowseListener,
  type DiscoveredService,
  DISCOVERY_SERVICE_TYPE,
} from '@domain/ports/discovery';
import type { Unsubscribe } from '@domain/ports/subscription';

import { appLifecycle } from './appLifecycle';
import { isReachableAddress } from './reachableAddress';
import { isAccessDenied, logZeroconfError } from './zeroconfError';
import { pollService } from './zeroconfPolling';

export const SERVICE_TYPE_OPTIONS = { type: DISCOVERY_SERVICE_TYPE, protocol: 'tcp' };

const ANDROID_14_API_LEVEL = 34;

/** Before Android 14, a scan resolves a service once and misses later TXT or address changes. */
function isPollingRequired(): boolean {
  return Platform.OS === 'android' && Platform.Version < ANDROID_14_API_LEVEL;
}

function convertService({ name, port, txt, addresses }: Service): DiscoveredService {
  return { name, port, txt, hosts: addresses.filter(isReachableAddress) };
}

/** Restarts the scan whenever the app becomes active again, because suspension can end it. */
export function startScan(zeroconf: Zeroconf, onRestart?: () => void): Unsubscribe {
  zeroconf.scan(SERVICE_TYPE_OPTIONS);
  let wasActive = true;
  const unsubscribeLifecycle = appLifecycle.subscribe(state => {
    const isActive = state === 'active';
    if (isActive && !wasActive) {
      zeroconf.scan(SERVICE_TYPE_OPTIONS);
      onRestart?.();
    }
    wasActive = isActive;
  });
  return () => {
    unsubscribeLifecycle();
    zeroconf.stop();
  };
}

export function browseServices(listener: BrowseListener): Unsubscribe {
  // Each instance owns one native scan, so concurrent subscriptions are independent.
  const zeroconf = new Zeroconf();
  // getServices() drops a service's addresses when Android finds it on a second interface.
  const servicesByName = new Map<string, DiscoveredService>();
  const stopPollingByName = new Map<string, Unsubscribe>();
  const reportServices = (): void => listener.onServices([...servicesByName.values()]);

  function updateService(service: Service): void {
    const discoveredService = convertService(service);
    if (stringify(discoveredService) !== stringify(servicesByName.get(service.name))) {
      servicesByName.set(service.name, discoveredService);
      reportServices();
    }
  }

  function startPolling(name: string): void {
    const options = { ...SERVICE_TYPE_OPTIONS, name };
    stopPollingByName.set(
      name,
      pollService(() => zeroconf.resolveService(options), updateService),
    );
  }

  function removeService(name: string): void {
    servicesByName.delete(name);
    stopPollingByName.get(name)?.();
    stopPollingByName.delete(name);
  }

  function removeAllServices(): void {
    [...servicesByName.keys()].forEach(removeService);
  }

  const stopScan = startScan(zeroconf, () => {
    // A restarted scan emits no `remove` for services that have disappeared.
    removeAllServices();
    reportServices();
  });

  function stopBrowsing(): void {
    zeroconf.removeDeviceListeners();
    stopScan();
    removeAllServices();
  }

  zeroconf.on('resolved', service => {
    if (isPollingRequired() && !stopPollingByName.has(service.name)) {
      startPolling(service.name);
    }
    updateService(service);
  });
  zeroconf.on('remove', name => {
    removeService(name);
    reportServices();
  });
  zeroconf.on('error', error => {
    // An error with a serviceName concerns one resolution or publication, not the scan.
    if (error.serviceName === undefined) {
      logZeroconfError('scan', error);
      stopBrowsing();
      listener.onError(isAccessDenied(error) ? 'denied' : 'failed');
    }
  });

  return stopBrowsing;
}
