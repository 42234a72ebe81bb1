import { NativeModules, Platform } from 'react-native';

import { emitNativeEvent } from './reactNative';

export const PEER_ADDRESS = { host: '192.0.2.7', port: 4000 };
export const EPHEMERAL_PORT = 50000;

const CONNECTION_INFO = { remoteAddress: PEER_ADDRESS.host, remotePort: PEER_ADDRESS.port };

interface NativeSocket {
  id: number;
  isOpen: boolean;
  hasNoDelay: boolean;
  /** A silent socket completes no write and emits no event. */
  isSilent: boolean;
  sentBytes: number[];
}

function createState() {
  return {
    sockets: [] as NativeSocket[],
    portsByServerId: new Map<number, number>(),
    attempts: [] as { route: string; timeoutMs: number }[],
    /** Java exceptions, each of which would terminate the app. */
    crashes: [] as string[],
    reachableRoutes: ['default', 'wifi'],
    hasWifiInterface: true,
    connectDelayMs: 0,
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

export function receiveBytes(socket: NativeSocket, bytes: number[]) {
  emitNativeEvent('data', { id: socket.id, data: Buffer.from(bytes).toString('base64') });
}

export function closeFromPeer(socket: NativeSocket) {
  emitNativeEvent('end', { id: socket.id });
}

let acceptedSocketCount = 0;

export function acceptConnection() {
  acceptedSocketCount += 1;
  const socket = addSocket(-acceptedSocketCount);
  const info = { id: socket.id, connection: CONNECTION_INFO };
  emitNativeEvent('connection', { id: getLatestServerId(), info });
  return socket;
}

export function failServer(error: string) {
  emitNativeEvent('error', { id: getLatestServerId(), error });
}

function getLatestServerId() {
  return [...tcpState.portsByServerId.keys()].at(-1);
}

function addSocket(id: number) {
  tcpState.sockets.push({ id, isOpen: true, hasNoDelay: false, isSilent: false, sentBytes: [] });
  return getLatestSocket();
}

function findOpenSocket(id: number) {
  return tcpState.sockets.find(socket => socket.id === id && socket.isOpen);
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
    emitNativeEvent('close', { id });
  }
}

function connectSocket(
  id: number,
  _host: string,
  _port: number,
  { interface: route = 'default', connectTimeout }: { interface?: string; connectTimeout: number },
) {
  const timeoutMs =
    Platform.OS === 'ios' ? Math.floor(connectTimeout / 1000) * 1000 : connectTimeout;
  tcpState.attempts.push({ route, timeoutMs });
  if (route === 'wifi' && !tcpState.hasWifiInterface) {
    emitNativeEvent('error', { id, error: 'Interface wifi unreachable' });
    return;
  }
  addSocket(id);
  if (tcpState.reachableRoutes.includes(route) && tcpState.connectDelayMs < timeoutMs) {
    const event = { id, connection: CONNECTION_INFO };
    setTimeout(() => emitNativeEvent('connect', event), tcpState.connectDelayMs);
  } else {
    setTimeout(() => emitNativeEvent('error', { id, error: 'connect timed out' }), timeoutMs);
  }
}

// Follows TcpSocketModule.java, the stricter of the two native implementations.
NativeModules.TcpSockets = {
  addListener() {},
  removeListeners() {},
  connect: connectSocket,
  end: closeSocket,
  destroy: closeSocket,
  setNoDelay(id: number, hasNoDelay: boolean) {
    getOpenSocket(id).hasNoDelay = hasNoDelay;
  },
  write(id: number, base64: string, msgId: number) {
    const socket = getOpenSocket(id);
    // Writes run on their own thread, so a close can overtake them.
    setTimeout(() => {
      if (socket.isOpen && !socket.isSilent) {
        socket.sentBytes.push(...Buffer.from(base64, 'base64'));
        emitNativeEvent('written', { id, msgId });
      }
    });
  },
  listen(id: number, { port }: { port: number }) {
    if ([...tcpState.portsByServerId.values()].includes(port)) {
      emitNativeEvent('error', { id, error: 'bind failed: EADDRINUSE' });
      return;
    }
    const localPort = port || EPHEMERAL_PORT;
    tcpState.portsByServerId.set(id, localPort);
    emitNativeEvent('listening', { id, connection: { localAddress: '0.0.0.0', localPort } });
  },
  close(id: number) {
    setTimeout(() => {
      if (!tcpState.portsByServerId.delete(id)) {
        throwJavaException(`No server socket with id ${id}`);
      }
    }, tcpState.serverCloseDelayMs);
  },
};
