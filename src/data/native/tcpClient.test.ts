import { setPlatform, settleAfter } from '../../../test/nativeFakes/reactNative';
import {
  closeFromPeer,
  getLatestSocket,
  PEER_ADDRESS,
  receiveBytes,
  resetTcpState,
  tcpState,
} from '../../../test/nativeFakes/tcpSockets';
import { createTcpClient } from './tcpClient';

let client: ReturnType<typeof createTcpClient>;

jest.useFakeTimers();

function setUpClient(platform: 'ios' | 'android') {
  resetTcpState();
  setPlatform(platform);
  client = createTcpClient();
}

function connectToPeer(timeoutMs = 2000) {
  return settleAfter(client.connect(PEER_ADDRESS, timeoutMs), timeoutMs);
}

async function expectConnectFailures(failureCount: number) {
  for (let index = 0; index < failureCount; index += 1) {
    await expect(connectToPeer()).rejects.toThrow();
  }
}

describe.each(['ios', 'android'] as const)('on %s', platform => {
  beforeEach(() => setUpClient(platform));

  it('connects with TCP_NODELAY enabled', async () => {
    await connectToPeer();
    expect(getLatestSocket()).toMatchObject({ isOpen: true, hasNoDelay: true });
  });

  it('rejects within timeoutMs when the peer is silent', async () => {
    tcpState.reachableRoutes = [];
    await expect(connectToPeer(1000)).rejects.toThrow('timed out');
  });
});

describe('whole-second timeouts on iOS', () => {
  beforeEach(() => setUpClient('ios'));

  it('waits for the fractional part of timeoutMs', async () => {
    tcpState.connectDelayMs = 1400;
    expect((await connectToPeer(1500)).remoteHost).toBe(PEER_ADDRESS.host);
  });

  it('closes a socket that connects after timeoutMs', async () => {
    tcpState.connectDelayMs = 1600;
    await expect(connectToPeer(1500)).rejects.toThrow('timed out');
    await jest.advanceTimersByTimeAsync(100);
    expect(getLatestSocket().isOpen).toBe(false);
  });
});

describe('event order on Android', () => {
  beforeEach(() => setUpClient('android'));

  it('delivers data that precedes the connect event', async () => {
    const onData = jest.fn();
    const connection = connectToPeer();
    receiveBytes(getLatestSocket(), [7]);
    (await connection).setListener({ onData, onClose: jest.fn() });
    expect(onData).toHaveBeenCalledWith(Uint8Array.of(7));
  });

  it('closes a socket whose end event precedes the connect event', async () => {
    tcpState.hasWifiInterface = false;
    const connection = client.connect(PEER_ADDRESS, 2000);
    closeFromPeer(getLatestSocket());
    await expect(settleAfter(connection, 0)).rejects.toThrow();
    expect(getLatestSocket().isOpen).toBe(false);
    expect(tcpState.crashes).toEqual([]);
  });
});

describe('route selection on Android', () => {
  beforeEach(() => setUpClient('android'));

  it.each([
    ['a hotspot host', { reachableRoutes: ['default'], hasWifiInterface: false }],
    ['a hotspot host that is also on Wi-Fi', { reachableRoutes: ['default'] }],
    ['a phone on Wi-Fi without internet access', { reachableRoutes: ['wifi'] }],
  ])('connects %s on the first call', async (_description, network) => {
    Object.assign(tcpState, network);
    expect((await connectToPeer(1000)).remoteHost).toBe(PEER_ADDRESS.host);
  });

  it('gives a known route the whole timeout', async () => {
    tcpState.reachableRoutes = ['wifi'];
    await connectToPeer();
    await connectToPeer(2000);
    expect(tcpState.attempts.at(-1)).toEqual({ route: 'wifi', timeoutMs: 2000 });
  });

  it.each([1, 2, 3, 4, 5, 6])('reconnects at once after %i failed calls', async failureCount => {
    tcpState.reachableRoutes = ['wifi'];
    await connectToPeer();
    tcpState.reachableRoutes = [];
    await expectConnectFailures(failureCount);
    tcpState.reachableRoutes = ['wifi'];
    tcpState.attempts = [];
    await connectToPeer();
    expect(tcpState.attempts).toMatchObject([{ route: 'wifi' }]);
  });

  it('switches route by the fifth call after the known route stops working', async () => {
    await connectToPeer();
    tcpState.reachableRoutes = ['wifi'];
    await expectConnectFailures(4);
    expect((await connectToPeer()).remoteHost).toBe(PEER_ADDRESS.host);
  });
});
