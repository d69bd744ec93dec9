/** @import { Item } from '../../core/item.js' */
/** @import { Subject } from '../../core/subject.js' */
/** @import { Database } from '../database.js' */
import { grammarSubject } from '../../core/grammar/point.js';
import { itemId } from '../../core/item.js';
import { kanaSubject } from '../../core/kana/kana.js';
import { kanjiSubject } from '../../core/kanji/kanji.js';
import { phraseSubject, wordSubject } from '../../core/subject.js';
import { getPoints } from './grammar.js';
import { getKana } from './kana.js';
import { getKanji } from './kanji.js';
import { getPhrases } from './phrases.js';
import { getWords } from './words.js';

/** @type {Record<Subject['kind'], (db: Database, keys: string[]) => Promise<Subject[]>>} */
const READERS = {
  word: async (db, keys) => (await getWords(db, keys.map(Number))).map(wordSubject),
  phrase: async (db, keys) => (await getPhrases(db, keys)).map(phraseSubject),
  grammar: async (db, keys) => (await getPoints(db, keys)).map(grammarSubject),
  kanji: async (db, keys) => (await getKanji(db, keys)).map(kanjiSubject),
  kana: async (db, keys) => (await getKana(db, keys)).map(kanaSubject),
};

/**
 * @param {Database} db
 * @param {Item[]} items
 * @returns {Promise<Subject[]>} In the same order, without own cards and what the dictionary lacks.
 */
export async function getSubjects(db, items) {
  const kinds = /** @type {Subject['kind'][]} */ (Object.keys(READERS)).filter((kind) =>
    items.some((item) => item.kind === kind),
  );
  const reads = kinds.map((kind) =>
    READERS[kind](
      db,
      items.filter((item) => item.kind === kind).map(({ key }) => key),
    ),
  );
  const found = new Map((await Promise.all(reads)).flat().map((one) => [itemId(one), one]));
  return items.flatMap((item) => found.get(itemId(item)) ?? []);
}
