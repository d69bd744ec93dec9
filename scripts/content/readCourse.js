/** @import { Segment } from '../../src/core/entry.js' */
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { CsvError, parse } from 'csv-parse/sync';
import { ContentError } from './ContentError.js';
import { hasKanji, parseFurigana } from './furigana/notation.js';

/**
 * @typedef {object} CourseWord
 * @property {number} id
 * @property {string} writing
 * @property {string} reading
 * @property {string[]} pos
 * @property {string} meaning
 * @property {Segment[]} segments
 * @property {string} translation
 * @property {string} place Its file and line, for messages.
 *
 * @typedef {{ id: string, title: string, words: CourseWord[] }} CourseLesson
 */

/** Like every path of the build, relative to the project's root. */
export const COURSE_DIR = 'content/n5';

const COLUMNS = ['id', 'writing', 'reading', 'class', 'meaning', 'sentence', 'translation'];
const LESSON_FILE = /^\d+-([a-z0-9-]+)\.tsv$/;
const KANA_WORD = /^[ぁ-ゖァ-ヺー・]+$/;

/** @param {string} place @param {string} problem */
const faultAt = (place, problem) => new ContentError(`${place}: ${problem}`);

/**
 * The rows that hold anything, each with its file and line.
 * @param {string} path
 */
function readRows(path) {
  /** @type {{ place: string, fields: string[] }[]} */
  const rows = [];
  try {
    parse(readFileSync(path), {
      bom: true,
      delimiter: '\t',
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      relax_quotes: true,
      on_record(record) {
        const fields = record.map((field) => field.normalize('NFC').replace(/\s+/g, ' ').trim());
        rows.push({ place: `${path}:${rows.length + 1}`, fields });
        return null;
      },
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw faultAt(`${path}:${rows.length + 1}`, error.message);
  }
  return rows.filter(({ fields }) => fields.some(Boolean));
}

/** @param {{ place: string, fields: string[] }} row @returns {CourseWord} */
function toWord({ place, fields }) {
  const missing = COLUMNS.find((_, index) => !fields[index]);
  if (missing) throw faultAt(place, `the field "${missing}" is missing. Tabs separate the fields.`);
  if (fields.slice(COLUMNS.length).some(Boolean)) {
    throw faultAt(place, `there are more than ${COLUMNS.length} fields.`);
  }
  const [id, writing, reading, wordClass, meaning, sentence, translation] = fields;
  if (!/^\d{7}$/.test(id)) throw faultAt(place, `"${id}" is not a JMdict number.`);
  if (!KANA_WORD.test(reading)) throw faultAt(place, `the reading "${reading}" is not kana.`);
  const segments = parseFurigana(sentence);
  const bare = segments.find((s) => !s.reading && (hasKanji(s.text) || /[[\]]/.test(s.text)));
  if (bare) {
    throw faultAt(place, `in "${bare.text}", each run of kanji needs its kana in [brackets].`);
  }
  const pos = wordClass.split(',').map((code) => code.trim());
  if (!pos.every((code) => /^[a-z][a-z0-9-]*$/.test(code))) {
    throw faultAt(place, `the class "${wordClass}" is not JMdict codes, such as v1,vt.`);
  }
  return { id: Number(id), writing, reading, pos, meaning, segments, translation, place };
}

/** @param {string} dir @param {string} name @returns {CourseLesson} */
function readLesson(dir, name) {
  const path = join(dir, name);
  const slug = name.match(LESSON_FILE)?.[1];
  if (!slug) throw faultAt(path, 'a lesson file is named like 01-greetings.tsv.');
  const [heading, header, ...rows] = readRows(path);
  const title = heading?.fields[0].match(/^#\s*(.+)/)?.[1];
  if (!title) throw faultAt(heading?.place ?? `${path}:1`, 'expected "# Title", saved as UTF-8.');
  if (header?.fields.filter(Boolean).join('\t') !== COLUMNS.join('\t')) {
    const expected = `expected the header "${COLUMNS.join(' ')}", separated by tabs.`;
    throw faultAt(header?.place ?? `${path}:2`, expected);
  }
  if (!rows.length) throw faultAt(header.place, 'no word follows the header.');
  return { id: `n5-${slug}`, title, words: rows.map(toWord) };
}

/** @param {string} dir */
export const lessonFileNames = (dir) =>
  readdirSync(dir)
    .filter((name) => name.endsWith('.tsv') && !name.startsWith('.'))
    .sort(new Intl.Collator('en', { numeric: true }).compare);

/**
 * Reads our own N5 course, in teaching order.
 * @param {string} dir
 * @returns {CourseLesson[]}
 */
export function readCourse(dir) {
  const names = lessonFileNames(dir);
  const lessons = names.map((name) => readLesson(dir, name));

  /** @type {Map<string | number, string>} */
  const places = new Map();
  /** @param {string | number} id @param {string} place */
  function claim(id, place) {
    if (places.has(id)) throw faultAt(place, `${id} already stands at ${places.get(id)}.`);
    places.set(id, place);
  }
  lessons.forEach((lesson, index) => {
    claim(lesson.id, join(dir, names[index]));
    for (const word of lesson.words) claim(word.id, word.place);
  });
  return lessons;
}
