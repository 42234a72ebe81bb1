import {
  captureDeviceLog,
  flushNativeEvents,
  settleAfter,
} from '../../../test/nativeFakes/reactNative';
import { EPHEMERAL_PORT, PEER_ADDRESS } from '../../../test/nativeFakes/scriptedNetwork';
import {
  acceptConnection,
  failServer,
  resetTcpState,
  tcpState,
} from '../../../test/nativeFakes/tcpSockets';
import { startTcpServer } from './tcpServer';

const PORT = 4000;
const listener = { onSocket: jest.fn(), onError: jest.fn() };
let logEntries: string[];

jest.useFakeTimers();
beforeEach(() => {
  jest.clearAllMocks();
  resetTcpState();
  logEntries = captureDeviceLog();
});

async function startServerWithClient() {
  const server = await startTcpServer(PORT, listener);
  const nativeSocket = acceptConnection();
  await flushNativeEvents();
  return { server, nativeSocket };
}

it('reports the port that the system selected', async () => {
  expect((await startTcpServer(0, listener)).port).toBe(EPHEMERAL_PORT);
});

it('rejects when the port is in use', async () => {
  await startTcpServer(PORT, listener);
  await expect(settleAfter(startTcpServer(PORT, listener), 1000)).rejects.toThrow('EADDRINUSE');
  expect(listener.onError).not.toHaveBeenCalled();
});

it('rebinds a port whose close is still in progress', async () => {
  tcpState.serverCloseDelayMs = 20;
  (await startTcpServer(PORT, listener)).close();
  expect((await settleAfter(startTcpServer(PORT, listener), 1000)).port).toBe(PORT);
});

it('logs the failure that it retries', async () => {
  tcpState.serverCloseDelayMs = 20;
  (await startTcpServer(PORT, listener)).close();
  await settleAfter(startTcpServer(PORT, listener), 1000);
  expect(logEntries).toEqual([expect.stringContaining('openServer failed: Error EADDRINUSE')]);
});

it('reports the remote host of an accepted socket', async () => {
  await startServerWithClient();
  expect(listener.onSocket.mock.lastCall[0].remoteHost).toBe(PEER_ADDRESS.host);
});

it('enables TCP_NODELAY on an accepted socket', async () => {
  const { nativeSocket } = await startServerWithClient();
  expect(nativeSocket.hasNoDelay).toBe(true);
});

it('keeps accepted sockets open after close', async () => {
  const { server, nativeSocket } = await startServerWithClient();
  server.close();
  await flushNativeEvents();
  expect(tcpState.serversById.size).toBe(0);
  expect(nativeSocket.isOpen).toBe(true);
});

it('ignores a second close', async () => {
  const { server } = await startServerWithClient();
  server.close();
  server.close();
  await flushNativeEvents();
  expect(tcpState.crashes).toEqual([]);
});

it('destroys a connection that arrives after close', async () => {
  const server = await startTcpServer(PORT, listener);
  const nativeSocket = acceptConnection();
  server.close();
  await flushNativeEvents();
  expect(nativeSocket.isOpen).toBe(false);
  expect(listener.onSocket).not.toHaveBeenCalled();
});

it('reports a failure after listening', async () => {
  await startTcpServer(PORT, listener);
  failServer('accept failed');
  await flushNativeEvents();
  expect(listener.onError.mock.calls).toEqual([[new Error('accept failed')]]);
});

it('ignores close after a failure', async () => {
  const { server } = await startServerWithClient();
  failServer('accept failed');
  await flushNativeEvents();
  server.close();
  await flushNativeEvents();
  expect(tcpState.crashes).toEqual([]);
});
