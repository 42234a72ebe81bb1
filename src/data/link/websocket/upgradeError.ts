export const HTTP_STATUSES = {
  badRequest: '400 Bad Request',
  upgradeRequired: '426 Upgrade Required',
  headersTooLarge: '431 Request Header Fields Too Large',
} as const;

export type HttpStatus = (typeof HTTP_STATUSES)[keyof typeof HTTP_STATUSES];

/** An invalid opening handshake from the peer. A server responds with `status`. */
export class UpgradeError extends Error {
  readonly status: HttpStatus;

  constructor(message: string, status: HttpStatus = HTTP_STATUSES.badRequest) {
    super(message);
    this.name = 'UpgradeError';
    this.status = status;
  }
}
