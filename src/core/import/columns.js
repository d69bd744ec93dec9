import maxBy from 'lodash/maxBy.js';
import meanBy from 'lodash/meanBy.js';
import partition from 'lodash/partition.js';
import range from 'lodash/range.js';
import { fold } from '../search/fold.js';
import { readRomaji } from '../search/romaji.js';
import { hasJapanese } from '../text/japanese.js';
import { hasKanji } from '../text/markup.js';
import { cellText, onOneLine, partFurigana } from './cells.js';

/** What a column can be taken for, as the preview names it. */
export const ROLES = {
  word: 'Word',
  reading: 'Reading',
  meaning: 'Meaning',
  sentence: 'Example',
  translation: 'Translation',
  note: 'Note',
  romaji: 'Romaji',
  none: 'Leave out',
};

/**
 * @typedef {keyof typeof ROLES | 'item'} Role
 *
 * @typedef {object} Column
 * @property {number} index
 * @property {string} heading
 * @property {string} sample
 * @property {boolean} isJapanese
 * @property {Role} role
 */

/** The column of an exported deck that says exactly which card a row was. */
export const ITEM_COLUMN = 'Kotoba item';

/** The first that fits counts, so "Word reading" is a reading. @type {[Role, RegExp][]} */
const HEADINGS = [
  ['item', new RegExp(`^${ITEM_COLUMN}$`, 'i')],
  ['none', /audio|sound|image|picture|\b(tags?|gu?id|id|type|class)\b|^品詞/],
  ['sentence', /sentence|example|^例文/],
  ['romaji', /romaji|^ろーま字$/],
  [
    'reading',
    /reading|kana|pronunciation|yomi|^(読み方?|よみ(かた)?|ふりがな|ひらがな|かな|仮名)$/,
  ],
  ['meaning', /meaning|english|definition|translation|gloss|^(back|意味|英語|英?訳)$/],
  ['note', /\b(notes?|comments?|memo|mnemonic)\b|^(めも|備考)$/],
  [
    'word',
    /expression|word|kanji|vocab|japanese|^(front|term|単語|語彙|漢字|表記|言葉|日本語|見出し語?)$/,
  ],
];

/** Any past these are not looked at. */
export const MOST_COLUMNS = 100;
const LONGEST_HEADING = 30;
const ROWS_ABOVE_HEADER = 10;
const ROWS_SAMPLED = 300;
const LONGEST_WORDS = 12;
const LONGEST_SAMPLE = 80;

/** @param {string} heading */
function roleOf(heading) {
  const name = fold(heading.slice(0, LONGEST_HEADING + 1)).replace(/_/g, ' ');
  return name.length > LONGEST_HEADING ? undefined : HEADINGS.find(([, is]) => is.test(name))?.[0];
}

/**
 * "仮名, かな, Japanese kana" is a word and not a header, so with Japanese in it a row must name two
 * roles in Japanese, or three in English.
 * @param {string[]} cells
 */
function isHeader(cells) {
  const [japanese, english] = partition(cells.slice(0, MOST_COLUMNS), hasJapanese).map(
    (names) => new Set(names.map(roleOf).filter(Boolean)).size,
  );
  return japanese >= 2 || english >= (cells.some(hasJapanese) ? 3 : 2);
}

/**
 * How many rows stand above the words: a header with its title, or any without Japanese.
 * @param {string[][]} rows
 */
export function findTop(rows) {
  const header = rows.slice(0, ROWS_ABOVE_HEADER).findIndex(isHeader);
  const first = rows.findIndex((cells) => cells.some(hasJapanese));
  // Only a title stands above a header. Further down, one like it starts a second list.
  const isTitle = (/** @type {string[]} */ cells) =>
    !cells.some(hasJapanese) || cells.filter((cell) => cell.trim()).length === 1;
  if (header >= 0 && rows.slice(0, header).every(isTitle)) {
    return { top: header + 1, header: rows[header] };
  }
  // ATM and CD are words, and a header in capitals has nothing else beside it.
  const acronym = rows.findIndex(
    ([word, ...others]) => /^[A-Z]{2,5}$/.test(word) && others.some((cell) => /[a-z]/.test(cell)),
  );
  const top = acronym >= 0 && acronym < first ? acronym : Math.max(first, 0);
  return { top, header: rows[top - 1] ?? null };
}

/** What a column's cells look like, each trait as a share of the filled ones. @param {string[]} cells */
export function profile(cells) {
  // A verb group's Ⅱ would otherwise become letters, and pass for a meaning.
  const filled = cells
    .filter(Boolean)
    .map((cell) => cell.replace(/\p{Nl}/gu, '').normalize('NFKC'));
  /** @param {(cell: string) => unknown} test */
  const share = (test) => (filled.length ? filled.filter(test).length / filled.length : 0);
  /** @param {string} cell */
  const firstLine = (cell) => partFurigana(cell.split('\n')[0]).writing.replace(/\([^()]*\)/g, '');
  return {
    filled: filled.length / cells.length,
    varied: filled.length && new Set(filled).size / filled.length,
    japanese: share((cell) => hasJapanese(firstLine(cell))),
    kanji: share(hasKanji),
    readable: share((cell) => !hasKanji(partFurigana(cell).reading ?? firstLine(cell))),
    english: share((cell) => /[^\P{L}\p{sc=Han}ぁ-ヿ]{2}/u.test(cell)),
    isCode: share((cell) => /[\d_]|[a-z][A-Z]/.test(cell)) > 0.6,
    isRomaji:
      share((cell) => cell.length < 30 && readRomaji(fold(firstLine(cell))).whole.length) > 0.9,
    isSentence: share((cell) => /(?:[。?!]|\w \S+\.)$/.test(firstLine(cell))) > 0.5,
    isLong: meanBy(filled, (cell) => firstLine(cell).length) > LONGEST_WORDS,
  };
}

