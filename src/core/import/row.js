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
 * @property {string} note
 * @property {string} item An `itemId`, in a deck that this app exported.
 */

/** A card's sides are no place for a page of text, which a field of Anki's can hold. */
const LONGEST_SIDE = 500;

const JAPANESE = `${KANJI}ぁ-ゖァ-ヺーｦ-ﾟ`;
const FOREIGN = '\\p{sc=Latin}\\p{sc=Cyrillic}\\p{sc=Hangul}';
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
const DECORATION = /^(?:[(（]?\d+[.)）．\s]\s*(?=\D)|[-*]\s+|[•・●■◆①-⑳]\s*)|\*\*/g;

/** @param {string} text */
export const side = (text) =>
  [...onOneLine(text.slice(0, 2 * LONGEST_SIDE))].slice(0, LONGEST_SIDE).join('');

/** @param {string} line @returns {string[]} Its Japanese, and whatever meaning stands around that. */
function partLine(line) {
  const [, before = '', rest = line] = line.match(MEANING_THEN_WORD) ?? [];
  const [, japanese = rest, after = ''] = rest.match(WORD_THEN_MEANING) ?? [];
  return [japanese, `${before}\n${after}`];
}

/**
 * @param {string[]} cells
 * @param {import('./columns.js').Columns} columns
 * @param {boolean} isHtml
 * @returns {ListRow}
 */
export function toRow(cells, columns, isHtml) {
  /** @param {import('./columns.js').Role} role */
  const cell = (role) => cells[columns[role] ?? -1] ?? '';
  /** This app's export holds the learner's own text, and none of Anki's marks. @type {typeof cell} */
  const text = (role) =>
    cell('item') && !isHtml ? withoutGuard(cell(role)).trim() : cellText(cell(role), isHtml);
  let [word, reading, meaning] = [text('word'), text('reading'), text('meaning')];
  const [romaji, kanaBelow = ''] = text('romaji').split('\n', 2).map(side);
  if (isKana(kanaBelow)) reading ||= kanaBelow;
  const rest = { romaji, note: text('note'), item: text('item') };
  if (rest.item && word) return { word: side(word), reading: side(reading), meaning, ...rest };

  // A list with a column of kanji leaves it empty for a word in kana.
  word ||= reading || cells.map((cell) => cellText(cell, isHtml)).find(Boolean) || cells.join(' ');
  // A translator's saved words go in both directions.
  if (!hasJapanese(word + reading) && hasJapanese(meaning) && !/[a-z]{2}/.test(meaning)) {
    [word, meaning] = [meaning, word];
  }
  const [front, ...below] = word
    .slice(0, 2 * LONGEST_SIDE)
    .replace(DECORATION, '')
    .split('\n');
  const [japanese, english = meaning] = meaning ? [front] : partLine(side(front));
  const parted = partFurigana(side(japanese));
  const back = [...below, ...english.split('\n')]
    .map(side)
    // Anki's export of cards repeats the front on the back.
    .filter((line) => line && line !== side(front));
  // The back of a two-sided card often starts with the reading.
  if (!reading && back.length > 1 && isKana(back[0])) reading = back.shift() ?? '';
  const column = partFurigana(side(reading));
  return {
    word: parted.writing || side(word),
    reading: column.reading ?? (column.writing || parted.reading || ''),
    meaning: side(back.join('; ')),
    ...rest,
  };
}
