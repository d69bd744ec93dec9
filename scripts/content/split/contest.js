// The ways through a sentence that come near to winning, packed so that they can be weighed many times.
/** @import { Passage } from '../../../src/core/split/passage.js' */
/** @import { Piece } from '../../../src/core/split/pieces.js' */
/** @import { Weights } from '../../../src/core/split/weights.js' */
import { costsIn, joinFeatures, pieceFeatures } from '../../../src/core/split/features.js';

/**
 * Its parts are its pieces, the first and last of which are the ends of the text, and then its joins.
 * @typedef {object} Contest
 * @property {number} pieceCount
 * @property {Uint16Array} joins The two pieces of each join, in the order of the second.
 * @property {Float32Array} facts For each part, its cost before learning, its lure and its fine.
 * @property {Int32Array} features For each part, how many it has, and then those.
 *
 * A way is costed twice: `lured` as if faults were cheap, and `fined` as if they were very dear.
 * @typedef {{ lured: number, fined: number }} Costs
 * @typedef {object} Node
 * @property {Piece | null} piece
 * @property {number} fault
 * @property {Costs} own
 * @property {Costs} total The least from the start of the text to its end.
 * @property {Costs} rest The least from there on.
 * @property {Node[]} befores
 * @property {number[]} joinCosts With each of those.
 */

/** By how much a faulty piece must lose. */
const MARGIN = 3;
/** For each character. More than any cost, so that the fined way is first of all the least faulty. */
const FINE = 40;
/** A way that is dearer by more than this is left out. */
const NEAR = 8;
/** Hardly a join costs less. */
const BEST_JOIN = -4;

const never = () => ({ lured: Infinity, fined: Infinity });

/** @param {Piece | null} piece @param {number} fault */
const fineOf = (piece, fault) => (piece ? FINE * fault * (piece.end - piece.start) : 0);

/** @param {Piece | null} piece @param {number} cost @param {number} fault @returns {Node} */
const nodeOf = (piece, cost, fault) => ({
  piece,
  fault,
  own: { lured: cost - MARGIN * fault, fined: cost + fineOf(piece, fault) },
  total: never(),
  rest: never(),
  befores: [],
  joinCosts: [],
});

/** @param {Costs} least @param {Costs} a @param {Costs} b @param {number} more */
function lower(least, a, b, more) {
  least.lured = Math.min(least.lured, a.lured + b.lured + more);
  least.fined = Math.min(least.fined, a.fined + b.fined + more);
}

/** @param {Costs} least @param {Costs} a @param {Costs} b @param {number} more */
const isNear = (least, a, b, more) =>
  a.lured + b.lured + more < least.lured + NEAR || a.fined + b.fined + more < least.fined + NEAR;

const NOTHING = { lured: 0, fined: 0 };

/**
 * Viterbi's method, for both costs at once.
 * @param {Piece[][]} startingAt @param {Map<Piece, number>} faults @param {ReturnType<typeof costsIn>} costs
 */
function walkForwards(startingAt, faults, { ofPiece, ofJoin }) {
  const nodes = [{ ...nodeOf(null, 0, 0), total: NOTHING }];
  const places = Array.from({ length: startingAt.length + 1 }, (_, at) => ({
    ending: at ? [] : [...nodes],
    least: at ? never() : NOTHING,
  }));
  /** @param {Node} node @param {Node[]} befores */
  function join(node, befores) {
    node.befores = befores;
    for (const before of befores) {
      const cost = ofJoin(before.piece, node.piece);
      node.joinCosts.push(cost);
      lower(node.total, before.total, node.own, cost);
    }
    nodes.push(node);
  }
  places.forEach(({ ending, least }, at) => {
    const befores = ending.filter(({ total }) => isNear(least, total, NOTHING, BEST_JOIN / 2));
    if (at === startingAt.length) return join(nodeOf(null, 0, 0), befores);
    for (const piece of befores.length ? startingAt[at] : []) {
      const node = nodeOf(piece, ofPiece(piece), faults.get(piece) ?? 0);
      const next = places[piece.end];
      if (!isNear(next.least, least, node.own, BEST_JOIN)) continue;
      join(node, befores);
      next.ending.push(node);
      lower(next.least, node.total, NOTHING, 0);
    }
  });
  return nodes;
}

