import { getFaces } from '../../data/content/faces.js';
import { insertItems } from '../../data/learner/items.js';
import {
  addIdsToList,
  deleteLists,
  putInList,
  saveListName,
  takeOutOfList,
} from '../../data/learner/lists.js';
import { changeDeck } from '../deck/deckActions.js';

/**
 * What goes into a list: items of the deck by their ids, cards to be added to it too, or items that
 * the dictionary has.
 * @typedef {{ deckIds: number[] } | { cards: import('../../core/review/card.js').NewCard[] } | { items: import('../../core/item.js').Item[] }} Listed
 */

/** Makes the list if the name is new. @param {string} name @param {Listed} listed */
export const addToList = (name, listed) =>
  changeDeck(async (_dispatch, _getState, { databases: { content, learner } }) => {
    const now = Date.now();
    if ('deckIds' in listed) return addIdsToList(learner, name, listed.deckIds, now);
    const cards = 'cards' in listed ? listed.cards : await getFaces(content, listed.items);
    return learner.batch([...insertItems(cards, 'learner', now), ...putInList(name, cards, now)]);
  });

/** @param {number} listId @param {number[]} deckIds */
export const removeFromList = (listId, deckIds) =>
  changeDeck((_dispatch, _getState, { databases }) =>
    takeOutOfList(databases.learner, listId, deckIds),
  );

/** @param {number} listId @param {string} name */
export const renameList = (listId, name) =>
  changeDeck((_dispatch, _getState, { databases }) =>
    saveListName(databases.learner, listId, name),
  );

/** Its cards stay in the deck. @param {number} listId */
export const deleteList = (listId) =>
  changeDeck((_dispatch, _getState, { databases }) =>
    databases.learner.batch(deleteLists([listId])),
  );
