/** @import { Level } from '../../../src/core/levels.js' */
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parse } from 'csv-parse/sync';
import { LEVELS } from '../../../src/core/levels.js';
import { CORRECTED_NUMBERS } from './listCorrections.js';

/**
 * @typedef {object} ListRow
 * @property {string} writing The list's own spelling, which is often not the usual one.
 * @property {string} reading
 * @property {string} meaning
 *
 * @typedef {object} ListedWord
 * @property {number} id
 * @property {Level} level The easiest level that lists it.
 * @property {ListRow[]} rows Its rows at that level: 毎年 is listed as まいとし and as まいねん.
 */

/** @param {Level} level */
const listFileName = (level) => `${level.toLowerCase()}.csv`;

/**
 * @param {string} dir
 * @returns {Map<number, ListedWord>} By JMdict number, easiest level first.
 */
export function readJlptLists(dir) {
  /** @type {Map<number, ListedWord>} */
  const listed = new Map();
  for (const level of LEVELS) {
    /** @type {Record<string, string>[]} */
    const records = parse(readFileSync(join(dir, listFileName(level))), { columns: true });
    for (const { jmdict_seq, kana, kanji, waller_definition } of records) {
      if (!jmdict_seq) continue;
      const id = CORRECTED_NUMBERS.get(Number(jmdict_seq)) ?? Number(jmdict_seq);
      const word = listed.get(id) ?? { id, level, rows: [] };
      if (word.level !== level) continue;
      word.rows.push({ writing: kanji || kana, reading: kana, meaning: waller_definition });
      listed.set(id, word);
    }
  }
  return listed;
}
