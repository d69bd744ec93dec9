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
export const unpackStrokes = (packed) =>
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

/**
 * A character's strokes with those of its look-alikes, or null if it has none.
 * @param {Database} db @param {string} character
 * @returns {Promise<import('../../core/writing/gradeStroke.js').Model | null>}
 */
export async function getModel(db, character) {
  const [row] = await selectIn(db, 'SELECT * FROM strokes WHERE code', codesOf([character]));
  if (!row) return null;
  const others = Object.entries(await getStrokes(db, [...(row.look_alikes ?? '')]));
  return {
    strokes: unpackStrokes(row.packed),
    lookAlikes: others.map(([other, strokes = []]) => ({ character: other, strokes })),
  };
}

/** Characters are stored by code point, which needs no index. @param {string[]} texts */
export const codesOf = (texts) =>
  texts.flatMap((text) => ([...text].length === 1 ? (text.codePointAt(0) ?? []) : []));
