/** @import { XmlElement } from './xmlRecords.js' */
import { SaxesParser } from 'saxes';
import { childrenOf, listenForRecords, parseGzipped, textsOf } from './xmlRecords.js';

/**
 * @typedef {object} KanjidicEntry
 * @property {string} character
 * @property {string[]} meanings
 * @property {string[]} on In katakana.
 * @property {string[]} kun A dot stands before the okurigana: い.きる.
 * @property {number} strokeCount
 * @property {boolean} isJoyo
 * @property {number | null} rank By frequency in newspapers.
 */

const LAST_JOYO_GRADE = 8;

/** @param {XmlElement} element @returns {KanjidicEntry} */
function toEntry(element) {
  const [misc] = childrenOf(element, 'misc');
  const facts = childrenOf(element, 'reading_meaning')
    .flatMap((child) => childrenOf(child, 'rmgroup'))
    .flatMap(({ children }) => children);
  /** A hyphen only marks a reading as a prefix or a suffix. @param {string} type */
  const readings = (type) => [
    ...new Set(
      facts
        .filter(({ attributes }) => attributes.r_type === type)
        .map(({ text }) => text.replaceAll('-', '')),
    ),
  ];
  return {
    character: textsOf(element, 'literal')[0],
    meanings: facts
      .filter(({ name, attributes }) => name === 'meaning' && (attributes.m_lang ?? 'en') === 'en')
      .map(({ text }) => text),
    on: readings('ja_on'),
    kun: readings('ja_kun'),
    // Any further counts are common mistakes.
    strokeCount: Number(textsOf(misc, 'stroke_count')[0]),
    isJoyo: Number(textsOf(misc, 'grade')[0]) <= LAST_JOYO_GRADE,
    rank: Number(textsOf(misc, 'freq')[0]) || null,
  };
}

/** @param {string} path Gzipped KANJIDIC2 XML. */
export async function readKanjidic(path) {
  /** @type {KanjidicEntry[]} */
  const entries = [];
  const parser = new SaxesParser();
  listenForRecords(parser, (element) => {
    if (element.name === 'character') entries.push(toEntry(element));
  });
  await parseGzipped(parser, path);
  return { entries };
}
