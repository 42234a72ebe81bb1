import {
  AUTH_TIMEOUT_MS,
  CONNECT_TIMEOUT_MS,
  MAX_MESSAGE_BYTES,
  MAX_UNAUTHENTICATED_MESSAGE_BYTES,
  MAX_UNAUTHENTICATED_SOCKETS,
  MAX_UNAUTHENTICATED_SOCKETS_PER_HOST,
} from '@domain/link/protocol';
import type { ConnectionId, LinkFrame, TransportStatus } from '@domain/ports/linkTransport';
import type { Services } from '@domain/ports/services';
import type { SocketAddress, TcpSocket } from '@domain/ports/sockets';
import type { Unsubscribe } from '@domain/ports/subscription';

import { createTaskQueue } from '../taskQueue';
import {
  createClientConnection,
  createServerConnection,
  type WebSocketConnection,
  type WebSocketOptions,
} from './websocket/connection';

interface PoolEntry {
  /** Null while an outgoing socket is connecting. */
  webSocket: WebSocketConnection | null;
  cancelAuthTimeout: Unsubscribe;
}

/** Owns every WebSocket connection, and enforces the limits on unauthenticated ones. */
export class ConnectionPool {
  private nextConnectionId = 1;
  private readonly entries = new Map<ConnectionId, PoolEntry>();
  /** The remote hosts of incoming, unauthenticated connections, oldest first. */
  private readonly unauthenticatedHosts = new Map<ConnectionId, string>();
  /** A pending connect blocks one of only two socket threads on Android, even once abandoned. */
  private readonly runConnectExclusively = createTaskQueue();

  constructor(
    private readonly services: Pick<Services, 'sockets' | 'crypto' | 'time'>,
    private readonly emitMessage: (message: LinkFrame, connectionId: ConnectionId) => void,
    private readonly emitStatus: (status: TransportStatus) => void,
  ) {}

  accept(socket: TcpSocket): void {
    this.evictOldest(socket.remoteHost);
    const connectionId = this.addEntry();
    this.unauthenticatedHosts.set(connectionId, socket.remoteHost);
    this.attach(connectionId, createServerConnection(this.createOptions(socket)), 'accepted');
  }

  connect(peer: SocketAddress): ConnectionId {
    const connectionId = this.addEntry();
    this.runConnectExclusively(async () => {
      if (this.entries.has(connectionId)) {
        const socket = await this.services.sockets.connect(peer, CONNECT_TIMEOUT_MS);
        const webSocket = createClientConnection(this.createOptions(socket), peer);
        this.attach(connectionId, webSocket, 'connected');
      }
    }).catch(() => this.close(connectionId));
    return connectionId;
  }

  send(message: LinkFrame, connectionId: ConnectionId): void {
    this.entries.get(connectionId)?.webSocket?.send(message);
  }

  markAuthenticated(connectionId: ConnectionId): void {
    const entry = this.entries.get(connectionId);
    entry?.cancelAuthTimeout();
    entry?.webSocket?.setMaxMessageBytes(MAX_MESSAGE_BYTES);
    this.unauthenticatedHosts.delete(connectionId);
  }

  close(connectionId: ConnectionId): void {
    const entry = this.entries.get(connectionId);
    if (!entry) {
      return;
    }
    this.entries.delete(connectionId);
    this.unauthenticatedHosts.delete(connectionId);
    entry.cancelAuthTimeout();
    entry.webSocket?.close();
    this.emitStatus({ type: 'closed', connectionId });
  }

  private addEntry(): ConnectionId {
    const connectionId = this.nextConnectionId++;
    const { time } = this.services;
    const cancelAuthTimeout = time.startTimer(() => this.close(connectionId), AUTH_TIMEOUT_MS);
    this.entries.set(connectionId, { webSocket: null, cancelAuthTimeout });
    return connectionId;
  }

  private createOptions(socket: TcpSocket): WebSocketOptions {
    const { crypto } = this.services;
    return { socket, crypto, maxMessageBytes: MAX_UNAUTHENTICATED_MESSAGE_BYTES };
  }

  private attach(
    connectionId: ConnectionId,
    webSocket: WebSocketConnection,
    openStatus: 'accepted' | 'connected',
  ): void {
    const entry = this.entries.get(connectionId);
    if (!entry) {
      webSocket.destroy();
      return;
    }
    entry.webSocket = webSocket;
    webSocket.start({
      onOpen: () => this.emitStatus({ type: openStatus, connectionId }),
      onMessage: message => this.emitMessage(message, connectionId),
      onClose: () => this.close(connectionId),
    });
  }

  /** Makes room for one more connection from `remoteHost`, at that host's expense if possible. */
  private evictOldest(remoteHost: string): void {
    const allIds = [...this.unauthenticatedHosts.keys()];
    const sameHostIds = allIds.filter(id => this.unauthenticatedHosts.get(id) === remoteHost);
    const evictedId =
      sameHostIds.at(-MAX_UNAUTHENTICATED_SOCKETS_PER_HOST) ??
      allIds.at(-MAX_UNAUTHENTICATED_SOCKETS);
    if (evictedId !== undefined) {
      this.close(evictedId);
    }
  }
}
