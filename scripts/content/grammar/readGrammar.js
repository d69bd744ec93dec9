/** @import { Sign } from '../../../src/core/grammar/point.js' */
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import _ from 'lodash';
import { SIGN_FORMS } from '../../../src/core/grammar/point.js';
import { LEVELS } from '../../../src/core/levels.js';
import { readLessons } from '../course/readCourse.js';
import { readSentence } from '../course/readSentence.js';
import { faultAt, readTable } from '../course/readTable.js';

/**
 * @typedef {Record<(typeof COLUMNS)[number] | 'place', string>} Row
 * @typedef {ReturnType<typeof readGrammar>} Grammar
 * @typedef {Grammar['points'][number]} CoursePoint
 * @typedef {CoursePoint['sentences'][number]} CourseSentence
 */

const COLUMNS = /** @type {const} */ (['field', 'text', 'english', 'cue', 'also', 'near', 'wrong']);

/** The columns after `text` that each kind of row may fill. */
const FIELDS = new Map([
  ['point', []],
  ['pattern', ['english']],
  ['attaches', []],
  ['explanation', []],
  ['search', ['english']],
  ['signs', []],
  ['confused', ['english']],
  ['sentence', COLUMNS.slice(2)],
]);

const ONE_GAP = /^[^{}]*\{[^{}]+\}[^{}]*$/;

/** @param {string} field */
const listIn = (field) => _.compact(field.split('|').map((member) => member.trim()));

/** Text in which each kanji has its furigana. @param {string} text @param {string} place */
function withFurigana(text, place) {
  readSentence(text, place);
  return text;
}

/** @param {string} sign @param {string} place @returns {Sign} */
function readSign(sign, place) {
  const [name, text, ...rest] = sign.split('+').map((part) => part.trim());
  const form = SIGN_FORMS.find((known) => known === name);
  if (!form || text === undefined || rest.length) {
    throw faultAt(place, `"${sign}" is not FORM+text. The forms are ${SIGN_FORMS.join(', ')}.`);
  }
  return { form, text };
}

/** @param {Row} row */
function readGapSentence({ text, english, cue, also, near, wrong, place }) {
  if (!ONE_GAP.test(text)) throw faultAt(place, 'the sentence needs exactly one {gap}.');
  if (!english) throw faultAt(place, 'the translation is missing.');
  return {
    sentence: text,
    words: readSentence(text, place),
    translation: english,
    cue: withFurigana(cue, place),
    also: listIn(also),
    near: listIn(near),
    wrong: listIn(wrong).map((option) => withFurigana(option, place)),
    place,
  };
}

/** @param {Row[]} rows The `point` row, and those up to the next. */
function readPoint(rows) {
  const [{ text: id, place }] = rows;
  if (!/^[a-z0-9]+(?:-[a-z0-9]+)*$/.test(id)) {
    throw faultAt(place, `"${id}" is no id, such as te-wa-ikenai.`);
  }
  const all = (/** @type {string} */ field) => _.filter(rows, { field });
  const [pattern, explanation] = ['pattern', 'explanation'].map((field) => {
    if (all(field).length !== 1) throw faultAt(place, `${id} needs exactly one "${field}" row.`);
    return all(field)[0];
  });
  if (!pattern.english) throw faultAt(pattern.place, 'the short meaning is missing.');
  if (!all('sentence').length) throw faultAt(place, `${id} has no sentence.`);
  return {
    id,
    place,
    pattern: withFurigana(pattern.text, pattern.place),
    meaning: pattern.english,
    attaches: all('attaches').map((row) => withFurigana(row.text, row.place)),
    explanation: withFurigana(explanation.text, explanation.place),
    spellings: all('search').flatMap((row) => listIn(row.text)),
    names: all('search').flatMap((row) => listIn(row.english)),
    signs: all('signs').flatMap((row) => listIn(row.text).map((s) => readSign(s, row.place))),
    confused: all('confused').map((row) => ({
      id: row.text,
      difference: withFurigana(row.english, row.place),
      place: row.place,
    })),
    sentences: all('sentence').map(readGapSentence),
  };
}

/** @param {string} path */
function readGrammarLesson(path) {
  const { title, rows } = readTable(path, COLUMNS, COLUMNS.slice(1));
  /** @type {Row[][]} */
  const points = [];
  for (const row of rows) {
    const { field, place } = row;
    const filled = FIELDS.get(field);
    if (!filled) throw faultAt(place, `"${field}" is none of ${[...FIELDS.keys()].join(', ')}.`);
    if (!row.text && field !== 'search') throw faultAt(place, 'the field "text" is missing.');
    const stray = COLUMNS.slice(2).find((column) => row[column] && !filled.includes(column));
    if (stray) throw faultAt(place, `a "${field}" row has no "${stray}".`);
    if (field === 'point') points.push([]);
    if (!points.length) throw faultAt(place, 'a lesson opens with a "point" row.');
    points[points.length - 1].push(row);
  }
  return { title, points: points.map(readPoint) };
}

/**
 * Reads the grammar lessons, in teaching order. content/grammar/README.md describes their files.
 * It refuses only what cannot be shown. Counts and links are left to the checks.
 * @param {string} contentDir
 */
export function readGrammar(contentDir) {
  const lessons = LEVELS.flatMap((level) =>
    readLessons(join(contentDir, 'grammar'), level.toLowerCase(), readGrammarLesson).map(
      (lesson) => ({ ...lesson, level, id: lesson.id.replace('-', '-grammar-') }),
    ),
  );
  const points = lessons.flatMap(({ points, level }) =>
    points.map((point) => ({ ...point, level })),
  );
  const orderFile = join(contentDir, 'grammar', 'order.tsv');
  const order = existsSync(orderFile)
    ? readTable(orderFile, ['lesson', 'before', 'jft'], ['before', 'jft']).rows
    : [];
  return { lessons, points, order };
}
