/** @import { SourceFile } from '../../scripts/content/sources/catalogue.js' */
import { cpSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import {
  JMDICT_FILE,
  KANJIDIC_FILE,
  OPEN_JTALK_FILE,
  WORD_COUNTS_FILE,
} from '../../scripts/content/sources/catalogue.js';
import { hashSource } from '../../scripts/content/sources/verifySource.js';
import { MODEL_CHARACTER_FILES } from '../../scripts/screens/modelCharacters.js';
import { TINY_OPEN_JTALK } from './tinyOpenJtalk.js';
import { TINY_WORD_COUNTS } from './tinyWordCounts.js';

const FIXTURES = 'testing/content';
/** @type {Record<string, number>} */
const LEAST_BYTES = { [JMDICT_FILE]: 400, [KANJIDIC_FILE]: 100 };
const LIST_HEADER = 'jmdict_seq,kana,kanji,waller_definition\n';

export const TINY_COURSE = join(FIXTURES, 'course');
export const TINY_JMDICT = readFileSync(join(FIXTURES, 'jmdict.xml'), 'utf8');

/**
 * Copies the tiny course into a folder, with some files replaced or added.
 * @param {string} dir @param {Record<string, string | Buffer>} files
 */
export function copyTinyCourse(dir, files = {}) {
  cpSync(TINY_COURSE, dir, { recursive: true });
  for (const [name, content] of Object.entries(files)) writeFileSync(join(dir, name), content);
  return dir;
}

/**
 * Writes a tiny model-written set of sources.
 * @param {string} dir
 * @param {{ jmdict?: string, host?: string }} [options]
 * @returns {SourceFile[]} A catalogue that accepts them.
 */
export function makeSources(dir, { jmdict = TINY_JMDICT, host = 'http://127.0.0.1:1' } = {}) {
  const files = {
    [JMDICT_FILE]: gzipSync(jmdict),
    [WORD_COUNTS_FILE]: TINY_WORD_COUNTS,
    [OPEN_JTALK_FILE]: TINY_OPEN_JTALK,
    ...MODEL_CHARACTER_FILES,
    'n5.csv': `${LIST_HEADER}3000001,たべる,食べる,"to eat, to feed"\n`,
    'n4.csv': `${LIST_HEADER}3000005,だいこん,大根,daikon\n3000002,する,,to do\n3000003,からい,辛い,hot\n`,
    'n3.csv': `${LIST_HEADER}3000004,つらい,辛い,painful\n3000001,たべる,食べる,to live on\n`,
    'n2.csv': LIST_HEADER,
    'n1.csv': `${LIST_HEADER},か,仮,a row without a number\n`,
  };
  mkdirSync(dir, { recursive: true });
  return Object.entries(files).map(([name, content]) => {
    const path = join(dir, name);
    writeFileSync(path, content);
    const check =
      name in LEAST_BYTES
        ? { atLeast: { bytes: LEAST_BYTES[name], entries: 3 } }
        : { sha256: hashSource(name, path) };
    return { name, url: `${host}/${name}`, ...check };
  });
}
