import { Platform } from 'react-native';
import TcpSockets from 'react-native-tcp-socket';

import { systemTime } from '@data/time/systemTime';
import type { SocketAddress, Sockets, TcpSocket } from '@domain/ports/sockets';

import { wrapSocket } from './tcpConnection';
import { withTimeout } from './withTimeout';

/** `wifi` binds the socket to the Wi-Fi network. `default` leaves routing to the system. */
type Route = 'wifi' | 'default';

/** A shorter attempt can expire while the peer's radio is in power-save mode. */
const MIN_SPLIT_ATTEMPT_MS = 500;

interface ConnectAttempt {
  socket: TcpSocket;
  /** Resolves to `socket` once it is connected. */
  result: Promise<TcpSocket>;
}

function startAttempt(address: SocketAddress, timeoutMs: number, route: Route): ConnectAttempt {
  const nativeSocket = new TcpSockets.Socket();
  // Wrapped before `connect`, because Android can emit `data` and `end` first.
  const socket = wrapSocket(nativeSocket);
  const result = new Promise<TcpSocket>((resolve, reject) => {
    nativeSocket.once('error', reject);
    nativeSocket.once('end', () => reject(new Error('connect failed: closed by peer')));
    nativeSocket.once('connect', () => {
      // On Android, setNoDelay on a destroyed socket terminates the app.
      if (!nativeSocket.destroyed) {
        nativeSocket.setNoDelay(true);
        resolve(socket);
      }
    });
  });
  nativeSocket.connect({
    host: address.host,
    port: address.port,
    connectTimeout: Math.ceil(timeoutMs),
    ...(route === 'wifi' && { interface: route }),
  });
  return { socket, result };
}

/** iOS truncates its timeout to whole seconds, so a timer cancels the attempt. */
async function connectOnIos(address: SocketAddress, timeoutMs: number): Promise<TcpSocket> {
  const attempt = startAttempt(address, Math.ceil(timeoutMs / 1000) * 1000, 'default');
  try {
    return await withTimeout(attempt.result, timeoutMs, 'connect');
  } catch (error) {
    attempt.socket.destroy();
    throw error;
  }
}

/**
 * The default route is cellular while Wi-Fi has no internet access, and a phone that hosts a
 * hotspot cannot reach its clients through `wifi`. A call tries the route that last worked, then
 * the other in the remaining time. A wrong route can fail silently, so a long timeout is split
 * between both, unless the previous call to that host connected or was split.
 *
 * Only the native timeout ends an attempt. Each blocks one of the library's two threads until
 * then, and destroy() could overtake it and orphan a connection.
 */
function createAndroidClient(): Pick<Sockets, 'connect'> {
  let preferredRoute: Route = 'wifi';
  const isSplitDueByHost = new Map<string, boolean>();

  function allocateFirstAttemptMs(host: string, timeoutMs: number): number {
    const isSplit = timeoutMs >= 2 * MIN_SPLIT_ATTEMPT_MS && (isSplitDueByHost.get(host) ?? true);
    isSplitDueByHost.set(host, !isSplit);
    return isSplit ? timeoutMs / 2 : timeoutMs;
  }

  async function connectByRoute(
    address: SocketAddress,
    timeoutMs: number,
    route: Route,
  ): Promise<TcpSocket> {
    const socket = await startAttempt(address, timeoutMs, route).result;
    preferredRoute = route;
    isSplitDueByHost.set(address.host, false);
    return socket;
  }

  return {
    async connect(address, timeoutMs) {
      const deadlineMs = systemTime.getMonotonicTimeMs() + timeoutMs;
      const firstAttemptMs = allocateFirstAttemptMs(address.host, timeoutMs);
      try {
        return await connectByRoute(address, firstAttemptMs, preferredRoute);
      } catch (error) {
        const remainingMs = deadlineMs - systemTime.getMonotonicTimeMs();
        if (remainingMs <= 0) {
          throw error;
        }
        return connectByRoute(address, remainingMs, preferredRoute === 'wifi' ? 'default' : 'wifi');
      }
    },
  };
}

export function createTcpClient(): Pick<Sockets, 'connect'> {
  return Platform.OS === 'android' ? createAndroidClient() : { connect: connectOnIos };
}
