// The opening handshake of RFC 6455, section 4.

import type { CryptoProvider } from '@domain/ports/crypto';
import type { SocketAddress } from '@domain/ports/sockets';
import { encodeBase64, encodeUtf8 } from '@domain/text/bytes';

import { encodeHttpHead, type HttpHead } from './httpHead';
import { HTTP_STATUSES, type HttpStatus, UpgradeError } from './upgradeError';

const PROTOCOL_VERSION = '13';
const ACCEPT_GUID = '258EAFA5-E914-47DA-95CA-C5AB0DC85B11';
const KEY_BYTES = 16;
const BASE64_KEY_PATTERN = /^[A-Za-z0-9+/]{22}==$/;
const REQUEST_LINE_PATTERN = /^GET \S+ HTTP\/1\.1$/;
const STATUS_LINE_PATTERN = /^HTTP\/1\.1 101( |$)/;
const UPGRADE_HEADERS = { Upgrade: 'websocket', Connection: 'Upgrade' };

function computeAcceptValue(key: string, crypto: CryptoProvider): string {
  return encodeBase64(crypto.computeHash('sha1', encodeUtf8(key + ACCEPT_GUID)));
}

function requireHeaderToken({ headers }: HttpHead, name: string, token: string): void {
  const value = headers.get(name) ?? '';
  if (!value.split(',').some(item => item.trim().toLowerCase() === token)) {
    throw new UpgradeError(`Header lacks the token "${token}": ${name}=${value}`);
  }
}

function formatHostHeader({ host, port }: SocketAddress): string {
  const isIpv6 = host.includes(':');
  // A zone id such as "%en0" has meaning only on the sending host.
  return isIpv6 ? `[${host.replace(/%.*/, '')}]:${port}` : `${host}:${port}`;
}

export function generateUpgradeKey(crypto: CryptoProvider): string {
  return encodeBase64(crypto.generateRandomBytes(KEY_BYTES));
}

export function encodeUpgradeRequest(address: SocketAddress, key: string): Uint8Array {
  return encodeHttpHead('GET / HTTP/1.1', {
    Host: formatHostHeader(address),
    ...UPGRADE_HEADERS,
    'Sec-WebSocket-Key': key,
    'Sec-WebSocket-Version': PROTOCOL_VERSION,
  });
}

/** Returns the request's key. Throws UpgradeError if `request` is not a valid upgrade. */
export function parseUpgradeRequest(request: HttpHead): string {
  const { startLine, headers } = request;
  if (!REQUEST_LINE_PATTERN.test(startLine)) {
    throw new UpgradeError(`Expected an HTTP/1.1 GET request: startLine=${startLine}`);
  }
  if (!headers.get('host')) {
    throw new UpgradeError('Missing Host header');
  }
  requireHeaderToken(request, 'upgrade', 'websocket');
  requireHeaderToken(request, 'connection', 'upgrade');
  const version = headers.get('sec-websocket-version');
  if (version !== PROTOCOL_VERSION) {
    throw new UpgradeError(
      `Unsupported Sec-WebSocket-Version: version=${version}`,
      HTTP_STATUSES.upgradeRequired,
    );
  }
  const key = headers.get('sec-websocket-key') ?? '';
  if (!BASE64_KEY_PATTERN.test(key)) {
    throw new UpgradeError(`Invalid Sec-WebSocket-Key: key=${key}`);
  }
  return key;
}

export function encodeUpgradeResponse(key: string, crypto: CryptoProvider): Uint8Array {
  return encodeHttpHead('HTTP/1.1 101 Switching Protocols', {
    ...UPGRADE_HEADERS,
    'Sec-WebSocket-Accept': computeAcceptValue(key, crypto),
  });
}

export function encodeErrorResponse(status: HttpStatus): Uint8Array {
  // Status 426 must name the supported protocol and version, and other statuses may.
  return encodeHttpHead(`HTTP/1.1 ${status}`, {
    Upgrade: 'websocket',
    Connection: 'Upgrade, close',
    'Sec-WebSocket-Version': PROTOCOL_VERSION,
    'Content-Length': '0',
  });
}

/** Throws UpgradeError unless `response` accepts the request that carried `key`. */
export function validateUpgradeResponse(
  response: HttpHead,
  key: string,
  crypto: CryptoProvider,
): void {
  const { startLine, headers } = response;
  if (!STATUS_LINE_PATTERN.test(startLine)) {
    throw new UpgradeError(`Expected status 101: startLine=${startLine}`);
  }
  requireHeaderToken(response, 'upgrade', 'websocket');
  requireHeaderToken(response, 'connection', 'upgrade');
  const acceptValue = headers.get('sec-websocket-accept');
  if (acceptValue !== computeAcceptValue(key, crypto)) {
    throw new UpgradeError(`Wrong Sec-WebSocket-Accept: acceptValue=${acceptValue}`);
  }
  for (const name of ['sec-websocket-extensions', 'sec-websocket-protocol']) {
    if (headers.has(name)) {
      throw new UpgradeError(`Unrequested header: ${name}=${headers.get(name)}`);
    }
  }
}
