/** @import { SourceFile } from './catalogue.js' */
import { statSync } from 'node:fs';
import { ContentError } from '../ContentError.js';
import { fingerprint } from '../fingerprint.js';
import { JMDICT_FILE, KANJIDIC_FILE, KANJIVG_FILE, OPEN_JTALK_FILE } from './catalogue.js';
import { readJmdict } from './readJmdict.js';
import { readKanjidic } from './readKanjidic.js';
import { unzipDrawings } from './readKanjivg.js';
import { unpackOpenJtalk } from './readOpenJtalk.js';

const CHANGING = {
  [JMDICT_FILE]: { title: 'JMdict', read: readJmdict },
  [KANJIDIC_FILE]: { title: 'KANJIDIC2', read: readKanjidic },
};

/**
 * The hash that is pinned. The same files can be packed in many ways, so an archive's is of its files.
 * @param {string} name @param {string} path
 */
export function hashSource(name, path) {
  if (name === KANJIVG_FILE) return fingerprint([], unzipDrawings(path).flat());
  return fingerprint(name === OPEN_JTALK_FILE ? unpackOpenJtalk(path) : [path]);
}

/**
 * What a quick look finds wrong with a source's file, or null.
 * @param {SourceFile} source
 * @param {string} path
 */
export function findFault({ name, sha256, atLeast }, path) {
  const size = statSync(path, { throwIfNoEntry: false })?.size;
  if (size === undefined) return 'the file is missing';
  if (atLeast && size < atLeast.bytes) return `it has only ${size} bytes, too few to be whole`;
  try {
    if (!sha256 || hashSource(name, path) === sha256) return null;
  } catch (error) {
    return `it is cut short or cannot be read (${/** @type {Error} */ (error).message})`;
  }
  return `its SHA-256 is not the pinned one, so its ${size} bytes are cut short or changed`;
}

/**
 * No hash can vouch for a file that changes, so only reading it to the end shows that it is whole.
 * @param {SourceFile} source
 * @param {string} path
 */
export async function readWhole({ name, atLeast }, path) {
  const { title, read } = CHANGING[/** @type {keyof typeof CHANGING} */ (name)];
  const whole = await read(path).catch((error) => {
    throw new ContentError(`it is cut short or is not gzipped ${title} XML (${error.message})`);
  });
  if (atLeast && whole.entries.length < atLeast.entries) {
    throw new ContentError(`it has only ${whole.entries.length} entries, too few to be whole`);
  }
  return whole;
}
