// Every stretch of a passage that the index says may be a word.
/** @import { ConjugationRule } from '../search/conjugations.js' */
/** @import { Passage } from './passage.js' */
/** @import { Match } from './matches.js' */
import { chainsOf, isInEndings, needsStem } from '../search/deinflect.js';
import { hashOf } from '../search/indexKeys.js';
import { rankOf } from '../search/postings.js';
import {
  fingerprintOf,
  fingerprintsIn,
  KEY_LENGTH,
  keyOfHash,
  postingsOfWord,
} from '../search/wordList.js';
import { endingCost } from './grammar.js';
import { SCRIPT } from './passage.js';

const LONGEST_WORD = 11;
const LONGEST_LOANWORD = 18;
const LONGEST_STEM = 6;
const LONGEST_ENDING = 18;

/**
 * One way in which the text up to `end` is a conjugation.
 * @typedef {{ end: number, wordClass: string, chain: ConjugationRule[], cost: number }} Inflection
 *
 * What may stand after a stem: each dictionary ending, with the conjugations that the text has of it.
 * @typedef {{ ending: string, inflections: Inflection[] }[]} Endings
 *
 * What the index has for a term in one script. All the places where it stands share one.
 * @typedef {object} Lookup
 * @property {string} term As the dictionary would have it.
 * @property {number[]} postings
 * @property {Match[] | null} matches Null until its entries have been read.
 *
 * A word as it stands, or a stem and the conjugations that follow it.
 * @typedef {{ start: number, end: number, lookup: Lookup, inflections: Inflection[] | null }} Span
 */

/** Stands for all up to a character that no ending has, since the rules cannot see past it. */
const STEM = '*';
const MOST_TAILS = 2000;

/** A text has the same few tails again and again. @type {Map<string, ReturnType<typeof undo>>} */
const UNDONE = new Map();

/** Each conjugation that a tail may end in, with how many of its characters follow the stem. @param {string} tail */
function undo(tail) {
  return chainsOf(tail)
    .map(({ word, wordClass, chain }) => {
      let stem = word.length - chain[0].from.length;
      while (stem && !tail.startsWith(word.slice(0, stem))) stem--;
      const cost = endingCost(chain);
      return { length: tail.length - stem, ending: word.slice(stem), wordClass, chain, cost };
    })
    .filter(({ cost }) => cost !== Infinity);
}

/** @type {Endings} */
const NO_ENDINGS = [];

/** @param {Endings[]} endings @param {number} stemEnd @param {string} ending @param {Inflection} inflection */
function addInflection(endings, stemEnd, ending, inflection) {
  const here = endings[stemEnd];
  let at = 0;
  while (at < here.length && here[at].ending !== ending) at++;
  if (at < here.length) here[at].inflections.push(inflection);
  else endings[stemEnd] = here.concat({ ending, inflections: [inflection] });
}

/**
 * Undoes the conjugations once for each place where a word may end, whatever its start.
 * @param {Passage} passage
 * @returns {Endings[]} By where the stem ends.
 */
