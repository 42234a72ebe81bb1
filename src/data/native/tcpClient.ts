import { Platform } from 'react-native';
import TcpSockets from 'react-native-tcp-socket';

import { systemTime } from '@data/time/systemTime';
import type { SocketAddress, Sockets, TcpSocket } from '@domain/ports/sockets';

import { wrapSocket } from './tcpConnection';

/** `wifi` binds the socket to the Wi-Fi network. `default` leaves routing to the system. */
type Route = 'default' | 'wifi';

/** During an outage, one call in this many also tries the alternate route. */
const ALTERNATE_ROUTE_INTERVAL = 5;

interface KnownRoute {
  host: string;
  route: Route;
  /** Calls to `host` since the last success. */
  callCount: number;
}

function getNativeTimeoutMs(timeoutMs: number): number {
  // iOS truncates connectTimeout to whole seconds.
  return Platform.OS === 'ios' ? Math.ceil(timeoutMs / 1000) * 1000 : timeoutMs;
}

function openSocket(address: SocketAddress, timeoutMs: number, route: Route): Promise<TcpSocket> {
  return new Promise((resolve, reject) => {
    const options = {
      host: address.host,
      port: address.port,
      connectTimeout: getNativeTimeoutMs(timeoutMs),
      ...(route === 'wifi' && { interface: route }),
    };
    const socket = TcpSockets.createConnection(options, handleConnect);
    // Wrapped before `connect`, because Android can emit `data` and `end` first.
    const connection = wrapSocket(socket);
    let hasFailed = false;

    // The native timeout ends the attempt. destroy() could overtake it and orphan a connection.
    const cancelTimer = systemTime.startTimer(
      () => handleFailure(new Error(`connect timed out: timeoutMs=${timeoutMs}`)),
      timeoutMs,
    );
    socket.once('error', handleFailure);
    socket.once('end', () => handleFailure(new Error('connect failed: closed by peer')));

    function handleFailure(error: Error): void {
      hasFailed = true;
      cancelTimer();
      reject(error);
    }

    function handleConnect(): void {
      if (hasFailed) {
        connection.destroy();
        return;
      }
      cancelTimer();
      // A deferred setNoDelay would also run on a destroyed socket, which crashes Android.
      socket.setNoDelay(true);
      resolve(connection);
    }
  });
}

/**
 * Android's default route is cellular while Wi-Fi has no internet access, and a phone that hosts
 * a hotspot cannot reach its clients through `wifi`. Until a route to the host is known, each call
 * splits its timeout between both.
 */
function createAndroidClient(): Pick<Sockets, 'connect'> {
  let knownRoute: KnownRoute | null = null;

  async function connectByRoute(
    address: SocketAddress,
    timeoutMs: number,
    route: Route,
  ): Promise<TcpSocket> {
    const socket = await openSocket(address, timeoutMs, route);
    knownRoute = { host: address.host, route, callCount: 0 };
    return socket;
  }

  function connectByEitherRoute(
    address: SocketAddress,
    timeoutMs: number,
    firstRoute: Route,
  ): Promise<TcpSocket> {
    const attemptTimeoutMs = Math.ceil(timeoutMs / 2);
    const alternateRoute = firstRoute === 'wifi' ? 'default' : 'wifi';
    return connectByRoute(address, attemptTimeoutMs, firstRoute).catch(() =>
      connectByRoute(address, attemptTimeoutMs, alternateRoute),
    );
  }

  return {
    connect(address, timeoutMs) {
      if (knownRoute?.host !== address.host) {
        return connectByEitherRoute(address, timeoutMs, 'default');
      }
      knownRoute.callCount += 1;
      return knownRoute.callCount % ALTERNATE_ROUTE_INTERVAL === 0
        ? connectByEitherRoute(address, timeoutMs, knownRoute.route)
        : connectByRoute(address, timeoutMs, knownRoute.route);
    },
  };
}

export function createTcpClient(): Pick<Sockets, 'connect'> {
  if (Platform.OS === 'android') {
    return createAndroidClient();
  }
  return { connect: (address, timeoutMs) => openSocket(address, timeoutMs, 'default') };
}
