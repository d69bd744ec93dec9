import sumBy from 'lodash/sumBy.js';
import { percentOf } from '../text/wording.js';

const GRAMMAR = /^(prt|cop|aux|aux-v|aux-adj)$/;

/**
 * How often each word occurs, in the order in which they are met. Particles, auxiliaries and names are left out.
 * @param {import('../split/splitWords.js').TextWord[]} found
 */
export function countWords(found) {
  /** @type {Map<number, { id: number, level: import('../levels.js').Level | null, count: number }>} */
  const words = new Map();
  for (const { id, level, firstClass } of found.flatMap(({ candidates }) => candidates[0] ?? [])) {
    if (GRAMMAR.test(firstClass)) continue;
    words.set(id, { id, level, count: (words.get(id)?.count ?? 0) + 1 });
  }
  return [...words.values()];
}

/**
 * The percentage of a text's running words that are known.
 * @param {{ id: number, count: number }[]} words @param {Set<number>} known
 */
export function shareKnown(words, known) {
  const count = sumBy(words, (word) => (known.has(word.id) ? word.count : 0));
  return count && percentOf(count, sumBy(words, 'count'));
}
