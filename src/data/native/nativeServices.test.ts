import '../../../test/nativeFakes/deviceModules';
import '../../../test/nativeFakes/fileManager';
import '../../../test/nativeFakes/netInfo';
import '../../../test/nativeFakes/sound';
import { tcpState } from '../../../test/nativeFakes/tcpSockets';
import { zeroconfState } from '../../../test/nativeFakes/zeroconf';
import { createNativeServices } from './nativeServices';

jest.mock('react-native-nitro-modules', () => require('../../../test/nativeFakes/nitroModules'));
jest.mock('react-native-quick-base64', () => ({}));

// Local network use triggers a permission prompt on iOS.
it('creates the services without using the local network', () => {
  createNativeServices();
  expect(zeroconfState.serviceTypesByScanId.size).toBe(0);
  expect(tcpState.serversById.size).toBe(0);
});
