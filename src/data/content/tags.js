import { selectIn } from '../database.js';
import { keptFor } from '../keptFor.js';

const namesRead = keptFor(() => /** @type {Map<string, string>} */ (new Map()));

/**
 * Plain English for each list of JMdict's codes. A code is read once, since most words share a few.
 * @param {import('../database.js').Database} db @param {string[][]} lists
 */
export async function getTagNames(db, lists) {
  const names = namesRead(db);
  const unread = lists.flat().filter((code) => !names.has(code));
  const rows = await selectIn(db, 'SELECT code, name FROM tag WHERE code', unread);
  for (const { code, name } of rows) names.set(code, name);
  return lists.map((codes) =>
    Object.fromEntries(codes.map((code) => [code, names.get(code) ?? code])),
  );
}
