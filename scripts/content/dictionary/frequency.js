/** @import { BuildEntry } from '../mergeEntries.js' */
/** @import { WordCounts } from '../sources/readWordCounts.js' */
import _ from 'lodash';
import { cautionOf, isUsualForm, studySenses } from '../../../src/core/dictionary/entry.js';
import { LEVELS } from '../../../src/core/levels.js';
import { fold } from '../../../src/core/search/fold.js';
import { isCommonForm } from '../mergeEntries.js';

/** Each JLPT level counts a word as this many times more frequent than the next harder one does. */
const WEIGHT_OF_A_LEVEL = 3;

/** Uses in a million words that a listed or common word is assumed to have on top of its counts. */
const ASSUMED_USES = { N5: 20, N4: 10, N3: 5, N2: 2, N1: 1, common: 0.5 };

/**
 * The same for a rare word that JMdict has an example of. It is more for a set phrase, which
 * nothing counts: お腹が空く.
 */
const ASSUMED_WITH_EXAMPLE = { word: 0.05, phrase: 0.25 };

/** What nobody wants to meet by chance, though JMdict gives it no label: 三人殺し. */
const GRIM = /\b(?:murder|homicide|killing|massacre|suicide|rape|torture|corpse|sexual|porn)/;

/** Rare words tie unless one is about this many times more frequent. */
const RARE_WORD_STEP = 4;

/** What a word gets of a count that a more familiar one, written the same, has first claim to. */
const SHARE_OF_A_HOMOGRAPH = 0.05;

/** JMdict's nf01 to nf48 are bands of this many words, by their frequency in newspapers. */
const WORDS_IN_A_NEWS_BAND = 500;

/** By Zipf's law, the nth word is used about this many times in a million, divided by n. */
const ZIPF_CONSTANT = 30_000;

/** TUBELEX's particles and auxiliaries, and the JMdict classes that can be one. */
const GRAMMAR_POS = /^助/;
const GRAMMAR_CLASSES = /^(prt|aux|cop|conj)/;

/** 5 for N5, down to 0 for a word of no level. @param {BuildEntry} entry */
const easeOf = ({ level }) => (level ? LEVELS.length - LEVELS.indexOf(level) : 0);

/**
 * The forms whose counts may be this entry's. The counts have no readings, so kana count only for a
 * word usually written in them: はし is not 橋, and the ます of verbs is not the trout.
 * @param {BuildEntry} entry
 * @param {WordCounts} wordCounts
 */
function countedForms({ headword, spellings, senses }, wordCounts) {
  const isGrammar = senses[0].pos.some((code) => GRAMMAR_CLASSES.test(code));
  const forms = new Set([headword, ...spellings.filter(isUsualForm).map(({ text }) => text)]);
  return [...forms].filter((form) => {
    const pos = wordCounts.get(form)?.pos;
    return pos !== undefined && (isGrammar || !GRAMMAR_POS.test(pos));
  });
}

/**
 * Each entry's uses in a million words of video subtitles.
 * @param {BuildEntry[]} entries
 * @param {WordCounts} wordCounts
 */
function subtitleUses(entries, wordCounts) {
  const millions = _.sumBy([...wordCounts.values()], 'count') / 1e6;
  const claims = entries.flatMap((entry) =>
    countedForms(entry, wordCounts).map((form) => ({ entry, form })),
  );
  const strongestFirst = _.sortBy(claims, [
    ({ entry, form }) => form !== entry.headword || !entry.common,
    ({ entry }) => -easeOf(entry),
    ({ entry }) => !entry.common,
    ({ entry }) => -entry.tatoebaCount,
  ]);
  const claimed = new Set();
  /** @type {Map<BuildEntry, number>} */
  const uses = new Map();
  for (const { entry, form } of strongestFirst) {
    const share = claimed.has(form) ? SHARE_OF_A_HOMOGRAPH ** (entry.common ? 1 : 2) : 1;
    claimed.add(form);
    const count = wordCounts.get(form)?.count ?? 0;
    uses.set(entry, (uses.get(entry) ?? 0) + (share * count) / millions);
  }
  return uses;
}

/** Stands in for compounds such as 図書館, which the subtitle counts split. @param {BuildEntry} entry */
function newspaperUses({ spellings, readings }) {
  const band = [...spellings, ...readings]
    .filter(isCommonForm)
    .flatMap(({ priorities }) => priorities)
    .find((code) => code.startsWith('nf'));
  return band ? ZIPF_CONSTANT / (Number(band.slice(2)) * WORDS_IN_A_NEWS_BAND) : 0;
}

/**
 * Orders the entries by their use to a learner, which gives each its freqRank. Course words that tie
 * keep their order. Words that nothing counts come last, in the order of their headwords.
 * @param {BuildEntry[]} entries
 * @param {WordCounts} wordCounts
 */
export function sortByUsefulness(entries, wordCounts) {
  const inSubtitles = subtitleUses(entries, wordCounts);
  const millionsInExamples = _.sumBy(entries, 'tatoebaCount') / 1e6 || 1;

  /** @param {BuildEntry} entry */
  function usefulness(entry) {
    const spoken = inSubtitles.get(entry) ?? newspaperUses(entry);
    const counted = (spoken + entry.tatoebaCount / millionsInExamples) / 2;
    const standing = entry.level ?? (entry.common ? 'common' : null);
    if (standing) return (counted + ASSUMED_USES[standing]) * WEIGHT_OF_A_LEVEL ** easeOf(entry);
    // Slang and the like is there for whoever types all of it, but is put in nobody's way.
    const [sense] = studySenses(entry);
    if (cautionOf(sense)) return -1;
    const kind = sense.pos.includes('exp') ? 'phrase' : 'word';
    const uses = counted + (entry.sentences.length ? ASSUMED_WITH_EXAMPLE[kind] : 0);
    if (!uses && GRIM.test(sense.glosses[0])) return -1;
    // Small counts are mostly chance, so they are only told apart roughly.
    return RARE_WORD_STEP ** Math.floor(Math.log(uses) / Math.log(RARE_WORD_STEP));
  }
  return _.sortBy(entries, [
    (entry) => -usefulness(entry),
    (entry) => (entry.courseMeaning ? '' : fold(entry.headword)),
  ]);
}
