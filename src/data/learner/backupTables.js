// Copies every learner table out and in. Names in SQL come from our own schema, never from a file.
import sortBy from 'lodash/sortBy.js';
import takeRightWhile from 'lodash/takeRightWhile.js';
import truncate from 'lodash/truncate.js';
import { BackupError } from '../../core/backup/BackupError.js';
import { startBackupFile } from '../../core/backup/backupFile.js';
import { ruleFor } from '../../core/backup/valueRules.js';
import { messageOf } from '../../core/faults.js';
import { insertRows } from '../database.js';
import { LEARNER_FORMAT, migrate } from './migrations.js';
import { listTables } from './tables.js';

/**
 * @import { Database, SqlValue } from '../database.js'
 * @import { Header, Page } from '../../core/backup/backupFile.js'
 * @typedef {{ name: string, columns: import('../../core/backup/valueRules.js').Column[], key: string[] }} Table
 *
 * What a learner file holds, in a learner's terms.
 * @typedef {{ cards: number, reviews: number, lessons: number, tests: number, texts: number }} Holdings
 */

const PAGE_ROWS = 2000;
/** Of a restore's time. The rest goes to its indexes. */
const ROWS_SHARE = 0.85;

/** @param {Database} db @param {string} name @returns {Promise<Table>} */
async function describe(db, name) {
  const info = await db.query(`PRAGMA table_info(${name})`);
  const columns = info.map((column) => ({
    name: column.name,
    type: column.type,
    isRequired: Boolean(column.notnull || column.pk),
  }));
  const key = sortBy(info, 'pk').flatMap((column) => (column.pk ? [column.name] : []));
  return { name, columns, key };
}

/** @param {Database} db */
const describeAll = async (db) =>
  Promise.all((await listTables(db)).map((name) => describe(db, name)));

/**
 * Each page starts from the last key read, since skipping a million rows again and again is slow.
 * SQLite 3.9.2 cannot compare a key of two columns, so only the rows that share its first are skipped.
 * @param {Database} db @param {Table} table @param {(page: Page) => void} onPage
 */
async function readTable(db, table, onPage) {
  const columns = table.columns.map(({ name }) => name);
  const [first] = table.key;
  /** @param {SqlValue[]} from @param {number} skipped */
  const readPage = (from, skipped) =>
    db.query(
      `SELECT * FROM ${table.name} ${from.length ? `WHERE ${first} >= ?` : ''}
        ORDER BY ${table.key} LIMIT ${PAGE_ROWS} OFFSET ${skipped}`,
      from,
    );
  /** @type {SqlValue[]} */
  let from = [];
  let skipped = 0;
  for (let rows = await readPage(from, skipped); rows.length > 0;) {
    const last = rows[rows.length - 1][first];
    const sharing = takeRightWhile(rows, (row) => row[first] === last).length;
    skipped = last === from[0] ? skipped + sharing : sharing;
    from = [last];
    // SQLite has a thread of its own, and reads the next page while this one is written out.
    const next = readPage(from, skipped);
    onPage({ table: table.name, columns, rows: rows.map((row) => columns.map((c) => row[c])) });
    rows = await next;
  }
}

/**
 * Nothing may be written meanwhile.
 * @param {Database} db
 * @param {Pick<Header, 'savedAt' | 'settings'>} about
 * @param {(progress: number) => void} onProgress
 */
export async function writeBackup(db, about, onProgress) {
  const tables = await describeAll(db);
  const counts = tables.map(({ name }) => `(SELECT count(*) FROM ${name})`);
  const [{ rowCount }] = await db.query(`SELECT ${counts.join(' + ')} AS rowCount`);
  const file = startBackupFile({ format: LEARNER_FORMAT, rowCount, ...about });
  let done = 0;
  for (const table of tables) {
    await readTable(db, table, (page) => {
      file.add(page);
      done += page.rows.length;
      onProgress(done / rowCount);
    });
  }
  if (done !== rowCount) throw new Error(`Only ${done} of ${rowCount} rows could be read.`);
  return file.finish();
}

