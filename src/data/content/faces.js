/** @import { Face, Item } from '../../core/item.js' */
import partition from 'lodash/partition.js';
import { itemId } from '../../core/item.js';
import { wordFace } from '../../core/subject.js';
import { getEntries } from './entries.js';
import { getSubjects } from './subjects.js';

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
  const ids = words.map(({ key }) => Number(key));
  const wordFaces = (await getEntries(db, ids)).map(wordFace);
  const found = new Map([...faces, ...wordFaces].map((face) => [itemId(face), face]));
  return items.flatMap((item) => found.get(itemId(item)) ?? []);
}
