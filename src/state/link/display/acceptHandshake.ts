import { put, select, type SagaGenerator } from 'typed-redux-saga';

import {
  createResumeCredentials,
  deriveSocketKeys,
  startPasscodeExchange,
  type SocketKeys,
  type Transcript,
} from '@data/link/handshakeCrypto';
import { generateRandomHex } from '@data/randomHex';
import { createWrongCodeRefusal, getPairingRefusal } from '@domain/link/admission';
import { recordFailedAttempt, UNLOCKED } from '@domain/link/lock';
import {
  authSchema,
  helloSchema,
  helloVersionSchema,
  type HelloMessage,
  type Refusal,
} from '@domain/link/messages';
import type { Pairing } from '@domain/link/pairing';
import { KEY_EXCHANGE_INTERVAL_MS, NONCE_BYTES, PROTOCOL_VERSION } from '@domain/link/protocol';
import type { LinkFrame } from '@domain/ports/linkTransport';
import { decodeHex } from '@domain/text/bytes';
import { parseJson } from '@domain/text/json';
import type { AppContext } from '@state/context';
import { waitFor } from '@state/effects';

import { SealedConnection, type Connection } from '../connection';
import { selectLinkName } from '../deviceName';
import type { DisplayRuntime } from './displayRuntime';
import { displayLinkEventOccurred, lockChanged, selectDisplay } from './displaySlice';

export interface AuthenticatedController {
  link: SealedConnection;
  pairing: Pairing;
}

/** Null means that the peer broke the protocol or left, and gets no reply. */
type HandshakeResult = AuthenticatedController | Refusal | null;

interface Handshake {
  context: AppContext;
  runtime: DisplayRuntime;
  connection: Connection;
  hello: HelloMessage;
  helloText: string;
}

/** The display's side of the handshake, up to but excluding `authOk` or `authFail`. */
export function* acceptHandshake(
  context: AppContext,
  runtime: DisplayRuntime,
  connection: Connection,
): SagaGenerator<HandshakeResult> {
  const helloText = yield* connection.receiveFrame();
  if (typeof helloText !== 'string') {
    return null;
  }
  const hello = parseJson(helloText, helloSchema);
  if (!hello) {
    const version = parseJson(helloText, helloVersionSchema)?.v ?? PROTOCOL_VERSION;
    return version === PROTOCOL_VERSION ? null : { reason: 'version' };
  }
  const handshake = { context, runtime, connection, hello, helloText };
  if (hello.sessionId !== undefined) {
    return yield* acceptResume(handshake, hello.sessionId);
  }
  return (yield* waitForKeyExchangeSlot(handshake)) ?? (yield* trackVerification(handshake));
}

/** Returns the current pairing, confirmed or not, if it has `sessionId`. */
export function* findPairing(
  { unconfirmed }: DisplayRuntime,
  sessionId: string,
): SagaGenerator<Pairing | null> {
  const display = yield* select(selectDisplay);
  const pairing =
    unconfirmed?.passcode === display.passcode ? unconfirmed.pairing : display.pairing;
  return pairing?.sessionId === sessionId ? pairing : null;
}

function* acceptResume(handshake: Handshake, sessionId: string): SagaGenerator<HandshakeResult> {
  const { context, runtime, connection } = handshake;
  // Sent before a refusal too: its id tells the controller that its own display refused.
  const transcript = yield* sendNonce(handshake, undefined);
  const pairing = yield* findPairing(runtime, sessionId);
  if (!pairing) {
    return { reason: 'unknown' };
  }
  const credentials = createResumeCredentials(pairing.pairKey);
  const keys = deriveSocketKeys(context.services.crypto, 'display', credentials, transcript);
  const link = verifyAuth(handshake, keys, yield* connection.receiveFrame());
  return link ? { link, pairing } : { reason: 'unknown' };
}

function* selectPairingRefusal(context: AppContext): SagaGenerator<Refusal | null> {
  const { pairing, lock } = yield* select(selectDisplay);
  return getPairingRefusal(pairing !== null, lock, context.clock.getNowMs());
}

/** Paces key exchanges, so that a flood cannot stall the display. Returns early with a refusal. */
function* waitForKeyExchangeSlot(handshake: Handshake): SagaGenerator<Refusal | null> {
  const { context, runtime, connection } = handshake;
  while (true) {
    const refusal = yield* selectPairingRefusal(context);
    const waitMs = runtime.nextKeyExchangeAt - context.services.time.getMonotonicTimeMs();
    if (refusal || waitMs <= 0 || connection.isClosed) {
      return refusal;
    }
    yield* waitFor(context, waitMs);
  }
}

/** Shows Verifying while at least one passcode is being checked. */
function* trackVerification(handshake: Handshake): SagaGenerator<HandshakeResult> {
  const { context, runtime, connection } = handshake;
  const { passcode } = yield* select(selectDisplay);
  if (connection.isClosed || passcode === null) {
    return null;
  }
  runtime.nextKeyExchangeAt = context.services.time.getMonotonicTimeMs() + KEY_EXCHANGE_INTERVAL_MS;
  runtime.verificationCount += 1;
  yield* put(displayLinkEventOccurred('verificationStarted'));
  const result = yield* verifyPasscode(handshake, passcode);
  runtime.verificationCount -= 1;
  if (runtime.verificationCount === 0) {
    yield* put(displayLinkEventOccurred('verificationEnded'));
  }
  return result;
}

function* verifyPasscode(handshake: Handshake, passcode: string): SagaGenerator<HandshakeResult> {
  const { context, runtime, connection, hello } = handshake;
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
  const display = yield* select(selectDisplay);
  const link = display.passcode === passcode ? verifyAuth(handshake, keys, authFrame) : null;
  if (!link) {
    const nowMs = context.clock.getNowMs();
    const lock = recordFailedAttempt(display.lock, nowMs);
    yield* put(lockChanged(lock));
    return createWrongCodeRefusal(lock, nowMs);
  }

  const pairing = { sessionId: keys.sessionId, pairKey: keys.pairKey, peerName: hello.name };
  runtime.unconfirmed = { pairing, passcode };
  yield* put(lockChanged(UNLOCKED));
  return { link, pairing };
}

function* sendNonce(handshake: Handshake, share: string | undefined): SagaGenerator<Transcript> {
  const { context, connection, helloText } = handshake;
  const { displayId } = yield* select(selectDisplay);
  const name = yield* select(selectLinkName);
  const nonce = generateRandomHex(context.services.crypto, NONCE_BYTES);
  const nonceText = connection.sendPlain({ type: 'nonce', id: displayId, name, nonce, share });
  return { helloText, nonceText, displayNonce: nonce };
}

function verifyAuth(
  { context, connection }: Handshake,
  keys: SocketKeys,
  authFrame: LinkFrame | null,
): SealedConnection | null {
  const link = new SealedConnection(connection, keys.channel);
  const auth = link.decodeFrame(authFrame, authSchema);
  const { crypto } = context.services;
  return auth && crypto.isTimingSafeEqual(decodeHex(auth.hash), keys.authHash) ? link : null;
}
