/**
 * Gives each open database a store of its own, which goes when the database does.
 * @template Store
 * @param {() => Store} createStore
 * @returns {(db: import('./database.js').Database) => Store}
 */
export function keptFor(createStore) {
  const stores = new WeakMap();
  return (db) => stores.get(db) ?? stores.set(db, createStore()).get(db);
}
