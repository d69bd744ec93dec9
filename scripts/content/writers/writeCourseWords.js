import { writeTable } from './writeTable.js';

/** What the course adds to a word's entry. @type {import('./writeTable.js').Writer} */
export function writeCourseWords(db, { course, speech }) {
  writeTable(
    db,
    'course_word',
    '(entry_id INTEGER PRIMARY KEY, pos TEXT, markup TEXT, translation TEXT, spoken TEXT, note TEXT, picture_code TEXT)',
    course.words.map(({ id, pos, sentence, words, translation, note }) => [
      id,
      pos.join(' '),
      sentence,
      translation,
      speech.sentence(words.flat()),
      note,
      course.pictures.get(id) ?? null,
    ]),
  );
}
