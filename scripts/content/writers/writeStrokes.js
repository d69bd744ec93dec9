import { codesOf } from '../../../src/data/content/strokes.js';
import { writeTable } from './writeTable.js';

/** @param {import('./writeTable.js').Sqlite} db @param {Pick<import('../loadContent.js').LoadedContent, 'characters'>} content */
export function writeStrokes(db, { characters }) {
  writeTable(
    db,
    'strokes',
    '(code INTEGER PRIMARY KEY, packed TEXT)',
    [...characters.drawings].map(([character, { strokes }]) => [...codesOf([character]), strokes]),
  );
}
