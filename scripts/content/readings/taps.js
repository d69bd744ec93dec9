// Usage: node scripts/content/readings/taps.js [TEXT [--accept] [WORD=ENTRY ...]] [--db FILE]
// Shows what each tap in the practice texts opens, and records it. See content/readings/README.md.
/** @import { Pin } from '../../../src/core/dictionary/entry.js' */
import { parseArgs } from 'node:util';
import _ from 'lodash';
import { overlaps } from '../../../src/core/reading/ranges.js';
import { checkedSegments } from '../../../src/core/reading/wordHints.js';
import { ranksOfWord } from '../../../src/core/search/wordList.js';
import { wordListKey } from '../../../src/core/search/indexKeys.js';
import { toHiragana } from '../../../src/core/text/kana.js';
import { plainText } from '../../../src/core/text/markup.js';
import { ENTRY_ROWS } from '../../../src/data/content/dictionaryTables.js';
import { unpackIndexedEntry } from '../../../src/data/content/packedEntry.js';
import { DatabaseSync } from '../../sqlite/nodeDatabase.js';
import { CONTENT_DIR } from '../course/readCourse.js';
import { splitterOf } from '../split/splitterOf.js';
import { NO_ENTRY, readTaps, tapsFor, tapsIn, writeTaps } from './checkedTaps.js';
import { readReadings } from './readReadings.js';

const { values: flags, positionals } = parseArgs({
  allowPositionals: true,
  options: { accept: { type: 'boolean' }, db: { type: 'string', default: 'build/content.db' } },
});
const [named, ...given] = positionals;
const db = new DatabaseSync(flags.db, { readOnly: true });
const split = splitterOf(db);

/** @param {string} message @returns {never} */
function refuse(message) {
  console.error(message);
  process.exit(1);
}

/** @param {'id' | 'freq_rank'} column @param {number} value */
const entriesWith = (column, value) =>
  db
    .prepare(`${ENTRY_ROWS} WHERE ${column} = ?`)
    .all(value)
    .map((row) => unpackIndexedEntry(/** @type {any} */ (row)));

/** @param {ReturnType<typeof unpackIndexedEntry>} entry */
const describe = ({ headword, courseMeaning, senses }) =>
  `${headword} ${(courseMeaning ?? senses[0].glosses[0]).split(/;| \(/)[0]}`;

/** An entry by its number, or by a spelling that no other has. @param {string} label */
function idOf(label) {
  if (label === NO_ENTRY) return null;
  const word = toHiragana(label);
  const list = db.prepare('SELECT list FROM posting WHERE key = ?').get(wordListKey(word))?.list;
  const found = /^\d+$/.test(label)
    ? entriesWith('id', Number(label))
    : ranksOfWord(new Map([[wordListKey(word), String(list ?? '')]]), word).flatMap((rank) =>
        entriesWith('freq_rank', rank),
      );
  if (found.length === 1) return found[0].id;
  const choices = found.map((entry) => `\n${entry.id} ${entry.reading} ${describe(entry)}`);
  return refuse(`${found.length} entries are "${label}". Give a number.${choices.join('')}`);
}

const corrections = given.map((argument) => {
  const [, before = '', text, label] = /^(?:(.+)\+)?(.+)=(.+)$/.exec(argument) ?? [];
  if (!text) refuse(`"${argument}" is not WORD=ENTRY or BEFORE+WORD=ENTRY.`);
  return { argument, before, text, id: idOf(label), isUsed: false };
});

/** The checked taps of a paragraph, with the corrections in place of those that they touch. @param {string} markup @param {Pin[]} checked */
function pinsIn(markup, checked) {
  const whole = plainText(checkedSegments(markup));
  const pins = corrections.flatMap((correction) => {
    const { before, text, id } = correction;
    const found = [...whole.matchAll(new RegExp(_.escapeRegExp(before + text), 'g'))];
    correction.isUsed ||= found.length > 0;
    return found.map(({ index }) => ({ at: index + before.length, text, id }));
  });
  const rangeOf = (/** @type {Pin} */ { at, text }) => ({ start: at, end: at + text.length });
  return _.uniqWith([...pins, ...checked], (a, b) => overlaps(rangeOf(a), rangeOf(b)));
}

/** Each word says what it opens the first time, unless it is a particle that opens itself. @param {Pin[]} taps @param {Set<string>} seen */
const show = (taps, seen) =>
  taps
    .map(({ text, id }) => {
      const [entry] = id ? entriesWith('id', id) : [];
      const isPlain = entry?.pos.includes('prt') && entry.headword === text;
      if (isPlain || seen.has(`${text} ${id}`)) return text;
      seen.add(`${text} ${id}`);
      return `${text}<${entry ? describe(entry).replace(`${text} `, '') : NO_ENTRY}>`;
    })
    .join(' ');

const readings = readReadings(CONTENT_DIR).filter(({ id }) => !named || id === named);
if (!readings.length) refuse(`There is no text "${named}". An id is such as n5-white-cat.`);
if (flags.accept && !named) refuse('Name the text to accept.');

for (const { id, title, paragraphs } of readings) {
  const rows = readTaps(CONTENT_DIR, id);
  const markups = [title, ..._.map(paragraphs, 'markup')];
  if (!named && markups.every((markup) => tapsFor(markup, rows))) continue;
  const taps = markups.map((markup) =>
    tapsIn(markup, pinsIn(markup, tapsFor(markup, rows) ?? []), split),
  );
  const unused = corrections.find(({ isUsed }) => !isUsed);
  if (unused) refuse(`${id} has no place for ${unused.argument}.`);
  const seen = new Set();
  console.log([`# ${id}`, ...taps.map((row) => show(row, seen))].join('\n'));
  if (flags.accept) writeTaps(CONTENT_DIR, id, taps);
}
