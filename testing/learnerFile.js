import omit from 'lodash/omit.js';
import { migrate } from '../src/data/learner/migrations.js';
import { openNodeDatabase } from '../scripts/sqlite/nodeDatabase.js';

export async function newLearnerDatabase() {
  const db = openNodeDatabase(':memory:');
  await migrate(db);
  return db;
}

/** Every row of every table. */
export async function dump(db) {
  const tables = await db.query(
    "SELECT name FROM sqlite_master WHERE type = 'table' ORDER BY name",
  );
  const rows = {};
  for (const { name } of tables) {
    rows[name] = (await db.query(`SELECT * FROM ${name} ORDER BY 1, 2`)).map((row) => ({ ...row }));
  }
  return rows;
}

export const faceNumbered = (entryId) => ({
  kind: 'word',
  key: String(entryId),
  headword: `語${entryId}`,
  reading: 'ご',
  meaning: `word ${entryId}`,
});

/** A dump's items and cards as one table, in the shape that formats 1 and 2 gave it. */
export const asOneTable = ({ item, card }) =>
  card.map((row) => ({
    ...item.find(({ id }) => id === row.item_id),
    ...row,
    source: row.priority,
  }));

/** What a dump of an earlier format must match once it has been migrated and passed to `asOneTable`. */
export function keptOf(earlier) {
  const card = earlier.card.map(({ entry_id: entryId, ...row }) =>
    entryId ? { ...row, kind: 'word', key: String(entryId) } : row,
  );
  // Due counts followed from the cards, and are now read from them.
  return { ...omit(earlier, 'due_tally'), card };
}
