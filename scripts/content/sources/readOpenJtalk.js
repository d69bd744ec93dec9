import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { parseTar } from 'nanotar';

/**
 * A row of Open JTalk's dictionary. Each conjugated stem has a row of its own.
 * @typedef {object} Morpheme
 * @property {string} spelling
 * @property {number} cost Lower is likelier.
 * @property {number} context Its row and column in `Joins`.
 * @property {string} classes From broad to narrow, as in 名詞,固有名詞,人名,姓.
 * @property {string} conjugation Its kind, as in 五段・カ行イ音便, or *.
 * @property {string} inflection The form that it stands in, as in 連用形, or *.
 * @property {string} base The dictionary form.
 * @property {string} reading In katakana.
 * @property {number | null} accent The mora after which the pitch falls, and 0 if it is flat. Null for a compound.
 * @property {boolean} isTrained Whether it is NAIST's, whose costs were trained. UniDic's were not.
 *
 * @typedef {{ size: number, costs: Int16Array }} Joins `costs[before * size + after]`, by context.
 */

export const OPEN_JTALK_FOLDER = 'open_jtalk-1.11/mecab-naist-jdic';
const FILES = ['naist-jdic.csv', 'unidic-csj.csv', 'matrix.def'];

/** For the whole archive, which then need not be pieced together. */
const ROOM = 2 ** 27;

/** The files that are read, in the order of `FILES`. @param {string} path */
export function unpackOpenJtalk(path) {
  const packed = parseTar(gunzipSync(readFileSync(path), { chunkSize: ROOM }));
  return FILES.map((file) => {
    const data = packed.find(({ name }) => name === `${OPEN_JTALK_FOLDER}/${file}`)?.data;
    if (!data) throw new Error(`it has no ${file}`);
    return Buffer.from(data.buffer, data.byteOffset, data.length);
  });
}

/** Each is decoded alone, so that a string that is kept does not hold the whole file. @param {Buffer} file */
function* linesOf(file) {
  for (let start = 0; start < file.length;) {
    const end = file.indexOf('\n', start) + 1 || file.length;
    const line = file.toString('utf8', start, end).trim();
    if (line) yield line;
    start = end;
  }
}

/** No field is quoted, and `:` parts the words of a compound. @param {string} line @param {boolean} isTrained @returns {Morpheme} */
function toMorpheme(line, isTrained) {
  const fields = line.split(',');
  const [spelling, context, , cost] = fields;
  const [conjugation, inflection, base, reading, , accent] = fields.slice(8);
  return {
    spelling,
    cost: Number(cost),
    context: Number(context),
    classes: fields.slice(4, 8).join().replaceAll(',*', ''),
    conjugation,
    inflection,
    base: base.replaceAll(':', ''),
    reading: reading.replaceAll(':', ''),
    accent: /^\d+\/\d+$/.test(accent) ? parseInt(accent, 10) : null,
    isTrained,
  };
}

/** @param {Buffer} file @returns {Joins} */
function toJoins(file) {
  const lines = linesOf(file);
  const size = parseInt(lines.next().value ?? '0', 10);
  const costs = new Int16Array(size * size);
  for (const line of lines) {
    const [before, after, cost] = line.split(' ');
    costs[Number(before) * size + Number(after)] = Number(cost);
  }
  return { size, costs };
}

/**
 * Its 790,000 rows would take 300 MB, so they are parsed as they are walked: keep only what is needed.
 * @param {string} path Open JTalk's archive.
 */
export function readOpenJtalk(path) {
  const [naist, unidic, matrix] = unpackOpenJtalk(path);
  return {
    *morphemes() {
      for (const line of linesOf(naist)) yield toMorpheme(line, true);
      for (const line of linesOf(unidic)) yield toMorpheme(line, false);
    },
    joins: () => toJoins(matrix),
  };
}

/** @typedef {ReturnType<typeof readOpenJtalk>} OpenJtalk */

/** The starter's. @type {OpenJtalk} */
export const NO_OPEN_JTALK = {
  *morphemes() {},
  joins: () => ({ size: 0, costs: new Int16Array() }),
};
