import { hasJapanese } from '../search/fold.js';
import { cellText, isKana, onOneLine, partFurigana } from './cells.js';
import { findColumns } from './columns.js';
import { ListError } from './listText.js';
import { readTable } from './table.js';

/**
 * One word of a list, as the list has it.
 * @typedef {object} ListRow
 * @property {string} word Never empty.
 * @property {string} reading
 * @property {string} meaning
 * @property {string} note
 * @property {string} item An `itemId`, in a deck that this app exported.
 */

/** A card's sides are no place for a page of text, which a field of Anki's can hold. */
const LONGEST_SIDE = 500;

/** As in "食べる - to eat" and "犬 dog". */
const WORD_THEN_MEANING = /^([^a-z]*?[^\s!-'*-?A-~])(?:\s*[-–—:=,]\s*|\s+)(\(?[a-z].*)$/is;
/** As in "1. 犬" and "• 犬". */
const BULLET = /^(?:\d+[.)．]\s*(?=\D)|[-*•・]\s+)/;

/** @param {string} text */
const side = (text) =>
  [...onOneLine(text.slice(0, 2 * LONGEST_SIDE))].slice(0, LONGEST_SIDE).join('');

/**
 * @param {string[]} cells
 * @param {import('./columns.js').Columns} columns
 * @param {boolean} isHtml
 * @returns {ListRow}
 */
function toRow(cells, columns, isHtml) {
  /** @param {import('./columns.js').Role} role */
  const text = (role) => cellText(cells[columns[role] ?? -1] ?? '', isHtml);
  let [word, reading] = [text('word'), text('reading')];
  const [meaning, note, item] = [text('meaning'), text('note'), text('item')];
  if (item && word) return { word: side(word), reading: side(reading), meaning, note, item };

  // A list with a column of kanji leaves it empty for a word in kana.
  word ||= reading || cells.map((cell) => cellText(cell, isHtml)).find(Boolean) || cells.join(' ');
  const [front, ...below] = word
    .slice(0, 2 * LONGEST_SIDE)
    .replace(BULLET, '')
    .split('\n');
  const [, japanese = front, english = meaning] =
    (!meaning && hasJapanese(front) && front.match(WORD_THEN_MEANING)) || [];
  const parted = partFurigana(side(japanese));
  const back = [...below, ...english.split('\n')].map(side).filter(Boolean);
  // The back of a two-sided card often starts with the reading.
  if (!reading && back.length > 1 && isKana(back[0])) reading = back.shift() ?? '';
  const column = partFurigana(side(reading));
  return {
    word: parted.writing || side(word),
    reading: column.reading ?? (column.writing || parted.reading || ''),
    meaning: side(back.join('; ')),
    note,
    item,
  };
}

/**
 * Finds the words in a list. Cleaning a row is most of the work, so that waits for `rowOf`.
 * @param {string} text
 * @throws {ListError}
 */
export function readList(text) {
  const table = readTable(text);
  const { top, header, columns } = findColumns(table);
  if (table.rows.length === top) throw new ListError('This list has no words in it.');
  if (columns.word === undefined && columns.reading === undefined) {
    throw new ListError(
      'This list has no column of Japanese words. They must be in kanji or kana.',
    );
  }
  // Lists that were joined end to end have their header again.
  const isHeader = (/** @type {string[]} */ cells) =>
    header?.length === cells.length && header.every((name, at) => name === cells[at]);
  return {
    headings: table.rows
      .slice(0, top)
      .map((cells) => side(cells.filter((cell) => cell.trim()).join(', '))),
    rows: table.rows.slice(top).filter((cells) => !isHeader(cells)),
    rowOf: (/** @type {string[]} */ cells) => toRow(cells, columns, table.isHtml),
  };
}
