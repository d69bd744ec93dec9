import partition from 'lodash/partition.js';
import { findColumns } from './columns.js';
import { oneWordARow } from './layouts.js';
import { checkLength, ListError } from './listText.js';
import { side, toRow } from './row.js';
import { readTable } from './table.js';

const SECTION =
  /^\s*(?:#+ |(?:lesson|chapter|unit|section|part|week|day)\s*\d|第\s*[\d０-９]+\s*[課章週回])/i;

/** @param {string[]} cells */
const filledOf = (cells) => cells.filter((cell) => cell.trim());

/** Such as "Lesson 3" or "第3課", alone in its row. @param {string[]} cells */
const isSection = (cells) => filledOf(cells).length === 1 && SECTION.test(filledOf(cells)[0]);

/**
 * Finds the words in a list. Cleaning a row is most of the work, so that waits for `rowOf`.
 * @param {string} text
 * @throws {ListError}
 */
export function readList(text) {
  const table = readTable(text);
  const [sections, others] = partition(table.rows, isSection);
  // Anki's export names its columns, and has a row for each note.
  const rows = table.names || table.ankiColumns.length ? others : oneWordARow(others);
  checkLength(rows);
  const { top, header, columns } = findColumns({ ...table, rows });
  if (rows.length === top) throw new ListError('This list has no words in it.');
  if (columns.word === undefined && columns.reading === undefined) {
    throw new ListError(
      'This list has no column of Japanese words. They must be in kanji or kana.',
    );
  }
  // Lists that were joined end to end have their header again.
  const isHeader = (/** @type {string[]} */ cells) =>
    header?.length === cells.length && header.every((name, at) => name === cells[at]);
  return {
    headings: [...rows.slice(0, top), ...sections].map((cells) => side(filledOf(cells).join(', '))),
    rows: rows.slice(top).filter((cells) => !isHeader(cells)),
    rowOf: (/** @type {string[]} */ cells) => toRow(cells, columns, table.isHtml),
  };
}
