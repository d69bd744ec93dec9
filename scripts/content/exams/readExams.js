/** @import { TypeName } from '../../../src/core/exams/questionTypes.js' */
/** @import { Track } from '../../../src/core/lessons/tracks.js' */
import { globSync } from 'node:fs';
import { join } from 'node:path';
import _ from 'lodash';
import { PAPERS, POOL, typesOf } from '../../../src/core/exams/blueprints.js';
import { isSpeaker } from '../../../src/core/exams/paper.js';
import { isHeard, isTypeName, QUESTION_TYPES } from '../../../src/core/exams/questionTypes.js';
import { TRACKS } from '../../../src/core/lessons/tracks.js';
import { OPTION_COUNT } from '../../../src/core/tests/question.js';
import { faultAt, readTable } from '../course/readTable.js';

const FIELDS = /** @type {const} */ (['japanese', 'english', 'options', 'why', 'link']);
const PASSAGE_ROWS = ['head', 'text', 'cells'];

/**
 * @typedef {Record<'row' | 'place' | (typeof FIELDS)[number], string>} Row
 * @typedef {Omit<Row, 'options'> & { options: string[] }} AskRow The right option is the first.
 * @typedef {{ type: TypeName, place: string, scene: Row | null, lines: Row[], asks: AskRow[] }} WrittenSet
 * @typedef {{ track: Track, paper: number }} PaperKey
 */

/** @type {PaperKey[]} */
export const ALL_PAPERS = TRACKS.flatMap((track) =>
  [...PAPERS, POOL].map((paper) => ({ track, paper })),
);

/** Such as N3/1 or JFT/pool. @param {PaperKey} key */
export const paperName = ({ track, paper }) => `${track}/${paper === POOL ? 'pool' : paper}`;

/** @param {string} field */
export const listIn = (field) => field.split('|').map((member) => member.trim());

/** @param {Row} row @param {TypeName} type @returns {AskRow} */
function toAsk(row, type) {
  const count = QUESTION_TYPES[type].optionCount ?? OPTION_COUNT;
  const options = listIn(row.options);
  if (options.length !== count || new Set(_.compact(options)).size !== count) {
    throw faultAt(row.place, `give ${count} different options split by |, the right one first.`);
  }
  if (!row.why || !row.link) throw faultAt(row.place, 'a question needs its "why" and "link".');
  return { ...row, options };
}

/** @param {string} path @returns {WrittenSet[]} */
function readSets(path) {
  /** @type {WrittenSet[]} */
  const sets = [];
  for (const written of readTable(path, ['row', ...FIELDS], FIELDS).rows) {
    const row = { ...written, japanese: written.japanese.replaceAll(' / ', '\n') };
    const { row: name, place } = row;
    const set = sets.at(-1);
    if (isTypeName(name)) {
      const opensSet = isHeard(name) || QUESTION_TYPES[name].hasPassage;
      const asks = opensSet ? [] : [toAsk(row, name)];
      sets.push({ type: name, place, scene: opensSet ? row : null, lines: [], asks });
    } else if (!set?.scene) throw faultAt(place, `"${name}" is no type, and follows no set.`);
    else if (name === 'ask') set.asks.push(toAsk(row, set.type));
    else if (isHeard(set.type) ? isSpeaker(name) : PASSAGE_ROWS.includes(name)) set.lines.push(row);
    else throw faultAt(place, `a "${set.type}" set has no row "${name}".`);
  }
  const empty = sets.find(
    ({ type, scene, lines, asks }) =>
      !asks.length || (scene && !lines.length && type !== 'utterance'),
  );
  if (empty) throw faultAt(empty.place, 'a set needs its text and a question.');
  return sets;
}

/**
 * A paper's sets as they are written, in the blueprint's order. content/exams/README.md describes the files.
 * @param {string} contentDir @param {PaperKey} key
 */
export function readExam(contentDir, { track, paper }) {
  const folder = paper === POOL ? 'pool' : `paper-${paper}`;
  const files = globSync(join(contentDir, 'exams', track.toLowerCase(), folder, '*.tsv'));
  const sets = files.sort().flatMap(readSets);
  const types = typesOf(track);
  const stranger = sets.find(({ type }) => !types.includes(type));
  if (stranger) throw faultAt(stranger.place, `${track} has no type "${stranger.type}".`);
  return _.sortBy(sets, ({ type }) => types.indexOf(type));
}
