/** @import { Reading, Sense, Spelling } from '../../../src/core/dictionary/entry.js' */
/** @import { XmlElement } from './xmlRecords.js' */
import _ from 'lodash';
import { SaxesParser } from 'saxes';
import { childrenOf, detached, listenForRecords, parseGzipped, textsOf } from './xmlRecords.js';

/**
 * @typedef {{ priorities: string[] }} Prioritised JMdict's ke_pri or re_pri codes.
 *
 * @typedef {object} LinkedSentence A Tatoeba sentence that JMdict links to a sense.
 * @property {number} tatoebaId
 * @property {string} form The word as it stands in the sentence.
 * @property {string} text
 * @property {string} translation
 * @property {Sense} sense
 *
 * @typedef {object} JmdictEntry
 * @property {number} id
 * @property {(Spelling & Prioritised)[]} spellings
 * @property {(Reading & Prioritised)[]} readings
 * @property {Sense[]} senses
 * @property {LinkedSentence[]} sentences
 *
 * @typedef {object} Jmdict
 * @property {JmdictEntry[]} entries
 * @property {Map<string, string>} tagDescriptions
 * @property {string | null} date
 */

const VERSION_STAMP_ID = 9999999;

/** The same few lists of codes come again and again. */
const shared = _.memoize((/** @type {string[]} */ codes) => codes, String);

/** @param {XmlElement} element */
function toReading(element) {
  const spellings = textsOf(element, 're_restr');
  const restricted = spellings.length > 0 || childrenOf(element, 're_nokanji').length > 0;
  return {
    text: textsOf(element, 'reb')[0],
    tags: textsOf(element, 're_inf'),
    onlyFor: restricted ? spellings : null,
    priorities: textsOf(element, 're_pri'),
  };
}

/** @param {XmlElement} element @param {Sense} sense @returns {LinkedSentence[]} */
function toSentences(element, sense) {
  return childrenOf(element, 'example').flatMap((example) => {
    /** @param {string} language */
    const sentenceIn = (language) =>
      childrenOf(example, 'ex_sent')
        .find(({ attributes }) => (attributes['xml:lang'] ?? 'eng') === language)
        ?.text.replace(/[\t\r\n]+/g, ' ')
        .trim();
    const [text, translation] = ['jpn', 'eng'].map(sentenceIn);
    const tatoebaId = Number(textsOf(example, 'ex_srce')[0]);
    const [form = ''] = textsOf(example, 'ex_text');
    // Without its number a sentence could not be credited.
    return text && translation && tatoebaId
      ? [{ tatoebaId, form, text: detached(text), translation: detached(translation), sense }]
      : [];
  });
}

/** @param {XmlElement} element @returns {JmdictEntry} */
function toEntry(element) {
  /** @type {Sense[]} */
  const senses = [];
  const sentences = [];
  /** @type {string[]} */
  let pos = [];
  for (const child of childrenOf(element, 'sense')) {
    const ownPos = textsOf(child, 'pos');
    if (ownPos.length) pos = shared(ownPos);
    const sense = {
      glosses: textsOf(child, 'gloss'),
      pos,
      tags: shared(textsOf(child, 'misc', 'field', 'dial')),
      note: textsOf(child, 's_inf').join('; ') || null,
      onlyFor: textsOf(child, 'stagk', 'stagr'),
    };
    if (!sense.glosses.length) continue;
    senses.push(sense);
    sentences.push(...toSentences(child, sense));
  }
  return {
    id: Number(textsOf(element, 'ent_seq')[0]),
    spellings: childrenOf(element, 'k_ele').map((child) => ({
      text: textsOf(child, 'keb')[0],
      tags: textsOf(child, 'ke_inf'),
      priorities: textsOf(child, 'ke_pri'),
    })),
    readings: childrenOf(element, 'r_ele').map(toReading),
    // A list that grew by `push` has room to spare, and a copy has none.
    senses: senses.slice(),
    sentences: sentences.slice(),
  };
}

/**
 * Reads gzipped JMdict XML, holding the markup of one entry at a time.
 * @param {string} path
 * @returns {Promise<Jmdict>}
 */
export async function readJmdict(path) {
  /** @type {Jmdict} */
  const jmdict = { entries: [], tagDescriptions: new Map(), date: null };
  const parser = new SaxesParser();

  parser.on('doctype', (dtd) => {
    for (const [, code, description] of dtd.matchAll(/<!ENTITY\s+(\S+)\s+"([^"]*)"/g)) {
      // Each entity expands to its own name, so that entries hold the short codes.
      parser.ENTITIES[code] = code;
      jmdict.tagDescriptions.set(code, description);
    }
  });
  parser.on('comment', (comment) => {
    jmdict.date ??= comment.match(/JMdict created: *([\d-]+)/)?.[1] ?? null;
  });
  listenForRecords(parser, (element, root) => {
    jmdict.date ??= root.attributes.created ?? null;
    if (element.name !== 'entry') return;
    const entry = toEntry(element);
    const isWord = entry.id !== VERSION_STAMP_ID && entry.readings.length && entry.senses.length;
    if (isWord) jmdict.entries.push(entry);
  });

  await parseGzipped(parser, path);
  return jmdict;
}
