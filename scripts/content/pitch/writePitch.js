/** @import { BuildEntry } from '../mergeEntries.js' */
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { fitsAccent } from '../../../src/core/pitch/pitch.js';
import { faultAt, onceOnly, readTable } from '../course/readTable.js';
import { writeTable } from '../writers/writeTable.js';
import { findAccents } from './findAccents.js';

const NO_ACCENT = 'none';

/**
 * Our own accents for words of the course, the usual one first.
 * @param {string} path
 * @param {Pick<BuildEntry, 'id' | 'headword' | 'reading' | 'level'>[]} entries
 * @returns {[id: number, accents: number[]][]}
 */
export function readCorrections(path, entries) {
  const taught = Map.groupBy(
    entries.filter(({ level }) => level),
    ({ headword, reading }) => `${headword} ${reading}`,
  );
  const once = onceOnly();
  return readTable(path, ['writing', 'reading', 'accents']).rows.flatMap((row) => {
    const { writing, reading, place } = row;
    once(`${writing} ${reading}`, place);
    const accents = row.accents === NO_ACCENT ? [] : row.accents.split(' ').map(Number);
    if (!accents.every((accent) => fitsAccent(reading, accent))) {
      throw faultAt(place, `${reading} cannot have the accent "${row.accents}".`);
    }
    const words = taught.get(`${writing} ${reading}`) ?? [];
    return words.map(({ id }) => /** @type {[number, number[]]} */ ([id, accents]));
  });
}

/** The accents of each entry's shown reading. @type {import('../writers/writeTable.js').Writer} */
export function writePitch(db, { entries, openJtalk, contentDir }) {
  const found = findAccents(entries, openJtalk().morphemes());
  const accents = new Map([...found].map(([id, accent]) => [id, [accent]]));
  const path = join(contentDir, 'pitch.tsv');
  for (const [id, ours] of existsSync(path) ? readCorrections(path, entries) : []) {
    accents.set(id, ours);
  }
  writeTable(
    db,
    'pitch',
    '(entry_id INTEGER PRIMARY KEY, accents TEXT)',
    [...accents].flatMap(([id, list]) => (list.length ? [[id, list.join(' ')]] : [])),
  );
}
