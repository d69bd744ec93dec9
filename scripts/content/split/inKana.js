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
  const right = new Set(
    path.map((piece, at) => {
      const { start, end, word } = piece;
      const written = passage.written.slice(start, end);
      const isCount = piece.isNumber || path[at - 1]?.isNumber;
      const respelt = hasKanji(written) && !isCount && isRespelt(piece);
      const from = text.length;
      text += (respelt && readByFurigana(passage, start, end)) || written;
      return labelOf({ start: from, end: text.length, word });
    }),
  );
  if (text === passage.written) return null;
  return {
    passage: toPassage([{ text }]),
    faultOf: (piece) => Number(!right.has(labelOf(piece))),
    mustBeWhole: true,
  };
}
