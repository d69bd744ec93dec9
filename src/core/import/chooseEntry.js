import maxBy from 'lodash/maxBy.js';
import orderBy from 'lodash/orderBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { isEverydayWord, studySenses } from '../dictionary/entry.js';
import { fold } from '../search/fold.js';
import { stemsOf } from '../text/englishWords.js';
import { isHiragana } from '../text/kana.js';
import { isKana } from './cells.js';
import { readingHints } from './notation.js';

/**
 * @import { Entry } from '../dictionary/entry.js'
 * @import { Guess } from './notation.js'
 * @import { ListRow } from './row.js'
 *
 * @typedef {ReturnType<typeof import('./notation.js').readNotation>} Notation
 *
 * `proof` is how much the row itself says for the entry, beyond its word.
 * @typedef {{ entry: Entry, proof: number }} Candidate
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

/** @param {Entry} a @param {Entry} b */
const isInSameScript = (a, b) => isHiragana(a.reading) === isHiragana(b.reading);

/** The row's word, if it is given in kana alone. @param {Notation} notation */
function kanaOf({ guesses }) {
  const term = guesses[0]?.[0]?.term ?? '';
  return isKana(term) ? term : null;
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
 * The entries that fit a row, the likeliest first. The first group of guesses that any entry fits
 * decides, and among those entries the evidence counts in the order below.
 * @param {ListRow} row @param {Notation} notation
 * @param {(term: string) => Entry[]} entriesOf Those that may have a term.
 * @returns {Candidate[]}
 */
export function rankEntries(row, { guesses, affix }, entriesOf) {
  /** @param {Guess} guess */
  const entriesFitting = (guess) =>
    entriesOf(guess.term).filter(
      (entry) =>
        fits(entry, guess) &&
        (guess.twins ?? []).every((twin) =>
          entriesOf(twin).some(({ reading }) => reading === entry.reading),
        ),
    );
  /** @type {{ entry: Entry, guess: Guess }[]} */
  let fitting = [];
  for (const group of guesses) {
    fitting = group.flatMap((guess) => entriesFitting(guess).map((entry) => ({ entry, guess })));
    if (fitting.length > 0) break;
  }
  // Most words have one entry, which needs no evidence unless it is given by its sound alone.
  if (fitting.length === 1 && !isKana(fitting[0].guess.term))
    return [{ entry: fitting[0].entry, proof: 0 }];

  const wanted = new Set(stemsOf(row.meaning));
  const hints = readingHints(row);
  const candidates = fitting.map(({ entry, guess }) => {
    const isHinted = [...entry.readings, ...entry.spellings].some(
      ({ text }) => hints.includes(fold(text)) && fold(text) !== guess.term,
    );
    const isAffix =
      affix &&
      entry.senses.some(({ pos }) => pos.some((code) => AFFIX_CLASSES[affix].includes(code)));
    const evidence = [
      Number(isHinted),
      agreement(entry, wanted),
      Number(Boolean(isAffix)),
      Number(isEverydayWord(entry)),
      // "Horn" is a lesser sense of 角 (かく), and the main one of 角 (つの).
      agreement({ ...entry, listMeaning: null, senses: studySenses(entry).slice(0, 1) }, wanted),
      // パン is bread, and みず is not ミズ. But かく is no sign that a word is written in kana.
      Number(
        isKana(guess.term) ? row.word.includes(entry.reading) : fold(entry.headword) === guess.term,
      ),
      Number([...guess.readings, ...hints].includes(fold(entry.reading))),
    ];
    const rank = evidence.reduce((sum, piece) => 3 * sum + piece, 0);
    return { entry, rank, proof: evidence[0] + evidence[1] + evidence[2] };
  });
  return orderBy(uniqBy(candidates, 'entry.id'), ['rank', 'entry.freqRank'], ['desc', 'asc']);
}

/**
 * The kana of a row that has no kanji, if its entry so far is none or may mean something else.
 * @param {ListRow} row @param {Notation} notation @param {Entry | undefined} entry
 */
export function kanaInDoubt(row, notation, entry) {
  const term = kanaOf(notation);
  if (!term) return null;
  const wanted = new Set(stemsOf(row.meaning));
  return !entry || (wanted.size && shareOfMeaning(entry, wanted) < 1) ? term : null;
}

/**
 * Nearly any few kana are the reading of some rare word. So one is taken only where most of the row's
 * meaning is its own; and over an entry that also has most, only with all of it.
 * @param {ListRow} row @param {Entry | undefined} entry So far.
 * @param {Entry[]} homophones The most useful first.
 */
function rareHomophone(row, entry, homophones) {
  const wanted = new Set(stemsOf(row.meaning));
  const least = entry && shareOfMeaning(entry, wanted) >= MOST ? 1 : MOST;
  const fitting = homophones.filter((other) => shareOfMeaning(other, wanted) >= least);
  return maxBy(fitting, (other) => shareOfMeaning(other, wanted));
}

/**
 * The entry to attach, if any, and whether the learner should look at it.
 * @param {ListRow} row @param {Notation} notation
 * @param {Candidate[]} candidates @param {Entry[]} homophones Found for `kanaInDoubt`.
 * @returns {{ entry: Entry | undefined, isDoubtful: boolean }}
 */
export function chooseEntry(row, notation, candidates, homophones) {
  const [best, ...others] = candidates;
  const rare = homophones.length > 0 && rareHomophone(row, best?.entry, homophones);
  if (rare) return { entry: rare, isDoubtful: false };
  if (!best)
    return { entry: row.meaning ? undefined : homophones[0], isDoubtful: homophones.length > 0 };

  const hasRival = others.some(
    ({ entry, proof }) =>
      proof >= best.proof && isEverydayWord(entry) && isInSameScript(entry, best.entry),
  );
  const isOnlyHeard = kanaOf(notation) !== null && best.proof === 0;
  // With a meaning that the entry does not bear out, ごさい must not become "second wife".
  const isSafe = best.entry.level !== null || best.entry.headword === best.entry.reading;
  if (isOnlyHeard && row.meaning && (hasRival || !isSafe))
    return { entry: undefined, isDoubtful: true };
  return { entry: best.entry, isDoubtful: hasRival || (isOnlyHeard && !isSafe) };
}
