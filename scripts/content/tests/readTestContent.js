import { join } from 'node:path';
import { LINE_BREAK } from '../../../src/core/tests/notices.js';
import { readSentence } from '../course/readSentence.js';
import { faultAt, onceOnly, readTable } from '../course/readTable.js';

const NOTICE_COLUMNS = /** @type {const} */ ([
  'id',
  'text',
  'translation',
  'question',
  'right',
  'wrong1',
  'wrong2',
  'wrong3',
]);

/** @param {string} path */
function readNotices(path) {
  const once = onceOnly();
  return readTable(path, NOTICE_COLUMNS).rows.map(({ wrong1, wrong2, wrong3, ...row }) => {
    const options = [row.right, wrong1, wrong2, wrong3];
    once(row.id, row.place);
    if (new Set(options).size < options.length) throw faultAt(row.place, 'an option stands twice.');
    const lines = row.text.split(LINE_BREAK).map((line) => readSentence(line, row.place));
    return { ...row, options, lines };
  });
}

/**
 * Reads what the course holds for tests alone. content/README.md describes the files.
 * @param {string} contentDir
 */
export function readTestContent(contentDir) {
  /** @param {string} name */
  const path = (name) => join(contentDir, 'tests', name);
  return {
    notices: readNotices(path('notices.tsv')),
    lookAlikeKanji: readTable(path('look-alike-kanji.tsv'), ['groups']).rows.flatMap(({ groups }) =>
      groups.split(' '),
    ),
    closeWords: readTable(path('close-words.tsv'), ['words']).rows.map(({ words }) =>
      words.split(' '),
    ),
    closePhrases: readTable(path('close-phrases.tsv'), ['ids']).rows.map(({ ids, place }) => ({
      ids: ids.split(' '),
      place,
    })),
  };
}
