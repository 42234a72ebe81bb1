import type {
  ConnectionId,
  LinkFrame,
  LinkTransport,
  TransportStatus,
} from '@domain/ports/linkTransport';
import type { Services } from '@domain/ports/services';

import { createEmitter } from '../emitter';
import { startAdvertising } from './advertising';
import { ConnectionPool } from './connectionPool';
import { createAdvertisement, listDiscoveredDisplays } from './discoveredDisplays';
import { DisplayListener } from './displayListener';

/** LinkTransport over mDNS and WebSocket on TCP. */
export function createLinkTransport(
  services: Pick<Services, 'sockets' | 'discovery' | 'crypto' | 'time' | 'logger'>,
): LinkTransport {
  const messages = createEmitter<[LinkFrame, ConnectionId]>();
  const statuses = createEmitter<[TransportStatus]>();
  const pool = new ConnectionPool(services, messages.emit, statuses.emit);
  const displayListener = new DisplayListener(services, {
    onSocket: socket => pool.accept(socket),
    onError: error => statuses.emit({ type: 'listenerFailed', error }),
  });

  return {
    listen: () => displayListener.start(),
    stopListening: () => displayListener.stop(),
    advertise: (listing, port) => startAdvertising(services, createAdvertisement(listing, port)),
    discover: ({ onDisplays, onError }) =>
      services.discovery.browse({
        onServices: discoveredServices => onDisplays(listDiscoveredDisplays(discoveredServices)),
        onError,
      }),
    connect: (peer, timeoutMs) => pool.connect(peer, timeoutMs),
    send: (message, connectionId) => pool.send(message, connectionId),
    onMessage: messages.subscribe,
    onStatus: statuses.subscribe,
    markAuthenticated: connectionId => pool.markAuthenticated(connectionId),
    close: connectionId => pool.close(connectionId),
  };
}
