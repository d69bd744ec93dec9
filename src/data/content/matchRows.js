/** @import { Entry } from '../../core/dictionary/entry.js' */
/** @import { ListRow } from '../../core/import/row.js' */
/** @import { Item } from '../../core/item.js' */
/** @import { NewCard } from '../../core/review/card.js' */
/** @import { Database } from '../database.js' */
import { cardOfRow, extrasOf } from '../../core/import/cardOfRow.js';
import { chooseEntry, kanaInDoubt, rankEntries } from '../../core/import/chooseEntry.js';
import { readNotation } from '../../core/import/notation.js';
import { ownCard } from '../../core/import/ownCard.js';
import { itemId } from '../../core/item.js';
import { CARD_KINDS } from '../../core/kinds.js';
import { fold } from '../../core/search/fold.js';
import { wordListKey } from '../../core/search/indexKeys.js';
import { ranksOfWord } from '../../core/search/wordList.js';
import { readLists, readRows } from './dictionaryTables.js';
import { getEntries } from './entries.js';
import { getFaces } from './faces.js';
import { unpackEntry } from './packedEntry.js';
import { searchDictionary } from './search.js';

/**
 * Reads at once all the entries that have any of the terms.
 * @param {Database} db @param {string[]} terms Folded.
 * @returns {Promise<(term: string) => Entry[]>}
 */
async function lookUp(db, terms) {
  const lists = await readLists(db, terms.map(wordListKey));
  const ranks = new Map(terms.map((term) => [term, ranksOfWord(lists, term)]));
  const rows = await readRows(db, [...ranks.values()].flat());
  const entries = new Map(rows.map((row) => [row.freqRank, unpackEntry(row)]));
  return (term) => ranks.get(term)?.flatMap((rank) => entries.get(rank) ?? []) ?? [];
}

/**
 * The word lists leave out the readings of rare nouns, which only a search finds.
 * @param {Database} db @param {string} kana Folded.
 */
async function findHomophones(db, kana) {
  const ids = (await searchDictionary(db, kana))
    .filter(({ reading }) => fold(reading) === kana)
    .map(({ id }) => id);
  return getEntries(db, ids);
}

/** @param {ListRow} row @returns {Item} */
function namedItem({ item }) {
  const [kind, key] = item.split(/:(.*)/s);
  return /** @type {Item} */ ({ kind, key: key ?? '' });
}

/**
 * The cards of the rows that an exported deck names. A row whose word has been changed since is
 * matched like any other.
 * @param {Database} db @param {ListRow[]} rows
 * @returns {Promise<(NewCard | undefined)[]>}
 */
async function namedCards(db, rows) {
  const items = rows.map(namedItem).filter(({ kind }) => CARD_KINDS.includes(kind));
  const faces = await getFaces(db, items);
  const byId = new Map(faces.map((face) => [itemId(face), face]));
  return rows.map((row) => {
    if (row.item.startsWith('own:')) return { ...ownCard(row), ...extrasOf(row) };
    const face = byId.get(row.item);
    if (face?.headword !== row.word) return undefined;
    const isOtherSense = face.kind === 'word' && row.meaning && row.meaning !== face.meaning;
    const spelling =
      face.kind === 'word' && row.reading && row.reading !== face.reading ? row.word : null;
    const reading = spelling ? row.reading : face.reading;
    return {
      ...face,
      reading,
      spelling,
      sense: isOtherSense ? row.meaning : null,
      ...extrasOf(row),
    };
  });
}

/**
 * A card for each row: the dictionary's word, or else one of the learner's own.
 * @param {Database} db @param {ListRow[]} rows
 * @returns {Promise<{ row: ListRow, card: NewCard, isDoubtful: boolean }[]>}
 */
export async function matchRows(db, rows) {
  const named = await namedCards(db, rows);
  const notations = rows.map((row, at) => (named[at] ? null : readNotation(row)));
  const guesses = notations.flatMap((notation) => notation?.guesses.flat() ?? []);
  const entriesOf = await lookUp(db, [
    ...new Set(guesses.flatMap(({ term, twins = [] }) => [term, ...twins])),
  ]);

  /** @param {ListRow} row @param {ReturnType<typeof readNotation>} notation */
  async function match(row, notation) {
    const candidates = rankEntries(row, notation, entriesOf);
    const kana = kanaInDoubt(row, notation, candidates[0]?.entry);
    const homophones = kana ? await findHomophones(db, kana) : [];
    const { entry, isDoubtful } = chooseEntry(row, notation, candidates, homophones);
    return { row, card: cardOfRow(row, entry), isDoubtful };
  }
  return Promise.all(
    rows.map((row, at) => {
      const notation = notations[at];
      if (notation) return match(row, notation);
      return { row, card: /** @type {NewCard} */ (named[at]), isDoubtful: false };
    }),
  );
}
