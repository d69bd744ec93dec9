/** @import { CourseWord } from '../../course/readWordLesson.js' */
/** @import { JmdictEntry } from '../../sources/readJmdict.js' */
import { toHiragana } from '../../../../src/core/text/kana.js';
import { kanaText, plainText } from '../../../../src/core/text/markup.js';
import { isUsualForm } from '../../../../src/core/dictionary/entry.js';
import { reads } from '../../headword.js';
import { dictionaryForms, unvoiced } from './allowedReadings.js';

const MOST_CHARACTERS = /** @type {const} */ ([
  ['meaning', 40],
  ['note', 120],
]);

/** @param {CourseWord} word @param {JmdictEntry | undefined} entry */
function disagreement({ id, writing, reading, pos }, entry) {
  if (!entry) return `JMdict has no entry ${id}`;
  const kana = entry.readings.find(({ text }) => text === reading);
  const form = writing === reading ? kana : entry.spellings.find(({ text }) => text === writing);
  if (!form) return `entry ${id} is not written ${writing}`;
  if (!isUsualForm(form)) return `${writing} is an unusual form (${form.tags})`;
  if (!kana || (form !== kana && !reads(kana, writing))) return `${writing} is not read ${reading}`;
  const unknown = pos.filter((code) => !entry.senses.some((sense) => sense.pos.includes(code)));
  return unknown.length > 0 && `no sense of ${writing} has the class ${unknown}`;
}

/** @param {CourseWord} word */
function marksItsWord({ writing, reading, words }) {
  const marked = words.flat().filter((segment) => segment.marked);
  /** @param {string} text @param {string} word */
  const isFormOf = (text, word) => dictionaryForms(text).some((f) => f.word === toHiragana(word));
  const said = kanaText(marked);
  return (
    isFormOf(plainText(marked), writing) &&
    (isFormOf(said, reading) || isFormOf(unvoiced(said), reading))
  );
}

/**
 * Where a row of the course disagrees with JMdict or with itself.
 * @param {CourseWord} word
 * @param {JmdictEntry | undefined} entry
 * @returns {string[]}
 */
export const wordFaults = (word, entry) =>
  [
    disagreement(word, entry),
    !marksItsWord(word) && `the braces hold no form of ${word.writing} read ${word.reading}`,
    ...MOST_CHARACTERS.map(
      ([field, most]) =>
        (word[field]?.length ?? 0) > most && `the ${field} has over ${most} characters`,
    ),
  ].filter((fault) => fault !== false);
