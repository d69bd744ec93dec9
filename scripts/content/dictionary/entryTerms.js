// What an entry can be found by, and how prominent each of those terms is.
/** @import { Entry, Reading, Sense, Spelling } from '../../../src/core/dictionary/entry.js' */
import { isEverydayWord, studySenses } from '../../../src/core/dictionary/entry.js';
import { romanize } from '../../../src/core/text/romanize.js';
import { americanSpellingsOf } from '../../../src/core/search/englishForms.js';
import { englishTerms, fold } from '../../../src/core/search/fold.js';
import { readRomaji } from '../../../src/core/search/romaji.js';
import { LINE } from '../../../src/core/search/terms.js';

/**
 * @typedef {Omit<Entry, 'freqRank' | 'readings'>
 *   & { readings: (Reading & { priorities?: string[] })[] }} SourceEntry
 * @typedef {[line: number, term: string]} PlacedTerm
 */

/** Senses that are not the plain word for a thing: くださる is "to give", and ね is "right?". */
const MARKED_TAGS = ['hon', 'hum', 'sl', 'abbr', 'arch', 'obs', 'dated', 'form', 'chn', 'derog'];
const MARKED_CLASSES = ['prt', 'suf', 'pref', 'n-suf', 'n-pref', 'ctr', 'adj-pn'];

/** What English needs around a word and Japanese does not: "get tired", "older sister". */
const HELPING_WORDS =
  /^(?:be|get|become|older|elder|younger) (?=\w{4,}$)|(?<=^\w{4,}) (?:for|to|at)$/;

/** An English adjective that Japanese says with a verb: 誇る is "to be proud of". */
const STATE_WITH_OBJECT = /^(?:be|feel) (\w{4,}) (?:of|about|with|in|at|for|to)$/;

/** A verb with a note on what it takes: "have (an effect)". */
const VERB_WITH_OBJECT = /^to \w+ \((?!(?:up|out|off|down|on|for|to|in|with|at|of|about)\))/;

/** What a gloss says of a thing of Japan, and a learner does not: "Shinto shrine". */
const OF_JAPAN = /^(?:shinto|buddhist|japanese(?: style)?) (?=\w{3,}$)/;

/** Kana that romaji spells in one way only. Most readings have no others, and need not be tried. */
const PLAINLY_SAID =
  /^(?:[きしちにひみりぎじびぴ][ゃゅょ]|[あいうえおか-ちつてとでどな-のば-ぷべ-もやゆよら-ろわ]|ん(?!ん))+$/;

/** The kana that the shown romaji spells, if not the reading: こんにちわ. @param {SourceEntry} entry */
function asSaid(entry) {
  if (PLAINLY_SAID.test(entry.reading)) return [];
  const spelled = readRomaji(fold(romanize(entry.reading, entry))).whole.map(({ kana }) => kana);
  return spelled.includes(fold(entry.reading)) ? [] : spelled.slice(0, 1);
}

/** @param {SourceEntry} entry @returns {PlacedTerm[]} */
function japaneseTerms(entry) {
  const { headword, reading, spellings, readings } = entry;
  /** @param {number} line @param {string[]} texts @returns {PlacedTerm[]} */
  const onLine = (line, texts) => texts.map((text) => [line, fold(text)]);
  /** @param {Spelling[]} forms */
  const textsOf = (forms) => forms.map(({ text }) => text);
  return [
    ...onLine(LINE.lead, [headword, reading]),
    // 林檎 is the main spelling of りんご, though the headword is kana.
    ...onLine(LINE.second, headword === reading ? textsOf(spellings).slice(0, 1) : []),
    // JMdict marks the readings in everyday use: あす as well as あした.
    ...onLine(LINE.main, textsOf(readings.filter(({ priorities }) => priorities?.length))),
    ...onLine(LINE.minor, [...textsOf(spellings), ...textsOf(readings), ...asSaid(entry)]),
  ];
}

/** @param {string} gloss */
const termsOf = (gloss) => ({
  ...englishTerms(fold(gloss)),
  isNarrowed: VERB_WITH_OBJECT.test(gloss.trim()),
});

/** Splits outside parentheses. @param {string | null} meaning @param {string} separators */
const glossesOf = (meaning, separators) =>
  (meaning?.split(new RegExp(`[${separators}](?![^(]*\\))`)) ?? []).map(termsOf);

