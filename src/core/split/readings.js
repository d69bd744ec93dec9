/** @import { Piece } from './pieces.js' */
import { EDGE } from '../search/terms.js';
import { isHiragana, toHiragana } from '../text/kana.js';

/** @typedef {NonNullable<Piece['word']>} Word */

/** What a conjugation took off the end of the term, and what it put there. @param {string} term @param {string} text */
function changeOfEnding(term, text) {
  let same = 0;
  while (same < term.length && term[same] === text[same]) same++;
  return [term.slice(same), text.slice(same)];
}

/** The kanji of 来る changes its sound with what follows. @param {string} ending */
const soundOfKuru = (ending) => {
  if (/^(?:る|れば)/.test(ending)) return 'く';
  return /^(?:な(?!さい|がら)|[いよられずぬん]|さ[せす])/.test(ending) ? 'こ' : 'き';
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
 * The word as it stands in the text, given a reading of its dictionary form.
 * @param {Word} word @param {string} text Folded. @param {string} reading In hiragana.
 */
function inflect({ term, inflection }, text, reading) {
  if (!inflection) return reading;
  const [dropped, added] = changeOfEnding(term, text);
  if (term.endsWith('来る') && reading.endsWith('くる')) {
    return reading.slice(0, -2) + readEnding(text.slice(term.length - 2));
  }
  if (!reading.endsWith(dropped)) return null;
  const kana = reading.slice(0, reading.length - dropped.length) + readEnding(added);
  return isHiragana(kana) ? kana : null;
}

/** Whether any reading of the entry fits. @param {Word} word @param {string} text @param {string} kana */
export function isReadAs(word, text, kana) {
  const { terms } = word.entry;
  if (!word.inflection) return terms.includes(EDGE + kana + EDGE);
  return terms.split(EDGE).some((term) => isHiragana(term) && inflect(word, text, term) === kana);
}

/**
 * The usual reading of the word, as it is spelt and conjugated in the text.
 * @param {Word} word @param {string} text Folded.
 */
export function usualReading(word, text) {
  const { entry, term } = word;
  if (isHiragana(term)) return inflect(word, text, term);
  if (toHiragana(entry.headword) === term) return inflect(word, text, toHiragana(entry.reading));
  const fitting = entry.readings
    .filter(({ onlyFor }) => onlyFor?.some((form) => toHiragana(form) === term) ?? true)
    .map(({ text: reading }) => reading);
  const reading = fitting.includes(entry.reading) ? entry.reading : fitting[0];
  return reading ? inflect(word, text, toHiragana(reading)) : null;
}
