// A conditional random field with a margin, learnt by AdaGrad. Each feature grows dearer by how much
// likelier it is among all the ways through a sentence than among the ways with the fewest faults.

/** @import { Passage } from '../../../src/core/split/passage.js' */
/** @import { Piece } from '../../../src/core/split/pieces.js' */
/** @import { Contest } from './contest.js' */
import _ from 'lodash';
import { byStart } from '../../../src/core/split/bestPath.js';
import { Weights } from '../../../src/core/split/weights.js';
import { contestOf } from './contest.js';
import { faultsOfAll } from './lookAlikes.js';

/**
 * A sentence to learn from. It seldom says everything, so any way with no fault is right.
 * @typedef {object} Exercise
 * @property {Passage} passage
 * @property {(piece: Piece) => number} faultOf
 * @property {(piece: Piece) => boolean} [isHidden]
 * @property {boolean} [mustBeWhole] Whether it teaches nothing unless some way has no fault.
 */

const RATE = 0.3;
/** Keeps a feature's first steps in proportion to their cause. */
const FIRST_SQUARES = 0.5;
/** A part whose two chances differ by less teaches nothing worth the room. */
const LEAST_PULL = 0.03;
/** How strongly each round draws a cost back to where it started. */
const SHRINKING = 0.4;
/** What it takes to start a feature. After `keepOnly`, only an important sentence pulls so hard. */
const PULL_TO_ADD = { atFirst: 0.3, later: 1.01 };
const MOST_FEATURES = 500_000;
const LEAST_KEPT = 0.13;

/** The cost of taking either of two ways. @param {number} a @param {number} b */
function either(a, b) {
  const gap = Math.abs(a - b);
  return gap < 12 ? Math.min(a, b) - Math.log1p(Math.exp(-gap)) : Math.min(a, b);
}

/** The chance that a way has each part, by the forward-backward method. @param {Contest} contest @param {number[]} costs */
function chancesOf({ pieceCount, joins }, costs) {
  const totals = Array(pieceCount).fill(Infinity).fill(0, 0, 1);
  for (let at = 0, part = pieceCount; at < joins.length; at += 2, part++) {
    const to = joins[at + 1];
    totals[to] = either(totals[to], totals[joins[at]] + costs[part] + costs[to]);
  }
  const chances = costs.map(() => 0);
  chances[pieceCount - 1] = 1;
  for (let at = joins.length - 2, part = costs.length - 1; at >= 0; at -= 2, part--) {
    const from = joins[at];
    const to = joins[at + 1];
    chances[part] = chances[to] * Math.exp(totals[to] - totals[from] - costs[part] - costs[to]);
    chances[from] += chances[part];
  }
  return chances;
}

/** @param {Map<number, number>} starting @param {(passage: Passage) => Piece[]} piecesOf */
export function costLearner(starting, piecesOf) {
  const weights = new Weights(MOST_FEATURES);
  starting.forEach((cost, feature) => weights.add(feature, cost));
  /** These four are laid out as `weights.costs` is. */
  const first = weights.costs.slice();
  const [pulls, squares, sums] = _.times(3, () => new Float32Array(first.length));
  const used = [...starting.keys()].map((feature) => weights.slotOf(feature) + 1);
  let averaged = 0;
  let isClosed = false;

  /** @param {number} slot */
  const rateAt = (slot) => RATE / Math.sqrt(FIRST_SQUARES + squares[slot]);

  /** @param {Contest} contest @param {number} [importance] */
  function weigh(contest, importance = 1) {
    const { facts, features } = contest;
    const lured = [];
    const fined = [];
    for (let at = 0, fact = 0; at < features.length; fact += 3) {
      let cost = facts[fact];
      for (let left = features[at++]; left; left--) cost += weights.get(features[at++]);
      lured.push(cost - facts[fact + 1]);
      fined.push(cost + facts[fact + 2]);
    }
    const [got, wanted] = [chancesOf(contest, lured), chancesOf(contest, fined)];

    const pulled = [];
    for (let at = 0, part = 0; at < features.length; at += features[at] + 1, part++) {
      const pull = importance * (got[part] - wanted[part]);
      if (Math.abs(pull) < LEAST_PULL) continue;
      for (let next = at + features[at]; next > at; next--) {
        const slot = weights.slotOf(features[next]) + 1;
        // A forgotten feature has no step left, unless an important sentence needs it.
        const isNeeded = Math.abs(pull) >= (isClosed ? PULL_TO_ADD.later : PULL_TO_ADD.atFirst);
        if (isNeeded && squares[slot] === Infinity) squares[slot] = 0;
        if (!weights.features[slot - 1]) {
          if (!isNeeded || used.length >= MOST_FEATURES) continue;
          weights.add(features[next], 0);
          used.push(slot);
        }
        pulls[slot] += pull;
        pulled.push(slot);
      }
    }
    for (const slot of pulled) {
      squares[slot] += pulls[slot] ** 2;
      weights.costs[slot] += rateAt(slot) * pulls[slot];
      pulls[slot] = 0;
    }
  }

  return {
    weigh,

    /** The right way through a sentence, and what is to be learnt from it by the present costs. @param {Exercise} exercise */
    read({ passage, faultOf, isHidden, mustBeWhole }) {
      const pieces = piecesOf(passage).filter((piece) => !isHidden?.(piece));
      const startingAt = byStart(pieces, passage.folded.length);
      const faults = faultsOfAll(passage, startingAt, faultOf);
      const { way, contest } = contestOf(passage, startingAt, faults, weights);
      const fault = _.sumBy(way, 'fault');
      return {
        path: _.map(way, 'piece'),
        isWhole: !fault,
        contest: mustBeWhole && fault >= 1 ? null : contest,
      };
    },

    /** @param {boolean} counts Whether the present costs go into the average. */
    endRound(counts) {
      for (const slot of used) {
        const learnt = weights.costs[slot] - first[slot];
        weights.costs[slot] = first[slot] + learnt / (1 + SHRINKING * rateAt(slot));
        if (counts) sums[slot] += weights.costs[slot];
      }
      averaged += Number(counts);
    },

    /** Forgets all but the features that matter most, so that later rounds make up for the rest. @param {number} most */
    keepOnly(most) {
      const worths = used.map(
        (slot) => weights.costs[slot] ** 2 * Math.sqrt(FIRST_SQUARES + squares[slot]),
      );
      const least = new Float64Array(worths).sort().at(-most) ?? 0;
      used.forEach((slot, at) => {
        if (worths[at] >= least) return;
        weights.costs[slot] = 0;
        squares[slot] = Infinity;
      });
      isClosed = true;
    },

    /** The average of each cost. */
    result: () =>
      new Map(
        used
          .filter((slot) => Math.abs(sums[slot]) > LEAST_KEPT * averaged)
          .map((slot) => [weights.features[slot - 1] - 1, sums[slot] / averaged]),
      ),
  };
}
