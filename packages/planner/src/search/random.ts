// Seeded random numbers, from Marsaglia's 32-bit xorshift.

export type Random = Int32Array;

export function seededRandom(seed: number): Random {
  return Int32Array.of(Math.imul(seed + 1, 0x9e3779b1) || 1);
}

/** Above 0 and below 1. */
export function fraction(random: Random) {
  let state = random[0]!;
  state ^= state << 13;
  state ^= state >>> 17;
  state ^= state << 5;
  random[0] = state;
  return (state >>> 0) / 2 ** 32;
}

/** A whole number from 0 up to, but not including, `limit`. */
export function below(random: Random, limit: number) {
  return (fraction(random) * limit) | 0;
}
