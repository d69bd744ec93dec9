// A word list holds the Japanese words that start with the same two characters, so that one row
// settles many guesses. Each word is a tab, the rest of its text, a space and its entry's freqRank:
// the list of たべ has "\tる 120\tもの 950".
import { startOf, wordListKey } from './indexKeys.js';

/** @param {string} word */
const itemOf = (word) => `\t${word.slice(startOf(word).length)}`;

/** @param {{ word: string, freqRank: number }[]} words They start alike. */
export const encodeWordList = (words) =>
  words.map(({ word, freqRank }) => `${itemOf(word)} ${freqRank}`).join('');

/**
 * Whether any word starts with the text.
 * @param {Map<string, string>} lists @param {string} text Long enough to choose a list.
 */
export const startsWord = (lists, text) =>
  lists.get(wordListKey(text))?.includes(itemOf(text)) ?? false;

/**
 * The freqRanks of the entries that have the word.
 * @param {Map<string, string>} lists @param {string} word Folded.
 */
export function ranksOfWord(lists, word) {
  const list = lists.get(wordListKey(word)) ?? '';
  const item = `${itemOf(word)} `;
  const ranks = [];
  for (let at = list.indexOf(item); at >= 0; at = list.indexOf(item, at + 1)) {
    const end = list.indexOf('\t', at + 1);
    ranks.push(Number(list.slice(at + item.length, end < 0 ? undefined : end)));
  }
  return ranks;
}
