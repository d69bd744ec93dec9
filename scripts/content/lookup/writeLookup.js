/** @import { Sqlite } from '../writers/writeTable.js' */
/** @import { LoadedContent } from '../loadContent.js' */
import { toFigure } from '../../../src/core/lookup/figure.js';
import { inkMapOf } from '../../../src/core/lookup/inkMap.js';
import { LIST_BREAK } from '../../../src/data/content/lessons.js';
import { unpackStrokes } from '../../../src/data/content/strokes.js';
import { writeTable } from '../writers/writeTable.js';
import { kanjiByUse } from './kanjiByUse.js';
import { listParts } from './listParts.js';

/** With these a whole word can be drawn: 食べる, 佐々木. A small kana differs only by its size, which is not looked at. */
const isKanaToDraw = (/** @type {string} */ character) =>
  /[ぁ-んァ-ン々]/.test(character) &&
  !/[ぁぃぅぇぉっゃゅょゎゐゑァィゥェォッャュョヮヰヱ]/.test(character);

/** Kana stand after the everyday kanji, so that 力 and 口 come before カ and ロ. */
const KANA_PLACE = 2000;

/** @param {Sqlite} db @param {string[]} kanji @param {LoadedContent['characters']['drawings']} drawings */
function writeDrawingIndex(db, kanji, drawings) {
  const drawn = kanji
    .toSpliced(KANA_PLACE, 0, ...[...drawings.keys()].filter(isKanaToDraw))
    .flatMap((character) => {
      const drawing = drawings.get(character);
      return drawing ? { character, ...drawing } : [];
    });
  const maps = drawn.map(({ strokes }) => inkMapOf(toFigure(unpackStrokes(strokes))));
  writeTable(db, 'drawing_index', '(characters TEXT, stroke_counts TEXT, maps TEXT)', [
    [
      drawn.map(({ character }) => character).join(''),
      Buffer.from(drawn.map(({ strokeCount }) => strokeCount)).toString('base64'),
      Buffer.concat(maps).toString('base64'),
    ],
  ]);
}

/**
 * What finds a kanji by its drawing or its parts. The starter has no strokes, and so neither table.
 * @param {Sqlite} db @param {Pick<LoadedContent, 'kind' | 'course' | 'characters' | 'entries'>} content
 */
export function writeLookup(db, content) {
  if (content.kind === 'starter') return;
  const kanji = kanjiByUse(content);
  writeDrawingIndex(db, kanji, content.characters.drawings);
  writeTable(
    db,
    'part',
    '(shape TEXT, name TEXT, kanji TEXT, stroke_count INTEGER, holders TEXT)',
    listParts(kanji, content).map((part) => [
      part.shape,
      part.name,
      part.kanji,
      part.strokeCount,
      part.holders.join(LIST_BREAK),
    ]),
  );
}
