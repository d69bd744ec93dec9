/** @import { Phrase } from '../../core/subject.js' */
/** @import { Database } from '../database.js' */
import { indexPhrases } from '../../core/search/phrases.js';
import { selectIn } from '../database.js';
import { courseExample } from './examples.js';

const PHRASES = 'SELECT id, markup, translation, spoken, occasion FROM phrase';

/** @param {any} row @returns {Phrase} */
const toPhrase = (row) => ({ id: row.id, example: courseExample(row), when: row.occasion });

/** @param {Database} db @param {string[]} ids */
export const getPhrases = async (db, ids) =>
  (await selectIn(db, `${PHRASES} WHERE id`, ids)).map(toPhrase);

/** All phrases, made ready for `findPhrases`. @param {Database} db */
export const readPhraseIndex = async (db) => indexPhrases((await db.query(PHRASES)).map(toPhrase));
