// Usage: npm run -s search < queries.txt. Prints one line of JSON for each line read.
import { patternText } from '../../src/core/grammar/point.js';
import { readingsOf } from '../../src/core/names/nameList.js';
import { MAX_QUERY_LENGTH, queryState } from '../../src/core/search/query.js';
import { rowsOf } from '../../src/core/search/rows.js';
import { getEntries } from '../../src/data/content/entries.js';
import { getAccents } from '../../src/data/content/pitch.js';
import { readCourseIndex, searchAnything } from '../../src/data/content/searchAnything.js';
import { answerLines } from './answerLines.js';
import { openDictionary } from './openDictionary.js';

const db = await openDictionary();
const index = await readCourseIndex(db);

/** @param {string} query */
async function answer(query) {
  if (queryState(query) === 'tooLong') {
    return {
      query,
      results: [],
      grammar: [],
      names: [],
      error: `A query has at most ${MAX_QUERY_LENGTH} characters.`,
    };
  }
  const found = await searchAnything(db, query);
  const ids = found.results.map(({ id }) => id);
  const [entries, accents] = await Promise.all([getEntries(db, ids), getAccents(db, ids)]);
  const rows = rowsOf(query, found, index);
  const results = rows
    .flatMap((row) => ('names' in row || 'pattern' in row ? [] : [row]))
    .map((row) => {
      if ('text' in row) {
        const { id, text, reading, meaning } = row;
        const asWord = { headword: text, kanji: [], kana: [reading], level: null, common: false };
        return { id: null, phrase: id, ...asWord, meaning, form: null, pitch: [] };
      }
      const { id, headword, level, common, meaning, form } = row;
      const { spellings, readings } = entries[found.results.indexOf(row)];
      const [kanji, kana] = [spellings, readings].map((forms) => forms.map(({ text }) => text));
      return {
        id,
        headword,
        kanji,
        kana,
        level,
        common,
        meaning,
        form,
        pitch: accents.get(id) ?? [],
      };
    });
  const grammar = rows
    .filter((row) => 'pattern' in row)
    .map((point) => ({
      id: point.id,
      pattern: patternText(point),
      level: point.level,
    }));
  const names = found.names.map((name) => ({ text: name.text, readings: readingsOf(name) }));
  const { respelled, unknown } = found;
  return {
    query,
    results,
    grammar,
    names,
    ...(respelled && { respelled }),
    ...(unknown.length && { unknown }),
  };
}

await answerLines(answer);
