import { select, type SagaGenerator } from 'typed-redux-saga';

import {
  createResumeCredentials,
  deriveSocketKeys,
  startPasscodeExchange,
  type Credentials,
} from '@data/link/handshakeCrypto';
import { logError } from '@data/logError';
import { generateRandomHex } from '@data/randomHex';
import {
  authFailSchema,
  authOkSchema,
  nonceMessageSchema,
  type CopySummary,
  type NonceMessage,
  type Refusal,
} from '@domain/link/handshakeMessages';
import type { ControllerPairing } from '@domain/link/pairing';
import { NONCE_BYTES, PROTOCOL_VERSION } from '@domain/link/protocol';
import type { CryptoProvider } from '@domain/ports/crypto';
import type { LinkFrame } from '@domain/ports/linkTransport';
import type { SocketAddress } from '@domain/ports/sockets';
import { encodeHex } from '@domain/text/bytes';
import { parseJson } from '@domain/text/json';
import type { AppContext } from '@state/context';

import { Connection, SealedConnection } from '../connection';
import { selectLinkName } from '../deviceName';

/** A typed passcode, or the pairing to resume. */
type Secret = string | ControllerPairing;

export interface AuthenticatedDisplay {
  outcome: 'authenticated';
  link: SealedConnection;
  pairing: ControllerPairing;
  copySummary: CopySummary | null;
  roundTripMs: number;
}

export type DialResult =
  | AuthenticatedDisplay
  | { outcome: 'refused'; refusal: Refusal; displayId: string | null }
  /** No connection was made, so the secret has not been used. */
  | { outcome: 'unreachable' }
  | { outcome: 'failed' };

interface KeyAgreement {
  helloFields: { name: string; share: string } | { sessionId: string };
  deriveCredentials(reply: NonceMessage): Credentials | null;
}

/** Connects and authenticates. The connection stays open only in an `authenticated` result. */
export function* dialDisplay(
  context: AppContext,
  address: SocketAddress,
  secret: Secret,
  connectTimeoutMs: number,
): SagaGenerator<DialResult> {
  const connection = new Connection(context, context.transport.connect(address, connectTimeoutMs));
  let result: DialResult = { outcome: 'unreachable' };
  try {
    if (yield* connection.waitUntilConnected()) {
      result = yield* runHandshake(context, connection, address, secret);
    }
    return result;
  } catch (error) {
    logError(context.services.logger, 'dialDisplay', error);
    return { outcome: 'failed' };
  } finally {
    if (result.outcome !== 'authenticated') {
      connection.close();
    }
  }
}

function startKeyAgreement(
  crypto: CryptoProvider,
  secret: Secret,
  nonce: string,
  name: string,
): KeyAgreement {
  if (typeof secret === 'string') {
    const exchange = startPasscodeExchange(crypto, 'controller', secret, nonce);
    return {
      helloFields: { name, share: exchange.share },
      deriveCredentials: reply => exchange.deriveCredentials(reply.share),
    };
  }
  return {
    helloFields: { sessionId: secret.sessionId },
    // The key identifies the display, so the pairing outlives the loss of its id.
    deriveCredentials: () => createResumeCredentials(secret.pairKey),
  };
}

function* runHandshake(
  context: AppContext,
  connection: Connection,
  lastAddress: SocketAddress,
  secret: Secret,
): SagaGenerator<DialResult> {
  const { crypto, time } = context.services;
  const name = yield* select(selectLinkName);
  const nonce = generateRandomHex(crypto, NONCE_BYTES);
  const agreement = startKeyAgreement(crypto, secret, nonce, name);
  const helloText = connection.sendPlain({
    type: 'hello',
    v: PROTOCOL_VERSION,
    nonce,
    ...agreement.helloFields,
  });

  const nonceText = yield* connection.receiveFrame();
  if (typeof nonceText !== 'string') {
    return { outcome: 'failed' };
  }
  const reply = parseJson(nonceText, nonceMessageSchema);
  const credentials = reply && agreement.deriveCredentials(reply);
  if (!reply || !credentials) {
    return parseRefusal(nonceText, null);
  }

  const transcript = { helloText, nonceText, displayNonce: reply.nonce };
  const keys = deriveSocketKeys(crypto, 'controller', credentials, transcript);
  const link = new SealedConnection(connection, keys.channel);
  const sentAt = time.getMonotonicTimeMs();
  link.send({ type: 'auth', hash: encodeHex(keys.authHash), name });
  const verdictFrame = yield* connection.receiveFrame();
  const authOk = link.decodeFrame(verdictFrame, authOkSchema);
  if (!authOk) {
    return parseRefusal(verdictFrame, reply.id);
  }

  connection.markAuthenticated();
  const { sessionId, pairKey } = typeof secret === 'string' ? keys : secret;
  const pairing = { sessionId, pairKey, displayId: reply.id, peerName: authOk.name, lastAddress };
  return {
    outcome: 'authenticated',
    link,
    pairing,
    copySummary: authOk.copy,
    roundTripMs: time.getMonotonicTimeMs() - sentAt,
  };
}

function parseRefusal(frame: LinkFrame | null, displayId: string | null): DialResult {
  const refusal = typeof frame === 'string' ? parseJson(frame, authFailSchema) : null;
  return refusal ? { outcome: 'refused', refusal, displayId } : { outcome: 'failed' };
}
