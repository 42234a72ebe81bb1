import type { DiscoveredService, Discovery } from '@domain/ports/discovery';
import type { NetworkMonitor } from '@domain/ports/network';

import type { RelayClient } from './relayClient';

/** The Discovery port on the dev server's list of services. It sends no multicast. */
export function createRelayDiscovery(relay: RelayClient, isDenied: () => boolean): Discovery {
  let services: DiscoveredService[] = [];
  relay.events.subscribe(event => {
    services = event.type === 'services' ? event.services : services;
  });

  return {
    async advertise(advertisement) {
      if (isDenied()) {
        throw new Error('Local network access is denied');
      }
      const id = crypto.randomUUID();
      relay.runOverWifi(() => relay.sendRequest({ type: 'advertise', id, advertisement }));
      return () => relay.runOverWifi(() => relay.sendRequest({ type: 'close', id }));
    },
    browse(listener) {
      const reportServices = (): void =>
        isDenied()
          ? listener.onError('denied')
          : listener.onServices(relay.isWifiOn ? services : []);
      reportServices();
      return relay.events.subscribe(event => event.type === 'services' && reportServices());
    },
    checkAccess: async () => (isDenied() ? 'denied' : 'granted'),
  };
}

export function createRelayNetworkMonitor(relay: RelayClient): NetworkMonitor {
  return {
    subscribe(listener) {
      const reportNetworkState = (): void =>
        listener({
          hasLocalNetwork: relay.isWifiOn,
          ipAddress: relay.isWifiOn ? '127.0.0.1' : null,
        });
      reportNetworkState();
      return relay.wifiChanges.subscribe(reportNetworkState);
    },
  };
}
