// Usage: npm run -s search < queries.txt. Prints one line of JSON for each line read.
import { MAX_QUERY_LENGTH, queryState } from '../../src/core/search/query.js';
import { getEntries } from '../../src/data/content/entries.js';
import { searchDictionary } from '../../src/data/content/search.js';
import { answerLines } from './answerLines.js';
import { openDictionary } from './openDictionary.js';

const db = await openDictionary();

/** @param {string} query */
async function answer(query) {
  if (queryState(query) === 'tooLong') {
    return { query, results: [], error: `A query has at most ${MAX_QUERY_LENGTH} characters.` };
  }
  const found = await searchDictionary(db, query);
  const entries = await getEntries(
    db,
    found.map(({ id }) => id),
  );
  const results = found.map(({ id, headword, level, common, meaning, form }, index) => {
    const kanji = entries[index].spellings.map(({ text }) => text);
    const kana = entries[index].readings.map(({ text }) => text);
    return { id, headword, kanji, kana, level, common, meaning, form };
  });
  return { query, results };
}

await answerLines(answer);
