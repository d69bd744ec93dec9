import { dayOf } from '../../core/days.js';
import { saveReview, undoReview } from '../../data/learner/reviews.js';
import { inTurn } from '../store/inTurn.js';
import { saveChange } from '../store/saveChange.js';
import { nextInQueue, recount } from './recount.js';
import { cardGraded, gradeUndone, reviewLeft, reviewOpened, streakNoted } from './reviewSlice.js';
import { changeStreak, recordStudy } from './streakActions.js';

/** From here on the queue keeps to today's cards, even past midnight. */
export const openReview = () =>
  inTurn(async (dispatch) => {
    await dispatch(leaveReview());
    dispatch(reviewOpened(Date.now()));
  });

export const leaveReview = () =>
  inTurn(async (dispatch, getState) => {
    dispatch(reviewLeft());
    if (getState().review.counts?.day !== dayOf(Date.now())) await dispatch(recount());
  });

/**
 * @param {import('../../core/review/schedule.js').Grade} grade
 * @param {{ turn: number, cardId: number }} shown What was on screen: a second tap on it is ignored.
 */
export const gradeCard = (grade, shown) =>
  saveChange(['cards', 'reviews'], async (dispatch, getState, { databases }) => {
    const { turn, current, undone } = getState().review;
    if (turn !== shown.turn || current?.card.id !== shown.cardId) return;
    const now = Date.now();
    const review = await saveReview(databases.learner, current.card, grade, now);
    // A grade that is only corrected still counts for its own day.
    if (undone) await dispatch(recordStudy(undone.at));
    // The next card does not wait for the streak, which a launch can make good from the logs.
    dispatch(cardGraded({ queue: await dispatch(nextInQueue({})), review }));
    dispatch(streakNoted(await dispatch(recordStudy(now))));
  });

export const undoGrade = () =>
  saveChange(['cards', 'reviews'], async (dispatch, getState, { databases }) => {
    const { lastGrade: review, streakBefore } = getState().review;
    if (!review || !streakBefore) return;
    await undoReview(databases.learner, review);
    // After midnight the day could not be earned again.
    if (review.day === dayOf(Date.now())) await dispatch(changeStreak(() => streakBefore));
    const queue = await dispatch(nextInQueue({ owed: review.before }));
    dispatch(gradeUndone({ queue, undone: review }));
  });
