import _ from 'lodash';
import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';

/** About 1 MB once packed, which is the most that a cut download loses. */
const PART_BYTES = 2 * 2 ** 20;

export const PARTS_FOLDER = 'parts';

/** @param {Uint8Array} bytes @param {'hex' | 'base64'} encoding */
export const sha256 = (bytes, encoding) => createHash('sha256').update(bytes).digest(encoding);

/**
 * Cuts a file into gzipped parts, so that its download is small and can resume on a file server
 * that neither compresses nor serves ranges.
 * @param {string} path
 */
export async function packFile(path) {
  const whole = await readFile(path);
  return Promise.all(
    _.range(0, whole.length, PART_BYTES).map(async (start) => {
      const packed = await promisify(gzip)(whole.subarray(start, start + PART_BYTES));
      const hash = sha256(packed, 'hex');
      // No server takes this ending as a cue to unpack the file on the way.
      const part = { file: `${PARTS_FOLDER}/${hash.slice(0, 16)}.bin`, hash, bytes: packed.length };
      return { part, packed };
    }),
  );
}
