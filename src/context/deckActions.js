import { faceOf } from '../core/cardFace.js';
import { addCard, removeCard } from '../data/learner/cards.js';
import { clearProgress, saveFinishedLesson, saveLessonPosition } from '../data/learner/progress.js';
import { recount } from './reviewActions.js';
import { sittingEnded, undoWithdrawn } from './reviewSlice.js';
import { saving } from './saving.js';
import { recordStudy } from './streakActions.js';

/** @import { Entry } from '../core/entry.js' */

/** @param {Entry} entry */
export const addToDeck = (entry) =>
  saving(async (dispatch, _, { databases }) => {
    await addCard(databases.learner, faceOf(entry), Date.now());
    await dispatch(recount({ keepShownCard: true }));
  });

/** @param {number} entryId */
export const removeFromDeck = (entryId) =>
  saving(async (dispatch, getState, { databases }) => {
    await removeCard(databases.learner, entryId);
    const { current, lastGrade } = getState().review;
    if (lastGrade?.review.before.entryId === entryId) dispatch(undoWithdrawn());
    await dispatch(recount({ keepShownCard: current?.card.entryId !== entryId }));
  });

/** @param {string} lessonId @param {number} position */
export const moveInLesson = (lessonId, position) =>
  saving((_dispatch, _getState, { databases }) =>
    saveLessonPosition(databases.learner, lessonId, position, Date.now()),
  );

/** @param {string} lessonId @param {Entry[]} entries */
export const finishLesson = (lessonId, entries) =>
  saving(async (dispatch, _, { databases }) => {
    const now = Date.now();
    await saveFinishedLesson(databases.learner, lessonId, entries.map(faceOf), now);
    // Undoing an earlier grade would now take back a day of streak that the lesson has earned.
    dispatch(undoWithdrawn());
    await dispatch(recordStudy(now));
    await dispatch(recount({ keepShownCard: true }));
  });

export const resetProgress = () =>
  saving(async (dispatch, _, { databases }) => {
    await clearProgress(databases.learner);
    dispatch(sittingEnded());
    await dispatch(recount({ keepShownCard: false }));
  });
