import { tagCodes } from '../../../src/core/dictionary/tagCodes.js';
import { tagName } from '../tagNames.js';
import { writeTable } from './writeTable.js';

/** @type {import('./writeTable.js').Writer} */
export function writeTagNames(db, { entries, tagDescriptions }) {
  const rows = tagCodes(entries).map((code) => [code, tagName(code, tagDescriptions)]);
  writeTable(db, 'tag', '(code TEXT PRIMARY KEY, name TEXT) WITHOUT ROWID', rows);
}
