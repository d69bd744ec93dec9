import { countWords } from '../../../src/core/reading/vocabulary.js';
import { checkedSegments } from '../../../src/core/reading/wordHints.js';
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
    '(id TEXT UNIQUE, level TEXT, title TEXT, title_pins TEXT, english_title TEXT, paragraphs TEXT, questions TEXT, words TEXT)',
    readReadings(contentDir).map(({ id, level, title, englishTitle, paragraphs, questions }) => {
      const taps = readTaps(contentDir, id);
      const pinsOf = (/** @type {string} */ markup) => correctionsFor(markup, taps, split);
      const pinned = paragraphs.map((one) => ({ ...one, pins: pinsOf(one.markup) }));
      const words = [{ markup: title, pins: pinsOf(title) }, ...pinned].flatMap(
        ({ markup, pins }) => split(checkedSegments(markup, pins)),
      );
      return [
        id,
        level,
        title,
        JSON.stringify(pinsOf(title)),
        englishTitle,
        JSON.stringify(pinned),
        JSON.stringify(questions),
        JSON.stringify(countWords(words).map((word) => [word.id, word.count])),
      ];
    }),
  );
}
