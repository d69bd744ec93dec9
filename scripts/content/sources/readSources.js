/** @import { Source } from './catalogue.js' */
import { join } from 'node:path';
import { ContentError } from '../ContentError.js';
import { JMDICT_FILE, WORD_COUNTS_FILE } from './catalogue.js';
import { readJlptLists } from './readJlptLists.js';
import { readWordCounts } from './readWordCounts.js';
import { findFault, readWholeJmdict } from './verifySource.js';

/** @param {string} path @param {string} fault */
const unusable = (path, fault) => `Cannot use ${path}: ${fault}.`;

/**
 * Throws an error that names each file that is missing, changed or too small.
 * @param {string} dir
 * @param {Source[]} sources
 */
export function verifySources(dir, sources) {
  const faults = sources.flatMap((source) => {
    const path = join(dir, source.name);
    const fault = findFault(source, path);
    return fault ? [unusable(path, fault)] : [];
  });
  if (faults.length) throw new ContentError(faults.join('\n'));
}

/** @param {string} dir @param {Source[]} sources */
export async function readSources(dir, sources) {
  const source = /** @type {Source} */ (sources.find(({ name }) => name === JMDICT_FILE));
  const path = join(dir, JMDICT_FILE);
  const wordCounts = await readWordCounts(join(dir, WORD_COUNTS_FILE));
  const jmdict = await readWholeJmdict(source, path).catch((error) => {
    throw new ContentError(unusable(path, error.message));
  });
  return { jmdict, listed: readJlptLists(dir), wordCounts };
}
