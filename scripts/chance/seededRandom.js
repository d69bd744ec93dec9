import fc from 'fast-check';

const RANGE = 2 ** 31;

/**
 * Like Math.random, but the same seed gives the same numbers.
 * @param {number} seed
 * @returns {() => number}
 */
export function seededRandom(seed) {
  const [numbers] = fc.sample(fc.noBias(fc.infiniteStream(fc.nat(RANGE - 1))), {
    numRuns: 1,
    seed,
  });
  return () => numbers.next().value / RANGE;
}
