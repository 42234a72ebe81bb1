import type { SocketAddress } from '@domain/ports/sockets';
import { normalizeDigits } from '@domain/text/numbers';

import { DEFAULT_PORT } from './protocol';

// Number pads have no colon, so a fifth group that is too long for an octet is also the port.
const ADDRESS_PATTERN =
  /^(\d{1,3})[. ](\d{1,3})[. ](\d{1,3})[. ](\d{1,3})(?::(\d{1,5})|[. ](\d{4,5}))?$/;

/** Parses a typed IPv4 address with an optional port. Returns null if it is not one. */
export function parseAddress(text: string): SocketAddress | null {
  const cleanText = normalizeDigits(text)
    .replace(/[,\u066B\u3002]/g, '.')
    .replace(/\s*([.:])\s*/g, '$1')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/^[a-z]+:\/\/|[./:]$/gi, '');
  // A space is a separator where one is missing, and otherwise a stray.
  const groups =
    ADDRESS_PATTERN.exec(cleanText) ?? ADDRESS_PATTERN.exec(cleanText.replaceAll(' ', ''));
  if (!groups) {
    return null;
  }
  // Converting to numbers drops leading zeros, which a resolver would read as octal.
  const octets = groups.slice(1, 5).map(Number);
  const port = Number(groups[5] ?? groups[6] ?? DEFAULT_PORT);
  const isValid = octets.every(octet => octet <= 255) && port >= 1 && port <= 65535;
  return isValid ? { host: octets.join('.'), port } : null;
}

export function formatAddress({ host, port }: SocketAddress): string {
  return host.includes(':') ? `[${host}]:${port}` : `${host}:${port}`;
}

/** True for an IPv4 address that another phone can reach: not loopback, link-local or 464XLAT's. */
export function isReachableIpv4(host: string): boolean {
  return !host.includes(':') && !/^(0\.|127\.|169\.254\.|192\.0\.0\.[0-7]$)/.test(host);
}

/** Sorts a display's hosts by how likely a dial is to reach them. */
export function rankHosts(hosts: string[]): string[] {
  function getRank(host: string): number {
    if (isReachableIpv4(host)) {
      return 0;
    }
    return host.includes(':') ? 1 : 2;
  }
  return [...hosts].sort((left, right) => getRank(left) - getRank(right));
}
