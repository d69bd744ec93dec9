import { readReadings } from '../readings/readReadings.js';
import { writeTable } from './writeTable.js';

/** @type {import('./writeTable.js').Writer} */
export function writeReadings(db, { contentDir }) {
  writeTable(
    db,
    'reading',
    '(id TEXT UNIQUE, level TEXT, title TEXT, english_title TEXT, paragraphs TEXT, questions TEXT)',
    readReadings(contentDir).map(({ id, level, title, englishTitle, paragraphs, questions }) => {
      return [
        id,
        level,
        title,
        englishTitle,
        JSON.stringify(paragraphs),
        JSON.stringify(questions),
      ];
    }),
  );
}
