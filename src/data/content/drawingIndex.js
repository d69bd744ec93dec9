/** @import { DrawingIndex } from '../../core/lookup/recognise.js' */
/** @import { Stroke } from '../../core/writing/geometry.js' */
/** @import { Database } from '../database.js' */
import { toByteArray } from 'base64-js';
import { recognise } from '../../core/lookup/recognise.js';
import { getStrokes } from './strokes.js';

/** Bytes are stored as base64, which is how Android's plugin would hand over a blob. @param {Database} db @returns {Promise<DrawingIndex>} */
async function readIndex(db) {
  const [row] = await db.query('SELECT characters, stroke_counts, maps FROM drawing_index');
  return {
    characters: [...row.characters],
    strokeCounts: toByteArray(row.stroke_counts),
    maps: toByteArray(row.maps),
  };
}

/**
 * Reads the index of the full dictionary, and gives a function that finds characters by a drawing.
 * @param {Database} db
 * @returns {Promise<(strokes: Stroke[], pause?: () => Promise<void>) => Promise<string[]>>}
 */
export async function openRecogniser(db) {
  const index = await readIndex(db);
  const strokesOf = (/** @type {string[]} */ characters) => getStrokes(db, characters);
  return (strokes, pause = async () => {}) => recognise(strokes, { index, strokesOf }, pause);
}
