import { withProgress } from '../../data/database.js';
import { resetCards, suspendCards } from '../../data/learner/cards.js';
import { addItems, removeItems, saveNote } from '../../data/learner/items.js';
import { clearProgress, giveBackSpace } from '../../data/learner/tables.js';
import { logError } from '../../platform/log.js';
import { recount } from '../review/recount.js';
import { sittingRestarted, undoWithdrawn } from '../review/reviewSlice.js';
import { TOPICS } from '../store/api.js';
import { saveChange } from '../store/saveChange.js';

/**
 * @import { Database, OnProgress } from '../../data/database.js'
 * @import { Thunk } from '../store/store.js'
 */

/**
 * A change to the deck, after which the queue is counted again.
 * @template Result
 * @param {Thunk<Result>} change
 */
export const changeDeck = (change) =>
  saveChange(['cards', 'reviews'], async (dispatch) => {
    const result = await dispatch(change);
    await dispatch(recount());
    return result;
  });

/** Resolves with how many were not in the deck yet. @param {import('../../core/review/card.js').NewCard[]} items */
export const addToDeck = (items) =>
  changeDeck(async (_dispatch, _getState, { databases: { learner } }) => ({
    added: (await addItems(learner, items, 'learner', Date.now())).length,
  }));

/** @param {number[]} deckIds @param {(learner: Database) => Promise<void>} write */
export const changeItems = (deckIds, write) =>
  changeDeck(async (dispatch, getState, { databases }) => {
    await write(databases.learner);
    // Undo puts a card back as it was before its grade, which must not wipe out this change.
    const { lastGrade } = getState().review;
    if (lastGrade && deckIds.includes(lastGrade.before.deckId)) dispatch(undoWithdrawn());
  });

/** What was deleted is gone by now, so a failure here costs only room. @param {Database} learner */
const shrinkIfPossible = (learner) =>
  giveBackSpace(learner).catch((error) => logError('shrinking the learner file', error));

/** @param {number[]} deckIds @param {OnProgress} [onProgress] */
export const removeFromDeck = (deckIds, onProgress) =>
  changeItems(deckIds, async (learner) => {
    await removeItems(withProgress(learner, onProgress), deckIds);
    await shrinkIfPossible(learner);
  });

/** @param {number[]} deckIds @param {OnProgress} [onProgress] */
export const resetToNew = (deckIds, onProgress) =>
  changeItems(deckIds, (learner) =>
    resetCards(withProgress(learner, onProgress), deckIds, Date.now()),
  );

/** @param {number[]} deckIds @param {boolean} isSuspended */
export const setSuspended = (deckIds, isSuspended) =>
  changeItems(deckIds, (learner) => suspendCards(learner, deckIds, isSuspended));

/** @param {number} deckId @param {string} text */
export const writeNote = (deckId, text) =>
  changeDeck((_dispatch, _getState, { databases }) =>
    saveNote(databases.learner, deckId, text.trim() || null),
  );

/** @param {OnProgress} [onProgress] */
export const resetProgress = (onProgress) =>
  saveChange(TOPICS, async (dispatch, _, { databases: { learner } }) => {
    await clearProgress(withProgress(learner, onProgress));
    await shrinkIfPossible(learner);
    dispatch(sittingRestarted(Date.now()));
    await dispatch(recount());
  });