/** @param {unknown} value */
const quoted = (value) => truncate(JSON.stringify(value), { length: 40 });

/** Checks a page, and gives the statements that store it. @param {Table[]} tables @param {Page} page */
function insertsFor(tables, page) {
  const table = tables.find(({ name }) => name === page.table);
  if (!table) throw new BackupError('damaged', `it has an unknown table, ${quoted(page.table)}`);
  const names = page.columns.map((given, index) => {
    const column = table.columns.find(({ name }) => name === given);
    if (!column || page.columns.indexOf(given) < index) {
      throw new BackupError('damaged', `${table.name} has a stray column, ${quoted(given)}`);
    }
    const isAllowed = ruleFor(table.name, column);
    // Many a value is that of the row above, which has passed.
    const wrong = page.rows.find(
      (row, at, rows) => (at === 0 || row[index] !== rows[at - 1][index]) && !isAllowed(row[index]),
    );
    if (wrong) {
      const where = `${table.name}.${column.name}`;
      throw new BackupError('damaged', `${quoted(wrong[index])} is out of range for ${where}`);
    }
    return column.name;
  });
  const lacking = table.columns.find(({ name, isRequired }) => isRequired && !names.includes(name));
  if (lacking) throw new BackupError('damaged', `${table.name} lacks the column ${lacking.name}`);

  return insertRows(table.name, names, page.rows);
}

/**
 * Its indexes and triggers are put back at
 * the end: triggers would count each review twice, and indexes would be rewritten for every page.
 * @param {Database} db
 * @param {Iterable<{ page: Page, progress: number }>} pages
 * @param {(progress: number) => void} onProgress
 */
async function fillTables(db, pages, onProgress) {
  const tables = await describeAll(db);
  const upkeep = await db.query(
    `SELECT type, name, rtrim(sql, char(10)) AS sql FROM sqlite_master
      WHERE type IN ('index', 'trigger') AND sql NOTNULL`,
  );
  await db.batch(upkeep.map(({ type, name }) => [`DROP ${type} ${name}`]));
  let storing = Promise.resolve();
  try {
    for (const { page, progress } of pages) {
      const inserts = insertsFor(tables, page);
      // Each page is read and checked while SQLite stores the one before.
      await storing;
      storing = db.batch(inserts).catch((error) => {
        if (!/UNIQUE/i.test(messageOf(error))) throw error;
        throw new BackupError('damaged', `${page.table} holds the same row twice`);
      });
      onProgress(ROWS_SHARE * progress);
    }
  } finally {
    await storing;
  }
  for (const [done, { sql }] of upkeep.entries()) {
    await db.batch([[sql]]);
    onProgress(ROWS_SHARE + ((1 - ROWS_SHARE) * (done + 1)) / upkeep.length);
  }
}

/**
 * Fills a new file, which is of no use if this fails. The rows go into the tables of the backup's
 * own format, and are then migrated as that release's file would be.
 * @param {Database} db
 * @param {ReturnType<typeof import('../../core/backup/backupFile.js').readBackup>} backup
 * @param {(progress: number) => void} onProgress
 */
export async function fillFromBackup(db, { header, pages }, onProgress) {
  await migrate(db, header.format);
  await fillTables(db, pages, onProgress);
  await migrate(db);
}

/** @param {Database} db @returns {Promise<Holdings>} */
export async function countHoldings(db) {
  const [holdings] = await db.query(
    `SELECT (SELECT count(*) FROM card) AS cards,
      (SELECT coalesce(sum(reviews), 0) FROM day_tally) AS reviews,
      (SELECT count(completed_at) FROM lesson_progress) AS lessons,
      (SELECT count(finished_at) FROM test_attempt) + (SELECT count(finished_at) FROM exam) AS tests,
      (SELECT count(*) FROM document) + (SELECT count(*) FROM article WHERE source = 'own') AS texts`,
  );
  return holdings;
}
