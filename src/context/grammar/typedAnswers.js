/** @import { Segment } from '../../core/dictionary/entry.js' */
/** @import { Thunk } from '../store/store.js' */
import { addFurigana } from '../../core/reading/furigana.js';
import { hasKanji } from '../../core/text/markup.js';
import { typedAs } from '../../core/text/typedAnswer.js';
import { splitText } from '../../data/content/splitText.js';
import { logError } from '../../platform/log.js';

/**
 * Resolves with a test of whether some kana are what was typed. A Japanese keyboard offers kanji
 * that the card does not have, such as 下さい, so the dictionary helps to read them.
 * @param {string} typed @param {Segment[]} furigana
 * @returns {Thunk<import('../../core/text/typedAnswer.js').IsTyped>}
 */
export const readTyped =
  (typed, furigana) =>
  async (_dispatch, _getState, { databases }) => {
    try {
      const words = hasKanji(typed) ? await splitText(databases.content, [{ text: typed }]) : [];
      return typedAs(typed, [...furigana, ...addFurigana(typed, words)]);
    } catch (error) {
      logError('reading a typed answer', error);
      return typedAs(typed, furigana);
    }
  };
