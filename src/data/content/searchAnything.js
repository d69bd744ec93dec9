/** @import { Answer } from '../../core/search/answer.js' */
/** @import { Dictionary } from '../../core/search/ways.js' */
/** @import { Database } from '../database.js' */
import { indexPoints } from '../../core/grammar/findPoints.js';
import { answerOf } from '../../core/search/answer.js';
import { doubtAbout } from '../../core/search/doubt.js';
import { ENGLISH_KEY } from '../../core/search/indexKeys.js';
import { queryOf } from '../../core/search/query.js';
import { GUESSING_WAYS, literalProbes, NAME_WAY } from '../../core/search/ways.js';
import { readLists } from './dictionaryTables.js';
import { getEntries } from './entries.js';
import { getAllPoints } from './grammar.js';
import { findNames } from './names.js';
import { readPhraseIndex } from './phrases.js';
import { lookUp, lookUpWithLists, searchDictionary } from './search.js';
import { splitText } from './splitText.js';

/** @param {Database} db @returns {Dictionary} */
const dictionaryIn = (db) => ({
  lookUp: (probes) => lookUp(db, probes),
  search: (text) => searchDictionary(db, text),
  split: (segments) => splitText(db, segments),
  entries: (ids) => getEntries(db, ids),
  names: (texts) => findNames(db, texts),
  englishWords: async () => (await readLists(db, [ENGLISH_KEY])).get(ENGLISH_KEY) ?? '',
});

/**
 * The search box's answer. `ways.js` lists the ways in which the text is read.
 * @param {Database} db
 * @param {string} text
 * @returns {Promise<Answer>}
 */
export async function searchAnything(db, text) {
  const query = queryOf(text);
  if (!query) return answerOf([], []);
  const names = NAME_WAY(query);
  const { results: matches, lists } = await lookUpWithLists(db, literalProbes(query), names.keys);
  const doubt = doubtAbout(query, matches);
  const guesses = doubt ? GUESSING_WAYS.map((way) => way(query, doubt, dictionaryIn(db))) : [];
  return answerOf(matches, await Promise.all(guesses), names.read(lists));
}

/** @param {Database} db @returns {Promise<import('../../core/search/rows.js').CourseIndex>} */
export async function readCourseIndex(db) {
  const [phrases, points] = await Promise.all([readPhraseIndex(db), getAllPoints(db)]);
  return { phrases, points: indexPoints(points) };
}
