import { call, put, select, type SagaGenerator } from 'typed-redux-saga';

import {
  createResumeCredentials,
  deriveSocketKeys,
  startPasscodeExchange,
  type SocketKeys,
  type Transcript,
} from '@data/link/handshakeCrypto';
import { generateRandomHex } from '@data/randomHex';
import { createWrongCodeRefusal, getPairingRefusal } from '@domain/link/admission';
import { findPairing } from '@domain/link/displayLink';
import {
  authSchema,
  helloSchema,
  otherVersionHelloSchema,
  type AuthMessage,
  type HelloMessage,
  type PairHello,
  type Refusal,
  type ResumeHello,
} from '@domain/link/handshakeMessages';
import { recordFailedAttempt, UNLOCKED } from '@domain/link/lock';
import type { Pairing } from '@domain/link/pairing';
import { NONCE_BYTES } from '@domain/link/protocol';
import type { LinkFrame } from '@domain/ports/linkTransport';
import { decodeHex } from '@domain/text/bytes';
import { parseJson } from '@domain/text/json';
import type { AppContext } from '@state/context';
import { waitFor } from '@state/effects';

import { SealedConnection, type Connection } from '../connection';
import { selectLinkName } from '../deviceName';
import {
  displayLinkEventOccurred,
  lockChanged,
  selectDisplay,
  selectDisplayLink,
  selectPasscode,
} from './displaySlice';
import type { KeyExchangeLimiter } from './keyExchangeLimiter';

interface AuthenticatedController {
  link: SealedConnection;
  pairing: Pairing;
  version: number;
}

/** Null means that the peer broke the protocol or left, and gets no reply. */
type HandshakeResult = AuthenticatedController | Refusal | null;

interface Handshake<Hello = HelloMessage> {
  context: AppContext;
  connection: Connection;
  hello: Hello;
  helloText: string;
}

/** The display's side of the handshake, up to but excluding `authOk` or `authFail`. */
export function* acceptHandshake(
  context: AppContext,
  limiter: KeyExchangeLimiter,
  connection: Connection,
): SagaGenerator<HandshakeResult> {
  const helloText = yield* connection.receiveFrame();
  if (typeof helloText !== 'string') {
    return null;
  }
  const hello = parseJson(helloText, helloSchema);
  if (!hello) {
    return parseJson(helloText, otherVersionHelloSchema) && { reason: 'version' };
  }
  if (hello.sessionId !== undefined) {
    return yield* acceptResume({ context, connection, hello, helloText });
  }
  const handshake = { context, connection, hello, helloText };
  return (
    (yield* waitForKeyExchangeSlot(handshake, limiter)) ??
    (yield* call(trackVerification, handshake))
  );
}

function* acceptResume(handshake: Handshake<ResumeHello>): SagaGenerator<HandshakeResult> {
  const { context, connection, hello } = handshake;
  // Sent before a refusal too: its id tells the controller that its own display refused.
  const transcript = yield* sendNonce(handshake, undefined);
  const authFrame = (yield* selectPairing(hello)) ? yield* connection.receiveFrame() : null;
  // The pairing may have ended while `auth` was on its way.
  const pairing = yield* selectPairing(hello);
  if (!pairing) {
    return { reason: 'unknown' };
  }
  const credentials = createResumeCredentials(pairing.pairKey);
  const keys = deriveSocketKeys(context.services.crypto, 'display', credentials, transcript);
  const link = new SealedConnection(connection, keys.channel);
  const auth = verifyAuth(context, link, keys, authFrame);
  return auth
    ? { link, pairing: { ...pairing, peerName: auth.name ?? pairing.peerName }, version: hello.v }
    : { reason: 'unknown' };
}

function* selectPairing({ sessionId }: ResumeHello): SagaGenerator<Pairing | null> {
  return findPairing(yield* select(selectDisplayLink), sessionId);
}

function* selectPairingRefusal(context: AppContext): SagaGenerator<Refusal | null> {
  const { link, lock } = yield* select(selectDisplay);
  return getPairingRefusal('pairing' in link, lock, context.clock.getNowMs());
}

/** Returns early with a refusal. */
function* waitForKeyExchangeSlot(
  { context, connection }: Handshake,
  limiter: KeyExchangeLimiter,
): SagaGenerator<Refusal | null> {
  while (true) {
    const refusal = yield* selectPairingRefusal(context);
    const waitMs = refusal || connection.isClosed ? 0 : limiter.requestSlot();
    if (waitMs === 0) {
      return refusal;
    }
    yield* waitFor(context, waitMs);
  }
}

/** Shows Verifying while the passcode is being checked. */
function* trackVerification(handshake: Handshake<PairHello>): SagaGenerator<HandshakeResult> {
  const passcode = yield* select(selectPasscode);
  if (handshake.connection.isClosed || passcode === null) {
    return null;
  }
  yield* put(displayLinkEventOccurred({ type: 'verificationStarted' }));
  try {
    return yield* verifyPasscode(handshake, passcode);
  } finally {
    if ((yield* select(selectPasscode)) === passcode) {
      yield* put(displayLinkEventOccurred({ type: 'verificationEnded' }));
    }
  }
}

function* verifyPasscode(
  handshake: Handshake<PairHello>,
  passcode: string,
): SagaGenerator<HandshakeResult> {
  const { context, connection, hello } = handshake;
  const { crypto } = context.services;
  const exchange = startPasscodeExchange(crypto, 'display', passcode, hello.nonce);
  const credentials = exchange.deriveCredentials(hello.share);
  if (!credentials) {
    return null;
  }
  const transcript = yield* sendNonce(handshake, exchange.share);
  const keys = deriveSocketKeys(crypto, 'display', credentials, transcript);
  const authFrame = yield* connection.receiveFrame();
  if (authFrame === null || typeof authFrame === 'string') {
    return null;
  }

  // Other sockets may have paired, started the lock or outlived the passcode in the meantime.
  const refusal = yield* selectPairingRefusal(context);
  if (refusal) {
    return refusal;
  }
  const link = new SealedConnection(connection, keys.channel);
  if ((yield* select(selectPasscode)) !== passcode || !verifyAuth(context, link, keys, authFrame)) {
    const nowMs = context.clock.getNowMs();
    const lock = recordFailedAttempt((yield* select(selectDisplay)).lock, nowMs);
    yield* put(lockChanged(lock));
    return createWrongCodeRefusal(lock, nowMs);
  }

  const pairing = { sessionId: keys.sessionId, pairKey: keys.pairKey, peerName: hello.name };
  yield* put(displayLinkEventOccurred({ type: 'passcodeAccepted', pairing }));
  yield* put(lockChanged(UNLOCKED));
  return { link, pairing, version: hello.v };
}

function* sendNonce(handshake: Handshake, share: string | undefined): SagaGenerator<Transcript> {
  const { context, connection, hello, helloText } = handshake;
  const { displayId } = yield* select(selectDisplay);
  const name = hello.v === 1 ? yield* select(selectLinkName) : undefined;
  const nonce = generateRandomHex(context.services.crypto, NONCE_BYTES);
  const nonceText = connection.sendPlain({ type: 'nonce', id: displayId, name, nonce, share });
  return { helloText, nonceText, displayNonce: nonce };
}

function verifyAuth(
  { services }: AppContext,
  link: SealedConnection,
  keys: SocketKeys,
  authFrame: LinkFrame | null,
): AuthMessage | null {
  const auth = link.decodeFrame(authFrame, authSchema);
  return auth && services.crypto.isTimingSafeEqual(decodeHex(auth.hash), keys.authHash)
    ? auth
    : null;
}
