import type { SocketAddress } from './sockets';
import type { Unsubscribe } from './subscription';

export type ConnectionId = number;

/** A string is a plain JSON message. Bytes are a sealed one. */
export type LinkFrame = string | Uint8Array;

export interface DisplayListing {
  id: string;
  /** Unique on the network: mDNS renames a service whose name is taken. */
  name: string;
  isInUse: boolean;
}

export interface DiscoveredDisplay extends DisplayListing {
  /** The most likely to be reachable comes first. */
  addresses: SocketAddress[];
  /** False if the display speaks another protocol version. */
  isCompatible: boolean;
}

export interface DiscoveryListener {
  onDisplays(displays: DiscoveredDisplay[]): void;
  onError(reason: 'denied' | 'failed'): void;
}

export type TransportStatus =
  /** `accepted` and `connected` open incoming and outgoing connections. `closed` ends both. */
  | { type: 'accepted' | 'connected' | 'closed'; connectionId: ConnectionId }
  | { type: 'listenerFailed'; error: Error };

/** Carries messages between a display and a controller on the local network. It closes a silent connection. */
export interface LinkTransport {
  /** Accepts connections. Resolves to the port. */
  listen(): Promise<number>;
  /** Leaves open connections alone. */
  stopListening(): void;
  advertise(listing: DisplayListing, port: number): Unsubscribe;
  discover(listener: DiscoveryListener): Unsubscribe;
  /** Starts connecting. A later `connected` or `closed` status gives the outcome. */
  connect(peer: SocketAddress, timeoutMs: number): ConnectionId;
  /** Does nothing unless the connection is open. */
  send(message: LinkFrame, connectionId: ConnectionId): void;
  onMessage(callback: (message: LinkFrame, connectionId: ConnectionId) => void): Unsubscribe;
  onStatus(callback: (status: TransportStatus) => void): Unsubscribe;
  /** Lifts the deadline, the limits and the eviction that apply before authentication. */
  markAuthenticated(connectionId: ConnectionId): void;
  /** Sends what is queued, then closes. Idempotent. */
  close(connectionId: ConnectionId): void;
}
