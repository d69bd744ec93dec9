/** @import { Entry, Reading, Sense, Spelling } from '../core/entry.js' */
/** @import { EntryRow } from './dictionaryTables.js' */
import { toKatakana } from '../core/kana.js';
import { LEVELS } from '../core/levels.js';
import { splitTerms } from '../core/search/terms.js';

// An entry is packed as nested JSON arrays. Empty fields at the end of an array are left off. Text
// that the row's terms already hold is its number there, counted from the end for katakana.

/** @param {unknown[]} fields */
function withoutEmptyEnd(fields) {
  while (fields.length && !fields[fields.length - 1]) fields.pop();
  return fields;
}

/** @param {string[]} codes */
const packCodes = (codes) => codes.join(' ');

/** @param {string} [codes] */
const unpackCodes = (codes) => (codes ? codes.split(' ') : []);

/**
 * @param {Omit<Entry, 'freqRank'>} entry
 * @param {string} terms
 */
export function packEntry(entry, terms) {
  const known = splitTerms(terms);
  const inKatakana = known.map(toKatakana);
  /** @param {string} text */
  function pack(text) {
    if (known.includes(text)) return known.indexOf(text);
    return inKatakana.includes(text) ? inKatakana.indexOf(text) - known.length : text;
  }
  /** @param {Spelling & Partial<Reading>} form */
  const packForm = ({ text, tags, onlyFor }) =>
    tags.length || onlyFor
      ? [pack(text), ...withoutEmptyEnd([packCodes(tags), onlyFor?.map(pack)])]
      : pack(text);
  /** @param {Sense} sense */
  const packSense = ({ glosses, pos, tags, note, onlyFor }) =>
    withoutEmptyEnd([
      glosses.map(pack),
      packCodes(pos),
      packCodes(tags),
      note ?? 0,
      onlyFor.length && onlyFor.map(pack),
    ]);
  /** @param {Spelling[]} forms @param {string} text */
  const placeAmong = (forms, text) => forms.findIndex((form) => form.text === text);

  const { spellings, readings } = entry;
  return JSON.stringify(
    withoutEmptyEnd([
      spellings.map(packForm),
      readings.map(packForm),
      entry.senses.map(packSense),
      placeAmong([...spellings, ...readings], entry.headword),
      placeAmong(readings, entry.reading),
      entry.level ? LEVELS.indexOf(entry.level) + 1 : 0,
      entry.listMeaning,
      entry.courseMeaning,
    ]),
  );
}

/**
 * @param {EntryRow} row
 * @returns {Entry}
 */
export function unpackEntry({ id, freqRank, common, terms, packed }) {
  const known = splitTerms(terms);
  /** @param {string | number} text */
  function unpack(text) {
    if (typeof text === 'string') return text;
    return text < 0 ? toKatakana(known[known.length + text]) : known[text];
  }
  /** @param {any} form @returns {Spelling} */
  const unpackSpelling = (form) =>
    Array.isArray(form)
      ? { text: unpack(form[0]), tags: unpackCodes(form[1]) }
      : { text: unpack(form), tags: [] };
  /** @param {any} form @returns {Reading} */
  function unpackReading(form) {
    const { text, tags } = unpackSpelling(form);
    return { text, tags, onlyFor: (Array.isArray(form) && form[2]?.map(unpack)) || null };
  }
  /** @param {any[]} sense @returns {Sense} */
  const unpackSense = (sense) => ({
    glosses: sense[0].map(unpack),
    pos: unpackCodes(sense[1]),
    tags: unpackCodes(sense[2]),
    note: sense[3] || null,
    onlyFor: sense[4]?.map(unpack) ?? [],
  });

  const fields = JSON.parse(packed);
  const spellings = fields[0].map(unpackSpelling);
  const readings = fields[1].map(unpackReading);
  const [, , senses, headword = 0, reading = 0, level, listMeaning, courseMeaning] = fields;
  return {
    id,
    headword: (spellings[headword] ?? readings[headword - spellings.length]).text,
    reading: readings[reading].text,
    spellings,
    readings,
    senses: senses.map(unpackSense),
    courseMeaning: courseMeaning ?? null,
    listMeaning: listMeaning ?? null,
    level: LEVELS[level - 1] ?? null,
    common,
    freqRank,
  };
}
