import { codesOf } from '../../../src/data/content/strokes.js';
import { findLookAlikes } from '../kanji/findLookAlikes.js';
import { writeTable } from './writeTable.js';

/** @param {import('./writeTable.js').Sqlite} db @param {Pick<import('../loadContent.js').LoadedContent, 'characters'>} content */
export function writeStrokes(db, { characters }) {
  const lookAlikes = findLookAlikes(characters);
  writeTable(
    db,
    'strokes',
    '(code INTEGER PRIMARY KEY, packed TEXT, look_alikes TEXT)',
    [...characters.drawings].map(([character, { strokes }]) => [
      ...codesOf([character]),
      strokes,
      lookAlikes.get(character)?.join('') || null,
    ]),
  );
}
