/** @import { Segment } from '../../../../src/core/dictionary/entry.js' */
/** @import { Level } from '../../../../src/core/levels.js' */
/** @import { Course } from '../../course/readCourse.js' */
/** @import { JmdictEntry } from '../../sources/readJmdict.js' */
/** @import { Tokenize } from '../../furigana/tokenizer.js' */
import _ from 'lodash';
import { toHiragana } from '../../../../src/core/text/kana.js';
import { LEVELS } from '../../../../src/core/levels.js';
import { dictionaryForms } from './allowedReadings.js';
import { withoutPunctuation } from './checkSentence.js';

const CONTENT_WORD = /^(名詞,(?!数|固有名詞|非自立|接尾|特殊)|動詞,自立|形容詞,自立|副詞)/;

/**
 * Sorts a sentence's content words by whether a learner of some level has met them. The word that
 * it teaches is left out, as are names and numbers.
 * @param {{ level: Level, forms: string[] }[]} taught Each word of the course, however written.
 * @param {Tokenize} tokenize
 * @returns {(words: Segment[][], level: Level) => { known: string[], unknown: string[] }}
 */
export function wordGrader(taught, tokenize) {
  /** @type {Map<string, number>} */
  const steps = new Map();
  for (const { level, forms } of taught) {
    for (const form of forms.map(toHiragana)) {
      steps.set(form, Math.min(LEVELS.indexOf(level), steps.get(form) ?? Infinity));
    }
  }
  /** @param {string} text */
  const stepOfWhole = (text) =>
    Math.min(...dictionaryForms(text).map(({ word }) => steps.get(word) ?? Infinity));

  /** Null for a word of grammar. A compound is as hard as its hardest part. */
  const stepOf = _.memoize((/** @type {string} */ text) => {
    if (/^[ぁ-ゖ]$/.test(text)) return null;
    const parts = tokenize(text).filter(({ pos }) => CONTENT_WORD.test(pos));
    if (!parts.length) return null;
    return Math.min(stepOfWhole(text), Math.max(...parts.map(({ base }) => stepOfWhole(base))));
  });

  return (words, level) => {
    const content = words
      .filter((word) => !word.some(({ marked }) => marked))
      .flatMap(withoutPunctuation)
      .map(({ text }) => text)
      .filter((text) => stepOf(text) !== null);
    const [known, unknown] = _.partition(
      content,
      (text) => Number(stepOf(text)) <= LEVELS.indexOf(level),
    );
    return { known, unknown };
  };
}

/**
 * The grader for the course's words, in each spelling that JMdict gives them.
 * @param {Course} course @param {JmdictEntry[]} entries @param {Tokenize} tokenize
 */
export function courseGrader(course, entries, tokenize) {
  const entriesById = new Map(entries.map((entry) => [entry.id, entry]));
  const taught = course.words.map(({ id, level, writing }) => {
    const { spellings = [], readings = [] } = entriesById.get(id) ?? {};
    return { level, forms: [writing, ..._.map([...spellings, ...readings], 'text')] };
  });
  return wordGrader(taught, tokenize);
}
