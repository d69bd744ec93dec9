import _ from 'lodash';
import { CONTENT_DIR, readCourse } from '../../scripts/content/course/readCourse.js';
import { mergeEntries } from '../../scripts/content/mergeEntries.js';
import { readCharacters } from '../../scripts/content/sources/readSources.js';
import { writeKanji } from '../../scripts/content/writers/writeKanji.js';
import { writeLessons } from '../../scripts/content/writers/writeLessons.js';
import { writeStrokes } from '../../scripts/content/writers/writeStrokes.js';
import { DatabaseSync } from '../../scripts/sqlite/nodeDatabase.js';
import { makeSources } from './makeSources.js';
import { scratchFolder } from './scratchFolder.js';

const loadContent = _.once(async () => {
  const scratch = scratchFolder();
  const dir = scratch.next();
  const characters = await readCharacters(dir, makeSources(dir));
  scratch.remove();
  const course = readCourse(CONTENT_DIR);
  const entries = mergeEntries(course.words, new Map(), []);
  return { course, characters, entries, freqRanks: new Map() };
});

/** Gives a copy of the starter dictionary the model-written characters, and their lesson. @param {string} path */
export async function addModelCharacters(path) {
  const content = await loadContent();
  const db = new DatabaseSync(path);
  db.exec('BEGIN; DROP TABLE kanji; DROP TABLE strokes; DROP TABLE lesson');
  for (const write of [writeKanji, writeStrokes, writeLessons])
    write(db, /** @type {any} */ (content));
  db.exec('COMMIT');
  db.close();
}
