// docs/link.md specifies the protocol that these values belong to.

export const PROTOCOL_VERSION = 1;
export const DEFAULT_PORT = 27182;

export const PING_INTERVAL_MS = 1000;
export const SILENCE_TIMEOUT_MS = 3000;
export const REDIAL_INTERVAL_MS = 2000;
export const CONNECT_TIMEOUT_MS = 2000;
export const AUTH_TIMEOUT_MS = 5000;
export const LOST_TIMEOUT_MS = 30_000;
/** A key exchange blocks a phone's JavaScript thread for about 100 ms. */
export const KEY_EXCHANGE_INTERVAL_MS = 400;

export const MAX_UNAUTHENTICATED_MESSAGE_BYTES = 1024;
export const MAX_MESSAGE_BYTES = 128 * 1024;
export const MAX_UNAUTHENTICATED_SOCKETS = 8;
export const MAX_UNAUTHENTICATED_SOCKETS_PER_HOST = 2;
export const PHOTO_PART_BYTES = 16 * 1024;
/** The limit of a DNS label. */
export const MAX_DEVICE_NAME_BYTES = 63;

export const NONCE_BYTES = 16;
export const ID_BYTES = 16;
export const KEY_BYTES = 32;
