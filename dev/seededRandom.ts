/** Returns a reproducible generator of numbers in [0, 1): a 32-bit linear congruential generator. */
export function createSeededRandom(seed: number): () => number {
  const modulus = 2 ** 32;
  let state = seed;
  return () => {
    state = (state * 1_664_525 + 1_013_904_223) % modulus;
    return state / modulus;
  };
}
