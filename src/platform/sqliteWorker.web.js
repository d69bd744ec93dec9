// SQLite runs here because only a worker may hold files in the browser's private file system.
import initSqlite from '@sqlite.org/sqlite-wasm';
import { decompress } from 'fzstd';
import { areFilesForbidden } from './privateWindow.web.js';
import { run } from './sqliteStatements.web.js';

/**
 * @import { Database as Connection, SAHPoolUtil, Sqlite3Static } from '@sqlite.org/sqlite-wasm'
 * @import { SqlValue, Statement } from '../data/database.js'
 * @typedef {typeof commands} Commands
 */

const STATEMENTS_A_REPORT = 20;
/** Enough for a grade, which then needs no new room. */
const JOURNAL_BYTES_KEPT = 256 * 1024;
const POOL_ATTEMPTS = 20;
const POOL_RETRY_MS = 100;
/** For both dictionaries, a learner file and its journal, and SQLite's temporary files. */
const SPARE_FILES = 6;
/** How Zstandard begins, and no page of SQLite's does. */
const ZSTD_START = [0x28, 0xb5, 0x2f, 0xfd];

/** @type {Sqlite3Static} */
let sqlite;

/** In a private window there is no pool, and everything lives in memory for as long as the page. */
let hasNoFiles = false;

/** @type {Map<string, Connection>} */
const connections = new Map();

/** @param {unknown} error */
const isOverQuota = (error) => error instanceof DOMException && error.name === 'QuotaExceededError';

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
    return await sqlite.installOpfsSAHPoolVfs(options);
  } catch (error) {
    if (attemptsLeft === 1 || isOverQuota(error)) throw error;
    await new Promise((resolve) => setTimeout(resolve, POOL_RETRY_MS));
    return getPool(attemptsLeft - 1);
  }
}

/** @param {SAHPoolUtil} pool @param {string} file @param {'r' | 'c'} flags Read only, or create. */
function connect(pool, file, flags) {
  connections.get(file)?.close();
  const connection = new sqlite.oo1.DB({ filename: file, flags, vfs: pool.vfsName });
  connections.set(file, connection);
  // No one else can open the file, so SQLite need not look for changes before each statement.
  connection.exec('PRAGMA locking_mode = EXCLUSIVE');
  // In that mode the journal stays, and would keep the size of the largest write.
  connection.exec(`PRAGMA journal_size_limit = ${JOURNAL_BYTES_KEPT}`);
}

/** @param {string} file */
function disconnect(file) {
  connections.get(file)?.close();
  connections.delete(file);
}

/** @param {string} file */
function connectionTo(file) {
  const connection = connections.get(file);
  if (!connection) throw new Error(`${file} is not open.`);
  return connection;
}

/** Every part is gzipped, and the engine's and the starter's hold Zstandard inside. @param {Blob} part */
async function unpack(part) {
  const stream = part.stream().pipeThrough(new DecompressionStream('gzip'));
  const bytes = new Uint8Array(await new Response(stream).arrayBuffer());
  const isZstd = ZSTD_START.every((byte, at) => bytes[at] === byte);
  return isZstd ? /** @type {typeof bytes} */ (decompress(bytes)) : bytes;
}

/** @param {Blob[]} parts */
const unpackAll = async (parts) =>
  new Uint8Array(await new Blob(await Promise.all(parts.map(unpack))).arrayBuffer());

/** @param {string} file @param {Uint8Array | undefined} bytes None for an empty database. */
function connectInMemory(file, bytes) {
  const { oo1, capi, wasm } = sqlite;
  disconnect(file);
  const connection = new oo1.DB();
  connections.set(file, connection);
  if (!bytes?.length) return;
  const flags = capi.SQLITE_DESERIALIZE_FREEONCLOSE | capi.SQLITE_DESERIALIZE_RESIZEABLE;
  const address = wasm.allocFromTypedArray(bytes);
  connection.checkRc(
    capi.sqlite3_deserialize(connection, 'main', address, bytes.length, bytes.length, flags),
  );
}

