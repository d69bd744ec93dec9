import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { createGunzip } from 'node:zlib';

/**
 * @import { SaxesParser } from 'saxes'
 *
 * @typedef {object} XmlElement
 * @property {string} name
 * @property {Record<string, string>} attributes
 * @property {XmlElement[]} children
 * @property {string} text
 */

/** @param {XmlElement} parent @param {...string} names */
export const childrenOf = (parent, ...names) =>
  parent.children.filter(({ name }) => names.includes(name));

/** Most lists are empty, and a million of them would slow every collection of garbage. @type {string[]} */
const NONE = [];

/** V8 keeps a longer text as a slice of the chunk that it came in, and so keeps the whole file. */
const LONGEST_COPIED = 12;

/** @param {string} text */
export const detached = (text) =>
  text.length > LONGEST_COPIED ? Buffer.from(text).toString() : text;

/** @param {XmlElement} parent @param {...string} names */
export function textsOf(parent, ...names) {
  const children = childrenOf(parent, ...names);
  return children.length ? children.map(({ text }) => detached(text)) : NONE;
}

/**
 * Hands over each child of the root as it closes, and holds no other markup.
 * @param {SaxesParser} parser
 * @param {(record: XmlElement, root: XmlElement) => void} onRecord
 */
export function listenForRecords(parser, onRecord) {
  /** @type {XmlElement[]} */
  const open = [];
  parser.on('opentag', ({ name, attributes }) => {
    const element = /** @type {XmlElement} */ ({ name, attributes, children: [], text: '' });
    if (open.length > 1) open[open.length - 1].children.push(element);
    open.push(element);
  });
  parser.on('text', (text) => {
    if (open.length > 1) open[open.length - 1].text += text;
  });
  parser.on('closetag', () => {
    const element = open.pop();
    if (element && open.length === 1) onRecord(element, open[0]);
  });
}

/** @param {SaxesParser} parser @param {string} path */
export async function parseGzipped(parser, path) {
  await pipeline(createReadStream(path), createGunzip().setEncoding('utf8'), async (chunks) => {
    for await (const chunk of chunks) parser.write(chunk);
  });
  parser.close();
}
