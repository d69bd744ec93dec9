// SQLite runs here because only a worker may hold files in the browser's private file system.
import initSqlite from '@sqlite.org/sqlite-wasm';
import { unpackContent } from './contentDownload.web.js';

/**
 * @import { Database as Connection, SAHPoolUtil } from '@sqlite.org/sqlite-wasm'
 * @import { SqlValue, Statement } from '../data/database.js'
 * @typedef {typeof commands} Commands
 */

const POOL_ATTEMPTS = 20;
const POOL_RETRY_MS = 100;
/** For the dictionary, a learner file and its journal, and SQLite's temporary files. */
const SPARE_FILES = 5;

const sqlite = initSqlite();

/** @type {Map<string, Connection>} */
const connections = new Map();

/**
 * A page that was just closed holds its files for a moment longer, hence the retries.
 * @returns {Promise<SAHPoolUtil>}
 */
async function getPool(attemptsLeft = POOL_ATTEMPTS) {
  // Without preserveOnInitFailure, a failed start deletes every file, the learner's included.
  const options = {
    name: 'kotoba',
    preserveOnInitFailure: true,
    forceReinitIfPreviouslyFailed: true,
  };
  try {
    return await (await sqlite).installOpfsSAHPoolVfs(options);
  } catch (error) {
    if (attemptsLeft === 1) throw error;
    await new Promise((resolve) => setTimeout(resolve, POOL_RETRY_MS));
    return getPool(attemptsLeft - 1);
  }
}

/** @param {SAHPoolUtil} pool @param {string} file @param {'r' | 'c'} flags Read only, or create. */
async function connect(pool, file, flags) {
  connections.get(file)?.close();
  const { oo1 } = await sqlite;
  const connection = new oo1.DB({ filename: file, flags, vfs: pool.vfsName });
  connections.set(file, connection);
  // No one else can open the file, so SQLite need not look for changes before each statement.
  connection.exec('PRAGMA locking_mode = EXCLUSIVE');
}

/** @param {string} file */
function connectionTo(file) {
  const connection = connections.get(file);
  if (!connection) throw new Error(`${file} is not open.`);
  return connection;
}

/** @param {SqlValue[] | undefined} params The library refuses an empty list. */
const bindable = (params) => (params?.length ? params : undefined);

const commands = {
  /**
   * @param {{ file: string, url: string, bytes: number }} content
   * @param {(fraction: number) => void} onProgress
   */
  async openContent(content, onProgress) {
    const pool = await getPool();
    const copies = pool.getFileNames().filter((name) => name.startsWith('/content-'));
    copies.filter((name) => name !== content.file).forEach((name) => pool.unlink(name));
    if (!copies.includes(content.file)) {
      onProgress(0);
      // The pool names the file only after its last byte, so a copy cut short is simply absent.
      await unpackContent(content, (next) => pool.importDb(content.file, next), onProgress);
    }
    await connect(pool, content.file, 'r');
  },

  /** @param {{ file: string }} args */
  async openLearner({ file }) {
    const pool = await getPool();
    const setAside = pool
      .getFileNames()
      .filter((name) => name.startsWith('/learner') && !name.startsWith(file));
    await pool.reserveMinimumCapacity(setAside.length + SPARE_FILES);
    await connect(pool, file, 'c');
  },

  /** @param {{ file: string }} args */
  close({ file }) {
    connections.get(file)?.close();
    connections.delete(file);
  },

  /** @param {{ file: string }} args */
  async discard({ file }) {
    commands.close({ file });
    (await getPool()).unlink(file);
  },

  /** @param {{ file: string, sql: string, params: SqlValue[] }} args */
  query: ({ file, sql, params }) => connectionTo(file).selectObjects(sql, bindable(params)),

  /** @param {{ file: string, statements: Statement[] }} args */
  batch({ file, statements }) {
    const connection = connectionTo(file);
    connection.exec('BEGIN');
    try {
      for (const [sql, params] of statements) connection.exec({ sql, bind: bindable(params) });
      connection.exec('COMMIT');
    } catch (error) {
      try {
        connection.exec('ROLLBACK');
      } catch {
        // After some errors, such as a full disk, SQLite has rolled back already.
      }
      throw error;
    }
  },
};

/** @param {MessageEvent<{ id: number, command: keyof Commands, args: any }>} event */
self.onmessage = async ({ data: { id, command, args } }) => {
  try {
    const result = await commands[command](args, (progress) => postMessage({ id, progress }));
    postMessage({ id, result });
  } catch (error) {
    postMessage({ id, error: /** @type {Error} */ (error).message });
  }
};
