/** @import { Example } from '../../src/core/entry.js' */
/** @import { SqlValue } from '../../src/data/database.js' */
/** @import { LoadedContent } from './loadEntries.js' */
import _ from 'lodash';
import { packSegments } from '../../src/core/segments.js';
import { tagCodes } from '../../src/core/tagCodes.js';
import { marksFor } from '../../src/data/database.js';
import { DatabaseSync } from '../nodeDatabase.js';
import { writeDictionary } from './dictionary/writeDictionary.js';
import { chooseExamples } from './examples/chooseExamples.js';
import { fingerprint } from './fingerprint.js';
import { findAmbiguousSpellings, lookalikeFinder } from './homographs.js';
import { cutLessons } from './lessons/cutLessons.js';
import { tagName } from './tagNames.js';

/** @typedef {InstanceType<typeof DatabaseSync>} Sqlite */

const VERSION_LENGTH = 12;

/**
 * @param {Sqlite} db
 * @param {string} table
 * @param {string} definition What follows the name in CREATE TABLE.
 * @param {SqlValue[][]} rows
 */
function writeTable(db, table, definition, rows) {
  db.exec(`CREATE TABLE ${table} ${definition}`);
  if (!rows.length) return;
  const insert = db.prepare(`INSERT INTO ${table} VALUES (${marksFor(rows[0])})`);
  for (const row of rows) insert.run(...row);
}

/** @param {Sqlite} db @param {Map<number, Example[]>} examplesById */
function writeExamples(db, examplesById) {
  // Tatoeba numbers similar sentences alike, so this order compresses best.
  const sentences = _.sortBy(_.uniq([...examplesById.values()].flat()), 'tatoebaId');
  const sentenceIds = new Map(sentences.map((sentence, id) => [sentence, id]));
  writeTable(
    db,
    'sentence',
    '(id INTEGER PRIMARY KEY, segments TEXT, translation TEXT, tatoeba_id INTEGER, for_study INTEGER)',
    sentences.map(({ segments, translation, tatoebaId, forStudy }, id) => {
      return [id, packSegments(segments), translation, tatoebaId, Number(forStudy)];
    }),
  );
  writeTable(
    db,
    'example',
    '(entry_id INTEGER, position INTEGER, sentence_id INTEGER, PRIMARY KEY (entry_id, position)) WITHOUT ROWID',
    [...examplesById].flatMap(([entryId, examples]) =>
      examples.map((example, position) => [entryId, position, Number(sentenceIds.get(example))]),
    ),
  );
}

/**
 * Only entries whose headword can be mistaken, by a voice or by a learner, get a row.
 * @param {Sqlite} db
 * @param {LoadedContent} content
 * @param {Map<number, number>} freqRanks
 */
function writeHomographs(db, { kind, entries }, freqRanks) {
  const ambiguous = findAmbiguousSpellings(entries);
  const lookalikesOf = lookalikeFinder(entries, freqRanks);
  writeTable(
    db,
    'homograph',
    '(entry_id INTEGER PRIMARY KEY, speak_kana INTEGER, lookalikes TEXT)',
    entries.flatMap((entry) => {
      // The course alone cannot tell which of its spellings have other readings.
      const speakKana = kind === 'starter' || ambiguous.has(entry.headword);
      const lookalikes = lookalikesOf(entry);
      if (!speakKana && !lookalikes.length) return [];
      return [[entry.id, Number(speakKana), JSON.stringify(lookalikes)]];
    }),
  );
}

/** @param {Sqlite} db @param {LoadedContent} content */
function writeLessons(db, content) {
  writeTable(
    db,
    'lesson',
    '(level TEXT, number INTEGER, id TEXT UNIQUE, title TEXT, preview TEXT, entry_ids TEXT, PRIMARY KEY (level, number))',
    cutLessons(content).map(({ level, number, id, title, preview, entryIds }) => {
      return [level, number, id, title, preview, JSON.stringify(entryIds)];
    }),
  );
}

/** @param {Sqlite} db @param {LoadedContent} content */
function writeTagNames(db, { entries, tagDescriptions }) {
  const rows = tagCodes(entries).map((code) => [code, tagName(code, tagDescriptions)]);
  writeTable(db, 'tag', '(code TEXT PRIMARY KEY, name TEXT) WITHOUT ROWID', rows);
}

/**
 * Writes the content database. The same content gives the same bytes.
 * @param {string} path A file that does not exist yet.
 * @param {LoadedContent} content
 * @param {(line: string) => void} report
 * @returns {string} Its version.
 */
export function writeDatabase(path, content, report) {
  const { kind, entries, wordCounts, dictionaryDate } = content;
  const db = new DatabaseSync(path);
  try {
    db.exec('PRAGMA journal_mode = OFF; BEGIN');
    report(`Indexing ${entries.length} entries`);
    const freqRanks = writeDictionary(db, entries, wordCounts);
    report('Adding examples and lessons');
    writeExamples(db, chooseExamples(content));
    writeHomographs(db, content, freqRanks);
    writeLessons(db, content);
    writeTagNames(db, content);
    db.exec('COMMIT; VACUUM');

    // Written last, the version ends the file: the launch check misses it if even a byte is cut off.
    const version = fingerprint([path], [kind, `${dictionaryDate}`]).slice(0, VERSION_LENGTH);
    writeTable(db, 'info', '(kind TEXT, dictionary_date TEXT, entry_count INTEGER, version TEXT)', [
      [kind, dictionaryDate, entries.length, version],
    ]);
    return version;
  } finally {
    db.close();
  }
}
