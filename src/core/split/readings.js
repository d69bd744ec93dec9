/** @import { Passage } from './passage.js' */
/** @import { Piece } from './pieces.js' */
import { EDGE } from '../search/terms.js';
import { isHiragana } from '../text/kana.js';

/** What a conjugation took off the end of the term, and what it put there. @param {string} term @param {string} text */
function changeOfEnding(term, text) {
  let same = 0;
  while (same < term.length && term[same] === text[same]) same++;
  return [term.slice(same), text.slice(same)];
}

/** The kanji of 来る changes its sound with what follows. @param {string} ending */
const soundOfKuru = (ending) => {
  if (/^(?:る|れば|ん[だのなで])/.test(ending)) return 'く';
  return /^(?:な(?!さい|がら)|[いよられずぬんね]|さ[せす])/.test(ending) ? 'こ' : 'き';
};

/** The kanji that endings are written with. @param {string} ending */
const readEnding = (ending) =>
  ending
    .replace(/出来/g, 'でき')
    .replace(/来(?=(.*))/g, (_, rest) => soundOfKuru(rest))
    .replace(
      /[過下欲行無良]/g,
      (kanji) => ({ 過: 'す', 下: 'くだ', 欲: 'ほ', 行: 'い', 無: 'な', 良: 'よ' })[kanji] ?? kanji,
    );

/**
 * A word as it stands in the text, given a reading of its dictionary form.
 * @param {Passage} passage @param {Piece} piece @param {string} reading In hiragana.
 */
function inflect({ folded }, { start, end, word, inflection }, reading) {
  if (!word || !inflection) return reading;
  const { term } = word;
  const text = folded.slice(start, end);
  const [dropped, added] = changeOfEnding(term, text);
  if (term.endsWith('来る') && reading.endsWith('くる')) {
    return reading.slice(0, -2) + readEnding(text.slice(term.length - 2));
  }
  if (!reading.endsWith(dropped)) return null;
  const kana = reading.slice(0, reading.length - dropped.length) + readEnding(added);
  return isHiragana(kana) ? kana : null;
}

/** Whether any reading of its entry fits, however rare. @param {Passage} passage @param {Piece} piece @param {string} kana */
export function isReadAs(passage, piece, kana) {
  const terms = piece.word?.entry.terms ?? '';
  if (!piece.inflection) return terms.includes(EDGE + kana + EDGE);
  return terms
    .split(EDGE)
    .some((term) => isHiragana(term) && inflect(passage, piece, term) === kana);
}

/** As it is spelt and conjugated in the text. @param {Passage} passage @param {Piece} piece */
export const readingOf = (passage, piece) =>
  piece.word ? inflect(passage, piece, piece.word.reading) : (piece.name?.reading ?? null);
