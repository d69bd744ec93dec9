// A set phrase says which words it is made of, even where it is better met as those words:
// 間を置く has ま, and ため息をつく has 吐く.
/** @import { Passage } from './passage.js' */
/** @import { Piece } from './pieces.js' */
import { byStart } from './bestPath.js';
import { SCRIPT } from './passage.js';
import { readingOf } from './readings.js';

/** What the phrases over a piece say of it. Those of lower numbers give way. */
export const VERDICT = { notSpelt: 1, notRead: 2, spelt: 3, read: 4 };

/** @param {Passage} passage @param {Piece} piece */
const hasKanjiIn = ({ scripts }, { start, end }) =>
  scripts.slice(start, end).includes(SCRIPT.kanji);

/** @param {Passage} passage @param {Piece} phrase @param {Piece} piece It lies inside. */
function verdictOf(passage, phrase, piece) {
  if (!hasKanjiIn(passage, piece)) {
    const isSpelt = piece.word?.entry.spellings.some(({ text }) =>
      phrase.word?.entry.terms.includes(text),
    );
    return isSpelt ? VERDICT.spelt : VERDICT.notSpelt;
  }
  const [whole, part] = [phrase, piece].map((one) => readingOf(passage, one) ?? '');
  const next = passage.scripts[piece.end] === SCRIPT.hiragana && piece.end < phrase.end;
  const at = whole.indexOf(next ? part + passage.folded[piece.end] : part);
  return (piece.start === phrase.start ? at === 0 : at > 0) ? VERDICT.read : VERDICT.notRead;
}

/** Sets `inPhrase`. @param {Passage} passage @param {Piece[]} pieces */
export function markPhrases(passage, pieces) {
  const startingAt = byStart(pieces, passage.folded.length);
  for (const phrase of pieces) {
    const { start, end, word } = phrase;
    if (word?.entry.pos[0] !== 'exp' || word.term.length < 3 || !hasKanjiIn(passage, phrase))
      continue;
    for (const piece of startingAt.slice(start, end).flat()) {
      if (piece.end > end || !piece.word || piece.word.entry === word.entry) continue;
      piece.inPhrase = Math.max(piece.inPhrase, verdictOf(passage, phrase, piece));
    }
  }
}
