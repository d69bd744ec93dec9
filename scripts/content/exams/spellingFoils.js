/** @import { LoadedContent } from '../loadContent.js' */
/** @import { TestWord } from '../tests/testWords.js' */
import _ from 'lodash';
import { LEVELS } from '../../../src/core/levels.js';
import { FOIL_COUNT, shuffled } from '../../../src/core/tests/question.js';
import { kanjiIn } from '../../../src/core/text/japanese.js';
import { toHiragana } from '../../../src/core/text/kana.js';
import { kanjiLevels } from '../kanji/kanjiLevels.js';

/**
 * Wrong spellings of a word, made with kanji of about its level that look or sound like its own.
 * @param {Pick<LoadedContent, 'kind' | 'course' | 'entries'>} content
 * @param {string[]} lookAlikeKanji @param {() => number} random
 * @returns {(word: TestWord) => string[] | null}
 */
export function spellingFoilChooser({ kind, course, entries }, lookAlikeKanji, random) {
  const levelOf = kanjiLevels({ course });
  const entriesSpelt = Map.groupBy(
    entries.flatMap(({ spellings, readings }) => spellings.map(({ text }) => ({ text, readings }))),
    ({ text }) => text,
  );
  /** @param {string} kanji */
  const soundsOf = (kanji) =>
    (course.kanji.pages.get(kanji)?.readings ?? []).map(
      ({ text }) => toHiragana(text).split('.')[0],
    );
  const bySound = Map.groupBy(
    [...levelOf.keys()].flatMap((kanji) => soundsOf(kanji).map((sound) => ({ kanji, sound }))),
    ({ sound }) => sound,
  );

  /** The likeliest to tempt come first. @param {string} kanji @param {TestWord} word */
  function standIns(kanji, { writing, reading, level }) {
    const alike = lookAlikeKanji
      .filter((group) => group.includes(kanji))
      .flatMap((group) => [...group]);
    const sounds = soundsOf(kanji).filter((sound) => reading.includes(sound));
    const namesakes = sounds.flatMap((sound) => _.map(bySound.get(sound), 'kanji'));
    const classmates =
      course.kanji.lessons.find((lesson) => lesson.kanji.includes(kanji))?.kanji ?? [];
    // Only the full dictionary knows that a kanji of the same sound makes no second spelling.
    const byEar = kind === 'full' && kanjiIn(writing).length > 1 ? namesakes : [];
    return _.uniq([alike, byEar, classmates].flatMap((some) => shuffled(some, random))).filter(
      (other) => {
        const step = LEVELS.findIndex((some) => some === levelOf.get(other));
        const isSafe = byEar.length || !namesakes.includes(other);
        return !writing.includes(other) && step >= 0 && step <= LEVELS.indexOf(level) + 1 && isSafe;
      },
    );
  }

  return (word) => {
    const { writing, reading } = word;
    /** @param {string} text */
    const isWrong = (text) =>
      !entriesSpelt
        .get(text)
        ?.some(({ readings }) => readings.some((kana) => toHiragana(kana.text) === reading));
    const swaps = shuffled(kanjiIn(writing), random, 2).map((kanji) =>
      standIns(kanji, word)
        .map((other) => (/** @type {string} */ text) => text.replaceAll(kanji, other))
        .filter((swap) => isWrong(swap(writing))),
    );
    // Two pairs, since three near misses would point to the answer as the one in the middle.
    const [first, second] = swaps.map((some) => some.at(0));
    const foils =
      first && second
        ? [first(writing), second(writing), first(second(writing))]
        : swaps[0].slice(0, FOIL_COUNT).map((swap) => swap(writing));
    return foils.length === FOIL_COUNT && foils.every(isWrong) ? foils : null;
  };
}
