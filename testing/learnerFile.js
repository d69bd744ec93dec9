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
