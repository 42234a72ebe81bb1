import type { CryptoProvider } from '@domain/ports/crypto';
import { encodeHex } from '@domain/text/bytes';

export function generateRandomHex(crypto: CryptoProvider, byteCount: number): string {
  return encodeHex(crypto.generateRandomBytes(byteCount));
}
