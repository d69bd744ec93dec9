/** @import { DatabaseSync } from 'node:sqlite' */
/** @import { BuildEntry } from '../mergeEntries.js' */
/** @import { WordCounts } from '../sources/readWordCounts.js' */
import { packEntry } from '../../../src/data/content/packedEntry.js';
import { mainSenseOf } from './entryTerms.js';
import { sortByUsefulness } from './frequency.js';
import { indexLists } from './indexLists.js';
import { searchTextOf } from './searchText.js';

/**
 * Creates and fills the entry table and the search index.
 * @param {DatabaseSync} db
 * @param {BuildEntry[]} entries
 * @param {WordCounts} wordCounts
 * @returns {Map<number, number>} The freqRank of each entry, by id.
 */
export function writeDictionary(db, entries, wordCounts) {
  // Most lists should fit in a page, since a lookup that passes a longer one reads it whole. Inside a
  // transaction, the size takes effect at the VACUUM that ends the build.
  db.exec('PRAGMA page_size = 8192');
  db.exec(`CREATE TABLE entry (
    freq_rank INTEGER PRIMARY KEY, id INTEGER, standing INTEGER, classes TEXT, terms TEXT, packed TEXT
  )`);
  const insert = db.prepare('INSERT INTO entry VALUES (?, ?, ?, ?, ?, ?)');
  const searchables = sortByUsefulness(entries, wordCounts).map((entry, index) => {
    const { id, common } = entry;
    const text = searchTextOf(entry);
    const { standing, classes, terms } = text;
    const freqRank = index + 1;
    insert.run(freqRank, id, standing, classes, terms, packEntry(entry, terms, mainSenseOf(entry)));
    return { id, freqRank, common, ...text };
  });
  db.exec('CREATE INDEX entry_by_id ON entry (id)');

  db.exec('CREATE TABLE posting (key TEXT PRIMARY KEY, list TEXT NOT NULL) WITHOUT ROWID');
  const insertList = db.prepare('INSERT INTO posting VALUES (?, ?)');
  for (const [key, list] of indexLists(searchables)) insertList.run(key, list);
  return new Map(searchables.map(({ id, freqRank }) => [id, freqRank]));
}
