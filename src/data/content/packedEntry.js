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

/** Reads the line of forms, and leaves the forms themselves and the senses packed. @param {EntryRow} row */
function openRow({ terms, packed }) {
  const lines = packed.split('\n');
  const [
    spellings,
    readings,
    headword = 0,
    reading = 0,
    mainSense = 0,
    level = 0,
    listMeaning = null,
    courseMeaning = null,
  ] = JSON.parse(lines[0]);
  return {
    headword: formText(terms, spellings[headword] ?? readings[headword - spellings.length]),
    reading: formText(terms, readings[reading]),
    level: level ? LEVELS[level - 1] : null,
    listMeaning,
    courseMeaning,
    mainSense,
    spellings: /** @type {any[]} */ (spellings),
    readings: /** @type {any[]} */ (readings),
    senseLines: lines.slice(1),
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
    senses: packed.senseLines.map(unpackSense),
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
  const { headword, reading, level, courseMeaning, mainSense, spellings, readings, senseLines } =
    openRow(row);
  const index = shown === 'main' ? mainSense : shown;
  const sense = JSON.parse(senseLines[index]);
  return {
    id: row.id,
    headword,
    reading,
    level,
    common: row.common,
    courseMeaning,
    glosses: unpackTexts(row.terms, sense[0]),
    tags: unpackCodes(sense[2]),
    pos: unpackCodes((index === 0 ? sense : JSON.parse(senseLines[0]))[1]),
    forms: () => [...spellings, ...readings].map((form) => formText(row.terms, form)),
    senses: () => unpackEntry(row).senses,
  };
}

/** What splitting a text reads of each of its many candidates. @param {EntryRow} row @returns {Known} */
export function unpackKnown(row) {
  const { id, freqRank, common, classes, terms } = row;
  const { headword, reading, level, mainSense, spellings, readings, senseLines } = openRow(row);
  return {
    id,
    freqRank,
    common,
    classes,
    terms,
    headword,
    reading,
    level,
    pos: unpackCodes(JSON.parse(senseLines[mainSense])[1]),
    isRareForm: (term) =>
      [...spellings, ...readings].some(
        (form) =>
          Array.isArray(form) &&
          !isUsualForm({ tags: unpackCodes(form[1]) }) &&
          toHiragana(formText(terms, form)) === term,
      ),
    hasKanaSense: () => senseLines.some((line) => unpackCodes(JSON.parse(line)[2]).includes('uk')),
    whole: () => unpackEntry(row),
  };
}
