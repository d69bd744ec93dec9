/** @import { Piece } from './pieces.js' */

/** No join makes up for more than this, so a dearer way to the same place is dropped. */
const BEAM = 8;

/** No join costs less, so a piece that is too dear even with it need not be joined. */
export const BEST_JOIN = -5;

/**
 * The cheapest way through a text, by Viterbi's method.
 * @param {Piece[][]} startingAt The pieces by their start, enough to cover the text in at least one way.
 * @param {(before: Piece | null, piece: Piece | null) => number} joinCost Null is an end of the text.
 * @returns {Piece[]}
 */
export function bestPath(startingAt, joinCost) {
  /** @typedef {{ piece: Piece | null, total: number, before: Step | null }} Step */
  const { length } = startingAt;
  /** @type {Step[][]} */
  const endingAt = Array.from({ length: length + 1 }, () => []);
  endingAt[0].push({ piece: null, total: 0, before: null });

  /** @param {Step[]} steps @param {Piece | null} piece @returns {Step} */
  function stepTo(steps, piece) {
    let total = Infinity;
    let before = null;
    for (const step of steps) {
      const cost = step.total + joinCost(step.piece, piece);
      if (cost >= total) continue;
      total = cost;
      before = step;
    }
    return { piece, total: total + (piece?.cost ?? 0), before };
  }

  const least = new Float64Array(length + 1).fill(Infinity, 1);
  /** @param {number} at */
  function leave(at) {
    const limit = least[at] + BEAM;
    const steps = endingAt[at].filter(({ total }) => total < limit);
    for (const piece of startingAt[at]) {
      const { end, cost } = piece;
      if (least[at] + cost + BEST_JOIN >= least[end] + BEAM) continue;
      const step = stepTo(steps, piece);
      endingAt[end].push(step);
      if (step.total < least[end]) least[end] = step.total;
    }
  }

  for (let at = 0; at < length; at++) leave(at);
  const path = [];
  for (let step = stepTo(endingAt[length], null).before; step?.piece; step = step.before) {
    path.push(step.piece);
  }
  return path.reverse();
}
