// Lists that are not laid out as one word a row.
import chunk from 'lodash/chunk.js';
import partition from 'lodash/partition.js';
import range from 'lodash/range.js';
import unzip from 'lodash/unzip.js';
import { hasJapanese } from '../reading/lookups.js';
import { findTop, MOST_COLUMNS, profile } from './columns.js';
import { isFilled } from './table.js';

/** @typedef {string[][]} Rows */

const FEWEST_IN_A_SERIES = 3;
/** Of a list's line ends, the share that must part a word from a meaning. With romaji it is two in three. */
const LEAST_ALTERNATION = 0.6;
const ROWS_SAMPLED = 50;
const WIDEST_TABLE = 8;

/** As in "犬、猫、鳥". @param {Rows} rows */
function partSeries(rows) {
  const words = rows.length === 1 ? rows[0].flatMap((cell) => cell.split('、')) : [];
  const isSeries =
    words.length >= FEWEST_IN_A_SERIES && words.every((word) => /^[^a-z。]+$/i.test(word));
  return isSeries && words.every(hasJapanese) ? words.map((word) => [word]) : rows;
}

/** A meaning may quote Japanese, but does not start with it. @param {string} line */
const isWordLine = (line) => hasJapanese(line.split(/[a-z]{3}/i, 1)[0]);

/** Each word on a line, with its meaning on the next lines or on the one before. @param {Rows} rows */
function joinAlternateLines(rows) {
  if (rows.some((cells) => cells.length > 1)) return rows;
  const lines = rows.flat();
  const isWord = lines.map(isWordLine);
  const turns = isWord.filter((is, at) => at > 0 && is !== isWord[at - 1]).length;
  if (turns < Math.max(3, LEAST_ALTERNATION * (lines.length - 1))) return rows;

  const startsWithWord = isWord[0] || !isWord.at(-1);
  /** @type {string[][]} */
  const groups = [];
  lines.forEach((line, at) => {
    if (at === 0 || (isWord[at] !== isWord[at - 1] && isWord[at] === startsWithWord))
      groups.push([]);
    groups[groups.length - 1].push(line);
  });
  return groups.map((group) => partition(group, isWordLine).map((side) => side.join('\n')));
}

/**
 * A browser copies a table's cell with its line breaks and no quotes. Only the rows' numbers can
 * tell such a break from the end of a short row.
 * @param {Rows} rows
 */
function joinBrokenRows(rows) {
  const { header } = findTop(rows);
  const isNumbered = (/** @type {string[]} */ cells) => /^\s*\d+\s*$/.test(cells[0]);
  /** @type {Rows} */
  const joined = [];
  for (const cells of rows) {
    const last = joined.at(-1) ?? [''];
    if (
      isNumbered(last) &&
      !isNumbered(cells) &&
      last.length + cells.length - 1 === header?.length
    ) {
      joined[joined.length - 1] = [
        ...last.slice(0, -1),
        `${last.at(-1)}\n${cells[0]}`,
        ...cells.slice(1),
      ];
    } else joined.push(cells);
  }
  return joined;
}

/** @param {string[]} cells Of a column. */
function kindOf(cells) {
  const { japanese, kanji, english, isLong, isSentence } = profile(cells);
  if (japanese < 0.5) return english > 0.5 ? 'latin' : 'other';
  return isLong || isSentence ? 'sentence' : kanji > 0.2 ? 'kanji' : 'kana';
}

/**
 * A sheet made for print has several tables side by side. An example beside its word looks much the
 * same, but has another heading, or the word in it.
 * @param {Rows} rows
 */
function stackTables(rows) {
  const { top, header } = findTop(rows);
  const sample = rows.slice(top, top + ROWS_SAMPLED).map((cells) => cells.slice(0, MOST_COLUMNS));
  const kinds = unzip(sample).map((cells) => kindOf(cells.map((cell) => cell?.trim() ?? '')));
  const word = kinds.findIndex((kind) => kind === 'kanji' || kind === 'kana');
  /** @param {string[]} list @param {number} width */
  const repeats = (list, width) => list.slice(width).every((value, at) => value === list[at]);
  /** @param {number} width */
  const quotesWord = (width) =>
    sample.filter((cells) => cells[word + width]?.includes(cells[word][0])).length >
    sample.length / 2;
  const width = range(2, WIDEST_TABLE).find(
    (tried) =>
      word >= 0 &&
      kinds.slice(tried).includes('latin') &&
      word + tried < kinds.length &&
      repeats(kinds, tried) &&
      repeats(header ?? [], tried) &&
      !quotesWord(tried),
  );
  if (!width) return rows;
  return [
    ...rows.slice(0, top).map((cells) => (cells === header ? cells.slice(0, width) : cells)),
    ...rows.slice(top).flatMap((cells) => chunk(cells, width).filter(isFilled)),
  ];
}

/** @param {Rows} rows */
export const oneWordARow = (rows) =>
  stackTables(joinBrokenRows(joinAlternateLines(partSeries(rows))));
