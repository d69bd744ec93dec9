// Usage: npm run -s search < queries.txt. Prints one line of JSON for each line read.
import { createInterface } from 'node:readline';
import { MAX_QUERY_LENGTH, queryState } from '../../src/core/search/query.js';
import { getEntries } from '../../src/data/content/entries.js';
import { searchDictionary } from '../../src/data/content/search.js';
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

// A reader that has seen enough, such as `head`, is no failure.
process.stdout.on('error', (error) => {
  if (error.code !== 'EPIPE') throw error;
  process.exit(0);
});

for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
  console.log(JSON.stringify(await answer(line.replace(/^\uFEFF/, ''))));
}
