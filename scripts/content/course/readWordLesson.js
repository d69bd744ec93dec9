/** @import { Segment } from '../../../src/core/dictionary/entry.js' */
import { readSentence } from './readSentence.js';
import { faultAt, readTable } from './readTable.js';

/**
 * @typedef {object} CourseWord
 * @property {number} id
 * @property {string} writing
 * @property {string} reading
 * @property {string[]} pos
 * @property {string} meaning
 * @property {string} sentence As it is written, with its markup.
 * @property {Segment[][]} words The sentence, word by word.
 * @property {string} translation
 * @property {string | null} note
 * @property {string} place Its file and line, for messages.
 */

const COLUMNS = /** @type {const} */ ([
  'id',
  'writing',
  'reading',
  'class',
  'meaning',
  'sentence',
  'translation',
  'note',
]);
const KANA_WORD = /^[ぁ-ゖァ-ヺー・]+$/;
const ONE_MARKED_WORD = /^[^{}]*\{[^{}]+\}[^{}]*$/;

/** @param {string} id @param {string} place */
export function readEntryNumber(id, place) {
  if (!/^\d{7}$/.test(id)) throw faultAt(place, `"${id}" is not a JMdict number.`);
  return Number(id);
}

/** @param {Record<(typeof COLUMNS)[number] | 'place', string>} row @returns {CourseWord} */
function toWord({ class: wordClass, ...row }) {
  const { place, reading, sentence } = row;
  const id = readEntryNumber(row.id, place);
  if (!KANA_WORD.test(reading)) throw faultAt(place, `the reading "${reading}" is not kana.`);
  const pos = wordClass.split(',').map((code) => code.trim());
  if (!pos.every((code) => /^[a-z][a-z0-9-]*$/.test(code))) {
    throw faultAt(place, `the class "${wordClass}" is not JMdict codes, such as v1,vt.`);
  }
  const words = readSentence(sentence, place);
  if (!ONE_MARKED_WORD.test(sentence)) {
    throw faultAt(
      place,
      'the sentence needs one pair of {braces}, around the word that it teaches.',
    );
  }
  return { ...row, id, pos, words, note: row.note || null };
}

/** @param {string} path */
export function readWordLesson(path) {
  const { title, rows } = readTable(path, COLUMNS, ['note']);
  return { title, words: rows.map(toWord) };
}
