// Every stretch of a passage that the index says may be a word.
/** @import { Rule } from '../search/conjugations.js' */
/** @import { Passage } from './passage.js' */
import { chainsOf, needsStem } from '../search/deinflect.js';
import { hashOf } from '../search/indexKeys.js';
import { rankOf } from '../search/postings.js';
import { KEY_LENGTH, postingsOfWord, wordKey } from '../search/wordList.js';
import { endingCost } from './grammar.js';
import { SCRIPT } from './passage.js';

const LONGEST_WORD = 11;
const LONGEST_LOANWORD = 18;
const LONGEST_STEM = 6;
const LONGEST_ENDING = 18;

/**
 * One way in which the text up to `end` is a conjugation.
 * @typedef {{ end: number, wordClass: string, chain: Rule[], cost: number }} Inflection
 *
 * What may stand after a stem: each dictionary ending, with the conjugations that the text has of it.
 * @typedef {{ ending: string, inflections: Inflection[] }[]} Endings
 *
 * @typedef {object} Span
 * @property {number} start
 * @property {number} end
 * @property {string} term As the dictionary would have it.
 * @property {Inflection | null} inflection
 * @property {number[]} postings
 */

/**
 * Undoes the conjugations once for each place where a word may end, whatever its start.
 * @param {Passage} passage
 * @returns {(Endings | undefined)[]} By where the stem ends.
 */
export function findEndings({ folded, scripts }) {
  /** @type {(Endings | undefined)[]} */
  const endings = new Array(folded.length + 1);
  for (let end = 1; end <= folded.length; end++) {
    const script = scripts[end - 1];
    if (script !== SCRIPT.hiragana && script !== SCRIPT.kanji) continue;
    // A stem such as 見 has no kana of its own, and is not looked for inside a compound.
    if (script === SCRIPT.kanji && scripts[end] === SCRIPT.kanji) continue;
    const start = Math.max(0, end - LONGEST_ENDING);
    const text = folded.slice(start, end);
    for (const { word, wordClass, chain } of chainsOf(text)) {
      const cost = endingCost(chain);
      if (cost === Infinity) continue;
      let stem = word.length - chain[0].from.length;
      while (stem && !text.startsWith(word.slice(0, stem))) stem--;
      const known = (endings[start + stem] ??= []);
      const ending = word.slice(stem);
      const inflection = { end, wordClass, chain, cost };
      const same = known.find((other) => other.ending === ending);
      if (same) same.inflections.push(inflection);
      else known.push({ ending, inflections: [inflection] });
    }
  }
  return endings;
}

/** @param {Passage} passage @param {number} at */
const mayStartWord = ({ folded, scripts }, at) =>
  scripts[at] !== SCRIPT.other && !'ゃゅょぁぃぅぇぉー々'.includes(folded[at]);

const MOST_ENTRIES = 5;

/** The last rank that so few kana may stand for, by script and by their number. */
const LAST_RANK = {
  [SCRIPT.hiragana]: [0, 4000, 10_000, 30_000],
  [SCRIPT.katakana]: [0, 0, 60_000],
};

/**
 * こう has dozens of entries, and reading those that could never win would be most of the work.
 * @param {number[]} postings @param {string} script @param {number} length
 */
function likeliest(postings, script, length) {
  const last = LAST_RANK[script]?.[length];
  const kept =
    last === undefined ? postings : postings.filter((posting) => rankOf(posting) <= last);
  if (kept.length <= MOST_ENTRIES) return kept;
  return kept.sort((a, b) => rankOf(a) - rankOf(b)).slice(0, MOST_ENTRIES);
}

/**
 * The word lists that `findSpans` will ask for.
 * @param {Passage} passage
 * @param {(Endings | undefined)[]} endings
 */
export function keysFor(passage, endings) {
  const { folded } = passage;
  const starts = new Set();
  for (let start = 0; start < folded.length; start++) {
    if (!mayStartWord(passage, start)) continue;
    for (let length = 0; length <= KEY_LENGTH; length++) {
      const stem = folded.slice(start, start + length);
      if (stem) starts.add(stem);
      if (length === KEY_LENGTH) break;
      for (const { ending } of endings[start + length] ?? []) starts.add(stem + ending);
    }
  }
  return Array.from(starts, wordKey);
}

/**
 * @param {Passage} passage
 * @param {(Endings | undefined)[]} endings
 * @param {Map<string, string>} lists
 * @returns {Span[]} By their start.
 */
export function findSpans(passage, endings, lists) {
  const { folded, scripts } = passage;
  /** @param {string} word */
  const listOf = (word) => lists.get(wordKey(word)) ?? '';
  /** @type {Span[]} */
  const spans = [];
  /** @param {number} start @param {number} end @param {string} ending @param {number[]} found @param {Inflection[] | null} inflections */
  function add(start, end, ending, found, inflections) {
    const postings = likeliest(found, scripts[start], end - start + ending.length);
    if (!postings.length) return;
    const term = folded.slice(start, end).replace(/・/g, '') + ending;
    if (!inflections) spans.push({ start, end, term, inflection: null, postings });
    for (const inflection of inflections ?? []) {
      if (end > start || !needsStem(inflection.chain[0])) {
        spans.push({ start, end: inflection.end, term, inflection, postings });
      }
    }
  }

  for (let start = 0; start < folded.length; start++) {
    if (!mayStartWord(passage, start)) continue;
    let hash = hashOf('');
    let list = '';
    const longest = scripts[start] === SCRIPT.katakana ? LONGEST_LOANWORD : LONGEST_WORD;
    const last = Math.min(start + longest, folded.length);
    for (let end = start; end <= last; end++) {
      const length = end - start;
      if (length) {
        if (folded[end - 1] === '・') continue;
        if (scripts[end - 1] === SCRIPT.other) break;
        hash = hashOf(folded[end - 1], hash);
        if (length <= KEY_LENGTH) list = listOf(folded.slice(start, end));
        const found = postingsOfWord(list, hash);
        if (found.length) add(start, end, '', found, null);
      }
      const here = length <= LONGEST_STEM && endings[end];
      if (!here) continue;
      for (const { ending, inflections } of here) {
        const own = length < KEY_LENGTH ? listOf(folded.slice(start, end) + ending) : list;
        const found = postingsOfWord(own, hashOf(ending, hash));
        if (found.length) add(start, end, ending, found, inflections);
      }
    }
  }
  return spans;
}
