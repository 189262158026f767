/** Returns a number from 0 (inclusive) to 1 (exclusive). */
export type Random = () => number;

/** A 32-bit linear congruential generator. Equal seeds yield equal sequences. */
export function createRandom(seed: number): Random {
  let state = Math.imul(seed, 0x9e3779b9);
  return () => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return state / 2 ** 32;
  };
}

/** Both limits are included. */
export function getRandomInteger(random: Random, minimum: number, maximum: number): number {
  return minimum + Math.floor(random() * (maximum - minimum + 1));
}
