export interface CryptoProvider {
  generateRandomBytes(length: number): Uint8Array;
  /** Returns a uniform integer in [0, `maxExclusive`). */
  generateRandomInt(maxExclusive: number): number;
  computeHash(algorithm: 'sha1' | 'sha256', data: Uint8Array): Uint8Array;
  /** HKDF-SHA-256. */
  deriveKey(secret: Uint8Array, salt: Uint8Array, info: string, length: number): Uint8Array;
  /** AES-256-GCM with a 12-byte `iv`. Returns the ciphertext followed by the 16-byte tag. */
  encrypt(key: Uint8Array, iv: Uint8Array, plaintext: Uint8Array): Uint8Array;
  /** Reverses `encrypt`. Returns null if authentication fails. */
  decrypt(key: Uint8Array, iv: Uint8Array, ciphertext: Uint8Array): Uint8Array | null;
  /** Constant-time comparison. Returns false for different lengths. */
  isTimingSafeEqual(left: Uint8Array, right: Uint8Array): boolean;
}
