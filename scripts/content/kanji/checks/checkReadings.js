/** @import { Course } from '../../course/readCourse.js' */
/** @import { JmdictEntry } from '../../sources/readJmdict.js' */
/** @import { KanjidicEntry } from '../../sources/readKanjidic.js' */
/** @import { WrittenKanji, WrittenReading } from '../readKanjiCourse.js' */
import _ from 'lodash';
import { isUsualForm } from '../../../../src/core/dictionary/entry.js';
import { toHiragana } from '../../../../src/core/text/kana.js';
import { mayShow, readingFinder } from '../readingsIn.js';
import { isFitWord, wordFinder } from '../words.js';

const MOST_READINGS = 6;
const LONGEST_MEANING = 30;

/**
 * Makes a check of a kanji's readings against KANJIDIC2, and of their words against the course and JMdict.
 * @param {Course} course @param {JmdictEntry[]} entries @param {KanjidicEntry[]} kanjidic
 * @returns {(page: WrittenKanji) => { faults: string[], doubts: string[] }}
 */
export function readingChecker(course, entries, kanjidic) {
  const known = _.keyBy(kanjidic, 'character');
  const readingsIn = readingFinder(kanjidic);
  const taught = new Set(course.words.map(({ writing, reading }) => `${writing} ${reading}`));
  const findEntry = wordFinder(entries);

  /**
   * Whether the word adds up with this reading in the kanji's place, as お父さん does with とう.
   * @param {WrittenReading['word']} word @param {string} character @param {string} text
   */
  function provesReading({ writing, reading }, character, text) {
    const rest = writing.replace(character, toHiragana(text));
    return rest === reading || readingsIn(rest, reading).length > 0;
  }

  /** @param {string} character @param {WrittenReading} written */
  function readingFault(character, { text, word }) {
    const listed = [...known[character].on, ...known[character].kun];
    const stemOf = (/** @type {string} */ reading) => reading.replace(/\..*/, '.');
    // KANJIDIC2 has な.い for 亡, and learners meet it as な.くなる.
    if (!listed.map(stemOf).includes(stemOf(text)) && !provesReading(word, character, text))
      return `KANJIDIC2 lacks ${text}: it has ${listed.join(' ')}`;
    if (!word.writing.includes(character)) return `${word.writing} is not written with it`;
    const { writing, reading } = word;
    const isShown =
      listed.includes(text) && readingsIn(writing, reading).length
        ? readingsIn(writing, reading, (use) => use.character !== character || use.reading === text)
            .length > 0
        : mayShow(word, character, text);
    return !isShown && `${writing} (${reading}) does not show ${text}`;
  }

  /** @param {WrittenReading['word']} word */
  function wordFault(word) {
    const { writing, reading, meaning } = word;
    if (meaning && meaning.length > LONGEST_MEANING) {
      return `the meaning of ${writing} has over ${LONGEST_MEANING} characters`;
    }
    if (taught.has(`${writing} ${reading}`)) return false;
    if (!findEntry(word)) return `JMdict has no ${writing} read ${reading}`;
    return !meaning && `${writing} (${reading}) is no course word, so it needs its meaning`;
  }

  /** @param {WrittenReading['word']} word */
  function wordDoubt(word) {
    const entry = !taught.has(`${word.writing} ${word.reading}`) && findEntry(word);
    if (!entry) return false;
    const spelling = entry.spellings.find(({ text }) => text === word.writing);
    if (spelling && !isUsualForm(spelling)) return `${word.writing} is an unusual spelling`;
    return !isFitWord(entry) && `${word.writing} may be harsh or dated`;
  }

  return ({ character, readings }) => {
    if (!known[character]) return { faults: ['KANJIDIC2 has no such kanji'], doubts: [] };
    return {
      faults: _.compact([
        readings.length > MOST_READINGS && `it has over ${MOST_READINGS} readings`,
        _.uniqBy(readings, 'text').length < readings.length && 'a reading stands twice',
        ...readings.flatMap((some) => [readingFault(character, some), wordFault(some.word)]),
      ]),
      doubts: _.compact(readings.map(({ word }) => wordDoubt(word))),
    };
  };
}
