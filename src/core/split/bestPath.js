/** @import { Piece } from './pieces.js' */

/**
 * @typedef {(before: Piece | null, piece: Piece | null) => number} JoinCost Null is an end of the text.
 * @typedef {{ piece: Piece | null, total: number, before: Step | null }} Step The cheapest way to the end of a piece.
 */

/** Joins seldom make up for more than this, so a dearer way to the same place is dropped. */
const BEAM = 8;

/** Hardly a join costs less, so a piece that is too dear even with it need not be joined. */
const BEST_JOIN = -5;

/** @param {Piece[]} pieces @param {number} length Of their text. @returns {Piece[][]} */
export function byStart(pieces, length) {
  /** @type {Piece[][]} */
  const startingAt = Array.from({ length }, () => []);
  for (const piece of pieces) startingAt[piece.start].push(piece);
  return startingAt;
}

/**
 * The cheapest way through a text, by Viterbi's method.
 * @param {Piece[][]} startingAt The pieces by their start, enough to cover the text in at least one way.
 * @param {JoinCost} joinCost
 */
export function bestPath(startingAt, joinCost) {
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
  for (let at = 0; at < length; at++) {
    endingAt[at] = endingAt[at].filter(({ total }) => total < least[at] + BEAM);
    for (const piece of startingAt[at]) {
      const { end, cost } = piece;
      if (least[at] + cost + BEST_JOIN >= least[end] + BEAM) continue;
      const step = stepTo(endingAt[at], piece);
      endingAt[end].push(step);
      if (step.total < least[end]) least[end] = step.total;
    }
  }

  const last = stepTo(endingAt[length], null);
  const path = [];
  for (let step = last.before; step?.piece; step = step.before) path.push(step.piece);
  return {
    path: path.reverse(),
    /** @param {number} margin */
    nearPieces: (margin) => nearPieces(endingAt, last.total, margin, joinCost),
  };
}

/**
 * The pieces of every way that costs less than a margin more than the best, found from the end backwards.
 * @param {Step[][]} endingAt @param {number} best @param {number} margin @param {JoinCost} joinCost
 * @returns {Piece[]}
 */
function nearPieces(endingAt, best, margin, joinCost) {
  /** Each with the least cost from its start to the end. @type {{ piece: Piece | null, rest: number }[][]} */
  const startingAt = endingAt.map(() => []);
  startingAt[endingAt.length - 1].push({ piece: null, rest: 0 });
  const near = [];
  for (let at = endingAt.length - 1; at > 0; at--) {
    for (const { piece, total } of endingAt[at]) {
      const rest = Math.min(
        ...startingAt[at].map((next) => joinCost(piece, next.piece) + next.rest),
      );
      if (!piece || total + rest - best >= margin) continue;
      near.push(piece);
      startingAt[piece.start].push({ piece, rest: rest + piece.cost });
    }
  }
  return near;
}
