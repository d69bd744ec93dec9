// An entry is packed as two lines of JSON arrays: its lead, which is what a row of the results
// shows, and the rest. Empty last fields are left off. A text that the row's terms already hold is
// its number there, counted down from -1 where the entry has it in katakana.
/** @import { Entry, Reading, Sense, Spelling } from '../../core/dictionary/entry.js' */
/** @import { IndexedEntry } from '../../core/split/matches.js' */
/** @import { EntryRow } from './dictionaryTables.js' */
import dropRightWhile from 'lodash/dropRightWhile.js';
import isEqual from 'lodash/isEqual.js';
import { summarizeSense } from '../../core/dictionary/entry.js';
import { nthTerm, splitTerms, STANDING } from '../../core/search/terms.js';
import { toKatakana } from '../../core/text/kana.js';

/** @typedef {string | number} PackedText */

const GLOSS_BREAK = '; ';

/** @param {...unknown} values */
const fields = (...values) => dropRightWhile(values, (value) => !value).map((value) => value || 0);

/** Most entries have no forms but these, which are then left out. @param {PackedText} headword @param {PackedText} reading */
const impliedForms = (headword, reading) => ({
  readings: [reading],
  spellings: headword === reading ? [] : [headword],
});

/**
 * @param {Omit<Entry, 'freqRank'>} entry
 * @param {string} terms
 * @param {Sense} mainSense
 */
export function packEntry(entry, terms, mainSense) {
  const texts = splitTerms(terms);
  const inKatakana = texts.map(toKatakana);
  /** @param {string} text @returns {PackedText} */
  function pack(text) {
    if (texts.includes(text)) return texts.indexOf(text);
    return inKatakana.includes(text) ? -1 - inKatakana.indexOf(text) : text;
  }
  /** @param {Spelling & Partial<Reading>} form */
  const packForm = ({ text, tags, onlyFor }) =>
    tags.length || onlyFor ? fields(pack(text), tags.join(' '), onlyFor?.map(pack)) : pack(text);
  /** @param {Sense} sense */
  const packSense = ({ glosses, pos, tags, note, onlyFor }) =>
    fields(
      glosses.map(pack),
      pos.join(' '),
      tags.join(' '),
      note,
      onlyFor.length && onlyFor.map(pack),
    );

  const main = entry.senses.indexOf(mainSense);
  const senses = entry.senses.map(packSense);
  const lead = fields(
    senses.slice(0, main + 1),
    pack(entry.reading),
    pack(entry.headword),
    entry.level,
    entry.courseMeaning?.split(GLOSS_BREAK).map(pack),
  );
  const [readings, spellings] = [entry.readings.map(packForm), entry.spellings.map(packForm)];
  const implied = impliedForms(pack(entry.headword), pack(entry.reading));
  const further = senses.slice(main + 1);
  const rest = fields(
    !isEqual(readings, implied.readings) && readings,
    !isEqual(spellings, implied.spellings) && spellings,
    further.length && further,
    entry.listMeaning,
  );
  return (rest.length ? [lead, rest] : [lead]).map((line) => JSON.stringify(line)).join('\n');
}

/** @param {string | 0 | undefined} codes */
const unpackCodes = (codes) => (codes ? codes.split(' ') : []);

/** @param {PackedText} text @param {(index: number) => string} termAt */
function unpackText(text, termAt) {
  if (typeof text === 'string') return text;
  return text < 0 ? toKatakana(termAt(-1 - text)) : termAt(text);
}

/** What a row of the results shows of an entry. @param {EntryRow} row @returns {import('../../core/search/result.js').Lead} */
export function unpackLead({ id, standing, terms, packed }) {
  const [senses, reading = 0, headword = 0, level, course] = JSON.parse(packed.split('\n', 1)[0]);
  const termAt = (/** @type {number} */ index) => nthTerm(terms, index);
  const unpack = (/** @type {PackedText} */ text) => unpackText(text, termAt);
  const [glosses, , tags] = senses[senses.length - 1];
  return {
    id,
    headword: unpack(headword),
    reading: unpack(reading),
    meaning: course
      ? course.map(unpack).join(GLOSS_BREAK)
      : summarizeSense({ glosses: glosses.map(unpack), tags: unpackCodes(tags) }),
    pos: unpackCodes(senses[0][1]),
    level: level || null,
    common: standing === STANDING.common,
  };
}

/** @param {EntryRow} row */
function unpackRow({ id, freqRank, standing, terms, packed }) {
  const [lead, rest] = packed.split('\n');
  const [leading, reading = 0, headword = 0, level, course] = JSON.parse(lead);
  const [readings, spellings, further, list] = rest ? JSON.parse(rest) : [];
  const texts = splitTerms(terms);
  const termAt = (/** @type {number} */ index) => texts[index];
  const unpack = (/** @type {PackedText} */ text) => unpackText(text, termAt);
  /** @param {any} form @returns {Spelling} */
  const unpackSpelling = (form) =>
    Array.isArray(form)
      ? { text: unpack(form[0]), tags: unpackCodes(form[1]) }
      : { text: unpack(form), tags: [] };
  /** @param {any} form @returns {Reading} */
  function unpackReading(form) {
    const { text, tags } = unpackSpelling(form);
    return { text, tags, onlyFor: Array.isArray(form) && form[2] ? form[2].map(unpack) : null };
  }
  /** @param {any[]} sense @returns {Sense} */
  const unpackSense = ([glosses, pos, tags, note, onlyFor]) => ({
    glosses: glosses.map(unpack),
    pos: unpackCodes(pos),
    tags: unpackCodes(tags),
    note: note || null,
    onlyFor: onlyFor ? onlyFor.map(unpack) : [],
  });
  const implied = impliedForms(headword, reading);
  /** @type {Entry} */
  const entry = {
    id,
    headword: unpack(headword),
    reading: unpack(reading),
    spellings: (spellings || implied.spellings).map(unpackSpelling),
    readings: (readings || implied.readings).map(unpackReading),
    senses: (further ? leading.concat(further) : leading).map(unpackSense),
    courseMeaning: course ? course.map(unpack).join(GLOSS_BREAK) : null,
    listMeaning: list || null,
    level: level || null,
    common: standing === STANDING.common,
    freqRank,
  };
  return { entry, mainSense: entry.senses[leading.length - 1] };
}

/** @param {EntryRow} row */
export const unpackEntry = (row) => unpackRow(row).entry;

/** An entry as the splitter reads it. @param {EntryRow} row @returns {IndexedEntry} */
export function unpackIndexedEntry(row) {
  const { entry, mainSense } = unpackRow(row);
  return Object.assign(entry, { terms: row.terms, classes: row.classes, pos: mainSense.pos });
}
