/** @import { Database } from '../database.js' */

/**
 * A random draw of the deck's words, with those that have been begun first.
 * @param {Database} db @param {number} most @returns {Promise<number[]>} Their entry numbers.
 */
export async function drawDeckWords(db, most) {
  const rows = await db.query(
    `SELECT key FROM item JOIN card ON item_id = item.id WHERE kind = 'word' AND suspended = 0
      GROUP BY key ORDER BY min(state = 'new'), random() LIMIT ?`,
    [most],
  );
  return rows.map(({ key }) => Number(key));
}

/** The drill's forms that have not been right twice since they were missed. @param {Database} db */
export async function getMissedForms(db) {
  const rows = await db.query(
    "SELECT key FROM answer_tally WHERE kind = 'form' AND mistakes > 0 AND right_in_a_row < 2",
  );
  return new Set(rows.map(({ key }) => /** @type {string} */ (key)));
}

/** @param {Database} db @returns {Promise<string[]>} The ids of the deck's grammar points. */
export async function getDeckPoints(db) {
  const rows = await db.query("SELECT key FROM item WHERE kind = 'grammar'");
  return rows.map(({ key }) => key);
}
