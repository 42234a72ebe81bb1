import type { ConnectionId } from '@domain/ports/linkTransport';

import type { Pairing } from './pairing';
import { applyTransition, type TransitionTable } from './stateMachine';

interface Unpaired {
  /** It is never written to storage. */
  passcode: string;
  /** Got `authOk` for this passcode, but has sent nothing since. */
  unconfirmedPairing: Pairing | null;
  /** Handshakes that are checking this passcode. */
  verificationCount: number;
}

interface Paired {
  pairing: Pairing;
}

interface Connected extends Paired {
  /** The only connection that may write the board. */
  connectionId: ConnectionId;
}

interface Disconnected extends Paired {
  /** The controller said that it was going to sleep, so its clock cannot have been paused. */
  isControllerAsleep: boolean;
}

export type DisplayLink =
  | { status: 'closed' }
  | ({ status: 'waiting' } & Unpaired)
  | ({ status: 'verifying' } & Unpaired)
  | ({ status: 'connected' } & Connected)
  | ({ status: 'reconnecting' } & Disconnected)
  | ({ status: 'lost' } & Disconnected);

export type DisplayLinkEvent =
  | ({ type: 'pairingRestored' } & Paired)
  /** Also ends the pairing. */
  | { type: 'passcodeIssued'; passcode: string }
  | { type: 'verificationStarted' }
  | { type: 'verificationEnded' }
  | ({ type: 'passcodeAccepted' } & Paired)
  | ({ type: 'authenticated' } & Connected)
  | { type: 'disconnected' }
  | { type: 'controllerSlept' }
  | { type: 'reconnectTimedOut' }
  | { type: 'closed' };

const TRANSITIONS: TransitionTable<DisplayLink, DisplayLinkEvent> = {
  closed: {
    pairingRestored: (_link, event) => enterReconnecting(event),
    passcodeIssued: enterWaiting,
  },
  waiting: {
    verificationStarted: link => countVerifications(link, +1),
    authenticated: enterConnected,
    passcodeIssued: enterWaiting,
    closed: enterClosed,
  },
  verifying: {
    verificationStarted: link => countVerifications(link, +1),
    verificationEnded: link => countVerifications(link, -1),
    passcodeAccepted: (link, { pairing }) => ({ ...link, unconfirmedPairing: pairing }),
    authenticated: enterConnected,
    passcodeIssued: enterWaiting,
    closed: enterClosed,
  },
  connected: {
    authenticated: enterConnected,
    disconnected: enterReconnecting,
    controllerSlept: ({ pairing }) => ({
      status: 'reconnecting',
      pairing,
      isControllerAsleep: true,
    }),
    passcodeIssued: enterWaiting,
    closed: enterClosed,
  },
  reconnecting: {
    authenticated: enterConnected,
    reconnectTimedOut: link => ({ ...link, status: 'lost' }),
    passcodeIssued: enterWaiting,
    closed: enterClosed,
  },
  lost: {
    authenticated: enterConnected,
    passcodeIssued: enterWaiting,
    closed: enterClosed,
  },
};

export function applyDisplayLinkEvent(link: DisplayLink, event: DisplayLinkEvent): DisplayLink {
  return applyTransition(TRANSITIONS, link, event);
}

/** Returns the display's pairing, confirmed or not, if it has `sessionId`. */
export function findPairing(link: DisplayLink, sessionId: string): Pairing | null {
  if (link.status === 'closed') {
    return null;
  }
  const pairing = 'pairing' in link ? link.pairing : link.unconfirmedPairing;
  return pairing?.sessionId === sessionId ? pairing : null;
}

function enterClosed(): DisplayLink {
  return { status: 'closed' };
}

function enterWaiting(_link: DisplayLink, { passcode }: { passcode: string }): DisplayLink {
  return { status: 'waiting', passcode, unconfirmedPairing: null, verificationCount: 0 };
}

function countVerifications(link: Unpaired, delta: number): DisplayLink {
  const verificationCount = link.verificationCount + delta;
  return { ...link, verificationCount, status: verificationCount > 0 ? 'verifying' : 'waiting' };
}

/** A new passcode may have ended the pairing since its handshake, and then nothing changes. */
function enterConnected(link: DisplayLink, { pairing, connectionId }: Connected): DisplayLink {
  return findPairing(link, pairing.sessionId)
    ? { status: 'connected', pairing, connectionId }
    : link;
}

function enterReconnecting({ pairing }: Paired): DisplayLink {
  return { status: 'reconnecting', pairing, isControllerAsleep: false };
}
