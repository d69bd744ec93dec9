/** @import { Stroke } from '../writing/geometry.js' */
import { DAB, dabsOf } from './figure.js';

const DAB_LENGTH = 0.11;
/** A dab has no partner further off than this. */
const REACH = 0.2;
/** What a difference of slope costs, beside the square of one of place. */
const SLOPE_WEIGHT = 0.024;
/** The bend is worked out at so many knots a side, and blended between them. */
const KNOTS = 4;
/** Holds back a knot that little ink pulls at. */
const STIFFNESS = 0.05;
/** The nearest dab is nearer than the true partner, so the pull falls short by itself. */
const OVERSHOOT = 1.5;

/** @typedef {{ gaps: Float64Array, partners: Int32Array }} Nearest By a dab's place in its ink. The gaps are squared. */

/** @param {Stroke[]} figure */
export const inkOf = (figure) => dabsOf(figure, DAB_LENGTH);

/** Each dab's nearest in the other ink, both ways. @param {number[]} a @param {number[]} b @returns {Nearest[]} */
function findNearest(a, b) {
  const both = [a, b].map(({ length }) => ({
    gaps: new Float64Array(length).fill(REACH * REACH),
    partners: new Int32Array(length).fill(-1),
  }));
  const [ofA, ofB] = both;
  for (let one = 0; one < a.length; one += DAB) {
    const x = a[one];
    const y = a[one + 1];
    for (let other = 0; other < b.length; other += DAB) {
      const dx = x - b[other];
      if (dx > REACH || dx < -REACH) continue;
      const dy = y - b[other + 1];
      if (dy > REACH || dy < -REACH) continue;
      const turn = 1 - a[one + 2] * b[other + 2] - a[one + 3] * b[other + 3];
      const gap = dx * dx + dy * dy + SLOPE_WEIGHT * turn;
      if (gap < ofA.gaps[one]) {
        ofA.gaps[one] = gap;
        ofA.partners[one] = other;
      }
      if (gap < ofB.gaps[other]) {
        ofB.gaps[other] = gap;
        ofB.partners[other] = one;
      }
    }
  }
  return both;
}

/**
 * Visits the four knots around a place, with the share that each has in it.
 * @param {number} x @param {number} y @param {(knot: number, share: number) => void} visit
 */
function eachKnot(x, y, visit) {
  const column = Math.min(Math.max(x, 0), 0.999) * (KNOTS - 1);
  const row = Math.min(Math.max(y, 0), 0.999) * (KNOTS - 1);
  const right = column % 1;
  const down = row % 1;
  const knot = (row | 0) * KNOTS + (column | 0);
  visit(knot, (1 - right) * (1 - down));
  visit(knot + 1, right * (1 - down));
  visit(knot + KNOTS, (1 - right) * down);
  visit(knot + KNOTS + 1, right * down);
}

/** Bends the drawn ink smoothly towards the model's, as a rubber sheet. @param {number[]} drawn @param {number[]} model */
function bend(drawn, model) {
  const [ofDrawn, ofModel] = findNearest(drawn, model);
  const pullX = new Float64Array(KNOTS * KNOTS);
  const pullY = new Float64Array(KNOTS * KNOTS);
  const weights = new Float64Array(KNOTS * KNOTS).fill(STIFFNESS);
  /** @param {number} from @param {number} to @param {number} length */
  function pull(from, to, length) {
    if (from < 0 || to < 0) return;
    eachKnot(drawn[from], drawn[from + 1], (knot, share) => {
      pullX[knot] += share * length * (model[to] - drawn[from]);
      pullY[knot] += share * length * (model[to + 1] - drawn[from + 1]);
      weights[knot] += share * length;
    });
  }
  for (let at = 0; at < drawn.length; at += DAB) pull(at, ofDrawn.partners[at], drawn[at + 4]);
  for (let at = 0; at < model.length; at += DAB) pull(ofModel.partners[at], at, model[at + 4]);

  const bent = drawn.slice();
  for (let at = 0; at < drawn.length; at += DAB) {
    eachKnot(drawn[at], drawn[at + 1], (knot, share) => {
      bent[at] += (OVERSHOOT * share * pullX[knot]) / weights[knot];
      bent[at + 1] += (OVERSHOOT * share * pullY[knot]) / weights[knot];
    });
  }
  return bent;
}

/** @param {number[]} ink @param {Nearest} nearest */
function meanGap(ink, { gaps }) {
  let sum = 0;
  let length = 0;
  for (let at = 0; at < ink.length; at += DAB) {
    sum += ink[at + 4] * gaps[at];
    length += ink[at + 4];
  }
  // Rounding can leave the sum of a perfect tracing just below 0.
  return length ? Math.sqrt(Math.abs(sum) / length) : REACH;
}

/**
 * How far the ink of each figure lies from the other's, once the drawing has been bent to fit. Where
 * the pen was lifted makes no difference.
 * @param {number[]} drawn @param {number[]} model Both from `inkOf`.
 */
export function inkGaps(drawn, model) {
  const [ofDrawn, ofModel] = findNearest(bend(drawn, model), model);
  return { stray: meanGap(drawn, ofDrawn), missing: meanGap(model, ofModel) };
}
