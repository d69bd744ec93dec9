import { createReadStream } from 'node:fs';
import { createRequire } from 'node:module';
import { resolve } from 'node:path';
import { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { parse } from 'csv-parse/sync';

// No form of import finds this library's export under both Node and Jest.
/** @type {() => typeof import('xz-decompress')} */
const requireXz = () => createRequire(resolve('package.json'))('xz-decompress');

/** @typedef {Map<string, { count: number, pos: string }>} WordCounts */

/**
 * Reads TUBELEX: how often each word is said in video subtitles.
 * @param {string} path
 * @returns {Promise<WordCounts>}
 */
export async function readWordCounts(path) {
  const { XzReadableStream } = requireXz();
  const compressed = /** @type {ReadableStream} */ (Readable.toWeb(createReadStream(path)));
  const table = await text(/** @type {any} */ (new XzReadableStream(compressed)));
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
