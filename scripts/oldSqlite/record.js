import { createHash, randomUUID } from 'node:crypto';
import { appendFileSync, existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

/** @import { SqlValue } from '../../src/data/database.js' */
/** @typedef {ReturnType<typeof import('../sqlite/nodeConnection.js').connect>} Connection */

/**
 * @typedef {{ sql: string, params: SqlValue[], rows: Record<string, SqlValue>[] }} Step
 * @typedef {{ startingFile: string, steps: Step[] }} Recording
 */

/** Property tests repeat one read thousands of times, which would fill gigabytes. */
const MOST_OF_ONE_READ = 100;

/**
 * Writes down a connection's starting file and the statements that succeed, with their rows.
 * @param {Connection} connection
 * @param {string} path The connection's file.
 * @param {string} folder
 * @returns {Connection}
 */
export function recorded({ db, run }, path, folder) {
  let log = '';
  /** @type {unknown} */
  let seenVersion;
  /** @type {Map<string, { count: number, mostParams: number }>} */
  const reads = new Map();

  /** A read with more parameters than before may pass the old limit. @param {string} sql @param {unknown[]} params */
  function isRepeatedRead(sql, params) {
    if (!sql.startsWith('SELECT')) return false;
    const shape = sql.replaceAll('?,', '');
    const { count, mostParams } = reads.get(shape) ?? { count: 0, mostParams: 0 };
    reads.set(shape, { count: count + 1, mostParams: Math.max(mostParams, params.length) });
    return count >= MOST_OF_ONE_READ && params.length <= mostParams;
  }

  /** @param {object} line */
  const write = (line) =>
    appendFileSync(
      log,
      `${JSON.stringify(line, (_, v) => (typeof v === 'bigint' ? Number(v) : v))}\n`,
    );

  /** A write through another connection cannot be replayed, so it begins a new recording. */
  function beginIfChanged() {
    const version = db.prepare('PRAGMA data_version').get()?.data_version;
    if (version === seenVersion) return;
    seenVersion = version;
    const bytes = existsSync(path) ? readFileSync(path) : Buffer.alloc(0);
    const startingFile = join(folder, `${createHash('sha256').update(bytes).digest('hex')}.db`);
    writeFileSync(startingFile, bytes);
    log = join(folder, `${randomUUID()}.jsonl`);
    write({ startingFile });
  }

  return {
    db,
    run(sql, params = []) {
      const wasInTransaction = db.isTransaction;
      if (!wasInTransaction) beginIfChanged();
      try {
        const rows = run(sql, params);
        if (!isRepeatedRead(sql, params)) write({ sql, params, rows });
        return rows;
      } catch (error) {
        // A failed statement changes nothing, unless it takes its transaction with it.
        if (wasInTransaction && !db.isTransaction) write({ sql: 'ROLLBACK', params: [], rows: [] });
        throw error;
      }
    },
  };
}

/** @param {string} log @returns {Recording} */
export function readRecording(log) {
  const lines = readFileSync(log, 'utf8').trimEnd().split('\n');
  const [{ startingFile }, ...steps] = lines.map((line) => JSON.parse(line));
  return { startingFile, steps };
}
