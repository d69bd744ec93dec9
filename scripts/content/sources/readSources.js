/** @import { SourceFile } from './catalogue.js' */
/** @import { Jmdict } from './readJmdict.js' */
/** @import { KanjidicEntry } from './readKanjidic.js' */
import { join } from 'node:path';
import { ContentError } from '../ContentError.js';
import {
  JMDICT_FILE,
  KANJI_LEVELS_FILE,
  KANJIDIC_FILE,
  KANJIVG_FILE,
  WORD_COUNTS_FILE,
} from './catalogue.js';
import { readJlptLists } from './readJlptLists.js';
import { readKanjiLevels } from './readKanjiLevels.js';
import { readKanjivg } from './readKanjivg.js';
import { readWordCounts } from './readWordCounts.js';
import { findFault, readWhole } from './verifySource.js';

/** @typedef {Awaited<ReturnType<typeof readCharacters>>} Characters */

/** The starter's. @type {Characters} */
export const NO_CHARACTERS = { kanji: [], drawings: new Map(), levels: new Map() };

/** @param {string} path @param {string} fault */
const unusable = (path, fault) => `Cannot use ${path}: ${fault}.`;

/**
 * Throws an error that names each file that is missing, changed or too small.
 * @param {string} dir
 * @param {SourceFile[]} sources
 */
export function verifySources(dir, sources) {
  const faults = sources.flatMap((source) => {
    const path = join(dir, source.name);
    const fault = findFault(source, path);
    return fault ? [unusable(path, fault)] : [];
  });
  if (faults.length) throw new ContentError(faults.join('\n'));
}

/** @param {string} dir @param {SourceFile[]} sources @param {string} file */
function readChanging(dir, sources, file) {
  const source = /** @type {SourceFile} */ (sources.find(({ name }) => name === file));
  return readWhole(source, join(dir, file)).catch((error) => {
    throw new ContentError(unusable(join(dir, file), error.message));
  });
}

/** @param {string} dir @param {SourceFile[]} sources */
export async function readSources(dir, sources) {
  const wordCounts = await readWordCounts(join(dir, WORD_COUNTS_FILE));
  const jmdict = /** @type {Jmdict} */ (await readChanging(dir, sources, JMDICT_FILE));
  return { jmdict, listed: readJlptLists(dir), wordCounts };
}

/** @param {string} dir @param {SourceFile[]} sources */
export async function readCharacters(dir, sources) {
  const { entries } = await readChanging(dir, sources, KANJIDIC_FILE);
  return {
    kanji: /** @type {KanjidicEntry[]} */ (entries),
    drawings: readKanjivg(join(dir, KANJIVG_FILE)),
    levels: readKanjiLevels(join(dir, KANJI_LEVELS_FILE)),
  };
}
