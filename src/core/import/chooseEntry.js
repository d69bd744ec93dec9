import maxBy from 'lodash/maxBy.js';
import { isEverydayWord, studySenses } from '../dictionary/entry.js';
import { fold } from '../search/fold.js';
import { RANK_LIMIT } from '../search/postings.js';
import { stemsOf } from '../text/englishWords.js';
import { isKana } from './cells.js';
import { readingHints } from './notation.js';

/**
 * @import { Entry } from '../dictionary/entry.js'
 * @import { Guess } from './notation.js'
 * @import { ListRow } from './row.js'
 *
 * @typedef {ReturnType<typeof import('./notation.js').readNotation>} Notation
 */

const AFFIX_CLASSES = {
  prefix: ['pref', 'n-pref', 'adj-pn'],
  suffix: ['suf', 'n-suf', 'ctr', 'aux-v', 'aux-adj'],
};
const MOST = 0.5;

/** How much of the list's meaning is the entry's, from 0 to 1. @param {Entry} entry @param {Set<string>} wanted */
function shareOfMeaning(entry, wanted) {
  const glosses = [
    entry.courseMeaning,
    entry.listMeaning,
    ...entry.senses.flatMap((sense) => sense.glosses),
  ];
  const stems = new Set(glosses.flatMap((gloss) => stemsOf(gloss ?? '')));
  const shared = [...wanted].filter((stem) => stems.has(stem)).length;
  return shared && shared / wanted.size;
}

/** The same from 0 to 2: none, some or most. @param {Entry} entry @param {Set<string>} wanted */
function agreement(entry, wanted) {
  const share = shareOfMeaning(entry, wanted);
  return share && (share >= MOST ? 2 : 1);
}

/** @param {string} text */
const kanjiOf = (text) => text.replace(/[ぁ-ゖー]/g, '');

/** @param {Entry} entry @param {Guess} guess */
function fits(entry, { term, forms, readings, wordClass }) {
  const spellings = entry.spellings.map(({ text }) => fold(text));
  const own = [...spellings, ...entry.readings.map(({ text }) => fold(text))];
  /** @param {string} form */
  const has = (form) =>
    own.includes(form) || (term !== forms[0] && spellings.map(kanjiOf).includes(kanjiOf(form)));
  return (
    own.includes(term) &&
    forms.every(has) &&
    (!readings.length || readings.some((reading) => own.includes(reading))) &&
    (!wordClass || entry.senses.some(({ pos }) => pos.includes(wordClass)))
  );
}

/**
 * The entry that a row means. The first group of guesses that any entry fits decides, and among those
 * entries the evidence counts in the order below.
 * @param {ListRow} row @param {Notation} notation
 * @param {(term: string) => Entry[]} entriesOf Those that may have a term.
 */
export function chooseEntry(row, { guesses, affix }, entriesOf) {
  for (const group of guesses) {
    const fitting = group.flatMap((guess) =>
      entriesOf(guess.term).flatMap((entry) => (fits(entry, guess) ? { entry, guess } : [])),
    );
    if (fitting.length === 1) return fitting[0].entry;
    if (!fitting.length) continue;

    const wanted = new Set(stemsOf(row.meaning));
    const hints = readingHints(row);
    /** @param {(typeof fitting)[number]} candidate */
    function score({ entry, guess }) {
      const isHeadword = fold(entry.headword) === guess.term;
      const evidence = [
        [...entry.readings, ...entry.spellings].some(
          ({ text }) => hints.includes(fold(text)) && fold(text) !== guess.term,
        ),
        agreement(entry, wanted),
        affix &&
          entry.senses.some(({ pos }) => pos.some((code) => AFFIX_CLASSES[affix].includes(code))),
        isEverydayWord(entry),
        // "Horn" is a lesser sense of 角 (かく), and the main one of 角 (つの).
        agreement({ ...entry, listMeaning: null, senses: studySenses(entry).slice(0, 1) }, wanted),
        // パン is bread, and ぱん is not written so.
        isHeadword && (row.word.includes(entry.headword) ? 2 : 1),
        [...guess.readings, ...hints].includes(fold(entry.reading)),
      ];
      const rank = evidence.reduce(
        (/** @type {number} */ sum, piece) => 3 * sum + (piece === 2 ? 2 : Number(Boolean(piece))),
        0,
      );
      return rank - entry.freqRank / RANK_LIMIT;
    }
    return maxBy(fitting, score)?.entry;
  }
  return undefined;
}

/**
 * The kana of a row that has no kanji, if its entry so far is none or may mean something else.
 * @param {ListRow} row @param {Notation} notation @param {Entry | undefined} entry
 */
export function kanaInDoubt(row, { guesses }, entry) {
  const term = guesses[0]?.[0]?.term ?? '';
  if (!isKana(term)) return null;
  const wanted = new Set(stemsOf(row.meaning));
  return !entry || (wanted.size && shareOfMeaning(entry, wanted) < 1) ? term : null;
}

/**
 * Nearly any few kana are the reading of some rare word. So one is taken only where the row gives no
 * meaning, or most of that is its own; and over an entry that also has most, only with all of it.
 * @param {ListRow} row @param {Entry | undefined} entry So far.
 * @param {Entry[]} homophones The most useful first.
 */
export function chooseHomophone(row, entry, homophones) {
  const wanted = new Set(stemsOf(row.meaning));
  const least = entry && shareOfMeaning(entry, wanted) >= MOST ? 1 : MOST;
  const fitting = homophones.filter(
    (other) => !row.meaning || shareOfMeaning(other, wanted) >= least,
  );
  return maxBy(fitting, (other) => shareOfMeaning(other, wanted)) ?? entry;
}
