import { hasJapanese } from '../text/japanese.js';
import { KANJI } from '../text/markup.js';
import { cellText, isKana, onOneLine, partFurigana, withoutGuard } from './cells.js';

/**
 * One word of a list, as the list has it.
 * @typedef {object} ListRow
 * @property {string} word Never empty.
 * @property {string} reading
 * @property {string} romaji
 * @property {string} meaning
 * @property {string} sentence
 * @property {string} translation
 * @property {string} note
 * @property {string} item An `itemId`, in a deck that this app exported.
 * @property {boolean} isCut Whether some of its text was too long for a card.
 */

/** A card's sides are no place for a page of text, which a field of Anki's can hold. */
const LONGEST_SIDE = 500;
export const LONGEST_TEXT = 5000;

const JAPANESE = `${KANJI}ぁ-ゖァ-ヺーｦ-ﾟ`;
const FOREIGN =
  '\\p{sc=Latin}\\p{sc=Cyrillic}\\p{sc=Hangul}\\p{sc=Thai}\\p{sc=Devanagari}\\p{sc=Myanmar}';
const MARKS = '\\-–—:：=＝,，、/→';

/** As in "犬 dog", "Tシャツ - T-shirt", "十 = 10" and "犬 (いぬ, inu) dog". */
const WORD_THEN_MEANING = new RegExp(
  `^([^\\s${JAPANESE}]*[${JAPANESE}](?:[^${FOREIGN}(（]|[(（][^()（）]*[)）])*?)` +
    `(?:[\\s${MARKS}]+|(?<=[)）】\\]])|(?=[(（]))((?:[(（]?[${FOREIGN}]|(?<=[-–—:：=] ?)\\d).*)$`,
  'u',
);
/** As in "dog = 犬" and "inu 犬", but not "CD プレーヤー". */
const MEANING_THEN_WORD = new RegExp(
  `^([(${FOREIGN}][^${JAPANESE}]*?)(?:\\s+-\\s|\\s*[–—:：=＝→]|(?<=\\p{Ll}{2})\\s)\\s*([~～〜]?[${JAPANESE}].*)$`,
  'u',
);
/** As in "1. 犬", "(1) 犬", "・犬" and Markdown's "- **犬**". */
const DECORATION = /^(?:[(（]?\d+[.)）．]\s*(?=\D)|[-*]\s+|[•・●■◆①-⑳]\s*)|\*\*/g;

const BARE_NUMBER = /^\d+\s+(?=\D)/;
const FEWEST_NUMBERED = 3;

/** "4 時" is a word, unless nearly every row has a number before a word of its own. @param {string[]} cells */
export function isNumbering(cells) {
  const numbered = cells.filter((cell) => BARE_NUMBER.test(cell));
  const words = new Set(numbered.map((cell) => cell.replace(BARE_NUMBER, '')));
  return words.size >= Math.max(FEWEST_NUMBERED, 0.9 * cells.length);
}

/** @param {string} text @param {number} most In characters. */
const cutAt = (text, most) =>
  text.length > most ? [...text.slice(0, 2 * most)].slice(0, most).join('') : text;

/** @param {string} text */
export const side = (text) => onOneLine(cutAt(text, LONGEST_SIDE));

/** @param {string} line @returns {string[]} Its Japanese, and whatever meaning stands around that. */
function partLine(line) {
  const [, before = '', rest = line] = line.match(MEANING_THEN_WORD) ?? [];
  const [, japanese = rest, after = ''] = rest.match(WORD_THEN_MEANING) ?? [];
  return [japanese, `${before}\n${after}`];
}

/**
 * @param {string[]} cells
 * @param {import('./readList.js').Sheet} sheet
 * @returns {ListRow}
 */
export function toRow(cells, { columns, isHtml, isNumbered }) {
  /** @param {import('./columns.js').Role} role */
  const cellsOf = (role) =>
    columns.flatMap((column) => (column.role === role && cells[column.index]) || []);
  // This app's export holds the learner's own text, and none of Anki's marks.
  const isOurs = cellsOf('item').length > 0 && !isHtml;
  let isCut = false;
  /** @param {import('./columns.js').Role} role */
  function text(role) {
    const parts = cellsOf(role).map((cell) =>
      isOurs ? withoutGuard(cell).trim() : cellText(cell, isHtml),
    );
    const whole = parts.filter(Boolean).join('\n');
    const kept = cutAt(whole, role === 'word' || role === 'reading' ? LONGEST_SIDE : LONGEST_TEXT);
    isCut ||= kept !== whole;
    return kept;
  }
  let [word, reading, meaning] = [text('word'), text('reading'), text('meaning')];
  const [romaji, kanaBelow = ''] = text('romaji').split('\n', 2).map(side);
  if (isKana(kanaBelow)) reading ||= kanaBelow;
  const [sentence, translation] = [text('sentence'), text('translation')].map(onOneLine);
  const rest = { romaji, sentence, translation, note: text('note'), item: text('item'), isCut };
  if (rest.item && word) return { word: side(word), reading: side(reading), meaning, ...rest };

  // A list with a column of kanji leaves it empty for a word in kana.
  word ||= reading || cells.map((cell) => cellText(cell, isHtml)).find(Boolean) || cells.join(' ');
  // A translator's saved words go in both directions.
  if (!hasJapanese(word + reading) && hasJapanese(meaning) && !/[a-z]{2}/.test(meaning)) {
    [word, meaning] = [meaning, word];
  }
  const [front, ...below] = word
    .slice(0, 2 * LONGEST_SIDE)
    .replace(isNumbered ? BARE_NUMBER : '', '')
    .replace(DECORATION, '')
    .split('\n');
  const [japanese, english = meaning] = meaning ? [front] : partLine(side(front));
  const parted = partFurigana(side(japanese));
  const back = [...below, ...english.split('\n')]
    .map(onOneLine)
    // Anki's export of cards repeats the front on the back.
    .filter((line) => line && line !== side(front));
  // The back of a two-sided card often starts with the reading.
  if (!reading && back.length > 1 && isKana(back[0])) reading = back.shift() ?? '';
  const column = partFurigana(side(reading));
  return {
    word: parted.writing || side(word),
    reading: column.reading ?? (column.writing || parted.reading || ''),
    meaning: back.join('; '),
    ...rest,
  };
}
