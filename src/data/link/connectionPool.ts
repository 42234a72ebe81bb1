import type { ConnectionId, LinkFrame, TransportStatus } from '@domain/ports/linkTransport';
import type { Services } from '@domain/ports/services';
import type { SocketAddress, TcpSocket } from '@domain/ports/sockets';

import { logError } from '../logError';
import { createTaskQueue } from '../taskQueue';
import { findSocketToEvict } from './eviction';
import { PeerSocket } from './peerSocket';
import { createClientConnection, createServerConnection } from './websocket/connection';

/** Owns every connection, and limits the number of unauthenticated ones. */
export class ConnectionPool {
  private nextConnectionId = 1;
  private readonly connectingIds = new Set<ConnectionId>();
  private readonly peers = new Map<ConnectionId, PeerSocket>();
  private lastAuthenticatedHost: string | null = null;
  private hasLastConnectFailed = false;
  /** A pending connect blocks one of only two socket threads on Android, even once abandoned. */
  private readonly runConnectExclusively = createTaskQueue();

  constructor(
    private readonly services: Pick<Services, 'sockets' | 'crypto' | 'time' | 'logger'>,
    private readonly emitMessage: (message: LinkFrame, connectionId: ConnectionId) => void,
    private readonly emitStatus: (status: TransportStatus) => void,
  ) {}

  accept(socket: TcpSocket): void {
    const unauthenticatedPeers = [...this.peers.values()].filter(peer => !peer.isAuthenticated);
    findSocketToEvict(unauthenticatedPeers, socket.remoteHost, this.lastAuthenticatedHost)?.close();
    this.addPeer(this.nextConnectionId++, socket, 'accepted').start(createServerConnection);
  }

  connect(address: SocketAddress, timeoutMs: number): ConnectionId {
    const connectionId = this.nextConnectionId++;
    this.connectingIds.add(connectionId);
    this.runConnectExclusively(() => this.openSocket(connectionId, address, timeoutMs)).catch(
      error => {
        // An outage fails hundreds of dials in the same way.
        if (!this.hasLastConnectFailed) {
          logError(this.services.logger, 'connect', error);
        }
        this.hasLastConnectFailed = true;
        this.close(connectionId);
      },
    );
    return connectionId;
  }

  send(message: LinkFrame, connectionId: ConnectionId): void {
    this.peers.get(connectionId)?.send(message);
  }

  markAuthenticated(connectionId: ConnectionId): void {
    const peer = this.peers.get(connectionId);
    peer?.markAuthenticated();
    this.lastAuthenticatedHost = peer?.remoteHost ?? null;
  }

  close(connectionId: ConnectionId): void {
    if (this.connectingIds.delete(connectionId)) {
      this.emitStatus({ type: 'closed', connectionId });
    }
    this.peers.get(connectionId)?.close();
  }

  private async openSocket(
    connectionId: ConnectionId,
    address: SocketAddress,
    timeoutMs: number,
  ): Promise<void> {
    if (!this.connectingIds.has(connectionId)) {
      return;
    }
    const socket = await this.services.sockets.connect(address, timeoutMs);
    this.hasLastConnectFailed = false;
    if (this.connectingIds.delete(connectionId)) {
      this.addPeer(connectionId, socket, 'connected').start(options =>
        createClientConnection(options, address),
      );
    } else {
      socket.destroy();
    }
  }

  private addPeer(
    connectionId: ConnectionId,
    socket: TcpSocket,
    openStatus: 'accepted' | 'connected',
  ): PeerSocket {
    const peer = new PeerSocket(this.services, socket, {
      onOpen: () => this.emitStatus({ type: openStatus, connectionId }),
      onMessage: message => this.emitMessage(message, connectionId),
      onClose: () => {
        this.peers.delete(connectionId);
        this.emitStatus({ type: 'closed', connectionId });
      },
    });
    this.peers.set(connectionId, peer);
    return peer;
  }
}
