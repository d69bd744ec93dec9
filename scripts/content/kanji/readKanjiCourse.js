/** @import { Level } from '../../../src/core/levels.js' */
import { existsSync, globSync } from 'node:fs';
import { join } from 'node:path';
import { LEVELS } from '../../../src/core/levels.js';
import { faultAt, onceOnly, readTable } from '../course/readTable.js';

/**
 * @typedef {object} WrittenReading
 * @property {string} text On in katakana, kun in hiragana with a dot before the okurigana.
 * @property {{ writing: string, reading: string, meaning: string | null }} word It shows the
 *   reading. A course word has its meaning from the course.
 *
 * @typedef {object} WrittenKanji
 * @property {string} character
 * @property {string[]} meanings The keyword first.
 * @property {WrittenReading[]} readings
 * @property {string[]} parts Shapes.
 * @property {string | null} sound The part that gives the on reading.
 * @property {string} aid With the parts' names in braces.
 * @property {string} place
 *
 * @typedef {{ shape: string, name: string, of: string | null, place: string }} WrittenPart
 * @typedef {{ id: string, level: Level, title: string, kanji: string[], after: string, place: string }} KanjiLesson
 * @typedef {ReturnType<typeof readKanjiCourse>} KanjiCourse
 */

/** @param {string} field */
const listIn = (field) => (field ? field.split('|').map((member) => member.trim()) : []);

/** @param {string} member @param {string} place @returns {WrittenReading} */
function toReading(member, place) {
  const [text, writing, reading, ...meaning] = member.split(':');
  if (!text || !writing || !reading) {
    throw faultAt(place, `"${member}" is not like コウ:学校:がっこう.`);
  }
  return { text, word: { writing, reading, meaning: meaning.join(':') || null } };
}

/** @param {string} path @returns {WrittenKanji[]} */
const readPages = (path) =>
  readTable(
    path,
    ['kanji', 'meanings', 'readings', 'parts', 'sound', 'aid'],
    ['parts', 'sound'],
  ).rows.map(({ kanji, meanings, readings, parts, sound, aid, place }) => ({
    character: kanji,
    meanings: listIn(meanings),
    readings: listIn(readings).map((member) => toReading(member, place)),
    parts: listIn(parts),
    sound: sound || null,
    aid,
    place,
  }));

/** @param {string} path @returns {WrittenPart[]} */
const readParts = (path) =>
  readTable(path, ['shape', 'name', 'of'], ['of']).rows.map((row) => ({
    ...row,
    of: row.of || null,
  }));

/** @param {string} path @returns {KanjiLesson[]} */
const readLessons = (path) =>
  readTable(path, ['id', 'title', 'kanji', 'after']).rows.map((row) => {
    const level = LEVELS.find((some) => row.id.startsWith(`${some.toLowerCase()}-kanji-`));
    if (!level) throw faultAt(row.place, 'a kanji lesson has an id like n5-kanji-numbers.');
    return { ...row, level, kanji: [...row.kanji] };
  });

/**
 * @template {{ place: string }} Row
 * @param {Row[]} rows @param {(row: Row) => string} keyOf
 */
function byKey(rows, keyOf) {
  const once = onceOnly();
  for (const row of rows) once(keyOf(row), row.place);
  return new Map(rows.map((row) => [keyOf(row), row]));
}

/**
 * Reads the written kanji. content/kanji/README.md describes the files.
 * @param {string} contentDir @param {{ id: string, level: Level }[]} wordLessons
 */
export function readKanjiCourse(contentDir, wordLessons) {
  const dir = join(contentDir, 'kanji');
  /** @template Row @param {string} name @param {(path: string) => Row[]} read */
  const rowsOf = (name, read) => (existsSync(join(dir, name)) ? read(join(dir, name)) : []);
  const files = globSync(join(dir, 'pages', '*.tsv')).sort();
  const pages = byKey(files.flatMap(readPages), ({ character }) => character);
  const lessons = rowsOf('lessons.tsv', readLessons);
  const once = onceOnly();
  for (const { id, level, kanji, after, place } of lessons) {
    for (const key of [id, ...kanji]) once(key, place);
    const unwritten = kanji.find((character) => !pages.has(character));
    if (unwritten) throw faultAt(place, `${unwritten} has no row in kanji/pages.`);
    if (!wordLessons.some((lesson) => lesson.id === after && lesson.level === level)) {
      throw faultAt(place, `no word lesson of ${level} is ${after}.`);
    }
  }
  return { pages, parts: byKey(rowsOf('parts.tsv', readParts), ({ shape }) => shape), lessons };
}
