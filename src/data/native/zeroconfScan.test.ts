import { DeviceEventEmitter } from 'react-native';

import {
  captureDeviceLog,
  flushNativeEvents,
  installAppState,
  setAndroidApiLevel,
  setAppState,
  setPlatform,
} from '../../../test/nativeFakes/reactNative';
import {
  emitScanEvent,
  resetZeroconfState,
  zeroconfState,
} from '../../../test/nativeFakes/zeroconf';
import { browseServices } from './zeroconfScan';

const SERVICE = { name: 'Court 1', port: 4000, txt: { id: 'a1' } };

jest.useFakeTimers();
beforeEach(() => {
  DeviceEventEmitter.removeAllListeners();
  jest.clearAllTimers();
  captureDeviceLog();
  setPlatform('ios');
  installAppState();
  resetZeroconfState();
});

function startBrowsing() {
  const listener = { onServices: jest.fn(), onError: jest.fn() };
  return { ...listener, unsubscribe: browseServices(listener) };
}

function deliverScanEvent(...event: Parameters<typeof emitScanEvent>) {
  emitScanEvent(...event);
  return flushNativeEvents();
}

function resolveService(overrides = {}) {
  return deliverScanEvent('Resolved', { ...SERVICE, addresses: ['192.0.2.7'], ...overrides });
}

it('scans for _scorelark._tcp', () => {
  startBrowsing();
  expect([...zeroconfState.serviceTypesByScanId.values()]).toEqual(['_scorelark._tcp']);
});

it('reports nothing before a service is resolved', () => {
  expect(startBrowsing().onServices).not.toHaveBeenCalled();
});

it.each([
  [['fe80::1', '192.0.2.7'], ['192.0.2.7']],
  [
    ['192.0.2.7', '2001:db8::1'],
    ['192.0.2.7', '2001:db8::1'],
  ],
  [['127.0.0.1', '192.0.0.2', '::1', '2001:db8::1'], ['2001:db8::1']],
])('reports addresses %j as hosts %j', async (addresses, hosts) => {
  const { onServices } = startBrowsing();
  await resolveService({ addresses });
  expect(onServices).toHaveBeenLastCalledWith([{ ...SERVICE, hosts }]);
});

it('omits an unresolved service', async () => {
  const { onServices } = startBrowsing();
  await deliverScanEvent('Found', { name: 'Court 2' });
  await resolveService();
  expect(onServices.mock.lastCall[0]).toMatchObject([SERVICE]);
});

it('keeps a resolved service that is found on a second interface', async () => {
  const { onServices } = startBrowsing();
  await resolveService();
  await deliverScanEvent('Found', { name: SERVICE.name });
  await resolveService({ name: 'Court 2' });
  expect(onServices.mock.lastCall[0]).toMatchObject([SERVICE, { name: 'Court 2' }]);
});

it('drops a removed service', async () => {
  const { onServices } = startBrowsing();
  await resolveService();
  await deliverScanEvent('Remove', { name: SERVICE.name });
  expect(onServices).toHaveBeenLastCalledWith([]);
});

it('keeps one subscription running when another ends', async () => {
  const endedSubscription = startBrowsing();
  const activeSubscription = startBrowsing();
  endedSubscription.unsubscribe();
  await resolveService();
  expect(endedSubscription.onServices).not.toHaveBeenCalled();
  expect(activeSubscription.onServices).toHaveBeenCalledTimes(1);
});

it.each([
  ['DNSSD', -65570, 'denied'],
  ['NsdManager', 7, 'denied'],
  ['DNSSD', -65555, 'failed'],
  ['NsdManager', 0, 'failed'],
])('stops on %s error %i with reason "%s"', async (domain, code, expectedReason) => {
  const { onError } = startBrowsing();
  await deliverScanEvent('Error', { domain, code });
  expect(onError.mock.calls).toEqual([[expectedReason]]);
  expect(zeroconfState.serviceTypesByScanId.size).toBe(0);
});

it('ignores an error that concerns one service', async () => {
  const { onError } = startBrowsing();
  await deliverScanEvent('Error', { domain: 'RNZeroconf', code: 'TIMEOUT', serviceName: 'Gym' });
  expect(onError).not.toHaveBeenCalled();
});

describe('when the app becomes active after suspension', () => {
  function suspendAndResume() {
    setAppState('background');
    zeroconfState.serviceTypesByScanId.clear();
    setAppState('active');
  }

  it('restarts the scan', () => {
    startBrowsing();
    suspendAndResume();
    expect(zeroconfState.serviceTypesByScanId.size).toBe(1);
  });

  it('discards stale services', async () => {
    const { onServices } = startBrowsing();
    await resolveService();
    suspendAndResume();
    expect(onServices).toHaveBeenLastCalledWith([]);
  });

  it('does not restart an ended subscription', () => {
    startBrowsing().unsubscribe();
    suspendAndResume();
    expect(zeroconfState.serviceTypesByScanId.size).toBe(0);
  });
});

function publishRemoteService(overrides = {}) {
  return zeroconfState.registry.addService({ ...SERVICE, ...overrides }, '192.0.2.7');
}

it.each([
  ['iOS', () => setPlatform('ios')],
  ['Android 14', () => setAndroidApiLevel(34)],
  ['Android 13', () => setAndroidApiLevel(33)],
])('reports the TXT record of a republished service on %s', async (_name, selectPlatform) => {
  selectPlatform();
  const withdrawService = publishRemoteService();
  const { onServices } = startBrowsing();
  await flushNativeEvents();
  withdrawService();
  publishRemoteService({ txt: { id: 'b2' } });
  await jest.advanceTimersByTimeAsync(2000);
  expect(onServices.mock.lastCall[0]).toMatchObject([{ txt: { id: 'b2' } }]);
});

describe('polling before Android 14', () => {
  async function browseRemoteService() {
    setAndroidApiLevel(33);
    const withdrawService = publishRemoteService();
    const subscription = startBrowsing();
    await flushNativeEvents();
    return { ...subscription, withdrawService };
  }

  it('does not report an unchanged service again', async () => {
    const { onServices } = await browseRemoteService();
    await jest.advanceTimersByTimeAsync(10_000);
    expect(onServices).toHaveBeenCalledTimes(1);
  });

  it.each(['unsubscribe', 'withdrawService'] as const)('stops after %s', async functionName => {
    (await browseRemoteService())[functionName]();
    await jest.advanceTimersByTimeAsync(10_000);
    expect(zeroconfState.resolveCount).toBe(0);
  });

  it('backs off while a service does not answer', async () => {
    await browseRemoteService();
    zeroconfState.host.isOnline = false;
    await jest.advanceTimersByTimeAsync(600_000);
    expect(zeroconfState.resolveCount).toBe(8);
  });
});
