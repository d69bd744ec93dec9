// Lists that are not laid out as one word a row.
import meanBy from 'lodash/meanBy.js';
import partition from 'lodash/partition.js';
import range from 'lodash/range.js';
import unzip from 'lodash/unzip.js';
import { hasJapanese } from '../text/japanese.js';
import { hasKanji } from '../text/markup.js';
import { isKana } from './cells.js';
import { findTop, MOST_COLUMNS, profile } from './columns.js';
import { isFilled } from './table.js';

/** @typedef {string[][]} Rows */

const FEWEST_IN_A_SERIES = 3;
/** Of a list's line ends, the share that must part a word from a meaning. With romaji it is two in three. */
const LEAST_ALTERNATION = 0.6;
const ROWS_SAMPLED = 50;

/** As in "犬、猫、鳥". @param {Rows} rows */
function partSeries(rows) {
  const words = rows.length === 1 ? rows[0].flatMap((cell) => cell.split('、')) : [];
  const isSeries =
    words.length >= FEWEST_IN_A_SERIES && words.every((word) => /^[^a-z。]+$/i.test(word));
  return isSeries && words.every(hasJapanese) ? words.map((word) => [word]) : rows;
}

/** A meaning may quote Japanese, but does not start with it. @param {string} line */
const isWordLine = (line) => hasJapanese(line.split(/[a-z]{3}/i, 1)[0]);

/** Whether a line may be the reading of the one before. @param {string} before @param {string} line */
const isSameWord = (before, line) => line === before || (hasKanji(before) && isKana(line.trim()));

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
    const before = lines[at - 1];
    const isNextWord = at > 0 && isWord[at] && isWord[at - 1] && !isSameWord(before, line);
    const isTurn = isWord[at] !== isWord[at - 1] && isWord[at] === startsWithWord;
    if (at === 0 || isNextWord || isTurn) groups.push([]);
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

/** Where the tables start, by the heading that each has over its words. @param {string[]} header @param {number} word */
function tablesByHeading(header, word) {
  const names = header.map((name) => name.trim());
  const words = range(names.length).filter((at) => names[at] && names[at] === names[word]);
  const width = words[1] - word;
  const first = names.findIndex((name, at) => name && name === names[at + width]);
  return width > 1 ? { width, starts: words.map((at) => at - word + first) } : null;
}

/**
 * The same by what the columns hold. An example beside its word looks like a second table, but has
 * the word in it.
 * @param {Rows} sample @param {string[]} kinds @param {number} word
 */
function tablesByContent(sample, kinds, word) {
  /** @param {number} width */
  const quotesWord = (width) =>
    meanBy(sample, (cells) => Number(cells[word + width]?.includes(cells[word].trim()[0]) ?? 0)) >
    0.5;
  const width = range(2, kinds.length - word).find(
    (tried) =>
      kinds.slice(tried).includes('latin') &&
      kinds.slice(tried).every((kind, at) => kind === kinds[at]) &&
      !quotesWord(tried),
  );
  return width ? { width, starts: range(0, kinds.length, width) } : null;
}

/** A sheet made for print has several tables side by side. @param {Rows} rows */
function stackTables(rows) {
  const { top, header } = findTop(rows);
  const sample = rows.slice(top, top + ROWS_SAMPLED).map((cells) => cells.slice(0, MOST_COLUMNS));
  const kinds = unzip(sample).map((cells) => kindOf(cells.map((cell) => cell?.trim() ?? '')));
  const word = kinds.findIndex((kind) => kind === 'kanji' || kind === 'kana');
  if (word < 0) return rows;
  const tables = header?.[word]?.trim()
    ? tablesByHeading(header, word)
    : tablesByContent(sample, kinds, word);
  if (!tables) return rows;
  /** @param {string[]} cells */
  const part = (cells) => tables.starts.map((start) => cells.slice(start, start + tables.width));
  return [
    ...rows.slice(0, top).map((cells) => (cells === header ? part(cells)[0] : cells)),
    ...rows.slice(top).flatMap(part).filter(isFilled),
  ];
}

/** @param {Rows} rows */
export const oneWordARow = (rows) =>
  stackTables(joinBrokenRows(joinAlternateLines(partSeries(rows))));
