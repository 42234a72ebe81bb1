export type LinkStatus = 'waiting' | 'verifying' | 'connected' | 'reconnecting' | 'lost';

export type LinkEvent =
  | 'pairingRestored'
  | 'verificationStarted'
  | 'verificationEnded'
  | 'authenticated'
  | 'disconnected'
  | 'reconnectTimedOut'
  | 'unpaired';

/** The state machine of both the display and the controller. Unlisted events change nothing. */
const TRANSITIONS: Record<LinkStatus, Partial<Record<LinkEvent, LinkStatus>>> = {
  waiting: {
    pairingRestored: 'reconnecting',
    verificationStarted: 'verifying',
    authenticated: 'connected',
  },
  verifying: { verificationEnded: 'waiting', authenticated: 'connected' },
  connected: { disconnected: 'reconnecting', unpaired: 'waiting' },
  reconnecting: { authenticated: 'connected', reconnectTimedOut: 'lost', unpaired: 'waiting' },
  lost: { authenticated: 'connected', unpaired: 'waiting' },
};

export function getNextLinkStatus(status: LinkStatus, event: LinkEvent): LinkStatus {
  return TRANSITIONS[status][event] ?? status;
}
