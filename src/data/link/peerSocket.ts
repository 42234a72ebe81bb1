import {
  HANDSHAKE_SILENCE_TIMEOUT_MS,
  HANDSHAKE_TIMEOUT_MS,
  MAX_MESSAGE_BYTES,
  MAX_UNAUTHENTICATED_FRAMES,
  MAX_UNAUTHENTICATED_MESSAGE_BYTES,
  SILENCE_TIMEOUT_MS,
} from '@domain/link/protocol';
import type { LinkFrame } from '@domain/ports/linkTransport';
import type { Services } from '@domain/ports/services';
import type { SocketListener, TcpSocket } from '@domain/ports/sockets';
import type { Unsubscribe } from '@domain/ports/subscription';

import { logError } from '../logError';
import type {
  WebSocketConnection,
  WebSocketListener,
  WebSocketOptions,
} from './websocket/connection';

/** One WebSocket, under the link's timeouts and limits. */
export class PeerSocket {
  isAuthenticated = false;
  private isClosed = false;
  private webSocket: WebSocketConnection | null = null;
  private cancelHandshakeTimeout: Unsubscribe | null = null;
  private cancelSilenceTimeout: Unsubscribe | null = null;

  /** Unlike a WebSocket's, this `listener.onClose` also follows a local close. */
  constructor(
    private readonly services: Pick<Services, 'crypto' | 'time' | 'logger'>,
    private readonly socket: TcpSocket,
    private readonly listener: WebSocketListener,
  ) {}

  get remoteHost(): string {
    return this.socket.remoteHost;
  }

  start(createWebSocket: (options: WebSocketOptions) => WebSocketConnection): void {
    const { crypto, time } = this.services;
    this.closeOnError('startWebSocket', () => {
      this.cancelHandshakeTimeout = time.startTimer(() => this.close(), HANDSHAKE_TIMEOUT_MS);
      this.restartSilenceTimeout();
      this.webSocket = createWebSocket({
        socket: this.createObservedSocket(),
        crypto,
        maxMessageBytes: MAX_UNAUTHENTICATED_MESSAGE_BYTES,
        maxFrameCount: MAX_UNAUTHENTICATED_FRAMES,
      });
      this.webSocket.start({ ...this.listener, onClose: () => this.close() });
    });
  }

  send(message: LinkFrame): void {
    this.webSocket?.send(message);
  }

  markAuthenticated(): void {
    this.isAuthenticated = true;
    this.cancelHandshakeTimeout?.();
    this.webSocket?.setMaxMessageBytes(MAX_MESSAGE_BYTES);
    this.webSocket?.setMaxFrameCount(Infinity);
  }

  /** Idempotent, and never throws. */
  close(): void {
    if (this.isClosed) {
      return;
    }
    this.isClosed = true;
    this.cancelHandshakeTimeout?.();
    this.cancelSilenceTimeout?.();
    this.closeOnError('sendCloseFrame', () => this.webSocket?.close());
    this.closeOnError('endSocket', () => this.socket.end());
    this.listener.onClose();
  }

  /** Any received byte counts as activity, so a long message on a slow network is not silence. */
  private createObservedSocket(): TcpSocket {
    const { socket } = this;
    const receiveBytes = (bytes: Uint8Array, listener: SocketListener): void => {
      this.restartSilenceTimeout();
      listener.onData(bytes);
    };
    return {
      remoteHost: socket.remoteHost,
      write: bytes => socket.write(bytes),
      end: () => socket.end(),
      destroy: () => socket.destroy(),
      setListener: listener =>
        socket.setListener({
          onData: bytes => this.closeOnError('receiveBytes', () => receiveBytes(bytes, listener)),
          onClose: () => listener.onClose(),
        }),
    };
  }

  private restartSilenceTimeout(): void {
    const timeoutMs = this.isAuthenticated ? SILENCE_TIMEOUT_MS : HANDSHAKE_SILENCE_TIMEOUT_MS;
    this.cancelSilenceTimeout?.();
    this.cancelSilenceTimeout = this.services.time.startTimer(() => this.close(), timeoutMs);
  }

  /** An exception that escapes a socket's callback would end the app. */
  private closeOnError(operation: string, runOperation: () => void): void {
    try {
      runOperation();
    } catch (error) {
      logError(this.services.logger, operation, error);
      this.close();
    }
  }
}