/**
 * The sense that rows, pages and cards lead with. For a word of the course it is the first that
 * shares a gloss with the course's meaning: と is taught as "and", though JMdict starts with "if".
 * @param {Pick<Entry, 'headword' | 'reading' | 'senses' | 'courseMeaning'>} entry
 */
export function mainSenseOf(entry) {
  const senses = studySenses(entry);
  const taught = glossesOf(entry.courseMeaning, ';').map(({ short }) => short);
  const shared =
    taught.length &&
    senses.find(({ glosses }) => glosses.some((gloss) => taught.includes(termsOf(gloss).short)));
  return shared || senses[0];
}

/** @param {Sense} sense */
const isMarked = ({ tags, pos }) =>
  tags.some((tag) => MARKED_TAGS.includes(tag)) || MARKED_CLASSES.includes(pos[0]);

/**
 * The glosses of the main meaning, each with how many steps it stands from the lead.
 * @param {SourceEntry} entry
 * @param {Sense} firstSense
 */
function mainGlosses(entry, firstSense) {
  const marked = Number(isMarked(firstSense));
  // "soft" should give 柔らかい before ソフト. A loanword of the course is the usual word, though.
  const start = marked || Number(/^[ァ-ー]+$/.test(entry.headword));
  const published = firstSense.glosses.map(termsOf);
  // "flavor; flavour; taste" has taste second.
  const distinct = published.filter(
    ({ short }, at) => !americanSpellingsOf(short).includes(published[at - 1]?.short),
  );
  return [
    ...glossesOf(entry.courseMeaning, ';').map((terms, at) => ({ ...terms, steps: marked + at })),
    ...published.map((terms, at) => {
      const position = distinct.filter((other) => published.indexOf(other) <= at).length - 1;
      return { ...terms, steps: start + position };
    }),
    // A list's gloss leads only if JMdict bears it out: the lists have "the future" for 先.
    ...glossesOf(entry.listMeaning, ',;').map((terms, position) => {
      const agreed = published.some(({ short }) => short === terms.short);
      return { ...terms, steps: start + position + Number(!agreed) };
    }),
  ];
}

/**
 * Japanese has a set phrase for many an English adjective: お腹が空く is simply "hungry".
 * @param {Sense} sense @returns {PlacedTerm[]}
 */
function statesOf({ glosses }) {
  const state = /^(?:be|get|become) (\w{4,})$/.exec(termsOf(glosses[0]).short)?.[1];
  return state ? [[LINE.lead, state]] : [];
}

/** @param {SourceEntry} entry @returns {PlacedTerm[]} */
function englishGlossTerms(entry) {
  const firstSense = mainSenseOf(entry);
  const isBeginners = entry.level === 'N5' || entry.level === 'N4';
  /** @param {number} steps */
  const mainLine = (steps) => Math.min(LINE.lead + steps, LINE.main);
  /**
   * A rare word is found by its bare glosses alone. Its notes are mostly long explanations.
   * @param {PlacedTerm} bare @param {PlacedTerm[]} others
   */
  const placed = (bare, ...others) => (isEverydayWord(entry) ? [bare, ...others] : [bare]);

  return [
    ...mainGlosses(entry, firstSense).flatMap(({ short, full, steps, isNarrowed }) =>
      placed(
        // 及ぼす is not what a textbook gives for "have", though 撮る is one of its words for "take".
        [mainLine(steps + Number(isNarrowed && !isBeginners)), short],
        [mainLine(steps), STATE_WITH_OBJECT.exec(short)?.[1] ?? ''],
        [mainLine(steps + 1), short.replace(HELPING_WORDS, '')],
        [LINE.main, short.replace(OF_JAPAN, '')],
        [LINE.minor, full],
      ),
    ),
    ...(firstSense.pos.includes('exp') ? statesOf(firstSense) : []),
    ...entry.senses.flatMap((sense, index) =>
      (sense === firstSense ? [] : sense.glosses)
        .map(termsOf)
        .flatMap(({ short, full }) =>
          placed([LINE.senses + index, short], [LINE.senses + index, full]),
        ),
    ),
  ];
}

/** @param {SourceEntry} entry */
export const placedTermsOf = (entry) => [...japaneseTerms(entry), ...englishGlossTerms(entry)];
