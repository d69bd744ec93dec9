/** @import { Piece } from './pieces.js' */

/** No join makes up for more than this, so a dearer way to the same place is dropped. */
const BEAM = 8;

/**
 * The cheapest way through a text, by Viterbi's method.
 * @param {Piece[]} pieces Enough of them to cover the text in at least one way.
 * @param {number} length
 * @param {(before: Piece | null, piece: Piece | null) => number} joinCost Null is an end of the text.
 * @returns {Piece[]}
 */
export function bestPath(pieces, length, joinCost) {
  /** @typedef {{ piece: Piece | null, total: number, before: Step | null }} Step */
  /** @type {Piece[][]} */
  const startingAt = Array.from({ length }, () => []);
  for (const piece of pieces) startingAt[piece.start].push(piece);
  /** @type {Step[][]} */
  const endingAt = Array.from({ length: length + 1 }, () => []);
  endingAt[0].push({ piece: null, total: 0, before: null });

  /** @param {number} at @param {Piece | null} piece @returns {Step} */
  function stepTo(at, piece) {
    let total = Infinity;
    let before = null;
    for (const step of endingAt[at]) {
      const cost = step.total + joinCost(step.piece, piece);
      if (cost >= total) continue;
      total = cost;
      before = step;
    }
    return { piece, total: total + (piece?.cost ?? 0), before };
  }

  const least = new Float64Array(length + 1).fill(Infinity);
  for (let at = 0; at < length; at++) {
    endingAt[at] = endingAt[at].filter(({ total }) => total < least[at] + BEAM);
    for (const piece of startingAt[at]) {
      const step = stepTo(at, piece);
      endingAt[piece.end].push(step);
      if (step.total < least[piece.end]) least[piece.end] = step.total;
    }
  }
  const path = [];
  for (let step = stepTo(length, null).before; step?.piece; step = step.before) {
    path.push(step.piece);
  }
  return path.reverse();
}
