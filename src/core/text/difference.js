import { fold } from '../search/fold.js';
import { readRomaji } from '../search/romaji.js';
import { toHiragana } from './kana.js';

/** @typedef {[same: string, different: string, same: string]} Parts */

/** @param {string[]} a @param {string[]} b */
function sharedStart(a, b) {
  const at = a.findIndex((letter, place) => toHiragana(letter) !== toHiragana(b[place] ?? ''));
  return at < 0 ? a.length : at;
}

/**
 * Where a typed answer departs from the wanted one. Romaji is shown as the kana that it spells.
 * @param {string} typed @param {string} wanted
 * @returns {{ typed: Parts, wanted: Parts }}
 */
export function differenceOf(typed, wanted) {
  const mine = [...(readRomaji(fold(typed)).whole[0]?.kana ?? typed.trim())];
  const theirs = [...wanted];
  const start = sharedStart(mine, theirs);
  const end = sharedStart(mine.slice(start).reverse(), theirs.slice(start).reverse());
  /** @param {string[]} text @returns {Parts} */
  const parted = (text) => [
    text.slice(0, start).join(''),
    text.slice(start, text.length - end).join(''),
    text.slice(text.length - end).join(''),
  ];
  return { typed: parted(mine), wanted: parted(theirs) };
}
