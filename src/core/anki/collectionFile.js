// Takes the SQLite file out of an Anki package, and loads none of its media.
import { Unzip, UnzipInflate, UnzipPassThrough } from 'fflate';
import { Decompress } from 'fzstd';
import sumBy from 'lodash/sumBy.js';
import { ListError } from '../import/listText.js';

/** @typedef {{ size: number, read: (at: number, length: number) => Promise<Uint8Array> }} ReadableFile */

export const MAX_COLLECTION_MB = 400;

/** Small enough that one piece of a zip cannot unpack to more than memory holds. */
const PIECE_BYTES = 64 * 1024;
const PIECES_A_READ = 16;

/** The best first. Beside a better one, the last is only a note that asks for a newer Anki. */
const COLLECTIONS = ['collection.anki21b', 'collection.anki21', 'collection.anki2'];

/** fflate holds on to any file that is not started, so media go to a decoder that drops them. @param {typeof UnzipInflate | typeof UnzipPassThrough} Decoder */
const skippingMedia = (Decoder) =>
  class {
    static compression = Decoder.compression;

    /** @param {string} name */
    constructor(name) {
      return COLLECTIONS.includes(name) ? new Decoder() : { push() {} };
    }
  };

/** @param {number} size */
function checkSize(size) {
  if (size <= MAX_COLLECTION_MB * 1e6) return;
  throw new ListError(
    `This package unpacks to more than ${MAX_COLLECTION_MB} MB without its media. Export its decks one at a time.`,
  );
}

/** @param {import('fflate').UnzipFile} entry @param {(pieces: Uint8Array[]) => void} onEnd */
function collect(entry, onEnd) {
  // A zip may tell no size or a false one, so what comes out is counted too.
  checkSize(entry.originalSize ?? 0);
  /** @type {Uint8Array[]} */
  const pieces = [];
  let size = 0;
  /** @param {Uint8Array} piece */
  function keep(piece) {
    size += piece.length;
    checkSize(size);
    pieces.push(piece);
  }
  const zstd = entry.name.endsWith('b') ? new Decompress(keep) : null;
  entry.ondata = (error, piece, isLast) => {
    if (error) throw error;
    if (zstd) zstd.push(piece, isLast);
    else keep(piece);
    if (isLast) onEnd(pieces);
  };
}

/**
 * Anki's file is in WAL mode, and sorts names by a collation of its own. SQLite elsewhere opens
 * neither, and only reads are needed, so both are changed in place.
 * @param {Uint8Array} bytes
 */
function makeReadable(bytes) {
  bytes.fill(1, 18, 20);
  const [theirs, usual] = ['COLLATE unicase', 'COLLATE nocase '].map((text) =>
    new TextEncoder().encode(text),
  );
  for (let at = bytes.indexOf(theirs[0]); at >= 0; at = bytes.indexOf(theirs[0], at + 1)) {
    if (theirs.every((byte, offset) => bytes[at + offset] === byte)) bytes.set(usual, at);
  }
  return bytes;
}

/** @param {Uint8Array[]} pieces */
function joined(pieces) {
  const bytes = new Uint8Array(sumBy(pieces, 'length'));
  pieces.reduce((at, piece) => (bytes.set(piece, at), at + piece.length), 0);
  return bytes;
}

/**
 * @param {ReadableFile} file @param {(fraction: number) => unknown} [onProgress]
 * @returns {Promise<Uint8Array | null>} Null for a zip that holds no collection.
 */
export async function unpackCollection(file, onProgress) {
  /** @type {Map<string, Uint8Array[] | null>} */
  const found = new Map();
  const unzip = new Unzip((entry) => {
    if (COLLECTIONS.includes(entry.name)) {
      found.set(entry.name, null);
      collect(entry, (pieces) => found.set(entry.name, pieces));
    } else entry.ondata = () => {};
    entry.start();
  });
  for (const Decoder of [UnzipInflate, UnzipPassThrough]) {
    unzip.register(/** @type {any} */ (skippingMedia(Decoder)));
  }
  const hasBest = () => COLLECTIONS.slice(0, -1).some((name) => found.get(name));
  for (let at = 0; at < file.size && !hasBest(); at += PIECES_A_READ * PIECE_BYTES) {
    await onProgress?.(at / file.size);
    const bytes = await file.read(at, PIECES_A_READ * PIECE_BYTES);
    for (let from = 0; from < bytes.length && !hasBest(); from += PIECE_BYTES) {
      unzip.push(bytes.subarray(from, from + PIECE_BYTES), at + from + PIECE_BYTES >= file.size);
    }
  }
  const best = COLLECTIONS.find((name) => found.has(name));
  if (!best) return null;
  const pieces = found.get(best);
  if (!pieces) throw new Error('The collection is cut short.');
  return makeReadable(joined(pieces));
}
