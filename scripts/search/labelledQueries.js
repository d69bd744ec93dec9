/** @import { Entry } from '../../src/core/dictionary/entry.js' */
/** @import { Database } from '../../src/data/database.js' */
import { readdirSync, readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import { getEntries } from '../../src/data/content/entries.js';
import { searchAnything } from '../../src/data/content/searchAnything.js';

const FOLDER = 'scripts/search/queries';

/** @typedef {Record<'kind' | 'query' | 'expected' | 'max_rank', string>} LabelledQuery */

/** The model-labelled queries, by file. @returns {[name: string, rows: LabelledQuery[]][]} */
export const readLabelledQueries = () =>
  readdirSync(FOLDER).map((name) => [
    name,
    parse(readFileSync(`${FOLDER}/${name}`), { delimiter: '\t', quote: false, columns: true }),
  ]);

/**
 * Readings do not count, or 擦る would pass for する.
 * @param {Entry | undefined} entry @param {string} word
 */
export const isWritten = (entry, word) =>
  entry?.headword === word || entry?.spellings.some(({ text }) => text === word);

/**
 * A row passes when a result at or above its rank is an expected word. Words with spaces between
 * them must follow one another from there.
 * @param {Database} db
 * @param {LabelledQuery[]} rows
 * @returns {Promise<string[]>} A line for each row that fails.
 */
export async function findMisses(db, rows) {
  const misses = [];
  for (const { query, expected, max_rank } of rows) {
    const ids = (await searchAnything(db, query)).results.map(({ id }) => id);
    const entries = await getEntries(db, ids);
    const wanted = expected.split('|').map((words) => words.split(' '));
    const place = entries.findIndex((_, at) =>
      wanted.some((words) => words.every((word, next) => isWritten(entries[at + next], word))),
    );
    if (place >= 0 && place < Number(max_rank)) continue;
    const before = entries.slice(0, Number(max_rank)).map(({ headword }) => headword);
    const where = place < 0 ? 'not found' : `at ${place + 1}`;
    misses.push(`${query}: ${expected} ${where}, after ${before.join(' ') || 'nothing'}`);
  }
  return misses;
}
