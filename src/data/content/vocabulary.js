/** @import { Segment } from '../../core/dictionary/entry.js' */
import { plainText } from '../../core/text/markup.js';
import { splitText } from './splitText.js';

/** Few statements for a long text, yet none so slow that the screen stands still. */
const CHARACTERS_AT_ONCE = 500;
const GRAMMAR = /^(prt|cop|aux|aux-v|aux-adj)$/;

/**
 * The words of a text, and how often each occurs. Particles, auxiliaries and names are left out.
 * @param {import('../database.js').Database} db
 * @param {{ segments: Segment[] }[]} blocks
 */
export async function getVocabulary(db, blocks) {
  /** @type {Segment[][]} */
  const batches = [];
  let room = 0;
  for (const { segments } of blocks) {
    if (room <= 0) {
      batches.push([]);
      room = CHARACTERS_AT_ONCE;
    }
    batches[batches.length - 1].push(...segments, { text: '\n' });
    room -= plainText(segments).length;
  }
  /** @type {Map<number, { id: number, level: import('../../core/levels.js').Level | null, count: number }>} */
  const words = new Map();
  for (const batch of batches) {
    for (const { candidates } of await splitText(db, batch)) {
      const { id, level, firstClass } = candidates[0];
      if (GRAMMAR.test(firstClass)) continue;
      words.set(id, { id, level, count: (words.get(id)?.count ?? 0) + 1 });
    }
  }
  return [...words.values()];
}
