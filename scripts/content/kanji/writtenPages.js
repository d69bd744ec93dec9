/** @import { StoredDetails, StoredPart, StoredReading } from '../../../src/data/content/kanji.js' */
/** @import { LoadedContent } from '../loadContent.js' */
/** @import { KanjiCourse, WrittenKanji, WrittenReading } from './readKanjiCourse.js' */
import _ from 'lodash';
import { isOnReading } from '../../../src/core/kanji/kanji.js';
import { isMild } from '../examples/isMild.js';
import { wordsByKanji } from './kanjiLevels.js';
import { wordFinder } from './words.js';

/** @typedef {{ meanings: string[], details: StoredDetails }} Page */

export const EXAMPLE_WORDS = 4;

/**
 * A shape with its name, and the kanji whose page it opens. Nothing, if the table lacks it.
 * @param {string} shape @param {KanjiCourse} written @returns {StoredPart[]}
 */
export function namedPart(shape, { parts, pages }) {
  const part = parts.get(shape);
  const origin = part?.of ?? shape;
  if (!part) return [];
  return [pages.has(origin) ? [shape, part.name, origin] : [shape, part.name]];
}

/**
 * The part that gives the sound, and the reading that it gives, which may be only near its own.
 * @param {WrittenKanji} page @param {KanjiCourse} written @returns {StoredDetails['sound']}
 */
function soundOf({ sound, readings }, { pages, parts }) {
  if (!sound) return undefined;
  const own = _.map(readings, 'text').filter(isOnReading);
  const ofPart = _.map(pages.get(parts.get(sound)?.of ?? sound)?.readings, 'text');
  const [shared] = _.intersection(own, ofPart);
  return [sound, shared ?? own[0], shared !== undefined];
}

/**
 * Makes a function that gives the page of a written kanji. Its further words are the course's alone.
 * @param {Pick<LoadedContent, 'course' | 'entries'>} content
 * @returns {(page: WrittenKanji) => Page}
 */
export function writtenPages({ course, entries }) {
  const findEntry = wordFinder(entries);
  const taught = Map.groupBy(course.words, ({ writing, reading }) => `${writing} ${reading}`);
  const wordsWith = wordsByKanji(
    course.words.filter(({ writing, meaning }) => isMild({ text: writing, translation: meaning })),
    ({ writing }) => writing,
  );

  /** @param {WrittenReading} reading @returns {StoredReading} */
  function toStored({ text, word }) {
    const { writing, reading, meaning } = word;
    const id = taught.get(`${writing} ${reading}`)?.[0].id;
    if (meaning) return [text, id ?? findEntry(word)?.id ?? null, writing, reading, meaning];
    return id ? [text, id] : [text];
  }

  return (page) => {
    const shown = page.readings.map(({ word }) => word.writing);
    const further = (wordsWith.get(page.character) ?? []).filter(
      ({ writing }) => !shown.includes(writing),
    );
    return {
      meanings: page.meanings,
      details: {
        readings: page.readings.map(toStored),
        parts: _.uniq(page.parts).flatMap((shape) => namedPart(shape, course.kanji)),
        words: _.map(further, 'id').slice(0, EXAMPLE_WORDS),
        aid: page.aid,
        sound: soundOf(page, course.kanji),
      },
    };
  };
}
