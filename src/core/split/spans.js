// Every stretch of a passage that the index says may be a word.
/** @import { ConjugationRule } from '../search/conjugations.js' */
/** @import { Passage } from './passage.js' */
/** @import { Ending } from './traits.js' */
import { chainsOf, isInEndings, needsStem } from '../search/deinflect.js';
import { WORD_START, wordListKey } from '../search/indexKeys.js';
import { ranksOfWord, startsWord } from '../search/wordList.js';
import { nameKeysAt } from './names.js';
import { SCRIPT } from './passage.js';
import { endingOf } from './traits.js';

const LONGEST_WORD = 11;
const LONGEST_LOANWORD = 18;
const LONGEST_STEM = 6;
const LONGEST_ENDING = 18;

/**
 * One way in which the text from a stem up to `end` is a conjugation.
 * @typedef {object} Inflection
 * @property {number} start
 * @property {number} end
 * @property {string} wordClass
 * @property {ConjugationRule[]} chain
 * @property {Ending} ending
 * @property {boolean} isAfterNoun Whether the stem is a whole word: 勉強, 静か.
 *
 * What may stand after a stem: each dictionary ending, with the conjugations that the text has of it.
 * @typedef {Map<string, Inflection[]>} Endings
 *
 * A word as it stands, or a stem and the conjugations that follow it.
 * @typedef {object} Span
 * @property {number} start
 * @property {number} end Of the word, or of the stem.
 * @property {string} term As the dictionary has it.
 * @property {number[]} freqRanks Of the entries that have the term.
 * @property {Inflection[] | null} inflections
 */

/** Stands for all up to a character that no ending has, since the rules cannot see past it. */
const STEM = '*';

/** です after a noun, か, and the を of 勉強をする have entries of their own. @param {ConjugationRule} rule */
const isOwnWord = ({ name, base, to }) => base === 'n' || name === 'question' || to === 'をする';

/** Each conjugation that a tail may end in, with how many of its characters follow the stem. @param {string} tail */
export function undo(tail) {
  return chainsOf(tail)
    .filter(({ chain }) => !chain.some(isOwnWord))
    .map(({ word, wordClass, chain }) => {
      let stem = word.length - chain[0].from.length;
      while (stem && !tail.startsWith(word.slice(0, stem))) stem--;
      const form = { wordClass, chain, ending: endingOf(chain), isAfterNoun: !chain[0].from };
      return { length: tail.length - stem, dictionaryEnd: word.slice(stem), form };
    });
}

/**
 * Undoes the conjugations once for each place where a word may end, whatever its start.
 * @param {Passage} passage
 * @param {typeof undo} [undoTail] For the build, which meets each tail many times.
 * @returns {Endings[]} By where the stem ends.
 */
export function findEndings({ folded, scripts }, undoTail = undo) {
  /** @type {Endings[]} */
  const endings = Array.from({ length: folded.length + 1 }, () => new Map());
  let tail = '';
  for (let end = 1; end <= folded.length; end++) {
    const character = folded[end - 1];
    tail = isInEndings(character) ? (tail + character).slice(-LONGEST_ENDING) : STEM;
    const script = scripts[end - 1];
    if (script !== SCRIPT.hiragana && script !== SCRIPT.kanji) continue;
    // A stem such as 見 has no kana of its own, and is not looked for inside a compound.
    if (script === SCRIPT.kanji && scripts[end] === SCRIPT.kanji) continue;
    for (const { length, dictionaryEnd, form } of undoTail(tail)) {
      const start = end - length;
      const here = endings[start];
      const { wordClass, chain, ending, isAfterNoun } = form;
      const inflection = { start, end, wordClass, chain, ending, isAfterNoun };
      if (!here.get(dictionaryEnd)?.push(inflection)) here.set(dictionaryEnd, [inflection]);
    }
  }
  return endings;
}

/** @param {Passage} passage @param {number} at */
const mayStartWord = ({ folded, scripts }, at) =>
  scripts[at] !== SCRIPT.other && !'ゃゅょぁぃぅぇぉー々'.includes(folded[at]);

