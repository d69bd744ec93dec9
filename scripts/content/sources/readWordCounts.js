import { createReadStream } from 'node:fs';
import { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { parse } from 'csv-parse/sync';
import xz from 'xz-decompress';

/** @typedef {Map<string, { count: number, pos: string }>} WordCounts */

/**
 * Reads TUBELEX: how often each word is said in video subtitles.
 * @param {string} path
 * @returns {Promise<WordCounts>}
 */
export async function readWordCounts(path) {
  const compressed = /** @type {ReadableStream} */ (Readable.toWeb(createReadStream(path)));
  const table = await text(/** @type {any} */ (new xz.XzReadableStream(compressed)));
  /** @type {WordCounts} */
  const counts = new Map();
  parse(table, {
    delimiter: '\t',
    quote: false,
    from_line: 2,
    on_record([word, count, , , pos]) {
      if (word !== '[TOTAL]') counts.set(word, { count: Number(count), pos });
      return null;
    },
  });
  return counts;
}
