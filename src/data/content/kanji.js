/** @import { Kanji, KanjiReading, KanjiSummary } from '../../core/kanji/kanji.js' */
/** @import { Database } from '../database.js' */
import partition from 'lodash/partition.js';
import { wordItem } from '../../core/item.js';
import { isOnReading } from '../../core/kanji/kanji.js';
import { wordFace } from '../../core/subject.js';
import { selectIn } from '../database.js';
import { getEntries } from './entries.js';
import { LIST_BREAK } from './lessons.js';
import { codesOf, getStrokes } from './strokes.js';

/**
 * The column `details`, as JSON. Words stand as their JMdict numbers.
 * @typedef {[text: string, wordId?: number | null, headword?: string, reading?: string, meaning?: string]} StoredReading
 *   A word that the course does not teach has its own written face.
 * @typedef {[shape: string, name: string, kanji?: string]} StoredPart
 *
 * @typedef {object} StoredDetails
 * @property {StoredReading[]} readings
 * @property {StoredPart[]} parts
 * @property {number[]} words
 * @property {string} [aid]
 * @property {[shape: string, reading: string, isExact: boolean]} [sound]
 */

/** @param {Database} db @param {string} columns @param {string[]} characters @returns {Promise<any[]>} In order. */
async function readRows(db, columns, characters) {
  const codes = codesOf(characters);
  const rows = await selectIn(db, `SELECT ${columns} FROM kanji WHERE code`, codes);
  const byCode = new Map(rows.map((row) => [row.code, row]));
  return codes.flatMap((code) => byCode.get(code) ?? []);
}

/** @param {any} row @returns {KanjiSummary} */
const toSummary = ({ code, level, meanings }) => ({
  character: String.fromCodePoint(code),
  level: level ?? null,
  meanings: meanings ? meanings.split(LIST_BREAK) : [],
});

/** In order, without those that have no page. @param {Database} db @param {string[]} characters */
export const getKanjiSummaries = async (db, characters) =>
  (await readRows(db, 'code, level, meanings', characters)).map(toSummary);

/**
 * @param {Database} db
 * @param {string[]} characters
 * @returns {Promise<Kanji[]>} In order, without those that have no page.
 */
export async function getKanji(db, characters) {
  const rows = await readRows(db, 'code, level, meanings, stroke_count, details', characters);
  /** @type {StoredDetails[]} */
  const details = rows.map((row) => JSON.parse(row.details));
  const wordIds = details.flatMap(({ readings, words }) => [
    ...readings.flatMap(([, wordId]) => wordId ?? []),
    ...words,
  ]);
  const [entries, strokes] = await Promise.all([
    getEntries(db, [...new Set(wordIds)]),
    getStrokes(db, characters),
  ]);
  const faces = new Map(entries.map((entry) => [entry.id, wordFace(entry)]));

  /** @param {StoredReading} stored @returns {KanjiReading} */
  function toReading([text, wordId, headword = '', reading = '', meaning]) {
    const face = meaning ? { headword, reading, meaning } : faces.get(wordId ?? 0);
    return { text, word: face ? { ...face, item: wordId ? wordItem(wordId) : null } : null };
  }

  return rows.map((row, at) => {
    const summary = toSummary(row);
    const { readings, parts, words, aid = null, sound } = details[at];
    const [on, kun] = partition(readings.map(toReading), ({ text }) => isOnReading(text));
    return {
      ...summary,
      strokeCount: row.stroke_count ?? null,
      on,
      kun,
      parts: parts.map(([shape, name, kanji = null]) => ({ shape, name, kanji })),
      aid,
      sound: sound ? { shape: sound[0], reading: sound[1], isExact: sound[2] } : null,
      words: words.flatMap((id) => faces.get(id) ?? []),
      strokes: strokes[summary.character] ?? null,
    };
  });
}

/** The kanji after this one in its lesson, or null. @param {Database} db @param {string} character */
export async function getKanjiAfter(db, character) {
  const [row] = await db.query(
    "SELECT keys FROM lesson WHERE type = 'kanji' AND instr(keys, ?) > 0 LIMIT 1",
    [character],
  );
  /** @type {string[]} */
  const keys = row?.keys.split(LIST_BREAK) ?? [];
  return keys[keys.indexOf(character) + 1] ?? null;
}
