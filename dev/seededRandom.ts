/** Returns an integer in [0, `maxExclusive`). */
export type RandomInt = (maxExclusive: number) => number;

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48271;

/** The Park-Miller generator: reproducible, and not for secrets. */
export function createSeededRandom(seed: number): RandomInt {
  // Spreads consecutive seeds apart, whose first values would otherwise be almost equal.
  let state = (((seed % MODULUS) * 1_000_003) % (MODULUS - 1)) + 1;
  return maxExclusive => {
    state = (state * MULTIPLIER) % MODULUS;
    return Math.floor((state / MODULUS) * maxExclusive);
  };
}

export function pickItem<Item>(randomInt: RandomInt, items: readonly Item[]): Item {
  return items[randomInt(items.length)]!;
}
