/** @import { Level } from '../../../src/core/levels.js' */
import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';

/** @param {string} path @returns {Map<string, Level>} */
export function readKanjiLevels(path) {
  // The header has one column, and the rows have two.
  const rows = parse(readFileSync(path), { from: 2, relax_column_count: true });
  return new Map(rows.map(([character, level]) => [character, /** @type {Level} */ (`N${level}`)]));
}
