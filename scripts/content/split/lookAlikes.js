/** @import { Passage } from '../../../src/core/split/passage.js' */
/** @import { Piece } from '../../../src/core/split/pieces.js' */
import { isEverydayWord } from '../../../src/core/dictionary/entry.js';
import { VERDICT } from '../../../src/core/split/phrases.js';
import { readingOf } from '../../../src/core/split/readings.js';
import { isHiragana } from '../../../src/core/text/kana.js';
import { hasKanji } from '../../../src/core/text/markup.js';
import { DOUBT } from './findFaults.js';

/** How much rarer a word must be to lose. Verbs in kana are often not the commonest of their sound. */
const GAP = { word: 0.5, kanaVerb: 3 };
/** Their place in the sentence tells more than their frequency does. */
const BOUND_FORM = /suf|pref|ctr|prt|aux|cop/;

/** @param {Piece} piece */
const isBound = ({ word }) => BOUND_FORM.test(word?.entry.pos[0] ?? '');

/** Endings that are as well met as words of their own: 持って行く, 行くな. */
const LOOSE_ENDING = /"go on"|"come to"|"make"|"become"|imperative|favour|"probably"|conditional/;

/** The course writes 遅れて います, but the word is 遅れています. @param {Piece} longer @param {Piece} piece */
const continues = ({ word, inflection }, piece) =>
  word === piece.word &&
  inflection?.chain
    .slice(piece.inflection?.chain.length)
    .every(({ name, isContracted }) => !isContracted && !LOOSE_ENDING.test(name));

/** 年末年始 says more than its halves. @param {Piece} piece */
const isCompound = ({ word, inflection, afterNumber }) =>
  !inflection && afterNumber <= 0 && /^[一-鿿々]+$/.test(word?.term ?? '');

/** Whether the first is the likelier of two words that are written and read alike. @param {Piece} other @param {Piece} piece */
function outdoes(other, piece) {
  const { word, inflection, rarity } = piece;
  if (!word || !other.word) return false;
  // です and 本当に have entries, which say more than "a form of だ" does.
  if (inflection && ['cop', 'adj-na'].includes(inflection.wordClass) && !other.inflection) {
    return isEverydayWord(other.word.entry);
  }
  // うそをつく is also written 嘘を吐く, though 点く is the commoner つく.
  const [isSpelt, isOtherSpelt] = [piece, other].map(({ inPhrase }) => inPhrase === VERDICT.spelt);
  if (
    isSpelt !== isOtherSpelt &&
    word.entry.pos[0][0] === 'v' &&
    other.word.entry.pos[0][0] === 'v'
  )
    return isOtherSpelt;
  const isInKana = isHiragana(word.term);
  const isRespelt = isInKana && hasKanji(word.entry.headword);
  const gap = isInKana && word.entry.pos[0][0] === 'v' ? GAP.kanaVerb : GAP.word;
  return !isBound(piece) && (isRespelt || !isBound(other)) && other.rarity < rarity - gap;
}

/**
 * The fault of each piece. Where the labels cannot tell two words apart, as with the two of バス, the
 * commoner or longer is taken to be meant. Otherwise nothing would keep the costs from drifting to the other.
 * @param {Passage} passage @param {Piece[][]} startingAt @param {(piece: Piece) => number} faultOf
 */
export function faultsOfAll(passage, startingAt, faultOf) {
  /** @param {Piece} other @param {Piece} piece */
  const isBetter = (other, piece) =>
    other.end === piece.end
      ? outdoes(other, piece) && readingOf(passage, other) === readingOf(passage, piece)
      : other.end > piece.end && !isBound(piece) && (continues(other, piece) || isCompound(other));

  /** @type {Map<Piece, number>} */
  const faults = new Map();
  for (const pieces of startingAt) {
    for (const piece of pieces) faults.set(piece, faultOf(piece));
    const fair = pieces.filter((piece) => piece.word && !faults.get(piece));
    for (const piece of fair) {
      if (fair.some((other) => isBetter(other, piece))) faults.set(piece, DOUBT);
    }
  }
  return faults;
}