/**
 * Headings are believed where the cells bear them out: the "Front" of a card may be its English.
 * Any other role goes to the column that looks most like it.
 * @param {import('./table.js').Table} table
 * @returns {{ top: number, header: string[] | null, columns: Column[] }} `top` is the first word's row.
 */
export function findColumns({ rows, names, isHtml, ankiColumns }) {
  const { top, header } = names ? { top: 0, header: names } : findTop(rows);
  const step = Math.ceil((rows.length - top) / ROWS_SAMPLED) || 1;
  const sample = range(top, rows.length, step).map((row) => rows[row]);
  const all = range(Math.min(maxBy(sample, 'length')?.length ?? 0, MOST_COLUMNS))
    .filter((index) => !ankiColumns.includes(index))
    .map((index) => {
      const cells = sample.map((row) => cellText(row[index] ?? '', isHtml));
      const heading = header?.[index]?.trim() ?? '';
      return { index, heading, cells, role: roleOf(heading), ...profile(cells) };
    });
  let free = all;

  /** @type {Partial<Record<Role, number>>} */
  const columns = {};
  /** @typedef {(typeof all)[number]} Seen */
  /** @param {Role} role @param {(column: Seen) => unknown} fits @param {(column: Seen) => number} [score] */
  function give(role, fits, score = () => 0) {
    const column = role in columns ? undefined : maxBy(free.filter(fits), score);
    if (!column) return;
    columns[role] = column.index;
    free = free.filter((other) => other !== column);
  }
  /** @param {Seen} column */
  const isJapanese = ({ japanese }) => japanese >= 0.5;
  // Rounded, so that among columns that are much alike the first one wins.
  /** @param {Seen} column */
  const fullness = ({ filled, varied }) => Math.round(2 * filled * varied);

  give('item', ({ role }) => role === 'item');
  give('note', ({ role }) => role === 'note');
  const isExport = 'item' in columns;
  /** @param {Seen} column */
  const isAside = ({ role }) => role === 'none' || role === 'sentence';
  give('word', (column) => column.role === 'word' && (isExport || isJapanese(column)), fullness);
  give(
    'reading',
    (column) => column.role === 'reading' && (isExport || column.readable * column.japanese > 0.5),
  );
  give(
    'word',
    (column) => isJapanese(column) && !(isAside(column) && 'reading' in columns),
    ({ isLong, isSentence, english, varied, kanji, filled }) =>
      8 * Number(varied > 0.3) +
      4 * Number(!isLong && !isSentence && english < 0.5) +
      2 * Number(kanji > 0.2 && filled > 0.3) +
      Number(filled > 0.9 && varied > 0.7),
  );
  give(
    'reading',
    (column) =>
      !isAside(column) &&
      isJapanese(column) &&
      column.readable > 0.7 &&
      column.english < 0.5 &&
      column.varied > 0.5,
    ({ isLong, isSentence }) => Number(!isLong && !isSentence),
  );
  // Anki's notes may be about anything, and then their first field is the front.
  if (names && !('reading' in columns)) give('word', () => true);
  give('romaji', ({ role }) => role === 'romaji');
  // The Back of an exported card repeats its other columns.
  give(
    'meaning',
    ({ role }) => role === 'meaning',
    ({ heading }) => Number(heading !== 'Back'),
  );
  give(
    'meaning',
    (column) => !isAside(column) && column.filled && (column.english > 0.5 || !column.isCode),
    (column) =>
      8 * Number(column.english > 0.5 && !column.isCode) +
      4 * Number(!column.isRomaji) +
      fullness(column) -
      Number(column.isSentence) / 2,
  );
  give('romaji', ({ isRomaji, english }) => isRomaji && english > 0.5);
  give(
    'sentence',
    (column) =>
      isJapanese(column) && (column.role === 'sentence' || (!column.role && column.isSentence)),
    ({ kanji }) => Math.round(kanji),
  );
  give(
    'translation',
    (column) =>
      'sentence' in columns &&
      !isJapanese(column) &&
      column.english > 0.5 &&
      (column.role === 'sentence' || column.role === 'meaning' || column.isSentence) &&
      column.heading !== 'Back',
  );

  const roles = new Map(Object.entries(columns).map(([role, index]) => [index, role]));
  const filled = all.filter((column) => column.filled || roles.has(column.index));
  return {
    top,
    header,
    columns: filled.map((column) => ({
      index: column.index,
      heading: column.heading,
      sample: onOneLine(column.cells.find(Boolean)?.slice(0, LONGEST_SAMPLE) ?? ''),
      isJapanese: isJapanese(column),
      role: /** @type {Role} */ (
        roles.get(column.index) ?? (column.role === 'note' ? 'note' : 'none')
      ),
    })),
  };
}

/** @param {Column} column */
export const nameOfColumn = ({ heading, index }) => heading || `Column ${index + 1}`;