const MOST_ENTRIES = 7;
const LAST_RANK_OF_TWO_ALONE = 32_000;

/** The last rank that so few kana may stand for, by script and by their number. */
const LAST_RANK = {
  [SCRIPT.hiragana]: [0, 4000, 10_000, 30_000],
  [SCRIPT.katakana]: [0, 0, 60_000],
};

/**
 * こう has dozens of entries, and reading those that could never win would be most of the work.
 * @param {number[]} freqRanks @param {string} script @param {number} length
 */
function likeliest(freqRanks, script, length) {
  const last = LAST_RANK[script]?.[length] ?? Infinity;
  const kept = freqRanks.filter((freqRank) => freqRank <= last);
  // Slang and pieces of grammar have no counts, and so late ranks: あかん, べき.
  if (!kept.length && length > 1) {
    const lastAlone = length > 2 ? Infinity : LAST_RANK_OF_TWO_ALONE;
    return freqRanks.filter((freqRank) => freqRank <= lastAlone).slice(0, 2);
  }
  return kept.length <= MOST_ENTRIES ? kept : kept.sort((a, b) => a - b).slice(0, MOST_ENTRIES);
}

/**
 * The keys of the lists of words and names that may be asked for.
 * @param {Passage} passage
 * @param {Endings[]} endings
 */
export function keysFor(passage, endings) {
  const { folded } = passage;
  /** @type {Set<string>} */
  const keys = new Set();
  for (let start = 0; start < folded.length; start++) {
    if (!mayStartWord(passage, start)) continue;
    nameKeysAt(passage.written, start).forEach((key) => keys.add(key));
    for (let length = 0; length <= WORD_START; length++) {
      const stem = folded.slice(start, start + length);
      keys.add(wordListKey(stem));
      // After so short a stem, the ending helps to choose the list.
      if (length < WORD_START) {
        endings[start + length]?.forEach((_, ending) => keys.add(wordListKey(stem + ending)));
      }
    }
  }
  return [...keys];
}

/** した is all ending, and is する. @param {Inflection} inflection */
const isAllEnding = ({ chain }) => !needsStem(chain[0]);

/**
 * @param {Passage} passage
 * @param {Endings[]} endings
 * @param {Map<string, string>} lists
 * @param {(freqRank: number) => boolean} isWanted Whether an entry counts however late its rank is.
 * @param {typeof ranksOfWord} [ranksOf] For the build, which meets each short term many times.
 * @returns {Span[]} By their start.
 */
export function findSpans(passage, endings, lists, isWanted, ranksOf = ranksOfWord) {
  const { folded, scripts } = passage;
  /** @type {Span[]} */
  const spans = [];
  /** @param {number} start @param {number} end @param {string} term @param {Inflection[] | null} inflections */
  function add(start, end, term, inflections) {
    const all = ranksOf(lists, term);
    if (!all.length) return;
    const likely = likeliest(all, scripts[start], term.length);
    const freqRanks = all.filter((rank) => likely.includes(rank) || isWanted(rank));
    if (freqRanks.length) spans.push({ start, end, term, freqRanks, inflections });
  }

  for (let start = 0; start < folded.length; start++) {
    if (!mayStartWord(passage, start)) continue;
    endings[start].forEach((inflections, ending) => {
      if (inflections.some(isAllEnding)) add(start, start, ending, inflections.filter(isAllEnding));
    });
    const longest = scripts[start] === SCRIPT.katakana ? LONGEST_LOANWORD : LONGEST_WORD;
    let stem = '';
    for (let end = start + 1; end <= Math.min(start + longest, folded.length); end++) {
      if (folded[end - 1] === '・') continue;
      if (scripts[end - 1] === SCRIPT.other) break;
      stem += folded[end - 1];
      if (stem.length >= WORD_START && !startsWord(lists, stem)) break;
      add(start, end, stem, null);
      if (end - start > LONGEST_STEM) continue;
      endings[end].forEach((inflections, ending) => add(start, end, stem + ending, inflections));
    }
  }
  return spans;
}
