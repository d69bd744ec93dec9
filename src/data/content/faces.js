/** @import { Face, Item } from '../../core/item.js' */
import chunk from 'lodash/chunk.js';
import partition from 'lodash/partition.js';
import { itemId } from '../../core/item.js';
import { wordFace } from '../../core/subject.js';
import { getEntries } from './entries.js';
import { getSubjects } from './subjects.js';

/** Entries are read as one text, and Android hands over no row of more than 2 MB. */
export const ENTRIES_A_READ = 500;

/**
 * What a card keeps of each item, without the examples and pictures of its page.
 * @param {import('../database.js').Database} db @param {Item[]} items
 * @returns {Promise<(Item & Face)[]>} In the same order, without what the dictionary lacks.
 */
export async function getFaces(db, items) {
  const [words, others] = partition(items, { kind: 'word' });
  const faces = (await getSubjects(db, others)).map(
    ({ kind, key, headword, reading, meaning }) =>
      /** @type {Item & Face} */ ({ kind, key, headword, reading, meaning }),
  );
  for (const some of chunk(words, ENTRIES_A_READ)) {
    const ids = some.map(({ key }) => Number(key));
    faces.push(...(await getEntries(db, ids)).map(wordFace));
  }
  const found = new Map(faces.map((face) => [itemId(face), face]));
  return items.flatMap((item) => found.get(itemId(item)) ?? []);
}
