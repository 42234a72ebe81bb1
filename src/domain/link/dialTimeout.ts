import type { ControllerLink } from './controllerLink';
import { HANDSHAKE_SILENCE_TIMEOUT_MS, REDIAL_INTERVAL_MS } from './protocol';

export const SHORT_DIAL_MS = 250;
export const LONG_DIAL_MS = HANDSHAKE_SILENCE_TIMEOUT_MS;
/** The network may have slowed down since it was measured, and then only a long dial connects. */
const LONG_DIAL_INTERVAL_MS = 15_000;

/**
 * Returns how long the next dial may take to connect. TCP repeats a lost SYN only after 1 s, so
 * a series of short dials notices the end of an outage sooner than one long dial.
 */
export function getDialTimeoutMs(link: ControllerLink, sinceLongDialMs: number): number {
  const roundTripMs = 'roundTripMs' in link ? link.roundTripMs : null;
  const neededMs = roundTripMs === null ? REDIAL_INTERVAL_MS : 2 * roundTripMs;
  if (neededMs > REDIAL_INTERVAL_MS || sinceLongDialMs >= LONG_DIAL_INTERVAL_MS) {
    return LONG_DIAL_MS;
  }
  return link.status === 'reconnecting' && neededMs <= SHORT_DIAL_MS
    ? SHORT_DIAL_MS
    : REDIAL_INTERVAL_MS;
}
