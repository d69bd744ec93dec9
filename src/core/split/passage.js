/** @import { Segment } from '../dictionary/entry.js' */
import { isHiragana, toHiragana } from '../text/kana.js';

/**
 * A text made ready for splitting. Every position is one in `folded`.
 * @typedef {object} Passage
 * @property {string} written With widths and dakuten made regular, and katakana kept.
 * @property {string} folded As the dictionary's terms are.
 * @property {string} scripts A letter for each position: see SCRIPT.
 * @property {number[]} starts Where each position starts in the text as given.
 * @property {number[]} ends Where each one ends there.
 * @property {Set<number>} spaces The positions that had a space before them.
 * @property {(string | null | undefined)[]} furigana At the start of its run; null in the rest of it.
 * @property {boolean} isBook Its furigana are an author's, which publishers print without small kana.
 * @property {Set<number>} wordStarts Where the text's writer says that words start.
 * @property {{ start: number, end: number, id: number | null }[]} pins The words whose entry is known.
 */

export const SCRIPT = {
  kanji: 'K',
  hiragana: 'h',
  katakana: 'k',
  digit: '0',
  latin: 'a',
  other: ' ',
};

/** @param {string} character @param {string} [before] The script of the one before. */
function scriptOf(character, before) {
  if (character >= 'ぁ' && character <= 'ゞ') return SCRIPT.hiragana;
  if (character === 'ー' && before === SCRIPT.hiragana) return before;
  if (/[㐀-鿿々〆〇ヶ\uD840-\uD8BF]/.test(character)) return SCRIPT.kanji;
  if (/[ァ-ヺー]/.test(character)) return SCRIPT.katakana;
  if (/\d/.test(character)) return SCRIPT.digit;
  return /[A-Za-z]/.test(character) ? SCRIPT.latin : SCRIPT.other;
}

const LETTER = '[ぁ-ヺー㐀-鿿々]';

/**
 * A character with its separate dakuten, then what cannot be seen. Between Japanese letters, a gap
 * goes with the first, and after a kanji so does its reading in brackets: 行（い）きました.
 */
const CHARACTER = new RegExp(
  `(?:([㐀-鿿々])[（(]([ぁ-ゖー]+)[）)]|(${LETTER})([ \u3000]|\r?\n)(?=${LETTER})|([^][\u3099\u309Aﾞﾟ]?))` +
    '(?:[\uFE00-\uFE0F]|[\u200B-\u200D]|[\u{E0100}-\u{E01EF}])*',
  'gu',
);

/** @param {Segment[]} segments @returns {Passage} */
export function toPassage(segments) {
  let written = '';
  let scripts = '';
  let length = 0;
  /** @type {Omit<Passage, 'written' | 'folded' | 'scripts' | 'pins' | 'isBook'>} */
  const marks = { starts: [], ends: [], spaces: new Set(), furigana: [], wordStarts: new Set() };
  const pins = [];
  /** @param {number} start @param {string} kana */
  function putFurigana(start, kana) {
    for (let at = start; at < written.length; at++) marks.furigana[at] = at === start ? kana : null;
  }

  for (const { text, reading, opensWord, pins: given = [] } of segments) {
    const start = written.length;
    if (opensWord) marks.wordStarts.add(start);
    for (const pin of given) pins.push({ ...pin, at: length + pin.at });
    for (const match of text.matchAll(CHARACTER)) {
      const { 0: whole, 2: bracketed, 4: gap = '', index } = match;
      const character = match[1] ?? match[3] ?? match[5];
      // ㈱ and ㌔ stay, since a word must not end inside a character.
      const regular = character.normalize('NFKC');
      const kept = regular.length <= character.length ? regular : character;
      written += kept;
      scripts += scriptOf(kept, scripts.at(-1)).repeat(kept.length);
      for (let unit = 0; unit < kept.length; unit++) {
        marks.starts.push(length + index + unit);
        marks.ends.push(length + index + whole.length - gap.length);
      }
      // A line may break anywhere, but a space is put between words.
      if (gap && !gap.endsWith('\n')) marks.spaces.add(written.length);
      if (!bracketed) continue;
      let run = written.length - 1;
      while (scripts[run - 1] === SCRIPT.kanji && marks.furigana[run - 1] === undefined) run--;
      putFurigana(run, bracketed);
    }
    length += text.length;
    const kana = reading && toHiragana(reading.normalize('NFKC'));
    if (kana && isHiragana(kana)) putFurigana(start, kana);
  }
  const folded = toHiragana(written).replace(/[A-Z]/g, (letter) => letter.toLowerCase());
  const placed = pins.flatMap(({ at, text, id }) => {
    const start = marks.starts.indexOf(at);
    const word = text.normalize('NFKC');
    // A segment that was cut in two leaves its pins on both halves.
    return start >= 0 && written.startsWith(word, start)
      ? { start, end: start + word.length, id }
      : [];
  });
  const isBook = segments.some(({ byAuthor }) => byAuthor);
  return { written, folded, scripts, ...marks, pins: placed, isBook };
}

/** Whether any of the positions lies strictly between the two. @param {Set<number>} positions @param {number} start @param {number} end */
export function crosses(positions, start, end) {
  if (!positions.size) return false;
  for (let at = start + 1; at < end; at++) if (positions.has(at)) return true;
  return false;
}

/**
 * How the furigana read a stretch, or null if they do not cover its kanji exactly.
 * @param {Passage} passage @param {number} start @param {number} end
 */
export function readByFurigana({ folded, scripts, furigana }, start, end) {
  if (furigana[start] === null || furigana[end] === null) return null;
  let kana = '';
  for (let at = start; at < end; at++) {
    const above = furigana[at];
    if (above !== undefined) kana += above ?? '';
    else if (scripts[at] === SCRIPT.hiragana || scripts[at] === SCRIPT.katakana) kana += folded[at];
    else return null;
  }
  return kana;
}

/** 学校 is がつこう in a book. Each small kana stands just before its large one. @param {string} kana */
const inLargeKana = (kana) =>
  kana.replace(/[っゃゅょ]/g, (small) => String.fromCharCode(small.charCodeAt(0) + 1));

/**
 * Whether the furigana let a stretch be read so. It may be only a part of what they stand over.
 * @param {Passage} passage @param {number} start @param {number} end @param {string | null} kana
 */
export function fitsFurigana(passage, start, end, kana) {
  let [from, to] = [start, end];
  while (passage.furigana[from] === null) from--;
  while (passage.furigana[to] === null) to++;
  const above = readByFurigana(passage, from, to);
  if (above === null || above === passage.folded.slice(from, to)) return true;
  if (!kana) return false;
  const [printed, read] = passage.isBook ? [above, kana].map(inLargeKana) : [above, kana];
  if (from === start) return to === end ? printed === read : printed.startsWith(read);
  return to === end ? printed.endsWith(read) : printed.includes(read);
}
