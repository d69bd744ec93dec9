import uniq from 'lodash/uniq.js';
import { fold } from '../search/fold.js';
import { queryState } from '../search/query.js';
import { readRomaji } from '../search/romaji.js';
import { toKatakana } from '../text/kana.js';

/** Each is held against every card. "kōhī" has six readings. */
const MOST_READINGS = 9;

/** For a LIKE whose escape is ^. @param {string} text */
export const escapeLike = (text) => text.replace(/[%_^]/g, '^$&');

/** @param {string} text */
const holding = (text) => `%${escapeLike(text)}%`;

/** Cards are not stored folded, so each kana stands as a choice of both scripts. @param {string} kana */
const inEitherKana = (kana) =>
  [...kana].map((letter) => `[${letter}${toKatakana(letter)}]`).join('');

/**
 * What a card must hold to match a search: LIKE patterns for any of its text, with ^ as their
 * escape, and GLOB patterns for its reading.
 * @param {string} typed
 * @returns {{ anywhere: string[], inReading: string[] }} Both empty for a text that is blank or too long.
 */
export function searchPatterns(typed) {
  if (queryState(typed) !== 'ready') return { anywhere: [], inReading: [] };
  const text = typed.trim();
  const folded = fold(text);
  const { whole, unfinished } = readRomaji(folded);
  // As in the dictionary, half-typed romaji is only the start of a word: "gak" is がく or がっこ.
  const starts = unfinished.slice(0, 1).flatMap(({ kana, next }) => next.map((end) => kana + end));
  return {
    anywhere: uniq([text, folded, toKatakana(folded)]).map(holding),
    inReading: [
      ...whole.slice(0, MOST_READINGS).map(({ kana }) => `*${inEitherKana(kana)}*`),
      ...starts.map((kana) => `${inEitherKana(kana)}*`),
    ],
  };
}
