/** @import { Database, Statement } from '../database.js' */
import range from 'lodash/range.js';

/** A history is deleted in this many steps, so that a bar can show how far it is. */
const STEPS_OF_A_HISTORY = 100;

/** Rewriting the file is worth its wait once this share of it, and this many pages, are unused. */
const WASTE = { share: 0.25, pages: 500 };

/**
 * The file's own tables, so that a new one is reset and backed up without being listed anywhere.
 * @param {Database} db
 * @returns {Promise<string[]>}
 */
export async function listTables(db) {
  const rows = await db.query(
    `SELECT name FROM sqlite_master
      WHERE type = 'table' AND name NOT GLOB 'sqlite_*' AND name <> 'android_metadata' ORDER BY name`,
  );
  return rows.map(({ name }) => name);
}

/** @param {Database} db */
export async function clearProgress(db) {
  const [{ lastId }] = await db.query('SELECT coalesce(max(id), 0) AS lastId FROM review_log');
  /** @type {Statement[]} */
  const history = range(0, lastId, Math.max(1000, lastId / STEPS_OF_A_HISTORY)).map((id) => [
    'DELETE FROM review_log WHERE id < ?',
    [Math.floor(id)],
  ]);
  /** @type {Statement[]} */
  const tables = (await listTables(db)).map((table) => [`DELETE FROM ${table}`]);
  // Without the days' totals, the trigger of each deleted review has nothing to write.
  await db.batch([['DELETE FROM day_tally'], ...history, ...tables]);
}

/** SQLite keeps the pages of deleted rows for later ones, and never shrinks its file unasked. @param {Database} db */
export async function giveBackSpace(db) {
  const [{ freelist_count: unused }] = await db.query('PRAGMA freelist_count');
  const [{ page_count: pages }] = await db.query('PRAGMA page_count');
  if (unused >= Math.max(WASTE.pages, WASTE.share * pages)) await db.query('VACUUM');
}
