/** @import { Database } from '../../src/data/database.js' */
import { existsSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { tuneForReading } from '../../src/data/content/dictionaryTables.js';
import { getEntries } from '../../src/data/content/entries.js';
import { openNodeDatabase } from '../sqlite/nodeDatabase.js';

export const DB_OPTION = /** @type {const} */ ({
  db: { type: 'string', default: 'build/content.db' },
});

/** Opens build/content.db, or the file that `--db` names. @param {{ db: string }} values */
export async function openDictionary(values = parseArgs({ options: DB_OPTION }).values) {
  if (!existsSync(values.db)) {
    console.error(`There is no dictionary at ${values.db}. Build it with: npm run content`);
    process.exit(1);
  }
  const db = openNodeDatabase(values.db, { readOnly: true });
  await tuneForReading(db);
  // As the browser's worker does. A phone must not.
  await db.query('PRAGMA locking_mode = EXCLUSIVE');
  return db;
}

/** Every entry, the most useful first. @param {Database} db */
export async function allEntries(db) {
  const rows = await db.query('SELECT id FROM entry ORDER BY freq_rank');
  return getEntries(
    db,
    rows.map(({ id }) => id),
  );
}
