/** @import { XmlElement } from './xmlRecords.js' */
import { readFileSync } from 'node:fs';
import { unzipSync } from 'fflate';
import _ from 'lodash';
import { SaxesParser } from 'saxes';
import { packStrokes } from '../../../src/data/content/strokes.js';
import { flattenPath } from '../kanji/flattenPath.js';
import { childrenOf, listenForRecords } from './xmlRecords.js';

/**
 * @typedef {{ shape: string, origin: string }} Part As it is written, and the kanji it comes from: 亻 and 人.
 *
 * @typedef {object} Drawing
 * @property {string} strokes Packed.
 * @property {number} strokeCount
 * @property {Part[]} parts The largest that have a name.
 * @property {boolean} isAllParts Whether those hold every stroke, and each stands whole and as it is.
 * @property {string[]} shapes Every one that is named, at any depth, and what each comes from.
 */

const DRAWING_FILE = /^kanji\/([0-9a-f]{5})\.svg$/;
const KANJIVG_BOX = 109;

/** @param {string} path @returns {[name: string, svg: string][]} By name. */
export function unzipDrawings(path) {
  const files = unzipSync(readFileSync(path), { filter: ({ name }) => DRAWING_FILE.test(name) });
  return Object.keys(files)
    .sort()
    .map((name) => [name, Buffer.from(files[name]).toString()]);
}

/** @param {XmlElement} element @returns {string[]} In stroke order. */
const pathsIn = ({ name, attributes, children }) =>
  name === 'path' ? [attributes.d] : children.flatMap(pathsIn);

/** Shapes that Unicode lacks have names such as CDP-8BB0. @param {XmlElement} group @param {string} whole @returns {Part[]} */
const partsIn = (group, whole) =>
  childrenOf(group, 'g').flatMap((child) => {
    const { 'kvg:element': shape = '', 'kvg:original': origin = shape } = child.attributes;
    const isPart = [...shape].length === 1 && shape !== whole;
    return isPart ? [{ shape, origin }] : partsIn(child, whole);
  });

/** @param {XmlElement} element @param {string} whole @returns {boolean} */
function isAllParts({ name, attributes, children }, whole) {
  if (name === 'path') return false;
  const shape = attributes['kvg:element'] ?? whole;
  if (shape === whole) return children.every((child) => isAllParts(child, whole));
  // A variant that has a character of its own, as 亻 has, names its original too.
  const isAltered = attributes['kvg:variant'] && !attributes['kvg:original'];
  return (
    [...shape].length === 1 && !isAltered && !attributes['kvg:partial'] && !attributes['kvg:part']
  );
}

/** @param {XmlElement} group @returns {string[]} */
const shapesIn = (group) =>
  childrenOf(group, 'g').flatMap((child) => [
    ..._.compact([child.attributes['kvg:element'], child.attributes['kvg:original']]),
    ...shapesIn(child),
  ]);

/** @param {string} character @param {string} svg @returns {Drawing} */
function toDrawing(character, svg) {
  /** @type {XmlElement[]} The strokes, then their numbers. */
  const groups = [];
  const parser = new SaxesParser();
  listenForRecords(parser, (group) => groups.push(group));
  parser.write(svg).close();
  // 參 has two of its strokes twice.
  const strokes = _.uniq(pathsIn(groups[0])).map((path) => flattenPath(path, KANJIVG_BOX));
  return {
    strokes: packStrokes(strokes),
    strokeCount: strokes.length,
    parts: _.uniqBy(partsIn(groups[0], character), 'shape'),
    isAllParts: isAllParts(groups[0], character),
    shapes: _.uniq(shapesIn(groups[0])),
  };
}

/** @param {string} path KanjiVG's zip. @returns {Map<string, Drawing>} By character. */
export function readKanjivg(path) {
  const drawings = new Map();
  for (const [name, svg] of unzipDrawings(path)) {
    const character = String.fromCodePoint(parseInt(name.replace(DRAWING_FILE, '$1'), 16));
    drawings.set(character, toDrawing(character, svg));
  }
  return drawings;
}
