/** @import { Passage } from '../../../src/core/split/passage.js' */
/** @import { Piece } from '../../../src/core/split/pieces.js' */
/** @import { Exercise } from './learnCosts.js' */
import { readByFurigana, toPassage } from '../../../src/core/split/passage.js';
import { hasKanji } from '../../../src/core/text/markup.js';

/** @param {Pick<Piece, 'start' | 'end' | 'word'>} piece */
const labelOf = ({ start, end, word }) => `${start} ${end} ${word?.entry.id}`;

/**
 * A sentence that was split rightly, with some of its words put into kana. Its kanji said which
 * words those are, so this teaches that シャツをきます has 着る.
 * @param {Passage} passage @param {Piece[]} path @param {(piece: Piece) => boolean} isRespelt
 * @returns {Exercise | null} Null if nothing changed.
 */
export function inKana(passage, path, isRespelt) {
  let text = '';
  const right = new Set();
  /** @type {{ start: number, end: number, written: string }[]} */
  const counts = [];
  path.forEach((piece, at) => {
    if (path[at - 1]?.isNumber && piece.word) return;
    const { start, word } = piece;
    const counter = piece.isNumber && path[at + 1]?.word ? path[at + 1] : null;
    const { end } = counter ?? piece;
    const written = passage.written.slice(start, end);
    const respelt = hasKanji(written) && isRespelt(piece) && readByFurigana(passage, start, end);
    const from = text.length;
    text += respelt || written;
    if (piece.isNumber) counts.push({ start: from, end: text.length, written });
    else right.add(labelOf({ start: from, end: text.length, word }));
  });
  if (text === passage.written) return null;

  /** さんじ may be 三時, or 三 and 時. @param {Piece} piece */
  const isInCount = ({ start, end, word, isNumber }) =>
    counts.some(
      (count) =>
        count.start <= start &&
        end <= count.end &&
        (isNumber || word?.entry.spellings.some((form) => count.written.includes(form.text))),
    );
  return {
    passage: toPassage([{ text }]),
    faultOf: (piece) => Number(!right.has(labelOf(piece)) && !isInCount(piece)),
    mustBeWhole: true,
  };
}
