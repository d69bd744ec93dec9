import { existsSync, readFileSync } from 'node:fs';
import { ContentError } from '../ContentError.js';
import { writeTable } from './writeTable.js';

/** @param {string} code */
export function readPicture(code) {
  const path = `node_modules/openmoji/color/svg/${code}.svg`;
  if (!existsSync(path)) throw new ContentError(`pictures.tsv: OpenMoji has no picture ${code}.`);
  // Ids would clash where a page shows two pictures.
  return readFileSync(path, 'utf8').replace(/\s+id="[^"]*"|(?<=>)\s+/g, '');
}

/** Only the pictures that the course uses. @type {import('./writeTable.js').Writer} */
export function writePictures(db, { course }) {
  const rows = [...new Set(course.pictures.values())].map((code) => [code, readPicture(code)]);
  writeTable(db, 'picture', '(code TEXT PRIMARY KEY, svg TEXT)', rows);
}
