import { setNetwork } from '../../../test/nativeFakes/netInfo';
import { flushNativeEvents, setPlatform } from '../../../test/nativeFakes/reactNative';
import { createNetworkMonitor } from './networkMonitor';

const wifiAddress = '192.0.2.7';
const CONNECTED = { hasLocalNetwork: true, ipAddress: wifiAddress };
const DISCONNECTED = { hasLocalNetwork: false, ipAddress: null };

const fetchSpy = jest.spyOn(globalThis, 'fetch').mockReturnValue(new Promise(() => {}));
let unsubscribe: () => void;

jest.useFakeTimers();
afterEach(() => unsubscribe());

async function subscribeOnNetwork(network: Parameters<typeof setNetwork>[0]) {
  setNetwork(network);
  const listener = jest.fn();
  unsubscribe = createNetworkMonitor().subscribe(listener);
  await flushNativeEvents();
  return listener;
}

describe.each(['ios', 'android'] as const)('on %s', platform => {
  beforeEach(() => setPlatform(platform));

  it('never calls fetch', async () => {
    await subscribeOnNetwork({ defaultType: 'wifi', wifiAddress });
    setNetwork({ defaultType: 'cellular' });
    await jest.advanceTimersByTimeAsync(120_000);
    expect(fetchSpy).not.toHaveBeenCalled();
  });

  it.each(['wifi', 'cellular', 'vpn'])('finds Wi-Fi when the default is %s', async defaultType => {
    const listener = await subscribeOnNetwork({ defaultType, wifiAddress });
    expect(listener.mock.calls).toEqual([[CONNECTED]]);
  });

  it('reports a null ipAddress for Wi-Fi without an address', async () => {
    const listener = await subscribeOnNetwork({ defaultType: 'wifi' });
    expect(listener).toHaveBeenLastCalledWith({ hasLocalNetwork: true, ipAddress: null });
  });

  it('omits the 464XLAT address of an IPv6-only network', async () => {
    const listener = await subscribeOnNetwork({ defaultType: 'wifi', wifiAddress: '192.0.0.2' });
    expect(listener).toHaveBeenLastCalledWith({ hasLocalNetwork: true, ipAddress: null });
  });

  it('reports each change once', async () => {
    const listener = await subscribeOnNetwork({ defaultType: 'wifi', wifiAddress });
    setNetwork({ defaultType: 'cellular' });
    await jest.advanceTimersByTimeAsync(60_000);
    expect(listener.mock.calls).toEqual([[CONNECTED], [DISCONNECTED]]);
  });

  it('detects Wi-Fi that connects without a native event', async () => {
    const listener = await subscribeOnNetwork({ defaultType: 'cellular' });
    setNetwork({ defaultType: 'cellular', wifiAddress });
    await jest.advanceTimersByTimeAsync(5000);
    expect(listener).toHaveBeenLastCalledWith(CONNECTED);
  });

  it('reports nothing after an immediate unsubscribe', async () => {
    const listener = jest.fn();
    unsubscribe = createNetworkMonitor().subscribe(listener);
    unsubscribe();
    await flushNativeEvents();
    expect(listener).not.toHaveBeenCalled();
  });
});
