/** @import { LoadedContent } from './loadContent.js' */
import { DatabaseSync } from '../sqlite/nodeDatabase.js';
import { writeDictionary } from './dictionary/writeDictionary.js';
import { writeExams } from './exams/writeExams.js';
import { fingerprint } from './fingerprint.js';
import { writeGrammar } from './grammar/writeGrammar.js';
import { writeLookup } from './lookup/writeLookup.js';
import { writeNames } from './names/writeNames.js';
import { writePitch } from './pitch/writePitch.js';
import { writeSplitter } from './split/writeSplitter.js';
import { writeCourseWords } from './writers/writeCourseWords.js';
import { writeExamples } from './writers/writeExamples.js';
import { writeHomographs } from './writers/writeHomographs.js';
import { writeKanaAids } from './writers/writeKanaAids.js';
import { writeKanji } from './writers/writeKanji.js';
import { writeLessons } from './writers/writeLessons.js';
import { writePhrases } from './writers/writePhrases.js';
import { writePictures } from './writers/writePictures.js';
import { writeReadings } from './writers/writeReadings.js';
import { writeStrokes } from './writers/writeStrokes.js';
import { writeTable } from './writers/writeTable.js';
import { writeTagNames } from './writers/writeTagNames.js';
import { writeTests } from './writers/writeTests.js';

const VERSION_LENGTH = 12;

const WRITERS = [
  // The examples' furigana need it.
  writeSplitter,
  writeExamples,
  writeHomographs,
  writePitch,
  writeNames,
  writeTagNames,
  writeCourseWords,
  writePhrases,
  writeGrammar,
  writePictures,
  writeReadings,
  writeLessons,
  writeTests,
  writeExams,
  writeKanaAids,
  writeKanji,
  writeStrokes,
  writeLookup,
];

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
    for (const write of WRITERS) write(db, { ...content, freqRanks });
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
