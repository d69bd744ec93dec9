import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import _ from 'lodash';
import { CONTENT_DIR, readCourse } from '../content/course/readCourse.js';
import { writeLookup } from '../content/lookup/writeLookup.js';
import { mergeEntries } from '../content/mergeEntries.js';
import { readCharacters } from '../content/sources/readSources.js';
import { writeKanji } from '../content/writers/writeKanji.js';
import { writeStrokes } from '../content/writers/writeStrokes.js';
import { DatabaseSync } from '../sqlite/nodeDatabase.js';
import { MODEL_CHARACTER_FILES } from './modelCharacters.js';

const loadContent = _.once(async () => {
  const dir = mkdtempSync(join(tmpdir(), 'characters-'));
  const sources = Object.entries(MODEL_CHARACTER_FILES).map(([name, bytes]) => {
    writeFileSync(join(dir, name), bytes);
    return { name, url: '', atLeast: { bytes: 1, entries: 1 } };
  });
  const characters = await readCharacters(dir, sources);
  rmSync(dir, { recursive: true });
  const course = readCourse(CONTENT_DIR);
  const entries = mergeEntries(course.words, new Map(), []);
  return { course, characters, entries, freqRanks: new Map() };
});

/** Gives a copy of the starter dictionary the model-written characters. @param {string} path */
export async function addModelCharacters(path) {
  const content = await loadContent();
  const db = new DatabaseSync(path);
  db.exec('BEGIN; DROP TABLE kanji; DROP TABLE strokes');
  for (const write of [writeKanji, writeStrokes]) write(db, /** @type {any} */ (content));
  db.exec('COMMIT');
  db.close();
}

/**
 * Also gives it the tables for drawing and for parts, and lets it pass for the full dictionary.
 * @param {string} path
 */
export async function addModelLookup(path) {
  await addModelCharacters(path);
  const db = new DatabaseSync(path);
  db.exec("BEGIN; UPDATE info SET kind = 'full'");
  writeLookup(db, { ...(await loadContent()), kind: 'full' });
  db.exec('COMMIT');
  db.close();
}
