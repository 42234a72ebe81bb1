export interface SocketAddress {
  host: string;
  port: number;
}

export interface SocketListener {
  /** Chunk boundaries are arbitrary. */
  onData(bytes: Uint8Array): void;
  /** Called at most once, and never after a local close. A dead peer may cause no call. */
  onClose(): void;
}

/** A connected TCP socket. Every method is a no-op once the socket is closed. */
export interface TcpSocket {
  readonly remoteHost: string;
  /** No event is lost: those received before this call are delivered first, in order. */
  setListener(listener: SocketListener): void;
  write(bytes: Uint8Array): void;
  /** Flushes pending writes, then closes. */
  end(): void;
  /** Closes immediately and discards pending writes. */
  destroy(): void;
}

export interface TcpServer {
  readonly port: number;
  /** Stops accepting. Accepted sockets stay open. */
  close(): void;
}

export interface ServerListener {
  onSocket(socket: TcpSocket): void;
  /** The server failed after it started listening, and is closed. */
  onError(error: Error): void;
}

export interface Sockets {
  /** `port` 0 selects a free port. Rejects if `port` is in use. */
  listen(port: number, listener: ServerListener): Promise<TcpServer>;
  /** Rejects on refusal or after `timeoutMs`. Callers keep at most one call pending. */
  connect(address: SocketAddress, timeoutMs: number): Promise<TcpSocket>;
}
