import { join } from 'node:path';
import { findKana } from '../../../src/core/kana/kana.js';
import { faultAt, onceOnly, readTable } from '../course/readTable.js';
import { writeTable } from './writeTable.js';

/** @type {import('./writeTable.js').Writer} */
export function writeKanaAids(db, { contentDir }) {
  const once = onceOnly();
  const { rows } = readTable(join(contentDir, 'kana.tsv'), ['kana', 'aid']);
  for (const { kana, aid, place } of rows) {
    if (!findKana(kana)) throw faultAt(place, `${kana} is on no chart.`);
    if (!/\{.+\}/.test(aid)) throw faultAt(place, 'the aid must have its sound in braces.');
    once(kana, place);
  }
  writeTable(
    db,
    'kana_aid',
    '(kana TEXT PRIMARY KEY, aid TEXT)',
    rows.map(({ kana, aid }) => [kana, aid]),
  );
}
