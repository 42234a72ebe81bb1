import type { CryptoProvider } from '@domain/ports/crypto';

/** Makes the first random integer, which becomes the display's first code, equal `passcode`. */
export function fixFirstPasscode(
  provider: CryptoProvider,
  passcode: string | null,
): CryptoProvider {
  const fixedValues = passcode === null ? [] : [Number(passcode)];
  return {
    ...provider,
    generateRandomInt: maxExclusive =>
      fixedValues.shift() ?? provider.generateRandomInt(maxExclusive),
  };
}
