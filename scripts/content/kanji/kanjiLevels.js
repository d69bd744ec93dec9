import { kanjiIn } from '../../../src/core/text/japanese.js';
/** @import { Level } from '../../../src/core/levels.js' */
/** @import { LoadedContent } from '../loadContent.js' */

/** One word alone would put 鍵 at N5. */
const WORDS_THAT_PLACE_A_KANJI = 3;

/**
 * @template Word
 * @param {Word[]} words @param {(word: Word) => string} writingOf
 * @returns {Map<string, Word[]>} The words that hold each kanji, in their order.
 */
export function wordsByKanji(words, writingOf) {
  const found = new Map();
  for (const word of words) {
    for (const character of kanjiIn(writingOf(word))) {
      if (!found.has(character)) found.set(character, []);
      found.get(character).push(word);
    }
  }
  return found;
}

/**
 * The level of each kanji that is taught. A jōyō kanji that the list omits, such as 分, stands at the
 * level by which three course words have used it, or else at N1.
 * @param {Pick<LoadedContent, 'course' | 'characters'>} content
 * @returns {Map<string, Level>}
 */
export function kanjiLevels({ course, characters: { kanji, levels } }) {
  const words = wordsByKanji(course.words, ({ writing }) => writing);
  return new Map(
    kanji
      .filter(({ character, isJoyo }) => isJoyo || levels.has(character))
      .map(({ character }) => [
        character,
        levels.get(character) ??
          words.get(character)?.[WORDS_THAT_PLACE_A_KANJI - 1]?.level ??
          'N1',
      ]),
  );
}
