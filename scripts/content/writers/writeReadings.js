import { readReadings } from '../readings/readReadings.js';
import { correctionsFor, readTaps } from '../readings/checkedTaps.js';
import { splitterOf } from '../split/splitterOf.js';
import { writeTable } from './writeTable.js';

/** @type {import('./writeTable.js').Writer} */
export function writeReadings(db, { contentDir }) {
  const split = splitterOf(db);
  writeTable(
    db,
    'reading',
    '(id TEXT UNIQUE, level TEXT, title TEXT, title_pins TEXT, english_title TEXT, paragraphs TEXT, questions TEXT)',
    readReadings(contentDir).map(({ id, level, title, englishTitle, paragraphs, questions }) => {
      const taps = readTaps(contentDir, id);
      const pinsOf = (/** @type {string} */ markup) => correctionsFor(markup, taps, split);
      return [
        id,
        level,
        title,
        JSON.stringify(pinsOf(title)),
        englishTitle,
        JSON.stringify(paragraphs.map((one) => ({ ...one, pins: pinsOf(one.markup) }))),
        JSON.stringify(questions),
      ];
    }),
  );
}
