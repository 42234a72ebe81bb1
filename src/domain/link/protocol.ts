// docs/link.md specifies the protocol that these values belong to.

export const PROTOCOL_VERSION = 2;
/** The oldest controller that a display serves. */
export const MIN_PROTOCOL_VERSION = 1;
export const DEFAULT_PORT = 27182;

export const PING_INTERVAL_MS = 1000;
export const SILENCE_TIMEOUT_MS = 3000;
/** Applies to each step of a handshake, which takes four round trips. */
export const HANDSHAKE_SILENCE_TIMEOUT_MS = 5000;
/** Closes a peer that avoids the silence timeout by sending one byte at a time. */
export const HANDSHAKE_TIMEOUT_MS = 15_000;
export const REDIAL_INTERVAL_MS = 2000;
export const LOST_TIMEOUT_MS = 30_000;
/** A key exchange blocks a phone's JavaScript thread for about 100 ms. */
export const KEY_EXCHANGE_INTERVAL_MS = 400;

export const MAX_UNAUTHENTICATED_MESSAGE_BYTES = 1024;
export const MAX_UNAUTHENTICATED_FRAMES = 8;
export const MAX_MESSAGE_BYTES = 128 * 1024;
export const MAX_UNAUTHENTICATED_SOCKETS = 8;
export const MAX_UNAUTHENTICATED_SOCKETS_PER_HOST = 2;
export const MAX_PART_BYTES = 16 * 1024;
/** A point waits behind at most one part of this size, which takes 0.4 s at 7 KB/s. */
export const CONTROLLER_PART_BYTES = 2 * 1024;
/** A match's record as JSON, with both photos in base64. */
export const MAX_RECORD_BYTES = 8 * 1024 * 1024;
export const MAX_REV = 2 ** 48;
/** How far a display's `rev` may be ahead. No match has this many changes. */
export const MAX_REV_LEAD = 100_000;
/** The limit of a DNS label. */
export const MAX_DEVICE_NAME_BYTES = 63;

export const NONCE_BYTES = 16;
export const ID_BYTES = 16;
export const KEY_BYTES = 32;
