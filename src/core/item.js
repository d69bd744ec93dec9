/**
 * A thing that is studied. Cards, lessons and answers all point at one in this way.
 * @typedef {object} Item
 * @property {import('./kinds.js').Kind} kind
 * @property {string} key A JMdict number, a character, the id of a phrase or a grammar point, or an own card's front.
 *
 * The least that can be shown of an item. A card keeps it, and so outlives the item's entry.
 * @typedef {{ headword: string, reading: string, meaning: string }} Face
 */

/** @param {number} entryId @returns {Item} */
export const wordItem = (entryId) => ({ kind: 'word', key: String(entryId) });

/** One string for an item, for use in a set or as a list's key. @param {Item} item */
export const itemId = ({ kind, key }) => `${kind}:${key}`;
