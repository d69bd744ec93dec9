/** @import { Entry } from '../../core/dictionary/entry.js' */
/** @import { ListRow } from '../../core/import/readList.js' */
/** @import { Item } from '../../core/item.js' */
/** @import { NewCard } from '../../core/review/card.js' */
/** @import { Database } from '../database.js' */
import chunk from 'lodash/chunk.js';
import { chooseEntry } from '../../core/import/chooseEntry.js';
import { readNotation } from '../../core/import/notation.js';
import { itemId } from '../../core/item.js';
import { hashOf } from '../../core/search/indexKeys.js';
import { postingOf } from '../../core/search/postings.js';
import { postingsOfWord, wordKey } from '../../core/search/wordList.js';
import { wordFace } from '../../core/subject.js';
import { readLists, readRows } from './dictionaryTables.js';
import { ENTRIES_A_READ, getFaces } from './faces.js';
import { unpackEntry } from './packedEntry.js';

/**
 * Reads at once all the entries that may have any of the terms.
 * @param {Database} db @param {string[]} terms Folded.
 * @returns {Promise<(term: string) => Entry[]>}
 */
async function lookUp(db, terms) {
  const lists = await readLists(db, terms.map(wordKey));
  const postings = new Map(
    terms.map((term) => [term, postingsOfWord(lists.get(wordKey(term)) ?? '', hashOf(term))]),
  );
  /** @type {Map<number, Entry>} */
  const entries = new Map();
  for (const some of chunk([...new Set([...postings.values()].flat())], ENTRIES_A_READ)) {
    for (const row of await readRows(db, some)) entries.set(postingOf(row), unpackEntry(row));
  }
  return (term) => postings.get(term)?.flatMap((posting) => entries.get(posting) ?? []) ?? [];
}

/** @param {ListRow} row @returns {Item} */
function namedItem({ item }) {
  const [kind, key] = item.split(/:(.*)/s);
  return /** @type {Item} */ ({ kind, key: key ?? '' });
}

/** Two words that are written alike and read differently are two cards. @param {ListRow} row @returns {NewCard} */
const ownCard = ({ word, reading, meaning }) => ({
  kind: 'own',
  key: reading && reading !== word ? `${word} (${reading})` : word,
  headword: word,
  reading,
  meaning,
});

/**
 * The cards of the rows that an exported deck names. A row whose word has been changed since is
 * matched like any other.
 * @param {Database} db @param {ListRow[]} rows
 * @returns {Promise<(NewCard | undefined)[]>}
 */
async function namedCards(db, rows) {
  const faces = await getFaces(db, rows.filter(({ item }) => item).map(namedItem));
  const byId = new Map(faces.map((face) => [itemId(face), face]));
  return rows.map((row) => {
    if (row.item.startsWith('own:')) return ownCard(row);
    const face = byId.get(row.item);
    if (face?.headword !== row.word) return undefined;
    const isOtherSense = face.kind === 'word' && row.meaning && row.meaning !== face.meaning;
    return isOtherSense ? { ...face, sense: row.meaning } : face;
  });
}

/**
 * A card for each row: the dictionary's word, or else one of the learner's own.
 * @param {Database} db @param {ListRow[]} rows
 * @returns {Promise<NewCard[]>}
 */
export async function matchRows(db, rows) {
  const named = await namedCards(db, rows);
  const notations = rows.map((row, at) => (named[at] ? null : readNotation(row)));
  const terms = notations.flatMap((notation) => notation?.guesses.map(({ term }) => term) ?? []);
  const entriesOf = await lookUp(db, [...new Set(terms)]);
  return rows.map((row, at) => {
    const notation = notations[at];
    const entry = notation && chooseEntry(row, notation, entriesOf);
    return { ...(named[at] ?? (entry ? wordFace(entry) : ownCard(row))), note: row.note || null };
  });
}
