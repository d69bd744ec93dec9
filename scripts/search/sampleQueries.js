/** @import { Entry } from '../../src/core/dictionary/entry.js' */
/** @import { ConjugationRule } from '../../src/core/search/conjugations.js' */
import { romanize } from '../../src/core/text/romanize.js';
import { conjugationRules, NAI_STEM } from '../../src/core/search/conjugations.js';
import { queryState } from '../../src/core/search/query.js';
import { seededRandom } from '../chance/seededRandom.js';

/** @typedef {{ kind: string, japanese: boolean, text: string }} SampleQuery */

/** Draws a whole number below the limit. @typedef {(limit: number) => number} Draw */

const RULES = Map.groupBy(conjugationRules(), ({ base }) => base);
const LONGEST_CHAIN = 4;

/** @template T @param {T[]} items @param {Draw} draw */
const oneOf = (items, draw) => items[draw(items.length)];

/** What has been typed part of the way. @param {string} text @param {Draw} draw */
const startOf = (text, draw) => [...text].slice(0, 1 + draw([...text].length)).join('');

/** @param {string} text @param {Draw} draw */
const pieceOf = (text, draw) => startOf([...text].slice(draw([...text].length)).join(''), draw);

/** @param {Entry} entry @param {Draw} draw */
const glossOf = ({ senses }, draw) => oneOf(oneOf(senses, draw).glosses, draw);

/**
 * A random conjugation of a verb or an adjective. Other words give nothing.
 * @param {string} word
 * @param {Entry} entry
 * @param {Draw} draw
 */
function conjugate(word, entry, draw) {
  let wordClass = entry.senses[0].pos.find((code) => code !== 'n' && RULES.has(code));
  if (!wordClass) return '';
  let form = word;
  for (let steps = 1 + draw(LONGEST_CHAIN); steps > 0 || wordClass === NAI_STEM; steps--) {
    /** @type {ConjugationRule[] | undefined} */
    const fitting = RULES.get(String(wordClass))?.filter(({ from }) => form.endsWith(from));
    if (!fitting?.length) break;
    /** @type {ConjugationRule} */
    const { from, to, becomes } = oneOf(fitting, draw);
    form = form.slice(0, form.length - from.length) + to;
    wordClass = becomes;
  }
  return form;
}

/** @type {[kind: string, japanese: boolean, type: (entry: Entry, draw: Draw) => string][]} */
const KINDS = [
  ['English', false, glossOf],
  ['English word', false, (entry, draw) => oneOf(glossOf(entry, draw).split(' '), draw)],
  ['English, half typed', false, (entry, draw) => startOf(glossOf(entry, draw), draw)],
  ['romaji', false, (entry) => romanize(entry.reading, entry)],
  ['romaji, half typed', false, (entry, draw) => startOf(romanize(entry.reading, entry), draw)],
  ['romaji, conjugated', false, (entry, draw) => romanize(conjugate(entry.reading, entry, draw))],
  ['kana', true, ({ reading }) => reading],
  ['kanji', true, ({ spellings }) => spellings[0]?.text ?? ''],
  ['Japanese, in part', true, ({ headword }, draw) => pieceOf(headword, draw)],
  ['Japanese, conjugated', true, (entry, draw) => conjugate(entry.headword, entry, draw)],
];

/**
 * Queries of each kind in turn, made from random entries: half common ones, half any.
 * @param {Entry[]} entries
 * @param {{ count: number, seed: number }} options
 * @returns {SampleQuery[]}
 */
export function sampleQueries(entries, { count, seed }) {
  const pools = [entries.filter(({ common }) => common), entries];
  const random = seededRandom(seed);
  /** @type {Draw} */
  const draw = (limit) => Math.floor(random() * limit);

  return Array.from({ length: count }, (_, index) => {
    const [kind, japanese, type] = KINDS[index % KINDS.length];
    const pool = oneOf(pools, draw);
    let text = '';
    while (queryState(text) !== 'ready') text = type(oneOf(pool, draw), draw);
    return { kind, japanese, text };
  });
}
