import type { Refusal } from './handshakeMessages';
import type { ControllerPairing } from './pairing';
import { applyTransition, type TransitionTable } from './stateMachine';

interface Paired {
  pairing: ControllerPairing;
}

interface Measured {
  /** Of the connection that ended. Null if there was none. */
  roundTripMs: number | null;
}

export type ControllerLink =
  | { status: 'unpaired' }
  /** Unpaired, because the display ended the pairing. */
  | { status: 'revoked' }
  /** Nothing needs the display, so it is not dialled. */
  | ({ status: 'idle' } & Paired)
  | ({ status: 'connected' } & Paired)
  | ({ status: 'reconnecting' } & Paired & Measured)
  | ({ status: 'lost' } & Paired & Measured)
  /** Anyone can send a refusal, so the pairing is kept and dialling goes on. */
  | ({ status: 'refused'; refusal: Refusal } & Paired);

export type ControllerLinkEvent =
  | ({ type: 'pairingRestored' } & Paired)
  | { type: 'dialStarted' }
  | { type: 'dialStopped' }
  | ({ type: 'authenticated' } & Paired)
  | { type: 'resumeRefused'; refusal: Refusal }
  | ({ type: 'disconnected' } & Measured)
  | { type: 'reconnectTimedOut' }
  | { type: 'byeReceived' }
  | { type: 'unpaired' };

const TRANSITIONS: TransitionTable<ControllerLink, ControllerLinkEvent> = {
  unpaired: {
    pairingRestored: (_link, event) => enterIdle(event),
    authenticated: enterConnected,
  },
  revoked: {
    authenticated: enterConnected,
    unpaired: enterUnpaired,
  },
  idle: {
    dialStarted: link => enterReconnecting(link, { roundTripMs: null }),
    authenticated: enterConnected,
    unpaired: enterUnpaired,
  },
  connected: {
    disconnected: enterReconnecting,
    byeReceived: enterRevoked,
    unpaired: enterUnpaired,
  },
  reconnecting: {
    authenticated: enterConnected,
    resumeRefused: enterRefused,
    reconnectTimedOut: enterLost,
    dialStopped: enterIdle,
    unpaired: enterUnpaired,
  },
  lost: {
    authenticated: enterConnected,
    resumeRefused: enterRefused,
    dialStopped: enterIdle,
    unpaired: enterUnpaired,
  },
  refused: {
    authenticated: enterConnected,
    resumeRefused: enterRefused,
    unpaired: enterUnpaired,
  },
};

export function applyControllerLinkEvent(
  link: ControllerLink,
  event: ControllerLinkEvent,
): ControllerLink {
  return applyTransition(TRANSITIONS, link, event);
}

function enterUnpaired(): ControllerLink {
  return { status: 'unpaired' };
}

function enterRevoked(): ControllerLink {
  return { status: 'revoked' };
}

function enterIdle({ pairing }: Paired): ControllerLink {
  return { status: 'idle', pairing };
}

function enterConnected(_link: ControllerLink, { pairing }: Paired): ControllerLink {
  return { status: 'connected', pairing };
}

function enterReconnecting({ pairing }: Paired, { roundTripMs }: Measured): ControllerLink {
  return { status: 'reconnecting', pairing, roundTripMs };
}

function enterLost({ pairing, roundTripMs }: Paired & Measured): ControllerLink {
  return { status: 'lost', pairing, roundTripMs };
}

function enterRefused({ pairing }: Paired, { refusal }: { refusal: Refusal }): ControllerLink {
  return { status: 'refused', pairing, refusal };
}
