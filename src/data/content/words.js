/** @import { Word } from '../../core/dictionary/entry.js' */
/** @import { Database } from '../database.js' */
import { tagCodes } from '../../core/dictionary/tagCodes.js';
import { selectIn } from '../database.js';
import { getEntries } from './entries.js';
import { courseExample, tatoebaExample } from './examples.js';
import { getAccents } from './pitch.js';
import { getTagNames } from './tags.js';

const EXAMPLES = `SELECT entry_id, position, segments, translation, spoken, tatoeba_id
  FROM example JOIN sentence ON sentence.id = sentence_id WHERE entry_id`;
const COURSE_ROWS = `SELECT entry_id, pos, markup, translation, spoken, note, svg
  FROM course_word LEFT JOIN picture ON code = picture_code WHERE entry_id`;
const HOMOGRAPHS = 'SELECT entry_id, spoken, lookalikes FROM homograph WHERE entry_id';

/** @param {any} row @returns {Word['course']} */
const toCourse = (row) => ({
  pos: row.pos.split(' '),
  example: courseExample(row),
  note: row.note ?? null,
  picture: row.svg ?? null,
});

/**
 * Entries with all that their pages and cards show, in the order of `ids`. Numbers that the
 * dictionary lacks are left out.
 * @param {Database} db
 * @param {number[]} ids
 * @returns {Promise<Word[]>}
 */
export async function getWords(db, ids) {
  const [entries, accents, exampleRows, courseRows, homographRows] = await Promise.all([
    getEntries(db, ids),
    getAccents(db, ids),
    ...[EXAMPLES, COURSE_ROWS, HOMOGRAPHS].map((select) => selectIn(db, select, ids)),
  ]);
  const tagNames = await getTagNames(
    db,
    entries.map((entry) => tagCodes([entry])),
  );

  return entries.map((entry, at) => {
    const isOfEntry = (/** @type {any} */ row) => row.entry_id === entry.id;
    const [taught, homograph] = [courseRows.find(isOfEntry), homographRows.find(isOfEntry)];
    return {
      ...entry,
      course: taught ? toCourse(taught) : null,
      examples: exampleRows
        .filter(isOfEntry)
        .sort((a, b) => a.position - b.position)
        .map(tatoebaExample),
      accents: accents.get(entry.id) ?? [],
      spoken: homograph?.spoken ?? entry.headword,
      lookalikes: homograph ? JSON.parse(homograph.lookalikes) : [],
      tagNames: tagNames[at],
    };
  });
}
