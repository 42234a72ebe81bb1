import type { Advertisement, DiscoveredService } from '@domain/ports/discovery';
import type { SocketAddress } from '@domain/ports/sockets';

// A page cannot open TCP sockets, so the dev server opens them and relays their bytes as base64.

export const RELAY_PATH = '/preview/relay';
export const PDF_PATH = '/preview/pdf';

export type RelayRequest =
  | { type: 'listen'; id: string; port: number }
  | { type: 'connect'; id: string; address: SocketAddress; timeoutMs: number }
  | { type: 'advertise'; id: string; advertisement: Advertisement }
  | { type: 'write'; id: string; base64: string }
  /** Closes the server, socket or advertisement that has this id. */
  | { type: 'close'; id: string };

export type RelayEvent =
  /** Answers `listen` and `connect`. `port` is null on failure. */
  | { type: 'result'; id: string; port: number | null }
  | { type: 'accepted'; id: string; socketId: string; remoteHost: string }
  | { type: 'data'; id: string; base64: string }
  | { type: 'closed'; id: string }
  | { type: 'services'; services: DiscoveredService[] };
