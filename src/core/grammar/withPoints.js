/** @import { PointResult } from './findPoints.js' */
import takeWhile from 'lodash/takeWhile.js';
import { looksLikePattern } from './notation.js';

/** So many rows may stand above a point that the query is, and above one that it only resembles. */
const ROWS_FIRST = { exact: 5, other: 8 };

/**
 * The dictionary's rows with grammar among them. Everyday words that are the query stay on top,
 * unless it is written as a pattern.
 * @template {object} Row
 * @param {string} query @param {Row[]} rows @param {PointResult[]} points
 * @returns {(Row | PointResult)[]}
 */
export function withPoints(query, rows, points) {
  const isTheWord = (/** @type {{ whole?: boolean, common?: boolean, asTyped?: string }} */ row) =>
    row.whole && row.common && !row.asTyped;
  let at = ROWS_FIRST.other;
  if (looksLikePattern(query)) at = 0;
  else if (points[0]?.isExact) at = Math.min(takeWhile(rows, isTheWord).length, ROWS_FIRST.exact);
  return [...rows.slice(0, at), ...points, ...rows.slice(at)];
}
