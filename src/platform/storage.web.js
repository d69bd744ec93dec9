// Not localStorage: that reaches the disk seconds after it has answered, and a kill loses the write.
import { openDB } from 'idb';

const STORE = 'values';

/**
 * A connection for each call, since a browser may close one that is left open.
 * @template T
 * @param {(db: import('idb').IDBPDatabase) => Promise<T>} work
 */
async function withDatabase(work) {
  const db = await openDB('kotoba', 1, { upgrade: (created) => created.createObjectStore(STORE) });
  return work(db).finally(() => db.close());
}

/**
 * Settings of format 1 are in localStorage, until they are next written.
 * @param {string} key
 * @returns {Promise<string | null>}
 */
export const readValue = async (key) =>
  (await withDatabase((db) => db.get(STORE, key))) ?? localStorage.getItem(key);

/** @param {string} key @param {string} value */
export async function writeValue(key, value) {
  await withDatabase((db) => {
    const { store, done } = db.transaction(STORE, 'readwrite', { durability: 'strict' });
    return Promise.all([store.put(value, key), done]);
  });
  localStorage.removeItem(key);
}
