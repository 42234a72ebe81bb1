import type { IncomingMessage, ServerResponse } from 'node:http';
import { text as readText } from 'node:stream/consumers';

import type { Plugin, PreviewServer, ViteDevServer } from 'vite';
import { WebSocketServer } from 'ws';

import { printPdf } from '../node/printPdf';
import { PDF_PATH, RELAY_PATH } from '../relayProtocol';
import { ServiceRegistry } from './serviceRegistry';
import { serveRelay } from './socketRelay';

/** Compares with the local port rather than the Host header, which DNS rebinding can forge. */
function isOwnOrigin({ headers, socket }: IncomingMessage): boolean {
  return ['127.0.0.1', 'localhost'].some(
    host => headers.origin === `http://${host}:${socket.localPort}`,
  );
}

async function handlePdfRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
  if (request.method !== 'POST' || !isOwnOrigin(request)) {
    response.writeHead(403).end();
    return;
  }
  const pdf = await printPdf(await readText(request));
  response.writeHead(200, { 'Content-Type': 'application/pdf' }).end(pdf);
}

function installEndpoints({ httpServer, middlewares }: ViteDevServer | PreviewServer): void {
  const webSocketServer = new WebSocketServer({ noServer: true });
  /** Pages see only the displays on the network that their URL names. */
  const registries = new Map<string | null, ServiceRegistry>();

  middlewares.use(PDF_PATH, (request, response, next) => {
    handlePdfRequest(request, response).catch(next);
  });

  httpServer?.on('upgrade', (request: IncomingMessage, socket, head) => {
    const url = new URL(request.url ?? '/', 'http://127.0.0.1');
    if (url.pathname !== RELAY_PATH) {
      return;
    }
    if (!isOwnOrigin(request)) {
      socket.end('HTTP/1.1 403 Forbidden\r\n\r\n');
      return;
    }
    const networkName = url.searchParams.get('network');
    const registry = registries.get(networkName) ?? new ServiceRegistry();
    registries.set(networkName, registry);
    webSocketServer.handleUpgrade(request, socket, head, page => serveRelay(page, registry));
  });
}

/** Adds the socket relay and the PDF printer to the dev server and to `vite preview`. */
export function createPreviewServerPlugin(): Plugin {
  return {
    name: 'scorelark-preview-server',
    configureServer: installEndpoints,
    configurePreviewServer: installEndpoints,
  };
}
