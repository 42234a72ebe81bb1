import { emitNativeEvent, flushNativeEvents } from '../../../test/nativeFakes/reactNative';
import {
  acceptConnection,
  closeFromPeer,
  receiveBytes,
  resetTcpState,
  tcpState,
} from '../../../test/nativeFakes/tcpSockets';
import { startTcpServer } from './tcpServer';

jest.useFakeTimers();
beforeEach(resetTcpState);

async function openConnection() {
  const onSocket = jest.fn();
  await startTcpServer(0, { onSocket, onError: jest.fn() });
  const nativeSocket = acceptConnection();
  await flushNativeEvents();
  const events: unknown[] = [];
  const listener = {
    onData: (bytes: Uint8Array) => events.push(bytes),
    onClose: () => events.push('close'),
  };
  return { socket: onSocket.mock.lastCall[0], nativeSocket, listener, events };
}

it('delivers events received before setListener first, in order', async () => {
  const { socket, nativeSocket, listener, events } = await openConnection();
  receiveBytes(nativeSocket, [1]);
  receiveBytes(nativeSocket, [2, 3]);
  closeFromPeer(nativeSocket);
  await flushNativeEvents();
  socket.setListener(listener);
  expect(events).toStrictEqual([Uint8Array.of(1), Uint8Array.of(2, 3), 'close']);
});

it('writes only the bytes of a view', async () => {
  const { socket, nativeSocket } = await openConnection();
  socket.write(Uint8Array.of(1, 2, 3, 4).subarray(1, 3));
  await flushNativeEvents();
  expect(nativeSocket.sentBytes).toEqual([2, 3]);
});

describe.each(['end', 'error', 'close'])('after a native %s event', eventName => {
  it('reports one close', async () => {
    const { socket, nativeSocket, listener, events } = await openConnection();
    socket.setListener(listener);
    emitNativeEvent(eventName, { id: nativeSocket.id });
    await flushNativeEvents();
    expect(events).toEqual(['close']);
  });

  it('ignores a write', async () => {
    const { socket, nativeSocket } = await openConnection();
    nativeSocket.isOpen = false;
    emitNativeEvent(eventName, { id: nativeSocket.id });
    await flushNativeEvents();
    socket.write(Uint8Array.of(1));
    expect(tcpState.crashes).toEqual([]);
  });
});

describe.each(['end', 'destroy'])('after a local %s', methodName => {
  it('closes the native socket', async () => {
    const { socket, nativeSocket } = await openConnection();
    socket[methodName]();
    expect(nativeSocket.isOpen).toBe(false);
  });

  it('ignores a write', async () => {
    const { socket } = await openConnection();
    socket[methodName]();
    expect(() => socket.write(Uint8Array.of(1))).not.toThrow();
  });

  it('reports no event', async () => {
    const { socket, nativeSocket, listener, events } = await openConnection();
    socket.setListener(listener);
    receiveBytes(nativeSocket, [1]);
    socket[methodName]();
    await flushNativeEvents();
    expect(events).toEqual([]);
  });
});

it('flushes pending writes before end closes the socket', async () => {
  const { socket, nativeSocket } = await openConnection();
  socket.write(Uint8Array.of(1));
  socket.write(Uint8Array.of(2));
  socket.end();
  await flushNativeEvents();
  expect(nativeSocket).toMatchObject({ sentBytes: [1, 2], isOpen: false });
});

it('closes a silent socket 1 s after end', async () => {
  const { socket, nativeSocket } = await openConnection();
  nativeSocket.isSilent = true;
  socket.write(Uint8Array.of(1));
  socket.end();
  await jest.advanceTimersByTimeAsync(1000);
  expect(nativeSocket.isOpen).toBe(false);
});
