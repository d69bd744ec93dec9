// JMdict has few names, so the index lists Open JTalk's by their first two characters. Each is a
// tab, the rest of its spelling, a space, its kind, a digit for its rarity, and its reading if that
// is sure: the list of 千代 has "\t田 p2ちよだ".
import { startOf, WORD_START } from '../search/indexKeys.js';

/** @typedef {{ text: string, kind: string, rarity: number, reading: string | null }} Name */

export const NAME_KIND = { surname: 's', given: 'g', place: 'p', other: 'o' };

/** @param {string} text */
export const nameListKey = (text) => `P${startOf(text)}`;

/** @param {Name[]} names They start alike. */
export const encodeNameList = (names) =>
  names
    .map(({ text, kind, rarity, reading }) => {
      return `\t${text.slice(startOf(text).length)} ${kind}${rarity}${reading ?? ''}`;
    })
    .join('');

/** The keys that `namesAt` will ask for. @param {string} text @param {number} at */
export const nameKeysAt = (text, at) => [
  ...new Set([1, WORD_START].map((length) => nameListKey(text.slice(at, at + length)))),
];

/** @param {Map<string, string>} lists @param {string} text @param {number} at */
export function namesAt(lists, text, at) {
  /** @type {Name[]} */
  const names = [];
  for (const key of nameKeysAt(text, at)) {
    const list = lists.get(key);
    if (!list) continue;
    // A list may be long, so only the names that end here or go on as the text does are read.
    for (const opening of new Set(['\t ', `\t${text[at + key.length - 1] ?? ' '}`])) {
      for (let tab = list.indexOf(opening); tab >= 0; tab = list.indexOf(opening, tab + 1)) {
        const space = list.indexOf(' ', tab);
        const name = key.slice(1) + list.slice(tab + 1, space);
        if (!text.startsWith(name, at)) continue;
        const next = list.indexOf('\t', space);
        const reading = list.slice(space + 3, next < 0 ? undefined : next) || null;
        names.push({ text: name, kind: list[space + 1], rarity: Number(list[space + 2]), reading });
      }
    }
  }
  return names;
}
