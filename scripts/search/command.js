// Usage: npm run -s search < queries.txt. Prints one line of JSON for each line read.
import { findPoints, indexPoints } from '../../src/core/grammar/findPoints.js';
import { patternText } from '../../src/core/grammar/point.js';
import { withPhrases } from '../../src/core/search/answer.js';
import { findPhrases } from '../../src/core/search/phrases.js';
import { MAX_QUERY_LENGTH, queryState } from '../../src/core/search/query.js';
import { getEntries } from '../../src/data/content/entries.js';
import { getAllPoints } from '../../src/data/content/grammar.js';
import { readPhraseIndex } from '../../src/data/content/phrases.js';
import { searchAnything } from '../../src/data/content/searchAnything.js';
import { answerLines } from './answerLines.js';
import { openDictionary } from './openDictionary.js';

const db = await openDictionary();
const phraseIndex = await readPhraseIndex(db);
const grammarIndex = indexPoints(await getAllPoints(db));

/** @param {string} query */
async function answer(query) {
  if (queryState(query) === 'tooLong') {
    return {
      query,
      results: [],
      grammar: [],
      error: `A query has at most ${MAX_QUERY_LENGTH} characters.`,
    };
  }
  const found = await searchAnything(db, query);
  const entries = await getEntries(
    db,
    found.results.map(({ id }) => id),
  );
  const results = withPhrases(query, found, findPhrases(phraseIndex, query)).map((row) => {
    if ('text' in row) {
      const { id, text, reading, meaning } = row;
      const asWord = { headword: text, kanji: [], kana: [reading], level: null, common: false };
      return { id: null, phrase: id, ...asWord, meaning, form: null };
    }
    const { id, headword, level, common, meaning, form } = row;
    const { spellings, readings } = entries[found.results.indexOf(row)];
    const [kanji, kana] = [spellings, readings].map((forms) => forms.map(({ text }) => text));
    return { id, headword, kanji, kana, level, common, meaning, form };
  });
  const grammar = findPoints(grammarIndex, query).map((point) => ({
    id: point.id,
    pattern: patternText(point),
    level: point.level,
  }));
  return { query, results, grammar, ...(found.respelled && { respelled: found.respelled }) };
}

await answerLines(answer);
