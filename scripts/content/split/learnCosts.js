// An averaged perceptron with a margin. Where the cheapest way through a sentence has more faults
// than it must, the features of that way become dearer, and those of the best way cheaper.

/** @import { Passage } from '../../../src/core/split/passage.js' */
/** @import { Piece } from '../../../src/core/split/pieces.js' */
import _ from 'lodash';
import { bestPath, byStart } from '../../../src/core/split/bestPath.js';
import { costsIn, joinFeatures, pieceFeatures } from '../../../src/core/split/features.js';
import { Weights } from '../../../src/core/split/weights.js';
import { faultsOfAll } from './lookAlikes.js';

/**
 * A sentence to learn from. It seldom says everything, so any way with no fault is right.
 * @typedef {object} Exercise
 * @property {Passage} passage
 * @property {(piece: Piece) => number} faultOf
 * @property {(piece: Piece) => boolean} [isHidden]
 * @property {boolean} [mustBeWhole] Whether it teaches nothing unless some way has no fault.
 */

/** By how much a faulty piece must lose. */
const MARGIN = 3;
/** The first step of a feature. Later ones shrink, so that a frequent feature settles. */
const FIRST_STEP = 0.4;
/** More than any cost, so that the best way is first of all the least faulty. */
const COST_OF_FAULT = 100;
const MOST_FEATURES = 500_000;
const LEAST_KEPT = 0.2;

/** @param {Map<number, number>} starting @param {(passage: Passage) => Piece[]} piecesOf */
export function costLearner(starting, piecesOf) {
  const weights = new Weights(MOST_FEATURES);
  starting.forEach((cost, feature) => weights.add(feature, cost));
  /** For the size of the next step, and for the average. @type {Map<number, { squares: number, timed: number }>} */
  const histories = new Map();
  let time = 0;

  /** @param {Parameters<typeof pieceFeatures>[0]} around @param {Piece[]} wrong @param {Piece[]} right */
  function correct(around, wrong, right) {
    /** @type {Map<number, number>} */
    const changes = new Map();
    for (const path of [wrong, right]) {
      /** @param {number} feature */
      const count = (feature) =>
        changes.set(feature, (changes.get(feature) ?? 0) + (path === wrong ? 1 : -1));
      path.forEach((piece) => pieceFeatures(around, piece, count));
      [...path, null].forEach((piece, at) => joinFeatures(path[at - 1] ?? null, piece, count));
    }
    for (const [feature, change] of changes) {
      if (!change || (histories.size >= MOST_FEATURES && !histories.has(feature))) continue;
      const history = histories.get(feature) ?? { squares: 0, timed: 0 };
      history.squares += change ** 2;
      const step = (FIRST_STEP * change) / history.squares ** (1 / 3);
      history.timed += time * step;
      histories.set(feature, history);
      weights.add(feature, step);
    }
  }

  return {
    /** @param {Exercise} exercise */
    study({ passage, faultOf, isHidden, mustBeWhole }) {
      time += 1;
      const { around, ofPiece, ofJoin } = costsIn(passage, weights);
      const pieces = piecesOf(passage).filter((piece) => !isHidden?.(piece));
      const startingAt = byStart(pieces, passage.folded.length);
      const costs = pieces.map(ofPiece);
      const faults = faultsOfAll(passage, startingAt, faultOf);
      /** @param {(fault: number, piece: Piece) => number} extra */
      function cheapest(extra) {
        pieces.forEach(
          (piece, at) => (piece.cost = costs[at] + extra(faults.get(piece) ?? 0, piece)),
        );
        return bestPath(startingAt, ofJoin).path;
      }
      /** @param {Piece[]} path */
      const faultsIn = (path) =>
        _.sumBy(path, (piece) => (faults.get(piece) ?? 0) * (piece.end - piece.start));

      const guess = cheapest((fault) => -MARGIN * fault);
      if (!faultsIn(guess)) return { path: guess, wasRight: true, isWhole: true };
      const path = cheapest((fault, { start, end }) => COST_OF_FAULT * fault * (end - start));
      const wasRight = faultsIn(guess) <= faultsIn(path) || (mustBeWhole && faultsIn(path) >= 1);
      if (!wasRight) correct(around, guess, path);
      return { path, wasRight, isWhole: !faultsIn(path) };
    },

    /** The first costs are poor, and would only dilute the average. */
    startAverage() {
      time = 0;
      histories.forEach((history) => (history.timed = 0));
    },

    /** The average of each cost since then. @param {number} most How many to keep. */
    result(most) {
      const averaged = [...new Set([...starting.keys(), ...histories.keys()])].map((feature) => {
        const { timed = 0, squares = 0 } = histories.get(feature) ?? {};
        const cost = weights.get(feature) - timed / (time + 1);
        return { feature, cost, worth: Math.abs(cost) * (1 + squares) };
      });
      const weighty = averaged.filter(({ cost }) => Math.abs(cost) >= LEAST_KEPT);
      const kept = _.sortBy(weighty, ({ worth }) => -worth).slice(0, most);
      return new Map(kept.map(({ feature, cost }) => [feature, cost]));
    },
  };
}
