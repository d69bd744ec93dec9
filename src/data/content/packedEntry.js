/** @import { Entry, Reading, Sense, Spelling } from '../../core/dictionary/entry.js' */
/** @import { Glance } from '../../core/search/result.js' */
/** @import { Known } from '../../core/split/pieces.js' */
/** @import { EntryRow } from './dictionaryTables.js' */
import { isUsualForm } from '../../core/dictionary/entry.js';
import { toHiragana, toKatakana } from '../../core/text/kana.js';
import { LEVELS } from '../../core/levels.js';
import { nthTerm, splitTerms } from '../../core/search/terms.js';

// An entry is packed as JSON arrays: one line for its forms, then one for each sense. Empty fields
// at the end of an array are left off. Text that the row's terms already hold is its number there,
// counted down from -1 for katakana.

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
 * @param {Sense} mainSense
 */
export function packEntry(entry, terms, mainSense) {
  const known = splitTerms(terms);
  const inKatakana = known.map(toKatakana);
  /** @param {string} text */
  function pack(text) {
    if (known.includes(text)) return known.indexOf(text);
    return inKatakana.includes(text) ? -1 - inKatakana.indexOf(text) : text;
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
    senses.indexOf(mainSense),
    entry.level ? LEVELS.indexOf(entry.level) + 1 : 0,
    entry.listMeaning,
    entry.courseMeaning,
  ]);
  return [head, ...senses.map(packSense)].map((line) => JSON.stringify(line)).join('\n');
}

/** @param {string} terms @param {string | number} text */
function unpackText(terms, text) {
  if (typeof text === 'string') return text;
  return text < 0 ? toKatakana(nthTerm(terms, -text - 1)) : nthTerm(terms, text);
}

/** @param {string} terms @param {(string | number)[]} texts */
const unpackTexts = (terms, texts) => texts.map((text) => unpackText(terms, text));

/** @param {string} terms @param {any} form */
const formText = (terms, form) => unpackText(terms, Array.isArray(form) ? form[0] : form);

/** @param {EntryRow} row */
const senseLines = ({ packed }) => packed.split('\n').slice(1);

/** One sense, without splitting the rest. @param {EntryRow} row @param {number} index */
const senseAt = ({ packed }, index) => JSON.parse(packed.split('\n', index + 2)[index + 1]);

/** Reads the line of forms, and leaves the forms themselves and the senses packed. @param {EntryRow} row */
function openRow({ terms, packed }) {
  // By index, since an array pattern runs an iterator, which is slow without a JIT.
  const {
    0: spellings,
    1: readings,
    2: headword = 0,
    3: reading = 0,
    4: mainSense = 0,
    5: level = 0,
    6: listMeaning = null,
    7: courseMeaning = null,
  } = JSON.parse(packed.slice(0, packed.indexOf('\n')));
  return {
    headword: formText(terms, spellings[headword] ?? readings[headword - spellings.length]),
    reading: formText(terms, readings[reading]),
    level: level ? LEVELS[level - 1] : null,
    listMeaning,
    courseMeaning,
    mainSense,
    spellings: /** @type {any[]} */ (spellings),
    readings: /** @type {any[]} */ (readings),
  };
}

/** @param {EntryRow} row @returns {Entry} */
export function unpackEntry(row) {
  const { id, freqRank, common, terms } = row;
  const { headword, reading, level, listMeaning, courseMeaning, ...packed } = openRow(row);
  /** @param {any} form @returns {Spelling} */
  const unpackSpelling = (form) => ({
    text: formText(terms, form),
    tags: Array.isArray(form) ? unpackCodes(form[1]) : [],
  });
  /** @param {any} form @returns {Reading} */
  const unpackReading = (form) => ({
    ...unpackSpelling(form),
    onlyFor: Array.isArray(form) && form[2] ? unpackTexts(terms, form[2]) : null,
  });
  /** @param {string} line @returns {Sense} */
  function unpackSense(line) {
    const [glosses, pos, tags, note, onlyFor = []] = JSON.parse(line);
    return {
      glosses: unpackTexts(terms, glosses),
      pos: unpackCodes(pos),
      tags: unpackCodes(tags),
      note: note || null,
      onlyFor: unpackTexts(terms, onlyFor),
    };
  }
  return {
    id,
    headword,
    reading,
    spellings: packed.spellings.map(unpackSpelling),
    readings: packed.readings.map(unpackReading),
    senses: senseLines(row).map(unpackSense),
    courseMeaning,
    listMeaning,
    level,
    common,
    freqRank,
  };
}

/**
 * Only what a row of the results shows. Fifty whole entries would take longer than the search.
 * @param {EntryRow} row
 * @param {number | 'main'} shown Which sense.
 * @returns {Glance}
 */
export function unpackGlance(row, shown) {
  const { headword, reading, level, courseMeaning, mainSense, spellings, readings } = openRow(row);
  const index = shown === 'main' ? mainSense : shown;
  const sense = senseAt(row, index);
  return {
    id: row.id,
    headword,
    reading,
    level,
    common: row.common,
    courseMeaning,
    glosses: unpackTexts(row.terms, sense[0]),
    tags: unpackCodes(sense[2]),
    pos: unpackCodes((index === 0 ? sense : senseAt(row, 0))[1]),
    forms: () => [...spellings, ...readings].map((form) => formText(row.terms, form)),
    senses: () => unpackEntry(row).senses,
  };
}

/** There are few lists of codes, so entries share them. @type {Map<string, string[]>} */
const SHARED_CODES = new Map();

function sharedCodes(packed = '') {
  let codes = SHARED_CODES.get(packed);
  if (!codes) SHARED_CODES.set(packed, (codes = unpackCodes(packed)));
  return codes;
}

/** A class, since a text has thousands of these, and each would otherwise keep its own functions. */
class KnownRow {
  /** @param {EntryRow} row */
  constructor(row) {
    const { headword, reading, level, mainSense } = openRow(row);
    this.row = row;
    this.id = row.id;
    this.freqRank = row.freqRank;
    this.common = row.common;
    this.terms = row.terms;
    this.headword = headword;
    this.reading = reading;
    this.level = level;
    this.wordClasses = sharedCodes(row.classes);
    this.pos = sharedCodes(senseAt(row, mainSense)[1]);
  }

  /** @param {string} term */
  isRareForm(term) {
    const { spellings, readings } = openRow(this.row);
    return spellings
      .concat(readings)
      .some(
        (form) =>
          Array.isArray(form) &&
          !isUsualForm({ tags: sharedCodes(form[1]) }) &&
          toHiragana(formText(this.terms, form)) === term,
      );
  }

  hasKanaSense() {
    return senseLines(this.row).some(
      (line) => line.includes('uk') && sharedCodes(JSON.parse(line)[2]).includes('uk'),
    );
  }

  whole() {
    return unpackEntry(this.row);
  }
}

/** What splitting a text reads of each of its many candidates. @param {EntryRow} row @returns {Known} */
export const unpackKnown = (row) => new KnownRow(row);
