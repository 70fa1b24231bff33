export type Random = ReturnType<typeof seededRandom>;

/** The same seed gives the same choices. */
export function seededRandom(seed: number) {
  // The Park-Miller generator, whose first outputs are small for small seeds.
  const MODULUS = 2 ** 31 - 1;
  let state = (Math.abs(seed) % (MODULUS - 1)) + 1;
  const fraction = () => (state = (state * 48271) % MODULUS) / MODULUS;
  fraction();
  fraction();

  const between = (min: number, max: number) => min + Math.floor(fraction() * (max - min + 1));
  return {
    fraction,
    /** A whole number, both ends included. */
    between,
    chance: (probability: number) => fraction() < probability,
    pick: <T>(choices: readonly T[]) => choices[between(0, choices.length - 1)]!,
  };
}
