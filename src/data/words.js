/** @import { Example, Word } from '../core/entry.js' */
/** @import { Database } from './database.js' */
import chunk from 'lodash/chunk.js';
import groupBy from 'lodash/groupBy.js';
import keyBy from 'lodash/keyBy.js';
import pick from 'lodash/pick.js';
import { unpackSegments } from '../core/segments.js';
import { tagCodes } from '../core/tagCodes.js';
import { marksFor, MAX_PARAMETERS } from './database.js';
import { getEntries } from './entries.js';

/** @param {any} row @returns {Example} */
const toExample = (row) => ({
  segments: unpackSegments(row.segments),
  translation: row.translation,
  tatoebaId: row.tatoeba_id ?? null,
  forStudy: Boolean(row.for_study),
});

/** @param {Database} db @param {string[]} codes @returns {Promise<Record<string, string>>} */
async function getTagNames(db, codes) {
  const rows = await db.query(
    `SELECT code, name FROM tag WHERE code IN (${marksFor(codes)})`,
    codes,
  );
  return Object.fromEntries(rows.map(({ code, name }) => [code, name]));
}

/** @param {Database} db @param {number[]} ids @returns {Promise<Word[]>} */
async function getSomeWords(db, ids) {
  const isAskedFor = `entry_id IN (${marksFor(ids)})`;
  const [entries, exampleRows, homographRows] = await Promise.all([
    getEntries(db, ids),
    db.query(
      `SELECT entry_id, segments, translation, tatoeba_id, for_study
       FROM example JOIN sentence ON sentence.id = sentence_id
       WHERE ${isAskedFor} ORDER BY entry_id, position`,
      ids,
    ),
    db.query(`SELECT entry_id, speak_kana, lookalikes FROM homograph WHERE ${isAskedFor}`, ids),
  ]);
  const tagNames = await getTagNames(db, tagCodes(entries));
  const examples = groupBy(exampleRows, 'entry_id');
  const homographs = keyBy(homographRows, 'entry_id');

  return entries.map((entry) => {
    const homograph = homographs[entry.id];
    return {
      ...entry,
      examples: (examples[entry.id] ?? []).map(toExample),
      spoken: homograph?.speak_kana ? entry.reading : entry.headword,
      lookalikes: homograph ? JSON.parse(homograph.lookalikes) : [],
      tagNames: pick(tagNames, tagCodes([entry])),
    };
  });
}

/**
 * Entries with all that their pages and cards show, in the order of `ids`. Numbers that the
 * dictionary lacks are left out.
 * @param {Database} db
 * @param {number[]} ids
 * @returns {Promise<Word[]>}
 */
export async function getWords(db, ids) {
  const parts = chunk(ids, MAX_PARAMETERS).map((some) => getSomeWords(db, some));
  return (await Promise.all(parts)).flat();
}
