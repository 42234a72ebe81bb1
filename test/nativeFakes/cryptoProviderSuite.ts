import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';

import type { CryptoProvider } from '@domain/ports/crypto';
import { decodeHex, encodeHex, encodeUtf8 } from '@domain/text/bytes';

// NIST CAVP, gcmEncryptExtIV256.rsp: IVlen 96, PTlen 128, AADlen 0, Taglen 128, Count 0.
const KEY = decodeHex('31bdadd96698c204aa9ce1448ea94ae1fb4a9a0b3c9d773b51bb1822666b8f22');
const IV = decodeHex('0d18e06c7c725ac9e362e1ce');
const PLAINTEXT = decodeHex('2db5168e932556f8089a0622981d017d');
const CIPHERTEXT = decodeHex('fa4362189661d163fcd6a56d8bf0405ad636ac1bbedd5cc3ee727dc2ab4a9489');

const EMPTY_BYTES = new Uint8Array(0);

function createOffsetView(bytes: Uint8Array) {
  return Uint8Array.of(0xff, ...bytes, 0xff).subarray(1, -1);
}

/** Declares the tests that the provider must pass on both node:crypto and quick-crypto. */
export function declareCryptoProviderTests(provider: CryptoProvider) {
  it.each([
    ['sha1', 'a9993e364706816aba3e25717850c26c9cd0d89d'],
    ['sha256', 'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad'],
  ] as const)('matches the NIST FIPS 180 example for %s', (algorithm, expectedHex) => {
    expect(encodeHex(provider.computeHash(algorithm, encodeUtf8('abc')))).toBe(expectedHex);
  });

  it('matches RFC 5869 test case 3', () => {
    const key = provider.deriveKey(new Uint8Array(22).fill(0x0b), EMPTY_BYTES, '', 42);
    expect(encodeHex(key)).toBe(
      '8da4e775a563c18f715f802a063c5a31b8a11f5c5ee1879ec3454e5f3c738d2d9d201395faa4b61a96c8',
    );
  });

  // The RFC's salted cases use `info` bytes that no UTF-8 string can express.
  it('derives the same key as @noble/hashes from a salt and info', () => {
    expect(provider.deriveKey(KEY, IV, 'context', 32)).toEqual(
      hkdf(sha256, KEY, IV, encodeUtf8('context'), 32),
    );
  });

  it('encrypts the NIST GCM vector', () => {
    expect(provider.encrypt(KEY, IV, PLAINTEXT)).toEqual(CIPHERTEXT);
  });

  it('decrypts the NIST GCM vector', () => {
    expect(provider.decrypt(KEY, IV, CIPHERTEXT)).toEqual(PLAINTEXT);
  });

  it('decrypts from views with a byte offset', () => {
    expect(
      provider.decrypt(createOffsetView(KEY), createOffsetView(IV), createOffsetView(CIPHERTEXT)),
    ).toEqual(PLAINTEXT);
  });

  it('round-trips an empty plaintext', () => {
    expect(provider.decrypt(KEY, IV, provider.encrypt(KEY, IV, EMPTY_BYTES))).toEqual(EMPTY_BYTES);
  });

  it.each([
    ['an altered ciphertext', CIPHERTEXT.with(0, 0)],
    ['an altered tag', CIPHERTEXT.with(-1, 0)],
    ['input shorter than a tag', CIPHERTEXT.slice(0, 15)],
  ])('returns null for %s', (_description, ciphertext) => {
    expect(provider.decrypt(KEY, IV, ciphertext)).toBeNull();
  });

  it.each([
    ['equal bytes', KEY.slice(), true],
    ['different bytes', KEY.with(-1, 0), false],
    ['different lengths', KEY.slice(1), false],
  ])('compares %s', (_description, bytes, expected) => {
    expect(provider.isTimingSafeEqual(KEY, bytes)).toBe(expected);
  });

  it('generates distinct random bytes of the requested length', () => {
    const bytes = provider.generateRandomBytes(32);
    expect(bytes).toHaveLength(32);
    expect(bytes).not.toEqual(provider.generateRandomBytes(32));
  });

  it('generates exactly the integers below maxExclusive', () => {
    const values = Array.from({ length: 500 }, () => provider.generateRandomInt(3));
    expect(new Set(values)).toEqual(new Set([0, 1, 2]));
  });
}
