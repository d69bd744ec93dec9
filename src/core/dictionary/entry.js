/** @import { Level } from '../levels.js' */

/**
 * One way to write a word.
 * @typedef {object} Spelling
 * @property {string} text
 * @property {string[]} tags JMdict codes, such as rK (rare) or sK (for search only).
 *
 * @typedef {object} Reading
 * @property {string} text
 * @property {string[]} tags
 * @property {string[] | null} onlyFor The spellings it reads: null for all of them, empty for none.
 *
 * @typedef {object} Sense
 * @property {string[]} glosses
 * @property {string[]} pos Part-of-speech codes.
 * @property {string[]} tags Usage, field and dialect codes.
 * @property {string | null} note
 * @property {string[]} onlyFor The spellings or readings it is limited to, if any.
 *
 * @typedef {object} Entry
 * @property {number} id The JMdict sequence number, which outlives any build.
 * @property {string} headword
 * @property {string} reading Of the headword; the headword itself when that is kana.
 * @property {Spelling[]} spellings
 * @property {Reading[]} readings
 * @property {Sense[]} senses
 * @property {string | null} courseMeaning Our course's meaning, with "; " between glosses.
 * @property {string | null} listMeaning A JLPT list's gloss: searched, not shown.
 * @property {Level | null} level
 * @property {boolean} common
 * @property {number} freqRank 1 is the most useful word.
 */

/**
 * A run of a sentence, with the furigana that stands above it. The word that the sentence teaches
 * is marked.
 * @typedef {{ text: string, reading?: string, marked?: boolean, byAuthor?: boolean } & WordHints} Segment
 *   `byAuthor` marks a book's own ruby, which stands on a few words only.
 *
 * What a text's writer knows of its words. A pin names the entry of the text that stands `at` so far
 * into the segment, or with null says that it has none.
 * @typedef {{ at: number, text: string, id: number | null }} Pin
 * @typedef {{ opensWord?: boolean, pins?: Pin[] }} WordHints
 *
 * @typedef {object} Example
 * @property {Segment[]} segments A word whose reading is in doubt has none.
 * @property {string} translation
 * @property {number | null} tatoebaId Null for a sentence of our own course.
 * @property {number} [entryId] Of its marked word.
 * @property {Segment[][]} words The segments by word, for the romaji. Only the course's sentences have any.
 * @property {string} spoken What to hand the voice.
 *
 * What the course has for a word.
 * @typedef {object} CourseDetails
 * @property {string[]} pos Of the sense that it teaches.
 * @property {Example} example
 * @property {string | null} note On usage.
 * @property {string | null} picture As SVG.
 */

/**
 * An entry with all that its page and its flashcard show.
 * @typedef {object} WordDetails
 * @property {CourseDetails | null} course
 * @property {Example[]} examples Tatoeba's, the best first.
 * @property {number[]} accents The pitch accents of its reading, the usual one first. None where in doubt.
 * @property {string} spoken What to hand the voice: kanji only where this is their usual reading.
 * @property {{ reading: string, meaning: string }[]} lookalikes Other words with this headword.
 * @property {Record<string, string>} tagNames Plain English for each code in this entry.
 *
 * @typedef {Entry & WordDetails} Word
 */

const OFFENSIVE_TAGS = ['vulg', 'derog', 'X'];

/**
 * What a learner must be told before using a sense, the gravest first.
 * @type {[label: string, tags: string[]][]}
 */
const CAUTIONS = [
  ['vulgar', ['vulg', 'X']],
  ['derogatory', ['derog']],
  ['slang', ['sl', 'net-sl', 'm-sl']],
  ['dated', ['dated', 'obs', 'arch']],
  ['rare', ['rare']],
];

const GLOSSES_IN_A_SUMMARY = 3;

/** @param {Pick<Entry, 'common' | 'level'>} entry */
export const isEverydayWord = ({ common, level }) => common || level !== null;

/** Search-only, rare, outdated and irregular forms. */
const UNUSUAL_FORM_TAGS = ['sK', 'rK', 'oK', 'iK', 'io', 'sk', 'rk', 'ok', 'ik'];

/** @param {Pick<Spelling, 'tags'>} form */
export const isUsualForm = ({ tags }) => !tags.some((tag) => UNUSUAL_FORM_TAGS.includes(tag));

/** @param {Sense} sense */
export const isOffensive = (sense) => sense.tags.some((tag) => OFFENSIVE_TAGS.includes(tag));

/** @param {Pick<Sense, 'tags'>} sense */
export const cautionOf = ({ tags }) =>
  CAUTIONS.find(([, codes]) => tags.some((tag) => codes.includes(tag)))?.[0];

/**
 * The senses that hold for the headword and its reading: the plain ones, then slang and the like,
 * and the offensive ones last.
 * @param {Pick<Entry, 'headword' | 'reading' | 'senses'>} entry
 */
export function studySenses({ headword, reading, senses }) {
  const fitting = senses.filter(
    ({ onlyFor }) => !onlyFor.length || onlyFor.includes(headword) || onlyFor.includes(reading),
  );
  /** @param {Sense} sense */
  const harshness = (sense) => Number(isOffensive(sense)) + (cautionOf(sense) ? 1 : 0);
  return [...(fitting.length ? fitting : senses)].sort((a, b) => harshness(a) - harshness(b));
}

/**
 * The label is part of the text, so that it goes wherever the meaning does.
 * @param {Pick<Sense, 'glosses' | 'tags'>} sense
 */
export function summarizeSense(sense) {
  const caution = cautionOf(sense);
  const summary = sense.glosses.slice(0, GLOSSES_IN_A_SUMMARY).join('; ');
  return caution ? `(${caution}) ${summary}` : summary;
}

/**
 * The one line that rows and cards lead with.
 * @param {Pick<Entry, 'headword' | 'reading' | 'senses' | 'courseMeaning'>} entry
 */
export const mainMeaning = (entry) => entry.courseMeaning ?? summarizeSense(studySenses(entry)[0]);

/** The headword, or the first spelling of a word that is usually in kana. @param {Entry} entry */
export const kanjiSpelling = ({ headword, reading, spellings }) =>
  headword === reading
    ? (spellings.find(({ tags }) => !tags.includes('sK'))?.text ?? headword)
    : headword;
