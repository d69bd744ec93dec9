/** @import { Entry, Reading, Sense, Spelling } from '../core/entry.js' */
/** @import { EntryRow } from './dictionaryTables.js' */
import { studySenses } from '../core/entry.js';
import { toKatakana } from '../core/kana.js';
import { LEVELS } from '../core/levels.js';
import { splitTerms } from '../core/search/terms.js';

// An entry is packed as JSON arrays: one line for its forms, then one for each sense. Empty fields
// at the end of an array are left off. Text that the row's terms already hold is its number there,
// counted from the end for katakana.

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

  const { spellings, readings, senses } = entry;
  const head = withoutEmptyEnd([
    spellings.map(packForm),
    readings.map(packForm),
    placeAmong([...spellings, ...readings], entry.headword),
    placeAmong(readings, entry.reading),
    senses.indexOf(studySenses(entry)[0]),
    entry.level ? LEVELS.indexOf(entry.level) + 1 : 0,
    entry.listMeaning,
    entry.courseMeaning,
  ]);
  return [head, ...senses.map(packSense)].map((line) => JSON.stringify(line)).join('\n');
}

/**
 * @param {EntryRow} row
 * @param {number | 'main'} [onlySense] Spares a row of the results the senses that it does not show.
 * @returns {Entry}
 */
export function unpackEntry({ id, freqRank, common, terms, packed }, onlySense) {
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

  const [head, ...senses] = packed.split('\n');
  const fields = JSON.parse(head);
  const spellings = fields[0].map(unpackSpelling);
  const readings = fields[1].map(unpackReading);
  const [, , headword = 0, reading = 0, mainSense = 0, level = 0, listMeaning, courseMeaning] =
    fields;
  const wanted =
    onlySense === undefined ? senses : [senses[onlySense === 'main' ? mainSense : onlySense]];
  return {
    id,
    headword: (spellings[headword] ?? readings[headword - spellings.length]).text,
    reading: readings[reading].text,
    spellings,
    readings,
    senses: wanted.map((line) => unpackSense(JSON.parse(line))),
    courseMeaning: courseMeaning ?? null,
    listMeaning: listMeaning ?? null,
    level: level ? LEVELS[level - 1] : null,
    common,
    freqRank,
  };
}
