import { NativeModules, Platform } from 'react-native';

import type { TcpServer, TcpSocket } from '@domain/ports/sockets';

import { emitNativeEvent } from './reactNative';
import { createIdleSocket, rejectAfterTimeout, ScriptedNetwork } from './scriptedNetwork';

// Follows the patched TcpSocketModule.java, which is stricter than iOS, except where noted.

interface NativeSocket {
  id: number;
  isOpen: boolean;
  hasNoDelay: boolean;
  /** A silent socket completes no write. */
  isSilent: boolean;
  sentBytes: number[];
  /** Absent while connecting. */
  transport?: TcpSocket;
}

function createState() {
  return {
    /** Any implementation of the Sockets port. It carries the bytes. */
    network: new ScriptedNetwork(),
    sockets: [] as NativeSocket[],
    serversById: new Map<number, TcpServer>(),
    attempts: [] as { host: string; route: string; timeoutMs: number }[],
    /** Java exceptions, each of which would terminate the app. */
    crashes: [] as string[],
    /** A connection by any other route times out. */
    reachableRoutes: ['default', 'wifi'],
    hasWifiInterface: true,
    /** On Android, each one blocks one of the library's two threads. */
    pendingConnectCount: 0,
    maxPendingConnectCount: 0,
    serverCloseDelayMs: 0,
  };
}

export const tcpState = createState();

export function resetTcpState() {
  Object.assign(tcpState, createState());
}

export function getLatestSocket() {
  return tcpState.sockets.at(-1)!;
}

export function listOpenSockets() {
  return tcpState.sockets.filter(socket => socket.isOpen);
}

export function receiveBytes(socket: NativeSocket, bytes: number[] | Uint8Array) {
  emitNativeEvent('data', { id: socket.id, data: Buffer.from(bytes).toString('base64') });
}

export function closeFromPeer(socket: NativeSocket) {
  emitNativeEvent('end', { id: socket.id });
}

let acceptedSocketCount = 0;

export function acceptConnection(transport = createIdleSocket(), serverId = getLatestServerId()) {
  acceptedSocketCount += 1;
  const socket = addSocket(-acceptedSocketCount);
  const info = { id: socket.id, connection: { remoteAddress: transport.remoteHost } };
  emitNativeEvent('connection', { id: serverId, info });
  attachTransport(socket, transport);
  return socket;
}

export function failServer(error: string, serverId = getLatestServerId()) {
  emitNativeEvent('error', { id: serverId, error });
}

function getLatestServerId() {
  return [...tcpState.serversById.keys()].at(-1);
}

function addSocket(id: number) {
  tcpState.sockets.push({ id, isOpen: true, hasNoDelay: false, isSilent: false, sentBytes: [] });
  return getLatestSocket();
}

function attachTransport(socket: NativeSocket, transport: TcpSocket) {
  socket.transport = transport;
  transport.setListener({
    onData: bytes => receiveBytes(socket, bytes),
    onClose: () => closeFromPeer(socket),
  });
}

function findOpenSocket(id: number) {
  return listOpenSockets().find(socket => socket.id === id);
}

function throwJavaException(message: string): never {
  tcpState.crashes.push(message);
  throw new Error(message);
}

function getOpenSocket(id: number) {
  return findOpenSocket(id) ?? throwJavaException(`No socket with id ${id}`);
}

function closeSocket(id: number) {
  const socket = findOpenSocket(id);
  if (socket) {
    socket.isOpen = false;
    socket.transport?.destroy();
    emitNativeEvent('close', { id });
  }
}

async function openTransport(host: string, port: number, route: string, timeoutMs: number) {
  if (route === 'wifi' && !tcpState.hasWifiInterface) {
    throw new Error('Interface wifi unreachable');
  }
  return tcpState.reachableRoutes.includes(route)
    ? tcpState.network.connect({ host, port }, timeoutMs)
    : rejectAfterTimeout(timeoutMs);
}

function changePendingConnectCount(delta: number) {
  tcpState.pendingConnectCount += delta;
  tcpState.maxPendingConnectCount = Math.max(
    tcpState.maxPendingConnectCount,
    tcpState.pendingConnectCount,
  );
}

async function connectSocket(
  id: number,
  host: string,
  port: number,
  { interface: route = 'default', connectTimeout }: { interface?: string; connectTimeout: number },
) {
  const timeoutUnitMs = Platform.OS === 'ios' ? 1000 : 1;
  const timeoutMs = Math.floor(connectTimeout / timeoutUnitMs) * timeoutUnitMs;
  tcpState.attempts.push({ host, route, timeoutMs });
  const socket = addSocket(id);
  changePendingConnectCount(1);
  const result = await openTransport(host, port, route, timeoutMs).catch((error: Error) => error);
  changePendingConnectCount(-1);
  if (result instanceof Error) {
    emitNativeEvent('error', { id, error: result.message });
    emitNativeEvent('close', { id });
  } else if (socket.isOpen) {
    emitNativeEvent('connect', { id, connection: { remoteAddress: host } });
    attachTransport(socket, result);
  } else {
    result.destroy();
  }
}

async function startServer(id: number, { port }: { port: number }) {
  try {
    const server = await tcpState.network.listen(port, {
      onSocket: transport => acceptConnection(transport, id),
      onError: error => failServer(error.message, id),
    });
    tcpState.serversById.set(id, server);
    const connection = { localAddress: '0.0.0.0', localPort: server.port };
    emitNativeEvent('listening', { id, connection });
  } catch (error) {
    failServer((error as Error).message, id);
  }
}

NativeModules.TcpSockets = {
  addListener() {},
  removeListeners() {},
  connect: connectSocket,
  listen: startServer,
  end: closeSocket,
  destroy: closeSocket,
  setNoDelay(id: number, hasNoDelay: boolean) {
    getOpenSocket(id).hasNoDelay = hasNoDelay;
  },
  write(id: number, base64: string, msgId: number) {
    const socket = getOpenSocket(id);
    // Writes run on their own thread, so a close can overtake them.
    Promise.resolve().then(() => {
      if (socket.isOpen && !socket.isSilent) {
        const bytes = new Uint8Array(Buffer.from(base64, 'base64'));
        bytes.forEach(byte => socket.sentBytes.push(byte));
        socket.transport?.write(bytes);
        emitNativeEvent('written', { id, msgId });
      }
    });
  },
  close(id: number) {
    setTimeout(() => {
      const server =
        tcpState.serversById.get(id) ?? throwJavaException(`No server socket with id ${id}`);
      server.close();
      tcpState.serversById.delete(id);
    }, tcpState.serverCloseDelayMs);
  },
};
