import { captureDeviceLog } from '../../../test/nativeFakes/reactNative';
import { checkLocalNetworkAccess } from '../../../test/nativeFakes/zeroconf';
import { createDiscovery } from './zeroconfDiscovery';

it('checks access with the declared service type', async () => {
  checkLocalNetworkAccess.mockResolvedValue('denied');
  expect(await createDiscovery().checkAccess()).toBe('denied');
  expect(checkLocalNetworkAccess).toHaveBeenCalledWith('_scorelark._tcp', expect.any(Number));
});

it('logs a rejected check and reports unknown access', async () => {
  const logEntries = captureDeviceLog();
  checkLocalNetworkAccess.mockRejectedValue(new Error('No service type to check with'));
  expect(await createDiscovery().checkAccess()).toBe('unknown');
  expect(logEntries).toEqual([expect.stringContaining('checkLocalNetworkAccess')]);
});
