/** @import { Source } from './catalogue.js' */
import { statSync } from 'node:fs';
import { ContentError } from '../ContentError.js';
import { fingerprint } from '../fingerprint.js';
import { readJmdict } from './readJmdict.js';

/**
 * What a quick look finds wrong with a source's file, or null.
 * @param {Source} source
 * @param {string} path
 */
export function findFault({ sha256, atLeast }, path) {
  const size = statSync(path, { throwIfNoEntry: false })?.size;
  if (size === undefined) return 'the file is missing';
  if (atLeast && size < atLeast.bytes) return `it has only ${size} bytes, too few to be whole`;
  if (sha256 && fingerprint([path]) !== sha256) {
    return `its SHA-256 is not the pinned one, so its ${size} bytes are cut short or changed`;
  }
  return null;
}

/**
 * No hash can vouch for JMdict, so only reading it to the end shows that it is whole.
 * @param {Source} source
 * @param {string} path
 */
export async function readWholeJmdict({ atLeast }, path) {
  const jmdict = await readJmdict(path).catch((error) => {
    throw new ContentError(`it is cut short or is not gzipped JMdict XML (${error.message})`);
  });
  if (atLeast && jmdict.entries.length < atLeast.entries) {
    throw new ContentError(`it has only ${jmdict.entries.length} entries, too few to be whole`);
  }
  return jmdict;
}
