/** @import { Entry, Reading, Sense, Spelling } from '../../core/dictionary/entry.js' */
/** @import { Glance } from '../../core/search/result.js' */
/** @import { Known } from '../../core/split/pieces.js' */
/** @import { EntryRow } from './dictionaryTables.js' */
import { isUsualForm, summarizeGlosses } from '../../core/dictionary/entry.js';
import { toHiragana, toKatakana } from '../../core/text/kana.js';
import { LEVELS } from '../../core/levels.js';
import { nthTerm, splitTerms } from '../../core/search/terms.js';

// An entry is packed as JSON arrays, one a line: what a row of the results shows, with the first
// sense; then the forms; then each further sense. Empty fields at the end of an array are left off.
// Text that the row's terms already hold is its number there, counted down from -1 for katakana.

/** @param {unknown[]} fields */
function withoutEmptyEnd(fields) {
  while (fields.length && !fields[fields.length - 1]) fields.pop();
  return fields;
}

/** @param {string[]} codes */
const packCodes = (codes) => codes.join(' ');

/** There are few lists of codes, so entries share them. @type {Map<string, string[]>} */
const SHARED_CODES = new Map();
/** @type {string[]} */
const NO_CODES = [];

/** @param {string} [packed] */
function unpackCodes(packed) {
  if (!packed) return NO_CODES;
  let codes = SHARED_CODES.get(packed);
  if (!codes) SHARED_CODES.set(packed, (codes = packed.split(' ')));
  return codes;
}

/**
 * Most entries have no forms but these two, and 0 stands for their line.
 * @param {string | number} headword @param {string | number} reading
 */
const impliedForms = (headword, reading) => [headword === reading ? [] : [headword], [reading]];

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

  const [firstSense, ...further] = entry.senses.map(packSense);
  const head = withoutEmptyEnd([
    firstSense,
    pack(entry.reading),
    pack(entry.headword),
    entry.level ? LEVELS.indexOf(entry.level) + 1 : 0,
    entry.courseMeaning ?? 0,
    entry.senses.indexOf(mainSense),
  ]);
  const forms = withoutEmptyEnd([
    entry.spellings.map(packForm),
    entry.readings.map(packForm),
    entry.listMeaning,
  ]);
  const implied = impliedForms(pack(entry.headword), pack(entry.reading));
  const isImplied = JSON.stringify(forms) === JSON.stringify(implied);
  return [head, isImplied ? 0 : forms, ...further].map((line) => JSON.stringify(line)).join('\n');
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

/** Reads the first line, and leaves its sense packed. @param {EntryRow} row */
function openRow(row) {
  const { terms } = row;
  // By index, since an array pattern runs an iterator, which is slow without a JIT.
  const {
    0: firstSense,
    1: reading = 0,
    2: headword = 0,
    3: level,
    4: courseMeaning,
    5: mainSense = 0,
  } = readLine(row, 0);
  const kana = unpackText(terms, reading);
  return {
    headword: headword === reading ? kana : unpackText(terms, headword),
    reading: kana,
    level: level ? LEVELS[level - 1] : null,
    courseMeaning: courseMeaning || null,
    mainSense,
    firstSense: /** @type {any[]} */ (firstSense),
  };
}

/** One line, without splitting the rest. @param {EntryRow} row @param {number} line @returns {any[]} */
function readLine({ packed }, line) {
  let start = 0;
  for (let passed = 0; passed < line; passed++) start = packed.indexOf('\n', start) + 1;
  const end = packed.indexOf('\n', start);
  return JSON.parse(packed.slice(start, end < 0 ? packed.length : end));
}

/** @typedef {Pick<Entry, 'headword' | 'reading'>} Lead */

/** @param {EntryRow} row @param {Lead} lead @returns {any[]} */
const formsLine = (row, { headword, reading }) =>
  readLine(row, 1) || impliedForms(headword, reading);

/** The spellings and then the readings, still packed. @param {EntryRow} row @param {Lead} lead @returns {any[]} */
function formsOf(row, lead) {
  const line = formsLine(row, lead);
  return line[0].concat(line[1]);
}

/** @param {EntryRow} row @param {any[]} firstSense @param {number} index */
const senseAt = (row, firstSense, index) => (index ? readLine(row, index + 1) : firstSense);

/** @param {EntryRow} row @returns {Entry} */
export function unpackEntry(row) {
  const { id, freqRank, common, terms } = row;
  const { headword, reading, level, courseMeaning, firstSense } = openRow(row);
  const [spellings, readings, listMeaning = null] = formsLine(row, { headword, reading });
  const further = row.packed
    .split('\n')
    .slice(2)
    .map((line) => JSON.parse(line));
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
  /** @param {any[]} sense @returns {Sense} */
  function unpackSense([glosses, pos, tags, note, onlyFor = []]) {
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
    spellings: spellings.map(unpackSpelling),
    readings: readings.map(unpackReading),
    senses: [firstSense, ...further].map(unpackSense),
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
  const open = openRow(row);
  const index = shown === 'main' ? open.mainSense : shown;
  const sense = senseAt(row, open.firstSense, index);
  const tags = unpackCodes(sense[2]);
  return {
    id: row.id,
    headword: open.headword,
    reading: open.reading,
    level: open.level,
    common: row.common,
    courseMeaning: open.courseMeaning,
    tags,
    pos: unpackCodes(open.firstSense[1]),
    summary: () => summarizeGlosses(sense[0], tags, (gloss) => unpackText(row.terms, gloss)),
    forms: () => formsOf(row, open).map((form) => formText(row.terms, form)),
    senses: () => unpackEntry(row).senses,
  };
}

/** The tag uk, among the tags that follow a sense's glosses and word classes. */
const KANA_TAG = /\],"[^"]*","(?:[^"]* )?uk[ "]/;
/** The classes suf and n-suf, among those that follow a sense's glosses. */
const SUFFIX_CLASS = /\],"[^"]*suf[ "]/;

/** A class, since a text has thousands of these, and each would otherwise keep its own functions. */
class KnownRow {
  /** @param {EntryRow} row */
  constructor(row) {
    const { headword, reading, level, mainSense, firstSense } = openRow(row);
    this.row = row;
    this.id = row.id;
    this.freqRank = row.freqRank;
    this.common = row.common;
    this.terms = row.terms;
    this.headword = headword;
    this.reading = reading;
    this.level = level;
    this.firstClass = unpackCodes(firstSense[1])[0];
    this.wordClasses = unpackCodes(row.classes);
    this.pos = unpackCodes(senseAt(row, firstSense, mainSense)[1]);
  }

  /** @param {string} term */
  isRareForm(term) {
    return formsOf(this.row, this).some(
      (form) =>
        Array.isArray(form) &&
        !isUsualForm({ tags: unpackCodes(form[1]) }) &&
        toHiragana(formText(this.terms, form)) === term,
    );
  }

  hasKanaSense() {
    return KANA_TAG.test(this.row.packed);
  }

  hasSuffixSense() {
    return SUFFIX_CLASS.test(this.row.packed);
  }

  whole() {
    return unpackEntry(this.row);
  }
}

/** What splitting a text reads of each of its many candidates. @param {EntryRow} row @returns {Known} */
export const unpackKnown = (row) => new KnownRow(row);
