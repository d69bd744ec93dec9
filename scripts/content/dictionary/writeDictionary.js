/** @import { DatabaseSync } from 'node:sqlite' */
/** @import { BuildEntry } from '../mergeEntries.js' */
/** @import { WordCounts } from '../sources/readWordCounts.js' */
import { encodePostings } from '../../../src/core/search/postings.js';
import { searchTextOf } from '../../../src/core/search/terms.js';
import { packEntry } from '../../../src/data/packedEntry.js';
import { sortByUsefulness } from './frequency.js';
import { indexLists } from './indexLists.js';

/**
 * Creates and fills the entry table and the search index.
 * @param {DatabaseSync} db
 * @param {BuildEntry[]} entries
 * @param {WordCounts} wordCounts
 * @returns {Map<number, number>} The freqRank of each entry, by id.
 */
export function writeDictionary(db, entries, wordCounts) {
  db.exec(`CREATE TABLE entry (
    freq_rank INTEGER PRIMARY KEY,
    id INTEGER NOT NULL,
    common INTEGER NOT NULL,
    classes TEXT NOT NULL,
    terms TEXT NOT NULL,
    packed TEXT NOT NULL
  )`);
  const insert = db.prepare('INSERT INTO entry VALUES (?, ?, ?, ?, ?, ?)');
  const searchables = sortByUsefulness(entries, wordCounts).map((entry, index) => {
    const { id, common } = entry;
    const { classes, terms } = searchTextOf(entry);
    const freqRank = index + 1;
    insert.run(freqRank, id, Number(common), classes, terms, packEntry(entry, terms));
    return { id, freqRank, common, classes, terms };
  });
  db.exec('CREATE UNIQUE INDEX entry_by_id ON entry (id)');

  db.exec('CREATE TABLE posting (key TEXT PRIMARY KEY, list TEXT NOT NULL) WITHOUT ROWID');
  const insertList = db.prepare('INSERT INTO posting VALUES (?, ?)');
  for (const [key, numbers] of indexLists(searchables))
    insertList.run(key, encodePostings(numbers));
  return new Map(searchables.map(({ id, freqRank }) => [id, freqRank]));
}
