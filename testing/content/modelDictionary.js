/** @import { BuildEntry } from '../../scripts/content/mergeEntries.js' */
/** @import { WordCounts } from '../../scripts/content/sources/readWordCounts.js' */
import { DatabaseSync } from '../../scripts/sqlite/nodeDatabase.js';
import { writeDictionary } from '../../scripts/content/dictionary/writeDictionary.js';

let lastId = 1_000_000;

/**
 * An entry for a test.
 * @param {string} forms Spellings and readings with spaces between, the headword first.
 * @param {string} meaning Senses with " / " between, and glosses with "; ".
 * @param {Partial<BuildEntry> & { pos?: string, tags?: string[] }} [details]
 * @returns {BuildEntry}
 */
export function modelEntry(forms, meaning, { pos = 'n', tags = [], ...details } = {}) {
  const all = forms.split(' ').map((text) => ({ text, tags: [], priorities: [] }));
  const readings = all.filter(({ text }) => /^[ぁ-ー]+$/.test(text));
  return {
    id: (lastId += 10),
    headword: all[0].text,
    reading: readings[0].text,
    spellings: all.filter((form) => !readings.includes(form)),
    readings: readings.map((form) => ({ ...form, onlyFor: null })),
    senses: meaning.split(' / ').map((sense) => {
      return { glosses: sense.split('; '), pos: pos.split(' '), tags, note: null, onlyFor: [] };
    }),
    courseMeaning: null,
    listMeaning: null,
    level: null,
    common: true,
    sentences: [],
    tatoebaCount: 0,
    ...details,
  };
}

/**
 * Writes the entries into a SQLite in memory, which binds as Android does: everything as text.
 * @param {BuildEntry[]} entries
 * @param {WordCounts} [wordCounts]
 */
export function modelDictionary(entries, wordCounts = new Map()) {
  const db = new DatabaseSync(':memory:');
  writeDictionary(db, entries, wordCounts);
  return {
    query: async (/** @type {string} */ sql, /** @type {unknown[]} */ params = []) =>
      db.prepare(sql).all(...params.map(String)),
  };
}
