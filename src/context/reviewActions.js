import { saveReview, undoReview } from '../data/learner/reviews.js';
import { readQueue } from './readQueue.js';
import { cardGraded, gradeUndone, queueRead } from './reviewSlice.js';
import { saving } from './saving.js';
import { changeStreak, recordStudy } from './streakActions.js';

/** @import { Thunk } from './store.js' */

/**
 * For a thunk that already has its turn.
 * @param {{ keepShownCard: boolean }} options
 * @returns {Thunk}
 */
export const recount =
  ({ keepShownCard }) =>
  async (dispatch, getState, { databases }) => {
    const { settings, review } = getState();
    const shownCard = keepShownCard ? review.current?.card : undefined;
    dispatch(queueRead(await readQueue(databases, settings.values.newPerDay, shownCard)));
  };

/**
 * @param {import('../core/scheduler.js').Grade} grade
 * @param {{ turn: number, cardId: number }} shown What was on screen: a second tap on it is ignored.
 */
export const gradeCard = (grade, shown) =>
  saving(async (dispatch, getState, { databases }) => {
    const { turn, current } = getState().review;
    if (turn !== shown.turn || current?.card.id !== shown.cardId) return;
    const now = Date.now();
    const review = await saveReview(databases.learner, current.card, grade, now);
    const streakBefore = await dispatch(recordStudy(now));
    const queue = await readQueue(databases, getState().settings.values.newPerDay);
    dispatch(cardGraded({ queue, lastGrade: { review, streakBefore } }));
  });

export const undoGrade = () =>
  saving(async (dispatch, getState, { databases }) => {
    const { lastGrade } = getState().review;
    if (!lastGrade) return;
    await undoReview(databases.learner, lastGrade.review);
    await dispatch(changeStreak(() => lastGrade.streakBefore));
    const { newPerDay } = getState().settings.values;
    dispatch(gradeUndone(await readQueue(databases, newPerDay, lastGrade.review.before)));
  });
