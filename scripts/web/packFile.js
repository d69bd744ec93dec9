import _ from 'lodash';
import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { constants, gzip, zstdCompress } from 'node:zlib';

/** About 1 MB once packed, which is the most that a cut download loses. */
const PART_BYTES = 2 * 2 ** 20;
/** Zstandard finds repeats this far apart, so the starter is one part of about 2.5 MB. */
const ZSTD_WINDOW_LOG = 24;

export const PARTS_FOLDER = 'parts';

/** @param {Uint8Array} bytes @param {'hex' | 'base64'} encoding */
export const sha256 = (bytes, encoding) => createHash('sha256').update(bytes).digest(encoding);

/**
 * Cuts a file into gzipped parts, so that its download is small and can resume on a file server
 * that neither compresses nor serves ranges.
 * @param {string} path
 * @param {number} [partBytes]
 * @param {(bytes: Buffer) => Promise<Buffer>} [shrink] Is applied to each part before gzip.
 */
export async function packFile(path, partBytes = PART_BYTES, shrink = async (bytes) => bytes) {
  const whole = await readFile(path);
  return Promise.all(
    _.range(0, whole.length, partBytes).map(async (start) => {
      const packed = await promisify(gzip)(await shrink(whole.subarray(start, start + partBytes)));
      const hash = sha256(packed, 'hex');
      // No server takes this ending as a cue to unpack the file on the way.
      const part = { file: `${PARTS_FOLDER}/${hash.slice(0, 16)}.bin`, hash, bytes: packed.length };
      return { part, packed };
    }),
  );
}

/**
 * For what a first visit waits for. Zstandard makes the starter a quarter smaller than gzip does. The gzip
 * around it still finds a damaged part: the app's Zstandard reader checks no sum.
 * @param {string} path
 */
export const packTightly = (path) =>
  packFile(path, 2 ** ZSTD_WINDOW_LOG, (bytes) =>
    promisify(zstdCompress)(bytes, {
      params: {
        [constants.ZSTD_c_compressionLevel]: 19,
        [constants.ZSTD_c_windowLog]: ZSTD_WINDOW_LOG,
      },
    }),
  );
