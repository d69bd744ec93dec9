/** @import { Kanji, KanjiSummary } from '../../core/kanji/kanji.js' */
/** @import { Database } from '../database.js' */
import keyBy from 'lodash/keyBy.js';
import { wordFace } from '../../core/subject.js';
import { selectIn } from '../database.js';
import { getEntries } from './entries.js';
import { LIST_BREAK } from './lessons.js';
import { codesOf, getStrokes } from './strokes.js';

/**
 * The column `details`, as JSON. Words stand as their JMdict numbers.
 * @typedef {[text: string, wordId?: number]} StoredReading
 * @typedef {[on: StoredReading[], kun: StoredReading[], parts: [shape: string, origin: string][], words: number[]]} StoredDetails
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
  const wordIds = details.flatMap(([on, kun, , words]) => [
    ...[...on, ...kun].flatMap(([, wordId]) => wordId ?? []),
    ...words,
  ]);
  const origins = details.flatMap(([, , parts]) => parts.map(([, origin]) => origin));
  const [entries, summaries, strokes] = await Promise.all([
    getEntries(db, [...new Set(wordIds)]),
    getKanjiSummaries(db, origins),
    getStrokes(db, characters),
  ]);
  const faces = keyBy(entries.map(wordFace), 'key');
  const pages = keyBy(summaries, 'character');
  const toReading = (/** @type {StoredReading} */ [text, wordId = 0]) => ({
    text,
    word: faces[wordId] ?? null,
  });

  return rows.map((row, at) => {
    const summary = toSummary(row);
    const [on, kun, parts, words] = details[at];
    return {
      ...summary,
      strokeCount: row.stroke_count,
      on: on.map(toReading),
      kun: kun.map(toReading),
      parts: parts.map(([shape, origin]) => ({
        shape,
        kanji: origin in pages ? origin : null,
        meaning: pages[origin]?.meanings[0] ?? '',
      })),
      words: words.flatMap((id) => faces[id] ?? []),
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
