import { randomUUID } from 'node:crypto';
import { isIPv4 } from 'node:net';

import type { WebSocket } from 'ws';

import type { TcpSocket } from '@domain/ports/sockets';
import type { Unsubscribe } from '@domain/ports/subscription';

import { createNodeSockets, LOOPBACK_HOST } from '../node/nodeSockets';
import type { RelayEvent, RelayRequest } from '../relayProtocol';
import type { ServiceRegistry } from './serviceRegistry';

/** Serves one page. Its sockets reach only loopback, and all close when the page does. */
export function serveRelay(page: WebSocket, registry: ServiceRegistry): void {
  const nodeSockets = createNodeSockets();
  const sockets = new Map<string, TcpSocket>();
  const resources = new Map<string, Unsubscribe>();

  function sendEvent(event: RelayEvent): void {
    page.send(JSON.stringify(event));
  }

  function addResource(id: string, release: Unsubscribe): void {
    if (page.readyState === page.OPEN) {
      resources.set(id, release);
    } else {
      release();
    }
  }

  function releaseResource(id: string): void {
    resources.get(id)?.();
    resources.delete(id);
    sockets.delete(id);
  }

  function addSocket(id: string, socket: TcpSocket): void {
    sockets.set(id, socket);
    addResource(id, () => socket.end());
    socket.setListener({
      onData: bytes =>
        sendEvent({ type: 'data', id, base64: Buffer.from(bytes).toString('base64') }),
      onClose() {
        releaseResource(id);
        sendEvent({ type: 'closed', id });
      },
    });
  }

  async function openServer(id: string, port: number): Promise<void> {
    const server = await nodeSockets.listen(port, {
      onSocket(socket) {
        const socketId = randomUUID();
        sendEvent({ type: 'accepted', id, socketId, remoteHost: socket.remoteHost });
        addSocket(socketId, socket);
      },
      onError: () => sendEvent({ type: 'closed', id }),
    });
    addResource(id, server.close);
    sendEvent({ type: 'result', id, port: server.port });
  }

  async function handleRequest(request: RelayRequest): Promise<void> {
    const { id } = request;
    switch (request.type) {
      case 'listen':
        return openServer(id, request.port);
      case 'connect': {
        const { host, port } = request.address;
        if (!isIPv4(host) || !host.startsWith('127.')) {
          throw new Error(`Host is not a loopback address: ${host}`);
        }
        const socket = await nodeSockets.connect({ host, port }, request.timeoutMs);
        sendEvent({ type: 'result', id, port });
        return addSocket(id, socket);
      }
      case 'advertise':
        return addResource(id, registry.addService(request.advertisement, LOOPBACK_HOST));
      case 'write':
        return sockets.get(id)?.write(Buffer.from(request.base64, 'base64'));
      case 'close':
        return releaseResource(id);
    }
  }

  addResource(
    'browse',
    registry.subscribe(services => sendEvent({ type: 'services', services })),
  );
  page.on('message', async data => {
    let request: RelayRequest | undefined;
    try {
      request = JSON.parse(String(data)) as RelayRequest;
      await handleRequest(request);
    } catch {
      sendEvent({ type: 'result', id: request?.id ?? '', port: null });
    }
  });
  page.on('error', () => page.terminate());
  page.on('close', () => [...resources.keys()].forEach(releaseResource));
}
