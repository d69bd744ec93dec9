import { queryOf } from '../../core/search/query.js';
import { NAME_WAY } from '../../core/search/ways.js';
import { readLists } from './dictionaryTables.js';

/**
 * The names that each text is, in kanji, kana or romaji. The starter dictionary has none.
 * @param {import('../database.js').Database} db
 * @param {string[]} texts
 */
export async function findNames(db, texts) {
  const asked = texts.map(queryOf).map((query) => query && NAME_WAY(query));
  const lists = await readLists(
    db,
    asked.flatMap((one) => one?.keys ?? []),
  );
  return asked.map((one) => one?.read(lists) ?? []);
}
