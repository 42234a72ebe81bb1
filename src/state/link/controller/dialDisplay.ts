import { select, type SagaGenerator } from 'typed-redux-saga';

import {
  createResumeCredentials,
  deriveSocketKeys,
  startPasscodeExchange,
  type Credentials,
} from '@data/link/handshakeCrypto';
import { generateRandomHex } from '@data/randomHex';
import {
  authFailSchema,
  authOkSchema,
  nonceMessageSchema,
  type HelloMessage,
  type NonceMessage,
  type Refusal,
} from '@domain/link/messages';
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
export type Secret = string | ControllerPairing;

export interface AuthenticatedDisplay {
  outcome: 'authenticated';
  link: SealedConnection;
  pairing: ControllerPairing;
}

export type DialResult =
  | AuthenticatedDisplay
  /** Refusals are unauthenticated, so anyone could have sent one. */
  | { outcome: 'refused'; refusal: Refusal; displayId: string | null }
  /** No connection was made, so the secret has not been used. */
  | { outcome: 'unreachable' }
  | { outcome: 'failed' };

interface KeyAgreement {
  helloFields: Pick<HelloMessage, 'share' | 'sessionId'>;
  deriveCredentials(reply: NonceMessage): Credentials | null;
}

/** Connects and authenticates. The connection stays open only in an `authenticated` result. */
export function* dialDisplay(
  context: AppContext,
  address: SocketAddress,
  secret: Secret,
): SagaGenerator<DialResult> {
  const connection = new Connection(context, context.transport.connect(address));
  let result: DialResult = { outcome: 'unreachable' };
  try {
    if (yield* connection.waitUntilConnected()) {
      result = yield* runHandshake(context, connection, address, secret);
    }
    return result;
  } finally {
    if (result.outcome !== 'authenticated') {
      connection.close();
    }
  }
}

function startKeyAgreement(crypto: CryptoProvider, secret: Secret, nonce: string): KeyAgreement {
  if (typeof secret === 'string') {
    const exchange = startPasscodeExchange(crypto, 'controller', secret, nonce);
    return {
      helloFields: { share: exchange.share },
      deriveCredentials: reply => exchange.deriveCredentials(reply.share),
    };
  }
  return {
    helloFields: { sessionId: secret.sessionId },
    deriveCredentials: reply =>
      reply.id === secret.displayId ? createResumeCredentials(secret.pairKey) : null,
  };
}

function* runHandshake(
  context: AppContext,
  connection: Connection,
  lastAddress: SocketAddress,
  secret: Secret,
): SagaGenerator<DialResult> {
  const { crypto } = context.services;
  const nonce = generateRandomHex(crypto, NONCE_BYTES);
  const agreement = startKeyAgreement(crypto, secret, nonce);
  const helloText = connection.sendPlain({
    type: 'hello',
    v: PROTOCOL_VERSION,
    name: yield* select(selectLinkName),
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
  link.send({ type: 'auth', hash: encodeHex(keys.authHash) });
  const verdictFrame = yield* connection.receiveFrame();
  if (!link.decodeFrame(verdictFrame, authOkSchema)) {
    return parseRefusal(verdictFrame, reply.id);
  }

  connection.markAuthenticated();
  const { sessionId, pairKey } = typeof secret === 'string' ? keys : secret;
  const pairing = { sessionId, pairKey, displayId: reply.id, peerName: reply.name, lastAddress };
  return { outcome: 'authenticated', link, pairing };
}

function parseRefusal(frame: LinkFrame | null, displayId: string | null): DialResult {
  const refusal = typeof frame === 'string' ? parseJson(frame, authFailSchema) : null;
  return refusal ? { outcome: 'refused', refusal, displayId } : { outcome: 'failed' };
}
