import { gcm } from '@noble/ciphers/aes.js';
import { equalBytes } from '@noble/ciphers/utils.js';
import { hkdf } from '@noble/hashes/hkdf.js';
import { sha1 } from '@noble/hashes/legacy.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { randomBytes } from '@noble/hashes/utils.js';

import type { CryptoProvider } from '@domain/ports/crypto';
import { encodeUtf8 } from '@domain/text/bytes';

/** The port is synchronous and Web Crypto is not, so this uses JavaScript implementations. */
export const browserCrypto: CryptoProvider = {
  generateRandomBytes: length => randomBytes(length),
  generateRandomInt: maxExclusive =>
    Number(new DataView(randomBytes(8).buffer).getBigUint64(0) % BigInt(maxExclusive)),
  computeHash: (algorithm, data) => (algorithm === 'sha1' ? sha1(data) : sha256(data)),
  deriveKey: (secret, salt, info, length) => hkdf(sha256, secret, salt, encodeUtf8(info), length),
  encrypt: (key, iv, plaintext) => gcm(key, iv).encrypt(plaintext),
  decrypt(key, iv, ciphertext) {
    try {
      return gcm(key, iv).decrypt(ciphertext);
    } catch {
      return null;
    }
  },
  isTimingSafeEqual: equalBytes,
};
