import { networkInterfaces } from 'node:os';

import { Bonjour } from 'bonjour-service';

import { DISCOVERY_SERVICE_TYPE } from '@domain/ports/discovery';

function assertInTestNamespace() {
  const addresses = Object.values(networkInterfaces())
    .flat()
    .filter(({ family, internal }) => family === 'IPv4' && !internal);
  if (!process.send || addresses.some(({ address }) => !address.startsWith('192.0.2.'))) {
    throw new Error('Multicast is only allowed inside a namespace that NamespacePair created');
  }
}

/** The Discovery port on real mDNS. */
export function createBonjourDiscovery() {
  assertInTestNamespace();
  const bonjour = new Bonjour();
  return {
    checkAccess: async () => 'granted',
    async advertise(advertisement) {
      const service = bonjour.publish({ ...advertisement, type: DISCOVERY_SERVICE_TYPE });
      return () => service.stop();
    },
    browse({ onServices }) {
      const browser = bonjour.find({ type: DISCOVERY_SERVICE_TYPE });
      const reportServices = () =>
        onServices(
          browser.services.map(({ name, port, txt, addresses }) => ({
            name,
            port,
            txt,
            hosts: addresses,
          })),
        );
      browser.on('up', reportServices).on('down', reportServices);
      return () => browser.stop();
    },
  };
}
