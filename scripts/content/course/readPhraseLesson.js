import { readSentence } from './readSentence.js';
import { faultAt, readTable } from './readTable.js';

/** @param {string} path */
export function readPhraseLesson(path) {
  const { title, rows } = readTable(path, ['id', 'phrase', 'meaning', 'when']);
  const phrases = rows.map((row) => {
    if (!/^[a-z0-9-]+$/.test(row.id)) {
      throw faultAt(row.place, `"${row.id}" is no id, such as where-is-the-toilet.`);
    }
    return { ...row, words: readSentence(row.phrase, row.place) };
  });
  return { title, phrases };
}
