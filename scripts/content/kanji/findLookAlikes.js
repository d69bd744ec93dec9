/** @import { Stroke } from '../../../src/core/writing/geometry.js' */
/** @import { Characters } from '../sources/readSources.js' */
import _ from 'lodash';
import { isMark } from '../../../src/core/kana/kana.js';
import { kanaKeys, scriptOf, SCRIPTS } from '../../../src/core/kana/kanaChart.js';
import { distance } from '../../../src/core/writing/geometry.js';
import { END_REACH } from '../../../src/core/writing/gradeStroke.js';
import { formGap, formOf } from '../../../src/core/writing/lookAlikes.js';
import { unpackStrokes } from '../../../src/data/content/strokes.js';

const MOST_LOOK_ALIKES = 16;
/** Forms nearer than this cannot be told apart in handwriting: 剝 and 剥, or り and リ. */
const LEAST_GAP = { inScript: 0.1, acrossScripts: 0.4 };

/** Whether one drawing could have every stroke's ends in reach of both characters. @param {Stroke[]} a @param {Stroke[]} b */
const couldPassFor = (a, b) =>
  a.every((stroke, at) => {
    const other = b[at];
    return (
      distance(stroke[0], other[0]) <= 2 * END_REACH &&
      distance(stroke[stroke.length - 1], other[other.length - 1]) <= 2 * END_REACH
    );
  });

/**
 * The characters that each could be mistaken for, nearest first. Kana and kanji are kept apart,
 * since カ is a fair 力.
 * @param {Characters} characters
 * @returns {Map<string, string[]>}
 */
export function findLookAlikes({ kanji, drawings }) {
  /** @param {string} character */
  function modelOf(character) {
    const packed = drawings.get(character)?.strokes;
    const strokes = packed && unpackStrokes(packed);
    return strokes ? [{ character, strokes, form: formOf(strokes) }] : [];
  }
  const kana = SCRIPTS.flatMap(kanaKeys).filter((key) => !isMark(key));
  const groups = [kana, _.map(kanji, 'character')].flatMap((characters) =>
    Object.values(_.groupBy(characters.flatMap(modelOf), 'strokes.length')),
  );
  return new Map(
    groups.flatMap((group) =>
      group.map(({ character, strokes, form }) => {
        const near = group
          .filter((other) => couldPassFor(strokes, other.strokes))
          .map((other) => ({ other: other.character, gap: formGap(form, other.form) }))
          .filter(
            ({ other, gap }) =>
              gap >=
              LEAST_GAP[scriptOf(other) === scriptOf(character) ? 'inScript' : 'acrossScripts'],
          );
        return [character, _.map(_.sortBy(near, 'gap'), 'other').slice(0, MOST_LOOK_ALIKES)];
      }),
    ),
  );
}
