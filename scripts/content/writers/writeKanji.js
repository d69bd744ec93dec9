import _ from 'lodash';
import { LIST_BREAK } from '../../../src/data/content/lessons.js';
import { codesOf } from '../../../src/data/content/strokes.js';
import { formInWords } from '../kanji/joyo.js';
import { kanjiLevels } from '../kanji/kanjiLevels.js';
import { otherPages } from '../kanji/otherPages.js';
import { writtenPages } from '../kanji/writtenPages.js';
import { writeTable } from './writeTable.js';

/**
 * The written kanji, which are all that the starter has, and every other one of KANJIDIC2.
 * @param {import('./writeTable.js').Sqlite} db
 * @param {Parameters<typeof otherPages>[0]} content
 */
export function writeKanji(db, content) {
  const { course, characters } = content;
  const { pages } = course.kanji;
  const levels = kanjiLevels(content);
  const [writtenPage, otherPage] = [writtenPages(content), otherPages(content)];
  const published = _.keyBy(characters.kanji, 'character');

  const rows = _.union([...pages.keys()], Object.keys(published)).map((character) => {
    const written = pages.get(formInWords(character));
    const { meanings, details } = written ? writtenPage(written) : otherPage(published[character]);
    return [
      ...codesOf([character]),
      levels.get(character) ?? null,
      meanings.join(LIST_BREAK),
      // Where the sources disagree, the count is that of the strokes which the page shows.
      (characters.drawings.get(character) ?? published[character])?.strokeCount ?? null,
      JSON.stringify(details),
    ];
  });
  writeTable(
    db,
    'kanji',
    '(code INTEGER PRIMARY KEY, level TEXT, meanings TEXT, stroke_count INTEGER, details TEXT)',
    rows,
  );
}
