/** @import { Segment } from '../../core/dictionary/entry.js' */
import { plainText } from '../../core/text/markup.js';
import { getEntries } from './entries.js';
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
  /** @type {Map<number, { id: number, level: import('../../core/levels.js').Level | null, isGrammar: boolean, count: number }>} */
  const words = new Map();
  for (const batch of batches) {
    const ids = (await splitText(db, batch)).flatMap(({ candidates }) => candidates[0]?.id ?? []);
    const unmet = [...new Set(ids)].filter((id) => !words.has(id));
    for (const { id, level, senses } of await getEntries(db, unmet)) {
      words.set(id, { id, level, isGrammar: GRAMMAR.test(senses[0].pos[0]), count: 0 });
    }
    for (const word of ids.flatMap((id) => words.get(id) ?? [])) word.count += 1;
  }
  return [...words.values()].filter(({ isGrammar }) => !isGrammar);
}
