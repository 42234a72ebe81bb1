import type { CryptoProvider } from '@domain/ports/crypto';
import { normalizeDigits } from '@domain/text/numbers';

export const PASSCODE_LENGTH = 6;

export function generatePasscode(crypto: Pick<CryptoProvider, 'generateRandomInt'>): string {
  return String(crypto.generateRandomInt(10 ** PASSCODE_LENGTH)).padStart(PASSCODE_LENGTH, '0');
}

/** Extracts the digits from typed or pasted text, such as "482 913". */
export function normalizePasscode(text: string): string {
  return normalizeDigits(text).replace(/\D/g, '').slice(0, PASSCODE_LENGTH);
}
