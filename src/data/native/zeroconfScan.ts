import Zeroconf, { type Service, type ZeroconfError } from 'react-native-zeroconf';

import {
  type BrowseListener,
  type DiscoveredService,
  DISCOVERY_SERVICE_TYPE,
} from '@domain/ports/discovery';
import type { Unsubscribe } from '@domain/ports/subscription';

import { appLifecycle } from './appLifecycle';

export const SERVICE_TYPE_OPTIONS = { type: DISCOVERY_SERVICE_TYPE, protocol: 'tcp' };

const DNSSD_POLICY_DENIED = -65570;
const NSD_PERMISSION_DENIED = 7;

function isAccessDenied({ domain, code }: ZeroconfError): boolean {
  return (
    (domain === 'DNSSD' && code === DNSSD_POLICY_DENIED) ||
    (domain === 'NsdManager' && code === NSD_PERMISSION_DENIED)
  );
}

function convertService({ name, port, txt, ipv4, ipv6 }: Service): DiscoveredService {
  // Displays listen on IPv4, but before Android 14 the only resolved address may be IPv6.
  return { name, port, txt, hosts: ipv4.length > 0 ? ipv4 : ipv6 };
}

/** Restarts the scan whenever the app becomes active, because suspension can end it. */
export function startScan(zeroconf: Zeroconf, onRestart?: () => void): Unsubscribe {
  zeroconf.scan(SERVICE_TYPE_OPTIONS);
  const unsubscribeLifecycle = appLifecycle.subscribe(state => {
    if (state === 'active') {
      zeroconf.scan(SERVICE_TYPE_OPTIONS);
      onRestart?.();
    }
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
  const reportServices = (): void => listener.onServices([...servicesByName.values()]);

  const stopScan = startScan(zeroconf, () => {
    // A restarted scan emits no `remove` for services that have disappeared.
    servicesByName.clear();
    reportServices();
  });

  function stopBrowsing(): void {
    zeroconf.removeDeviceListeners();
    stopScan();
  }

  zeroconf.on('resolved', service => {
    servicesByName.set(service.name, convertService(service));
    reportServices();
  });
  zeroconf.on('remove', name => {
    servicesByName.delete(name);
    reportServices();
  });
  zeroconf.on('error', error => {
    // An error with a serviceName concerns one resolution or publication, not the scan.
    if (error.serviceName === undefined) {
      stopBrowsing();
      listener.onError(isAccessDenied(error) ? 'denied' : 'failed');
    }
  });

  return stopBrowsing;
}
