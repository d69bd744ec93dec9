/** @import { Part } from '../../core/lookup/parts.js' */
/** @import { Database } from '../database.js' */
import { LIST_BREAK } from './lessons.js';

const PARTS = 'SELECT shape, name, kanji, stroke_count AS strokeCount, holders FROM part';

/** @param {any} row @returns {Part} */
const toPart = (row) => ({
  ...row,
  kanji: row.kanji ?? null,
  holders: row.holders.split(LIST_BREAK),
});

/** The commonest first. Only the full dictionary has them. @param {Database} db */
export const getParts = async (db) => (await db.query(`${PARTS} ORDER BY rowid`)).map(toPart);

/** @param {Database} db @param {string} shape */
export async function getPart(db, shape) {
  const [row] = await db.query(`${PARTS} WHERE shape = ?`, [shape]);
  return row ? toPart(row) : null;
}
