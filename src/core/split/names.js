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

/** @param {Map<string, string>} lists @param {string} text @param {number} at @returns {Name[]} */
export const namesAt = (lists, text, at) =>
  nameKeysAt(text, at).flatMap((key) =>
    (lists.get(key)?.split('\t').slice(1) ?? []).flatMap((item) => {
      const space = item.indexOf(' ');
      const name = key.slice(1) + item.slice(0, space);
      if (!text.startsWith(name, at)) return [];
      const [kind, rarity, reading] = [item[space + 1], item[space + 2], item.slice(space + 3)];
      return { text: name, kind, rarity: Number(rarity), reading: reading || null };
    }),
  );
