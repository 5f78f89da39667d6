export interface SeededRandom {
  /** Uniform in [0, 1). */
  nextFraction(): number;
  /** Uniform in [0, limit). */
  nextInteger(limit: number): number;
  pickItem<Item>(items: readonly Item[]): Item;
  nextUuid(): string;
}

// The Park-Miller generator's constants.
const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;
const WARM_UP_DRAWS = 8;

export function createSeededRandom(seed: number): SeededRandom {
  let state = (Math.abs(seed) % (MODULUS - 1)) + 1;

  function nextFraction(): number {
    state = (state * MULTIPLIER) % MODULUS;
    return (state - 1) / (MODULUS - 1);
  }
  const nextInteger = (limit: number) => Math.floor(nextFraction() * limit);
  const nextHex = (length: number) =>
    nextInteger(16 ** length)
      .toString(16)
      .padStart(length, '0');

  // The first draws of small neighbouring seeds are nearly equal.
  Array.from({ length: WARM_UP_DRAWS }, nextFraction);

  return {
    nextFraction,
    nextInteger,
    pickItem(items) {
      const item = items[nextInteger(items.length)];
      if (item === undefined) {
        throw new Error('pickItem needs at least one item');
      }
      return item;
    },
    nextUuid: () =>
      `${nextHex(4)}${nextHex(4)}-${nextHex(4)}-4${nextHex(3)}-8${nextHex(3)}-${nextHex(6)}${nextHex(6)}`,
  };
}
