/** @import { Entry } from './entry.js' */

/**
 * Every JMdict code in these entries, once.
 * @param {Pick<Entry, 'spellings' | 'readings' | 'senses'>[]} entries
 */
export function tagCodes(entries) {
  const codes = entries.flatMap(({ spellings, readings, senses }) => [
    ...senses.flatMap(({ pos }) => pos),
    ...[...spellings, ...readings, ...senses].flatMap(({ tags }) => tags),
  ]);
  return [...new Set(codes)];
}
