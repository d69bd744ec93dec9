import { SOURCE } from '../../core/review/card.js';
import {
  addCards,
  removeCards,
  resetCards,
  saveNote,
  suspendCards,
  withoutCards,
} from '../../data/learner/cards.js';
import { clearProgress } from '../../data/learner/tables.js';
import { recount } from '../review/recount.js';
import { sittingRestarted, undoWithdrawn } from '../review/reviewSlice.js';
import { TOPICS } from '../store/api.js';
import { saveChange } from '../store/saveChange.js';

/** @import { Thunk } from '../store/store.js' */

/**
 * A change to cards, after which the queue is counted again.
 * @template Result
 * @param {Thunk<Result>} change
 */
export const changeDeck = (change) =>
  saveChange(['cards', 'reviews'], async (dispatch) => {
    const result = await dispatch(change);
    await dispatch(recount());
    return result;
  });

/**
 * Undo puts a card back as it was before its grade, which must not wipe out a later change to it.
 * @param {number[]} cardIds
 * @returns {Thunk}
 */
const withdrawUndoOf = (cardIds) => async (dispatch, getState) => {
  const { lastGrade } = getState().review;
  if (lastGrade && cardIds.includes(lastGrade.before.id)) dispatch(undoWithdrawn());
};

/** Resolves with how many had no card yet. @param {import('../../core/review/card.js').NewCard[]} cards */
export const addToDeck = (cards) =>
  changeDeck(async (_dispatch, _getState, { databases: { learner } }) => {
    const added = await withoutCards(learner, cards);
    await addCards(learner, added, SOURCE.learner, Date.now());
    return { added: added.length };
  });

/**
 * @param {number[]} cardIds
 * @param {(learner: import('../../data/database.js').Database) => Promise<void>} write
 */
const changeCards = (cardIds, write) =>
  changeDeck(async (dispatch, _, { databases }) => {
    await write(databases.learner);
    await dispatch(withdrawUndoOf(cardIds));
  });

/** @param {number[]} cardIds */
export const removeFromDeck = (cardIds) =>
  changeCards(cardIds, (learner) => removeCards(learner, cardIds));

/** @param {number[]} cardIds */
export const resetToNew = (cardIds) =>
  changeCards(cardIds, (learner) => resetCards(learner, cardIds, Date.now()));

/** @param {number[]} cardIds @param {boolean} isSuspended */
export const setSuspended = (cardIds, isSuspended) =>
  changeCards(cardIds, (learner) => suspendCards(learner, cardIds, isSuspended));

/** @param {number} cardId @param {string} text */
export const writeNote = (cardId, text) =>
  changeDeck((_dispatch, _getState, { databases }) =>
    saveNote(databases.learner, cardId, text.trim() || null),
  );

export const resetProgress = () =>
  saveChange(TOPICS, async (dispatch, _, { databases }) => {
    await clearProgress(databases.learner);
    dispatch(sittingRestarted(Date.now()));
    await dispatch(recount());
  });
