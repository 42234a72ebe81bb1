import Zeroconf from 'react-native-zeroconf';

import type { Discovery } from '@domain/ports/discovery';

import { createAdvertiser } from './zeroconfAdvertiser';
import { logZeroconfError } from './zeroconfError';
import { browseServices, SERVICE_TYPE_OPTIONS } from './zeroconfScan';

export function createDiscovery(): Discovery {
  const zeroconf = new Zeroconf();
  return {
    advertise: createAdvertiser(zeroconf).advertise,
    browse: browseServices,
    checkAccess: () =>
      zeroconf.checkLocalNetworkAccess(SERVICE_TYPE_OPTIONS).catch(error => {
        logZeroconfError('checkLocalNetworkAccess', error);
        return 'unknown';
      }),
  };
}
