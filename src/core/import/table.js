import maxBy from 'lodash/maxBy.js';
import Papa from 'papaparse';
import { hasJapanese } from '../text/japanese.js';
import { cellText } from './cells.js';
import { checkCells, checkLength, ListError, MAX_BYTES, MAX_ROWS, tooLarge } from './listText.js';

/**
 * @typedef {object} Table
 * @property {string} name Of its note type, if it has one.
 * @property {string[][]} rows As written, without the empty ones.
 * @property {boolean} isHtml
 * @property {string[] | null} names From Anki's `#columns:` line.
 * @property {number[]} ankiColumns Those that hold its ids, decks, note types and tags.
 */

/** Anki's lines, and Excel's `sep=`. A spreadsheet may have put them in quotes. */
const SETTING_LINE =
  /^\s*(?:"?#(separator|html|columns|tags|deck|notetype|if matches|\w+ column):|sep=)(.*)\n?/i;

const NAMED_SEPARATORS = new Map(Object.entries({ pipe: '|', colon: ':', space: ' ' }));
const SEPARATORS = ['\t', ',', ';', '|', '，'];
const ROWS_SAMPLED = 200;

/** Cells may have several lines, and rows may have empty lines between them. */
const MOST_LINES = 5 * MAX_ROWS;

/** Quizlet can end each card with a semicolon, and so put a whole list on one line. */
const SEMICOLON_ROW_END = /(\t[^\t]*);\s*(?=[^;\t]*\t|$)/g;

/** Counted before anything is parsed, which for millions of rows would freeze the screen. @param {string} text */
function checkLines(text) {
  const lineEnds = /\r\n?|\n/g;
  for (let count = 0; lineEnds.test(text); count += 1) {
    if (count > MOST_LINES) throw tooLarge();
  }
}

/** What stands around a list that was copied from a chat or from notes. */
const MARKDOWN_FENCE = /^```\w*$/gm;

/** A rule, such as the one under a Markdown table's header, is as good as empty. @param {string[]} cells */
export const isFilled = (cells) => cells.some((cell) => /[^\s:=_-]/.test(cell));

const BRACKETED = /[(（[][^()（）[\]]*[)）\]]/g;

/**
 * Japanese with no English or open bracket beside it, as a cell has when its row is cut at the right places.
 * @param {string} cell
 */
const isAllJapanese = (cell) =>
  hasJapanese(cell) && !/[a-z]{2}|["\t(（[]/.test(cellText(cell, true).replace(BRACKETED, ''));

/**
 * Counting separators would not do: meanings are full of commas and semicolons, and a list of one
 * word a line may have 足; 脚 in it.
 * @param {string} text @param {string[]} candidates The likeliest first.
 */
function findSeparator(text, candidates) {
  const trials = candidates.map((delimiter) => {
    const { data } = Papa.parse(text, { delimiter, newline: '\n', preview: ROWS_SAMPLED });
    const rows = /** @type {string[][]} */ (data).filter((cells) => cells.some(hasJapanese));
    const cut = rows.filter((cells) => cells.length > 1);
    // No cell holds a tab, so with tabs it does not matter what stands beside the Japanese.
    const score = cut.filter((cells) => delimiter === '\t' || cells.some(isAllJapanese)).length;
    return { delimiter, score: 2 * cut.length >= rows.length ? score : 0 };
  });
  return (maxBy(trials, 'score') ?? trials[0]).delimiter;
}

/** @param {string} text @param {string} delimiter */
function parseRows(text, delimiter) {
  const options = { delimiter, newline: /** @type {const} */ ('\n') };
  const { data, errors } = Papa.parse(text, options);
  if (!errors.length) return /** @type {string[][]} */ (data);
  // An open quote would swallow the rows after it. Between tabs, a quote is often only a quote.
  if (delimiter === '\t') {
    return /** @type {string[][]} */ (Papa.parse(text, { ...options, fastMode: true }).data);
  }
  const line = text.slice(0, errors[0].index).split('\n').length;
  throw new ListError(
    `Line ${line} has a quotation mark that does not close its cell. Remove it, and import the list again.`,
  );
}

/**
 * @param {string} list A file's text, or a paste.
 * @returns {Table[]} One for each of Anki's note types, since each has its own columns.
 * @throws {ListError}
 */
export function readTables(list) {
  if (list.length > MAX_BYTES) throw tooLarge();
  checkLines(list);
  let text = list.replace(/^\uFEFF/, '').replace(/\r\n?/g, '\n');
  if (!text.trim().includes('\n') && text.split('\t', 3).length > 2) {
    text = text.trim().replace(SEMICOLON_ROW_END, '$1\n');
  }
  // An export has no fence around it, but one of its notes may have.
  if (!text.startsWith('#separator:')) text = text.replace(MARKDOWN_FENCE, '');
  /** @type {Record<string, string>} */
  const settings = {};
  let passed = '';
  for (let line; (line = text.match(SETTING_LINE)); text = text.slice(line[0].length)) {
    settings[line[1]?.toLowerCase() ?? 'separator'] = line[2];
    passed += line[0].replace(/[^\n]/g, '');
  }

  // A named tab, comma or semicolon is not trusted: a spreadsheet keeps the line and changes them.
  const named = NAMED_SEPARATORS.get(settings.separator?.trim().toLowerCase());
  const delimiter = named ?? findSeparator(text, SEPARATORS);
  const rows = parseRows(passed + text, delimiter).filter(isFilled);
  checkLength(rows);
  checkCells(rows);
  const noteType = parseInt(settings['notetype column'], 10) - 1;
  /** @type {Map<string, string[][]>} */
  const byType = new Map();
  for (const cells of rows) {
    const name = cells[noteType] ?? '';
    if (!byType.has(name)) byType.set(name, []);
    byType.get(name)?.push(cells);
  }
  return [...byType].map(([name, ofType]) => ({
    name,
    rows: ofType,
    isHtml: !/^\s*false/i.test(settings.html ?? ''),
    names: settings.columns?.replace(/"/g, '').split(delimiter) ?? null,
    ankiColumns: Object.keys(settings)
      .filter((name) => name.endsWith(' column'))
      .map((name) => parseInt(settings[name], 10) - 1),
  }));
}