/** @param {string} file @param {Blob[]} parts @param {(fraction: number) => void} onProgress */
async function store(file, parts, onProgress) {
  const pool = await getPool();
  if (pool.getFileNames().includes(file)) return;
  // An import does not reserve its place in the pool, so a grade's journal could be given the same.
  new sqlite.oo1.DB({ filename: file, flags: 'c', vfs: pool.vfsName }).close();
  let done = 0;
  async function nextPart() {
    onProgress(done / parts.length);
    return done < parts.length ? unpack(parts[done++]) : undefined;
  }
  // On disk the file gets its name only after its last byte, so a copy cut short is simply absent.
  await pool.importDb(file, nextPart).catch((error) => {
    pool.unlink(file);
    throw error;
  });
}

/** Where storage is too full for there to be a pool, there are none. */
async function storedFiles() {
  if (hasNoFiles) return [];
  try {
    return (await getPool()).getFileNames();
  } catch (error) {
    if (isOverQuota(error)) return [];
    throw error;
  }
}

const commands = {
  /** @param {{ parts: Blob[] }} engine */
  async start({ parts }) {
    hasNoFiles = await areFilesForbidden();
    const module = await WebAssembly.compile(await unpackAll(parts));
    /** @param {WebAssembly.Imports} imports @param {Function} done */
    const instantiateWasm = async (imports, done) =>
      done(await WebAssembly.instantiate(module, imports), module);
    // @ts-expect-error The library leaves Emscripten's options out of its types.
    sqlite = await initSqlite({ instantiateWasm });
  },

  /** @param {{ file: string }} args */
  isStored: async ({ file }) => (await storedFiles()).includes(file),

  /** @param {{ file: string }} args */
  async dropOtherContent({ file }) {
    for (const name of await storedFiles()) {
      if (name.startsWith('/content-') && name !== file) await commands.discard({ file: name });
    }
  },

  /**
   * A dictionary that cannot be stored is read from memory.
   * @param {{ file: string, parts: Blob[] }} content A stored one needs no parts.
   * @param {(fraction: number) => void} onProgress
   * @returns {Promise<string | undefined>} Why it could not be stored.
   */
  async openContent({ file, parts }, onProgress) {
    if (hasNoFiles) return void connectInMemory(file, await unpackAll(parts));
    try {
      await store(file, parts, onProgress);
    } catch (error) {
      connectInMemory(file, await unpackAll(parts));
      return String(error);
    }
    connect(await getPool(), file, 'r');
    return undefined;
  },

  /** @param {{ file: string, bytes: Uint8Array }} args */
  openBytes: ({ file, bytes }) => connectInMemory(file, bytes),

  /** @param {{ file: string, copy: string }} args */
  async openCopy({ file, copy }) {
    if (!(await commands.isStored({ file }))) return connectInMemory(copy, undefined);
    connect(await getPool(), file, 'c');
    // The first read rolls back a write that was cut short.
    connectionTo(file).exec('PRAGMA user_version');
    commands.close({ file });
    connectInMemory(copy, await (await getPool()).exportFile(file));
  },

  /** @param {{ file: string }} args */
  async openLearner({ file }) {
    if (hasNoFiles) return void (connections.has(file) || connectInMemory(file, undefined));
    const pool = await getPool();
    const setAside = pool
      .getFileNames()
      .filter((name) => name.startsWith('/learner') && !name.startsWith(file));
    await pool.reserveMinimumCapacity(setAside.length + SPARE_FILES);
    connect(pool, file, 'c');
  },

  /** @param {{ file: string }} args */
  close({ file }) {
    // A restore closes a learner file and opens it again, and one in memory would be gone.
    if (!hasNoFiles || !file.startsWith('/learner')) disconnect(file);
  },

  /** @param {{ file: string }} args */
  async discard({ file }) {
    disconnect(file);
    if (hasNoFiles) return;
    const pool = await getPool();
    for (const name of [file, `${file}-journal`]) pool.unlink(name);
  },

  /** @param {{ file: string, sql: string, params: SqlValue[] }} args */
  query: ({ file, sql, params }) => run(sqlite, connectionTo(file), sql, params),

  /** @param {{ file: string, statements: Statement[] }} args @param {(fraction: number) => void} onProgress */
  batch({ file, statements }, onProgress) {
    const connection = connectionTo(file);
    connection.exec('BEGIN');
    try {
      for (const [done, [sql, params]] of statements.entries()) {
        if (done > 0 && done % STATEMENTS_A_REPORT === 0) onProgress(done / statements.length);
        run(sqlite, connection, sql, params);
      }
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
    const { name, message } = /** @type {Error} */ (error);
    postMessage({ id, error: isOverQuota(error) ? `${name}: ${message}` : message });
  }
};
