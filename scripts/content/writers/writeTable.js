/** @import { SqlValue } from '../../../src/data/database.js' */
import { marksFor } from '../../../src/data/database.js';

/**
 * @typedef {import('node:sqlite').DatabaseSync} Sqlite
 *
 * Adds one kind of content to the database.
 * @typedef {(db: Sqlite, content: import('../loadContent.js').LoadedContent & { freqRanks: Map<number, number> }) => void} Writer
 */

/**
 * @param {Sqlite} db
 * @param {string} table
 * @param {string} definition What follows the name in CREATE TABLE.
 * @param {SqlValue[][]} rows
 */
export function writeTable(db, table, definition, rows) {
  db.exec(`CREATE TABLE ${table} ${definition}`);
  if (!rows.length) return;
  const insert = db.prepare(`INSERT INTO ${table} VALUES (${marksFor(rows[0])})`);
  for (const row of rows) insert.run(...row);
}
