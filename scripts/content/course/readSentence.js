import { hasKanji, parseMarkup } from '../../../src/core/text/markup.js';
import { faultAt } from './readTable.js';

/**
 * Parses a sentence's markup, and refuses one with a kanji or a bracket left over.
 * @param {string} markup
 * @param {string} place
 */
export function readSentence(markup, place) {
  const words = parseMarkup(markup);
  const bare = words.flat().find((s) => !s.reading && (hasKanji(s.text) || /[[\]]/.test(s.text)));
  if (bare) {
    throw faultAt(place, `in "${bare.text}", each run of kanji needs its kana in [brackets].`);
  }
  return words;
}
