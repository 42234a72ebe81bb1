import { concatBytes } from '@noble/hashes/utils.js';

import { ID_BYTES, KEY_BYTES } from '@domain/link/protocol';
import type { CryptoProvider } from '@domain/ports/crypto';
import { decodeHex, encodeHex, encodeUtf8 } from '@domain/text/bytes';

import { startCpace } from './cpace';
import { SealedChannel } from './sealedChannel';

export type LinkRole = 'controller' | 'display';

/** The secrets of one handshake. */
export interface Credentials {
  /** The input of the key derivation. */
  sharedKey: Uint8Array;
  /** The text that `auth` hashes. */
  authSecret: string;
}

export interface PasscodeExchange {
  share: string;
  /** Returns null if `peerShare` is missing or invalid. */
  deriveCredentials(peerShare: string | undefined): Credentials | null;
}

export interface Transcript {
  helloText: string;
  nonceText: string;
  displayNonce: string;
}

export interface SocketKeys {
  channel: SealedChannel;
  authHash: Uint8Array;
  /** Kept after a passcode handshake, and unused after a resumed one. */
  pairKey: string;
  sessionId: string;
}

export function startPasscodeExchange(
  crypto: CryptoProvider,
  role: LinkRole,
  passcode: string,
  controllerNonce: string,
): PasscodeExchange {
  const exchange = startCpace({
    role: role === 'controller' ? 'initiator' : 'responder',
    password: encodeUtf8(passcode),
    channelId: encodeUtf8('scorelark/1'),
    sid: decodeHex(controllerNonce),
    initiatorData: encodeUtf8('controller'),
    responderData: encodeUtf8('display'),
    // Twice the size of the group order, so that the reduction has no measurable bias.
    scalarBytes: crypto.generateRandomBytes(64),
  });
  return {
    share: encodeHex(exchange.share),
    deriveCredentials(peerShare) {
      const sharedKey = peerShare ? exchange.deriveSharedKey(decodeHex(peerShare)) : null;
      return sharedKey && { sharedKey, authSecret: passcode };
    },
  };
}

export function createResumeCredentials(pairKey: string): Credentials {
  return { sharedKey: decodeHex(pairKey), authSecret: pairKey };
}

/** Salting with both plain messages makes the handshake fail if either was altered or replayed. */
export function deriveSocketKeys(
  crypto: CryptoProvider,
  role: LinkRole,
  { sharedKey, authSecret }: Credentials,
  { helloText, nonceText, displayNonce }: Transcript,
): SocketKeys {
  const hashText = (text: string): Uint8Array => crypto.computeHash('sha256', encodeUtf8(text));
  const salt = concatBytes(hashText(helloText), hashText(nonceText));
  const deriveKey = (label: string, length: number): Uint8Array =>
    crypto.deriveKey(sharedKey, salt, `scorelark/1 ${label}`, length);
  const peerRole: LinkRole = role === 'controller' ? 'display' : 'controller';
  return {
    channel: new SealedChannel(crypto, deriveKey(role, KEY_BYTES), deriveKey(peerRole, KEY_BYTES)),
    authHash: hashText(authSecret + displayNonce),
    pairKey: encodeHex(deriveKey('pairKey', KEY_BYTES)),
    sessionId: encodeHex(deriveKey('sessionId', ID_BYTES)),
  };
}
