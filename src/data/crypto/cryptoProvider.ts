import { concatBytes } from '@noble/hashes/utils.js';

import type { CryptoProvider } from '@domain/ports/crypto';

const CIPHER_NAME = 'aes-256-gcm';
const TAG_LENGTH = 16;

interface CipherStream {
  update(data: Uint8Array): Uint8Array;
  final(): Uint8Array;
}

/** The part of the `node:crypto` API that react-native-quick-crypto also implements. */
export interface CryptoModule {
  randomBytes(length: number): Uint8Array;
  randomInt(min: number, max: number): number;
  createHash(algorithm: string): { update(data: Uint8Array): { digest(): Uint8Array } };
  hkdfSync(
    digest: string,
    secret: Uint8Array,
    salt: Uint8Array,
    info: string,
    length: number,
  ): ArrayBuffer | Uint8Array;
  createCipheriv(
    algorithm: typeof CIPHER_NAME,
    key: Uint8Array,
    iv: Uint8Array,
  ): CipherStream & { getAuthTag(): Uint8Array };
  createDecipheriv(
    algorithm: typeof CIPHER_NAME,
    key: Uint8Array,
    iv: Uint8Array,
  ): CipherStream & { setAuthTag(tag: Uint8Array): unknown };
  timingSafeEqual(left: Uint8Array, right: Uint8Array): boolean;
}

export function createCryptoProvider(cryptoModule: CryptoModule): CryptoProvider {
  return {
    generateRandomBytes: length => new Uint8Array(cryptoModule.randomBytes(length)),
    generateRandomInt: maxExclusive => cryptoModule.randomInt(0, maxExclusive),
    computeHash: (algorithm, data) =>
      new Uint8Array(cryptoModule.createHash(algorithm).update(data).digest()),
    deriveKey: (secret, salt, info, length) =>
      new Uint8Array(cryptoModule.hkdfSync('sha256', secret, salt, info, length)),
    encrypt(key, iv, plaintext) {
      const cipher = cryptoModule.createCipheriv(CIPHER_NAME, key, iv);
      return concatBytes(cipher.update(plaintext), cipher.final(), cipher.getAuthTag());
    },
    decrypt(key, iv, ciphertext) {
      if (ciphertext.length < TAG_LENGTH) {
        return null;
      }
      const decipher = cryptoModule.createDecipheriv(CIPHER_NAME, key, iv);
      decipher.setAuthTag(ciphertext.slice(-TAG_LENGTH));
      const plaintext = decipher.update(ciphertext.slice(0, -TAG_LENGTH));
      try {
        return concatBytes(plaintext, decipher.final());
      } catch {
        return null;
      }
    },
    isTimingSafeEqual: (left, right) =>
      left.length === right.length && cryptoModule.timingSafeEqual(left, right),
  };
}
