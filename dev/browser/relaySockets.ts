import type { SocketListener, Sockets, TcpSocket } from '@domain/ports/sockets';
import { decodeBase64, encodeBase64 } from '@domain/text/bytes';

import type { RelayEvent } from '../relayProtocol';
import type { RelayClient } from './relayClient';

/** The Sockets port on real loopback sockets that the dev server holds. */
export function createRelaySockets(relay: RelayClient): Sockets {
  const handlers = new Map<string, (event: RelayEvent) => void>();
  relay.events.subscribe(event => 'id' in event && handlers.get(event.id)?.(event));

  function createSocket(id: string, remoteHost: string): TcpSocket {
    const earlyEvents: RelayEvent[] = [];
    handlers.set(id, event => earlyEvents.push(event));

    function closeSocket(): void {
      if (handlers.delete(id)) {
        relay.runOverWifi(() => relay.sendRequest({ type: 'close', id }));
      }
    }

    function setListener(listener: SocketListener): void {
      handlers.set(id, event => {
        if (event.type === 'data') {
          listener.onData(decodeBase64(event.base64));
        } else if (event.type === 'closed') {
          handlers.delete(id);
          listener.onClose();
        }
      });
      earlyEvents.forEach(event => handlers.get(id)?.(event));
    }

    function writeBytes(bytes: Uint8Array): void {
      if (handlers.has(id)) {
        const base64 = encodeBase64(bytes);
        relay.runOverWifi(() => relay.sendRequest({ type: 'write', id, base64 }));
      }
    }

    return { remoteHost, setListener, write: writeBytes, end: closeSocket, destroy: closeSocket };
  }

  return {
    listen: (port, listener) =>
      new Promise((resolve, reject) => {
        const id = crypto.randomUUID();
        const closeServer = (): void => relay.sendRequest({ type: 'close', id });
        handlers.set(id, event => {
          if (event.type === 'accepted') {
            listener.onSocket(createSocket(event.socketId, event.remoteHost));
          } else if (event.type === 'closed') {
            listener.onError(new Error(`Server failed: port=${port}`));
          } else if (event.type === 'result' && event.port !== null) {
            resolve({ port: event.port, close: closeServer });
          } else {
            reject(new Error(`Cannot listen: port=${port}`));
          }
        });
        relay.sendRequest({ type: 'listen', id, port });
      }),

    connect: (address, timeoutMs) =>
      new Promise((resolve, reject) => {
        const id = crypto.randomUUID();
        const failConnect = (): void => {
          handlers.delete(id);
          relay.sendRequest({ type: 'close', id });
          reject(new Error(`Cannot connect: host=${address.host} port=${address.port}`));
        };
        const timerId = setTimeout(failConnect, timeoutMs);
        handlers.set(id, event => {
          clearTimeout(timerId);
          if (event.type === 'result' && event.port !== null) {
            resolve(createSocket(id, address.host));
          } else {
            failConnect();
          }
        });
        relay.runOverWifi(() => {
          if (handlers.has(id)) {
            relay.sendRequest({ type: 'connect', id, address, timeoutMs });
          }
        });
      }),
  };
}
