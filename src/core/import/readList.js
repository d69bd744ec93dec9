import partition from 'lodash/partition.js';
import { findColumns } from './columns.js';
import { oneWordARow } from './layouts.js';
import { checkLength, ListError } from './listText.js';
import { isNumbering, side } from './row.js';
import { readTables } from './table.js';

/**
 * Rows that share their columns: a whole list, or one of Anki's note types.
 * @typedef {object} Sheet
 * @property {string} name
 * @property {string[][]} rows
 * @property {import('./columns.js').Column[]} columns
 * @property {string[]} headings Rows that are no words.
 * @property {boolean} isHtml
 * @property {Map<string[], import('../anki/cards.js').AnkiCard[]>} [cardsOf] Each row's, in a package.
 * @property {boolean} isNumbered Whether each word has a row number before it.
 */

const SECTION =
  /^\s*(?:#+ |(?:lesson|chapter|unit|section|part|week|day)\s*\d|第\s*[\d０-９]+\s*[課章週回])/i;

/** @param {string[]} cells */
const filledOf = (cells) => cells.filter((cell) => cell.trim());

/** Such as "Lesson 3" or "第3課", alone in its row. @param {string[]} cells */
const isSection = (cells) => filledOf(cells).length === 1 && SECTION.test(filledOf(cells)[0]);

/** @param {import('./table.js').Table} table @returns {Sheet} */
export function sheetOf(table) {
  // Anki has a row for each note, and nothing else.
  const isAnkis = table.names !== null || table.ankiColumns.length > 0;
  const [sections, others] = isAnkis ? [[], table.rows] : partition(table.rows, isSection);
  const all = isAnkis ? others : oneWordARow(others);
  checkLength(all);
  const { top, header, columns } = findColumns({ ...table, rows: all });
  // Lists that were joined end to end have their header again.
  const isHeader = (/** @type {string[]} */ cells) =>
    !isAnkis && header?.length === cells.length && header.every((name, at) => name === cells[at]);
  const rows = all.slice(top).filter((cells) => !isHeader(cells));
  const word = columns.find(({ role }) => role === 'word');
  return {
    name: table.name,
    rows,
    columns,
    headings: [...all.slice(0, top), ...sections].map((cells) => side(filledOf(cells).join(', '))),
    isHtml: table.isHtml,
    isNumbered: word !== undefined && isNumbering(rows.map((cells) => cells[word.index] ?? '')),
  };
}

/** @param {string} text @throws {ListError} */
export function readList(text) {
  const sheets = readTables(text).map(sheetOf);
  if (sheets.every(({ rows }) => rows.length === 0)) {
    throw new ListError('This list has no words in it.');
  }
  if (!sheets.some(({ columns }) => columns.some(({ isJapanese }) => isJapanese))) {
    throw new ListError(
      'This list has no column of Japanese words. They must be in kanji or kana.',
    );
  }
  return sheets;
}
