/** The keys of the index that hold the learnt costs, and a hash of them. */
export const WEIGHTS_KEY = 'COSTS';
export const WEIGHTS_VERSION_KEY = 'COSTS VERSION';

/** Costs are stored as whole numbers of this. */
const STEP = 0.25;

/**
 * The cost of each feature. One that is not there costs nothing. A character takes some hundreds of
 * look-ups, and with a Map those are half of the work.
 */
export class Weights {
  /** @param {number} most How many features it must hold. */
  constructor(most) {
    const size = 2 ** Math.ceil(Math.log2(2 * most + 2));
    /** Each slot is a feature plus one, so that 0 is a free slot, and then its cost. */
    this.features = new Int32Array(2 * size);
    this.costs = new Float32Array(this.features.buffer);
    this.mask = 2 * size - 1;
    /** The freqRanks of slang and the like, which speech uses far more than its rank says. @type {Set<number>} */
    this.spoken = new Set();
  }

  /** @param {number} feature */
  slotOf(feature) {
    const { features, mask } = this;
    let slot = (feature * 2) & mask;
    while (features[slot] && features[slot] !== feature + 1) slot = (slot + 2) & mask;
    return slot;
  }

  /** @param {number} feature */
  get(feature) {
    return this.costs[this.slotOf(feature) + 1];
  }

  /** @param {number} feature @param {number} cost */
  add(feature, cost) {
    const slot = this.slotOf(feature);
    this.features[slot] = feature + 1;
    this.costs[slot + 1] += cost;
  }
}

/**
 * Three lists of whole numbers: the gaps between the sorted features, their costs, and `spoken`.
 * @param {Map<number, number>} costs @param {Iterable<number>} [spoken]
 */
export function packWeights(costs, spoken = []) {
  const sorted = [...costs].sort((a, b) => a[0] - b[0]);
  return JSON.stringify([
    sorted.map(([feature], at) => feature - (sorted[at - 1]?.[0] ?? 0)),
    sorted.map(([, cost]) => Math.round(cost / STEP)),
    [...spoken],
  ]);
}

/** @param {string} [packed] */
export function unpackWeights(packed = '[[],[]]') {
  /** @type {number[][]} */
  const [gaps, steps, spoken] = JSON.parse(packed);
  const weights = new Weights(gaps.length);
  weights.spoken = new Set(spoken);
  let feature = 0;
  gaps.forEach((gap, at) => weights.add((feature += gap), steps[at] * STEP));
  return weights;
}
