import { DeviceEventEmitter } from 'react-native';

import { emitNativeEvent, setPlatform, settleAfter } from '../../../test/nativeFakes/reactNative';
import { PEER_ADDRESS } from '../../../test/nativeFakes/scriptedNetwork';
import {
  closeFromPeer,
  getLatestSocket,
  listOpenSockets,
  receiveBytes,
  resetTcpState,
  tcpState,
} from '../../../test/nativeFakes/tcpSockets';
import { createTcpClient } from './tcpClient';

let client: ReturnType<typeof createTcpClient>;

jest.useFakeTimers();

function setUpClient(platform: 'ios' | 'android') {
  jest.clearAllTimers();
  DeviceEventEmitter.removeAllListeners();
  resetTcpState();
  setPlatform(platform);
  client = createTcpClient();
}

function connectToPeer(timeoutMs = 2000) {
  return settleAfter(client.connect(PEER_ADDRESS, timeoutMs), timeoutMs);
}

/** Starts each call as soon as the one before it rejects. */
async function dialDuringOutage(callCount: number, timeoutMs = 2000) {
  const { reachableRoutes } = tcpState;
  tcpState.reachableRoutes = [];
  const dialRepeatedly = async () => {
    for (let index = 0; index < callCount; index += 1) {
      await expect(client.connect(PEER_ADDRESS, timeoutMs)).rejects.toThrow('timed out');
    }
  };
  await settleAfter(dialRepeatedly(), callCount * timeoutMs);
  Object.assign(tcpState, { reachableRoutes, attempts: [] });
}

describe.each(['ios', 'android'] as const)('on %s', platform => {
  beforeEach(() => setUpClient(platform));

  it('connects with TCP_NODELAY enabled', async () => {
    await connectToPeer();
    expect(getLatestSocket()).toMatchObject({ isOpen: true, hasNoDelay: true });
  });

  it.each(['2001:db8::7', 'fe80::7%wlan0'])('passes the IPv6 host %s unchanged', async host => {
    await settleAfter(client.connect({ host, port: 4000 }, 250), 0);
    expect(tcpState.attempts).toMatchObject([{ host }]);
  });

  it.each([250, 1000, 3000])('rejects within a timeout of %i ms', async timeoutMs => {
    tcpState.reachableRoutes = [];
    await expect(connectToPeer(timeoutMs)).rejects.toThrow('timed out');
  });

  it('connects late in a timeout of 250 ms', async () => {
    tcpState.network.connectDelayMs = 240;
    expect((await connectToPeer(250)).remoteHost).toBe(PEER_ADDRESS.host);
  });

  it('leaves no socket open after 120 short timeouts', async () => {
    await dialDuringOutage(120, 250);
    expect(listOpenSockets()).toEqual([]);
  });

  it('leaves no event listener after 120 short timeouts without Wi-Fi', async () => {
    tcpState.hasWifiInterface = false;
    await dialDuringOutage(120, 250);
    expect(DeviceEventEmitter.listenerCount('data')).toBe(0);
  });
});

describe('whole-second timeouts on iOS', () => {
  beforeEach(() => setUpClient('ios'));

  it('waits for the fractional part of timeoutMs', async () => {
    tcpState.network.connectDelayMs = 1400;
    expect((await connectToPeer(1500)).remoteHost).toBe(PEER_ADDRESS.host);
  });

  it('cancels the native attempt at timeoutMs', async () => {
    tcpState.network.connectDelayMs = 1600;
    await expect(connectToPeer(1500)).rejects.toThrow('timed out');
    expect(getLatestSocket().isOpen).toBe(false);
  });
});

describe('threads on Android', () => {
  beforeEach(() => setUpClient('android'));

  it.each([250, 3000])('blocks one thread during %i ms timeouts', async timeoutMs => {
    await dialDuringOutage(10, timeoutMs);
    expect(tcpState.maxPendingConnectCount).toBe(1);
  });

  it('delivers data that precedes the connect event', async () => {
    const onData = jest.fn();
    const connection = connectToPeer();
    receiveBytes(getLatestSocket(), [7]);
    (await connection).setListener({ onData, onClose: jest.fn() });
    expect(onData).toHaveBeenCalledWith(Uint8Array.of(7));
  });

  it('closes a socket whose end event precedes the connect event', async () => {
    tcpState.reachableRoutes = [];
    const connection = client.connect(PEER_ADDRESS, 2000);
    const socket = getLatestSocket();
    closeFromPeer(socket);
    emitNativeEvent('connect', { id: socket.id, connection: {} });
    await expect(settleAfter(connection, 2000)).rejects.toThrow();
    expect(socket.isOpen).toBe(false);
    expect(tcpState.crashes).toEqual([]);
  });
});

describe('route selection on Android', () => {
  beforeEach(() => setUpClient('android'));

  it.each([
    ['a phone on Wi-Fi without internet access', 250, { reachableRoutes: ['wifi'] }],
    ['a hotspot host', 250, { reachableRoutes: ['default'], hasWifiInterface: false }],
    ['a hotspot host that is also on Wi-Fi', 1000, { reachableRoutes: ['default'] }],
  ])('connects %s on a first call of %i ms', async (_description, timeoutMs, network) => {
    Object.assign(tcpState, network);
    expect((await connectToPeer(timeoutMs)).remoteHost).toBe(PEER_ADDRESS.host);
  });

  it('gives the last working route the whole timeout', async () => {
    tcpState.reachableRoutes = ['default'];
    await connectToPeer();
    await connectToPeer(2000);
    expect(tcpState.attempts.at(-1)).toMatchObject({ route: 'default', timeoutMs: 2000 });
  });

  it.each([1, 2, 3])(
    'tries the last working route first after %i failed calls',
    async callCount => {
      tcpState.reachableRoutes = ['default'];
      await connectToPeer();
      await dialDuringOutage(callCount);
      await connectToPeer();
      expect(tcpState.attempts).toMatchObject([{ route: 'default' }]);
    },
  );

  it('switches route on the second long call after the last one stops working', async () => {
    await connectToPeer();
    tcpState.reachableRoutes = ['default'];
    await expect(connectToPeer()).rejects.toThrow('timed out');
    expect((await connectToPeer()).remoteHost).toBe(PEER_ADDRESS.host);
  });

  it('switches route on the first long call after short calls have failed', async () => {
    await connectToPeer();
    tcpState.reachableRoutes = ['default'];
    await expect(connectToPeer(250)).rejects.toThrow('timed out');
    expect((await connectToPeer()).remoteHost).toBe(PEER_ADDRESS.host);
  });

  it('connects over a round trip of 2 s on the second call of 3 s', async () => {
    tcpState.network.connectDelayMs = 2000;
    await expect(connectToPeer(3000)).rejects.toThrow('timed out');
    expect((await connectToPeer(3000)).remoteHost).toBe(PEER_ADDRESS.host);
  });
});
