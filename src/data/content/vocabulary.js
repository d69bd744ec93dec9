/** @import { Segment } from '../../core/dictionary/entry.js' */
import { countWords } from '../../core/reading/vocabulary.js';
import { plainText } from '../../core/text/markup.js';
import { splitText } from './splitText.js';

/** Few statements for a long text, yet none so slow that the screen stands still. */
const CHARACTERS_AT_ONCE = 500;

/**
 * The words of a text, and how often each occurs. Particles, auxiliaries and names are left out.
 * @param {import('../database.js').Database} db
 * @param {{ segments: Segment[] }[]} blocks
 * @param {(fraction: number) => void} [onProgress]
 */
export async function getVocabulary(db, blocks, onProgress) {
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
  const words = [];
  for (const [at, batch] of batches.entries()) {
    onProgress?.(at / batches.length);
    words.push(...(await splitText(db, batch)));
  }
  return countWords(words);
}