export function findEndings({ folded, scripts }) {
  if (UNDONE.size > MOST_TAILS) UNDONE.clear();
  /** @type {Endings[]} */
  const endings = new Array(folded.length + 1).fill(NO_ENDINGS);
  let tail = '';
  for (let end = 1; end <= folded.length; end++) {
    const character = folded[end - 1];
    tail = isInEndings(character) ? (tail + character).slice(-LONGEST_ENDING) : STEM;
    const script = scripts[end - 1];
    if (script !== SCRIPT.hiragana && script !== SCRIPT.kanji) continue;
    // A stem such as 見 has no kana of its own, and is not looked for inside a compound.
    if (script === SCRIPT.kanji && scripts[end] === SCRIPT.kanji) continue;
    let undone = UNDONE.get(tail);
    if (!undone) UNDONE.set(tail, (undone = undo(tail)));
    for (let at = 0; at < undone.length; at++) {
      const { length, ending, wordClass, chain, cost } = undone[at];
      addInflection(endings, end - length, ending, { end, wordClass, chain, cost });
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

const EMPTY_HASH = hashOf('');

/** The list of a word whose stem is too short to choose it. @param {number} hash @param {number} length Both of the stem. @param {string} ending */
const keyWithEnding = (hash, length, ending) =>
  keyOfHash(hashOf(ending.slice(0, KEY_LENGTH - length), hash));

/**
 * The word lists that `findSpans` will ask for.
 * @param {Passage} passage
 * @param {Endings[]} endings
 */
export function keysFor(passage, endings) {
  const { folded } = passage;
  /** @type {Set<string>} */
  const keys = new Set();
  for (let start = 0; start < folded.length; start++) {
    if (!mayStartWord(passage, start)) continue;
    let hash = EMPTY_HASH;
    for (let length = 0; length < KEY_LENGTH && start + length <= folded.length; length++) {
      const here = endings[start + length];
      for (let at = 0; at < here.length; at++)
        keys.add(keyWithEnding(hash, length, here[at].ending));
      hash = hashOf(folded.charAt(start + length), hash);
      keys.add(keyOfHash(hash));
    }
  }
  return [...keys];
}

/** @param {Inflection} inflection */
const isAllEnding = ({ chain }) => !needsStem(chain[0]);

/**
 * @param {Passage} passage
 * @param {Endings[]} endings
 * @param {Map<string, string>} lists
 * @param {Map<string, Lookup>} lookups Those of earlier passages, to which this one's are added.
 * @returns {Span[]} By their start.
 */
export function findSpans(passage, endings, lists, lookups = new Map()) {
  const { folded, scripts } = passage;
  const characters = folded.split('');
  /** @type {Span[]} */
  const spans = [];
  /** @param {number} start @param {number} end @param {string} ending @param {Inflection[] | null} inflections @param {string} list @param {number} hash */
  function add(start, end, ending, inflections, list, hash) {
    const word = folded.slice(start, end) + ending;
    const key = scripts[start] + word;
    let lookup = lookups.get(key);
    if (!lookup) {
      const postings = likeliest(postingsOfWord(list, hash), scripts[start], word.length);
      lookups.set(key, (lookup = { term: word.replaceAll('・', ''), postings, matches: null }));
    }
    if (lookup.postings.length) spans.push({ start, end, lookup, inflections });
  }

  /** Its ending chooses the list. @param {number} start @param {number} end @param {number} hash @param {Endings[number]} after */
  function addShortStem(start, end, hash, { ending, inflections }) {
    if (start === end && !inflections.some(isAllEnding)) return;
    const list = lists.get(keyWithEnding(hash, end - start, ending));
    const whole = hashOf(ending, hash);
    if (!list?.includes(fingerprintOf(whole))) return;
    add(
      start,
      end,
      ending,
      start < end ? inflections : inflections.filter(isAllEnding),
      list,
      whole,
    );
  }

  /** @param {number} start */
  function addFrom(start) {
    let hash = EMPTY_HASH;
    let list = '';
    let listed = '';
    const longest = scripts[start] === SCRIPT.katakana ? LONGEST_LOANWORD : LONGEST_WORD;
    const last = Math.min(start + longest, folded.length);
    for (let end = start; end <= last; end++) {
      const length = end - start;
      if (length) {
        if (characters[end - 1] === '・') continue;
        if (scripts[end - 1] === SCRIPT.other) break;
        hash = hashOf(characters[end - 1], hash);
        if (length <= KEY_LENGTH) {
          list = lists.get(keyOfHash(hash)) ?? '';
          listed = fingerprintsIn(list);
        }
        if (!listed && length >= KEY_LENGTH) break;
        if (listed.includes(fingerprintOf(hash))) add(start, end, '', null, list, hash);
      }
      if (length > LONGEST_STEM) continue;
      const here = endings[end];
      for (let at = 0; at < here.length; at++) {
        const { ending, inflections } = here[at];
        if (length < KEY_LENGTH) {
          addShortStem(start, end, hash, here[at]);
          continue;
        }
        const whole = hashOf(ending, hash);
        if (listed.includes(fingerprintOf(whole)))
          add(start, end, ending, inflections, list, whole);
      }
    }
  }

  for (let start = 0; start < folded.length; start++) {
    if (mayStartWord(passage, start)) addFrom(start);
  }
  return spans;
}
