import { writeTable } from './writeTable.js';

/** @type {import('./writeTable.js').Writer} */
export function writePhrases(db, { course, speech }) {
  writeTable(
    db,
    'phrase',
    '(id TEXT UNIQUE, markup TEXT, translation TEXT, spoken TEXT, occasion TEXT)',
    course.phrases.map(({ id, phrase, words, meaning, when }) => {
      return [id, phrase, meaning, speech.sentence(words.flat()), when];
    }),
  );
}
