import { ristretto255, ristretto255_hasher } from '@noble/curves/ed25519.js';
import { bytesToNumberLE } from '@noble/curves/utils.js';
import { sha512 } from '@noble/hashes/sha2.js';
import { concatBytes } from '@noble/hashes/utils.js';

import { encodeUtf8 } from '@domain/text/bytes';

// CPace (draft-irtf-cfrg-cpace) with ristretto255 and SHA-512, in the initiator-responder setting.

const DOMAIN_SEPARATOR = encodeUtf8('CPaceRistretto255');
const SESSION_KEY_LABEL = encodeUtf8('CPaceRistretto255_ISK');
const SHA512_BLOCK_BYTES = 128;

export interface CpaceParameters {
  role: 'initiator' | 'responder';
  password: Uint8Array;
  channelId: Uint8Array;
  sid: Uint8Array;
  initiatorData: Uint8Array;
  responderData: Uint8Array;
  /** Secret random bytes, read as a little-endian integer modulo the group order. */
  scalarBytes: Uint8Array;
}

export interface CpaceExchange {
  share: Uint8Array;
  /** Returns the draft's ISK, or null if `peerShare` is invalid or the identity element. */
  deriveSharedKey(peerShare: Uint8Array): Uint8Array | null;
}

/** The draft's `lv_cat`. Every field is under 128 bytes, so its LEB128 length is one byte. */
function concatWithLengths(...fields: Uint8Array[]): Uint8Array {
  return concatBytes(...fields.flatMap(field => [Uint8Array.of(field.length), field]));
}

export function startCpace(parameters: CpaceParameters): CpaceExchange {
  const { role, password, channelId, sid, initiatorData, responderData } = parameters;
  const { Point } = ristretto255;
  const paddingLength =
    SHA512_BLOCK_BYTES - 1 - concatWithLengths(DOMAIN_SEPARATOR, password).length;
  const padding = new Uint8Array(Math.max(0, paddingLength));
  const generator = ristretto255_hasher.deriveToCurve!(
    sha512(concatWithLengths(DOMAIN_SEPARATOR, password, padding, channelId, sid)),
  );
  const scalar = Point.Fn.create(bytesToNumberLE(parameters.scalarBytes));
  const share = generator.multiply(scalar).toBytes();

  function multiplyPeerShare(peerShare: Uint8Array): Uint8Array | null {
    try {
      const sharedPoint = Point.fromBytes(peerShare).multiply(scalar);
      return sharedPoint.is0() ? null : sharedPoint.toBytes();
    } catch {
      return null;
    }
  }

  return {
    share,
    deriveSharedKey(peerShare) {
      const sharedPoint = multiplyPeerShare(peerShare);
      if (!sharedPoint) {
        return null;
      }
      const isInitiator = role === 'initiator';
      return sha512(
        concatBytes(
          concatWithLengths(SESSION_KEY_LABEL, sid, sharedPoint),
          concatWithLengths(isInitiator ? share : peerShare, initiatorData),
          concatWithLengths(isInitiator ? peerShare : share, responderData),
        ),
      );
    },
  };
}
