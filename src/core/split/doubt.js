// A wrong reading is worse than none.
/** @import { Passage } from './passage.js' */
/** @import { Piece } from './pieces.js' */
import { overlaps } from '../reading/ranges.js';
import { fitReading } from '../text/fitReading.js';
import { hasKanji } from '../text/markup.js';
import { SCRIPT } from './passage.js';
import { readingOf } from './readings.js';

/** How much dearer another way through the text may be, and still put a reading in doubt. */
export const DOUBT_MARGIN = 2;

/** Each run of kanji in a piece, with its reading. @param {Passage} passage @param {Piece} piece */
function runsOf(passage, piece) {
  const text = passage.written.slice(piece.start, piece.end);
  if (!hasKanji(text) || piece.isNumber) return [];
  const kana = readingOf(passage, piece);
  const segments = (kana && fitReading(text, kana)) || [];
  let end = piece.start;
  return segments.flatMap(({ text: run, reading }) => {
    end += run.length;
    return reading ? { start: end - run.length, end, reading } : [];
  });
}

/** @typedef {ReturnType<typeof runsOf>[number]} Run */

/** 薬学 and 学科 read the kanji that they share alike. @param {Run} first @param {Run} second */
const runsInto = (first, { reading }) =>
  [...reading].some((_, at) => at > 0 && first.reading.endsWith(reading.slice(0, at)));

/** Whether two runs that overlap can both be right. @param {Run} a @param {Run} b @returns {boolean} */
function agree(a, b) {
  if (a.end - a.start < b.end - b.start) return agree(b, a);
  if (b.start < a.start) return runsInto(b, a);
  if (b.end > a.end) return runsInto(a, b);
  if (a.start === b.start)
    return a.end === b.end ? a.reading === b.reading : a.reading.startsWith(b.reading);
  return a.end === b.end ? a.reading.endsWith(b.reading) : a.reading.includes(b.reading);
}

/**
 * The pieces of the best way whose reading is not sure.
 * @param {Passage} passage @param {Piece[]} path @param {Piece[]} near
 */
export function inDoubt(passage, path, near) {
  const chosen = new Set(path);
  const rivals = near
    .filter((piece) => !chosen.has(piece))
    .flatMap((piece) => runsOf(passage, piece));
  /** One kanji before kana that nothing explains is most likely a verb's stem. @param {Piece} piece @param {Piece} [after] */
  const isStranded = ({ start, end }, after) =>
    end - start === 1 && after?.isUnknown && passage.scripts[end] === SCRIPT.hiragana;
  /** @param {Piece} piece */
  function isDisputed(piece) {
    const over = rivals.filter((rival) => overlaps(rival, piece));
    return (
      over.length > 0 &&
      runsOf(passage, piece).some((run) =>
        over.some((rival) => overlaps(rival, run) && !agree(rival, run)),
      )
    );
  }
  return new Set(path.filter((piece, at) => isStranded(piece, path[at + 1]) || isDisputed(piece)));
}
