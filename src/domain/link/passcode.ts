import type { CryptoProvider } from '@domain/ports/crypto';
import { normalizeDigits } from '@domain/text/numbers';

export const PASSCODE_LENGTH = 6;

export function generatePasscode(crypto: Pick<CryptoProvider, 'generateRandomInt'>): string {
  return String(crypto.generateRandomInt(10 ** PASSCODE_LENGTH)).padStart(PASSCODE_LENGTH, '0');
}

/**
 * Returns the digits of a field whose text, such as "482 913", was typed or pasted over
 * `previousDigits`. Digits after a complete passcode start a new one.
 */
export function editPasscode(previousDigits: string, text: string): string {
  const digits = normalizeDigits(text).replace(/\D/g, '');
  const startsAnew =
    previousDigits.length === PASSCODE_LENGTH &&
    digits.length > PASSCODE_LENGTH &&
    digits.startsWith(previousDigits);
  return digits.slice(startsAnew ? PASSCODE_LENGTH : 0).slice(0, PASSCODE_LENGTH);
}
