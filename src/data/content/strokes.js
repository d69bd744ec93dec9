/** @import { Stroke } from '../../core/writing/geometry.js' */
/** @import { Database } from '../database.js' */
import chunk from 'lodash/chunk.js';
import { selectIn } from '../database.js';

/** Finer than the points of a phone's canvas. */
const GRID = 500;

/** Each point as whole steps from the one before, which are short and compress well. @param {Stroke[]} strokes */
export const packStrokes = (strokes) =>
  JSON.stringify(
    strokes.map((stroke) =>
      stroke
        .flat()
        .map((value) => Math.round(value * GRID))
        .map((value, at, values) => value - (values[at - 2] ?? 0)),
    ),
  );

/** @param {string} packed @returns {Stroke[]} */
const unpackStrokes = (packed) =>
  JSON.parse(packed).map((/** @type {number[]} */ steps) => {
    let [x, y] = [0, 0];
    return chunk(steps, 2).map(([dx, dy]) => [(x += dx) / GRID, (y += dy) / GRID]);
  });

/**
 * @param {Database} db
 * @param {string[]} characters
 * @returns {Promise<Record<string, Stroke[] | undefined>>} By character.
 */
export async function getStrokes(db, characters) {
  const rows = await selectIn(
    db,
    'SELECT code, packed FROM strokes WHERE code',
    codesOf(characters),
  );
  return Object.fromEntries(
    rows.map(({ code, packed }) => [String.fromCodePoint(code), unpackStrokes(packed)]),
  );
}

/** Characters are stored by code point, which needs no index. @param {string[]} texts */
export const codesOf = (texts) =>
  texts.flatMap((text) => ([...text].length === 1 ? (text.codePointAt(0) ?? []) : []));
