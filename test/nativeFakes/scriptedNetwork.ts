import type { ServerListener, SocketAddress, Sockets, TcpSocket } from '@domain/ports/sockets';

export const PEER_ADDRESS = { host: '192.0.2.7', port: 4000 };
export const EPHEMERAL_PORT = 50000;

export function createIdleSocket(remoteHost = PEER_ADDRESS.host): TcpSocket {
  return { remoteHost, setListener() {}, write() {}, end() {}, destroy() {} };
}

/** The network under the fake tcp-socket module in unit tests. Peers accept, and send nothing. */
export class ScriptedNetwork implements Sockets {
  connectDelayMs = 0;
  listenersByPort = new Map<number, ServerListener>();

  async listen(requestedPort: number, listener: ServerListener) {
    const port = requestedPort || EPHEMERAL_PORT;
    if (this.listenersByPort.has(port)) {
      throw new Error('bind failed: EADDRINUSE');
    }
    this.listenersByPort.set(port, listener);
    return { port, close: () => this.listenersByPort.delete(port) };
  }

  connect({ host }: SocketAddress, timeoutMs: number) {
    return this.connectDelayMs < timeoutMs
      ? new Promise<TcpSocket>(resolve =>
          setTimeout(resolve, this.connectDelayMs, createIdleSocket(host)),
        )
      : rejectAfterTimeout(timeoutMs);
  }
}

export function rejectAfterTimeout(timeoutMs: number) {
  return new Promise<never>((_resolve, reject) =>
    setTimeout(reject, timeoutMs, new Error('connect timed out')),
  );
}
