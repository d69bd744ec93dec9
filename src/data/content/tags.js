import { selectIn } from '../database.js';

/**
 * Plain English for each list of JMdict's codes.
 * @param {import('../database.js').Database} db @param {string[][]} lists
 */
export async function getTagNames(db, lists) {
  const rows = await selectIn(db, 'SELECT code, name FROM tag WHERE code', lists.flat());
  const names = new Map(rows.map(({ code, name }) => [code, name]));
  return lists.map((codes) =>
    Object.fromEntries(codes.map((code) => [code, names.get(code) ?? code])),
  );
}