/** The joins of the ways that are near to the best, in the order of their second piece. @param {Node[]} nodes */
function nearJoins(nodes) {
  const last = nodes[nodes.length - 1];
  last.rest = NOTHING;
  /** @type {[Node, Node][]} */
  const joins = [];
  for (const node of nodes.toReversed()) {
    if (!isNear(last.total, node.total, node.rest, 0)) continue;
    const onwards = never();
    lower(onwards, node.own, node.rest, 0);
    node.befores.forEach((before, at) => {
      if (!isNear(last.total, before.total, onwards, node.joinCosts[at])) return;
      lower(before.rest, onwards, NOTHING, node.joinCosts[at]);
      joins.push([before, node]);
    });
  }
  return joins.reverse();
}

/** The least faulty way, and of those the cheapest. @param {Node} last */
function rightWay(last) {
  const way = [];
  for (let node = last; node.befores.length;) {
    const totals = node.befores.map(({ total }, at) => total.fined + node.joinCosts[at]);
    node = node.befores[totals.indexOf(Math.min(...totals))];
    if (node.piece) way.push({ piece: node.piece, fault: node.fault });
  }
  return way.reverse();
}

/** @param {[Node, Node][]} joins @param {Parameters<typeof pieceFeatures>[0]} around @returns {Contest} */
function pack(joins, around) {
  const nodes = [...new Set([joins[0][0], ...joins.map(([, node]) => node)])];
  const rivalsAt = new Uint16Array(around.length);
  for (const { piece } of nodes)
    if (piece) for (let at = piece.start; at < piece.end; at++) rivalsAt[at]++;
  /** Every way has it, so its cost decides nothing. @param {Node} node */
  const isAlone = ({ piece }) => !piece || rivalsAt[piece.start] === 1;

  /** @type {number[]} */
  const features = [];
  /** @param {boolean} matters @param {(visit: (feature: number) => void) => void} list */
  function addFeatures(matters, list) {
    const at = features.push(0);
    if (matters) list((feature) => features.push(feature));
    features[at - 1] = features.length - at;
  }
  const facts = new Float32Array(3 * (nodes.length + joins.length));
  nodes.forEach((node, at) => {
    const { piece, fault } = node;
    addFeatures(!isAlone(node), (visit) => piece && pieceFeatures(around, piece, visit));
    facts.set([piece?.rarity ?? 0, MARGIN * fault, fineOf(piece, fault)], 3 * at);
  });
  joins.forEach(([before, node], at) => {
    const matters = !isAlone(before) || !isAlone(node);
    addFeatures(matters, (visit) => joinFeatures(before.piece, node.piece, visit));
    if (before.piece?.isNumber) facts[3 * (nodes.length + at)] = node.piece?.afterNumber ?? 0;
  });
  return {
    pieceCount: nodes.length,
    joins: Uint16Array.from(joins.flat(), (node) => nodes.indexOf(node)),
    facts,
    features: Int32Array.from(features),
  };
}

/**
 * @param {Passage} passage @param {Piece[][]} startingAt @param {Map<Piece, number>} faults @param {Weights} weights
 * @returns The contest is null where no faulty way comes near.
 */
export function contestOf(passage, startingAt, faults, weights) {
  const costs = costsIn(passage, weights);
  const nodes = walkForwards(startingAt, faults, costs);
  const joins = nearJoins(nodes);
  return {
    way: rightWay(nodes[nodes.length - 1]),
    contest: joins.some(([node]) => node.fault) ? pack(joins, costs.around) : null,
  };
}
